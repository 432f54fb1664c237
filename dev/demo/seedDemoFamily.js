import { listChildren } from '../../src/database/childRepository';
import { connectDatabase } from '../../src/database/connectDatabase';
import { saveChild } from '../../src/store/saveChild';
import { addCalendarDays, toCalendarDate } from '../../src/utils/calendarDate';
import { seedDiary } from './seedDiary';
import { seedGrowth } from './seedGrowth';
import { seedHealth } from './seedHealth';
import { seedLogs } from './seedLogs';
import { seedLongDiary } from './seedLongDiary';
import { seedSkills } from './seedSkills';

const BABY_AGE_DAYS = 70;
const SIBLING_AGE_DAYS = 1214;

function buildChildren(now, { babyOverrides, hasTwin }) {
  const today = toCalendarDate(now);
  const baby = {
    id: 'demo-baby',
    name: 'Nora',
    birthDate: addCalendarDays(today, -BABY_AGE_DAYS),
    expectedBirthDate: null,
    sex: 'girl',
    color: 'pink',
    createdAt: now,
    ...babyOverrides,
  };
  const sibling = {
    id: 'demo-sibling',
    name: 'Emil',
    birthDate: addCalendarDays(today, -SIBLING_AGE_DAYS),
    expectedBirthDate: null,
    sex: 'boy',
    color: 'blue',
    createdAt: now,
  };
  const twin = { ...baby, id: 'demo-twin', name: 'Iver', sex: 'boy', color: 'green' };
  return hasTwin ? [baby, sibling, twin] : [baby, sibling];
}

async function insertFamily(
  database,
  services,
  { hasRecords = true, hasLongDiary, ...childOptions },
) {
  const now = Date.now();
  const children = buildChildren(now, childOptions);
  for (const child of children) {
    await saveChild(database, child, now);
  }
  if (hasRecords) {
    const [baby, sibling] = children;
    for (const seedRecords of [seedSkills, seedLogs, seedGrowth, seedHealth, seedDiary]) {
      await seedRecords({ database, services, baby, sibling, now });
    }
    if (hasLongDiary) {
      await seedLongDiary({ database, services, baby, now });
    }
  }
}

/**
 * Fills an empty database with a baby and an older sibling, dated from today. Browser tests vary
 * the family through `globalThis.demoOptions`:
 * `{ babyOverrides, hasTwin, hasRecords, hasLongDiary }`.
 */
export async function seedDemoFamily(services) {
  const connection = await services.openDatabase();
  const database = await connectDatabase(() => connection);
  if ((await listChildren(database)).length === 0) {
    await database.runTransaction((transaction) =>
      insertFamily(transaction, services, globalThis.demoOptions ?? {}),
    );
  }
  await connection.closeAsync();
}
