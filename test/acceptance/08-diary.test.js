import { screen } from '@testing-library/react-native';

import {
  addLibraryPhotos,
  deleteOpenEntry,
  listSavedEntries,
  renderNewEntryForm,
} from '../drivers/diaryDriver';
import { pressButton, typeText } from '../userActions';

async function createEntryWithTwoPhotos() {
  const app = await renderNewEntryForm();
  await typeText('Title', 'Bath time');
  await addLibraryPhotos(app, 2);
  await pressButton('Save');
  return app;
}

it('lists a new entry and stores a file and a thumbnail for each of its 2 photos', async () => {
  const { services } = await createEntryWithTwoPhotos();

  expect(screen.getByRole('button', { name: /^Bath time, .*2\sphotos/ })).toBeOnTheScreen();
  expect(services.photoStorage.listPaths()).toHaveLength(4);
});

it('removes the entry and the files of both photos when it is deleted', async () => {
  const app = await createEntryWithTwoPhotos();
  await pressButton(/^Bath time/);

  await deleteOpenEntry();

  expect(screen.getByText('Nora’s story starts here')).toBeOnTheScreen();
  expect(await listSavedEntries(app)).toEqual([]);
  expect(app.services.photoStorage.listPaths()).toEqual([]);
});
