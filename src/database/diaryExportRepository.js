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
