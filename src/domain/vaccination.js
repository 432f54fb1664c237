import vaccination from '../data/vaccination.json';
import { addCalendarMonths } from '../utils/calendarDate';
import { isOpen } from './visits';

/** A baby is "3 months or younger" until it turns 4 months. */
const INFANT_FEVER_END_MONTH = 4;

/** True while any fever needs a doctor. */
export function isInfantFeverAge(child, date) {
  return date < addCalendarMonths(child.birthDate, INFANT_FEVER_END_MONTH);
}

export function getVaccine(dose) {
  return vaccination.vaccines.find(({ id }) => dose.content.vaccines.includes(id));
}

/** Returns the lines that apply to the doses of `visit`, as lists of `{ en, nb }` texts. */
export function getVaccinationGuidance(child, visit) {
  const { vaccines } = visit.content;
  const selectTexts = (lines) =>
    lines
      .filter((line) => line.vaccines.some((vaccineId) => vaccines.includes(vaccineId)))
      .map((line) => line.text);
  const infantAdvice = isInfantFeverAge(child, visit.dueDate)
    ? [vaccination.infantFeverAdvice]
    : [];

  return {
    preparations: selectTexts(vaccination.preparations),
    reactions: selectTexts(vaccination.reactions),
    seekAdvice: [...infantAdvice, ...selectTexts(vaccination.seekAdvice)],
  };
}

/** Returns the notes on vaccines that only some children are offered at `visit`. */
export function listVaccinationNotes(visit) {
  return vaccination.notes.filter(({ visitId }) => visitId === visit.id);
}

export function isAfterLastDate(item, date) {
  return item.lastDate !== null && date > item.lastDate;
}

/** True for an open dose whose last date lies before `today` or before its appointment. */
export function exceedsAgeLimit(item, today) {
  return isOpen(item) && (isAfterLastDate(item, today) || isAfterLastDate(item, item.date));
}

/** An outstanding dose can take an appointment until its last date. A stored one stays editable. */
export function canEditDoseAppointment(visit, dose, today) {
  const canAdd = !isOpen(visit) && !isAfterLastDate(dose, today);
  return isOpen(dose) && (dose.appointmentAt !== null || canAdd);
}

export function listBookableDoses(visit, today) {
  return visit.doses.filter((dose) => canEditDoseAppointment(visit, dose, today));
}

/** Returns the open dose that an appointment for `item` on `date` would be too late for, or null. */
export function findDoseExceedingAgeLimit(visit, item, date) {
  const coveredDoses =
    item.kind === 'checkup' ? visit.doses.filter((dose) => dose.appointmentAt === null) : [item];
  return coveredDoses.find((dose) => isOpen(dose) && isAfterLastDate(dose, date)) ?? null;
}
