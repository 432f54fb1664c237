import { buildChild } from '../../test/builders/buildChild';
import { buildSleepLog } from '../../test/builders/buildSleepLog';
import { createTestDatabase } from '../../test/helpers/createTestDatabase';
import { deleteSleepLog, getSleepLog, upsertSleepLog } from '../database/sleepLogRepository';
import { applyLogChange } from './applyLogChange';

const REPOSITORY = { getLog: getSleepLog, upsertLog: upsertSleepLog, deleteLog: deleteSleepLog };
const RUNNING_LOG = buildSleepLog({ start: '2027-01-08T10:00' });
const STOPPED_LOG = buildSleepLog({ start: '2027-01-08T10:00', end: '2027-01-08T11:00' });
const EDITED_LOG = { ...STOPPED_LOG, note: 'In the pram' };

async function changeStoredLog(storedLog, change) {
  const database = await createTestDatabase([buildChild()]);
  if (storedLog) {
    await upsertSleepLog(database, storedLog);
  }
  const isApplied = await applyLogChange(database, REPOSITORY, change);
  return { isApplied, storedLog: await getSleepLog(database, RUNNING_LOG.id) };
}

it.each([
  ['inserts a new row', null, RUNNING_LOG],
  ['replaces an unchanged row', RUNNING_LOG, STOPPED_LOG],
  ['deletes an unchanged row', RUNNING_LOG, null],
])('%s', async (title, before, after) => {
  const result = await changeStoredLog(before, { before, after });

  expect(result).toEqual({ isApplied: true, storedLog: after });
});

it.each([
  ['delete a row that was edited since', EDITED_LOG, { before: RUNNING_LOG, after: null }],
  ['replace a row that was edited since', EDITED_LOG, { before: STOPPED_LOG, after: RUNNING_LOG }],
  ['restore a row that was deleted since', null, { before: STOPPED_LOG, after: RUNNING_LOG }],
])('does not %s', async (title, storedLog, change) => {
  expect(await changeStoredLog(storedLog, change)).toEqual({ isApplied: false, storedLog });
});
