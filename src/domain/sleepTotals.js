import { MS_PER_MINUTE } from '../constants/time';
import { addCalendarDays, isDateInRange, toCalendarDate, toInstant } from '../utils/calendarDate';
import { groupAdjacent } from '../utils/groupAdjacent';
import { sumNumbers } from '../utils/sumNumbers';
import { countMinutesBetween } from './logTime';
import { getSleepInterval } from './sleepLog';

const MORNING_START_HOUR = 6;
const EVENING_START_HOUR = 19;

function listSleepIntervals(sleepLogs, now) {
  return sleepLogs
    .map((sleepLog) => getSleepInterval(sleepLog, now))
    .filter(Boolean)
    .sort((first, second) => first.start - second.start);
}

function mergeIntervals(sortedIntervals) {
  const mergedIntervals = [];
  for (const { start, end } of sortedIntervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      mergedIntervals.push({ start, end });
    }
  }
  return mergedIntervals;
}

function splitAtMidnight({ start, end }) {
  const date = toCalendarDate(start);
  const midnight = toInstant(addCalendarDays(date, 1));
  if (end <= midnight) {
    return [{ date, start, end }];
  }
  return [{ date, start, end: midnight }, ...splitAtMidnight({ start: midnight, end })];
}

/** Returns the union of `sleepLogs` as ascending `{ date, start, end }`, each within one day. */
export function listDailySleepIntervals(sleepLogs, now) {
  return mergeIntervals(listSleepIntervals(sleepLogs, now)).flatMap(splitAtMidnight);
}

function sumIntervalMinutesByDay(dailyIntervals) {
  const days = groupAdjacent(dailyIntervals, ({ date }) => date);
  return Object.fromEntries(
    days.map(({ key: date, items: intervals }) => {
      const durationMs = sumNumbers(intervals.map(({ start, end }) => end - start));
      return [date, Math.round(durationMs / MS_PER_MINUTE)];
    }),
  );
}

/** Returns `{ 'YYYY-MM-DD': minutes }`, split at local midnight, with overlaps counted once. */
export function sumSleepMinutesByDay(sleepLogs, now) {
  return sumIntervalMinutesByDay(listDailySleepIntervals(sleepLogs, now));
}

/** Returns from how many of its two nights, the one before and the one after, `date` has sleep. */
function countLoggedNights(date, dailyIntervals) {
  const intervals = dailyIntervals.filter((interval) => interval.date === date);
  const hasMorningSleep = intervals[0].start < toInstant(date, MORNING_START_HOUR);
  const hasEveningSleep = intervals.at(-1).end > toInstant(date, EVENING_START_HOUR);
  return Number(hasMorningSleep) + Number(hasEveningSleep);
}

/**
 * Averages the past days that have both nights, or else those with naps alone. A day with one night
 * is one on which logging began or ended. Today is unfinished, so it counts only as the sole day.
 */
function calculateDailyAverage(minutesByDay, dailyIntervals, today) {
  const pastDates = Object.keys(minutesByDay).filter((date) => date !== today);
  if (pastDates.length === 0) {
    return minutesByDay[today] ?? null;
  }

  function averageDays(nightCount) {
    const totals = pastDates
      .filter((date) => countLoggedNights(date, dailyIntervals) === nightCount)
      .map((date) => minutesByDay[date]);
    return totals.length > 0 ? Math.round(sumNumbers(totals) / totals.length) : null;
  }
  return averageDays(2) ?? averageDays(0);
}

/**
 * Summarizes the days from `startDate` to `endDate` inclusive. Days without sleep are left out of
 * `minutesByDay` and of the average. `averageMinutes` and `longestMinutes` are null without data.
 */
export function summarizeSleep(sleepLogs, { startDate, endDate, now }) {
  const isInRange = (date) => isDateInRange(date, { startDate, endDate });
  const dailyIntervals = listDailySleepIntervals(sleepLogs, now);
  const minutesByDay = Object.fromEntries(
    Object.entries(sumIntervalMinutesByDay(dailyIntervals)).filter(([date]) => isInRange(date)),
  );
  const durations = listSleepIntervals(sleepLogs, now)
    .filter((interval) => splitAtMidnight(interval).some(({ date }) => isInRange(date)))
    .map(({ start, end }) => countMinutesBetween(start, end));

  return {
    minutesByDay,
    averageMinutes: calculateDailyAverage(minutesByDay, dailyIntervals, toCalendarDate(now)),
    longestMinutes: durations.length > 0 ? Math.max(...durations) : null,
  };
}

/**
 * Groups pages of `{ rows, rangeLogs }` into `{ date, rows, rangeLogs }`, newest first. A row goes
 * under its start day. The day on which it ends is listed even without rows, since it has a total.
 */
export function groupSleepPagesByDay(pages) {
  const daysByDate = {};
  for (const { rows, rangeLogs } of pages) {
    for (const row of rows) {
      const startDate = toCalendarDate(row.start);
      // `end` is exclusive: a sleep that ends at midnight adds nothing to the next day.
      const endDate = row.end ? toCalendarDate(row.end - 1) : startDate;
      daysByDate[endDate] ??= { date: endDate, rows: [], rangeLogs };
      daysByDate[startDate] ??= { date: startDate, rows: [], rangeLogs };
      daysByDate[startDate].rows.push(row);
    }
  }
  return Object.values(daysByDate).sort((first, second) => (first.date < second.date ? 1 : -1));
}
