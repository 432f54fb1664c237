import { buildChild, buildSibling } from '../../test/builders/buildChild';
import { buildGrowthEntries, buildGrowthEntry } from '../../test/builders/buildGrowthEntry';
import { createTestDatabase } from '../../test/createTestDatabase';
import {
  getLatestGrowthValue,
  getLatestGrowthValues,
  listGrowthEntries,
  listGrowthEntryPage,
  upsertGrowthEntry,
} from './growthRepository';

async function createDatabaseWithEntries(overridesList) {
  const database = await createTestDatabase([buildChild(), buildSibling()]);
  for (const entry of buildGrowthEntries(overridesList)) {
    await upsertGrowthEntry(database, entry);
  }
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
  /** Returns a database whose reads resolve to the steps of their query plan. */
  async function createExplainingDatabase() {
    const database = await createTestDatabase();
    async function explainQuery(sql, parameters) {
      const steps = await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      return steps.map(({ detail }) => detail);
    }
    return { getAll: explainQuery, getFirst: explainQuery };
  }

  it('seeks to a later page in the index', async () => {
    const parameters = { childId: 'nora', lastRow: buildGrowthEntry(), limit: 30 };

    expect(await listGrowthEntryPage(await createExplainingDatabase(), parameters)).toEqual([
      'SEARCH growthEntries USING INDEX growthEntriesByDate (childId=? AND (date,createdAt,id)<(?,?,?))',
    ]);
  });

  it.each([
    ['weight', 'growthWeightsByDate'],
    ['length', 'growthLengthsByDate'],
    ['head', 'growthHeadsByDate'],
  ])('reads the latest %s from the partial index %s', async (measure, indexName) => {
    expect(await getLatestGrowthValue(await createExplainingDatabase(), 'nora', measure)).toEqual([
      `SEARCH growthEntries USING INDEX ${indexName} (childId=?)`,
    ]);
  });
});
