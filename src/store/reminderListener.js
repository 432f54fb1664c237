import { isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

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

function isReminderSettingChange(action) {
  return (
    settingsChanged.match(action) &&
    Object.keys(action.payload).some((key) => !UNRELATED_SETTING_KEYS.includes(key))
  );
}

async function rescheduleReminders({ database, reminderScheduler }, settings) {
  const children = await listChildren(database);
  const recordLists = await Promise.all(
    children.map((child) => listCheckupRecords(database, child.id)),
  );

  await reminderScheduler.cancelAll();
  if (!(await reminderScheduler.hasPermission())) {
    return;
  }
  const checkupRecords = recordLists.flat();
  for (const reminder of planReminders({ children, checkupRecords, settings, now: Date.now() })) {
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
      checkupApi.endpoints.updateCheckupRecords.matchFulfilled,
      // Every deletion ends by resetting the cache.
      api.util.resetApiState,
    ),
    effect: (action, { extra, getState }) =>
      mutex
        .runExclusive(() => rescheduleReminders(extra, selectSettings(getState())))
        .catch((error) => logError('rescheduleReminders', error)),
  };
}
