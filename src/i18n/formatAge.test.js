import { formatAge, formatAgeCaption, formatCorrectedAge } from './formatAge';

it.each([
  ['2026-01-09', '1\u00A0week, 1\u00A0day'],
  ['2027-03-01', '1\u00A0year, 2\u00A0months'],
])('formatAge on %s is %s', (date, expectedText) => {
  expect(formatAge('2026-01-01', date)).toBe(expectedText);
});

it.each([
  ['2026-01-01', 'Newborn'],
  ['2026-01-04', '3\u00A0days old'],
  ['2026-03-08', '9\u00A0weeks old'],
  ['2027-02-01', '1\u00A0year, 1\u00A0month old'],
  ['2028-01-01', '2\u00A0years old'],
])('formatAgeCaption on %s is %s', (date, expectedText) => {
  expect(formatAgeCaption('2026-01-01', date)).toBe(expectedText);
});

it('formatCorrectedAge counts down to the due date', () => {
  expect(formatCorrectedAge('2026-08-10', '2026-08-01')).toBe('9 days until the due date');
});
