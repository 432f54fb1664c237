import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { SPACING } from '../constants/theme';

const SCROLL_EVENT_INTERVAL_MS = 16;

/**
 * Scrolls the bottom edge of the focused input into a ScrollView that the keyboard has shortened,
 * which iOS does not do for a multiline input. Spread `scrollViewProps` onto that ScrollView.
 */
export function useFocusedInputScroll(contentRef, scrollToOffset) {
  const trackedRef = useRef({ inputRef: null, scrollOffset: 0, viewportHeight: Infinity });

  const scrollInputIntoView = useCallback(() => {
    const { inputRef, scrollOffset, viewportHeight } = trackedRef.current;
    inputRef?.current?.measureLayout(contentRef.current, (left, top, width, height) => {
      const minScrollOffset = top + height + SPACING.lg - viewportHeight;
      if (scrollOffset < minScrollOffset) {
        scrollToOffset(minScrollOffset);
      }
    });
  }, [contentRef, scrollToOffset]);

  // iOS clamps the offset to the ScrollView's old height until the keyboard's animation has ended.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollInputIntoView);
    return () => subscription.remove();
  }, [scrollInputIntoView]);

  const trackFocusedInput = useCallback(
    (inputRef) => {
      trackedRef.current.inputRef = inputRef;
      scrollInputIntoView();
    },
    [scrollInputIntoView],
  );

  const scrollViewProps = {
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onScroll({ nativeEvent }) {
      trackedRef.current.scrollOffset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      trackedRef.current.viewportHeight = nativeEvent.layout.height;
      scrollInputIntoView();
    },
  };

  return { trackFocusedInput, scrollViewProps };
}
