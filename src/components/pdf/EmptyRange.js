import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { EmptyState } from '../EmptyState';
import { BookIllustration } from './BookIllustration';

export function EmptyRange({ childId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<BookIllustration />}
      title={t('diaryExport.emptyRange')}
      message={t('diaryExport.emptyMessage')}
      actionLabel={t('diaryExport.writeEntry')}
      onAction={() => navigation.navigate(ROUTES.diaryForm, { childId })}
    />
  );
}
