/**
 * A visit is one check-up plus the doses offered at it, and has the id of that check-up.
 * An item is a check-up or a dose. All dates count from birth, never from the due date.
 */
import checkups from '../data/checkups.json';
import { addCalendarDays, countDaysBetween, toCalendarDate } from '../utils/calendarDate';

/** The fields of an item that has no stored record. */
export const EMPTY_CHECKUP_RECORD = {
  doneDate: null,
  isSkipped: false,
  note: null,
  appointmentAt: null,
  questionsText: null,
};

function getItemState({ doneDate, isSkipped }) {
  if (doneDate) {
    return 'done';
  }
  return isSkipped ? 'skipped' : 'open';
}

/** `date` is the done date, else the date of the item's own appointment, else `fallbackDate`. */
function buildItem({ child, content, records, fallbackDate }) {
  const record = records.find(({ checkupId }) => checkupId === content.id) ?? EMPTY_CHECKUP_RECORD;
  const { doneDate, note, appointmentAt } = record;
  const plannedDate = appointmentAt === null ? fallbackDate : toCalendarDate(appointmentAt);

  return {
    id: content.id,
    kind: content.kind,
    label: content.label,
    content,
    state: getItemState(record),
    date: doneDate ?? plannedDate,
    doneDate,
    appointmentAt,
    note,
    lastDate: content.maxAgeDays ? addCalendarDays(child.birthDate, content.maxAgeDays) : null,
  };
}

function buildVisit(child, content, records) {
  const dueDate = addCalendarDays(child.birthDate, content.dueAgeDays);
  const checkup = buildItem({ child, content, records, fallbackDate: dueDate });
  const doseDate = checkup.state === 'skipped' ? dueDate : checkup.date;
  const doses = checkups
    .filter(({ visitId }) => visitId === content.id)
    .map((dose) => buildItem({ child, content: dose, records, fallbackDate: doseDate }));
  const record = records.find(({ checkupId }) => checkupId === content.id);

  return {
    ...checkup,
    dueDate,
    questionsText: record?.questionsText ?? null,
    doses,
    items: [checkup, ...doses],
  };
}

/**
 * Returns the 14 visits in programme order. Each has the fields of its check-up item, plus
 * `dueDate`, `questionsText`, `doses` and `items`. `records` are the check-up records of `child`.
 */
export function buildVisits(child, records) {
  return checkups
    .filter(({ kind }) => kind === 'checkup')
    .map((content) => buildVisit(child, content, records));
}

/** Returns the item with the id `checkupId`, and the visit that holds it. */
export function findVisitItem(visits, checkupId) {
  const hasId = ({ id }) => id === checkupId;
  const visit = visits.find(({ items }) => items.some(hasId));
  return { visit, item: visit.items.find(hasId) };
}

export function isOpen(item) {
  return item.state === 'open';
}

/** Returns a copy of `entries` ordered by `date`. Equal dates keep their order. */
export function sortByDate(entries) {
  return [...entries].sort((first, second) => countDaysBetween(second.date, first.date));
}

/** Returns the earliest visit with an open item that is dated `today` or later, or null. */
export function findNextVisit(visits, today) {
  return sortByDate(visits).find(({ date, items }) => date >= today && items.some(isOpen)) ?? null;
}

/**
 * Returns what is still to attend, earliest first and past dates included: each visit whose
 * check-up is open, and each open dose that has its own appointment.
 */
export function listPendingAttendances(visits) {
  const attendances = visits.flatMap((visit) =>
    visit.items
      .filter((item) => isOpen(item) && (item.kind === 'checkup' || item.appointmentAt !== null))
      .map(({ id, label, date, appointmentAt }) => ({
        visitId: visit.id,
        checkupId: id,
        label,
        date,
        appointmentAt,
      })),
  );
  return sortByDate(attendances);
}
