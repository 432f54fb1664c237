import pTimeout from 'p-timeout';

import { MS_PER_SECOND } from '../constants/time';
import { getDiaryEntry } from '../database/diaryEntryRepository';
import { createDiaryDocument } from '../pdf/diaryDocument';
import { logError } from '../utils/logError';

const PRINT_COPY_MAX_SIDE_PX = 1000;
const PHOTO_TIMEOUT_MS = 30 * MS_PER_SECOND;

async function readEntries(database, entryIds, isCoverPhotoOnly) {
  const entries = await Promise.all(entryIds.map((entryId) => getDiaryEntry(database, entryId)));
  return isCoverPhotoOnly
    ? entries.map((entry) => ({ ...entry, photos: entry.photos.slice(0, 1) }))
    : entries;
}

/** Resolves to null for a missing or unreadable file, so that one photo cannot stop an export. */
async function readPrintCopy(photoStorage, path) {
  try {
    return await photoStorage.readPhotoBase64(path, PRINT_COPY_MAX_SIDE_PX);
  } catch (error) {
    logError('readPhotoBase64', error);
    return null;
  }
}

/**
 * Returns a thunk that resolves to `{ html, fileName, missingPhotoCount }` for one `part` of an
 * export, and rejects when `signal` aborts. It is not a query, because the cache would keep every
 * part in memory. `onProgress({ photoNumber, photoCount })` precedes the reading of each photo.
 */
export function loadDiaryDocument(
  { child, part, partCount, isCoverPhotoOnly },
  { signal, onProgress },
) {
  return async (dispatch, getState, { database, photoStorage }) => {
    const entries = await readEntries(database, part.entryIds, isCoverPhotoOnly);
    const photos = entries.flatMap((entry) => entry.photos);

    // One at a time, because each photo is decoded at full size.
    for (const [index, photo] of photos.entries()) {
      onProgress({ photoNumber: index + 1, photoCount: photos.length });
      photo.base64 = await pTimeout(readPrintCopy(photoStorage, photo.path), {
        milliseconds: PHOTO_TIMEOUT_MS,
        signal,
      });
    }

    return {
      ...createDiaryDocument({ child, entries, part, partCount }),
      missingPhotoCount: photos.filter((photo) => photo.base64 === null).length,
    };
  };
}
