import { getMilestone } from '../domain/timeline';
import { joinWithDot } from '../utils/text';
import { formatAgeCaption } from './formatAge';
import { formatDateAs, formatFullDate } from './formatDate';
import { i18n, localizeText } from './i18n';

/** Returns the title of a diary entry, or its date if the title is blank. */
export function formatEntryTitle({ title, date }) {
  return title.trim() || formatFullDate(date);
}

/** "5 January 2027 · 9 weeks old". Omits the date if it already stands in for a blank title. */
export function formatEntryDateAndAge({ title, date }, child, { hasYear = true } = {}) {
  const dateText = formatDateAs(date, hasYear ? 'longWithYear' : 'long');
  return joinWithDot([title && dateText, formatAgeCaption(child.birthDate, date)]);
}

/** Returns the title of the linked milestone, or null. */
export function formatEntryMilestone({ milestoneId }) {
  return milestoneId && localizeText(getMilestone(milestoneId).title);
}

/** "3 photos", or null without photos. */
export function formatEntryPhotoCount({ photos }) {
  return photos.length > 0 ? i18n.t('diary.photoCount', { count: photos.length }) : null;
}
