import { screen } from '@testing-library/react-native';

import { buildDiaryEntry, buildDiaryPhoto } from '../../../test/builders/buildDiaryEntry';
import {
  addLibraryPhotos,
  CAMERA_PHOTO_SIZE,
  listSavedEntries,
  renderEditForm,
  renderNewEntryForm,
} from '../../../test/drivers/diaryDriver';
import { pressButton, typeText } from '../../../test/userActions';

const ENTRY = buildDiaryEntry({ photos: ['a', 'b'].map((id) => buildDiaryPhoto({ id })) });

it.each([
  [
    { width: 3000, height: 4000 },
    { width: 1536, height: 2048 },
    { width: 540, height: 720 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
    { width: 720, height: 540 },
  ],
])('stores %j as %j with a thumbnail of %j', async (sourceSize, photoSize, thumbnailSize) => {
  const { services } = await renderNewEntryForm();
  services.photoPicker.queuePhotos([sourceSize]);

  await pressButton('Take photo');

  expect(services.photoStorage.listFiles()).toEqual([
    { path: 'nora/id-000002-thumbnail.jpg', ...thumbnailSize },
    { path: 'nora/id-000002.jpg', ...photoSize },
  ]);
});

it('deletes the picked originals once they are imported', async () => {
  const app = await renderNewEntryForm();

  await addLibraryPhotos(app, 2);

  expect(app.services.photoStorage.listSourceUris()).toEqual([]);
});

it('opens one picker after three fast taps, limited to the remaining photo count', async () => {
  const { services } = await renderEditForm(ENTRY);
  const pickSpy = jest.spyOn(services.photoPicker, 'pickFromLibrary');

  await pressButton('Choose photos', { tapCount: 3 });

  expect(pickSpy.mock.calls).toEqual([[8]]);
});

it('disables both photo buttons at 10 photos', async () => {
  const app = await renderEditForm(ENTRY);

  await addLibraryPhotos(app, 8);

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Choose photos' })).toBeDisabled();
});

it('makes a photo the cover', async () => {
  const app = await renderEditForm(ENTRY);
  await pressButton('Photo 2 of 2');
  await pressButton('Make it the cover');

  await pressButton('Save');

  expect(await listSavedEntries(app)).toMatchObject([{ photos: [{ id: 'b' }, { id: 'a' }] }]);
});

it('deletes the files of a removed photo on save', async () => {
  const { services } = await renderEditForm(ENTRY);
  await pressButton('Photo 1 of 2, Cover');
  await pressButton('Remove photo');
  await pressButton('Remove');

  await pressButton('Save');

  expect(services.photoStorage.listPaths()).toEqual(['nora/b-thumbnail.jpg', 'nora/b.jpg']);
});

it('reports a picker that fails', async () => {
  const { services } = await renderNewEntryForm();
  jest.spyOn(services.photoPicker, 'takePhoto').mockRejectedValue(new Error('No camera'));

  await pressButton('Take photo');

  expect(screen.getByText(/^No photo could be added/)).toBeOnTheScreen();
});

it('does not open the camera while the draft cannot be written', async () => {
  const { services, failDatabaseWrites } = await renderNewEntryForm();
  const takePhotoSpy = jest.spyOn(services.photoPicker, 'takePhoto');
  failDatabaseWrites();

  await pressButton('Take photo');

  expect(takePhotoSpy).not.toHaveBeenCalled();
});

describe('with camera permission denied', () => {
  async function renderDeniedCamera() {
    const app = await renderNewEntryForm();
    app.services.photoPicker.setCameraPermission('denied');
    await pressButton('Take photo');
    return app;
  }

  it('explains it and links to the system settings', async () => {
    await renderDeniedCamera();

    expect(screen.getByText(/^Varde has no access to the camera/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  });

  it('still saves a photo from the library', async () => {
    const app = await renderDeniedCamera();
    await addLibraryPhotos(app, 1);

    await pressButton('Save');

    expect(await listSavedEntries(app)).toMatchObject([{ photos: [{ width: 2048 }] }]);
  });
});

describe('when the first of two photos fails', () => {
  async function renderFailedImport() {
    const app = await renderNewEntryForm();
    await typeText('Text', 'Splash');
    jest.spyOn(app.services.photoStorage, 'savePhoto').mockRejectedValueOnce(new Error('ENOSPC'));
    app.services.photoPicker.queuePhotos([{ width: 800, height: 600 }, CAMERA_PHOTO_SIZE]);
    await pressButton('Choose photos');
    return app;
  }

  it('shows a message and keeps the text and the other photo', async () => {
    await renderFailedImport();

    expect(screen.getByText(/^One photo was not added/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Splash');
    expect(screen.getByRole('button', { name: 'Photo 2 of 2' })).toBeEnabled();
  });

  it('refuses to save until it is retried or removed', async () => {
    await renderFailedImport();

    await pressButton('Save');

    expect(screen.getByText(/^Before saving, try again or remove/)).toBeOnTheScreen();
  });

  it('saves both in their order after a retry', async () => {
    const app = await renderFailedImport();
    await pressButton('Try again');

    await pressButton('Save');

    expect(await listSavedEntries(app)).toMatchObject([
      { photos: [{ width: 800 }, { width: 2048 }] },
    ]);
  });

  it('saves the other photo after its removal', async () => {
    const app = await renderFailedImport();
    await pressButton('Photo 1 of 2, Not added');
    await pressButton('Remove photo');
    await pressButton('Remove');

    await pressButton('Save');

    expect(await listSavedEntries(app)).toMatchObject([{ photos: [{ width: 2048 }] }]);
  });
});
