import { Mutex } from 'async-mutex';

import { migrateSchema, readSchemaVersion } from './migrate';

const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  PRAGMA busy_timeout = 5000;
  -- At most 32 MB. With the default 2 MB, deleting a child rewrites the same index pages repeatedly.
  PRAGMA cache_size = -32768;
`;

/** Opens and migrates the database, and returns the object that repositories take. */
export async function connectDatabase(openDatabase) {
  const connection = await openDatabase();
  try {
    // Read first: changing journal_mode writes to the file, and a newer database stays untouched.
    const storedVersion = await readSchemaVersion(connection);
    await connection.execAsync(CONNECTION_PRAGMAS);
    await migrateSchema(connection, storedVersion);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createSerializedDatabase(connection);
}

/**
 * expo-sqlite lets a concurrent statement join an open transaction, so every statement and every
 * whole transaction takes the same mutex.
 */
function createSerializedDatabase(connection) {
  const mutex = new Mutex();
  const transaction = createTransactionScope(connection);

  async function runTransaction(callback) {
    let result;
    await connection.withTransactionAsync(async () => {
      result = await callback(transaction);
    });
    return result;
  }

  return {
    run: (sql, parameters) => mutex.runExclusive(() => transaction.run(sql, parameters)),
    getAll: (sql, parameters) => mutex.runExclusive(() => transaction.getAll(sql, parameters)),
    getFirst: (sql, parameters) => mutex.runExclusive(() => transaction.getFirst(sql, parameters)),
    runTransaction: (callback) => mutex.runExclusive(() => runTransaction(callback)),
  };
}

/** The same interface for code that already holds the mutex. A nested transaction joins the open one. */
function createTransactionScope(connection) {
  const transaction = {
    run: (sql, parameters = []) => connection.runAsync(sql, parameters),
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
    runTransaction: (callback) => callback(transaction),
  };
  return transaction;
}
