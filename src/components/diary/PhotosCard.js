import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, WARNING_ACCENT } from '../../constants/theme';
import { listSourceUris, MAX_PHOTO_COUNT } from '../../domain/diaryPhoto';
import { Button } from '../Button';
import { Card } from '../Card';
import { ErrorText } from '../ErrorText';
import { FormField } from '../form/FormField';
import { Notice } from '../Notice';
import { PermissionNotice } from '../PermissionNotice';
import { EditablePhotoGrid } from './EditablePhotoGrid';

/** Edits the form's `photos`. `photoImport` is the result of usePhotoImport. */
export function PhotosCard({ photoImport }) {
  const { t } = useTranslation();
  const photos = useWatch({ name: 'photos' });
  const { isImporting, isCameraDenied, hasPickerFailed } = photoImport;
  const hasPhotos = photos.length > 0;
  const failedCount = isImporting ? 0 : listSourceUris(photos).length;
  const buttonProps = {
    variant: 'tonal',
    disabled: isImporting || photos.length >= MAX_PHOTO_COUNT,
    style: styles.button,
  };

  return (
    <Card>
      <FormField
        name="photos"
        label={t('diary.photos', { number: photos.length, total: MAX_PHOTO_COUNT })}
        hint={hasPhotos && t('diary.photosHint')}
      >
        {({ onChange }) =>
          hasPhotos && (
            <EditablePhotoGrid photos={photos} isImporting={isImporting} onChange={onChange} />
          )
        }
      </FormField>
      {failedCount > 0 && (
        <Notice
          accent={WARNING_ACCENT}
          icon="image-off-outline"
          message={t('diary.errors.importFailed', { count: failedCount })}
          actionLabel={t('common.retry')}
          onAction={photoImport.retryImport}
        />
      )}
      {isCameraDenied && (
        <PermissionNotice icon="camera-off-outline" message={t('diary.cameraDenied')} />
      )}
      {hasPickerFailed && <ErrorText message={t('diary.errors.pickerFailed')} />}
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          icon="camera-outline"
          label={t('diary.takePhoto')}
          onPress={photoImport.takePhoto}
        />
        <Button
          {...buttonProps}
          icon="image-multiple-outline"
          label={t('diary.choosePhotos')}
          onPress={photoImport.pickFromLibrary}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.md },
});
