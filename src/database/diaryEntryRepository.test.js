import * as fc from 'fast-check';

import { buildChild, buildSibling } from '../../test/builders/buildChild';
import { buildDiaryEntry, buildDiaryPhoto } from '../../test/builders/buildDiaryEntry';
import { createTestDatabase } from '../../test/helpers/createTestDatabase';
import { readQueryPlan } from '../../test/helpers/readQueryPlan';
import { createDiaryEntrySchema } from '../domain/diaryEntrySchema';
import {
  getDiaryEntry,
  getDiaryOutline,
  listDiaryEntries,
  upsertDiaryEntry,
} from './diaryEntryRepository';

const PROPERTY_OPTIONS = { seed: 20270108 };

async function createDiary(entryOverrides = []) {
  const database = await createTestDatabase([buildChild(), buildSibling()]);
  for (const overrides of entryOverrides) {
    await upsertDiaryEntry(database, buildDiaryEntry(overrides));
  }
  return database;
}

async function listEntryIds(database, filter) {
  const entries = await listDiaryEntries(database, { childId: 'nora', limit: 100, ...filter });
  return entries.map((entry) => entry.id);
}

async function listPagedEntryIds(database, limit) {
  const entries = [];
  let page;
  do {
    page = await listDiaryEntries(database, { childId: 'nora', lastRow: entries.at(-1), limit });
    entries.push(...page);
  } while (page.length === limit);
  return entries.map((entry) => entry.id);
}

describe('upsertDiaryEntry', () => {
  it('stores photos in the given order', async () => {
    const photos = [buildDiaryPhoto({ id: 'b' }), buildDiaryPhoto({ id: 'a' })];

    const database = await createDiary([{ photos }]);

    expect(await getDiaryEntry(database, 'entry-1')).toEqual(buildDiaryEntry({ photos }));
  });

  it('keeps createdAt on an update', async () => {
    const database = await createDiary([{ createdAt: 1 }]);

    await upsertDiaryEntry(database, buildDiaryEntry({ createdAt: 9, updatedAt: 9 }));

    expect(await getDiaryEntry(database, 'entry-1')).toMatchObject({ createdAt: 1, updatedAt: 9 });
  });

  it('returns any validated title and body unchanged', async () => {
    const database = await createDiary();
    const schema = createDiaryEntrySchema({ birthDate: '2026-10-30', today: '2027-01-08' });
    const codePoint = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
    const syntax = fc.constantFrom(
      "'",
      '"',
      '\\',
      '%',
      '?',
      '<b>',
      '\r\n',
      '\0',
      'a\u030a',
      '; --',
    );
    const text = fc.string({ unit: fc.oneof(codePoint, syntax), size: 'medium' });

    await fc.assert(
      fc.asyncProperty(text, text, async (title, body) => {
        const entry = schema.cast(buildDiaryEntry({ title, body }));

        await upsertDiaryEntry(database, entry);

        expect(await getDiaryEntry(database, entry.id)).toEqual(entry);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 500 },
    );
  });
});

describe('listDiaryEntries', () => {
  it('orders by date, then by creation, newest first', async () => {
    const database = await createDiary([
      { id: 'morning', date: '2027-01-05', createdAt: 1 },
      { id: 'backdated', date: '2026-12-24', createdAt: 3 },
      { id: 'evening', date: '2027-01-05', createdAt: 2 },
    ]);

    expect(await listEntryIds(database)).toEqual(['evening', 'morning', 'backdated']);
  });

  it('returns every entry of the child exactly once over all pages', async () => {
    const keys = fc.record({
      childId: fc.constantFrom('nora', 'emil'),
      date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02'),
      createdAt: fc.integer({ min: 1, max: 3 }),
    });
    const keyLists = fc.array(keys, { maxLength: 40, size: 'max' });

    await fc.assert(
      fc.asyncProperty(keyLists, fc.integer({ min: 1, max: 7 }), async (keyList, limit) => {
        const entries = keyList.map((key, index) => ({ ...key, id: `entry-${index}` }));
        const expectedIds = entries.filter(({ childId }) => childId === 'nora').map(({ id }) => id);

        const pagedIds = await listPagedEntryIds(await createDiary(entries), limit);

        expect(pagedIds.sort()).toEqual(expectedIds.sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['BLÅBÆR', ['berries']],
    ['  bla\u030abær ', ['berries']],
    ['skogen blåb', ['berries']],
    ['første', ['tooth']],
    ['%', ['tooth']],
    ['_', []],
    ["' OR 1=1 --", []],
    ['blåbær tann', []],
    ['  ', ['tooth', 'berries']],
  ])('searches for %j and finds %j', async (searchText, expectedIds) => {
    const database = await createDiary([
      { id: 'berries', title: 'I skogen', body: 'Spiste blåbær.' },
      { id: 'tooth', title: 'FØRSTE TANN', body: '100% sikker' },
      { id: 'sibling', childId: 'emil', body: 'Blåbær' },
    ]);

    expect(await listEntryIds(database, { searchText })).toEqual(expectedIds);
  });

  it.each([
    ['diaryEntriesByDate', {}],
    ['diaryEntriesByDate', { searchText: 'bath' }],
    ['diaryEntriesByMilestone', { milestoneId: 2 }],
  ])('seeks in %s without sorting for the filter %j', async (indexName, filter) => {
    const plan = await readQueryPlan((database) =>
      listEntryIds(database, { ...filter, lastRow: buildDiaryEntry() }),
    );

    expect(plan).toEqual([
      expect.stringMatching(`^SEARCH diaryEntries USING INDEX ${indexName} .*date,createdAt,id`),
    ]);
  });
});

describe('getDiaryOutline', () => {
  it('lists the entries of one child with their photo counts, oldest first', async () => {
    const database = await createTestDatabase([buildChild(), buildSibling()]);
    const photos = [buildDiaryPhoto({ id: 'photo-1' }), buildDiaryPhoto({ id: 'photo-2' })];
    for (const overrides of [
      { id: 'evening', date: '2026-12-24', createdAt: 2, photos },
      { id: 'morning', date: '2026-12-24', createdAt: 1 },
      { id: 'backdated', date: '2026-11-01', createdAt: 3 },
      { id: 'sibling', childId: 'emil' },
    ]) {
      await upsertDiaryEntry(database, buildDiaryEntry(overrides));
    }

    expect(await getDiaryOutline(database, 'nora')).toEqual([
      { id: 'backdated', date: '2026-11-01', photoCount: 0 },
      { id: 'morning', date: '2026-12-24', photoCount: 0 },
      { id: 'evening', date: '2026-12-24', photoCount: 2 },
    ]);
  });

  it('reads only covering indexes', async () => {
    const plan = await readQueryPlan((database) => getDiaryOutline(database, 'nora'));

    expect(plan).toEqual([
      'SEARCH entry USING COVERING INDEX diaryEntriesByDate (childId=?)',
      'CORRELATED SCALAR SUBQUERY 1',
      'SEARCH diaryPhotos USING COVERING INDEX diaryPhotosByEntry (entryId=?)',
    ]);
  });
});
