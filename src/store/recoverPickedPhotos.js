import { listDiaryDrafts } from '../database/diaryDraftRepository';
import { createPickedPhoto, replacePhoto } from '../domain/diaryPhoto';
import { logError } from '../utils/logError';
import { clearPhotoCaches } from './clearPhotoCaches';
import { saveDraft } from './diaryTransactions';
import { importPhoto } from './importPhoto';

async function addPhotosToDraft(draft, sourceUris, dependencies) {
  const { createId, photoStorage } = dependencies;
  const savePhotos = (photos) =>
    saveDraft({ ...draft, content: { ...draft.content, photos } }, dependencies);
  const pickedPhotos = sourceUris.map((sourceUri) =>
    createPickedPhoto({ id: createId(), childId: draft.childId, sourceUri }),
  );

  let photos = [...draft.content.photos, ...pickedPhotos];
  await savePhotos(photos);
  for (const pickedPhoto of pickedPhotos) {
    photos = replacePhoto(photos, await importPhoto(photoStorage, pickedPhoto));
    await savePhotos(photos);
  }
}

/**
 * Runs on start and never rejects. Adds the photos that were picked while Android had destroyed the
 * activity to their draft, then purges the picker's cache.
 */
export async function recoverPickedPhotos(dependencies) {
  const { database, photoPicker } = dependencies;
  try {
    // The form writes its draft immediately before it opens a picker.
    const [latestDraft] = await listDiaryDrafts(database);
    const sourceUris = await photoPicker.getPendingPhotos();
    if (latestDraft && sourceUris.length > 0) {
      await addPhotosToDraft(latestDraft, sourceUris, dependencies);
    }
    // Not awaited, because the first screen does not depend on it.
    clearPhotoCaches(dependencies).catch((error) => logError('clearPhotoCaches', error));
  } catch (error) {
    logError('recoverPickedPhotos', error);
  }
}
