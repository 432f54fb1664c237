import { buildChild, buildSibling } from '../../test/builders/buildChild';
import { buildDiaryEntry, buildDiaryPhoto } from '../../test/builders/buildDiaryEntry';
import { createTestDatabase } from '../../test/createTestDatabase';
import { readQueryPlan } from '../../test/readQueryPlan';
import { upsertDiaryEntry } from './diaryEntryRepository';
import { getDiaryOutline } from './diaryExportRepository';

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
