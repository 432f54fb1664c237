import initSqlJs from 'sql.js';

/** Returns an in-memory SQLite database with the methods of expo-sqlite that the app calls. */
export async function createSqliteConnection(fileBytes) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes);
  let isInTransaction = false;

  function selectRows(sql, parameters) {
    const statement = sqlite.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, parameters) {
      sqlite.run(sql, parameters);
      return { changes: sqlite.getRowsModified() };
    },
    async getAllAsync(sql, parameters) {
      return selectRows(sql, parameters);
    },
    async getFirstAsync(sql, parameters) {
      return selectRows(sql, parameters)[0] ?? null;
    },
    async withTransactionAsync(callback) {
      try {
        sqlite.exec('BEGIN');
        isInTransaction = true;
        await callback();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      } finally {
        isInTransaction = false;
      }
    },
    /** Keeps only committed data, as closing a database file does. */
    async closeAsync() {
      if (isInTransaction) {
        sqlite.exec('ROLLBACK');
        isInTransaction = false;
      }
    },
    /** Test only. sql.js reopens the database here, which resets its pragmas. */
    exportFileBytes: () => Buffer.from(sqlite.export()),
  };
}
