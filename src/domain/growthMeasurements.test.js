import { buildChild } from '../../test/builders/buildChild';
import { buildGrowthEntries } from '../../test/builders/buildGrowthEntry';
import {
  assessMeasurement,
  getMeasureTermId,
  isAfterReference,
  listMeasurements,
} from './growthMeasurements';

const TERM_BOY = buildChild({ sex: 'boy', birthDate: '2026-06-01' });
const PRETERM_BOY = { ...TERM_BOY, expectedBirthDate: '2026-08-10' };

function assessWeight(child, date, value) {
  return assessMeasurement(child, { measure: 'weight', date, value });
}

describe('assessMeasurement', () => {
  it('does not flag 4.8 kg on day 120, although it is below percentile 0.1', () => {
    expect(assessWeight(TERM_BOY, '2026-09-29', 4.8)).toMatchObject({
      percentile: expect.closeTo(0.07, 2),
      isOutlier: false,
    });
  });

  // For a newborn boy, z = -4 is 1.74 kg and z = 4 is 5.69 kg.
  it.each([
    [1.65, true],
    [1.8, false],
    [5.6, false],
    [5.8, true],
  ])('sets isOutlier for a birth weight of %d kg to %s', (value, isOutlier) => {
    expect(assessWeight(TERM_BOY, '2026-06-01', value).isOutlier).toBe(isOutlier);
  });

  it('gives no percentile and no flag before the due date', () => {
    expect(assessWeight(PRETERM_BOY, '2026-06-01', 1.4)).toMatchObject({
      percentile: null,
      isOutlier: false,
    });
  });

  it('uses the reference for day 0 on the due date', () => {
    expect(assessWeight(PRETERM_BOY, '2026-08-10', 3.485).percentile).toBeCloseTo(61.0, 1);
  });

  it('uses corrected age after the due date', () => {
    expect(assessWeight(PRETERM_BOY, '2026-09-29', 4.8).percentile).toBeCloseTo(25.9, 1);
  });

  it('counts ageDays from birth for a child born early', () => {
    expect(assessWeight(PRETERM_BOY, '2026-09-29', 4.8).ageDays).toBe(120);
  });

  it.each([
    ['2028-05-31', true],
    ['2028-06-01', false],
  ])('sets isCorrected on %s to %s', (date, isCorrected) => {
    expect(assessWeight(PRETERM_BOY, date, 12).isCorrected).toBe(isCorrected);
  });

  it('uses age from birth on the second birthday', () => {
    const measurement = { measure: 'length', date: '2028-06-01', value: 87 };

    expect(assessMeasurement(PRETERM_BOY, measurement).percentile).toBeCloseTo(48.5, 1);
  });
});

it.each([
  [false, '2031-06-01'],
  [true, '2031-06-02'],
])('isAfterReference returns %s on %s', (expected, date) => {
  expect(isAfterReference(TERM_BOY, date)).toBe(expected);
});

it.each([
  ['length', '2028-05-31', 'length'],
  ['length', '2028-06-01', 'height'],
  ['weight', '2028-06-01', 'weight'],
])('the term for %s on %s is %s', (measure, date, expectedTermId) => {
  expect(getMeasureTermId(measure, TERM_BOY, date)).toBe(expectedTermId);
});

it('lists measurements only for entries that have the measure', () => {
  const entries = buildGrowthEntries([{ headCm: null }, { headCm: 44 }]);

  expect(listMeasurements(TERM_BOY, entries, 'head')).toMatchObject([
    { entryId: 'growth-2', value: 44 },
  ]);
});
