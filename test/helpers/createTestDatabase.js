import { upsertChild } from '../../src/database/childRepository';
import { connectDatabase } from '../../src/database/connectDatabase';
import { createSqliteConnection } from './createSqliteConnection';

/** Returns a migrated in-memory database that holds `children`. */
export async function createTestDatabase(children = []) {
  const database = await connectDatabase(createSqliteConnection);
  for (const child of children) {
    await upsertChild(database, child);
  }
  return database;
}
