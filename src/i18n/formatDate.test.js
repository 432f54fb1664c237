import { formatDate, formatDateRange, formatMonth, formatRelativeDate } from './formatDate';
import { i18n } from './i18n';

const TODAY = '2027-01-08';

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['en', '2027-01-06', '6 January'],
  ['en', '2026-12-11', '11 December 2026'],
  ['nb', '2026-12-11', '11. desember 2026'],
])('formatDate in %s formats %s as %s', (language, date, expectedText) => {
  i18n.changeLanguage(language);

  expect(formatDate(date, TODAY)).toBe(expectedText);
});

it.each([
  ['2027-01-29', '2027-02-25', '29 Jan – 25 Feb'],
  ['2026-10-30', '2026-12-10', '30 Oct – 10 Dec 2026'],
  ['2026-12-11', '2027-01-28', '11 Dec 2026 – 28 Jan 2027'],
])('formatDateRange formats %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate, TODAY)).toBe(expectedText);
});

it.each([
  ['2027-01-06', '6 Jan'],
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
