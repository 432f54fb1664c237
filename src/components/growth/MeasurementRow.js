import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import {
  formatMeasurement,
  formatPercentile,
  formatPercentileLabel,
} from '../../i18n/formatGrowth';
import { joinWithComma } from '../../utils/text';
import { ListRow } from '../ListRow';
import { OutlierTag } from './OutlierTag';

/** A chart point as text. Each row draws its own part of the card, so the list can be virtualized. */
export function MeasurementRow({ measurement, isSelected, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { date, percentile, isOutlier } = measurement;
  const valueText = formatMeasurement(measurement);
  const dateText = formatDate(date, useToday());
  const labelParts = [
    valueText,
    dateText,
    formatPercentileLabel(percentile),
    isOutlier && t('growth.checkMeasurement'),
  ];

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {!isFirst && <Divider bold />}
      <ListRow
        aria-label={joinWithComma(labelParts)}
        accessibilityHint={t('growth.chart.selectHint')}
        title={valueText}
        titleColor={isSelected ? 'primary' : 'text'}
        subtitle={dateText}
        value={percentile !== null && formatPercentile(percentile)}
        onPress={onPress}
      >
        {isOutlier && <OutlierTag />}
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  firstRow: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
