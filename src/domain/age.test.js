import { toCalendarDate } from '../utils/calendarDate';
import { getAgeDays, getAgeParts } from './age';

describe('getAgeDays', () => {
  it('is 0 shortly after midnight on the day of birth', () => {
    const today = toCalendarDate(Date.parse('2026-07-15T00:30'));

    expect(getAgeDays('2026-07-15', today)).toBe(0);
  });

  it('is 0 when travel puts the birth date after today', () => {
    expect(getAgeDays('2026-07-16', '2026-07-15')).toBe(0);
  });

  it('counts whole days across the start of daylight saving time', () => {
    expect(getAgeDays('2026-03-01', '2026-04-12')).toBe(42);
  });
});

describe('getAgeParts', () => {
  it.each(['Europe/Oslo', 'America/New_York', 'Asia/Bangkok'])('is the same in %s', (timeZone) => {
    setTimeZone(timeZone);
    const today = toCalendarDate(Date.parse('2026-07-10T12:00Z'));

    expect(getAgeParts('2026-05-01', today)).toEqual({ weeks: 10, days: 0 });
  });

  it.each([
    ['2024-02-29', '2025-02-27', { weeks: 52, days: 0 }],
    ['2024-02-29', '2025-02-28', { years: 1, months: 0 }],
    ['2025-01-31', '2026-02-27', { years: 1, months: 0 }],
    ['2025-01-31', '2026-02-28', { years: 1, months: 1 }],
    ['2025-01-31', '2026-03-30', { years: 1, months: 1 }],
    ['2025-01-31', '2026-03-31', { years: 1, months: 2 }],
    ['2026-07-16', '2026-07-15', { weeks: 0, days: 0 }],
  ])('born %s is on %s aged %j', (birthDate, today, expectedAge) => {
    expect(getAgeParts(birthDate, today)).toEqual(expectedAge);
  });
});
