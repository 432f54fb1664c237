import { getEarliestDate, toCalendarDate } from '../utils/calendarDate';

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

/** Returns the date of the child's earliest record of any kind, or null if there is none. */
export async function getEarliestRecordDate(database, childId) {
  const rows = await database.getAll(
    `SELECT min(date) AS date, NULL AS instant FROM growthEntries WHERE childId = ?1
     UNION ALL SELECT min(date), NULL FROM diaryEntries WHERE childId = ?1
     UNION ALL SELECT min(date), NULL FROM skillObservations WHERE childId = ?1
     UNION ALL SELECT min(doneDate), NULL FROM checkupRecords WHERE childId = ?1
     UNION ALL SELECT NULL, min(appointmentAt) FROM checkupRecords WHERE childId = ?1
     UNION ALL SELECT NULL, min(start) FROM sleepLogs WHERE childId = ?1
     UNION ALL SELECT NULL, min(start) FROM feedLogs WHERE childId = ?1`,
    [childId],
  );
  const dates = rows.map(({ date, instant }) =>
    instant === null ? date : toCalendarDate(instant),
  );
  return getEarliestDate(dates) ?? null;
}
