import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { localizeText } from '../../i18n/i18n';
import { Button } from '../Button';

/** Opens the appointment form of `item`, which is a visit or a dose. */
export function AppointmentButton({ child, item, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label =
    item.appointmentAt === null ? t('health.appointment.add') : t('health.appointment.change');

  return (
    <Button
      variant="tonal"
      icon="calendar-clock-outline"
      label={label}
      aria-label={`${label}, ${localizeText(item.label)}`}
      onPress={() =>
        navigation.navigate(ROUTES.appointmentForm, { childId: child.id, checkupId: item.id })
      }
      {...buttonProps}
    />
  );
}
