import { fireEvent, screen } from '@testing-library/react-native';

import { buildDiaryEntry, buildDiaryPhoto } from '../../../test/builders/buildDiaryEntry';
import { listMountedPhotoPaths, renderDiary } from '../../../test/drivers/diaryDriver';
import { pressButton, switchChild, typeText, waitForIdle } from '../../../test/userActions';

const SMILE_ENTRY = buildDiaryEntry({ milestoneId: 2 });
const BERRY_ENTRY = buildDiaryEntry({
  id: 'berry',
  date: '2026-12-24',
  title: 'Jul',
  body: 'blåbær',
});
const SIBLING_ENTRY = buildDiaryEntry({ id: 'sibling', childId: 'emil', title: 'On skis' });

async function searchDiary(searchText) {
  await pressButton('Search the diary');
  await typeText('Search the diary', searchText);
}

it('shows one heading for each month, newest first', async () => {
  await renderDiary([
    BERRY_ENTRY,
    SMILE_ENTRY,
    buildDiaryEntry({ id: 'other', date: '2027-01-01' }),
  ]);

  const headings = screen.getAllByRole('heading', { name: /\d{4}$/ });

  expect(headings.map((heading) => heading.props.children)).toEqual([
    'January 2027',
    'December 2026',
  ]);
});

it('shows the age on the day of the entry and its milestone', async () => {
  await renderDiary([SMILE_ENTRY]);

  expect(screen.getByText('5 January · 9 weeks old')).toBeOnTheScreen();
  expect(screen.getByText('First smiles')).toBeOnTheScreen();
});

it('shows the date instead of a blank title', async () => {
  await renderDiary([buildDiaryEntry({ title: '' })]);

  expect(screen.getByText('5 January 2027')).toBeOnTheScreen();
});

it('shows three thumbnails and the number of further photos', async () => {
  const photos = ['a', 'b', 'c', 'd', 'e'].map((id) => buildDiaryPhoto({ id }));

  const app = await renderDiary([buildDiaryEntry({ photos })]);

  expect(listMountedPhotoPaths(app)).toEqual([
    'nora/a-thumbnail.jpg',
    'nora/b-thumbnail.jpg',
    'nora/c-thumbnail.jpg',
  ]);
  expect(screen.getByText('+2', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('loads 30 more entries at the end of the list', async () => {
  await renderDiary(Array.from({ length: 70 }, (_, index) => buildDiaryEntry({ id: `${index}` })));

  fireEvent(screen.getByTestId('diary-list'), 'endReached');
  await waitForIdle();

  expect(screen.getByTestId('diary-list').props.data).toHaveLength(60);
});

it('shows only the entries of the active child', async () => {
  await renderDiary([SMILE_ENTRY, SIBLING_ENTRY]);

  expect(screen.queryByText('On skis')).toBeNull();
});

it('replaces the entries after a child switch', async () => {
  await renderDiary([SMILE_ENTRY, SIBLING_ENTRY]);

  await switchChild('Emil');

  expect(screen.getByText('On skis')).toBeOnTheScreen();
  expect(screen.queryByText('A real smile')).toBeNull();
});

describe('search', () => {
  it('finds "blåbær" from "BLÅBÆR"', async () => {
    await renderDiary([SMILE_ENTRY, BERRY_ENTRY]);

    await searchDiary('BLÅBÆR');

    expect(screen.getByText('Jul')).toBeOnTheScreen();
    expect(screen.queryByText('A real smile')).toBeNull();
  });

  it('names the text that matched nothing', async () => {
    await renderDiary([SMILE_ENTRY]);

    await searchDiary('tractor');

    expect(screen.getByText(/^Nothing in Nora’s diary matches “tractor”/)).toBeOnTheScreen();
  });

  it('shows every entry again when it is closed', async () => {
    await renderDiary([SMILE_ENTRY]);
    await searchDiary('tractor');

    await pressButton('Close search');

    expect(screen.getByText('A real smile')).toBeOnTheScreen();
  });
});

describe('after a failed read', () => {
  async function renderFailedRead() {
    const { failDatabaseReads } = await renderDiary([SMILE_ENTRY, SIBLING_ENTRY]);
    const restoreReads = failDatabaseReads();
    await switchChild('Emil');
    restoreReads();
  }

  it('shows an error, and neither the empty state nor the previous child', async () => {
    await renderFailedRead();

    expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();
    expect(screen.queryByText(/story starts here|A real smile/)).toBeNull();
  });

  it('loads the entries on a retry', async () => {
    await renderFailedRead();

    await pressButton('Try again');

    expect(screen.getByText('On skis')).toBeOnTheScreen();
  });
});

it('opens the export for the active child', async () => {
  await renderDiary([SMILE_ENTRY]);

  await pressButton('Export as PDF');

  expect(screen.getByRole('button', { name: 'Preview' })).toBeEnabled();
});
