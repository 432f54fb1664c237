import { upsertDiaryEntry } from '../../src/database/diaryEntryRepository';
import { importPhoto } from '../../src/store/importPhoto';

export async function writePhotoFiles({ photoPicker, photoStorage }, photo) {
  photoPicker.queuePhotos([{ width: photo.width, height: photo.height }]);
  const [sourceUri] = await photoPicker.pickFromLibrary(1);
  await importPhoto(photoStorage, { ...photo, sourceUri });
  await photoStorage.deleteSource(sourceUri);
}

/** Stores `entries`, and the files of their photos in the fake photo storage. */
export async function seedDiaryEntries({ database, services }, entries) {
  for (const entry of entries) {
    for (const photo of entry.photos) {
      await writePhotoFiles(services, photo);
    }
    await upsertDiaryEntry(database, entry);
  }
}
