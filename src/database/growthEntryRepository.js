import { MEASURE_DEFINITIONS } from '../domain/growthMeasures';

const LATEST_FIRST = 'ORDER BY date DESC, createdAt DESC, id DESC';
const FIRST_PAGE_CURSOR = { date: '9999-12-31', createdAt: 0, id: '' };

/** Returns every entry of a child, oldest first. */
export function listGrowthEntries(database, childId) {
  return database.getAll(
    'SELECT * FROM growthEntries WHERE childId = ? ORDER BY date, createdAt, id',
    [childId],
  );
}

/** Returns at most `limit` entries, latest first, that follow `lastRow` (null for the first page). */
export function listGrowthEntryPage(database, { childId, lastRow, limit }) {
  const { date, createdAt, id } = lastRow ?? FIRST_PAGE_CURSOR;
  return database.getAll(
    `SELECT * FROM growthEntries
     WHERE childId = ? AND (date, createdAt, id) < (?, ?, ?) ${LATEST_FIRST} LIMIT ?`,
    [childId, date, createdAt, id, limit],
  );
}

/** Returns `{ date, value }` of the latest entry that has a value for `measure`, or null. */
export function getLatestGrowthValue(database, childId, measure) {
  const { fieldName } = MEASURE_DEFINITIONS[measure];
  return database.getFirst(
    `SELECT date, ${fieldName} AS value FROM growthEntries
     WHERE childId = ? AND ${fieldName} IS NOT NULL ${LATEST_FIRST} LIMIT 1`,
    [childId],
  );
}

/** Returns the result of `getLatestGrowthValue` by measure. */
export async function getLatestGrowthValues(database, childId) {
  return {
    weight: await getLatestGrowthValue(database, childId, 'weight'),
    length: await getLatestGrowthValue(database, childId, 'length'),
    head: await getLatestGrowthValue(database, childId, 'head'),
  };
}

export function getGrowthEntry(database, growthEntryId) {
  return database.getFirst('SELECT * FROM growthEntries WHERE id = ?', [growthEntryId]);
}

export async function upsertGrowthEntry(database, entry) {
  const { id, childId, date, weightKg, lengthCm, headCm, createdAt } = entry;
  await database.run(
    `INSERT INTO growthEntries (id, childId, date, weightKg, lengthCm, headCm, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       date = excluded.date,
       weightKg = excluded.weightKg,
       lengthCm = excluded.lengthCm,
       headCm = excluded.headCm`,
    [id, childId, date, weightKg, lengthCm, headCm, createdAt],
  );
}

export async function deleteGrowthEntry(database, growthEntryId) {
  await database.run('DELETE FROM growthEntries WHERE id = ?', [growthEntryId]);
}
