/** Returns the observations of a child, latest first. */
export function listSkillObservations(database, childId) {
  return database.getAll(
    'SELECT * FROM skillObservations WHERE childId = ? ORDER BY date DESC, rowid DESC',
    [childId],
  );
}

export async function upsertSkillObservation(database, { childId, skillId, date }) {
  await database.run(
    `INSERT INTO skillObservations (childId, skillId, date) VALUES (?, ?, ?)
     ON CONFLICT (childId, skillId) DO UPDATE SET date = excluded.date`,
    [childId, skillId, date],
  );
}

export async function deleteSkillObservation(database, { childId, skillId }) {
  await database.run('DELETE FROM skillObservations WHERE childId = ? AND skillId = ?', [
    childId,
    skillId,
  ]);
}
