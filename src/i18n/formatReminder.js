import { countDaysBetween, toCalendarDate } from '../utils/calendarDate';
import { formatDateAs, formatTime } from './formatDate';
import { i18n, localizeText } from './i18n';

/** Returns the `title` and `body` of a planned reminder, worded for the day on which it fires. */
export function formatReminder({ kind, fireAt, childName, label, date, appointmentAt }) {
  const values = {
    name: childName,
    label: localizeText(label),
    date: formatDateAs(date, 'long'),
    time: appointmentAt && formatTime(appointmentAt),
    when: i18n.t('reminders.when', { count: countDaysBetween(toCalendarDate(fireAt), date) }),
  };
  return {
    title: i18n.t(`reminders.${kind}.title`, values),
    body: i18n.t(`reminders.${kind}.body`, values),
  };
}
