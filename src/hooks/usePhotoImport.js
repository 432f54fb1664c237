import { Mutex } from 'async-mutex';
import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import {
  createPickedPhoto,
  isPhotoImported,
  MAX_PHOTO_COUNT,
  replacePhoto,
} from '../domain/diaryPhoto';
import { importPhoto } from '../store/importPhoto';
import { logError } from '../utils/logError';
import { useGuardedAction } from './useGuardedAction';

/**
 * Adds photos to the `photos` value of `form`. The draft names each source before it is imported,
 * and a photo that fails stays in the form, so a kill or a full disk leaves it available for a retry.
 */
export function usePhotoImport({ form, draft, childId }) {
  const { createId, photoPicker, photoStorage } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  // Locked from the tap until the last import, because the picker closes before it has a result.
  const [mutex] = useState(() => new Mutex());

  const getPhotos = () => form.getValues('photos');
  const setPhotos = (photos) => form.setValue('photos', photos, { shouldDirty: true });

  async function importIntoForm(pickedPhoto) {
    try {
      const photo = await importPhoto(photoStorage, pickedPhoto);
      setPhotos(replacePhoto(getPhotos(), photo));
    } catch (error) {
      logError('importPhoto', error);
    }
  }

  /** Sequential, because decoding one photo can take 190 MB. */
  async function importRemainingPhotos() {
    await draft.writeDraft();
    for (const pickedPhoto of getPhotos().filter((photo) => !isPhotoImported(photo))) {
      await draft.runWhileOpen(() => importIntoForm(pickedPhoto));
      await draft.writeDraft();
    }
  }

  async function pickPhotos(openPicker) {
    // Android can kill the process while the picker is open; see recoverPickedPhotos.
    if (!(await draft.writeDraft())) {
      throw new Error('The picker was not opened, because the draft could not be written');
    }
    const pickedPhotos = (await openPicker()).map((sourceUri) =>
      createPickedPhoto({ id: createId(), childId, sourceUri }),
    );
    setPhotos([...getPhotos(), ...pickedPhotos]);
    await importRemainingPhotos();
  }

  function pickFromLibrary() {
    return pickPhotos(() => photoPicker.pickFromLibrary(MAX_PHOTO_COUNT - getPhotos().length));
  }

  async function takePhoto() {
    const isGranted = await photoPicker.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    if (isGranted) {
      await pickPhotos(() => photoPicker.takePhoto());
    }
  }

  const { runAction, isPending, hasFailed } = useGuardedAction((action) =>
    mutex.runExclusive(action),
  );

  return {
    isImporting: isPending,
    hasPickerFailed: hasFailed,
    isCameraDenied,
    pickFromLibrary: () => runAction(pickFromLibrary),
    takePhoto: () => runAction(takePhoto),
    retryImport: () => runAction(importRemainingPhotos),
    waitForImport: () => mutex.waitForUnlock(),
  };
}
