const SEPARATOR = ':';

/**
 * The id names what a tap opens, so reminders need no stored state. `subject` is 'milestone' or
 * 'visit', and `qualifier` distinguishes several reminders that open the same screen.
 */
export function formatReminderId({ subject, childId, subjectId, qualifier }) {
  return [subject, childId, subjectId, qualifier].join(SEPARATOR);
}

export function parseReminderId(reminderId) {
  const [subject, childId, subjectId] = reminderId.split(SEPARATOR);
  return { subject, childId, subjectId };
}
