/** An entry is a diaryEntries row plus `photos`, whose first item is the cover. */
import { splitSearchTerms } from '../domain/diarySearch';
import { foldText } from '../utils/text';
import { attachDiaryPhotos, replaceDiaryPhotos } from './diaryPhotoRepository';

const ENTRY_COLUMNS = 'id, childId, date, milestoneId, createdAt, updatedAt, title, body';

/** Inserts or updates `entry` and its photo rows. An update keeps `childId` and `createdAt`. */
export function upsertDiaryEntry(database, entry) {
  const { id, childId, date, milestoneId, createdAt, updatedAt, title, body, photos } = entry;
  const searchText = foldText(`${title} ${body}`);

  return database.runTransaction(async (transaction) => {
    await transaction.run(
      `INSERT INTO diaryEntries (${ENTRY_COLUMNS}, searchText)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         date = excluded.date,
         milestoneId = excluded.milestoneId,
         updatedAt = excluded.updatedAt,
         title = excluded.title,
         body = excluded.body,
         searchText = excluded.searchText`,
      [id, childId, date, milestoneId, createdAt, updatedAt, title, body, searchText],
    );
    await replaceDiaryPhotos(transaction, id, photos);
  });
}

/** Returns the entry, or null if it does not exist. */
export async function getDiaryEntry(database, entryId) {
  const rows = await database.getAll(`SELECT ${ENTRY_COLUMNS} FROM diaryEntries WHERE id = ?`, [
    entryId,
  ]);
  const [entry = null] = await attachDiaryPhotos(database, rows);
  return entry;
}

function buildConditions({ childId, milestoneId, searchText = '', lastRow }) {
  return [
    { sql: 'childId = ?', parameters: [childId] },
    milestoneId && { sql: 'milestoneId = ?', parameters: [milestoneId] },
    lastRow && {
      sql: '(date, createdAt, id) < (?, ?, ?)',
      parameters: [lastRow.date, lastRow.createdAt, lastRow.id],
    },
    // Unlike LIKE, instr gives % and _ no special meaning.
    ...splitSearchTerms(searchText).map((term) => ({
      sql: 'instr(searchText, ?) > 0',
      parameters: [term],
    })),
  ].filter(Boolean);
}

/**
 * Returns up to `limit` entries of `childId` that follow `lastRow`, newest first. `milestoneId` and
 * `searchText` are optional filters; every word of `searchText` must occur in the title or body.
 */
export async function listDiaryEntries(database, { limit, ...filter }) {
  const conditions = buildConditions(filter);
  const rows = await database.getAll(
    `SELECT ${ENTRY_COLUMNS} FROM diaryEntries
     WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}
     ORDER BY date DESC, createdAt DESC, id DESC LIMIT ?`,
    [...conditions.flatMap(({ parameters }) => parameters), limit],
  );
  return attachDiaryPhotos(database, rows);
}

/** The foreign key cascades to the photo rows. The caller queues the deletion of their files. */
export async function deleteDiaryEntry(database, entryId) {
  await database.run('DELETE FROM diaryEntries WHERE id = ?', [entryId]);
}

/** Returns `{ id, date, photoCount }` for each entry, oldest first. It reads only indexes. */
export function getDiaryOutline(database, childId) {
  return database.getAll(
    `SELECT id, date, (SELECT count(*) FROM diaryPhotos WHERE entryId = entry.id) AS photoCount
     FROM diaryEntries AS entry
     WHERE childId = ?
     ORDER BY date, createdAt, id`,
    [childId],
  );
}
