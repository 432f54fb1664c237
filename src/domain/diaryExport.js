/** An outline lists a child's diary entries as `{ id, date, photoCount }`, oldest first. */
import { startOfYear } from 'date-fns/startOfYear';

import { MONTHS_PER_YEAR } from '../constants/time';
import {
  addCalendarMonths,
  getEarliestDate,
  getLatestDate,
  isDateInRange,
  toCalendarDate,
  toInstant,
} from '../utils/calendarDate';
import { getMaxRecordDate } from './fieldSchemas';

/** A part is held in memory while it is printed, and running out of memory cannot be caught. */
const MAX_PHOTOS_PER_PART = 80;
/** Bounds a diary of text alone. A year of daily entries fits. */
const MAX_ENTRIES_PER_PART = 400;

/** Returns `{ startDate, endDate }` by preset name. The first year includes the first birthday. */
export function getPresetRanges({ birthDate, today, outline }) {
  const endDate = getMaxRecordDate({ birthDate, today, storedDate: outline.at(-1)?.date });
  const firstBirthday = addCalendarMonths(birthDate, MONTHS_PER_YEAR);
  const yearStartDate = toCalendarDate(startOfYear(toInstant(today)));

  return {
    everything: { startDate: birthDate, endDate },
    firstYear: { startDate: birthDate, endDate: getEarliestDate([firstBirthday, endDate]) },
    thisYear: { startDate: getLatestDate([yearStartDate, birthDate]), endDate },
  };
}

/** Sets `bound` ('startDate' or 'endDate') to `date`. If the bounds would cross, both become `date`. */
export function setRangeBound(range, bound, date) {
  const newRange = { ...range, [bound]: date };
  return newRange.startDate <= newRange.endDate ? newRange : { startDate: date, endDate: date };
}

export function filterByRange(outline, range) {
  return outline.filter(({ date }) => isDateInRange(date, range));
}

function hasCapacity(part, photoCount) {
  return (
    part.entryIds.length < MAX_ENTRIES_PER_PART &&
    part.photoCount + photoCount <= MAX_PHOTOS_PER_PART
  );
}

function splitIntoParts(outline) {
  const parts = [];
  for (const { id, date, photoCount } of outline) {
    if (parts.length === 0 || !hasCapacity(parts.at(-1), photoCount)) {
      parts.push({ number: parts.length + 1, startDate: date, entryIds: [], photoCount: 0 });
    }
    const part = parts.at(-1);
    part.endDate = date;
    part.entryIds.push(id);
    part.photoCount += photoCount;
  }
  return parts;
}

/**
 * Returns one `{ number, startDate, endDate, entryIds, photoCount }` for each PDF, or [] for an
 * empty range. A single part has the dates of the range; several have those of their own entries.
 */
export function planExportParts(outline, { startDate, endDate, isCoverPhotoOnly }) {
  const entries = filterByRange(outline, { startDate, endDate }).map((entry) =>
    isCoverPhotoOnly ? { ...entry, photoCount: Math.min(entry.photoCount, 1) } : entry,
  );
  const parts = splitIntoParts(entries);
  return parts.length === 1 ? [{ ...parts[0], startDate, endDate }] : parts;
}
