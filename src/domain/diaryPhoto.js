/**
 * A photo is `{ id, path, thumbnailPath }` plus either `sourceUri`, while it exists only in the
 * picker's cache, or `width` and `height`, once it has been imported into app storage.
 */
export const MAX_PHOTO_COUNT = 10;
export const PHOTO_MAX_SIDE_PX = 2048;
export const THUMBNAIL_MAX_SIDE_PX = 720;

/** The paths are assigned before any file is written, so a draft can name every file it creates. */
export function createPickedPhoto({ id, childId, sourceUri }) {
  return {
    id,
    path: `${childId}/${id}.jpg`,
    thumbnailPath: `${childId}/${id}-thumbnail.jpg`,
    sourceUri,
  };
}

export function isPhotoImported(photo) {
  return !photo.sourceUri;
}

export function listPhotoPaths(photos) {
  return photos.flatMap((photo) => [photo.path, photo.thumbnailPath]);
}

export function listSourceUris(photos) {
  return photos.map((photo) => photo.sourceUri).filter(Boolean);
}

/** Returns `photos` with `newPhoto` instead of the item that has its id. */
export function replacePhoto(photos, newPhoto) {
  return photos.map((photo) => (photo.id === newPhoto.id ? newPhoto : photo));
}
