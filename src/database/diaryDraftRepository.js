/** A draft is `{ entryId, childId, content, updatedAt }`, where `content` is the form's values. */
function parseDraftRow(row) {
  return { ...row, content: JSON.parse(row.content) };
}

/** REPLACE assigns a new rowid, which orders drafts by write even if the clock was set back. */
export async function upsertDiaryDraft(database, { entryId, childId, content, updatedAt }) {
  await database.run(
    'INSERT OR REPLACE INTO diaryDrafts (entryId, childId, content, updatedAt) VALUES (?, ?, ?, ?)',
    [entryId, childId, JSON.stringify(content), updatedAt],
  );
}

/** Returns the draft, or null if it does not exist. */
export async function getDiaryDraft(database, entryId) {
  const row = await database.getFirst('SELECT * FROM diaryDrafts WHERE entryId = ?', [entryId]);
  return row && parseDraftRow(row);
}

/** Returns the drafts of all children, the most recently written first. */
export async function listDiaryDrafts(database) {
  const rows = await database.getAll('SELECT * FROM diaryDrafts ORDER BY rowid DESC');
  return rows.map(parseDraftRow);
}

export async function deleteDiaryDraft(database, entryId) {
  await database.run('DELETE FROM diaryDrafts WHERE entryId = ?', [entryId]);
}
