import { buildChild } from '../../test/builders/buildChild';
import { listCurveSegments } from './growthCurves';

const TERM_BOY = buildChild({ sex: 'boy', birthDate: '2026-06-01' });
const PRETERM_BOY = { ...TERM_BOY, expectedBirthDate: '2026-08-10' };

function listSegmentAges(child, endAgeDays) {
  return listCurveSegments({ child, measure: 'weight', endAgeDays }).map((segment) => [
    segment[0].ageDays,
    segment.at(-1).ageDays,
  ]);
}

function getMedian(child, measure, ageDays) {
  const samples = listCurveSegments({ child, measure, endAgeDays: 1826 }).flat();
  return samples.find((sample) => sample.ageDays === ageDays).values[2];
}

it('ends the curves on day 1826 in a longer range', () => {
  expect(listSegmentAges(TERM_BOY, 2191)).toEqual([[0, 1826]]);
});

it('has no curves if sex is not stated', () => {
  expect(listSegmentAges({ ...TERM_BOY, sex: 'unstated' }, 366)).toEqual([]);
});

it.each([
  [730, 87.82],
  [731, 87.12],
])('keeps the step in length: the median on day %i is %d', (ageDays, expectedMedian) => {
  expect(getMedian(TERM_BOY, 'length', ageDays)).toBeCloseTo(expectedMedian, 2);
});

describe('for a child born 70 days early', () => {
  it('puts the median birth weight on the due date', () => {
    expect(getMedian(PRETERM_BOY, 'weight', 70)).toBeCloseTo(3.346, 3);
  });

  it('breaks the curves at the second birthday', () => {
    expect(listSegmentAges(PRETERM_BOY, 1826)).toEqual([
      [70, 730],
      [731, 1826],
    ]);
  });

  it('does not shift the curves from the second birthday', () => {
    expect(getMedian(PRETERM_BOY, 'length', 731)).toBeCloseTo(87.12, 2);
  });

  it('has no curves in a range that ends before the due date', () => {
    expect(listSegmentAges(PRETERM_BOY, 60)).toEqual([]);
  });
});
