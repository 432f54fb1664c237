import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { deleteIfExists } from './deleteIfExists';
import { encodeJpeg } from './encodeJpeg';

/** The output directories of expo-image-picker and expo-image-manipulator, inside the cache. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function listCachedFiles() {
  return CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
    .filter((directory) => directory.exists)
    .flatMap((directory) => directory.list());
}

/** On Android, expo-image-manipulator ignores a failed write, so a full disk truncates the file. */
async function assertCompleteJpeg(file) {
  const bytes = await file.bytes();
  const hasEndOfImageMarker = bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
  if (!hasEndOfImageMarker) {
    throw new Error(`The encoded JPEG is truncated after ${bytes.length} bytes`);
  }
}

/**
 * Every `path` is relative to the photo directory, because the absolute path of the document
 * directory changes when iOS updates the app. Deleting something that is missing succeeds.
 */
export function createPhotoStorage(photoDirectoryName) {
  const getRootDirectory = () => new Directory(Paths.document, photoDirectoryName);
  const getFile = (path) => new File(getRootDirectory(), path);

  return {
    getUri: (path) => getFile(path).uri,

    /** Stores `sourceUri` as a JPEG and resolves to its pixel size. Rejects if `path` exists. */
    async savePhoto(sourceUri, path, maxSidePx) {
      const { uri, width, height } = await encodeJpeg(sourceUri, maxSidePx);
      try {
        await assertCompleteJpeg(new File(uri));
        const file = getFile(path);
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        await new File(uri).move(file);
        return { width, height };
      } finally {
        deleteIfExists(new File(uri));
      }
    },

    /** Resolves to the pixel size of a stored photo, or to null if `path` does not exist. */
    async readPhotoSize(path) {
      const file = getFile(path);
      if (!file.exists) {
        return null;
      }
      const context = ImageManipulator.manipulate(file.uri);
      let image;
      try {
        image = await context.renderAsync();
        return { width: image.width, height: image.height };
      } finally {
        image?.release();
        context.release();
      }
    },

    /** Resolves to a base64 JPEG, or to null if `path` does not exist. `quality` is 0 to 1. */
    async readPhotoBase64(path, maxSidePx, quality) {
      const file = getFile(path);
      if (!file.exists) {
        return null;
      }
      const { uri } = await encodeJpeg(file.uri, maxSidePx, quality);
      const temporaryFile = new File(uri);
      try {
        return await temporaryFile.base64();
      } finally {
        deleteIfExists(temporaryFile);
      }
    },

    deleteSource: async (sourceUri) => deleteIfExists(new File(sourceUri)),

    deleteFile: async (path) => deleteIfExists(getFile(path)),

    deleteDirectory: async (path) => deleteIfExists(new Directory(getRootDirectory(), path)),

    deleteAll: async () => deleteIfExists(getRootDirectory()),

    /** Also deletes every picked photo, including pending ones, except `excludedSourceUris`. */
    async clearCaches(excludedSourceUris) {
      // File names are unique, whereas two libraries can spell the URI of one file differently.
      const excludedNames = excludedSourceUris.map((uri) => new File(uri).name);
      listCachedFiles()
        .filter((file) => !excludedNames.includes(file.name))
        .forEach(deleteIfExists);
      await Image.clearMemoryCache();
      await Image.clearDiskCache();
    },
  };
}
