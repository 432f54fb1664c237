import { screen } from '@testing-library/react-native';

import { logError } from '../../src/utils/logError';
import { buildChild } from '../builders/buildChild';
import { renderApp } from '../renderApp';
import { seedChildRecords } from '../seeds/seedChildRecords';
import { pressTab } from '../userActions';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const TAB_NAMES = ['Log', 'Food', 'Growth', 'Diary', 'Health', 'Settings', 'Timeline'];

const requestNetwork = jest.fn(() => {
  throw new Error('Network request failed');
});

beforeEach(async () => {
  NETWORK_GLOBALS.forEach((name) =>
    Object.defineProperty(globalThis, name, { value: requestNetwork }),
  );
  await renderApp({
    children: [buildChild()],
    seed: (storage) => seedChildRecords(storage, buildChild()),
  });
  for (const tabName of TAB_NAMES) {
    await pressTab(tabName);
  }
});

it('opens every tab without an error', () => {
  expect(logError).not.toHaveBeenCalled();
});

it('makes no network request', () => {
  expect(requestNetwork).not.toHaveBeenCalled();
});

it('loads images only from local files', () => {
  const imageUris = screen
    .getAllByTestId('diary-photo', { includeHiddenElements: true })
    .map((image) => image.props.source[0].uri);

  expect(imageUris).toEqual([
    'file:///document/photos/nora/nora-draft-photo-thumbnail.jpg',
    'file:///document/photos/nora/nora-entry-photo-thumbnail.jpg',
  ]);
});
