import { addCalendarDays, toInstant } from '../utils/calendarDate';

/** SQLite has no boolean type, so `isRunning` is stored as 0 or 1. */
async function selectFeedLogs(database, clauses, parameters) {
  const rows = await database.getAll(`SELECT * FROM feedLogs ${clauses}`, parameters);
  return rows.map((row) => ({ ...row, isRunning: row.isRunning === 1 }));
}

export async function getFeedLog(database, feedLogId) {
  const [feedLog = null] = await selectFeedLogs(database, 'WHERE id = ?', [feedLogId]);
  return feedLog;
}

/** Returns the running breast timers of all children: at most one each. */
export function listRunningFeedLogs(database) {
  return selectFeedLogs(database, 'WHERE isRunning = 1');
}

/** Returns up to `limit` rows, newest first, after `lastRow` if it is given. */
export function listFeedLogs(database, { childId, lastRow, limit }) {
  return selectFeedLogs(
    database,
    'WHERE childId = ? AND (start, id) < (?, ?) ORDER BY start DESC, id DESC LIMIT ?',
    [childId, lastRow?.start ?? Number.MAX_SAFE_INTEGER, lastRow?.id ?? '', limit],
  );
}

/** Returns the feeds that start from `startDate` to `endDate` inclusive, oldest first. */
export function listFeedLogsInRange(database, { childId, startDate, endDate }) {
  return selectFeedLogs(
    database,
    'WHERE childId = ? AND start >= ? AND start < ? ORDER BY start, id',
    [childId, toInstant(startDate), toInstant(addCalendarDays(endDate, 1))],
  );
}

/** Returns up to `limit` bottle feeds, newest first. */
export function listBottleLogs(database, { childId, limit }) {
  return selectFeedLogs(
    database,
    "WHERE childId = ? AND kind = 'bottle' ORDER BY start DESC LIMIT ?",
    [childId, limit],
  );
}

/** Returns the kind of the child's latest breastfeed, or null if there is none. */
export async function getLastBreastKind(database, childId) {
  // One index lookup for each kind; `kind IN (...)` would scan every row since weaning.
  const { kind, start } = await database.getFirst(
    `WITH kinds (kind) AS (VALUES ('breast_l'), ('breast_r'), ('breast_both'))
     SELECT kind,
       (SELECT max(start) FROM feedLogs WHERE childId = ? AND kind = kinds.kind) AS start
     FROM kinds ORDER BY start DESC LIMIT 1`,
    [childId],
  );
  return start === null ? null : kind;
}

export async function upsertFeedLog(database, feedLog) {
  const { id, childId, kind, start, durationMin, amountMl, note, isRunning } = feedLog;
  await database.run(
    `INSERT INTO feedLogs (id, childId, kind, start, durationMin, amountMl, note, isRunning)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       childId = excluded.childId,
       kind = excluded.kind,
       start = excluded.start,
       durationMin = excluded.durationMin,
       amountMl = excluded.amountMl,
       note = excluded.note,
       isRunning = excluded.isRunning`,
    [id, childId, kind, start, durationMin, amountMl, note, Number(isRunning)],
  );
}

export async function deleteFeedLog(database, feedLogId) {
  await database.run('DELETE FROM feedLogs WHERE id = ?', [feedLogId]);
}
