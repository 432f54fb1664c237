import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import { createFakeFile } from '../../test/helpers/createFakeFile';
import { encodeJpeg } from './encodeJpeg';
import { createPhotoStorage } from './photoStorage';

jest.mock('./encodeJpeg');
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => {
  const image = { width: 1536, height: 2048, release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  return { ImageManipulator: { manipulate: () => context } };
});

const SOURCE_URI = 'file:///mock/cache/ImagePicker/source.heic';
const ENCODED_URI = 'file:///mock/cache/ImageManipulator/encoded.jpg';
const PHOTO_URI = 'file:///mock/document/photos/nora/1.jpg';
const SIBLING_PHOTO_URI = 'file:///mock/document/photos/emil/2.jpg';
/** The start-of-image and end-of-image markers. */
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

const photoStorage = createPhotoStorage('photos');

function listExisting(uris) {
  return uris.filter((uri) => new File(uri).exists);
}

function mockEncodedBytes(bytes) {
  encodeJpeg.mockImplementation(async () => {
    return { uri: createFakeFile(ENCODED_URI, bytes).uri, width: 1536, height: 2048 };
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await photoStorage.deleteAll();
  mockEncodedBytes(JPEG_BYTES);
});

describe('savePhoto', () => {
  it('moves the encoded JPEG into a new directory', async () => {
    await photoStorage.savePhoto(SOURCE_URI, 'nora/1.jpg', 2048);

    expect(encodeJpeg).toHaveBeenCalledWith(SOURCE_URI, 2048);
    expect(listExisting([ENCODED_URI, PHOTO_URI])).toEqual([PHOTO_URI]);
  });

  it('resolves to the stored size', async () => {
    const size = await photoStorage.savePhoto(SOURCE_URI, 'nora/1.jpg', 2048);

    expect(size).toEqual({ width: 1536, height: 2048 });
  });

  it('never overwrites a stored photo', async () => {
    const storedFile = createFakeFile(PHOTO_URI, 'original');

    await expect(photoStorage.savePhoto(SOURCE_URI, 'nora/1.jpg', 2048)).rejects.toThrow();

    expect(await storedFile.text()).toBe('original');
  });

  it.each([0, 3])('keeps no JPEG that a full disk truncated to %i bytes', async (byteCount) => {
    mockEncodedBytes(JPEG_BYTES.slice(0, byteCount));

    await expect(photoStorage.savePhoto(SOURCE_URI, 'nora/1.jpg', 2048)).rejects.toThrow(
      'truncated',
    );

    expect(listExisting([ENCODED_URI, PHOTO_URI])).toEqual([]);
  });

  it('leaves no temporary file when the move fails', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space left'));

    await expect(photoStorage.savePhoto(SOURCE_URI, 'nora/1.jpg', 2048)).rejects.toThrow();

    expect(listExisting([ENCODED_URI, PHOTO_URI])).toEqual([]);
  });
});

describe('readPhotoSize', () => {
  it('resolves to the size of the decoded file', async () => {
    createFakeFile(PHOTO_URI);

    expect(await photoStorage.readPhotoSize('nora/1.jpg')).toEqual({ width: 1536, height: 2048 });
  });

  it('resolves to null for a missing file', async () => {
    expect(await photoStorage.readPhotoSize('nora/1.jpg')).toBeNull();
  });
});

describe('readPhotoBase64', () => {
  it('resolves to a scaled copy', async () => {
    createFakeFile(PHOTO_URI);

    expect(await photoStorage.readPhotoBase64('nora/1.jpg', 1000, 0.6)).toBe('/9j/2Q==');
    expect(encodeJpeg).toHaveBeenCalledWith(PHOTO_URI, 1000, 0.6);
  });

  it('leaves no temporary file', async () => {
    createFakeFile(PHOTO_URI);

    await photoStorage.readPhotoBase64('nora/1.jpg', 1000);

    expect(listExisting([ENCODED_URI, PHOTO_URI])).toEqual([PHOTO_URI]);
  });

  it('resolves to null for a missing file', async () => {
    expect(await photoStorage.readPhotoBase64('nora/1.jpg', 1000)).toBeNull();
  });
});

describe.each([
  ['deleteSource', SOURCE_URI, [ENCODED_URI, PHOTO_URI, SIBLING_PHOTO_URI]],
  ['deleteFile', 'nora/1.jpg', [SOURCE_URI, ENCODED_URI, SIBLING_PHOTO_URI]],
  ['deleteDirectory', 'nora', [SOURCE_URI, ENCODED_URI, SIBLING_PHOTO_URI]],
  ['deleteAll', undefined, [SOURCE_URI, ENCODED_URI]],
  ['clearCaches', [], [PHOTO_URI, SIBLING_PHOTO_URI]],
])('%s', (methodName, target, expectedRemainingUris) => {
  const allUris = [SOURCE_URI, ENCODED_URI, PHOTO_URI, SIBLING_PHOTO_URI];

  it('deletes its target and nothing else', async () => {
    allUris.forEach((uri) => createFakeFile(uri));

    await photoStorage[methodName](target);

    expect(listExisting(allUris)).toEqual(expectedRemainingUris);
  });

  it('succeeds when its target is already deleted', async () => {
    await photoStorage[methodName](target);

    await expect(photoStorage[methodName](target)).resolves.toBeUndefined();
  });
});

it('keeps a picked photo that is in excludedSourceUris', async () => {
  [SOURCE_URI, ENCODED_URI].forEach((uri) => createFakeFile(uri));

  await photoStorage.clearCaches([SOURCE_URI]);

  expect(listExisting([SOURCE_URI, ENCODED_URI])).toEqual([SOURCE_URI]);
});

it('clears both caches of expo-image', async () => {
  await photoStorage.clearCaches([]);

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
