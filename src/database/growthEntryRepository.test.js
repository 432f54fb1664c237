import { buildChild, buildSibling } from '../../test/builders/buildChild';
import { buildGrowthEntries, buildGrowthEntry } from '../../test/builders/buildGrowthEntry';
import { createTestDatabase } from '../../test/helpers/createTestDatabase';
import { readQueryPlan } from '../../test/helpers/readQueryPlan';
import { seedGrowthEntries } from '../../test/seeds/seedGrowthEntries';
import {
  getLatestGrowthValue,
  getLatestGrowthValues,
  listGrowthEntries,
  listGrowthEntryPage,
} from './growthEntryRepository';

async function createDatabaseWithEntries(overridesList) {
  const database = await createTestDatabase([buildChild(), buildSibling()]);
  await seedGrowthEntries(database, buildGrowthEntries(overridesList));
  return database;
}

function listIds(rows) {
  return rows.map(({ id }) => id);
}

it('lists the entries of one child, oldest first', async () => {
  const database = await createDatabaseWithEntries([
    { date: '2027-01-06' },
    { date: '2026-12-01' },
    { childId: 'emil' },
  ]);

  expect(listIds(await listGrowthEntries(database, 'nora'))).toEqual(['growth-2', 'growth-1']);
});

it('pages through entries of one date without a gap or a repeat', async () => {
  const database = await createDatabaseWithEntries([{}, {}, {}]);
  const readPage = (lastRow) =>
    listGrowthEntryPage(database, { childId: 'nora', lastRow, limit: 2 });

  const firstPage = await readPage(null);
  const secondPage = await readPage(firstPage.at(-1));

  expect([firstPage, secondPage].map(listIds)).toEqual([['growth-3', 'growth-2'], ['growth-1']]);
});

it('takes each latest value from the latest entry that has it', async () => {
  const database = await createDatabaseWithEntries([
    { date: '2027-01-06', weightKg: 5.35 },
    { date: '2026-12-11', weightKg: 4.6, lengthCm: 55 },
  ]);

  expect(await getLatestGrowthValues(database, 'nora')).toEqual({
    weight: { date: '2027-01-06', value: 5.35 },
    length: { date: '2026-12-11', value: 55 },
    head: null,
  });
});

describe('query plans', () => {
  it('seeks to a later page in the index', async () => {
    const parameters = { childId: 'nora', lastRow: buildGrowthEntry(), limit: 30 };

    const plan = await readQueryPlan((database) => listGrowthEntryPage(database, parameters));

    expect(plan).toEqual([
      'SEARCH growthEntries USING INDEX growthEntriesByDate (childId=? AND (date,createdAt,id)<(?,?,?))',
    ]);
  });

  it.each([
    ['weight', 'growthWeightsByDate'],
    ['length', 'growthLengthsByDate'],
    ['head', 'growthHeadsByDate'],
  ])('reads the latest %s from the partial index %s', async (measure, indexName) => {
    const plan = await readQueryPlan((database) => getLatestGrowthValue(database, 'nora', measure));

    expect(plan).toEqual([`SEARCH growthEntries USING INDEX ${indexName} (childId=?)`]);
  });
});
