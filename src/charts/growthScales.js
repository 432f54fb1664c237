import { scaleLinear } from 'd3-scale';

import { calculateValueAtPercentile } from '../domain/growthPercentile';
import { MAX_REFERENCE_AGE_DAYS } from '../domain/growthReference';

/** Space for labels around the plot, in multiples of the font size. */
const MARGINS_EM = { top: 2.25, right: 1.9, bottom: 2.1, left: 2.75 };
const VALUE_TICK_SPACING_EM = 3;

/** Without curves the axis spans the usual sizes of both sexes, so a small change looks small. */
function listTypicalValues(measure, endAgeDays) {
  const lastAgeDays = Math.min(endAgeDays, MAX_REFERENCE_AGE_DAYS);
  return [
    calculateValueAtPercentile({ measure, sex: 'girl', ageDays: 0, percentile: 3 }),
    calculateValueAtPercentile({ measure, sex: 'boy', ageDays: lastAgeDays, percentile: 97 }),
  ];
}

/** Returns the plot rectangle and scales that contain every curve and every measurement. */
export function createGrowthScales({ measure, measurements, segments, endAgeDays, layout }) {
  const { width, height, fontSize } = layout;
  const plot = {
    left: MARGINS_EM.left * fontSize,
    right: width - MARGINS_EM.right * fontSize,
    top: MARGINS_EM.top * fontSize,
    bottom: height - MARGINS_EM.bottom * fontSize,
  };
  const curveValues = segments.flat().flatMap((sample) => sample.values);
  const values = [
    ...(curveValues.length > 0 ? curveValues : listTypicalValues(measure, endAgeDays)),
    ...measurements.map(({ value }) => value),
  ];
  const tickCount = Math.ceil((plot.bottom - plot.top) / (VALUE_TICK_SPACING_EM * fontSize));
  const scaleAge = scaleLinear([0, endAgeDays], [plot.left, plot.right]);
  const scaleValue = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [plot.bottom, plot.top],
  ).nice(tickCount);

  return { plot, scaleAge, scaleValue, valueTicks: scaleValue.ticks(tickCount) };
}
