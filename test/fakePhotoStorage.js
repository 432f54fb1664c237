import { fitWithinSide } from '../src/utils/fitWithinSide';

const ROOT_URI = 'file:///document/photos/';

/** `sourceSizesByUri` represents the picker's cache directory and is shared with the fake picker. */
export function createFakePhotoStorage(sourceSizesByUri) {
  const sizesByPath = new Map();

  const listPaths = () => [...sizesByPath.keys()].sort();
  const listSourceUris = () => [...sourceSizesByUri.keys()];

  function getSourceSize(sourceUri) {
    const size = sourceUri.startsWith(ROOT_URI)
      ? sizesByPath.get(sourceUri.slice(ROOT_URI.length))
      : sourceSizesByUri.get(sourceUri);
    if (!size) {
      throw new Error(`No image exists at sourceUri ${sourceUri}`);
    }
    return size;
  }

  return {
    getUri: (path) => `${ROOT_URI}${path}`,

    async savePhoto(sourceUri, path, maxSidePx) {
      const size = fitWithinSide(getSourceSize(sourceUri), maxSidePx);
      if (sizesByPath.has(path)) {
        throw new Error(`A file already exists at path ${path}`);
      }
      sizesByPath.set(path, size);
      return size;
    },

    readPhotoSize: async (path) => sizesByPath.get(path) ?? null,

    /** The result decodes to text such as "child-1/photo-1.jpg 1000x750". */
    async readPhotoBase64(path, maxSidePx) {
      if (!sizesByPath.has(path)) {
        return null;
      }
      const { width, height } = fitWithinSide(sizesByPath.get(path), maxSidePx);
      return Buffer.from(`${path} ${width}x${height}`).toString('base64');
    },

    async deleteSource(sourceUri) {
      sourceSizesByUri.delete(sourceUri);
    },

    async deleteFile(path) {
      sizesByPath.delete(path);
    },

    async deleteDirectory(directoryPath) {
      listPaths()
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .forEach((path) => sizesByPath.delete(path));
    },

    deleteAll: async () => sizesByPath.clear(),

    async clearCaches(excludedSourceUris) {
      listSourceUris()
        .filter((uri) => !excludedSourceUris.includes(uri))
        .forEach((uri) => sourceSizesByUri.delete(uri));
    },

    /** Test only. Returns the stored paths, sorted. */
    listPaths,

    /** Test only. Returns `{ path, width, height }` for each stored file, sorted by path. */
    listFiles: () => listPaths().map((path) => ({ path, ...sizesByPath.get(path) })),

    /** Test only. Returns the picked photos that are still in the cache. */
    listSourceUris,
  };
}
