import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { formatEntryTitle } from '../../i18n/formatDiaryEntry';
import { useDeleteDiaryEntryMutation } from '../../store/diaryEndpoints';
import { IconButton } from '../IconButton';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

/** The Edit and Delete buttons in the header of the reading screen. */
export function EntryActions({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const [deleteEntry] = useDeleteDiaryEntryMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const messageValues = { title: formatEntryTitle(entry), count: entry.photos.length };
  const deleteMessage =
    entry.photos.length > 0
      ? t('diary.deleteWithPhotos', messageValues)
      : t('diary.deleteMessage', messageValues);

  function openForm() {
    navigation.navigate(ROUTES.diaryForm, { childId: entry.childId, entryId: entry.id });
  }

  /** A tapped reminder can lead here from above the entry's form, which would save it again. */
  function requestDeletion() {
    const isFormOpen = navigation
      .getState()
      .routes.some(({ name, params }) => name === ROUTES.diaryForm && params.entryId === entry.id);
    if (isFormOpen) {
      showSnackbar(t('diary.errors.formIsOpen'));
    } else {
      setIsConfirming(true);
    }
  }

  async function confirmDeletion() {
    await deleteEntry(entry.id).unwrap();
    showSnackbar(t('diary.deleted'));
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        isRaised
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={requestDeletion}
      />
      <IconButton isRaised icon="pencil-outline" label={t('common.edit')} onPress={openForm} />
      {isConfirming && (
        <ConfirmDialog
          title={t('diary.deleteTitle')}
          message={deleteMessage}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
