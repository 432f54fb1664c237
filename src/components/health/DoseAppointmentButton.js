import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { localizeText } from '../../i18n/i18n';
import { Button } from '../Button';
import { ActionSheet } from '../overlay/ActionSheet';

/**
 * Asks which of `doses` to book. It sits below the checklist, because a button under each dose
 * would move the checkboxes while they are being ticked.
 */
export function DoseAppointmentButton({ child, doses }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const actions = doses.map((dose) => ({
    label: localizeText(dose.label),
    icon: 'calendar-clock-outline',
    onPress: () =>
      navigation.navigate(ROUTES.appointmentForm, { childId: child.id, checkupId: dose.id }),
  }));

  return (
    <>
      <Button
        variant="tonal"
        icon="calendar-clock-outline"
        label={t('health.appointment.forDose')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('health.appointment.chooseDose')}
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
