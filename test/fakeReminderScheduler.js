import { createMemoryReminderScheduler } from '../dev/memoryReminderScheduler';

/**
 * Returns an in-memory ReminderScheduler. Tests also call `setPermission('granted' | 'denied')`,
 * `listScheduled()`, `listDelivered()`, `simulateTap(id)` and `advanceClockTo(date)`.
 */
export function createFakeReminderScheduler() {
  const scheduler = createMemoryReminderScheduler();

  return {
    ...scheduler,

    /** Sets Jest's clock to `date` and returns the reminders that have fired by then. */
    advanceClockTo(date) {
      jest.setSystemTime(date);
      return scheduler.deliverDue();
    },
  };
}
