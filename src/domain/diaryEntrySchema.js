import { array, number, object } from 'yup';

import { isPhotoImported, MAX_PHOTO_COUNT } from './diaryPhoto';
import { createRecordDateSchema, createTextSchema } from './fieldSchemas';

export const MAX_TITLE_LENGTH = 100;
export const MAX_BODY_LENGTH = 5000;

/** SQLite bindings end a string at U+0000, which would drop all pasted text after it. */
function removeNullCharacters(text) {
  return text.replaceAll('\0', '').trim();
}

function hasContent(body, { parent }) {
  return Boolean(body || parent.title || parent.photos.length);
}

/** `storedDate` is absent for a new entry. */
export function createDiaryEntrySchema({ birthDate, today, storedDate }) {
  return object({
    title: createTextSchema(MAX_TITLE_LENGTH, 'diary.errors.titleTooLong').transform(
      removeNullCharacters,
    ),
    body: createTextSchema(MAX_BODY_LENGTH, 'diary.errors.bodyTooLong')
      .transform(removeNullCharacters)
      .test('hasContent', 'diary.errors.contentRequired', hasContent),
    date: createRecordDateSchema({ birthDate, today, storedDate }),
    milestoneId: number().nullable(),
    photos: array()
      .max(MAX_PHOTO_COUNT, 'diary.errors.tooManyPhotos')
      .test('imported', 'diary.errors.photoNotAdded', (photos) => photos.every(isPhotoImported)),
  });
}
