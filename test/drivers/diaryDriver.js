import { screen } from '@testing-library/react-native';

import { listDiaryEntries } from '../../src/database/diaryEntryRepository';
import { buildChild, buildSibling } from '../builders/buildChild';
import { renderApp } from '../renderApp';
import { seedDiaryEntries } from '../seeds/seedDiaryEntries';
import { pressButton, pressTab, typeText } from '../userActions';

export const CAMERA_PHOTO_SIZE = { width: 4000, height: 3000 };

/** Starts the app with Nora, Emil and `entries`, and opens Nora's Diary tab. */
export async function renderDiary(entries = [], options = {}) {
  const app = await renderApp({
    children: [buildChild(), buildSibling()],
    seed: (storage) => seedDiaryEntries(storage, entries),
    ...options,
  });
  await pressTab('Diary');
  return app;
}

export async function renderNewEntryForm(options) {
  const app = await renderDiary([], options);
  await pressButton('Write the first entry');
  return app;
}

export async function renderTypedForm() {
  const app = await renderNewEntryForm();
  await typeText('Text', 'She rolled over');
  return app;
}

export async function renderEntry(entry, options) {
  const app = await renderDiary([entry], options);
  await pressButton(new RegExp(`^${entry.title},`));
  return app;
}

export async function renderEditForm(entry, options) {
  const app = await renderEntry(entry, options);
  await pressButton('Edit');
  return app;
}

export async function addLibraryPhotos({ services }, photoCount) {
  services.photoPicker.queuePhotos(Array(photoCount).fill(CAMERA_PHOTO_SIZE));
  await pressButton('Choose photos');
}

export async function leaveForm(buttonLabel) {
  await pressButton('Back');
  await pressButton(buttonLabel);
}

export function queryDraftButton() {
  return screen.queryByRole('button', { name: /^Continue your draft/ });
}

export async function restartIntoDraft({ restartApp }) {
  await restartApp();
  await pressTab('Diary');
  await pressButton(/^Continue your draft/);
}

export async function deleteOpenEntry() {
  await pressButton('Delete');
  await pressButton('Delete');
}

export function listSavedEntries({ database }) {
  return listDiaryEntries(database, { childId: 'nora', limit: 100 });
}

/** Returns the paths, relative to the photo directory, of all mounted images. */
export function listMountedPhotoPaths({ services }) {
  const rootUri = services.photoStorage.getUri('');
  return screen
    .queryAllByTestId('diary-photo', { includeHiddenElements: true })
    .map((image) => image.props.source[0].uri.slice(rootUri.length));
}
