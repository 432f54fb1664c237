import { eraseDeletedRows } from '../database/eraseDeletedRows';
import { deletePendingDeletion, listPendingDeletions } from '../database/pendingDeletionRepository';
import { logError } from '../utils/logError';
import { clearPhotoCaches } from './clearPhotoCaches';

/** Returns the steps of a pending deletion. Each is idempotent and independent of the others. */
function listDeletionSteps({ kind, target }, dependencies) {
  const { database, photoStorage, pdfExporter, reminderScheduler, settingsStorage } = dependencies;
  const deleteCopySteps = [
    () => clearPhotoCaches(dependencies),
    () => pdfExporter.deleteExports(),
    () => reminderScheduler.dismissDelivered(),
    () => eraseDeletedRows(database),
  ];
  const stepsByKind = {
    photoFile: [() => photoStorage.deleteFile(target)],
    child: [() => photoStorage.deleteDirectory(target), ...deleteCopySteps],
    settings: [() => settingsStorage.clear()],
  };
  return stepsByKind[kind];
}

async function completeDeletion(deletion, dependencies) {
  const steps = listDeletionSteps(deletion, dependencies);
  const results = await Promise.allSettled(steps.map((runStep) => runStep()));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    logError(`Pending deletion of kind ${deletion.kind}`, failure.reason);
    return false;
  }
  await deletePendingDeletion(dependencies.database, deletion);
  return true;
}

/**
 * Does the work outside the database that committed deletions have queued, and resolves to whether
 * all of it succeeded. Never rejects: what fails stays queued for the next call or the next start.
 */
export async function completePendingDeletions(dependencies) {
  try {
    const results = [];
    for (const deletion of await listPendingDeletions(dependencies.database)) {
      results.push(await completeDeletion(deletion, dependencies));
    }
    return results.every(Boolean);
  } catch (error) {
    logError('completePendingDeletions', error);
    return false;
  }
}
