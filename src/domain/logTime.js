import { getHours } from 'date-fns/getHours';
import { getMinutes } from 'date-fns/getMinutes';

import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../constants/time';
import { toCalendarDate, toInstant } from '../utils/calendarDate';

const MAX_ELAPSED_MINUTES = 24 * MINUTES_PER_HOUR;

/** Uses arithmetic, because Date's setters move an instant out of the repeated hour of DST. */
export function floorToMinute(instant) {
  return instant - (instant % MS_PER_MINUTE);
}

/** Keeps the date of `instant` and, if `hours` is unchanged, its side of the repeated hour of DST. */
export function setClockTime(instant, hours, minutes) {
  if (hours === getHours(instant)) {
    return floorToMinute(instant) + (minutes - getMinutes(instant)) * MS_PER_MINUTE;
  }
  return toInstant(toCalendarDate(instant), hours, minutes);
}

/** Ignores seconds, so the result agrees with the two displayed clock times. */
export function countMinutesBetween(start, end) {
  return (floorToMinute(end) - floorToMinute(start)) / MS_PER_MINUTE;
}

/** Returns the minutes since `instant`, at least 0, or null if it is absent or 24 hours old. */
export function getElapsedMinutes(instant, now) {
  if (!instant) {
    return null;
  }
  const minutes = Math.max(0, countMinutesBetween(instant, now));
  return minutes < MAX_ELAPSED_MINUTES ? minutes : null;
}
