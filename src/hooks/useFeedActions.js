import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../constants/routes';
import { useServices } from '../context/ServicesContext';
import { finishFeed, isStaleFeedTimer } from '../domain/feedLog';
import { formatDuration } from '../i18n/formatDuration';
import { formatFeedQuantities } from '../i18n/formatLog';
import { useChangeFeedLogMutation } from '../store/feedEndpoints';
import { joinWithDot } from '../utils/text';
import { useUndoableLogChange } from './useUndoableLogChange';

const EMPTY_FIELDS = { durationMin: null, amountMl: null, note: null, isRunning: false };

/** The one-tap feed actions for `child`. Each write names the child and offers Undo. */
export function useFeedActions(child) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const [changeFeedLog] = useChangeFeedLogMutation();
  const { applyChange, isRepeatedTap } = useUndoableLogChange(changeFeedLog);
  const { id: childId, name } = child;

  function openForm(parameters) {
    navigation.navigate(ROUTES.feedForm, { childId, ...parameters });
  }

  function insertFeed(fields, message) {
    const after = { id: createId(), childId, start: Date.now(), ...EMPTY_FIELDS, ...fields };
    applyChange({ before: null, after }, message);
  }

  function logBottle(amountMl) {
    insertFeed(
      { kind: 'bottle', amountMl },
      joinWithDot([t('food.bottleSaved', { name }), formatFeedQuantities({ amountMl })]),
    );
  }

  function startTimer(kind) {
    insertFeed({ kind, isRunning: true }, t('food.started', { name }));
  }

  function switchSide(runningLog) {
    const after = { ...runningLog, kind: 'breast_both' };
    applyChange({ before: runningLog, after }, t('food.switched', { name }));
  }

  function stopTimer(runningLog) {
    const now = Date.now();
    if (isStaleFeedTimer(runningLog, now)) {
      openForm({ feedLogId: runningLog.id });
      return;
    }
    const after = finishFeed(runningLog, now);
    const duration = formatDuration(after.durationMin);
    applyChange({ before: runningLog, after }, t('food.stopped', { name, duration }));
  }

  return { openForm, logBottle, startTimer, switchSide, stopTimer, isRepeatedTap };
}
