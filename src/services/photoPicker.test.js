import * as ImagePicker from 'expo-image-picker';

import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker');

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/1.heic' }] };
const CANCELED_RESULT = { canceled: true, assets: null };

const photoPicker = createPhotoPicker();

describe.each([
  ['a picked photo', PICKED_RESULT, ['file:///cache/1.heic']],
  ['a cancellation', CANCELED_RESULT, []],
])('after %s', (_title, result, expectedUris) => {
  it('resolves to the URIs from the library', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);

    expect(await photoPicker.pickFromLibrary(10)).toEqual(expectedUris);
  });

  it('resolves to the URIs from the camera', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(result);

    expect(await photoPicker.takePhoto()).toEqual(expectedUris);
  });
});

it('limits the library selection to maxCount images', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

  await photoPicker.pickFromLibrary(3);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 3,
  });
});

it('rejects a maxCount of 0, which the library reads as unlimited', async () => {
  await expect(photoPicker.pickFromLibrary(0)).rejects.toThrow('maxCount must be at least 1');
});

it.each([true, false])('resolves to %s for that camera permission', async (granted) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await photoPicker.requestCameraPermission()).toBe(granted);
});

describe('getPendingPhotos', () => {
  it('resolves to the photos that Android kept', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

    expect(await photoPicker.getPendingPhotos()).toEqual(['file:///cache/1.heic']);
  });

  it('resolves to an empty list when nothing is pending', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);

    expect(await photoPicker.getPendingPhotos()).toEqual([]);
  });

  it('rejects when the pending result is an error', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Failed' });

    await expect(photoPicker.getPendingPhotos()).rejects.toThrow('ERR_READ');
  });
});
