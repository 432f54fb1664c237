/** Returns copies of the diaryEntries `rows`, each with its `photos` in display order. */
export async function attachDiaryPhotos(database, rows) {
  const photoRows = await database.getAll(
    `SELECT entryId, id, path, thumbnailPath, width, height FROM diaryPhotos
     WHERE entryId IN (SELECT value FROM json_each(?)) ORDER BY entryId, sortIndex`,
    [JSON.stringify(rows.map((row) => row.id))],
  );
  const photosByEntryId = new Map(rows.map((row) => [row.id, []]));
  for (const { entryId, ...photo } of photoRows) {
    photosByEntryId.get(entryId).push(photo);
  }
  return rows.map((row) => ({ ...row, photos: photosByEntryId.get(row.id) }));
}

/** Call inside the transaction that writes the entry. */
export async function replaceDiaryPhotos(database, entryId, photos) {
  await database.run('DELETE FROM diaryPhotos WHERE entryId = ?', [entryId]);
  for (const [sortIndex, { id, path, thumbnailPath, width, height }] of photos.entries()) {
    await database.run(
      `INSERT INTO diaryPhotos (id, entryId, path, thumbnailPath, width, height, sortIndex)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [id, entryId, path, thumbnailPath, width, height, sortIndex],
    );
  }
}
