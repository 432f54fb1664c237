import { toCalendarDate } from '../utils/calendarDate';
import { groupAdjacent } from '../utils/groupAdjacent';

export const EMPTY_FEED_TOTALS = { feedCount: 0, durationMin: 0, amountMl: 0 };

/** Returns `{ 'YYYY-MM-DD': { feedCount, durationMin, amountMl } }`, by the day of each start. */
export function sumFeedsByDay(feedLogs) {
  const totalsByDay = {};
  for (const { start, durationMin, amountMl } of feedLogs) {
    const date = toCalendarDate(start);
    totalsByDay[date] ??= { ...EMPTY_FEED_TOTALS };
    totalsByDay[date].feedCount += 1;
    totalsByDay[date].durationMin += durationMin ?? 0;
    totalsByDay[date].amountMl += amountMl ?? 0;
  }
  return totalsByDay;
}

/** Groups pages of `{ rows, rangeLogs }` into `{ date, rows, totals }`, newest first. */
export function groupFeedPagesByDay(pages) {
  const totalsByDay = Object.assign({}, ...pages.map((page) => sumFeedsByDay(page.rangeLogs)));
  const feedLogs = pages.flatMap((page) => page.rows);
  return groupAdjacent(feedLogs, ({ start }) => toCalendarDate(start)).map(({ key, items }) => ({
    date: key,
    rows: items,
    totals: totalsByDay[key],
  }));
}
