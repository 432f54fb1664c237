/**
 * A calendar date is a YYYY-MM-DD string, so dates compare correctly with < and >.
 * An instant is a number of epoch milliseconds. Conversions use the device time zone.
 */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar date that contains `instant` (epoch milliseconds or a Date). */
export function toCalendarDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the instant of the wall-clock time on `date`, midnight by default. */
export function toInstant(date, hours = 0, minutes = 0) {
  return parseISO(date).setHours(hours, minutes);
}

export function addCalendarDays(date, dayCount) {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Clamps to the last day of the target month: 31 January plus one month is 28 February. */
export function addCalendarMonths(date, monthCount) {
  return toCalendarDate(addMonths(parseISO(date), monthCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  // Date.parse reads a date without a time as UTC, where all days are equally long.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Ignores null and undefined items. */
export function getLatestDate(dates) {
  return dates.filter(Boolean).sort().at(-1);
}

/** Ignores null and undefined items. */
export function getEarliestDate(dates) {
  return dates.filter(Boolean).sort().at(0);
}

/** `startDate` and `endDate` are inclusive. */
export function isDateInRange(date, { startDate, endDate }) {
  return startDate <= date && date <= endDate;
}
