import * as fc from 'fast-check';

import { MS_PER_MINUTE } from '../constants/time';
import { toCalendarDate } from '../utils/calendarDate';
import { sumNumbers } from '../utils/sumNumbers';
import { sumSleepMinutesByDay } from './sleepTotals';

const RUN_OPTIONS = { seed: 20270108, numRuns: 100 };
const NOW = Date.parse('2027-06-01T12:00Z');
const MINUTES_PER_DAY = 1440;

/** Santiago changes its clocks at midnight, and Lord Howe Island by half an hour. */
const TIME_ZONES = ['Europe/Oslo', 'America/Santiago', 'Australia/Lord_Howe'];

/** Each is two days before a DST change in one of TIME_ZONES, or before New Year. */
const FIRST_DATES = [
  '2026-03-27',
  '2026-04-03',
  '2026-09-04',
  '2026-10-02',
  '2026-10-23',
  '2026-12-30',
];

const intervalArbitrary = fc.record({
  offsetMin: fc.integer({ min: 0, max: 3 * MINUTES_PER_DAY }),
  durationMin: fc.integer({ min: 1, max: MINUTES_PER_DAY }),
});

const sleepLogsArbitrary = fc
  .tuple(fc.constantFrom(...FIRST_DATES), fc.array(intervalArbitrary))
  .map(([firstDate, intervals]) =>
    intervals.map(({ offsetMin, durationMin }) => {
      const start = Date.parse(`${firstDate}T12:00Z`) + offsetMin * MS_PER_MINUTE;
      return { start, end: start + durationMin * MS_PER_MINUTE };
    }),
  );

/** The reference implementation of the union: the first instant of every minute spent asleep. */
function listSleepingMinutes(sleepLogs) {
  const instants = new Set();
  for (const { start, end } of sleepLogs) {
    for (let instant = start; instant < end; instant += MS_PER_MINUTE) {
      instants.add(instant);
    }
  }
  return [...instants];
}

function countInstantsByDay(instants) {
  const countsByDay = {};
  for (const date of instants.map((instant) => toCalendarDate(instant))) {
    countsByDay[date] = (countsByDay[date] ?? 0) + 1;
  }
  return countsByDay;
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('day totals add up to the union of the sleeps', () => {
    const totalProperty = fc.property(sleepLogsArbitrary, (sleepLogs) => {
      const totals = Object.values(sumSleepMinutesByDay(sleepLogs, NOW));

      expect(sumNumbers(totals)).toBe(listSleepingMinutes(sleepLogs).length);
    });

    fc.assert(totalProperty, RUN_OPTIONS);
  });

  it('each minute of sleep counts on the day that contains it', () => {
    const dayProperty = fc.property(sleepLogsArbitrary, (sleepLogs) => {
      const expected = countInstantsByDay(listSleepingMinutes(sleepLogs));

      expect(sumSleepMinutesByDay(sleepLogs, NOW)).toEqual(expected);
    });

    fc.assert(dayProperty, RUN_OPTIONS);
  });
});
