import { connectDatabase } from '../../src/database/connectDatabase';
import { getDiaryDraft } from '../../src/database/diaryDraftRepository';
import { deleteAllData, deleteChildData } from '../../src/store/deletionThunks';
import { saveEntry } from '../../src/store/diaryTransactions';
import { loadStore } from '../../src/store/loadStore';
import { saveChild } from '../../src/store/saveChild';
import { buildChild, buildSibling } from '../builders/buildChild';
import { readAllTables } from '../helpers/readAllTables';
import { seedChildRecords } from '../seeds/seedChildRecords';
import { listStatesAfterKill } from './listStatesAfterKill';

const INITIAL_STATE = {
  childCount: 2,
  entryCount: 2,
  draftCount: 2,
  photoRowCount: 2,
  photoFileCount: 8,
  hasSettings: true,
};

async function seedTwoChildren(storage) {
  for (const child of [buildChild(), buildSibling()]) {
    await saveChild(storage.database, child, Date.now());
    await seedChildRecords(storage, child);
  }
  await storage.services.settingsStorage.write('{"theme":"dark"}');
}

async function readState({ database, services }) {
  const tables = await readAllTables(database);
  return {
    childCount: tables.children.length,
    entryCount: tables.diaryEntries.length,
    draftCount: tables.diaryDrafts.length,
    photoRowCount: tables.diaryPhotos.length,
    photoFileCount: services.photoStorage.listPaths().length,
    hasSettings: (await services.settingsStorage.read()) !== null,
  };
}

async function saveDraftAsEntry(services) {
  const database = await connectDatabase(services.openDatabase);
  await saveEntry(await getDiaryDraft(database, 'nora-draft'), { ...services, database });
}

async function removePhotoFromEntry(services) {
  const database = await connectDatabase(services.openDatabase);
  const content = { title: 'Edited', body: '', date: '2027-01-05', milestoneId: null, photos: [] };
  await saveEntry({ entryId: 'nora-entry', childId: 'nora', content }, { ...services, database });
}

async function dispatchAfterStart(services, thunk) {
  const store = await loadStore(services);
  await store.dispatch(thunk);
}

it.each([
  ['saving a new entry', saveDraftAsEntry, { entryCount: 3, draftCount: 1, photoRowCount: 3 }],
  ['removing a photo from an entry', removePhotoFromEntry, { photoRowCount: 1, photoFileCount: 6 }],
  [
    'deleting a child',
    (services) => dispatchAfterStart(services, deleteChildData('nora')),
    { childCount: 1, entryCount: 1, draftCount: 1, photoRowCount: 1, photoFileCount: 4 },
  ],
  [
    'deleting all data',
    (services) => dispatchAfterStart(services, deleteAllData()),
    {
      childCount: 0,
      entryCount: 0,
      draftCount: 0,
      photoRowCount: 0,
      photoFileCount: 0,
      hasSettings: false,
    },
  ],
])(
  'a kill at any step of %s leaves all or none of it',
  async (title, runOperation, expectedChanges) => {
    const states = await listStatesAfterKill({ seed: seedTwoChildren, runOperation, readState });

    expect(states).toEqual([INITIAL_STATE, { ...INITIAL_STATE, ...expectedChanges }]);
  },
);

it('a kill at any step of the migration ends with all 11 tables after a restart', async () => {
  const tableCounts = await listStatesAfterKill({
    runOperation: (services) => connectDatabase(services.openDatabase),
    readState: async ({ database }) => Object.keys(await readAllTables(database)).length,
  });

  expect(tableCounts).toEqual([11]);
});
