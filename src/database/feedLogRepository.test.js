import { buildChild, buildSibling } from '../../test/builders/buildChild';
import { createTestDatabase } from '../../test/helpers/createTestDatabase';
import { seedLogRows } from '../../test/seeds/seedLogRows';
import { getLastBreastKind, listFeedLogsInRange } from './feedLogRepository';

let database;

beforeEach(async () => {
  database = await createTestDatabase([buildChild(), buildSibling()]);
});

it('lists the feeds of one child on all 25 hours of a DST day', async () => {
  const feeds = [
    { id: 'dayBefore', start: '2026-10-24T23:59' },
    { id: 'first', start: '2026-10-25T00:00' },
    { id: 'sibling', childId: 'emil', start: '2026-10-25T12:00' },
    { id: 'last', start: '2026-10-25T23:59' },
    { id: 'dayAfter', start: '2026-10-26T00:00' },
  ];
  await seedLogRows(database, { feeds });
  const range = { childId: 'nora', startDate: '2026-10-25', endDate: '2026-10-25' };

  const feedLogs = await listFeedLogsInRange(database, range);

  expect(feedLogs.map(({ id }) => id)).toEqual(['first', 'last']);
});

it('finds the last breast side behind a later bottle', async () => {
  const feeds = [
    { kind: 'breast_l', start: '2027-01-08T03:00' },
    { kind: 'breast_r', start: '2027-01-08T06:00' },
    { kind: 'bottle', start: '2027-01-08T09:00' },
  ];
  await seedLogRows(database, { feeds });

  expect(await getLastBreastKind(database, 'nora')).toBe('breast_r');
});

it('finds no last breast side if only a sibling has one', async () => {
  const feeds = [{ childId: 'emil', kind: 'breast_l', start: '2027-01-08T03:00' }];
  await seedLogRows(database, { feeds });

  expect(await getLastBreastKind(database, 'nora')).toBeNull();
});
