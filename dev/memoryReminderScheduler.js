/** iOS keeps at most this many pending notifications. */
const MAX_SCHEDULED_COUNT = 64;

function sortByFireDate(reminders) {
  return [...reminders].sort((first, second) => first.fireDate - second.fireDate);
}

/**
 * Returns a ReminderScheduler that shows no notifications, with extra methods that inspect it and
 * simulate the operating system. A reminder is `{ id, fireDate, title, body }`.
 */
export function createMemoryReminderScheduler({ isInitiallyGranted = false } = {}) {
  const scheduledById = new Map();
  const deliveredById = new Map();
  const tapListeners = new Set();
  let permission = 'granted';
  let wasPermissionRequested = isInitiallyGranted;
  let launchTapId = null;

  const isGranted = () => wasPermissionRequested && permission === 'granted';

  return {
    async schedule(id, fireDate, title, body) {
      if (!(fireDate instanceof Date && fireDate > Date.now())) {
        throw new RangeError(`fireDate must be a Date in the future, received ${fireDate}`);
      }
      if (!scheduledById.has(id) && scheduledById.size >= MAX_SCHEDULED_COUNT) {
        throw new RangeError(`Cannot schedule more than ${MAX_SCHEDULED_COUNT} reminders`);
      }
      scheduledById.set(id, { id, fireDate, title, body });
    },

    async cancel(id) {
      scheduledById.delete(id);
    },

    cancelAll: async () => scheduledById.clear(),

    async requestPermission() {
      wasPermissionRequested = true;
      return isGranted();
    },

    hasPermission: async () => isGranted(),

    dismissDelivered: async () => deliveredById.clear(),

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTapId !== null) {
        listener(launchTapId);
        launchTapId = null;
      }
      return () => {
        tapListeners.delete(listener);
      };
    },

    /** Sets the answer to the prompt, 'granted' or 'denied'. After the prompt, it applies at once. */
    setPermission(nextPermission) {
      permission = nextPermission;
    },

    listScheduled: () => sortByFireDate(scheduledById.values()),

    listDelivered: () => sortByFireDate(deliveredById.values()),

    /** Unschedules the reminders that are due, and returns them if permission is granted. */
    deliverDue() {
      const dueReminders = sortByFireDate(scheduledById.values()).filter(
        (reminder) => reminder.fireDate <= Date.now(),
      );
      const deliveredReminders = isGranted() ? dueReminders : [];
      dueReminders.forEach((reminder) => scheduledById.delete(reminder.id));
      deliveredReminders.forEach((reminder) => deliveredById.set(reminder.id, reminder));
      return deliveredReminders;
    },

    /** Without a subscriber, the tap counts as a cold start and goes to the next one. */
    simulateTap(id) {
      deliveredById.delete(id);
      launchTapId = tapListeners.size === 0 ? id : null;
      [...tapListeners].forEach((listener) => listener(id));
    },
  };
}
