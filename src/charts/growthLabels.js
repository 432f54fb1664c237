/** A label is `{ text, x, y, anchor }`, where `y` is the baseline and `anchor` an SVG text-anchor. */
import { MEASURE_DEFINITIONS } from '../domain/growthMeasures';
import { formatNumber } from '../i18n/formatNumber';
import { i18n } from '../i18n/i18n';
import { clampNumber } from '../utils/clampNumber';
import { listAgeTicks } from './growthAgeRanges';
import { CURVE_PERCENTILES } from './growthCurves';

/** Distances in multiples of the font size. */
const CENTER_TO_BASELINE_EM = 0.35;
const VALUE_LABEL_GAP_EM = 0.85;
const CURVE_LABEL_GAP_EM = 0.3;
const DUE_DATE_BASELINE_EM = 1.6;
const AGE_BASELINE_EM = 1.65;

export function buildValueLabels(measure, { plot, scaleValue, valueTicks }, fontSize) {
  const x = plot.left - VALUE_LABEL_GAP_EM * fontSize;
  const tickLabels = valueTicks.map((value) => ({
    text: formatNumber(value),
    x,
    y: scaleValue(value) + CENTER_TO_BASELINE_EM * fontSize,
    anchor: 'end',
  }));
  return [
    { text: MEASURE_DEFINITIONS[measure].unit, x, y: fontSize, anchor: 'end' },
    ...tickLabels,
  ];
}

export function buildAgeLabels(ageRange, { plot, scaleAge }, fontSize) {
  return listAgeTicks(ageRange).map(({ ageDays, unit, count }) => ({
    text: count === 0 ? i18n.t('growth.chart.birth') : i18n.t(`growth.shortAge.${unit}`, { count }),
    x: scaleAge(ageDays),
    y: plot.bottom + AGE_BASELINE_EM * fontSize,
    anchor: 'middle',
  }));
}

export function buildDueDateLabel(ageDays, { plot, scaleAge }, fontSize) {
  const x = scaleAge(ageDays);
  return {
    text: i18n.t('growth.chart.dueDate'),
    x,
    y: DUE_DATE_BASELINE_EM * fontSize,
    anchor: x < (plot.left + plot.right) / 2 ? 'start' : 'end',
  };
}

/** Moves the five labels apart, outwards from the median, when an outlier compresses the curves. */
function spreadLabelPositions([y3, y15, y50, y85, y97], plot, spacing) {
  const median = clampNumber(y50, plot.top + spacing, plot.bottom - 2 * spacing);
  const below = Math.max(y15, median + spacing);
  const above = Math.min(y85, median - spacing);
  return [Math.max(y3, below + spacing), below, median, above, Math.min(y97, above - spacing)];
}

/** `lastSample` is the `{ ageDays, values }` at which the curves end. */
export function buildCurveLabels(lastSample, { plot, scaleValue }, fontSize) {
  const positions = spreadLabelPositions(lastSample.values.map(scaleValue), plot, fontSize);
  return CURVE_PERCENTILES.map((percentile, index) => ({
    text: String(percentile),
    x: plot.right + CURVE_LABEL_GAP_EM * fontSize,
    y: positions[index] + CENTER_TO_BASELINE_EM * fontSize,
    anchor: 'start',
  }));
}
