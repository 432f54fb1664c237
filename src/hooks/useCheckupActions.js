import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '../context/SnackbarContext';
import {
  buildDoneChange,
  buildQuestionCopyChanges,
  buildReopenChange,
  buildSkipChange,
  buildUndoChanges,
  buildVisitDoneChanges,
} from '../domain/checkupChanges';
import { isOpen } from '../domain/visits';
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
    /** The doses stay open, and the questions are copied to `nextVisit`, if there is one. */
    skipVisit(visit, nextVisit) {
      const message = formatMessage('health.marked.skipped', visit);
      const copyChanges = nextVisit ? buildQuestionCopyChanges(visit, nextVisit) : [];
      const items = [visit, nextVisit].filter(Boolean);
      applyChanges(items, [buildSkipChange(visit), ...copyChanges], message);
    },
    markEarlierVisitsDone(visits) {
      const items = visits.flatMap((visit) => visit.items);
      const changes = visits
        .filter(isOpen)
        .flatMap((visit) => buildVisitDoneChanges(visit, visit.date));
      applyChanges(items, changes, t('health.marked.earlier', { name: child.name }));
    },
  };
}
