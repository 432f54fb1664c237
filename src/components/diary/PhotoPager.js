import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { IconButton } from '../IconButton';
import { DiaryPhoto } from './DiaryPhoto';
import { ZoomArea } from './ZoomArea';

function PagerControls({ photos, photoIndex, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.controls}>
      <IconButton
        isRaised
        icon="chevron-left"
        label={t('diary.previousPhoto')}
        disabled={photoIndex <= 0}
        onPress={() => onChange(photoIndex - 1)}
      />
      <View style={styles.dots}>
        {photos.map((photo, index) => {
          const backgroundColor = index === photoIndex ? colors.text : colors.outline;
          return <View key={photo.id} style={[styles.dot, { backgroundColor }]} />;
        })}
      </View>
      <IconButton
        isRaised
        icon="chevron-right"
        label={t('diary.nextPhoto')}
        disabled={photoIndex >= photos.length - 1}
        onPress={() => onChange(photoIndex + 1)}
      />
    </View>
  );
}

/** Shows one whole photo at a time. A swipe or a button changes it; on iOS, a pinch zooms. */
export function PhotoPager({ photos, initialIndex }) {
  const { t } = useTranslation();
  const { isMotionReduced } = useTheme();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const listRef = useRef(null);
  const [photoIndex, setPhotoIndex] = useState(initialIndex);

  function handleScroll({ nativeEvent }) {
    setPhotoIndex(Math.round(nativeEvent.contentOffset.x / width));
  }

  function scrollToPhoto(index) {
    listRef.current.scrollToIndex({ index, animated: !isMotionReduced });
  }

  function renderPhoto({ item: photo, index }) {
    const label = t('diary.photoPosition', { number: index + 1, total: photos.length });
    return (
      <ZoomArea width={width} height={height}>
        <DiaryPhoto isLarge path={photo.path} label={label} contentFit="contain" />
      </ZoomArea>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        testID="photo-pager"
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        renderItem={renderPhoto}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        initialScrollIndex={initialIndex}
        // A decoded photo takes 12 MB, so only the neighbours of the current one are mounted.
        initialNumToRender={1}
        windowSize={3}
        onScroll={handleScroll}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.list}
      />
      {photos.length > 1 && (
        <PagerControls photos={photos} photoIndex={photoIndex} onChange={scrollToPhoto} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.lg,
  },
  dots: { flexDirection: 'row', gap: SPACING.sm },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
});
