/** A growth entry is a stored row. A measurement is one of its values, with what is derived from it. */
import { getAgeDays } from './age';
import { getGrowthAgeDays, isGrowthCorrected } from './correctedAge';
import { MEASURE_DEFINITIONS, MEASURES } from './growthMeasures';
import { calculatePercentile } from './growthPercentile';
import { MAX_REFERENCE_AGE_DAYS, STANDING_HEIGHT_AGE_DAYS } from './growthReference';

const MAX_PLAUSIBLE_Z_SCORE = 4;

/** True if the WHO reference has ended by `date`, so that a measurement has no percentile. */
export function isAfterReference(child, date) {
  return getGrowthAgeDays(child, date) > MAX_REFERENCE_AGE_DAYS;
}

/** Returns the id of the term for `measure` on `date`: from age two, length is 'height'. */
export function getMeasureTermId(measure, child, date) {
  const isStanding = getGrowthAgeDays(child, date) >= STANDING_HEIGHT_AGE_DAYS;
  return measure === 'length' && isStanding ? 'height' : measure;
}

/** In the result, `ageDays` counts from birth, and `percentile` is unrounded or null. */
export function assessMeasurement(child, { measure, date, value }) {
  const score = calculatePercentile({
    measure,
    sex: child.sex,
    ageDays: getGrowthAgeDays(child, date),
    measurementValue: value,
  });
  return {
    measure,
    date,
    value,
    ageDays: getAgeDays(child.birthDate, date),
    isCorrected: isGrowthCorrected(child, date),
    percentile: score && score.percentile,
    isOutlier: score !== null && Math.abs(score.zScore) > MAX_PLAUSIBLE_Z_SCORE,
  };
}

/** Returns a measurement for each of `entries` that has a value for `measure`, in the same order. */
export function listMeasurements(child, entries, measure) {
  const { fieldName } = MEASURE_DEFINITIONS[measure];
  return entries
    .filter((entry) => entry[fieldName] !== null)
    .map((entry) => ({
      entryId: entry.id,
      ...assessMeasurement(child, { measure, date: entry.date, value: entry[fieldName] }),
    }));
}

/** Returns the one to three measurements of `entry`. */
export function listEntryMeasurements(child, entry) {
  return MEASURES.flatMap((measure) => listMeasurements(child, [entry], measure));
}
