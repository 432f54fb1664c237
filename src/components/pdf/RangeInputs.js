import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { setRangeBound } from '../../domain/diaryExport';
import { formatDateAs } from '../../i18n/formatDate';
import { AppText } from '../AppText';
import { DateInput } from '../form/DateInput';

/** Edits `range` within `maxRange`. Both are `{ startDate, endDate }`. */
export function RangeInputs({ range, maxRange, onChange }) {
  const { t } = useTranslation();
  const labelsByBound = { startDate: t('diaryExport.from'), endDate: t('diaryExport.to') };

  return (
    <View style={styles.row}>
      {Object.entries(labelsByBound).map(([bound, label]) => (
        <View key={bound} style={styles.field}>
          <AppText variant="label" color="textMuted">
            {label}
          </AppText>
          <DateInput
            label={label}
            text={formatDateAs(range[bound], 'shortWithYear')}
            initialDate={range[bound]}
            minDate={maxRange.startDate}
            maxDate={maxRange.endDate}
            onChange={(date) => onChange(setRangeBound(range, bound, date))}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingBottom: SPACING.md },
  field: { flexGrow: 1, gap: 6, minWidth: '45%', maxWidth: '100%' },
});
