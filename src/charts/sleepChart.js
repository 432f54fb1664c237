import { getHours } from 'date-fns/getHours';
import { getMinutes } from 'date-fns/getMinutes';

import { DAYS_PER_WEEK, MINUTES_PER_HOUR } from '../constants/time';
import { listDailySleepIntervals } from '../domain/sleepTotals';
import { addCalendarDays, toCalendarDate } from '../utils/calendarDate';

const HOURS_PER_DAY = 24;

/** Returns the seven days that end `weekOffset` weeks before `today`. */
export function getWeekRange(today, weekOffset = 0) {
  const endDate = addCalendarDays(today, -weekOffset * DAYS_PER_WEEK);
  return { startDate: addCalendarDays(endDate, 1 - DAYS_PER_WEEK), endDate };
}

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
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addCalendarDays(startDate, dayIndex);
    return { date, bars: intervals.filter((interval) => interval.date === date).map(buildBar) };
  });
}
