import { buildChild } from '../../test/builders/buildChild';
import { buildGrowthEntry } from '../../test/builders/buildGrowthEntry';
import { addCalendarDays } from '../utils/calendarDate';
import { getDefaultAgeRange } from './growthAgeRanges';

const CHILD = buildChild();

function getDateAtAge(ageDays) {
  return addCalendarDays(CHILD.birthDate, ageDays);
}

it.each([
  [-1, 'threeMonths'],
  [92, 'threeMonths'],
  [93, 'oneYear'],
  [366, 'oneYear'],
  [367, 'twoYears'],
  [731, 'full'],
  [2100, 'full'],
])('on day %i, the default range is %s', (ageDays, expectedId) => {
  expect(getDefaultAgeRange(CHILD, [], getDateAtAge(ageDays)).id).toBe(expectedId);
});

it('extends the full range to six years for an entry on day 2009', () => {
  const date = getDateAtAge(2009);

  const ageRange = getDefaultAgeRange(CHILD, [buildGrowthEntry({ date })], date);

  expect(ageRange).toMatchObject({ count: 6, endAgeDays: 2191 });
});

it('includes the latest entry after the clock is set back', () => {
  const entries = [buildGrowthEntry({ date: getDateAtAge(100) })];

  expect(getDefaultAgeRange(CHILD, entries, getDateAtAge(80)).id).toBe('oneYear');
});

it('includes the start of the curves for a newborn who is 18 weeks early', () => {
  const child = { ...CHILD, expectedBirthDate: getDateAtAge(126) };

  expect(getDefaultAgeRange(child, [], getDateAtAge(0)).id).toBe('oneYear');
});
