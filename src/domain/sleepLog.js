/** A sleep log is `{ id, childId, start, end, note }`. `end` is null while its timer runs. */
import { getHours } from 'date-fns/getHours';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../constants/time';
import { floorToMinute } from './logTime';

export const MAX_SLEEP_MS = 24 * MS_PER_HOUR;

const DAYTIME_START_HOUR = 7;
const DAYTIME_END_HOUR = 18;

/** A timer is stale once it has run longer than a sleep can last, so its end is unknown. */
export function isStaleSleepTimer({ start, end }, now) {
  return !end && now - start > MAX_SLEEP_MS;
}

/** Returns `sleepLog` ended at `end`, in whole minutes and at least one minute long. */
export function finishSleep(sleepLog, end) {
  const start = floorToMinute(sleepLog.start);
  return { ...sleepLog, start, end: Math.max(floorToMinute(end), start + MS_PER_MINUTE) };
}

export function isDaytimeSleep({ start }) {
  const hour = getHours(start);
  return hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR;
}

/**
 * Returns the `{ start, end }` that counts as sleep; a running timer counts up to `now`.
 * Returns null for a stale timer, whose end is unknown, and for one that starts after `now`.
 */
export function getSleepInterval(sleepLog, now) {
  const { start } = sleepLog;
  const end = sleepLog.end ?? now;
  return end > start && !isStaleSleepTimer(sleepLog, now) ? { start, end } : null;
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(first, second) {
  return first.start < second.end && second.start < first.end;
}

/** Returns the first other item of `sleepLogs` that shares time with `sleepLog`, if any. */
export function findOverlappingSleep(sleepLog, sleepLogs, now) {
  const interval = getSleepInterval(sleepLog, now);
  if (!interval) {
    return undefined;
  }
  return sleepLogs
    .filter((otherLog) => otherLog.id !== sleepLog.id)
    .find((otherLog) => {
      const other = getSleepInterval(otherLog, now);
      return other && hasOverlap(other, interval);
    });
}
