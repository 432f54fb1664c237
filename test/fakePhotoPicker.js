/**
 * `sourceSizesByUri` represents the picker's cache directory and is shared with the fake photo
 * storage. A size is `{ width, height }` in pixels, after orientation.
 */
export function createFakePhotoPicker(sourceSizesByUri) {
  const queuedResults = [];
  const pendingUris = [];
  let sourceCount = 0;
  let cameraPermission = 'granted';
  let wasPermissionRequested = false;

  function createSource(size) {
    sourceCount += 1;
    const uri = `file:///cache/ImagePicker/${sourceCount}.heic`;
    sourceSizesByUri.set(uri, size);
    return uri;
  }

  function takeQueuedResult(maxCount) {
    const sizes = queuedResults.shift() ?? [];
    return sizes.slice(0, maxCount).map(createSource);
  }

  return {
    async pickFromLibrary(maxCount) {
      if (!(maxCount >= 1)) {
        throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
      }
      return takeQueuedResult(maxCount);
    },

    async requestCameraPermission() {
      wasPermissionRequested = true;
      return cameraPermission === 'granted';
    },

    async takePhoto() {
      if (!wasPermissionRequested || cameraPermission !== 'granted') {
        throw new Error('Camera permission is not granted');
      }
      return takeQueuedResult(1);
    },

    getPendingPhotos: async () => pendingUris.splice(0),

    /** Test only. Sets the result of the next pick or capture; without one, the user cancels. */
    queuePhotos(sizes) {
      queuedResults.push(sizes);
    },

    /** Test only. Simulates photos that were picked while Android had destroyed the activity. */
    queuePendingPhotos(sizes) {
      pendingUris.push(...sizes.map(createSource));
    },

    /** Test only. `permission` is 'granted' or 'denied'. */
    setCameraPermission(permission) {
      cameraPermission = permission;
    },
  };
}
