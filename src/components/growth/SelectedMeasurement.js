import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, WARNING_ACCENT } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import {
  formatMeasurement,
  formatMeasurementAges,
  formatPercentileLabel,
} from '../../i18n/formatGrowth';
import { joinWithComma } from '../../utils/text';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { LiveRegion } from '../LiveRegion';
import { Tag } from '../Tag';

/** The arrows step through `measurements`, which reaches points that lie too close for a tap. */
export function SelectedMeasurement({ child, measurement, measurements, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const valueText = formatMeasurement(measurement);
  const dateText = formatDate(measurement.date, today);
  const percentileLabel = formatPercentileLabel(measurement.percentile);
  const index = measurements.indexOf(measurement);

  return (
    <LiveRegion
      role="group"
      aria-label={t('growth.chart.selected')}
      message={joinWithComma([valueText, percentileLabel, dateText])}
    >
      <View style={styles.valueRow}>
        <AppText role="heading" variant="display">
          {valueText}
        </AppText>
        {percentileLabel && (
          <Tag label={percentileLabel} accent={measurement.isOutlier ? WARNING_ACCENT : 'growth'} />
        )}
      </View>
      <View style={styles.detailRow}>
        <View style={styles.details}>
          <AppText variant="labelStrong">{dateText}</AppText>
          <AppText variant="label" color="textMuted">
            {formatMeasurementAges(child, measurement.date)}
          </AppText>
        </View>
        {measurements.length > 1 && (
          <View style={styles.arrows}>
            <IconButton
              icon="chevron-left"
              color="primary"
              label={t('growth.chart.previous')}
              disabled={index === 0}
              onPress={() => onSelect(measurements[index - 1])}
            />
            <IconButton
              icon="chevron-right"
              color="primary"
              label={t('growth.chart.next')}
              disabled={index === measurements.length - 1}
              onPress={() => onSelect(measurements[index + 1])}
            />
          </View>
        )}
      </View>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  detailRow: { flexDirection: 'row', alignItems: 'flex-start' },
  details: { flex: 1 },
  arrows: { flexDirection: 'row', marginRight: -SPACING.sm },
});
