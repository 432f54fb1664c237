import { buildCheckupRecord } from '../../test/builders/buildCheckupRecord';
import { buildChild, buildSibling } from '../../test/builders/buildChild';
import { createTestDatabase } from '../../test/helpers/createTestDatabase';
import { readQueryPlan } from '../../test/helpers/readQueryPlan';
import {
  listCheckupRecords,
  updateCheckupRecords,
  upsertCheckupRecord,
} from './checkupRecordRepository';

const DONE_CHANGE = { checkupId: 'visit-3-months', doneDate: '2027-01-29' };

let database;

beforeEach(async () => {
  database = await createTestDatabase([buildChild(), buildSibling()]);
});

it('keeps the fields that a change omits', async () => {
  const record = buildCheckupRecord({
    note: "Nora's <first> visit; 100% fine",
    questionsText: 'Søvn?\nMat?',
    appointmentAt: '2027-01-29T10:30',
  });
  await upsertCheckupRecord(database, record);

  await updateCheckupRecords(database, { childId: 'nora', changes: [DONE_CHANGE] });

  expect(await listCheckupRecords(database, 'nora')).toEqual([
    { ...record, doneDate: '2027-01-29' },
  ]);
});

it('leaves the same item of a sibling unchanged', async () => {
  const siblingRecord = buildCheckupRecord({ childId: 'emil', isSkipped: true });
  await upsertCheckupRecord(database, siblingRecord);

  await updateCheckupRecords(database, { childId: 'nora', changes: [DONE_CHANGE] });

  expect(await listCheckupRecords(database, 'emil')).toEqual([siblingRecord]);
});

it('writes nothing when a later change fails', async () => {
  const changes = [
    DONE_CHANGE,
    { checkupId: 'rotavirus-2', doneDate: '2027-01-29', isSkipped: true },
  ];

  await expect(updateCheckupRecords(database, { childId: 'nora', changes })).rejects.toThrow(
    'CHECK',
  );

  expect(await listCheckupRecords(database, 'nora')).toEqual([]);
});

it('lists records through the primary key, without a sort', async () => {
  const plan = await readQueryPlan((recorder) => listCheckupRecords(recorder, 'nora'));

  expect(plan).toEqual([
    'SEARCH checkupRecords USING INDEX sqlite_autoindex_checkupRecords_1 (childId=?)',
  ]);
});
