import pTimeout from 'p-timeout';

import { MS_PER_SECOND } from '../constants/time';
import { getDiaryEntry } from '../database/diaryEntryRepository';
import { createDiaryDocument } from '../pdf/diaryDocument';
import { readPrintCopy } from './readPrintCopy';

/**
 * Android's WebView loads a blank page, without an error, for HTML above 15.5 MB (20 MiB as a data
 * URL). This limit on all photos of a part leaves the rest for its text.
 */
const MAX_TOTAL_BASE64_LENGTH = 12_000_000;
const PHOTO_TIMEOUT_MS = 30 * MS_PER_SECOND;

async function readEntries(database, entryIds, isCoverPhotoOnly) {
  const entries = await Promise.all(entryIds.map((entryId) => getDiaryEntry(database, entryId)));
  return isCoverPhotoOnly
    ? entries.map((entry) => ({ ...entry, photos: entry.photos.slice(0, 1) }))
    : entries;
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

    let remainingLength = MAX_TOTAL_BASE64_LENGTH;
    // One at a time, because each photo is decoded at full size.
    for (const [index, photo] of photos.entries()) {
      onProgress({ photoNumber: index + 1, photoCount: photos.length });
      const maxLength = remainingLength / (photos.length - index);
      photo.base64 = await pTimeout(readPrintCopy(photoStorage, photo.path, maxLength), {
        milliseconds: PHOTO_TIMEOUT_MS,
        signal,
      });
      remainingLength -= photo.base64?.length ?? 0;
    }

    return {
      ...createDiaryDocument({ child, entries, part, partCount }),
      missingPhotoCount: photos.filter((photo) => photo.base64 === null).length,
    };
  };
}
