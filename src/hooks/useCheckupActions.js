import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '../context/SnackbarContext';
import {
  buildDoneChange,
  buildReopenChange,
  buildSkipChange,
  buildUndoChanges,
  buildVisitDoneChanges,
} from '../domain/checkupChanges';
import { localizeText } from '../i18n/i18n';
import { useUpdateCheckupRecordsMutation } from '../store/checkupEndpoints';
import { useQuickAction } from './useQuickAction';

/** Returns `saveChanges(changes)` for the records of `child`. It rejects if the write fails. */
export function useSaveCheckupChanges(child) {
  const [updateRecords] = useUpdateCheckupRecordsMutation();

  return (changes) => updateRecords({ childId: child.id, changes }).unwrap();
}

/** Returns the one-tap actions on the visits of `child`. Each confirms with an Undo snackbar. */
export function useCheckupActions(child) {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const saveChanges = useSaveCheckupChanges(child);

  const applyChanges = useQuickAction(async (items, changes, message) => {
    await saveChanges(changes);
    showSnackbar(message, { onUndo: () => saveChanges(buildUndoChanges(items, changes)) });
  });
  const formatMessage = (key, { label }) =>
    t(key, { name: child.name, label: localizeText(label) });

  return {
    markItemDone(item, doneDate) {
      const message = formatMessage('health.marked.done', item);
      applyChanges([item], [buildDoneChange(item, doneDate)], message);
    },
    reopenItem(item) {
      applyChanges([item], [buildReopenChange(item)], formatMessage('health.marked.open', item));
    },
    markVisitDone(visit, doneDate) {
      const changes = buildVisitDoneChanges(visit, doneDate);
      applyChanges(visit.items, changes, formatMessage('health.marked.done', visit));
    },
    /** The doses stay open, because a visit that was not held does not cancel its vaccines. */
    skipVisit(visit) {
      const message = formatMessage('health.marked.skipped', visit);
      applyChanges(visit.items, [buildSkipChange(visit)], message);
    },
    markEarlierVisitsDone(visits) {
      const items = visits.flatMap((visit) => visit.items);
      const changes = visits.flatMap((visit) => buildVisitDoneChanges(visit, visit.date));
      applyChanges(items, changes, t('health.marked.earlier', { name: child.name }));
    },
  };
}
