/** Derives the date from a picked clock time, so that logging across midnight needs no date picker. */
import { getHours } from 'date-fns/getHours';
import { getMinutes } from 'date-fns/getMinutes';

import { MS_PER_HOUR } from '../constants/time';
import { addCalendarDays, toCalendarDate, toInstant } from '../utils/calendarDate';
import { hasOverlap, MAX_SLEEP_MS } from './sleepLog';

/** A time this close ahead is an input error, which validation reports, rather than yesterday. */
const FUTURE_TOLERANCE_MS = MS_PER_HOUR;

/** Times that would give a longer night are an input error, which validation reports. */
const MAX_INFERRED_NIGHT_MS = 16 * MS_PER_HOUR;

const MAX_CORRECTION_ACROSS_MIDNIGHT_MS = 6 * MS_PER_HOUR;

/** Returns the clock time of `instant` on the day that is `dayOffset` days after `reference`. */
function moveToDay(instant, reference, dayOffset = 0) {
  const date = addCalendarDays(toCalendarDate(reference), dayOffset);
  // An unchanged date keeps the exact instant: its seconds, and its side of a repeated hour.
  return date === toCalendarDate(instant)
    ? instant
    : toInstant(date, getHours(instant), getMinutes(instant));
}

/** Returns the latest occurrence of the clock time of `instant`: at 00:10, 23:50 is yesterday. */
export function inferRecentInstant(instant, now) {
  const instantToday = moveToDay(instant, now);
  return instantToday - now > FUTURE_TOLERANCE_MS ? moveToDay(instant, now, -1) : instantToday;
}

/** Keeps the day of `previousInstant`, unless the correction crosses midnight: 00:05 to 23:50. */
export function inferCorrectedInstant(instant, previousInstant) {
  const isWithinCorrectionLimit = (candidate) =>
    Math.abs(candidate - previousInstant) <= MAX_CORRECTION_ACROSS_MIDNIGHT_MS;
  const candidates = [-1, 1].map((dayOffset) => moveToDay(instant, previousInstant, dayOffset));
  return candidates.find(isWithinCorrectionLimit) ?? instant;
}

/** Returns `start` on the day of `end`, or on the evening before if that gives a night's sleep. */
function inferSleepStart(start, end) {
  const previousDayStart = moveToDay(start, end, -1);
  return end - previousDayStart <= MAX_INFERRED_NIGHT_MS ? previousDayStart : moveToDay(start, end);
}

/** Returns `end` on the day of `start`, or on the next morning if that gives a night's sleep. */
function inferSleepEnd(start, end, maxNightMs = MAX_INFERRED_NIGHT_MS) {
  const nextDayEnd = moveToDay(end, start, 1);
  return nextDayEnd - start <= maxNightMs ? nextDayEnd : moveToDay(end, start);
}

/**
 * Returns `{ start, end }` with the same clock times and inferred dates. `anchor` names what is
 * known: 'start' or 'end' keeps that date, 'both' keeps both, and 'now' takes the latest occurrence.
 */
export function inferSleepDates({ start, end }, { anchor, now }) {
  switch (anchor) {
    case 'now':
      return inferSleepDates({ start, end: inferRecentInstant(end, now) }, { anchor: 'end' });
    case 'start':
      return { start, end: inferSleepEnd(start, end) };
    case 'end':
      return { start: inferSleepStart(start, end), end };
    default:
      return { start, end };
  }
}

/**
 * Returns `{ start, end }` with the same clock times, on the dates that overlap `storedSleep`.
 * If none do, the start is dated by `inferCorrectedInstant`.
 */
export function inferCorrectedSleepDates({ start, end }, storedSleep) {
  const isLongSleep = storedSleep.end - storedSleep.start > MAX_INFERRED_NIGHT_MS;
  const maxNightMs = isLongSleep ? MAX_SLEEP_MS : MAX_INFERRED_NIGHT_MS;
  const buildDates = (newStart) => ({
    start: newStart,
    end: inferSleepEnd(newStart, end, maxNightMs),
  });
  const starts = [0, -1, 1].map((dayOffset) => moveToDay(start, storedSleep.start, dayOffset));
  const overlappingDates = starts.map(buildDates).find((dates) => hasOverlap(dates, storedSleep));

  return overlappingDates ?? buildDates(inferCorrectedInstant(starts[0], storedSleep.start));
}
