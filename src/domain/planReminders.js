import { MS_PER_HOUR } from '../constants/time';
import { addCalendarDays, toCalendarDate, toInstant } from '../utils/calendarDate';
import { formatReminderId } from './reminderId';
import { buildTimeline } from './timeline';
import { buildVisits, listPendingAttendances } from './visits';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
const APPOINTMENT_NOTICE_MS = 2 * MS_PER_HOUR;

function getLeadInstant(date, leadDays, reminderHour) {
  return toInstant(addCalendarDays(date, -leadDays), reminderHour);
}

function planMilestoneReminders(child, settings, now) {
  return buildTimeline(child, toCalendarDate(now)).map(({ milestone, startDate }) => ({
    id: formatReminderId({
      subject: 'milestone',
      childId: child.id,
      subjectId: milestone.id,
      qualifier: 'lead',
    }),
    kind: 'milestone',
    fireAt: getLeadInstant(startDate, settings.milestoneLeadDays, settings.reminderHour),
    childName: child.name,
    label: milestone.title,
    date: startDate,
    appointmentAt: null,
  }));
}

function planAttendanceReminders(child, attendance, settings) {
  const { visitId, checkupId, label, date, appointmentAt } = attendance;
  const buildReminder = (timing, fireAt) => ({
    id: formatReminderId({
      subject: 'visit',
      childId: child.id,
      subjectId: visitId,
      qualifier: `${checkupId}-${timing}`,
    }),
    kind: appointmentAt ? 'appointment' : 'visit',
    fireAt,
    childName: child.name,
    label,
    date,
    appointmentAt,
  });

  const leadReminder = buildReminder(
    'lead',
    getLeadInstant(date, settings.checkupLeadDays, settings.reminderHour),
  );
  if (!appointmentAt) {
    return [leadReminder];
  }
  const finalReminder = buildReminder('final', appointmentAt - APPOINTMENT_NOTICE_MS);
  return leadReminder.fireAt < finalReminder.fireAt
    ? [leadReminder, finalReminder]
    : [finalReminder];
}

/** Items that are booked for the same time share their reminders. */
function deduplicateAppointments(attendances) {
  const isFirstOccurrence = (attendance) =>
    attendance === attendances.find((other) => other.appointmentAt === attendance.appointmentAt);
  return attendances.filter(
    (attendance) => !attendance.appointmentAt || isFirstOccurrence(attendance),
  );
}

function planVisitReminders(child, checkupRecords, settings) {
  const childRecords = checkupRecords.filter((record) => record.childId === child.id);
  const attendances = deduplicateAppointments(
    listPendingAttendances(buildVisits(child, childRecords)),
  );
  return attendances.flatMap((attendance) => planAttendanceReminders(child, attendance, settings));
}

/** Returns the earliest reminders after `now` over all `children`, in firing order. */
export function planReminders({ children, checkupRecords, settings, now }) {
  return children
    .flatMap((child) => [
      ...(settings.milestoneReminders ? planMilestoneReminders(child, settings, now) : []),
      ...(settings.checkupReminders ? planVisitReminders(child, checkupRecords, settings) : []),
    ])
    .filter((reminder) => reminder.fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}
