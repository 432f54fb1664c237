import { PHOTO_MAX_SIDE_PX, THUMBNAIL_MAX_SIDE_PX } from '../domain/diaryPhoto';

/** Keeps the file of an interrupted attempt: the system may have purged its source since. */
async function ensurePhotoFile(photoStorage, sourceUri, path, maxSidePx) {
  const storedSize = await photoStorage.readPhotoSize(path);
  return storedSize ?? photoStorage.savePhoto(sourceUri, path, maxSidePx);
}

/** Writes both files of a picked photo and resolves to the imported photo. The source is kept. */
export async function importPhoto(photoStorage, { sourceUri, ...photo }) {
  const size = await ensurePhotoFile(photoStorage, sourceUri, photo.path, PHOTO_MAX_SIDE_PX);
  // Scaling the stored copy avoids decoding the full-size source a second time.
  const storedUri = photoStorage.getUri(photo.path);
  await ensurePhotoFile(photoStorage, storedUri, photo.thumbnailPath, THUMBNAIL_MAX_SIDE_PX);
  return { ...photo, ...size };
}
