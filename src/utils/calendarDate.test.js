import {
  addCalendarDays,
  countDaysBetween,
  getEarliestDate,
  getLatestDate,
  toCalendarDate,
  toInstant,
} from './calendarDate';

it.each([
  ['Europe/Oslo', '2026-07-15'],
  ['America/New_York', '2026-07-14'],
])('toCalendarDate uses the device time zone %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(toCalendarDate(Date.parse('2026-07-14T22:30Z'))).toBe(expectedDate);
});

it('toInstant uses wall-clock time on the day that daylight saving time ends', () => {
  expect(toInstant('2026-10-25', 9)).toBe(Date.parse('2026-10-25T08:00Z'));
});

it('addCalendarDays crosses a year boundary', () => {
  expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02');
});

it('countDaysBetween is negative when endDate precedes startDate', () => {
  expect(countDaysBetween('2026-08-10', '2026-06-01')).toBe(-70);
});

it('getLatestDate ignores missing dates', () => {
  expect(getLatestDate(['2026-07-15', undefined, '2026-07-16', null])).toBe('2026-07-16');
});

it('getEarliestDate ignores missing dates', () => {
  expect(getEarliestDate([null, '2026-07-16', undefined, '2026-07-15'])).toBe('2026-07-15');
});
