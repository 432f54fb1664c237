import { buildChild, buildSibling } from '../../test/builders/buildChild';
import { createSqliteConnection } from '../../test/helpers/createSqliteConnection';
import { createTestDatabase } from '../../test/helpers/createTestDatabase';
import { listChildren, upsertChild } from './childRepository';
import { connectDatabase } from './connectDatabase';
import { NewerSchemaError } from './migrate';
import { upsertSkillObservation } from './skillObservationRepository';

it('keeps stored rows when the database is opened again', async () => {
  const connection = await createSqliteConnection();
  await upsertChild(await connectDatabase(() => connection), buildChild());

  const reopenedDatabase = await connectDatabase(() => connection);

  expect(await listChildren(reopenedDatabase)).toEqual([buildChild()]);
});

it('leaves a database from a newer version untouched', async () => {
  const connection = await createSqliteConnection();
  await connection.execAsync('CREATE TABLE future (id); PRAGMA user_version = 99');
  const originalBytes = connection.exportFileBytes();

  await expect(connectDatabase(() => connection)).rejects.toThrow(NewerSchemaError);

  expect(connection.exportFileBytes()).toEqual(originalBytes);
});

it('enforces foreign keys', async () => {
  const database = await createTestDatabase();
  const observation = { childId: 'missing', skillId: 'social-smile', date: '2027-01-08' };

  await expect(upsertSkillObservation(database, observation)).rejects.toThrow('FOREIGN KEY');
});

it.each([{ birthDate: '2026-02-30' }, { birthDate: '30.10.2026' }, { name: '' }, { sex: 'other' }])(
  'rejects a child with %j',
  async (overrides) => {
    const database = await createTestDatabase();

    await expect(upsertChild(database, buildChild(overrides))).rejects.toThrow('CHECK');
  },
);

it('keeps a concurrent write out of a transaction that rolls back', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await upsertChild(transaction, buildChild());
      throw new Error('Simulated failure');
    }),
    upsertChild(database, buildSibling()),
  ]);

  expect(await listChildren(database)).toEqual([buildSibling()]);
});

it('commits both of two overlapping transactions', async () => {
  const database = await createTestDatabase();

  await Promise.all([
    database.runTransaction((transaction) => upsertChild(transaction, buildChild())),
    database.runTransaction((transaction) => upsertChild(transaction, buildSibling())),
  ]);

  expect(await listChildren(database)).toHaveLength(2);
});
