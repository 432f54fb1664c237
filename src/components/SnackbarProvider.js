import { useCallback, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { MOTION_DURATION_MS } from '../constants/theme';
import {
  HideSnackbarContext,
  ShowSnackbarContext,
  SnackbarHeightContext,
} from '../context/SnackbarContext';
import { useTheme } from '../context/ThemeContext';
import { Snackbar } from './Snackbar';

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 74;

export function SnackbarProvider({ children }) {
  const { isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  const [messageCount, setMessageCount] = useState(0);
  const [height, setHeight] = useState(0);

  const showSnackbar = useCallback((message, { onUndo } = {}) => {
    setMessageCount((count) => count + 1);
    Toast.show({
      type: 'snackbar',
      props: { message, onUndo },
      visibilityTime: onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    });
    // Android announces the snackbar's live region by itself.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, []);

  // The key mounts each message anew, so that it is measured and announced even if it repeats.
  const renderSnackbar = ({ isVisible, props, hide }) =>
    isVisible && (
      <Snackbar
        key={messageCount}
        {...props}
        onHide={hide}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      />
    );

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <HideSnackbarContext value={Toast.hide}>
        <SnackbarHeightContext value={height}>{children}</SnackbarHeightContext>
      </HideSnackbarContext>
      <Toast
        config={{ snackbar: renderSnackbar }}
        position="bottom"
        // A swipe that Undo rejects would never end, and Toast does not time out during a swipe.
        swipeable={false}
        bottomOffset={BOTTOM_OFFSET + insets.bottom}
        animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : MOTION_DURATION_MS }}
        onHide={() => setHeight(0)}
      />
    </ShowSnackbarContext>
  );
}
