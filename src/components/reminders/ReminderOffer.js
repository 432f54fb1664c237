import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useEnableReminders } from '../../hooks/useEnableReminders';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SectionCard } from '../SectionCard';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';

/** Offers to turn reminders on until the user has answered once. */
export function ReminderOffer() {
  const { t } = useTranslation();
  const { checkupReminders, isReminderOfferDismissed } = useSettings();
  const updateSettings = useUpdateSettings();
  const enableReminders = useEnableReminders();

  const declineOffer = () => updateSettings({ isReminderOfferDismissed: true });
  const acceptOffer = () => enableReminders({ checkupReminders: true, milestoneReminders: true });

  if (checkupReminders) {
    return <ReminderPermissionNotice />;
  }
  if (isReminderOfferDismissed) {
    return null;
  }
  return (
    <SectionCard title={t('reminders.offerTitle')} icon="bell-outline" accent="food">
      <AppText color="textMuted">{t('reminders.offerMessage')}</AppText>
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('reminders.declineOffer')}
          onPress={declineOffer}
          style={styles.action}
        />
        <Button
          variant="tonal"
          label={t('reminders.acceptOffer')}
          onPress={acceptOffer}
          style={styles.action}
        />
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
