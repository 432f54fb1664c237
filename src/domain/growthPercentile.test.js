import * as fc from 'fast-check';

import { MEASURES } from './growthMeasures';
import {
  calculatePercentile,
  calculateValueAtPercentile,
  calculateZScore,
} from './growthPercentile';

it.each([
  ['girl', 'weight', 0, 3.2, 47.2],
  ['boy', 'weight', 0, 3.485, 61.0],
  ['boy', 'length', 730, 87, 39.5],
  ['boy', 'length', 731, 87, 48.5],
  ['girl', 'weight', 42, 4.5, 44.8],
  ['girl', 'weight', 1826, 18, 46.7],
])('%s, %s on day %i: %d is percentile %d', (sex, measure, ageDays, measurementValue, expected) => {
  const { percentile } = calculatePercentile({ measure, sex, ageDays, measurementValue });

  expect(percentile).toBeCloseTo(expected, 1);
});

// P3, P15, P50, P85 and P97 from WHO's daily tables.
it.each([
  ['girl', 'weight', 3, [2.424, 2.766, 3.232, 3.749, 4.212]],
  ['boy', 'weight', 200, [6.618, 7.27, 8.148, 9.117, 9.981]],
  ['girl', 'length', 730, [80.335, 83.058, 86.401, 89.744, 92.467]],
  ['girl', 'length', 731, [79.661, 82.385, 85.73, 89.074, 91.799]],
  ['boy', 'length', 1826, [101.244, 105.157, 109.959, 114.762, 118.674]],
  ['girl', 'head', 45, [35.197, 36.204, 37.441, 38.678, 39.685]],
  ['boy', 'head', 365, [43.647, 44.732, 46.064, 47.395, 48.48]],
])('matches the published percentiles for %s, %s, day %i', (sex, measure, ageDays, values) => {
  const percentiles = values.map((measurementValue) =>
    Math.round(calculatePercentile({ measure, sex, ageDays, measurementValue }).percentile),
  );

  expect(percentiles).toEqual([3, 15, 50, 85, 97]);
});

it.each([
  ['girl', 1827],
  ['girl', 2009],
  ['girl', -1],
  ['unstated', 100],
])('returns null for sex %s on day %i', (sex, ageDays) => {
  expect(calculatePercentile({ measure: 'weight', sex, ageDays, measurementValue: 10 })).toBeNull();
});

it('uses the logarithm when L is 0', () => {
  expect(calculateZScore({ L: 0, M: 10, S: 0.1 }, 11)).toBeCloseTo(0.9531, 4);
});

it('puts the 3rd percentile at z = -1.881', () => {
  const reference = { measure: 'weight', sex: 'boy', ageDays: 100 };
  const measurementValue = calculateValueAtPercentile({ ...reference, percentile: 3 });

  expect(calculatePercentile({ ...reference, measurementValue }).zScore).toBeCloseTo(-1.881, 3);
});

it('lowers the median by 0.7 cm from lying length to standing height', () => {
  const calculateMedian = (ageDays) =>
    calculateValueAtPercentile({ measure: 'length', sex: 'boy', ageDays, percentile: 50 });

  expect(calculateMedian(730) - calculateMedian(731)).toBeCloseTo(0.7, 1);
});

it('returns the percentile of the curve that a value lies on', () => {
  const referenceArbitrary = fc.record({
    measure: fc.constantFrom(...MEASURES),
    sex: fc.constantFrom('girl', 'boy'),
    ageDays: fc.nat(1826),
  });

  fc.assert(
    fc.property(referenceArbitrary, fc.integer({ min: 1, max: 99 }), (reference, percentile) => {
      const measurementValue = calculateValueAtPercentile({ ...reference, percentile });

      const result = calculatePercentile({ ...reference, measurementValue });

      expect(result.percentile).toBeCloseTo(percentile, 3);
    }),
    { seed: 1 },
  );
});
