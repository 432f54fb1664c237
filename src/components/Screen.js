import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';
import { Background } from './Background';
import { ScrollArea } from './ScrollArea';

/**
 * Owns the gradient, safe areas, scrolling and the keyboard. `header` and `footer` stay fixed.
 * Pass `isScrollable={false}` when `children` scroll by themselves, and also `isEdgeToEdge` when
 * they include the bottom inset in their own content.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isEdgeToEdge = isScrollable,
  children,
}) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // Scrolling content passes under the home indicator and carries the inset itself.
  const contentInset = isEdgeToEdge && !footer ? bottomInset : 0;
  const paddingBottom = bottomInset - contentInset;

  return (
    <Background>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-paddingBottom}
        style={styles.fill}
      >
        <View style={[styles.fill, { paddingTop: insets.top, paddingBottom }]}>
          {header}
          {isScrollable ? (
            <ScrollArea bottomInset={contentInset}>{children}</ScrollArea>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Background>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
