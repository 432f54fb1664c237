export function listChildren(database) {
  return database.getAll('SELECT * FROM children ORDER BY createdAt, id');
}

export function getChild(database, childId) {
  return database.getFirst('SELECT * FROM children WHERE id = ?', [childId]);
}

export async function upsertChild(database, child) {
  const { id, name, birthDate, expectedBirthDate, sex, color, createdAt } = child;
  await database.run(
    `INSERT INTO children (id, name, birthDate, expectedBirthDate, sex, color, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name,
       birthDate = excluded.birthDate,
       expectedBirthDate = excluded.expectedBirthDate,
       sex = excluded.sex,
       color = excluded.color`,
    [id, name, birthDate, expectedBirthDate, sex, color, createdAt],
  );
}

/** Foreign keys cascade to every record of the child. */
export async function deleteChild(database, childId) {
  await database.run('DELETE FROM children WHERE id = ?', [childId]);
}

export async function deleteAllChildren(database) {
  await database.run('DELETE FROM children');
}
