import { shallowEqual } from 'react-redux';

/**
 * Compare-and-swap for one log row: replaces `before` with `after`, where null means no row.
 * Returns false and writes nothing if the stored row is no longer `before`. Undo is the same call
 * with the two swapped, so it cannot overwrite a later change.
 */
export function applyLogChange(database, { getLog, upsertLog, deleteLog }, { before, after }) {
  const { id } = before ?? after;

  return database.runTransaction(async (transaction) => {
    if (!shallowEqual(await getLog(transaction, id), before)) {
      return false;
    }
    await (after ? upsertLog(transaction, after) : deleteLog(transaction, id));
    return true;
  });
}
