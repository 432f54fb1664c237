import { screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../../../test/builders/buildChild';
import { buildDiaryPhoto } from '../../../test/builders/buildDiaryEntry';
import { listEmptyTableNames, readAllTables } from '../../../test/helpers/readAllTables';
import { renderApp } from '../../../test/renderApp';
import { seedChildRecords } from '../../../test/seeds/seedChildRecords';
import { writePhotoFiles } from '../../../test/seeds/seedDiaryEntries';
import { pressButton, pressTab, typeText } from '../../../test/userActions';

let app;

beforeEach(async () => {
  app = await renderApp({
    children: [buildChild(), buildSibling()],
    settings: { activeChildId: 'nora', milestoneReminders: true, checkupReminders: true },
    async seed(storage) {
      await seedChildRecords(storage, buildChild());
      await seedChildRecords(storage, buildSibling());
      await storage.services.reminderScheduler.requestPermission();
    },
  });
});

async function listRows() {
  return Object.values(await readAllTables(app.database)).flat();
}

function filterByChild(items, childName) {
  return items.filter((item) =>
    JSON.stringify(item).toLowerCase().includes(childName.toLowerCase()),
  );
}

async function openChildDeletion(name, typedName = name) {
  await pressTab('Settings');
  await pressButton(new RegExp(`^${name}, Born`));
  await pressButton(`Delete ${name}`);
  await typeText(`Type “${name}” to confirm`, typedName);
}

async function openDeleteAll() {
  await pressTab('Settings');
  await pressButton('Delete all data');
}

it('the test data covers every table that holds records', async () => {
  expect(await listEmptyTableNames(app.database)).toEqual(['pendingDeletions']);
});

describe.each([
  ['deleting a child', () => openChildDeletion('Nora'), 'Delete for good'],
  ['deleting all data', openDeleteAll, 'Delete everything'],
])('%s', (title, openConfirmation, confirmLabel) => {
  beforeEach(() => openConfirmation());

  it.each([
    ['row', listRows],
    ['photo file', () => app.services.photoStorage.listPaths()],
    ['scheduled reminder', () => app.services.reminderScheduler.listScheduled()],
  ])('leaves no %s of the child', async (itemName, listItems) => {
    expect(filterByChild(await listItems(), 'Nora')).not.toEqual([]);

    await pressButton(confirmLabel, { tapCount: 3 });

    expect(filterByChild(await listItems(), 'Nora')).toEqual([]);
  });

  it('leaves no text of the child in the database file', async () => {
    await pressButton(confirmLabel);

    const connection = await app.services.openDatabase();
    expect(connection.exportFileBytes().toString('latin1').match(/nora/gi)).toBeNull();
  });

  // The in-memory database has no write-ahead log whose bytes could be read.
  it('rewrites the database file, then empties the write-ahead log', async () => {
    const connection = await app.services.openDatabase();
    const statements = [];
    for (const methodName of ['runAsync', 'getFirstAsync']) {
      const method = connection[methodName];
      connection[methodName] = (sql, parameters) => {
        statements.push(sql);
        return method(sql, parameters);
      };
    }

    await pressButton(confirmLabel);

    expect(statements.join(';')).toMatch(/DELETE FROM children.*VACUUM.*checkpoint\(TRUNCATE\)/s);
  });

  it('dismisses delivered reminders', async () => {
    app.services.reminderScheduler.advanceClockTo(new Date('2027-01-27T10:00'));

    await pressButton(confirmLabel);

    expect(app.services.reminderScheduler.listDelivered()).toEqual([]);
  });

  it('deletes exported PDFs', async () => {
    await app.services.pdfExporter.createPdf('<head></head>', 'Nora.pdf');

    await pressButton(confirmLabel);

    expect(app.services.pdfExporter.listExports()).toEqual([]);
  });

  it('clears the picker cache', async () => {
    app.services.photoPicker.queuePhotos([{ width: 800, height: 600 }]);
    await app.services.photoPicker.pickFromLibrary(1);

    await pressButton(confirmLabel);

    expect(app.services.photoStorage.listSourceUris()).toEqual([]);
  });

  it('deletes no photo if the database write fails', async () => {
    app.failDatabaseWrites();

    await pressButton(confirmLabel);

    expect(screen.getByRole('alert')).toHaveTextContent('That did not work. Please try again.');
    expect(app.services.photoStorage.listPaths()).toHaveLength(8);
  });

  it('succeeds on a retry after a failed database write', async () => {
    const restoreWrites = app.failDatabaseWrites();
    await pressButton(confirmLabel);
    restoreWrites();

    await pressButton(confirmLabel);

    expect(filterByChild(await listRows(), 'Nora')).toEqual([]);
  });

  describe('when a file cannot be deleted', () => {
    beforeEach(async () => {
      jest
        .spyOn(app.services.photoStorage, 'deleteDirectory')
        .mockRejectedValueOnce(new Error('Simulated failure'));
      await pressButton(confirmLabel);
    });

    it('says that files remain', () => {
      expect(screen.getByText(/^Deleted, except for some files/)).toBeOnTheScreen();
    });

    it('deletes them by the next start', async () => {
      await app.restartApp();

      expect(filterByChild(app.services.photoStorage.listPaths(), 'Nora')).toEqual([]);
    });
  });
});

describe('deleting one of two children', () => {
  it.each([
    ['rows', listRows],
    ['photo files', () => app.services.photoStorage.listPaths()],
    ['reminders', () => app.services.reminderScheduler.listScheduled()],
  ])('keeps the %s of the sibling', async (itemName, listItems) => {
    const siblingItems = filterByChild(await listItems(), 'Emil');
    await openChildDeletion('Nora');

    await pressButton('Delete for good');

    expect(await listItems()).toEqual(siblingItems);
  });

  it('selects the sibling, although the timer of the deleted child was running', async () => {
    await openChildDeletion('Nora', ' nora ');

    await pressButton('Delete for good');

    expect(screen.getByText('Emil is')).toBeOnTheScreen();
  });

  it('closes the edit form below without asking about its changes', async () => {
    await pressTab('Settings');
    await pressButton(/^Nora, Born/);
    await typeText('Name', 'Nora Marie');
    await pressButton('Delete Nora');
    await typeText('Type “Nora” to confirm', 'Nora');

    await pressButton('Delete for good');

    expect(screen.getByText('Emil is')).toBeOnTheScreen();
  });

  it('is refused when another name is typed', async () => {
    await openChildDeletion('Nora', 'Emil');

    await pressButton('Delete for good');

    expect(screen.getByRole('alert')).toHaveTextContent('The name does not match. Type “Nora”.');
  });
});

it('deleting the last child returns to the first run', async () => {
  await openChildDeletion('Nora');
  await pressButton('Delete for good');
  await openChildDeletion('Emil');

  await pressButton('Delete for good');

  expect(screen.getByText('Welcome to Varde')).toBeOnTheScreen();
});

it('clears the settings on the next start if deleting all data could not', async () => {
  jest
    .spyOn(app.services.settingsStorage, 'clear')
    .mockRejectedValueOnce(new Error('Simulated failure'));
  await openDeleteAll();
  await pressButton('Delete everything');

  await app.restartApp();

  expect(await app.services.settingsStorage.read()).toBeNull();
});

describe('after deleting all data', () => {
  beforeEach(async () => {
    await writePhotoFiles(app.services, buildDiaryPhoto({ childId: 'unknown' }));
    await openDeleteAll();
    await pressButton('Delete everything');
  });

  it('the first run shows', () => {
    expect(screen.getByText('Welcome to Varde')).toBeOnTheScreen();
  });

  it('every table is empty', async () => {
    expect(await listRows()).toEqual([]);
  });

  it('no photo remains, even one without a child', () => {
    expect(app.services.photoStorage.listPaths()).toEqual([]);
  });

  it('no settings are stored', async () => {
    expect(await app.services.settingsStorage.read()).toBeNull();
  });
});
