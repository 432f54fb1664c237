import { upsertGrowthEntry } from '../../src/database/growthEntryRepository';

export async function seedGrowthEntries(database, entries) {
  for (const entry of entries) {
    await upsertGrowthEntry(database, entry);
  }
}
