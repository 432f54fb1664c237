import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { ScrollToViewContext, TrackFocusedInputContext } from '../context/ScrollContext';
import { useTheme } from '../context/ThemeContext';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';

/** A scrolling column of cards. */
export function ScrollArea({ bottomInset, children }) {
  const { isMotionReduced } = useTheme();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToOffset = useCallback(
    (y) => scrollViewRef.current.scrollTo({ y, animated: !isMotionReduced }),
    [isMotionReduced],
  );
  const scrollToView = useCallback(
    (view) =>
      view.measureLayout(contentRef.current, (left, top) => scrollToOffset(top - SPACING.lg)),
    [scrollToOffset],
  );
  const { trackFocusedInput, scrollViewProps } = useFocusedInputScroll(contentRef, scrollToOffset);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, { paddingBottom: bottomInset }]}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>
          <TrackFocusedInputContext value={trackFocusedInput}>{children}</TrackFocusedInputContext>
        </ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
