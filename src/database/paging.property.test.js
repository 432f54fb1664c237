import * as fc from 'fast-check';

import { buildChild, buildSibling } from '../../test/builders/buildChild';
import { buildFeedLog } from '../../test/builders/buildFeedLog';
import { buildGrowthEntry } from '../../test/builders/buildGrowthEntry';
import { buildSleepLog } from '../../test/builders/buildSleepLog';
import { createTestDatabase } from '../../test/helpers/createTestDatabase';
import { listFeedLogs, upsertFeedLog } from './feedLogRepository';
import { listGrowthEntryPage, upsertGrowthEntry } from './growthEntryRepository';
import { listSleepLogs, upsertSleepLog } from './sleepLogRepository';

/** With only three dates, most page boundaries fall between rows whose sort keys are equal. */
const rowsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    childId: fc.constantFrom('nora', 'emil'),
    date: fc.constantFrom('2027-01-05', '2027-01-06', '2027-01-07'),
  }),
  { selector: (row) => row.id, maxLength: 20 },
);
const limitArbitrary = fc.integer({ min: 1, max: 5 });

function insertSleep(database, { date, ...row }) {
  const times = { start: `${date}T10:00`, end: `${date}T11:00` };
  return upsertSleepLog(database, buildSleepLog({ ...row, ...times }));
}

function insertFeed(database, { date, ...row }) {
  return upsertFeedLog(database, buildFeedLog({ ...row, start: `${date}T10:00` }));
}

function insertGrowthEntry(database, row) {
  return upsertGrowthEntry(database, buildGrowthEntry(row));
}

async function readAllPages(readPage, lastRow = null) {
  const rows = await readPage(lastRow);
  return rows.length === 0 ? [] : [...rows, ...(await readAllPages(readPage, rows.at(-1)))];
}

const listSortedIds = (rows) => rows.map((row) => row.id).sort();

it.each([
  ['sleep', insertSleep, listSleepLogs],
  ['feed', insertFeed, listFeedLogs],
  ['growth entry', insertGrowthEntry, listGrowthEntryPage],
])('paging returns every %s of the child exactly once', async (rowName, insertRow, listPage) => {
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, limitArbitrary, async (rows, limit) => {
      const database = await createTestDatabase([buildChild(), buildSibling()]);
      await Promise.all(rows.map((row) => insertRow(database, row)));

      const pagedRows = await readAllPages((lastRow) =>
        listPage(database, { childId: 'nora', lastRow, limit }),
      );

      const expectedRows = rows.filter((row) => row.childId === 'nora');
      expect(listSortedIds(pagedRows)).toEqual(listSortedIds(expectedRows));
    }),
    { seed: 20270108 },
  );
});
