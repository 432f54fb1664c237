import { screen } from '@testing-library/react-native';

import { buildDiaryEntry } from '../../../test/builders/buildDiaryEntry';
import {
  addLibraryPhotos,
  listSavedEntries,
  renderEditForm,
  renderEntry,
  renderNewEntryForm,
} from '../../../test/drivers/diaryDriver';
import {
  advanceTime,
  pickDate,
  pressButton,
  pressRadio,
  typeText,
} from '../../../test/userActions';
import { MS_PER_MINUTE } from '../../constants/time';

it('saves the title, text, date and milestone', async () => {
  const app = await renderNewEntryForm();
  await typeText('Title', ' Sa <mamma> ');
  await typeText('Text', 'Og lo <3\n\nTo ganger');
  await pickDate('Date', '2026-12-24');
  await pressButton(/^Milestone:/);
  await pressRadio(/^First smiles/);

  await pressButton('Save');

  expect(await listSavedEntries(app)).toMatchObject([
    { title: 'Sa <mamma>', body: 'Og lo <3\n\nTo ganger', date: '2026-12-24', milestoneId: 2 },
  ]);
});

it('saves one entry after three fast taps', async () => {
  const app = await renderNewEntryForm();
  await typeText('Title', 'Bath time');

  await pressButton('Save', { tapCount: 3 });

  expect(await listSavedEntries(app)).toHaveLength(1);
});

it('keeps the date on which the form was opened when midnight passes', async () => {
  const app = await renderNewEntryForm({ now: '2027-01-08T23:59' });
  await typeText('Title', 'Still awake');
  await advanceTime(2 * MS_PER_MINUTE);

  await pressButton('Save');

  expect(await listSavedEntries(app)).toMatchObject([{ title: 'Still awake', date: '2027-01-08' }]);
});

describe('a blank entry', () => {
  const MESSAGE = 'Add a title, some text or a photo.';

  it('is refused', async () => {
    await renderNewEntryForm();

    await pressButton('Save');

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  it('loses its error when a photo is added', async () => {
    const app = await renderNewEntryForm();
    await pressButton('Save');

    await addLibraryPhotos(app, 1);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('text limit', () => {
  it('shows no counter far from the limit', async () => {
    await renderNewEntryForm();

    await typeText('Text', 'a'.repeat(4499));

    expect(screen.queryByText(/characters left/)).toBeNull();
  });

  it.each([
    [4500, '500 characters left'],
    [5001, '1 character too many'],
  ])('counts %i emoji as "%s"', async (length, expectedText) => {
    await renderNewEntryForm();

    await typeText('Text', '👶'.repeat(length));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('refuses a longer pasted text without cutting it', async () => {
    await renderNewEntryForm();
    await typeText('Text', 'a'.repeat(6000));

    await pressButton('Save');

    expect(screen.getByText(/^Shorten the text to 5,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Text').props.value).toHaveLength(6000);
    expect(screen.getByLabelText('Text')).not.toHaveProp('maxLength');
  });
});

describe('after a failed save', () => {
  async function renderFailedSave() {
    const app = await renderNewEntryForm();
    await typeText('Title', 'Bath time');
    await addLibraryPhotos(app, 1);
    const restoreWrites = app.failDatabaseWrites();
    await pressButton('Save');
    restoreWrites();
    return app;
  }

  it('shows a message and keeps the input', async () => {
    await renderFailedSave();

    expect(screen.getByText(/^This could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bath time');
  });

  it('saves the text and the photo on a retry', async () => {
    const app = await renderFailedSave();

    await pressButton('Save');

    expect(await listSavedEntries(app)).toMatchObject([
      { title: 'Bath time', photos: [{ width: 2048 }] },
    ]);
    expect(app.services.photoStorage.listPaths()).toHaveLength(2);
  });
});

describe('editing', () => {
  it('shows the change on the reading screen', async () => {
    await renderEditForm(buildDiaryEntry());
    await typeText('Title', 'Two smiles');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Two smiles' })).toBeOnTheScreen();
  });

  it('reopens on the saved values', async () => {
    await renderEditForm(buildDiaryEntry());
    await typeText('Title', 'Two smiles');
    await pressButton('Save');

    await pressButton('Edit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Two smiles');
  });

  it('unlinks the milestone', async () => {
    const app = await renderEditForm(buildDiaryEntry({ milestoneId: 2 }));
    await pressButton('Milestone: First smiles');
    await pressRadio('No milestone');

    await pressButton('Save');

    expect(await listSavedEntries(app)).toMatchObject([{ milestoneId: null }]);
  });

  it('keeps a stored date that a clock set back has put in the future', async () => {
    const app = await renderEditForm(buildDiaryEntry(), { now: '2027-01-02T12:00' });
    await typeText('Title', 'Two smiles');

    await pressButton('Save');

    expect(await listSavedEntries(app)).toMatchObject([
      { title: 'Two smiles', date: '2027-01-05' },
    ]);
  });

  it('shows an error instead of a blank form when the entry cannot be read', async () => {
    const { failDatabaseReads } = await renderEntry(buildDiaryEntry());
    failDatabaseReads();

    await pressButton('Edit');

    expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).toBeNull();
  });
});
