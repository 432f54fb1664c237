import { PHOTO_MAX_SIDE_PX, THUMBNAIL_MAX_SIDE_PX } from '../domain/diaryPhoto';

/** Writes both files of a picked photo and resolves to the imported photo. The source is kept. */
export async function importPhoto(photoStorage, { sourceUri, ...photo }) {
  const { path, thumbnailPath } = photo;
  // savePhoto never overwrites, and an interrupted attempt can have left either file behind.
  await photoStorage.deleteFile(path);
  await photoStorage.deleteFile(thumbnailPath);

  const { width, height } = await photoStorage.savePhoto(sourceUri, path, PHOTO_MAX_SIDE_PX);
  // Scaling the stored copy avoids decoding the full-size source a second time.
  await photoStorage.savePhoto(photoStorage.getUri(path), thumbnailPath, THUMBNAIL_MAX_SIDE_PX);
  return { ...photo, width, height };
}
