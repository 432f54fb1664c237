import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { buildGrowthChart, findNearestPoint } from '../../charts/growthChart';
import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatMeasureName } from '../../i18n/formatGrowth';
import { GrowthPlot } from './GrowthPlot';

const CHART_HEIGHT = 290;
/** The padding of the screen and of the card, on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

/** A tap anywhere calls `onSelect` with the nearest measurement. */
export function GrowthChart({ child, measure, measurements, ageRange, selectedEntryId, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const chart = buildGrowthChart({
    child,
    measure,
    measurements,
    ageRange,
    width: useWindowDimensions().width - HORIZONTAL_INSET,
    height: CHART_HEIGHT,
    fontSize: TYPOGRAPHY.caption.fontSize,
  });
  const description = t('growth.chart.description', {
    measure: formatMeasureName(measure, child, today),
    age: t(`age.${ageRange.unit}`, { count: ageRange.count }),
    count: chart.points.length,
  });
  const curvesDescription = chart.curves.length > 0 && t('growth.chart.curvesDescription');

  function selectNearestPoint({ nativeEvent }) {
    onSelect(
      findNearestPoint(chart.points, { x: nativeEvent.locationX, y: nativeEvent.locationY }),
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={[description, curvesDescription].filter(Boolean).join(' ')}
      onStartShouldSetResponder={() => chart.points.length > 0}
      onResponderRelease={selectNearestPoint}
    >
      <View style={styles.plot}>
        <GrowthPlot
          chart={chart}
          selectedPoint={chart.points.find(({ entryId }) => entryId === selectedEntryId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch location is relative to the touched view, which must not be a shape inside the SVG.
  plot: { pointerEvents: 'none' },
});
