import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { WARNING_ACCENT } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { isPhotoImported } from '../../domain/diaryPhoto';
import { Icon } from '../Icon';
import { ActionSheet } from '../overlay/ActionSheet';
import { ConfirmDialog } from '../overlay/ConfirmDialog';
import { DiaryPhoto } from './DiaryPhoto';
import { PhotoBadge } from './PhotoBadge';
import { PhotoGrid, PhotoTile } from './PhotoGrid';
import { PhotoPlaceholder } from './PhotoPlaceholder';

const COLUMN_COUNT = 3;

function EditablePhoto({ photo, label, isCover, isImporting, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (isPhotoImported(photo)) {
    return (
      <PhotoTile aria-label={isCover ? `${label}, ${t('diary.cover')}` : label} onPress={onPress}>
        <DiaryPhoto path={photo.thumbnailPath} />
        {isCover && <PhotoBadge label={t('diary.cover')} />}
      </PhotoTile>
    );
  }
  if (isImporting) {
    return (
      <PhotoTile disabled aria-busy aria-label={label}>
        <PhotoPlaceholder>
          <ActivityIndicator aria-hidden color={colors.primary} />
        </PhotoPlaceholder>
      </PhotoTile>
    );
  }
  return (
    <PhotoTile aria-label={`${label}, ${t('diary.notAdded')}`} onPress={onPress}>
      <PhotoPlaceholder accent={WARNING_ACCENT}>
        <Icon name="image-off-outline" color={WARNING_ACCENT} size={28} />
      </PhotoPlaceholder>
    </PhotoTile>
  );
}

/** A tap on a photo offers to make it the cover or to remove it. */
export function EditablePhotoGrid({ photos, isImporting, onChange }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const [photoToRemove, setPhotoToRemove] = useState(null);
  const selectedPhoto = photos[selectedIndex];
  const omitPhoto = ({ id }) => photos.filter((photo) => photo.id !== id);
  const getLabel = (index) => t('diary.photoPosition', { number: index + 1, total: photos.length });

  const coverAction = {
    label: t('diary.makeCover'),
    icon: 'star-outline',
    onPress: () => onChange([selectedPhoto, ...omitPhoto(selectedPhoto)]),
  };
  const removeAction = {
    label: t('diary.removePhoto'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => setPhotoToRemove(selectedPhoto),
  };

  return (
    <>
      <PhotoGrid columnCount={COLUMN_COUNT}>
        {photos.map((photo, index) => (
          <EditablePhoto
            key={photo.id}
            photo={photo}
            label={getLabel(index)}
            isCover={index === 0}
            isImporting={isImporting}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </PhotoGrid>
      {selectedIndex !== null && (
        <ActionSheet
          title={getLabel(selectedIndex)}
          actions={selectedIndex === 0 ? [removeAction] : [coverAction, removeAction]}
          onClose={() => setSelectedIndex(null)}
        />
      )}
      {photoToRemove && (
        <ConfirmDialog
          title={t('diary.removePhotoTitle')}
          message={t('diary.removePhotoMessage')}
          confirmLabel={t('diary.removePhotoConfirm')}
          onConfirm={() => onChange(omitPhoto(photoToRemove))}
          onClose={() => setPhotoToRemove(null)}
        />
      )}
    </>
  );
}
