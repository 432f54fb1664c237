import { buildChild, buildSibling } from '../../test/builders/buildChild';
import { createTestDatabase } from '../../test/helpers/createTestDatabase';
import { seedLogRows } from '../../test/seeds/seedLogRows';
import { getLastSleepEnd, listSleepLogs, listSleepLogsInRange } from './sleepLogRepository';

async function createDatabase(sleeps) {
  const database = await createTestDatabase([buildChild(), buildSibling()]);
  await seedLogRows(database, { sleeps });
  return database;
}

it('pages through rows with an equal start without repeating or skipping one', async () => {
  const database = await createDatabase(
    ['a', 'b', 'c'].map((id) => ({ id, start: '2027-01-07T10:00', end: '2027-01-07T11:00' })),
  );

  const firstPage = await listSleepLogs(database, { childId: 'nora', limit: 2 });
  const lastRow = firstPage.at(-1);
  const secondPage = await listSleepLogs(database, { childId: 'nora', lastRow, limit: 2 });

  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

it('lists the sleeps of one child that touch a range of days', async () => {
  const database = await createDatabase([
    { id: 'endsAtStart', start: '2027-01-04T22:00', end: '2027-01-05T00:00' },
    { id: 'crossesStart', start: '2027-01-04T23:00', end: '2027-01-05T06:00' },
    { id: 'sibling', childId: 'emil', start: '2027-01-05T12:00', end: '2027-01-05T13:00' },
    { id: 'crossesEnd', start: '2027-01-06T23:59', end: '2027-01-07T06:00' },
    { id: 'startsAtEnd', start: '2027-01-07T00:00', end: '2027-01-07T01:00' },
  ]);
  const range = { childId: 'nora', startDate: '2027-01-05', endDate: '2027-01-06' };

  const sleepLogs = await listSleepLogsInRange(database, range);

  expect(sleepLogs.map(({ id }) => id)).toEqual(['crossesStart', 'crossesEnd']);
});

it('finds the last end in an earlier row that encloses the last one', async () => {
  const database = await createDatabase([
    { start: '2027-01-07T19:00', end: '2027-01-08T07:00' },
    { start: '2027-01-08T01:00', end: '2027-01-08T02:00' },
  ]);

  expect(await getLastSleepEnd(database, 'nora')).toBe(Date.parse('2027-01-08T07:00'));
});

it('rejects a second running timer for the same child', async () => {
  const sleeps = [{ start: '2027-01-08T10:00' }, { start: '2027-01-08T11:00' }];

  await expect(createDatabase(sleeps)).rejects.toThrow('UNIQUE constraint failed');
});
