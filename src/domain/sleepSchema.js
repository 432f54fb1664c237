import { number, object } from 'yup';

import { MS_PER_HOUR } from '../constants/time';
import { trimToNull } from '../utils/text';
import { noteSchema } from './fieldSchemas';
import { createStartSchema, createTimerStateSchema, isInFuture } from './logFieldSchemas';
import { floorToMinute } from './logTime';
import { finishSleep, isStaleSleepTimer, MAX_SLEEP_MS } from './sleepLog';

const DEFAULT_SLEEP_MS = MS_PER_HOUR;

/**
 * `storedLog` is null for a new sleep. While `isRunning` is true, `end` is ignored.
 * A stale timer opens stopped at `now`, which is invalid until the user corrects it.
 */
export function getSleepFormValues({ childId, storedLog, now }) {
  const end = floorToMinute(now);
  if (!storedLog) {
    return { id: null, childId, start: end - DEFAULT_SLEEP_MS, end, isRunning: false, note: '' };
  }
  return {
    ...storedLog,
    end: storedLog.end ?? end,
    isRunning: storedLog.end === null && !isStaleSleepTimer(storedLog, now),
    note: storedLog.note ?? '',
  };
}

export function toSleepLog({ id, childId, start, end, isRunning, note }) {
  const runningLog = { id, childId, start, end: null, note: trimToNull(note) };
  return isRunning ? runningLog : finishSleep(runningLog, end);
}

/** Returns the translation key of what is wrong with the duration, or null. */
export function getSleepDurationError({ start, end }) {
  if (end <= start) {
    return 'sleep.errors.endBeforeStart';
  }
  return end - start > MAX_SLEEP_MS ? 'sleep.errors.tooLong' : null;
}

function createEndSchema({ storedLog, now }) {
  return number().test('interval', (end, { parent: { start, isRunning }, createError }) => {
    if (isRunning) {
      return true;
    }
    if (isInFuture(end, { now, storedInstant: storedLog?.end })) {
      return createError({ message: 'log.errors.timeInFuture' });
    }
    const message = getSleepDurationError({ start, end });
    return !message || createError({ message });
  });
}

export function createSleepSchema({ children, runningLogs, storedLog, now }) {
  return object({
    isRunning: createTimerStateSchema(runningLogs),
    start: createStartSchema({ children, storedLog, now }).test(
      'maxElapsed',
      'sleep.errors.tooLong',
      (start, { parent }) => !parent.isRunning || now - start <= MAX_SLEEP_MS,
    ),
    end: createEndSchema({ storedLog, now }),
    note: noteSchema,
  });
}
