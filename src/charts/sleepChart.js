import { getHours } from 'date-fns/getHours';
import { getMinutes } from 'date-fns/getMinutes';

import { MINUTES_PER_HOUR } from '../constants/time';
import { listDailySleepIntervals } from '../domain/sleepTotals';
import { listWeekDates } from '../domain/week';
import { toCalendarDate } from '../utils/calendarDate';

const HOURS_PER_DAY = 24;

/** Uses clock time, not elapsed time, so that the axis also holds on days of 23 and 25 hours. */
function getDayRatio(instant, date) {
  if (toCalendarDate(instant) > date) {
    return 1;
  }
  return (getHours(instant) + getMinutes(instant) / MINUTES_PER_HOUR) / HOURS_PER_DAY;
}

function buildBar({ date, start, end }) {
  const leftRatio = getDayRatio(start, date);
  // In the repeated hour of DST, a later instant can have an earlier clock time.
  const widthRatio = Math.max(0, getDayRatio(end, date) - leftRatio);
  return { start, end, leftRatio, widthRatio };
}

/** Returns `{ date, bars }` for seven days from `startDate`. Ratios are of the 24-hour axis. */
export function buildSleepChartRows(sleepLogs, { startDate, now }) {
  const intervals = listDailySleepIntervals(sleepLogs, now);
  return listWeekDates(startDate).map((date) => ({
    date,
    bars: intervals.filter((interval) => interval.date === date).map(buildBar),
  }));
}
