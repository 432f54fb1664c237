import { object, string } from 'yup';

import { MONTHS_PER_YEAR } from '../constants/time';
import { addCalendarMonths, countDaysBetween } from '../utils/calendarDate';
import { foldText } from '../utils/text';
import { MAX_DAYS_EARLY, MIN_DAYS_EARLY } from './correctedAge';
import { createSingleLineSchema } from './fieldSchemas';

export const SEXES = ['girl', 'boy', 'unstated'];

const MAX_NAME_LENGTH = 40;
const MAX_AGE_YEARS = 6;

function getMinBirthDate(today) {
  return addCalendarMonths(today, -MAX_AGE_YEARS * MONTHS_PER_YEAR);
}

function createBirthDateSchema({ today, storedBirthDate, earliestRecordDate }) {
  // The limits apply only when the date is set or changed, so a six-year-old can be renamed.
  const isExempt = (date) => !date || date === storedBirthDate;

  return string()
    .required('child.errors.birthDateRequired')
    .test('maxDate', 'child.errors.birthDateInFuture', (date) => isExempt(date) || date <= today)
    .test(
      'minDate',
      'child.errors.birthDateTooOld',
      (date) => isExempt(date) || date >= getMinBirthDate(today),
    )
    .test(
      'beforeRecords',
      'child.errors.birthDateAfterRecord',
      (date) => isExempt(date) || !earliestRecordDate || date <= earliestRecordDate,
    );
}

const expectedBirthDateSchema = string()
  .nullable()
  .test('daysEarly', (date, { parent, createError }) => {
    if (!date || !parent.birthDate) {
      return true;
    }
    const daysEarly = countDaysBetween(parent.birthDate, date);
    if (daysEarly < MIN_DAYS_EARLY) {
      return createError({ message: 'child.errors.correctionNotNeeded' });
    }
    return daysEarly <= MAX_DAYS_EARLY || createError({ message: 'child.errors.dueDateTooLate' });
  });

/** `storedBirthDate` and `earliestRecordDate` are absent for a new child. */
export function createChildSchema({ today, storedBirthDate, earliestRecordDate }) {
  return object({
    name: createSingleLineSchema(MAX_NAME_LENGTH, 'child.errors.nameTooLong').required(
      'child.errors.nameRequired',
    ),
    birthDate: createBirthDateSchema({ today, storedBirthDate, earliestRecordDate }),
    expectedBirthDate: expectedBirthDateSchema,
    sex: string().oneOf(SEXES).required(),
    color: string().nullable(),
  });
}

export function createDeleteChildSchema(childName) {
  return object({
    typedName: string().test(
      'matchesName',
      'deletion.nameMismatch',
      (typedName) => foldText(typedName) === foldText(childName),
    ),
  });
}
