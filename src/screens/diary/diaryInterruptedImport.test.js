import { screen } from '@testing-library/react-native';

import {
  addLibraryPhotos,
  CAMERA_PHOTO_SIZE,
  listSavedEntries,
  renderNewEntryForm,
  restartIntoDraft,
} from '../../../test/drivers/diaryDriver';
import { suspendNextCall } from '../../../test/helpers/suspendNextCall';
import { pressButton, pressTab, switchChild, typeText } from '../../../test/userActions';
import { listDiaryDrafts } from '../../database/diaryDraftRepository';

const IMPORTED_PHOTO = { width: 2048, height: 1536 };

describe('while two photos are being imported', () => {
  async function renderSuspendedImport() {
    const app = await renderNewEntryForm();
    await typeText('Title', 'Bath time');
    const resumeImport = suspendNextCall(app.services.photoStorage, 'savePhoto');
    await addLibraryPhotos(app, 2);
    return { app, resumeImport };
  }

  it('ignores the save button', async () => {
    const { app, resumeImport } = await renderSuspendedImport();

    await pressButton('Adding photos…');
    await resumeImport();

    expect(await listSavedEntries(app)).toEqual([]);
  });

  it('keeps text that is typed meanwhile', async () => {
    const { app, resumeImport } = await renderSuspendedImport();
    await typeText('Text', 'Splash');
    await resumeImport();

    await pressButton('Save');

    expect(await listSavedEntries(app)).toMatchObject([
      { body: 'Splash', photos: [IMPORTED_PHOTO, IMPORTED_PHOTO] },
    ]);
  });

  it('completes both on "Finish later"', async () => {
    const { app, resumeImport } = await renderSuspendedImport();
    await pressButton('Back');

    await pressButton('Finish later');
    await resumeImport();

    expect(await listDiaryDrafts(app.database)).toMatchObject([
      { content: { photos: [IMPORTED_PHOTO, IMPORTED_PHOTO] } },
    ]);
  });

  it('leaves no draft, file or original on discard', async () => {
    const { app, resumeImport } = await renderSuspendedImport();
    await pressButton('Back');

    await pressButton('Discard');
    await resumeImport();

    expect(await listDiaryDrafts(app.database)).toEqual([]);
    expect(app.services.photoStorage.listPaths()).toEqual([]);
    expect(app.services.photoStorage.listSourceUris()).toEqual([]);
  });

  it('can import both after a kill', async () => {
    const { app } = await renderSuspendedImport();
    await restartIntoDraft(app);

    await pressButton('Try again');
    await pressButton('Save');

    expect(await listSavedEntries(app)).toMatchObject([
      { title: 'Bath time', photos: [IMPORTED_PHOTO, IMPORTED_PHOTO] },
    ]);
  });
});

it('keeps a photo that the library returns after "Finish later"', async () => {
  const app = await renderNewEntryForm();
  const resumePicker = suspendNextCall(app.services.photoPicker, 'pickFromLibrary');
  await addLibraryPhotos(app, 1);
  await pressButton('Back');

  await pressButton('Finish later');
  await resumePicker();

  expect(await listDiaryDrafts(app.database)).toMatchObject([
    { content: { photos: [IMPORTED_PHOTO] } },
  ]);
});

it.each([
  ['Emil', 1],
  ['Nora', 0],
])(
  'after a failed import for Nora, deleting %s leaves %i original',
  async (name, expectedCount) => {
    const app = await renderNewEntryForm();
    jest.spyOn(app.services.photoStorage, 'savePhoto').mockRejectedValueOnce(new Error('ENOSPC'));
    await addLibraryPhotos(app, 1);
    await app.restartApp();
    await pressTab('Settings');
    await pressButton(new RegExp(`^${name}, Born`));
    await pressButton(`Delete ${name}`);
    await typeText(`Type “${name}” to confirm`, name);

    await pressButton('Delete for good');

    expect(app.services.photoStorage.listSourceUris()).toHaveLength(expectedCount);
  },
);

it('completes a photo without a thumbnail after a kill and a purged cache', async () => {
  const app = await renderNewEntryForm();
  const { photoStorage } = app.services;
  const resumePhotoWrite = suspendNextCall(photoStorage, 'savePhoto');
  await addLibraryPhotos(app, 1);
  suspendNextCall(photoStorage, 'savePhoto');
  await resumePhotoWrite();
  await photoStorage.clearCaches([]);
  await restartIntoDraft(app);

  await pressButton('Try again');
  await pressButton('Save');

  expect(await listSavedEntries(app)).toMatchObject([{ photos: [IMPORTED_PHOTO] }]);
});

describe('when the process is killed while the camera is open', () => {
  async function takePhotoWithoutReturning({ services }) {
    suspendNextCall(services.photoPicker, 'takePhoto');
    await pressButton('Take photo');
    services.photoPicker.queuePendingPhotos([CAMERA_PHOTO_SIZE]);
  }

  it('restores the text, the earlier photo and the new photo', async () => {
    const app = await renderNewEntryForm();
    await typeText('Title', 'Bath time');
    await addLibraryPhotos(app, 1);
    await takePhotoWithoutReturning(app);

    await restartIntoDraft(app);
    await pressButton('Save');

    expect(await listSavedEntries(app)).toMatchObject([
      { title: 'Bath time', photos: [IMPORTED_PHOTO, IMPORTED_PHOTO] },
    ]);
  });

  it('adds the photo to the blank form that opened the camera, not to an older draft', async () => {
    const app = await renderNewEntryForm();
    await typeText('Title', 'Bath time');
    await pressButton('Back');
    await pressButton('Finish later');
    await switchChild('Emil');
    await pressButton('Write the first entry');
    await takePhotoWithoutReturning(app);

    await app.restartApp();

    expect(await listDiaryDrafts(app.database)).toMatchObject([
      { childId: 'emil', content: { photos: [IMPORTED_PHOTO] } },
      { childId: 'nora', content: { photos: [] } },
    ]);
  });

  it('keeps the photo for a retry if its import fails on start', async () => {
    const app = await renderNewEntryForm();
    await takePhotoWithoutReturning(app);
    jest.spyOn(app.services.photoStorage, 'savePhoto').mockRejectedValueOnce(new Error('ENOSPC'));
    await app.restartApp();
    await restartIntoDraft(app);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Photo 1 of 1, Cover' })).toBeOnTheScreen();
  });

  it('restores the text if the pending result is an error', async () => {
    const app = await renderNewEntryForm();
    await typeText('Title', 'Bath time');
    jest.spyOn(app.services.photoPicker, 'getPendingPhotos').mockRejectedValue(new Error('EIO'));

    await restartIntoDraft(app);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bath time');
  });
});

it('purges picked originals that no draft names on start', async () => {
  const { services, restartApp } = await renderNewEntryForm();
  services.photoPicker.queuePhotos([CAMERA_PHOTO_SIZE]);
  await services.photoPicker.pickFromLibrary(1);

  await restartApp();

  expect(services.photoStorage.listSourceUris()).toEqual([]);
});
