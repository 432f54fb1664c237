import { EMPTY_CHECKUP_RECORD } from '../domain/visits';

/** Returns at most one record for each bundled check-up and dose. */
export async function listCheckupRecords(database, childId) {
  const rows = await database.getAll(
    'SELECT * FROM checkupRecords WHERE childId = ? ORDER BY checkupId',
    [childId],
  );
  return rows.map((row) => ({ ...row, isSkipped: row.isSkipped === 1 }));
}

export async function upsertCheckupRecord(database, record) {
  const { childId, checkupId, doneDate, isSkipped, note, appointmentAt, questionsText } = record;
  await database.run(
    `INSERT OR REPLACE INTO checkupRecords
       (childId, checkupId, doneDate, isSkipped, note, appointmentAt, questionsText)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [childId, checkupId, doneDate, Number(isSkipped), note, appointmentAt, questionsText],
  );
}

/**
 * Applies all `changes` or none. Each is `{ checkupId, ...fields }`, and a field that it omits
 * keeps its stored value.
 */
export function updateCheckupRecords(database, { childId, changes }) {
  return database.runTransaction(async (transaction) => {
    const records = await listCheckupRecords(transaction, childId);
    for (const change of changes) {
      const storedRecord =
        records.find(({ checkupId }) => checkupId === change.checkupId) ?? EMPTY_CHECKUP_RECORD;
      await upsertCheckupRecord(transaction, { ...storedRecord, ...change, childId });
    }
  });
}
