import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitWithinSide } from '../utils/fitWithinSide';

const DEFAULT_QUALITY = 0.85;

/**
 * Writes the image at `sourceUri` to the cache as an upright JPEG without EXIF data, at most
 * `maxSidePx` on its longer side. Resolves to `{ uri, width, height }`; the caller owns the file.
 */
export async function encodeJpeg(sourceUri, maxSidePx, quality = DEFAULT_QUALITY) {
  const context = ImageManipulator.manipulate(sourceUri);
  let sourceImage;
  let resizedImage;
  try {
    // Only the rendered image has the size that results from applying the EXIF orientation.
    sourceImage = await context.renderAsync();
    resizedImage = await context.resize(fitWithinSide(sourceImage, maxSidePx)).renderAsync();
    return await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    // A decoded 48-megapixel photo holds about 190 MB of native memory until it is released.
    resizedImage?.release();
    sourceImage?.release();
    context.release();
  }
}
