import * as ImagePicker from 'expo-image-picker';

const MEDIA_TYPES = ['images'];

function getAssetUris(result) {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

/**
 * Each returned URI is a temporary copy in the cache, possibly HEIC with a GPS position. Pass it to
 * `photoStorage.savePhoto`, then to `photoStorage.deleteSource`. Cancelling resolves to [].
 */
export function createPhotoPicker() {
  return {
    async pickFromLibrary(maxCount) {
      // The native pickers read a selectionLimit of 0 as unlimited.
      if (maxCount < 1) {
        throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
      }
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: MEDIA_TYPES,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      });
      return getAssetUris(result);
    },

    async requestCameraPermission() {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      return granted;
    },

    /** Rejects unless `requestCameraPermission` has resolved to true. */
    async takePhoto() {
      return getAssetUris(await ImagePicker.launchCameraAsync({ mediaTypes: MEDIA_TYPES }));
    },

    /** Resolves, once, to the photos that were picked while Android had destroyed the activity. */
    async getPendingPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      if (result?.code) {
        throw new Error(`Pending image picker result has error code ${result.code}`);
      }
      return result ? getAssetUris(result) : [];
    },
  };
}
