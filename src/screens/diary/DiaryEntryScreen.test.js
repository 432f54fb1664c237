import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildDiaryEntry, buildDiaryPhoto } from '../../../test/builders/buildDiaryEntry';
import { deleteOpenEntry, listSavedEntries, renderEntry } from '../../../test/drivers/diaryDriver';
import { pressButton, pressTab, waitForIdle } from '../../../test/userActions';

const ENTRY = buildDiaryEntry({ photos: ['a', 'b', 'c'].map((id) => buildDiaryPhoto({ id })) });

const getCoverImage = () => screen.getAllByTestId('diary-photo')[0];

it('shows the whole text as typed', async () => {
  const body = `Sa <mamma> & lo <3\n\n${'word '.repeat(100)}end`;

  await renderEntry(buildDiaryEntry({ body }));

  expect(screen.getByText(/^Sa <mamma>/).props.children).toBe(body);
});

it('shows a placeholder for a missing file', async () => {
  await renderEntry(ENTRY);

  fireEvent(getCoverImage(), 'error', { nativeEvent: { error: 'No such file' } });

  expect(screen.getByText('This photo could not be opened')).toBeOnTheScreen();
});

it('opens photos after the document directory has moved', async () => {
  const { services, restartApp } = await renderEntry(ENTRY);
  services.photoStorage.getUri = (path) => `file:///moved/${path}`;

  await restartApp();
  await pressTab('Diary');
  await pressButton(/^A real smile/);

  expect(getCoverImage().props.source).toEqual([{ uri: 'file:///moved/nora/a.jpg' }]);
});

describe('photo viewer', () => {
  it('opens on the full file of the tapped photo', async () => {
    await renderEntry(ENTRY);

    await pressButton('Photo 2 of 3');

    expect(screen.getByLabelText('Photo 2 of 3').props.source).toEqual([
      { uri: 'file:///document/photos/nora/b.jpg' },
    ]);
  });

  it('disables Next after a swipe to the last photo', async () => {
    await renderEntry(ENTRY);
    await pressButton('Photo 2 of 3');
    const { width, height } = Dimensions.get('window');

    fireEvent.scroll(screen.getByTestId('photo-pager'), {
      nativeEvent: {
        contentOffset: { x: 2 * width, y: 0 },
        contentSize: { width: 3 * width, height },
        layoutMeasurement: { width, height },
      },
    });
    await waitForIdle();

    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });
});

describe('deletion', () => {
  it('names the entry and its photos first', async () => {
    await renderEntry(ENTRY);

    await pressButton('Delete');

    expect(screen.getByText(/^“A real smile” and its 3 photos will be deleted/)).toBeOnTheScreen();
  });

  it('keeps the entry when it is cancelled', async () => {
    const app = await renderEntry(ENTRY);
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(await listSavedEntries(app)).toEqual([ENTRY]);
  });

  it('returns to the Diary tab after three fast taps', async () => {
    await renderEntry(ENTRY);
    await pressButton('Delete');

    await pressButton('Delete', { tapCount: 3 });

    expect(screen.getByText('Nora’s story starts here')).toBeOnTheScreen();
  });

  it('keeps the entry and its files when the write fails', async () => {
    const app = await renderEntry(ENTRY);
    app.failDatabaseWrites();

    await deleteOpenEntry();

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
    expect(await listSavedEntries(app)).toEqual([ENTRY]);
    expect(app.services.photoStorage.listPaths()).toHaveLength(6);
  });

  it('succeeds on a retry', async () => {
    const app = await renderEntry(ENTRY);
    const restoreWrites = app.failDatabaseWrites();
    await deleteOpenEntry();
    restoreWrites();

    await pressButton('Delete');

    expect(await listSavedEntries(app)).toEqual([]);
  });
});
