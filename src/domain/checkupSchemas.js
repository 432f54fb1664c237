import { number, object, string } from 'yup';

import { addCalendarDays, getLatestDate, toInstant } from '../utils/calendarDate';
import { createRecordDateSchema, createTextSchema, noteSchema } from './fieldSchemas';

export const ITEM_STATES = ['open', 'done', 'skipped'];

export const MAX_QUESTIONS_LENGTH = 2000;
const INITIAL_APPOINTMENT_HOUR = 10;

export function createCompletionSchema({ birthDate, today, storedDate }) {
  return object({
    state: string().oneOf(ITEM_STATES).required(),
    doneDate: string().when('state', {
      is: 'done',
      then: () => createRecordDateSchema({ birthDate, today, storedDate }),
    }),
    note: noteSchema,
  });
}

/** Returns the instant on which the appointment form of `item` opens. */
export function getInitialAppointment(visit, item, today) {
  if (item.appointmentAt !== null) {
    return item.appointmentAt;
  }
  // Doses that are postponed together are usually given together.
  const bookedDose = visit.doses.find((dose) => dose.appointmentAt !== null && dose.date >= today);
  if (item.kind === 'vaccine' && bookedDose) {
    return bookedDose.appointmentAt;
  }
  const date = getLatestDate([item.date, addCalendarDays(today, 1)]);
  return toInstant(date, INITIAL_APPOINTMENT_HOUR);
}

export function createAppointmentSchema(birthDate) {
  return object({
    appointmentAt: number().required().min(toInstant(birthDate), 'errors.dateBeforeBirth'),
  });
}

export function createQuestionsSchema() {
  return object({
    questionsText: createTextSchema(MAX_QUESTIONS_LENGTH, 'health.questions.tooLong'),
  });
}
