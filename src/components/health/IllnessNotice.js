import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { isInfantFeverAge } from '../../domain/vaccination';
import { useToday } from '../../hooks/useToday';
import { Notice } from '../Notice';

export function IllnessNotice({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isInfant = isInfantFeverAge(child, today);

  return (
    <Notice
      icon="phone-outline"
      message={isInfant ? t('health.infantIllnessNote') : t('health.illnessNote')}
      actionLabel={t('urgentHelp.link')}
      onAction={() => navigation.navigate(ROUTES.urgentHelp)}
    />
  );
}
