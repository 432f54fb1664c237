import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../i18n/formatDate';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { OptionSheet } from '../overlay/OptionSheet';
import { Touchable } from '../Touchable';

export function PartSwitcher({ parts, partIndex, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const options = parts.map(({ number, startDate, endDate }, index) => ({
    value: index,
    label: t('diaryDocument.part', { number, partCount: parts.length }),
    subtitle: formatDateRange(startDate, endDate, today),
  }));
  const { label, subtitle } = options[partIndex];

  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-left"
        label={t('diaryExport.previousPart')}
        disabled={partIndex === 0}
        onPress={() => onChange(partIndex - 1)}
      />
      <Touchable
        aria-label={`${label}, ${subtitle}`}
        accessibilityHint={t('diaryExport.choosePart')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.currentPart}
      >
        <AppText variant="bodyStrong" color="primary" align="center">
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {subtitle}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('diaryExport.nextPart')}
        disabled={partIndex === parts.length - 1}
        onPress={() => onChange(partIndex + 1)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('diaryExport.choosePart')}
          options={options}
          value={partIndex}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  currentPart: { flex: 1, justifyContent: 'center' },
});
