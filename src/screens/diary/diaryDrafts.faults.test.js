import { screen } from '@testing-library/react-native';

import {
  leaveForm,
  queryDraftButton,
  renderNewEntryForm,
  renderTypedForm,
} from '../../../test/drivers/diaryDriver';
import { suspendNextCall } from '../../../test/helpers/suspendNextCall';
import { pressButton, pressTab, typeText } from '../../../test/userActions';
import { listDiaryDrafts } from '../../database/diaryDraftRepository';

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
