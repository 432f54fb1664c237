import { screen } from '@testing-library/react-native';

import { buildDiaryEntry, buildDiaryPhoto } from '../../../test/builders/buildDiaryEntry';
import {
  addLibraryPhotos,
  leaveForm,
  listSavedEntries,
  queryDraftButton,
  renderEditForm,
  renderNewEntryForm,
  renderTypedForm,
  restartIntoDraft,
} from '../../../test/drivers/diaryDriver';
import { pressButton, switchChild, typeText } from '../../../test/userActions';
import { listDiaryDrafts } from '../../database/diaryDraftRepository';

it('restores the text and photos after a kill', async () => {
  const app = await renderTypedForm();
  await addLibraryPhotos(app, 2);

  await restartIntoDraft(app);

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('She rolled over');
  expect(screen.getByRole('button', { name: 'Photo 2 of 2' })).toBeEnabled();
});

it('restores a draft that has only a photo', async () => {
  const app = await renderNewEntryForm();
  await addLibraryPhotos(app, 1);

  await restartIntoDraft(app);

  expect(screen.getByRole('button', { name: 'Photo 1 of 1, Cover' })).toBeOnTheScreen();
  expect(app.services.photoStorage.listPaths()).toHaveLength(2);
});

it('stores a draft when only the cover changes', async () => {
  const photos = ['a', 'b'].map((id) => buildDiaryPhoto({ id }));
  const { database } = await renderEditForm(buildDiaryEntry({ photos }));
  await pressButton('Photo 2 of 2');

  await pressButton('Make it the cover');

  expect(await listDiaryDrafts(database)).toMatchObject([
    { content: { photos: [{ id: 'b' }, { id: 'a' }] } },
  ]);
});

it('saves a restored edit over its entry', async () => {
  const app = await renderEditForm(buildDiaryEntry());
  await typeText('Title', 'Two smiles');
  await restartIntoDraft(app);

  await pressButton('Save');

  expect(await listSavedEntries(app)).toMatchObject([{ id: 'entry-1', title: 'Two smiles' }]);
});

it('lists the draft in the Diary tab after "Finish later"', async () => {
  await renderTypedForm();

  await leaveForm('Finish later');

  expect(queryDraftButton()).toHaveAccessibleName('Continue your draft, She rolled over');
});

it('does not list the draft for a sibling', async () => {
  await renderTypedForm();
  await leaveForm('Finish later');

  await switchChild('Emil');

  expect(queryDraftButton()).toBeNull();
});

it('removes the draft on save', async () => {
  await renderTypedForm();

  await pressButton('Save');

  expect(queryDraftButton()).toBeNull();
});

it('removes the draft when every change is reverted', async () => {
  const { database } = await renderTypedForm();

  await typeText('Text', '');

  expect(await listDiaryDrafts(database)).toEqual([]);
});

it('leaves no draft after a cancelled picker', async () => {
  const { database } = await renderNewEntryForm();

  await pressButton('Choose photos');

  expect(await listDiaryDrafts(database)).toEqual([]);
});

it('deletes a restored draft and its files on discard', async () => {
  const app = await renderTypedForm();
  await addLibraryPhotos(app, 2);
  await restartIntoDraft(app);

  await leaveForm('Discard');

  expect(queryDraftButton()).toBeNull();
  expect(app.services.photoStorage.listPaths()).toEqual([]);
});

it('keeps the files of a new photo when its removal is cancelled', async () => {
  const app = await renderNewEntryForm();
  await addLibraryPhotos(app, 1);
  await pressButton(/^Photo 1 of 1/);
  await pressButton('Remove photo');

  await pressButton('Cancel');

  expect(app.services.photoStorage.listPaths()).toHaveLength(2);
});

it('changes nothing when an edit is discarded', async () => {
  const entry = buildDiaryEntry({ photos: [buildDiaryPhoto({ id: 'a' })] });
  const app = await renderEditForm(entry);
  await typeText('Title', 'Two smiles');
  await pressButton(/^Photo 1 of 1/);
  await pressButton('Remove photo');
  await pressButton('Remove');
  await addLibraryPhotos(app, 1);

  await leaveForm('Discard');

  expect(await listSavedEntries(app)).toEqual([entry]);
  expect(app.services.photoStorage.listPaths()).toEqual(['nora/a-thumbnail.jpg', 'nora/a.jpg']);
});
