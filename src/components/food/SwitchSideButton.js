import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

/** Renders nothing once `runningLog` covers both sides. */
export function SwitchSideButton({ runningLog, actions, style }) {
  const { t } = useTranslation();

  if (runningLog.kind === 'breast_both') {
    return null;
  }
  return (
    <Button
      variant="tonal"
      accent="food"
      icon="swap-horizontal"
      label={t('food.switchSide')}
      onPress={() => actions.switchSide(runningLog)}
      style={style}
    />
  );
}
