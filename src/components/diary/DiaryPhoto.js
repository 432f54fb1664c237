import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PhotoPlaceholder } from './PhotoPlaceholder';

/**
 * Fills its parent with the stored file at `path`, or with a placeholder if it cannot be read.
 * `isLarge` adds a sentence to the placeholder.
 */
export function DiaryPhoto({ path, label = '', contentFit = 'cover', isLarge = false }) {
  const { t } = useTranslation();
  const { photoStorage } = useServices();
  const [failedPath, setFailedPath] = useState(null);

  if (failedPath === path) {
    return (
      <PhotoPlaceholder accessible role="img" aria-label={t('diary.photoMissing')}>
        <Icon name="image-off-outline" color="textMuted" size={28} />
        {isLarge && (
          <AppText variant="label" color="textMuted" align="center">
            {t('diary.photoMissing')}
          </AppText>
        )}
      </PhotoPlaceholder>
    );
  }
  return (
    <Image
      testID="diary-photo"
      accessible={Boolean(label)}
      accessibilityLabel={label}
      source={{ uri: photoStorage.getUri(path) }}
      contentFit={contentFit}
      // A copy in the disk cache would outlive a deleted photo.
      cachePolicy="memory"
      onError={() => setFailedPath(path)}
      style={StyleSheet.absoluteFill}
    />
  );
}
