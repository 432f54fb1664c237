import { formatFullDate } from './formatDate';

/** Returns the title of a diary entry, or its date if the title is blank. */
export function formatEntryTitle({ title, date }) {
  return title.trim() || formatFullDate(date);
}
