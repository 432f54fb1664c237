import { deleteChild, listChildren } from '../database/childRepository';
import { insertPendingDeletion } from '../database/pendingDeletionRepository';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { logError } from '../utils/logError';
import { api } from './api';
import { completePendingDeletions } from './completePendingDeletions';
import { settingsChanged } from './settingsSlice';

async function deleteChildRows(transaction, childId) {
  await deleteChild(transaction, childId);
  await insertPendingDeletion(transaction, { kind: 'child', target: childId });
}

/**
 * Rejects if nothing was deleted. Resolves to false if the rows are gone but some files remain,
 * in which case the next start deletes them.
 */
export function deleteChildData(childId) {
  return async (dispatch, getState, dependencies) => {
    await dependencies.database.runTransaction((transaction) =>
      deleteChildRows(transaction, childId),
    );
    const isComplete = await completePendingDeletions(dependencies);
    dispatch(api.util.resetApiState());
    return isComplete;
  };
}

/** Deletes every child and the settings. The result is that of `deleteChildData`. */
export function deleteAllData() {
  return async (dispatch, getState, dependencies) => {
    await dependencies.database.runTransaction(async (transaction) => {
      for (const child of await listChildren(transaction)) {
        await deleteChildRows(transaction, child.id);
      }
      await insertPendingDeletion(transaction, { kind: 'settings' });
    });
    const isComplete = await completePendingDeletions(dependencies);
    // Covers photos that belong to no stored child. It is never queued, because a later retry
    // would delete the photos of a child added in the meantime.
    await dependencies.photoStorage
      .deleteAll()
      .catch((error) => logError('deleteAllPhotos', error));

    dispatch(settingsChanged(DEFAULT_SETTINGS));
    dispatch(api.util.resetApiState());
    return isComplete;
  };
}
