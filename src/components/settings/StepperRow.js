import { useTranslation } from 'react-i18next';

import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { LiveRegion } from '../LiveRegion';

/** Steps an integer `value` from 0 to `maxValue`. `subject` tells screen readers what it sets. */
export function StepperRow({ title, subject = title, value, maxValue, valueLabel, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const buttonProps = { color: 'primary', style: { backgroundColor: colors.primaryTint } };

  const buttons = (
    <>
      <IconButton
        {...buttonProps}
        icon="minus"
        label={t('settings.decrease', { subject })}
        disabled={value === 0}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        {...buttonProps}
        icon="plus"
        label={t('settings.increase', { subject })}
        disabled={value === maxValue}
        onPress={() => onChange(value + 1)}
      />
    </>
  );

  return (
    <ListRow title={title} titleVariant="label" titleColor="textMuted" control={buttons}>
      <LiveRegion message={valueLabel}>
        <AppText variant="bodyStrong">{valueLabel}</AppText>
      </LiveRegion>
    </ListRow>
  );
}
