/** Every write to an entry or a draft. Each is one transaction, so a kill leaves all or none of it. */
import {
  deleteDiaryDraft,
  getDiaryDraft,
  upsertDiaryDraft,
} from '../database/diaryDraftRepository';
import {
  deleteDiaryEntry,
  getDiaryEntry,
  upsertDiaryEntry,
} from '../database/diaryEntryRepository';
import { insertPendingDeletion } from '../database/pendingDeletionRepository';
import { listPhotoPaths, listSourceUris } from '../domain/diaryPhoto';
import { logError } from '../utils/logError';
import { completePendingDeletions } from './completePendingDeletions';

async function listReferencedPhotos(database, entryId) {
  const entry = await getDiaryEntry(database, entryId);
  const draft = await getDiaryDraft(database, entryId);
  return [...(entry?.photos ?? []), ...(draft?.content.photos ?? [])];
}

function listRemovedItems(oldItems, newItems) {
  return oldItems.filter((item) => !newItems.includes(item));
}

/**
 * Runs `applyChange(transaction)`, then deletes the files to which it removed the last reference.
 * `formPhotos` count as referenced beforehand, because a failed draft write leaves them unrecorded.
 */
async function commitChange(dependencies, { entryId, formPhotos = [] }, applyChange) {
  const { database, photoStorage } = dependencies;
  const removed = await database.runTransaction(async (transaction) => {
    const oldPhotos = [...(await listReferencedPhotos(transaction, entryId)), ...formPhotos];
    await applyChange(transaction);
    const newPhotos = await listReferencedPhotos(transaction, entryId);

    const paths = listRemovedItems(listPhotoPaths(oldPhotos), listPhotoPaths(newPhotos));
    for (const path of paths) {
      await insertPendingDeletion(transaction, { kind: 'photoFile', target: path });
    }
    const sourceUris = listRemovedItems(listSourceUris(oldPhotos), listSourceUris(newPhotos));
    return { paths, sourceUris };
  });

  // The change is committed, so neither step may reject. The next start repeats what fails.
  if (removed.paths.length > 0) {
    await completePendingDeletions(dependencies);
  }
  for (const sourceUri of removed.sourceUris) {
    await photoStorage.deleteSource(sourceUri).catch((error) => logError('deleteSource', error));
  }
}

/** `draft` is `{ entryId, childId, content }`, here and below. */
export function saveDraft(draft, dependencies) {
  return commitChange(dependencies, { entryId: draft.entryId }, (transaction) =>
    upsertDiaryDraft(transaction, { ...draft, updatedAt: Date.now() }),
  );
}

/** Leaves the saved entry, if there is one, and its photos untouched. */
export function discardDraft({ entryId, content }, dependencies) {
  return commitChange(dependencies, { entryId, formPhotos: content.photos }, (transaction) =>
    deleteDiaryDraft(transaction, entryId),
  );
}

/** Stores the validated `content` as the entry and deletes its draft. */
export function saveEntry({ entryId, childId, content }, dependencies) {
  const now = Date.now();
  const entry = { ...content, id: entryId, childId, createdAt: now, updatedAt: now };

  return commitChange(dependencies, { entryId }, async (transaction) => {
    await upsertDiaryEntry(transaction, entry);
    await deleteDiaryDraft(transaction, entryId);
  });
}

export function deleteEntry(entryId, dependencies) {
  return commitChange(dependencies, { entryId }, async (transaction) => {
    await deleteDiaryEntry(transaction, entryId);
    await deleteDiaryDraft(transaction, entryId);
  });
}
