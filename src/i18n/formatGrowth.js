import { isGrowthCorrected } from '../domain/correctedAge';
import { getMeasureTermId } from '../domain/growthMeasurements';
import { MEASURE_DEFINITIONS } from '../domain/growthMeasures';
import { formatAge, formatCorrectedAge } from './formatAge';
import { formatNumber } from './formatNumber';
import { i18n } from './i18n';

const MIN_SHOWN_PERCENTILE = 0.1;
const MAX_SHOWN_PERCENTILE = 99.9;

/** "Weight", "Length" (or "Height", by the child's age on `date`) or "Head" */
export function formatMeasureName(measure, child, date) {
  return i18n.t(`growth.measures.${getMeasureTermId(measure, child, date)}`);
}

/** "3.485 kg" or "52 cm", with a no-break space. */
export function formatMeasurement({ measure, value }) {
  return `${formatNumber(value)}\u00a0${MEASURE_DEFINITIONS[measure].unit}`;
}

/** "47.2", "<0.1" or ">99.9". The limits apply to the unrounded `percentile`. */
export function formatPercentile(percentile) {
  if (percentile < MIN_SHOWN_PERCENTILE) {
    return `<${formatNumber(MIN_SHOWN_PERCENTILE)}`;
  }
  if (percentile > MAX_SHOWN_PERCENTILE) {
    return `>${formatNumber(MAX_SHOWN_PERCENTILE)}`;
  }
  return formatNumber(percentile, { minDecimalCount: 1, maxDecimalCount: 1 });
}

/** "Percentile 47.2", or null if `percentile` is null. */
export function formatPercentileLabel(percentile) {
  if (percentile === null) {
    return null;
  }
  return i18n.t('growth.percentileValue', { percentile: formatPercentile(percentile) });
}

/** "At birth" or the age on `date`, with corrected age on a second line where it applies. */
export function formatMeasurementAges(child, date) {
  const age =
    date === child.birthDate ? i18n.t('growth.atBirth') : formatAge(child.birthDate, date);
  if (!isGrowthCorrected(child, date)) {
    return age;
  }
  return `${age}\n${formatCorrectedAge(child.expectedBirthDate, date)}`;
}
