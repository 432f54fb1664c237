import { isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { MS_PER_HOUR } from '../constants/time';
import { listCheckupRecords } from '../database/checkupRecordRepository';
import { listChildren } from '../database/childRepository';
import { planReminders } from '../domain/planReminders';
import { formatReminder } from '../i18n/formatReminder';
import { logError } from '../utils/logError';
import { api } from './api';
import { checkupApi } from './checkupEndpoints';
import { childApi } from './childEndpoints';
import { selectSettings, settingsChanged } from './settingsSlice';
import { appActivated } from './todaySlice';

const UNRELATED_SETTING_KEYS = ['activeChildId', 'theme'];
const SCHEDULE_FIELDS = ['doneDate', 'isSkipped', 'appointmentAt'];
/** Android batches alarms, so a reminder can still be pending after its time. */
const MAX_DELIVERY_DELAY_MS = 2 * MS_PER_HOUR;

function isReminderSettingChange(action) {
  return (
    settingsChanged.match(action) &&
    Object.keys(action.payload).some((key) => !UNRELATED_SETTING_KEYS.includes(key))
  );
}

function isVisitScheduleChange(action) {
  return (
    checkupApi.endpoints.updateCheckupRecords.matchFulfilled(action) &&
    action.meta.arg.originalArgs.changes.some((change) =>
      SCHEDULE_FIELDS.some((field) => field in change),
    )
  );
}

async function rescheduleReminders({ database, reminderScheduler }, { settings, hasInputChanged }) {
  const children = await listChildren(database);
  const recordLists = await Promise.all(
    children.map((child) => listCheckupRecords(database, child.id)),
  );
  const inputs = { children, checkupRecords: recordLists.flat(), settings };

  const [firstReminder] = planReminders({ ...inputs, now: Date.now() - MAX_DELIVERY_DELAY_MS });
  const mayBeUndelivered = firstReminder?.fireAt <= Date.now();
  // A past reminder cannot be scheduled again. `schedule` replaces the future ones by id.
  if (hasInputChanged || !mayBeUndelivered) {
    await reminderScheduler.cancelAll();
  }
  if (!(await reminderScheduler.hasPermission())) {
    return;
  }
  for (const reminder of planReminders({ ...inputs, now: Date.now() })) {
    const { title, body } = formatReminder(reminder);
    await reminderScheduler
      .schedule(reminder.id, new Date(reminder.fireAt), title, body)
      .catch((error) => logError('scheduleReminder', error));
  }
}

/** Reminders are derived state: this listener replaces all of them when an input changes. */
export function createReminderListener() {
  const mutex = new Mutex();

  return {
    matcher: isAnyOf(
      appActivated,
      isReminderSettingChange,
      childApi.endpoints.saveChild.matchFulfilled,
      isVisitScheduleChange,
      // Every deletion ends by resetting the cache.
      api.util.resetApiState,
    ),
    effect: (action, { extra, getState }) =>
      mutex
        .runExclusive(() =>
          rescheduleReminders(extra, {
            settings: selectSettings(getState()),
            hasInputChanged: !appActivated.match(action),
          }),
        )
        .catch((error) => logError('rescheduleReminders', error)),
  };
}
