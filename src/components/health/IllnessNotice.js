import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { Notice } from '../Notice';

export function IllnessNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Notice
      icon="phone-outline"
      message={t('health.illnessNote')}
      actionLabel={t('urgentHelp.link')}
      onAction={() => navigation.navigate(ROUTES.urgentHelp)}
    />
  );
}
