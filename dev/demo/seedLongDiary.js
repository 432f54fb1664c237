import { listDiaryEntries, upsertDiaryEntry } from '../../src/database/diaryEntryRepository';
import { addCalendarDays, getLatestDate, toCalendarDate } from '../../src/utils/calendarDate';

const COPY_COUNT = 70;
const MISSING_PHOTO = { path: 'missing.jpg', thumbnailPath: 'missing.jpg', width: 4, height: 3 };

/**
 * Repeats the baby's entries until an export needs several parts. The copies share their photo
 * files, and the oldest also names a file that does not exist.
 */
export async function seedLongDiary({ database, services: { createId }, baby, now }) {
  const entries = await listDiaryEntries(database, { childId: baby.id, limit: COPY_COUNT });
  for (let index = 0; index < COPY_COUNT; index += 1) {
    const entry = entries[index % entries.length];
    const date = addCalendarDays(toCalendarDate(now), index - COPY_COUNT);
    const photos = index === 0 ? [...entry.photos, MISSING_PHOTO] : entry.photos;
    await upsertDiaryEntry(database, {
      ...entry,
      id: createId(),
      date: getLatestDate([date, baby.birthDate]),
      photos: photos.map((photo) => ({ ...photo, id: createId() })),
    });
  }
}
