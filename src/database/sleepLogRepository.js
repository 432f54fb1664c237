import { MAX_SLEEP_MS } from '../domain/sleepLog';
import { addCalendarDays, toInstant } from '../utils/calendarDate';

export function getSleepLog(database, sleepLogId) {
  return database.getFirst('SELECT * FROM sleepLogs WHERE id = ?', [sleepLogId]);
}

/** Returns the running timers of all children: at most one each. */
export function listRunningSleepLogs(database) {
  return database.getAll('SELECT * FROM sleepLogs WHERE end IS NULL');
}

/** Returns up to `limit` rows, newest first, after `lastRow` if it is given. */
export function listSleepLogs(database, { childId, lastRow, limit }) {
  return database.getAll(
    `SELECT * FROM sleepLogs WHERE childId = ? AND (start, id) < (?, ?)
     ORDER BY start DESC, id DESC LIMIT ?`,
    [childId, lastRow?.start ?? Number.MAX_SAFE_INTEGER, lastRow?.id ?? '', limit],
  );
}

/** Returns the sleeps that touch the days from `startDate` to `endDate` inclusive, oldest first. */
export function listSleepLogsInRange(database, { childId, startDate, endDate }) {
  // The lower bound on start is implied by the one on end, but only start is indexed.
  return database.getAll(
    `SELECT * FROM sleepLogs
     WHERE childId = ?1 AND start >= ?2 - ?4 AND start < ?3 AND (end IS NULL OR end > ?2)
     ORDER BY start, id`,
    [childId, toInstant(startDate), toInstant(addCalendarDays(endDate, 1)), MAX_SLEEP_MS],
  );
}

/** Returns when the child last woke up, or null. With overlaps, that need not be in the last row. */
export async function getLastSleepEnd(database, childId) {
  const { lastEnd } = await database.getFirst(
    `SELECT max(end) AS lastEnd FROM sleepLogs
     WHERE childId = ?1 AND start >= (SELECT max(start) FROM sleepLogs WHERE childId = ?1) - ?2`,
    [childId, MAX_SLEEP_MS],
  );
  return lastEnd;
}

export async function upsertSleepLog(database, { id, childId, start, end, note }) {
  await database.run(
    `INSERT INTO sleepLogs (id, childId, start, end, note) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       childId = excluded.childId,
       start = excluded.start,
       end = excluded.end,
       note = excluded.note`,
    [id, childId, start, end, note],
  );
}

export async function deleteSleepLog(database, sleepLogId) {
  await database.run('DELETE FROM sleepLogs WHERE id = ?', [sleepLogId]);
}
