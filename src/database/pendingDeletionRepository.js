/** Call inside the transaction that deletes the rows. `kind` is 'photoFile', 'child' or 'settings'. */
export async function insertPendingDeletion(database, { kind, target = '' }) {
  await database.run(
    'INSERT INTO pendingDeletions (kind, target) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [kind, target],
  );
}

export function listPendingDeletions(database) {
  return database.getAll('SELECT * FROM pendingDeletions');
}

export async function deletePendingDeletion(database, { kind, target }) {
  await database.run('DELETE FROM pendingDeletions WHERE kind = ? AND target = ?', [kind, target]);
}
