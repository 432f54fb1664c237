/** Rewrites the database file and empties the write-ahead log, where deleted text would remain. */
export async function eraseDeletedRows(database) {
  await database.run('VACUUM');
  await database.getFirst('PRAGMA wal_checkpoint(TRUNCATE)');
}
