import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, WARNING_ACCENT } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import {
  formatMeasurement,
  formatMeasureName,
  formatPercentileLabel,
} from '../../i18n/formatGrowth';
import { joinWithComma } from '../../utils/text';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** One value of a growth entry with its percentile: a third of the card, or more if it needs it. */
export function MeasurementFigure({ child, measurement, onPress }) {
  const { t } = useTranslation();
  // On a narrow screen, three percentile labels on one line would run together.
  const wordSeparator = useIsNarrowScreen() ? '\n' : ' ';
  const { measure, date, percentile, isOutlier } = measurement;
  const name = formatMeasureName(measure, child, date);
  const valueText = formatMeasurement(measurement);
  const percentileLabel = formatPercentileLabel(percentile);
  const labelParts = [name, valueText, percentileLabel, isOutlier && t('growth.checkMeasurement')];

  return (
    <Touchable
      aria-label={joinWithComma(labelParts)}
      accessibilityHint={t('growth.chart.selectHint')}
      onPress={onPress}
      style={styles.figure}
    >
      <AppText variant="caption" color="textMuted">
        {name}
      </AppText>
      <AppText variant="bodyStrong">{valueText}</AppText>
      {percentileLabel && (
        <AppText variant="caption" color={isOutlier ? WARNING_ACCENT : 'growth'}>
          {percentileLabel.replace(/\s/, wordSeparator)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: '33%', maxWidth: '100%', paddingRight: SPACING.xs },
});
