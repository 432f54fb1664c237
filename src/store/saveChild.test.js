import { buildChild } from '../../test/builders/buildChild';
import { createTestDatabase } from '../../test/helpers/createTestDatabase';
import { listCelebratedMilestoneIds } from '../database/milestoneStatusRepository';
import { saveChild } from './saveChild';

const WEEK_13 = Date.parse('2027-01-29T12:00');

it.each([
  ['a milestone that starts today', '2026-11-27', [1, 2]],
  ['no milestone that starts tomorrow', '2026-11-28', [1]],
])('adding a child marks %s as celebrated', async (title, birthDate, expectedIds) => {
  const database = await createTestDatabase();

  await saveChild(database, buildChild({ birthDate }), Date.now());

  expect(await listCelebratedMilestoneIds(database, 'nora')).toEqual(expectedIds);
});

it.each([
  [
    'an earlier birth date marks the milestones now started',
    { birthDate: '2026-09-01' },
    [1, 2, 3, 4],
  ],
  ['a later birth date unmarks the milestones now ahead', { birthDate: '2027-01-01' }, [1]],
  ['a new due date unmarks the milestones now ahead', { expectedBirthDate: '2027-01-01' }, [1]],
  ['a new name leaves a due celebration pending', { name: 'Nora Marie' }, [1, 2]],
])('%s', async (title, changes, expectedIds) => {
  const database = await createTestDatabase();
  await saveChild(database, buildChild(), Date.now());

  await saveChild(database, buildChild(changes), WEEK_13);

  expect(await listCelebratedMilestoneIds(database, 'nora')).toEqual(expectedIds);
});
