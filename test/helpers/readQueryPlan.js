import { createTestDatabase } from './createTestDatabase';

/** Returns the steps of the query plan for the first statement that `runQuery(database)` runs. */
export async function readQueryPlan(runQuery) {
  const database = await createTestDatabase();
  const recordStatement = jest.fn(async () => []);
  await runQuery({ getAll: recordStatement, getFirst: recordStatement });

  const [sql, parameters] = recordStatement.mock.calls[0];
  const steps = await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  return steps.map((step) => step.detail);
}
