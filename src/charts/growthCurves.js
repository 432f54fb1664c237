/** Percentile curves in data coordinates. Every `ageDays` here counts from birth. */
import { getAgeDays } from '../domain/age';
import { getGrowthCorrectionEndDate } from '../domain/correctedAge';
import { calculateValueAtPercentile } from '../domain/growthPercentile';
import { listReferenceRows, MAX_REFERENCE_AGE_DAYS } from '../domain/growthReference';

export const CURVE_PERCENTILES = [3, 15, 50, 85, 97];

/** Returns the age intervals in which the reference is shifted by a constant `shiftDays`. */
function listCurveIntervals(child) {
  if (!child.expectedBirthDate) {
    return [{ firstAgeDays: 0, lastAgeDays: MAX_REFERENCE_AGE_DAYS, shiftDays: 0 }];
  }
  const daysEarly = getAgeDays(child.birthDate, child.expectedBirthDate);
  const breakAgeDays = getAgeDays(child.birthDate, getGrowthCorrectionEndDate(child));
  return [
    { firstAgeDays: daysEarly, lastAgeDays: breakAgeDays - 1, shiftDays: daysEarly },
    { firstAgeDays: breakAgeDays, lastAgeDays: MAX_REFERENCE_AGE_DAYS, shiftDays: 0 },
  ];
}

/** Sampling at every reference row keeps the newborn weight loss and the step in length. */
function sampleInterval({ measure, sex }, { firstAgeDays, lastAgeDays, shiftDays }) {
  const innerAges = listReferenceRows({ measure, sex })
    .map((row) => row.ageDays + shiftDays)
    .filter((ageDays) => ageDays > firstAgeDays && ageDays < lastAgeDays);

  return [firstAgeDays, ...innerAges, lastAgeDays].map((ageDays) => ({
    ageDays,
    values: CURVE_PERCENTILES.map((percentile) =>
      calculateValueAtPercentile({ measure, sex, ageDays: ageDays - shiftDays, percentile }),
    ),
  }));
}

/**
 * Returns the unbroken segments of the curves up to `endAgeDays`. A segment is an array of
 * `{ ageDays, values }`, with one value for each of CURVE_PERCENTILES.
 */
export function listCurveSegments({ child, measure, endAgeDays }) {
  if (child.sex === 'unstated') {
    return [];
  }
  return listCurveIntervals(child)
    .filter(({ firstAgeDays }) => firstAgeDays < endAgeDays)
    .map((interval) => ({ ...interval, lastAgeDays: Math.min(interval.lastAgeDays, endAgeDays) }))
    .map((interval) => sampleInterval({ measure, sex: child.sex }, interval));
}
