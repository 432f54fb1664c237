import {
  listCheckupRecords,
  upsertCheckupRecord,
} from '../../src/database/checkupRecordRepository';
import { buildChild, buildSibling } from '../builders/buildChild';
import { buildCheckupRecords } from '../builders/buildVisit';
import { renderApp } from '../renderApp';
import { pressTab } from '../userActions';

/**
 * Starts the app with Nora and Emil and opens the Health tab. `records` maps check-up ids to the
 * fields of Nora's records. Adds `readRecords(childId)`, which resolves to the same kind of map.
 */
export async function renderHealthTab({ records, ...appOptions } = {}) {
  const app = await renderApp({
    children: [buildChild(), buildSibling()],
    async seed({ database }) {
      for (const record of buildCheckupRecords(records)) {
        await upsertCheckupRecord(database, record);
      }
    },
    ...appOptions,
  });
  await pressTab('Health');

  async function readRecords(childId = 'nora') {
    const storedRecords = await listCheckupRecords(app.database, childId);
    return Object.fromEntries(storedRecords.map((record) => [record.checkupId, record]));
  }
  return { ...app, readRecords };
}
