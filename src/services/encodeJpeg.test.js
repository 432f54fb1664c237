import { ImageManipulator } from 'expo-image-manipulator';

import { encodeJpeg } from './encodeJpeg';

const SOURCE_URI = 'file:///cache/ImagePicker/1.heic';

/** Makes the manipulator decode an upright image of `sourceSize`, and returns its native objects. */
function mockManipulator(sourceSize) {
  const sourceImage = { ...sourceSize, release: jest.fn() };
  const resizedImage = { saveAsync: jest.fn(), release: jest.fn() };
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(sourceImage).mockResolvedValueOnce(resizedImage),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context);
  return { context, sourceImage, resizedImage };
}

it('scales the upright image to maxSidePx', async () => {
  const { context } = mockManipulator({ width: 3000, height: 4000 });

  await encodeJpeg(SOURCE_URI, 2048);

  expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
});

it('re-encodes an image that needs no scaling', async () => {
  const { resizedImage } = mockManipulator({ width: 800, height: 600 });

  await encodeJpeg(SOURCE_URI, 2048);

  expect(resizedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

it('compresses with the given quality', async () => {
  const { resizedImage } = mockManipulator({ width: 800, height: 600 });

  await encodeJpeg(SOURCE_URI, 1000, 0.6);

  expect(resizedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.6 });
});

it.each(['context', 'sourceImage', 'resizedImage'])(
  'releases %s when saving fails',
  async (name) => {
    const nativeObjects = mockManipulator({ width: 800, height: 600 });
    nativeObjects.resizedImage.saveAsync.mockRejectedValue(new Error('No space left'));

    await expect(encodeJpeg(SOURCE_URI, 2048)).rejects.toThrow('No space left');

    expect(nativeObjects[name].release).toHaveBeenCalledTimes(1);
  },
);

it('releases the context when the source cannot be decoded', async () => {
  const { context } = mockManipulator({});
  context.renderAsync = jest.fn().mockRejectedValue(new Error('Corrupt image'));

  await expect(encodeJpeg(SOURCE_URI, 2048)).rejects.toThrow('Corrupt image');

  expect(context.release).toHaveBeenCalledTimes(1);
});
