import { useTranslation } from 'react-i18next';

import { isOpen } from '../../domain/visits';
import { useCheckupActions } from '../../hooks/useCheckupActions';
import { Button } from '../Button';

export function VisitDoneButton({ child, visit }) {
  const { t } = useTranslation();
  const { markVisitDone } = useCheckupActions(child);

  return (
    <Button
      variant="tonal"
      accent="growth"
      icon="check-all"
      label={isOpen(visit) ? t('health.markVisitDone') : t('health.markRestDone')}
      onPress={() => markVisitDone(visit)}
    />
  );
}
