/** Field rules that the sleep and feed forms share. Each error message is a translation key. */
import { boolean, number } from 'yup';

import { getEarliestDate, toCalendarDate } from '../utils/calendarDate';

/** Travel across time zones can put `birthDate` after `today`; logging must still work. */
export function getMinLogDate(birthDate, today) {
  return getEarliestDate([birthDate, today]);
}

/** A clock set back can put `storedInstant` after `now`; it remains valid. */
export function isInFuture(instant, { now, storedInstant }) {
  return instant > Math.max(now, storedInstant ?? now);
}

/** An instant from the birth date of the child in the field `childId` until `now`. */
export function createStartSchema({ children, storedLog, now }) {
  return number()
    .required()
    .test('minDate', 'errors.dateBeforeBirth', (start, { parent: { childId } }) => {
      const { birthDate } = children.find((child) => child.id === childId);
      const isUnchanged = start === storedLog?.start && childId === storedLog.childId;
      return isUnchanged || toCalendarDate(start) >= getMinLogDate(birthDate, toCalendarDate(now));
    })
    .test(
      'maxInstant',
      'log.errors.timeInFuture',
      (start) => !isInFuture(start, { now, storedInstant: storedLog?.start }),
    );
}

/** A child has at most one running timer of a kind; `runningLogs` are those of all children. */
export function createTimerStateSchema(runningLogs) {
  const hasOtherTimer = ({ id, childId }) =>
    runningLogs.some((runningLog) => runningLog.childId === childId && runningLog.id !== id);

  return boolean().test(
    'singleTimer',
    'log.errors.timerConflict',
    (isRunning, { parent }) => !isRunning || !hasOtherTimer(parent),
  );
}
