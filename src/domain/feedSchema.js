import { object, string } from 'yup';

import { MS_PER_MINUTE } from '../constants/time';
import { parseWholeNumber } from '../utils/parseDecimal';
import { trimToNull } from '../utils/text';
import {
  AMOUNT_RANGE_ML,
  DURATION_RANGE_MIN,
  finishFeed,
  getFeedType,
  isStaleFeedTimer,
  suggestBreastKind,
} from './feedLog';
import { noteSchema } from './fieldSchemas';
import { createStartSchema, createTimerStateSchema } from './logFieldSchemas';

/** A new feed repeats the last one: its type, the other breast and the last amount. */
export function getNewFeedFormValues({ childId, kind, status, now }) {
  return {
    id: null,
    childId,
    type: getFeedType(kind ?? status.lastLog?.kind ?? 'breast_l'),
    breastKind: suggestBreastKind(status.lastBreastKind) ?? status.lastBreastKind ?? 'breast_l',
    start: now,
    durationText: '',
    amountText: String(status.recentAmountsMl[0] ?? ''),
    isRunning: false,
    timerStoppedAt: null,
    note: '',
  };
}

/** A stale timer opens stopped, with a blank duration. */
export function getStoredFeedFormValues(storedLog, now) {
  const { id, childId, kind, start, durationMin, amountMl, note } = storedLog;
  const type = getFeedType(kind);
  return {
    id,
    childId,
    type,
    breastKind: type === 'breast' ? kind : 'breast_l',
    start,
    durationText: String(durationMin ?? ''),
    amountText: String(amountMl ?? ''),
    isRunning: storedLog.isRunning && !isStaleFeedTimer(storedLog, now),
    timerStoppedAt: null,
    note: note ?? '',
  };
}

function hasDurationField({ type, isRunning }) {
  return type === 'breast' && !isRunning;
}

function hasAmountField({ type }) {
  return type === 'bottle';
}

export function toFeedLog(values) {
  const { id, childId, type, breastKind, start, isRunning } = values;
  return {
    id,
    childId,
    kind: type === 'breast' ? breastKind : type,
    start,
    durationMin: hasDurationField(values) ? parseWholeNumber(values.durationText) : null,
    amountMl: hasAmountField(values) ? parseWholeNumber(values.amountText) : null,
    note: trimToNull(values.note),
    isRunning,
  };
}

/** Returns the changes for a new `start`. A duration that the timer measured follows it. */
export function getFeedStartChanges(values, start) {
  const measureDuration = (from) =>
    String(finishFeed({ start: from }, values.timerStoppedAt).durationMin);
  const isMeasured =
    values.timerStoppedAt !== null && values.durationText === measureDuration(values.start);
  return isMeasured ? { start, durationText: measureDuration(start) } : { start };
}

/** Returns 0 if the form has no valid duration. */
export function getFeedDurationMs(values) {
  const { durationMin } = toFeedLog(values);
  return isInRange(durationMin, DURATION_RANGE_MIN) ? durationMin * MS_PER_MINUTE : 0;
}

function isInRange(quantity, { min, max }) {
  return quantity >= min && quantity <= max;
}

/** An optional whole number. It is checked only while `hasField(values)` shows it. */
function createQuantitySchema(range, hasField, errorKey) {
  return string().test('range', errorKey, (text, { parent }) => {
    const quantity = hasField(parent) ? parseWholeNumber(text) : null;
    return quantity === null || isInRange(quantity, range);
  });
}

export function createFeedSchema({ children, runningLogs, storedLog, now }) {
  return object({
    isRunning: createTimerStateSchema(runningLogs),
    durationText: createQuantitySchema(
      DURATION_RANGE_MIN,
      hasDurationField,
      'food.errors.duration',
    ),
    amountText: createQuantitySchema(AMOUNT_RANGE_ML, hasAmountField, 'food.errors.amount'),
    start: createStartSchema({ children, storedLog, now }).test(
      'maxElapsed',
      'food.errors.timerTooLong',
      (start, { parent }) => !isStaleFeedTimer(parent, now),
    ),
    note: noteSchema,
  });
}
