import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { useToday } from '../../hooks/useToday';
import { addCalendarMonths } from '../../utils/calendarDate';
import { Notice } from '../Notice';

/** A baby is "3 months or younger" until it turns 4 months. */
const INFANT_FEVER_END_MONTH = 4;

export function IllnessNotice({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isInfant = today < addCalendarMonths(child.birthDate, INFANT_FEVER_END_MONTH);

  return (
    <Notice
      icon="phone-outline"
      message={isInfant ? t('health.infantIllnessNote') : t('health.illnessNote')}
      actionLabel={t('urgentHelp.link')}
      onAction={() => navigation.navigate(ROUTES.urgentHelp)}
    />
  );
}
