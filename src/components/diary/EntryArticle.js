import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { formatEntryTitle } from '../../i18n/formatDiaryEntry';
import { clampNumber } from '../../utils/clampNumber';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DiaryPhoto } from './DiaryPhoto';
import { EntryDetails } from './EntryDetails';
import { PhotoGrid, PhotoTile } from './PhotoGrid';

/** A taller cover would push the title off the screen. The viewer shows the whole photo. */
const MIN_COVER_ASPECT_RATIO = 3 / 4;
const MAX_COVER_ASPECT_RATIO = 2;

/** Up to three columns, except that four photos form a square. */
function getColumnCount(photoCount) {
  return photoCount === 4 ? 2 : Math.min(photoCount, 3);
}

function getCoverAspectRatio({ width, height }) {
  return clampNumber(width / height, MIN_COVER_ASPECT_RATIO, MAX_COVER_ASPECT_RATIO);
}

/** A whole entry: the cover, the text, then the other photos. Calls `onOpenPhoto(photoIndex)`. */
export function EntryArticle({ child, entry, onOpenPhoto }) {
  const { t } = useTranslation();
  const [coverPhoto, ...otherPhotos] = entry.photos;

  function getTileProps(photo) {
    const photoIndex = entry.photos.indexOf(photo);
    const position = { number: photoIndex + 1, total: entry.photos.length };
    return {
      'aria-label': t('diary.photoPosition', position),
      onPress: () => onOpenPhoto(photoIndex),
    };
  }

  return (
    <Card style={styles.card}>
      {coverPhoto && (
        <PhotoTile
          {...getTileProps(coverPhoto)}
          style={[styles.cover, { aspectRatio: getCoverAspectRatio(coverPhoto) }]}
        >
          <DiaryPhoto isLarge path={coverPhoto.path} />
        </PhotoTile>
      )}
      <View style={styles.content}>
        <View style={styles.text}>
          <EntryDetails child={child} entry={entry} />
          <AppText selectable role="heading" variant="title">
            {formatEntryTitle(entry)}
          </AppText>
          {Boolean(entry.body) && <AppText selectable>{entry.body}</AppText>}
        </View>
        {otherPhotos.length > 0 && (
          <PhotoGrid columnCount={getColumnCount(otherPhotos.length)}>
            {otherPhotos.map((photo) => (
              <PhotoTile key={photo.id} {...getTileProps(photo)}>
                <DiaryPhoto path={photo.thumbnailPath} />
              </PhotoTile>
            ))}
          </PhotoGrid>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  cover: { borderRadius: 0, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  content: { gap: SPACING.lg, padding: SPACING.lg },
  text: { gap: SPACING.sm },
});
