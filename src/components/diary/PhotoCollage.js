import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { DiaryPhoto } from './DiaryPhoto';
import { PhotoBadge } from './PhotoBadge';

const SIDE_PHOTO_COUNT = 2;
const PHOTO_GAP = 3;
const WIDE_ASPECT_RATIO = 5 / 3;

/** A single portrait photo gets a square, because a wide frame would crop away most of it. */
function getAspectRatio(photos) {
  const isSinglePortrait = photos.length === 1 && photos[0].height > photos[0].width;
  return isSinglePortrait ? 1 : WIDE_ASPECT_RATIO;
}

/** The top of an entry's card: the cover's thumbnail, with up to two more beside it. */
export function PhotoCollage({ photos }) {
  const [coverPhoto, ...otherPhotos] = photos;
  const hiddenPhotoCount = otherPhotos.length - SIDE_PHOTO_COUNT;

  return (
    <View aria-hidden style={[styles.collage, { aspectRatio: getAspectRatio(photos) }]}>
      <View style={otherPhotos.length > 1 ? styles.widePhoto : styles.photo}>
        <DiaryPhoto path={coverPhoto.thumbnailPath} />
      </View>
      {otherPhotos.length > 0 && (
        <View style={styles.sideColumn}>
          {otherPhotos.slice(0, SIDE_PHOTO_COUNT).map((photo) => (
            <View key={photo.id} style={styles.photo}>
              <DiaryPhoto path={photo.thumbnailPath} />
            </View>
          ))}
        </View>
      )}
      {hiddenPhotoCount > 0 && <PhotoBadge label={`+${hiddenPhotoCount}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {
    flexDirection: 'row',
    gap: PHOTO_GAP,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  photo: { flex: 1 },
  widePhoto: { flex: 2 },
  sideColumn: { flex: 1, gap: PHOTO_GAP },
});
