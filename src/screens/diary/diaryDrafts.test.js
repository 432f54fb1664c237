import { screen } from '@testing-library/react-native';

import { buildDiaryEntry, buildDiaryPhoto } from '../../../test/builders/buildDiaryEntry';
import {
  addLibraryPhotos,
  listSavedEntries,
  renderEditForm,
  renderNewEntryForm,
  restartIntoDraft,
} from '../../../test/drivers/diaryDriver';
import { suspendNextCall } from '../../../test/helpers/suspendNextCall';
import { pressButton, pressTab, switchChild, typeText } from '../../../test/userActions';
import { listDiaryDrafts } from '../../database/diaryDraftRepository';

const queryDraftButton = () => screen.queryByRole('button', { name: /^Continue your draft/ });

async function renderTypedForm() {
  const app = await renderNewEntryForm();
  await typeText('Text', 'She rolled over');
  return app;
}

async function leaveForm(buttonLabel) {
  await pressButton('Back');
  await pressButton(buttonLabel);
}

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

it('ignores a draft write that was queued behind the save', async () => {
  const { database, services } = await renderTypedForm();
  const resumeSave = suspendNextCall(await services.openDatabase(), 'runAsync');
  await pressButton('Save');
  await typeText('Text', 'She rolled over ');

  await resumeSave();

  expect(await listDiaryDrafts(database)).toEqual([]);
});

describe('while a draft write is slow', () => {
  async function typeDuringWrite(texts) {
    const { database, services } = await renderNewEntryForm();
    const connection = await services.openDatabase();
    const transactionSpy = jest.spyOn(connection, 'withTransactionAsync');
    const resumeWrite = suspendNextCall(connection, 'runAsync');
    for (const text of texts) {
      await typeText('Text', text);
    }
    await resumeWrite();
    return { database, transactionSpy };
  }

  it('stores all further keystrokes in one write', async () => {
    const { transactionSpy } = await typeDuringWrite(['B', 'Ba', 'Bat', 'Bath']);

    expect(transactionSpy).toHaveBeenCalledTimes(2);
  });

  it.each([[['B', 'Ba', 'Bath']], [['S', 'Sw', '', 'Bath']]])(
    'stores the last of %j',
    async (texts) => {
      const { database } = await typeDuringWrite(texts);

      expect(await listDiaryDrafts(database)).toMatchObject([{ content: { body: 'Bath' } }]);
    },
  );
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

it('offers to load the drafts again after a failed read', async () => {
  const { restartApp, failDatabaseReads } = await renderTypedForm();
  await restartApp();
  const restoreReads = failDatabaseReads();
  await pressTab('Diary');
  restoreReads();

  await pressButton('Load drafts again');

  expect(queryDraftButton()).toBeOnTheScreen();
});

describe('before the list of drafts has been read again', () => {
  async function renderFormWithSuspendedRefetch() {
    const { services } = await renderTypedForm();
    const connection = await services.openDatabase();
    const { getAllAsync } = connection;
    connection.getAllAsync = (sql, parameters) =>
      sql.includes('diaryDrafts') ? new Promise(() => {}) : getAllAsync(sql, parameters);
  }

  it('does not offer a saved draft', async () => {
    await renderFormWithSuspendedRefetch();

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Diary' })).toBeOnTheScreen();
    expect(queryDraftButton()).toBeNull();
  });

  it('does not offer a discarded draft', async () => {
    await renderFormWithSuspendedRefetch();

    await leaveForm('Discard');

    expect(screen.getByRole('heading', { name: 'Diary' })).toBeOnTheScreen();
    expect(queryDraftButton()).toBeNull();
  });
});

describe('while writes fail', () => {
  const WARNING = /^The draft could not be stored/;

  async function renderFailedDraftWrite() {
    const { failDatabaseWrites } = await renderTypedForm();
    const restoreWrites = failDatabaseWrites();
    await typeText('Text', 'She rolled over twice');
    return restoreWrites;
  }

  it('warns that the draft is not stored', async () => {
    await renderFailedDraftWrite();

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('removes the warning after a successful write', async () => {
    const restoreWrites = await renderFailedDraftWrite();
    restoreWrites();

    await typeText('Text', 'She rolled over twice!');

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it.each(['Finish later', 'Discard'])('reports that "%s" failed', async (buttonLabel) => {
    await renderFailedDraftWrite();

    await leaveForm(buttonLabel);

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
  });

  it.each(['Finish later', 'Discard'])('keeps the text after "%s" failed', async (buttonLabel) => {
    await renderFailedDraftWrite();

    await leaveForm(buttonLabel);
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('She rolled over twice');
  });
});
