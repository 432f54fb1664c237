import { getChild, upsertChild } from '../database/childRepository';
import { setCelebratedMilestones } from '../database/milestoneStatusRepository';
import { listStartedMilestoneIds } from '../domain/timeline';
import { toCalendarDate } from '../utils/calendarDate';

/** Marks the milestones that have started at `now` as celebrated, and unmarks the others. */
export function markStartedMilestones(database, child, now) {
  return setCelebratedMilestones(database, {
    childId: child.id,
    milestoneIds: listStartedMilestoneIds(child, toCalendarDate(now)),
    celebratedAt: now,
  });
}

/** Adds or updates `child`. A new or changed date never causes a celebration. */
export function saveChild(database, child, now) {
  return database.runTransaction(async (transaction) => {
    const storedChild = await getChild(transaction, child.id);
    await upsertChild(transaction, child);

    const hasNewDates =
      storedChild?.birthDate !== child.birthDate ||
      storedChild?.expectedBirthDate !== child.expectedBirthDate;
    if (hasNewDates) {
      await markStartedMilestones(transaction, child, now);
    }
  });
}
