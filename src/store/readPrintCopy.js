import { logError } from '../utils/logError';

/** In descending order of file size. */
const JPEG_FORMATS = [
  { maxSidePx: 1000, quality: 0.85 },
  { maxSidePx: 1000, quality: 0.6 },
  { maxSidePx: 750, quality: 0.6 },
  { maxSidePx: 500, quality: 0.5 },
];

/**
 * Resolves to the stored photo at `path` as base64, in the first format that fits `maxLength`
 * characters, or else the last. Resolves to null for a missing or unreadable file, so that one
 * photo cannot stop an export.
 */
export async function readPrintCopy(photoStorage, path, maxLength) {
  try {
    let base64;
    for (const { maxSidePx, quality } of JPEG_FORMATS) {
      base64 = await photoStorage.readPhotoBase64(path, maxSidePx, quality);
      if (base64 === null || base64.length <= maxLength) {
        break;
      }
    }
    return base64;
  } catch (error) {
    logError('readPhotoBase64', error);
    return null;
  }
}
