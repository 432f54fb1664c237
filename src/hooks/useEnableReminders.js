import { useDispatch } from 'react-redux';

import { useServices } from '../context/ServicesContext';
import { recheckReminderPermission } from '../store/reminderEndpoints';
import { useQuickAction } from './useQuickAction';
import { useUpdateSettings } from './useSettings';

/**
 * Returns `enableReminders(settingsChanges)`, the only place that prompts for permission.
 * The setting stays on after a denial, so reminders start as soon as system settings allow them.
 */
export function useEnableReminders() {
  const dispatch = useDispatch();
  const { reminderScheduler } = useServices();
  const updateSettings = useUpdateSettings();

  return useQuickAction(async (settingsChanges) => {
    await reminderScheduler.requestPermission();
    dispatch(recheckReminderPermission());
    await updateSettings({ ...settingsChanges, isReminderOfferDismissed: true });
  });
}
