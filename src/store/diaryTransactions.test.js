import { buildChild } from '../../test/builders/buildChild';
import { buildDiaryEntry, buildDiaryPhoto } from '../../test/builders/buildDiaryEntry';
import { createTestServices } from '../../test/createTestServices';
import { seedDiaryEntries, writePhotoFiles } from '../../test/seeds/seedDiaryEntries';
import { upsertChild } from '../database/childRepository';
import { connectDatabase } from '../database/connectDatabase';
import { getDiaryDraft } from '../database/diaryDraftRepository';
import { getDiaryEntry } from '../database/diaryEntryRepository';
import { completePendingDeletions } from './completePendingDeletions';
import { deleteEntry, discardDraft, saveDraft, saveEntry } from './diaryTransactions';

const SAVED_PATHS = ['nora/saved-thumbnail.jpg', 'nora/saved.jpg'];
const ADDED_PATHS = ['nora/added-thumbnail.jpg', 'nora/added.jpg'];
const ADDED_PHOTO = buildDiaryPhoto({ id: 'added' });

/** An edit that replaces the entry's only photo. */
const DRAFT = {
  entryId: 'entry-1',
  childId: 'nora',
  content: {
    title: 'Edited',
    body: '',
    date: '2027-01-05',
    milestoneId: null,
    photos: [ADDED_PHOTO],
  },
};
const DRAFT_WITHOUT_PHOTOS = { ...DRAFT, content: { ...DRAFT.content, photos: [] } };

const INITIAL_STATE = {
  entryPhotoIds: ['saved'],
  draftPhotoIds: ['added'],
  paths: [...ADDED_PATHS, ...SAVED_PATHS],
};

async function createEditedDiary() {
  const services = await createTestServices();
  const database = await connectDatabase(services.openDatabase);
  await upsertChild(database, buildChild());
  await seedDiaryEntries({ database, services }, [
    buildDiaryEntry({ photos: [buildDiaryPhoto({ id: 'saved' })] }),
  ]);
  await writePhotoFiles(services, ADDED_PHOTO);
  const dependencies = { ...services, database };
  await saveDraft(DRAFT, dependencies);
  return dependencies;
}

async function readState({ database, photoStorage }) {
  const entry = await getDiaryEntry(database, 'entry-1');
  const draft = await getDiaryDraft(database, 'entry-1');
  return {
    entryPhotoIds: entry && entry.photos.map((photo) => photo.id),
    draftPhotoIds: draft && draft.content.photos.map((photo) => photo.id),
    paths: photoStorage.listPaths(),
  };
}

/** Runs every statement of the next transaction, then rolls it back, as a kill before COMMIT does. */
async function failNextCommit({ openDatabase }) {
  const connection = await openDatabase();
  const { withTransactionAsync } = connection;
  jest.spyOn(connection, 'withTransactionAsync').mockImplementationOnce((callback) =>
    withTransactionAsync(async () => {
      await callback();
      throw new Error('database or disk is full');
    }),
  );
}

describe.each([
  {
    name: 'saveEntry',
    runOperation: (dependencies) => saveEntry(DRAFT, dependencies),
    expectedState: { entryPhotoIds: ['added'], draftPhotoIds: null, paths: ADDED_PATHS },
  },
  {
    name: 'saveDraft',
    runOperation: (dependencies) => saveDraft(DRAFT_WITHOUT_PHOTOS, dependencies),
    expectedState: { entryPhotoIds: ['saved'], draftPhotoIds: [], paths: SAVED_PATHS },
  },
  {
    name: 'discardDraft',
    runOperation: (dependencies) => discardDraft(DRAFT, dependencies),
    expectedState: { entryPhotoIds: ['saved'], draftPhotoIds: null, paths: SAVED_PATHS },
  },
  {
    name: 'deleteEntry',
    runOperation: (dependencies) => deleteEntry('entry-1', dependencies),
    expectedState: { entryPhotoIds: null, draftPhotoIds: null, paths: [] },
  },
])('$name', ({ runOperation, expectedState }) => {
  it('deletes exactly the files that lose their last reference', async () => {
    const dependencies = await createEditedDiary();

    await runOperation(dependencies);

    expect(await readState(dependencies)).toEqual(expectedState);
  });

  it('changes no row and no file if it does not commit', async () => {
    const dependencies = await createEditedDiary();
    await failNextCommit(dependencies);

    await expect(runOperation(dependencies)).rejects.toThrow('disk is full');
    await completePendingDeletions(dependencies);

    expect(await readState(dependencies)).toEqual(INITIAL_STATE);
  });

  it('leaves the files that it could not delete to the next start', async () => {
    const dependencies = await createEditedDiary();
    const deleteFileSpy = jest.spyOn(dependencies.photoStorage, 'deleteFile');
    deleteFileSpy.mockRejectedValue(new Error('I/O error'));
    await runOperation(dependencies);
    deleteFileSpy.mockRestore();

    await completePendingDeletions(dependencies);

    expect(await readState(dependencies)).toEqual(expectedState);
  });
});

it('discards a photo that no draft write has recorded', async () => {
  const dependencies = await createEditedDiary();
  const photo = buildDiaryPhoto({ id: 'unrecorded' });
  await writePhotoFiles(dependencies, photo);

  await discardDraft({ ...DRAFT, content: { photos: [photo] } }, dependencies);

  expect(dependencies.photoStorage.listPaths()).toEqual(SAVED_PATHS);
});
