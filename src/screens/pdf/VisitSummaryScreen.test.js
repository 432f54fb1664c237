import { buildCheckupRecord } from '../../../test/builders/buildCheckupRecord';
import { buildFeedLog } from '../../../test/builders/buildFeedLog';
import { buildGrowthEntry } from '../../../test/builders/buildGrowthEntry';
import { buildSleepLog } from '../../../test/builders/buildSleepLog';
import { renderHealthTab } from '../../../test/drivers/healthDriver';
import { getPreviewHtml } from '../../../test/drivers/pdfDriver';
import { getDocumentText, listSectionHeadings } from '../../../test/helpers/readDocument';
import { advanceTime, pressButton, switchChild, waitForIdle } from '../../../test/userActions';
import { MS_PER_MINUTE } from '../../constants/time';
import { upsertCheckupRecord } from '../../database/checkupRecordRepository';
import { upsertFeedLog } from '../../database/feedLogRepository';
import { upsertGrowthEntry } from '../../database/growthEntryRepository';
import { upsertSkillObservation } from '../../database/skillObservationRepository';
import { upsertSleepLog } from '../../database/sleepLogRepository';

async function seedRecords({ database }) {
  const date = '2026-12-11';
  await upsertCheckupRecord(database, buildCheckupRecord({ questionsText: 'Dry skin?' }));
  await upsertCheckupRecord(
    database,
    buildCheckupRecord({ checkupId: 'rotavirus-1', doneDate: date }),
  );
  await upsertGrowthEntry(database, buildGrowthEntry());
  await upsertSkillObservation(database, { childId: 'nora', skillId: 'knows-voice', date });
  await upsertSleepLog(
    database,
    buildSleepLog({ start: '2027-01-01T22:00', end: '2027-01-02T03:00' }),
  );
  await upsertFeedLog(database, buildFeedLog({ start: '2027-01-02T03:10', amountMl: 90 }));
}

async function openSummary() {
  await pressButton(/^Visit summary/);
}

it('has a section for each kind of record', async () => {
  await renderHealthTab({ seed: seedRecords });

  await openSummary();

  expect(listSectionHeadings(getPreviewHtml())).toEqual([
    'Our questions',
    'Growth',
    'Sleep and feeds, last 7 days',
    'Vaccines given',
    'Skills noticed most recently',
  ]);
});

it('reads sleep and feeds from the first of the seven days', async () => {
  await renderHealthTab({ seed: seedRecords });

  await openSummary();

  expect(getDocumentText(getPreviewHtml())).toContain('Sat 2 Jan 3 h 1 90 ml');
});

it('shows no record of a sibling', async () => {
  await renderHealthTab({ seed: seedRecords });
  await switchChild('Emil');

  await openSummary();

  expect(listSectionHeadings(getPreviewHtml())).toEqual([]);
});

it('is for the visit from which it was opened', async () => {
  await renderHealthTab();
  await pressButton(/^5-month visit/);

  await openSummary();

  expect(getDocumentText(getPreviewHtml())).toContain('5-month visit Around 31 March 2027');
});

it('shows a record that was added since it was last opened', async () => {
  const { database } = await renderHealthTab();
  await openSummary();
  await pressButton('Back');
  await upsertGrowthEntry(database, buildGrowthEntry());

  await openSummary();

  expect(listSectionHeadings(getPreviewHtml())).toEqual(['Growth']);
});

it('updates the age at midnight', async () => {
  await renderHealthTab({ now: '2027-01-08T23:59' });
  await openSummary();

  await advanceTime(MS_PER_MINUTE);
  await waitForIdle();

  expect(getDocumentText(getPreviewHtml())).toContain('Age on 9 January 2027 10 weeks, 1 day');
});

it('loads on Try again after a failed read', async () => {
  const { failDatabaseReads } = await renderHealthTab({ seed: seedRecords });
  const restoreReads = failDatabaseReads();
  await openSummary();
  restoreReads();

  await pressButton('Try again');

  expect(getDocumentText(getPreviewHtml())).toContain('Dry skin?');
});

it('shares a PDF', async () => {
  const { services } = await renderHealthTab();
  await openSummary();

  await pressButton('Share PDF');

  expect(services.pdfExporter.listShared()).toMatchObject([
    { fileName: 'Visit summary Nora 2027-01-08.pdf' },
  ]);
});
