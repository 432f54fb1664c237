import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../constants/routes';
import { useServices } from '../context/ServicesContext';
import { countMinutesBetween } from '../domain/logTime';
import { finishSleep, isStaleSleepTimer } from '../domain/sleepLog';
import { formatTime } from '../i18n/formatDate';
import { formatDuration } from '../i18n/formatDuration';
import { useChangeSleepLogMutation } from '../store/sleepEndpoints';
import { useUndoableLogChange } from './useUndoableLogChange';

/** The one-tap sleep actions for `child`. Each write names the child and offers Undo. */
export function useSleepActions(child) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const [changeSleepLog] = useChangeSleepLogMutation();
  const { applyChange } = useUndoableLogChange(changeSleepLog);
  const { id: childId, name } = child;

  function openForm(parameters) {
    navigation.navigate(ROUTES.sleepForm, { childId, ...parameters });
  }

  function startTimer() {
    const after = { id: createId(), childId, start: Date.now(), end: null, note: null };
    const time = formatTime(after.start);
    applyChange({ before: null, after }, t('sleep.started', { name, time }));
  }

  function stopTimer(runningLog) {
    const now = Date.now();
    if (isStaleSleepTimer(runningLog, now)) {
      openForm({ sleepLogId: runningLog.id });
      return;
    }
    const after = finishSleep(runningLog, now);
    const duration = formatDuration(countMinutesBetween(after.start, after.end));
    applyChange({ before: runningLog, after }, t('sleep.stopped', { name, duration }));
  }

  return { openForm, startTimer, stopTimer };
}
