import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ROUTES } from '../../constants/routes';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useChildren } from '../../hooks/useChildren';
import { i18n } from '../../i18n/i18n';
import { deleteAllData } from '../../store/deletionThunks';
import { IconBadge } from '../IconBadge';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { ConfirmDialog } from '../overlay/ConfirmDialog';
import { SectionHeading } from '../SectionHeading';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const childNames = useChildren().map((child) => child.name);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteEverything() {
    const isComplete = await dispatch(deleteAllData());
    // Deleting the settings can change the language, which this render's `t` does not follow.
    showSnackbar(i18n.t(isComplete ? 'deletion.allDeleted' : 'deletion.incomplete'));
  }

  return (
    <>
      <SectionHeading title={t('settings.data')} />
      <ListCard>
        <ListRow
          leading={<IconBadge icon="shield-lock-outline" accent="sleep" />}
          title={t('about.title')}
          subtitle={t('about.subtitle')}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate(ROUTES.about)}
        />
        <ListRow
          leading={<IconBadge icon="trash-can-outline" accent="error" />}
          title={t('deletion.deleteAll')}
          titleColor="error"
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmDialog
          title={t('deletion.deleteAllTitle')}
          message={t('deletion.deleteAllMessage', { names: childNames.join(', ') })}
          confirmLabel={t('deletion.deleteAllConfirm')}
          onConfirm={deleteEverything}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
