/** Display formats for calendar dates and instants, in the current language. */
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { nb } from 'date-fns/locale/nb';

import { countDaysBetween, toInstant } from '../utils/calendarDate';
import { capitalizeText } from '../utils/text';
import { i18n } from './i18n';

const DATE_FNS_LOCALES = { en: enGB, nb };
const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

/** `patternName` is a key under `datePatterns` in the translations. */
export function formatDateAs(date, patternName) {
  const locale = DATE_FNS_LOCALES[i18n.language];
  return format(toInstant(date), i18n.t(`datePatterns.${patternName}`), { locale });
}

function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** "30 October 2026" */
export function formatFullDate(date) {
  return formatDateAs(date, 'longWithYear');
}

/** "6 January", with the year if it is not that of `today`. */
export function formatDate(date, today) {
  return formatDateAs(date, isSameYear(date, today) ? 'long' : 'longWithYear');
}

/** "6 Jan", with the year if it is not that of `today`. */
export function formatShortDate(date, today) {
  return formatDateAs(date, isSameYear(date, today) ? 'short' : 'shortWithYear');
}

/** "Today", "Yesterday", "Tomorrow", or else as `formatShortDate`. */
export function formatRelativeDate(date, today) {
  const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
  return key ? i18n.t(key) : formatShortDate(date, today);
}

/** "29 Jan – 25 Feb", "30 Oct – 10 Dec 2026" or "11 Dec 2026 – 28 Jan 2027" */
export function formatDateRange(startDate, endDate, today) {
  if (isSameYear(startDate, endDate)) {
    return `${formatDateAs(startDate, 'short')} – ${formatShortDate(endDate, today)}`;
  }
  return `${formatDateAs(startDate, 'shortWithYear')} – ${formatDateAs(endDate, 'shortWithYear')}`;
}

/** "Fri" */
export function formatWeekday(date) {
  return capitalizeText(formatDateAs(date, 'shortWeekday'));
}

/** "January 2027" */
export function formatMonth(date) {
  return capitalizeText(formatDateAs(date, 'monthWithYear'));
}

/** "15:40" */
export function formatTime(instant) {
  return format(instant, 'HH:mm');
}
