/** Display texts for visits and their items, in the current language. */
import { exceedsAgeLimit, getVaccine } from '../domain/vaccination';
import { isOpen } from '../domain/visits';
import { countDaysBetween, toCalendarDate } from '../utils/calendarDate';
import { capitalizeText, joinWithDot } from '../utils/text';
import {
  formatDate,
  formatRelativeDate,
  formatShortDate,
  formatTime,
  formatWeekday,
} from './formatDate';
import { i18n, localizeText } from './i18n';

const MAX_NAMED_VISIT_COUNT = 3;

/** "Tomorrow" or "Fri 29 Jan" */
function formatAppointmentDay(date, today) {
  if (Math.abs(countDaysBetween(today, date)) <= 1) {
    return formatRelativeDate(date, today);
  }
  return `${formatWeekday(date)} ${formatShortDate(date, today)}`;
}

/** "Around 29 January" for a computed date, and "Fri 29 Jan at 10:30" for an appointment. */
export function formatPlannedDate({ date, appointmentAt }, today) {
  if (appointmentAt === null) {
    return i18n.t('health.around', { date: formatDate(date, today) });
  }
  return formatAppointment(appointmentAt, today);
}

export function formatAppointment(appointmentAt, today) {
  return i18n.t('health.dayAtTime', {
    day: formatAppointmentDay(toCalendarDate(appointmentAt), today),
    time: formatTime(appointmentAt),
  });
}

/** "in 21 days". Returns null for a `date` less than two days ahead. */
export function formatCountdown(date, today) {
  const count = countDaysBetween(today, date);
  return count > 1 ? i18n.t('common.inDays', { count }).toLowerCase() : null;
}

/** "Done 11 December" or "Not held", or the planned date while `item` is open. */
export function formatItemStatus(item, today) {
  if (isOpen(item)) {
    return formatPlannedDate(item, today);
  }
  const stateLabel = i18n.t(`health.states.${item.kind}.${item.state}`);
  return item.doneDate ? `${stateLabel} ${formatDate(item.doneDate, today)}` : stateLabel;
}

/** "last date 19 February". Returns null if `dose` has no age limit or exceeds it. */
export function formatLastDate(dose, today) {
  if (dose.lastDate === null || exceedsAgeLimit(dose, today)) {
    return null;
  }
  return i18n.t('health.ageLimit.lastDate', { date: formatDate(dose.lastDate, today) });
}

/** The second line of an item's row: its status once it has one, and until then what it is. */
export function formatItemSubtitle(item, today) {
  if (!isOpen(item)) {
    return formatItemStatus(item, today);
  }
  if (item.kind === 'checkup') {
    return localizeText(item.content.summary);
  }
  return joinWithDot([
    item.appointmentAt === null
      ? localizeText(getVaccine(item).summary)
      : formatAppointment(item.appointmentAt, today),
    formatLastDate(item, today),
  ]);
}

/** Returns short facts about `visit`, such as "With a doctor" and "2 vaccines". */
export function listVisitFacts({ content, doses }) {
  return [
    content.hasDoctor && i18n.t('health.withDoctor'),
    content.format === 'group' && i18n.t('health.formats.group'),
    doses.length > 0 && i18n.t('health.vaccineCount', { count: doses.length }),
  ].filter(Boolean);
}

/** "Home visit, 4 weeks, 6 weeks", or "13 visits" for a longer list. */
export function formatVisitNames(visits) {
  if (visits.length > MAX_NAMED_VISIT_COUNT) {
    return i18n.t('health.earlier.visitCount', { visitCount: visits.length });
  }
  return capitalizeText(visits.map(({ content }) => localizeText(content.shortLabel)).join(', '));
}
