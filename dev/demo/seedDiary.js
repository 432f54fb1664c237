import { Asset } from 'expo-asset';

import { upsertDiaryEntry } from '../../src/database/diaryEntryRepository';
import { createPickedPhoto } from '../../src/domain/diaryPhoto';
import { listStartedMilestoneIds } from '../../src/domain/timeline';
import { applyLocale } from '../../src/i18n/applyLocale';
import { localizeText } from '../../src/i18n/i18n';
import { importPhoto } from '../../src/store/importPhoto';
import { addCalendarDays, toCalendarDate } from '../../src/utils/calendarDate';
import { BABY_ENTRIES, SIBLING_ENTRIES } from './demoDiaryEntries';

const PICTURE_MODULES = {
  bath: require('./pictures/bath.png'),
  cairn: require('./pictures/cairn.png'),
  moon: require('./pictures/moon.png'),
  pram: require('./pictures/pram.png'),
  smile: require('./pictures/smile.png'),
  teddy: require('./pictures/teddy.png'),
};

async function importPicture({ createId, photoStorage }, childId, pictureName) {
  const [asset] = await Asset.loadAsync(PICTURE_MODULES[pictureName]);
  const photo = createPickedPhoto({ id: createId(), childId, sourceUri: asset.localUri });
  return importPhoto(photoStorage, photo);
}

async function seedEntry({ database, services, now }, child, demoEntry) {
  const date = addCalendarDays(toCalendarDate(now), -demoEntry.daysAgo);
  if (date < child.birthDate) {
    return;
  }
  await upsertDiaryEntry(database, {
    id: services.createId(),
    childId: child.id,
    date,
    milestoneId: demoEntry.isMilestone ? listStartedMilestoneIds(child, date).at(-1) : null,
    createdAt: now,
    updatedAt: now,
    title: localizeText(demoEntry.title),
    body: localizeText(demoEntry.body),
    photos: await Promise.all(
      demoEntry.pictureNames.map((name) => importPicture(services, child.id, name)),
    ),
  });
}

export async function seedDiary({ baby, sibling, ...context }) {
  // Seeding runs before the app starts and selects a language.
  applyLocale('system');
  for (const demoEntry of BABY_ENTRIES) {
    await seedEntry(context, baby, demoEntry);
  }
  for (const demoEntry of SIBLING_ENTRIES) {
    await seedEntry(context, sibling, demoEntry);
  }
}
