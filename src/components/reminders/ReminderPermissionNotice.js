import { useTranslation } from 'react-i18next';

import { useGetReminderPermissionQuery } from '../../store/reminderEndpoints';
import { PermissionNotice } from '../PermissionNotice';

/** Renders nothing while notifications are allowed. */
export function ReminderPermissionNotice() {
  const { t } = useTranslation();
  const { currentData: isGranted, isFetching } = useGetReminderPermissionQuery();

  if (isFetching || isGranted !== false) {
    return null;
  }
  return <PermissionNotice icon="bell-off-outline" message={t('reminders.permissionDenied')} />;
}
