import { upsertCheckupRecord } from '../../src/database/checkupRecordRepository';
import { upsertDiaryDraft } from '../../src/database/diaryDraftRepository';
import { upsertFeedLog } from '../../src/database/feedLogRepository';
import { upsertGrowthEntry } from '../../src/database/growthEntryRepository';
import { upsertSkillObservation } from '../../src/database/skillObservationRepository';
import { upsertSleepLog } from '../../src/database/sleepLogRepository';
import { buildCheckupRecord } from '../builders/buildCheckupRecord';
import { buildChild, buildSibling } from '../builders/buildChild';
import { buildDiaryEntry, buildDiaryPhoto } from '../builders/buildDiaryEntry';
import { buildFeedLog } from '../builders/buildFeedLog';
import { buildGrowthEntry } from '../builders/buildGrowthEntry';
import { buildSleepLog } from '../builders/buildSleepLog';
import { seedDiaryEntries, writePhotoFiles } from './seedDiaryEntries';

async function seedLogs(database, { id: childId, name }) {
  const start = '2027-01-08T08:00';
  await upsertSleepLog(
    database,
    buildSleepLog({ childId, start, end: '2027-01-08T09:00', note: `Sleep of ${name}` }),
  );
  await upsertSleepLog(database, buildSleepLog({ childId, start: '2027-01-08T11:30' }));
  await upsertFeedLog(database, buildFeedLog({ childId, start, note: `Feed of ${name}` }));
}

async function seedDiary({ database, services }, { id: childId, name }) {
  const entryPhoto = buildDiaryPhoto({ id: `${childId}-entry-photo`, childId });
  const entry = buildDiaryEntry({
    id: `${childId}-entry`,
    childId,
    title: `Entry of ${name}`,
    photos: [entryPhoto],
  });
  await seedDiaryEntries({ database, services }, [entry]);

  const draftPhoto = buildDiaryPhoto({ id: `${childId}-draft-photo`, childId });
  const content = {
    title: `Draft of ${name}`,
    body: '',
    date: entry.date,
    milestoneId: null,
    photos: [draftPhoto],
  };
  await writePhotoFiles(services, draftPhoto);
  await upsertDiaryDraft(database, { entryId: `${childId}-draft`, childId, content, updatedAt: 1 });
}

/** Gives `child` a row in every table, and a running sleep timer. Each text contains the name. */
export async function seedChildRecords(storage, child, { weightKg = 5.35 } = {}) {
  const { database } = storage;
  const childId = child.id;
  await seedLogs(database, child);
  await seedDiary(storage, child);
  await upsertGrowthEntry(
    database,
    buildGrowthEntry({ id: `${childId}-growth`, childId, weightKg }),
  );
  await upsertSkillObservation(database, { childId, skillId: 'social-smile', date: '2026-12-20' });
  await upsertCheckupRecord(
    database,
    buildCheckupRecord({ childId, questionsText: `Question about ${child.name}` }),
  );
}

/** Seeds the records of Nora and of Emil, with different weights. */
export async function seedFamilyRecords(storage) {
  await seedChildRecords(storage, buildChild(), { weightKg: 5.35 });
  await seedChildRecords(storage, buildSibling(), { weightKg: 14.85 });
}
