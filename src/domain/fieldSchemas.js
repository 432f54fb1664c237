/** Field rules that several forms share. Each error message is a translation key. */
import { string } from 'yup';

import { getLatestDate } from '../utils/calendarDate';
import { countCodePoints, toSingleLine } from '../utils/text';

const MAX_NOTE_LENGTH = 500;

/** SQLite bindings end a string at U+0000, which would drop all pasted text after it. */
function removeNullCharacters(text) {
  return text.replaceAll('\0', '');
}

/** Trimmed text of at most `maxLength` code points. */
export function createTextSchema(maxLength, errorKey) {
  return string()
    .ensure()
    .transform(removeNullCharacters)
    .trim()
    .test('maxLength', errorKey, (text) => countCodePoints(text) <= maxLength);
}

/** For a name or a title, into which line breaks and invisible characters can be pasted. */
export function createSingleLineSchema(maxLength, errorKey) {
  return createTextSchema(maxLength, errorKey).transform(toSingleLine);
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH, 'errors.noteTooLong');

/**
 * Returns the latest date that a record may have. Travel across time zones or a clock change can
 * put `birthDate` or the record's `storedDate` after `today`; both remain valid.
 */
export function getMaxRecordDate({ birthDate, today, storedDate }) {
  return getLatestDate([today, birthDate, storedDate]);
}

/** A calendar date from `birthDate` to `getMaxRecordDate`. */
export function createRecordDateSchema({ birthDate, today, storedDate }) {
  const maxDate = getMaxRecordDate({ birthDate, today, storedDate });
  return string()
    .required('errors.dateRequired')
    .test('minDate', 'errors.dateBeforeBirth', (date) => date >= birthDate)
    .test('maxDate', 'errors.dateInFuture', (date) => date <= maxDate);
}
