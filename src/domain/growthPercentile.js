/** The LMS method: L is the Box-Cox power, M the median and S the coefficient of variation. */
import gaussian from 'gaussian';

import { interpolateLms } from './growthReference';

const STANDARD_NORMAL = gaussian(0, 1);

export function calculateZScore({ L, M, S }, measurementValue) {
  const ratio = measurementValue / M;
  return L === 0 ? Math.log(ratio) / S : (ratio ** L - 1) / (L * S);
}

/**
 * Returns the unrounded `{ zScore, percentile }` of `measurementValue` (kg or cm), or null if there
 * is no reference for `sex` and `ageDays`.
 */
export function calculatePercentile({ measure, sex, ageDays, measurementValue }) {
  const lms = interpolateLms({ measure, sex, ageDays });
  if (!lms) {
    return null;
  }
  const zScore = calculateZScore(lms, measurementValue);
  return { zScore, percentile: STANDARD_NORMAL.cdf(zScore) * 100 };
}

/** The inverse of `calculatePercentile`. `sex` and `ageDays` must be within the reference. */
export function calculateValueAtPercentile({ measure, sex, ageDays, percentile }) {
  const { L, M, S } = interpolateLms({ measure, sex, ageDays });
  const zScore = STANDARD_NORMAL.ppf(percentile / 100);
  return L === 0 ? M * Math.exp(S * zScore) : M * (1 + L * S * zScore) ** (1 / L);
}
