import { createStore, delMany, entries, set } from 'idb-keyval';

import { fitWithinSide } from '../../src/utils/fitWithinSide';

const JPEG_TYPE = 'image/jpeg';

/** Fails to decode, like the URI of a missing file, without making a request. */
const MISSING_FILE_URI = 'data:,';

async function drawToCanvas(sourceUri, maxSidePx) {
  const image = new Image();
  image.src = sourceUri;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), fitWithinSide(image, maxSidePx));
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/** Stands in for src/services/photoStorage.js, keeping each photo as a Blob in IndexedDB. */
export async function createBrowserPhotoStorage(photoDirectoryName) {
  const blobStore = createStore(`varde-${photoDirectoryName}`, 'blobs');
  // getUri is synchronous, so every stored photo gets its object URL in advance.
  const storedEntries = await entries(blobStore);
  const urisByPath = new Map(
    storedEntries.map(([path, blob]) => [path, URL.createObjectURL(blob)]),
  );

  async function deleteMatching(isMatch) {
    const paths = [...urisByPath.keys()].filter(isMatch);
    await delMany(paths, blobStore);
    for (const path of paths) {
      URL.revokeObjectURL(urisByPath.get(path));
      urisByPath.delete(path);
    }
  }

  return {
    getUri: (path) => urisByPath.get(path) ?? MISSING_FILE_URI,

    async savePhoto(sourceUri, path, maxSidePx) {
      if (urisByPath.has(path)) {
        throw new Error(`A photo already exists at path ${path}`);
      }
      const canvas = await drawToCanvas(sourceUri, maxSidePx);
      const blob = await new Promise((resolve) => canvas.toBlob(resolve, JPEG_TYPE));
      await set(path, blob, blobStore);
      urisByPath.set(path, URL.createObjectURL(blob));
      return { width: canvas.width, height: canvas.height };
    },

    async readPhotoSize(path) {
      if (!urisByPath.has(path)) {
        return null;
      }
      const { width, height } = await drawToCanvas(urisByPath.get(path), Infinity);
      return { width, height };
    },

    async readPhotoBase64(path, maxSidePx, quality) {
      if (!urisByPath.has(path)) {
        return null;
      }
      const canvas = await drawToCanvas(urisByPath.get(path), maxSidePx);
      return canvas.toDataURL(JPEG_TYPE, quality).split(',')[1];
    },

    deleteSource: async (sourceUri) => URL.revokeObjectURL(sourceUri),

    deleteFile: (filePath) => deleteMatching((path) => path === filePath),

    deleteDirectory: (directoryPath) =>
      deleteMatching((path) => path.startsWith(`${directoryPath}/`)),

    deleteAll: () => deleteMatching(() => true),

    /** A browser keeps no copies of picked or displayed photos. */
    clearCaches: async () => {},
  };
}
