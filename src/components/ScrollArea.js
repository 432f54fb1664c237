import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { ScrollToViewContext } from '../context/ScrollContext';
import { useTheme } from '../context/ThemeContext';

/** A scrolling column of cards. */
export function ScrollArea({ bottomInset, children }) {
  const { isMotionReduced } = useTheme();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback(
    (view) =>
      view.measureLayout(contentRef.current, (left, top) => {
        scrollViewRef.current.scrollTo({ y: top - SPACING.lg, animated: !isMotionReduced });
      }),
    [isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, { paddingBottom: bottomInset }]}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
