import { formatDate, formatDateRange, formatMonth, formatRelativeDate } from './formatDate';
import { i18n } from './i18n';

const TODAY = '2027-01-08';

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['en', '2027-01-06', '6\u00a0January'],
  ['en', '2026-12-11', '11\u00a0December 2026'],
  ['nb', '2026-12-11', '11.\u00a0desember 2026'],
])('formatDate in %s formats %s as %s', (language, date, expectedText) => {
  i18n.changeLanguage(language);

  expect(formatDate(date, TODAY)).toBe(expectedText);
});

it.each([
  ['2027-01-29', '2027-02-25', '29\u00a0Jan – 25\u00a0Feb'],
  ['2026-10-30', '2026-12-10', '30\u00a0Oct – 10\u00a0Dec 2026'],
  ['2026-12-11', '2027-01-28', '11\u00a0Dec 2026 – 28\u00a0Jan 2027'],
])('formatDateRange formats %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate, TODAY)).toBe(expectedText);
});

it.each([
  ['2027-01-06', '6\u00a0Jan'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
])('formatRelativeDate formats %s as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expectedText);
});

it('formatMonth capitalizes the Bokmål month', () => {
  i18n.changeLanguage('nb');

  expect(formatMonth(TODAY)).toBe('Januar 2027');
});
