import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '../context/SnackbarContext';
import { useQuickAction } from './useQuickAction';

/** A write takes less time than a double tap, whose second tap would press Stop instead of Start. */
const REPEATED_TAP_INTERVAL_MS = 1000;

/**
 * `changeLog` triggers a mutation over `applyLogChange`. The returned
 * `applyChange({ before, after }, message)` writes the change and offers Undo.
 * It is ignored while `isRepeatedTap()` is true, shortly after the previous change.
 */
export function useUndoableLogChange(changeLog) {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const changedAtRef = useRef(0);

  function isRepeatedTap() {
    // The difference is negative after the clock has been set back.
    return Math.abs(Date.now() - changedAtRef.current) < REPEATED_TAP_INTERVAL_MS;
  }

  async function writeChange(before, after) {
    const isApplied = await changeLog({ before, after }).unwrap();
    if (!isApplied) {
      showSnackbar(t('log.changedSince'));
    }
    return isApplied;
  }

  const applyChange = useQuickAction(async ({ before, after }, message) => {
    if (!isRepeatedTap() && (await writeChange(before, after))) {
      changedAtRef.current = Date.now();
      showSnackbar(message, { onUndo: () => writeChange(after, before) });
    }
  });

  return { applyChange, isRepeatedTap };
}
