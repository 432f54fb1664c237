import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { isPhotoImported } from '../../domain/diaryPhoto';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { DiaryPhoto } from './DiaryPhoto';
import { PhotoPlaceholder } from './PhotoPlaceholder';

/** A ListRow for an entry or a draft, led by the cover of `photos`, or by `icon` without one. */
export function EntryRow({ photos, icon, ...rowProps }) {
  const coverPhoto = photos.find(isPhotoImported);

  const thumbnail = (
    <View aria-hidden style={styles.thumbnail}>
      {coverPhoto ? (
        <DiaryPhoto path={coverPhoto.thumbnailPath} />
      ) : (
        <PhotoPlaceholder accent="diary">
          <Icon name={icon} color="diary" />
        </PhotoPlaceholder>
      )}
    </View>
  );
  return <ListRow leading={thumbnail} {...rowProps} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, overflow: 'hidden', borderRadius: RADIUS.field },
});
