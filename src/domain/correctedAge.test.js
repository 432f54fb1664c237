import { buildChild } from '../../test/builders/buildChild';
import { getGrowthAgeDays } from './correctedAge';

describe('getGrowthAgeDays', () => {
  it.each([
    ['is negative before the due date', '2026-06-01', -70],
    ['counts from the due date', '2026-09-29', 50],
    ['is corrected on the day before the second birthday', '2028-05-31', 660],
    ['counts from birth on the second birthday', '2028-06-01', 731],
  ])('%s', (title, date, expectedAgeDays) => {
    const child = buildChild({ birthDate: '2026-06-01', expectedBirthDate: '2026-08-10' });

    expect(getGrowthAgeDays(child, date)).toBe(expectedAgeDays);
  });

  it('counts from birth without a due date', () => {
    expect(getGrowthAgeDays(buildChild({ birthDate: '2026-06-01' }), '2026-09-29')).toBe(120);
  });
});
