/** Returns the rows of every table, by table name. */
export async function readAllTables(database) {
  const tables = await database.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const entries = await Promise.all(
    tables.map(async ({ name }) => [name, await database.getAll(`SELECT * FROM ${name}`)]),
  );
  return Object.fromEntries(entries);
}

export async function listEmptyTableNames(database) {
  const rowsByTable = await readAllTables(database);
  return Object.keys(rowsByTable).filter((tableName) => rowsByTable[tableName].length === 0);
}
