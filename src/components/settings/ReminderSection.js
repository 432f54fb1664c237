import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_LEAD_DAYS, MAX_REMINDER_HOUR } from '../../domain/settings';
import { useEnableReminders } from '../../hooks/useEnableReminders';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { IconBadge } from '../IconBadge';
import { ListCard } from '../ListCard';
import { ReminderPermissionNotice } from '../reminders/ReminderPermissionNotice';
import { SectionHeading } from '../SectionHeading';
import { SwitchRow } from '../SwitchRow';
import { StepperRow } from './StepperRow';

/** `enabledKey` and `leadDaysKey` name the two settings of one reminder type. */
function ReminderTypeRows({ title, icon, accent, enabledKey, leadDaysKey }) {
  const { t } = useTranslation();
  const { [enabledKey]: isEnabled, [leadDaysKey]: leadDays } = useSettings();
  const updateSettings = useUpdateSettings();
  const enableReminders = useEnableReminders();
  const applyChanges = isEnabled ? updateSettings : enableReminders;

  return (
    <View>
      <SwitchRow
        leading={<IconBadge icon={icon} accent={accent} />}
        title={title}
        value={isEnabled}
        onChange={(value) => applyChanges({ [enabledKey]: value })}
      />
      {isEnabled && (
        <>
          <ReminderPermissionNotice />
          <StepperRow
            title={t('reminders.leadTime')}
            subject={t('reminders.leadTimeOf', { title })}
            value={leadDays}
            maxValue={MAX_LEAD_DAYS}
            valueLabel={t('reminders.leadDays', { count: leadDays })}
            onChange={(value) => updateSettings({ [leadDaysKey]: value })}
          />
        </>
      )}
    </View>
  );
}

export function ReminderSection() {
  const { t } = useTranslation();
  const { milestoneReminders, checkupReminders, reminderHour } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SectionHeading title={t('common.reminders')} />
      <ListCard>
        <ReminderTypeRows
          title={t('reminders.milestoneType')}
          icon="flag-variant-outline"
          accent="food"
          enabledKey="milestoneReminders"
          leadDaysKey="milestoneLeadDays"
        />
        <ReminderTypeRows
          title={t('reminders.visitType')}
          icon="stethoscope"
          accent="growth"
          enabledKey="checkupReminders"
          leadDaysKey="checkupLeadDays"
        />
        {(milestoneReminders || checkupReminders) && (
          <StepperRow
            title={t('reminders.hour')}
            value={reminderHour}
            maxValue={MAX_REMINDER_HOUR}
            valueLabel={t('reminders.aroundHour', { hour: String(reminderHour).padStart(2, '0') })}
            onChange={(value) => updateSettings({ reminderHour: value })}
          />
        )}
      </ListCard>
    </>
  );
}
