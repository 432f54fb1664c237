import * as fc from 'fast-check';

import { buildCheckupRecord } from '../../test/builders/buildCheckupRecord';
import { buildChild } from '../../test/builders/buildChild';
import { buildFeedLog } from '../../test/builders/buildFeedLog';
import { buildSleepLog } from '../../test/builders/buildSleepLog';
import { createTestDatabase } from '../../test/helpers/createTestDatabase';
import { createChildSchema } from '../domain/childSchema';
import { noteSchema } from '../domain/fieldSchemas';
import { upsertCheckupRecord } from './checkupRecordRepository';
import { upsertChild } from './childRepository';
import { upsertFeedLog } from './feedLogRepository';
import { upsertSleepLog } from './sleepLogRepository';

const START = '2027-01-08T10:00';
const nameSchema = createChildSchema({ today: '2027-01-08' }).fields.name;
const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom("'", '\n', '\0', '; --'),
  ),
});

it.each([
  ['children', 'name', nameSchema, upsertChild, buildChild()],
  ['sleepLogs', 'note', noteSchema, upsertSleepLog, buildSleepLog({ start: START })],
  ['feedLogs', 'note', noteSchema, upsertFeedLog, buildFeedLog({ start: START })],
  ['checkupRecords', 'note', noteSchema, upsertCheckupRecord, buildCheckupRecord()],
  ['checkupRecords', 'questionsText', noteSchema, upsertCheckupRecord, buildCheckupRecord()],
])(
  '%s.%s returns any valid text unchanged',
  async (tableName, columnName, schema, upsertRow, row) => {
    const database = await createTestDatabase([buildChild()]);
    const validTextArbitrary = textArbitrary
      .filter((text) => schema.isValidSync(text))
      .map((text) => schema.cast(text));

    await fc.assert(
      fc.asyncProperty(validTextArbitrary, async (text) => {
        await upsertRow(database, { ...row, [columnName]: text });

        const storedRow = await database.getFirst(`SELECT * FROM ${tableName}`);
        expect(storedRow[columnName]).toBe(text);
      }),
      { seed: 20270108 },
    );
  },
);
