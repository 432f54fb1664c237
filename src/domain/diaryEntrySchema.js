import { array, number, object } from 'yup';

import { toSingleLine } from '../utils/text';
import { isPhotoImported, MAX_PHOTO_COUNT } from './diaryPhoto';
import { createRecordDateSchema, createSingleLineSchema, createTextSchema } from './fieldSchemas';

export const MAX_TITLE_LENGTH = 100;
export const MAX_BODY_LENGTH = 5000;

function hasContent(body, { parent }) {
  return Boolean(toSingleLine(body) || parent.title || parent.photos.length);
}

/** `storedDate` is absent for a new entry. */
export function createDiaryEntrySchema({ birthDate, today, storedDate }) {
  return object({
    title: createSingleLineSchema(MAX_TITLE_LENGTH, 'diary.errors.titleTooLong'),
    body: createTextSchema(MAX_BODY_LENGTH, 'diary.errors.bodyTooLong').test(
      'hasContent',
      'diary.errors.contentRequired',
      hasContent,
    ),
    date: createRecordDateSchema({ birthDate, today, storedDate }),
    milestoneId: number().nullable(),
    photos: array()
      .max(MAX_PHOTO_COUNT, 'diary.errors.tooManyPhotos')
      .test('imported', 'diary.errors.photoNotAdded', (photos) => photos.every(isPhotoImported)),
  });
}
