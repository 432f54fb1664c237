/** A change is `{ checkupId, ...fields }` and names only the record fields that it replaces. */
import { getEarliestDate } from '../utils/calendarDate';
import { countCodePoints, trimToNull } from '../utils/text';
import { MAX_QUESTIONS_LENGTH } from './checkupSchemas';
import { getMaxRecordDate } from './fieldSchemas';
import { isAfterLastDate } from './vaccination';
import { isOpen } from './visits';

/** Returns the date of `item`, or the latest date that a record may have if that is earlier. */
export function getRecordDate(child, item, today) {
  const maxDate = getMaxRecordDate({ birthDate: child.birthDate, today });
  return getEarliestDate([item.date, maxDate]);
}

/** Without an appointment, an item whose date has passed can have been done on any day. */
export function isDoneDateAmbiguous(visit, item, today) {
  const isBooked = item.appointmentAt !== null || (isOpen(visit) && visit.appointmentAt !== null);
  return item.doneDate === null && !isBooked && item.date < today;
}

export function buildDoneChange(item, doneDate) {
  return { checkupId: item.id, doneDate, isSkipped: false };
}

export function buildSkipChange(item) {
  return { checkupId: item.id, doneDate: null, isSkipped: true };
}

export function buildReopenChange(item) {
  return { checkupId: item.id, doneDate: null, isSkipped: false };
}

/** Returns the open items of `visit`, except doses that are booked for another day. */
export function listRemainingItems(visit) {
  return visit.items.filter((item) => isOpen(item) && item.date === visit.date);
}

/** Marks the remaining items as done. A dose stays open if its last date had passed by then. */
export function buildVisitDoneChanges(visit, doneDate) {
  return listRemainingItems(visit)
    .filter((item) => !isAfterLastDate(item, doneDate))
    .map((item) => buildDoneChange(item, doneDate));
}

export function canMarkVisitDone(child, visit, today) {
  const doneDate = isOpen(visit) ? getRecordDate(child, visit, today) : today;
  return visit.state !== 'skipped' && buildVisitDoneChanges(visit, doneDate).length > 0;
}

/** Returns the changes that add the questions of `visit` to those of `nextVisit`, if they fit. */
export function buildQuestionCopyChanges(visit, nextVisit) {
  const questionsText = [visit.questionsText, nextVisit.questionsText].filter(Boolean).join('\n');
  const canCopy =
    visit.questionsText !== null &&
    !nextVisit.questionsText?.includes(visit.questionsText) &&
    countCodePoints(questionsText) <= MAX_QUESTIONS_LENGTH;
  return canCopy ? [{ checkupId: nextVisit.id, questionsText }] : [];
}

/** Returns the changes that revert `changes`. `items` holds the state from before them. */
export function buildUndoChanges(items, changes) {
  return changes.map(({ checkupId, ...changedFields }) => {
    const { doneDate, state, questionsText } = items.find(({ id }) => id === checkupId);
    return 'questionsText' in changedFields
      ? { checkupId, questionsText }
      : { checkupId, doneDate, isSkipped: state === 'skipped' };
  });
}

/** Returns the doses that follow when the done date of `item` is corrected. */
export function listDosesGivenWith(visit, item) {
  const isDoneCheckup = item.kind === 'checkup' && item.state === 'done';
  return isDoneCheckup ? visit.doses.filter((dose) => dose.doneDate === item.doneDate) : [];
}

export function buildNoteChange(item, note) {
  return { checkupId: item.id, note: trimToNull(note) };
}

/** Converts the values of the completion form for `item` to changes. */
export function buildCompletionChanges(visit, item, { state, doneDate, note }) {
  const noteChange = buildNoteChange(item, note);
  if (state !== 'done') {
    const change = state === 'skipped' ? buildSkipChange(item) : buildReopenChange(item);
    return [{ ...change, ...noteChange }];
  }
  return [
    { ...buildDoneChange(item, doneDate), ...noteChange },
    ...listDosesGivenWith(visit, item).map((dose) => buildDoneChange(dose, doneDate)),
  ];
}
