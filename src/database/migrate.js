import { initialMigration } from './migrations/001-initial';

/** Append only: the migration at index N takes the schema from version N to version N + 1. */
const MIGRATIONS = [initialMigration];

const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(storedVersion) {
    super(`Schema version ${storedVersion} is newer than supported version ${SCHEMA_VERSION}`);
    this.name = 'NewerSchemaError';
  }
}

/** Returns the stored schema version. Throws NewerSchemaError if this build cannot read it. */
export async function readSchemaVersion(connection) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion);
  }
  return storedVersion;
}

/** Commits each migration together with its version number, so an interrupted one runs again. */
export async function migrateSchema(connection, storedVersion) {
  for (let version = storedVersion; version < SCHEMA_VERSION; version += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(MIGRATIONS[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
