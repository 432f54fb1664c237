import { addCalendarDays, isDateInRange } from '../utils/calendarDate';
import { isAfterLastDate } from './vaccination';
import { findNextVisit, isOpen, listPendingAttendances, sortByDate } from './visits';

const RECENT_VISIT_DAYS = 30;
/** No later visit supersedes the last one, so it stays on the tab longer. */
const LAST_VISIT_RECENT_DAYS = 365;
const UPCOMING_VISIT_DAYS = 7;

/** Returns the doses that are still open although the check-up is done or skipped. */
export function listOutstandingDoses(visit) {
  return isOpen(visit) ? [] : visit.doses.filter(isOpen);
}

function getSectionName(visit, { today, recentDays }) {
  if (visit.date > today) {
    return 'later';
  }
  const firstRecentDate = addCalendarDays(today, -recentDays);
  const isRecent = visit.date >= firstRecentDate;
  // A dose past its last date cannot be caught up, so it is listed only while that is recent.
  const isListed = (dose) => isRecent || !isAfterLastDate(dose, firstRecentDate);
  if (listOutstandingDoses(visit).some(isListed)) {
    return 'withOutstandingDoses';
  }
  if (isOpen(visit) && isRecent) {
    return 'recent';
  }
  return visit.doneDate === today ? 'doneToday' : 'earlier';
}

/** Puts each visit in exactly one section. `next` is a visit or null; the others are lists by date. */
export function groupVisits(visits, today) {
  const next = findNextVisit(visits, today);
  const sections = { recent: [], withOutstandingDoses: [], doneToday: [], earlier: [], later: [] };
  for (const visit of sortByDate(visits)) {
    if (visit !== next) {
      const recentDays = visit === visits.at(-1) ? LAST_VISIT_RECENT_DAYS : RECENT_VISIT_DAYS;
      sections[getSectionName(visit, { today, recentDays })].push(visit);
    }
  }
  return { ...sections, next };
}

/**
 * Returns the visit whose questions and summary are offered, or null. A visit can take place after
 * its computed date, so its questions stay until it is marked or the next visit is booked.
 */
export function findVisitToPrepare({ recent, next }) {
  const hasPendingQuestions = (visit) =>
    visit.appointmentAt === null && visit.questionsText !== null;
  if (next?.appointmentAt) {
    return next;
  }
  return recent.findLast(hasPendingQuestions) ?? next ?? recent.at(-1) ?? null;
}

/** Returns the first pending attendance from `today` to 7 days ahead, or null. */
export function findUpcomingAttendance(visits, today) {
  const range = { startDate: today, endDate: addCalendarDays(today, UPCOMING_VISIT_DAYS) };
  return listPendingAttendances(visits).find(({ date }) => isDateInRange(date, range)) ?? null;
}
