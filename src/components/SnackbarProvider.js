import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import {
  HideSnackbarContext,
  ShowSnackbarContext,
  SnackbarHeightContext,
} from '../context/SnackbarContext';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { AppText } from './AppText';

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 66;

export function SnackbarProvider({ children }) {
  const { t } = useTranslation();
  const [snackbar, setSnackbar] = useState(null);
  const [height, setHeight] = useState(0);
  const messageCountRef = useRef(0);

  const showSnackbar = useCallback((message, { onUndo } = {}) => {
    messageCountRef.current += 1;
    setSnackbar({ key: messageCountRef.current, message, onUndo });
    // Android announces the snackbar's live region by itself.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, []);

  const hideSnackbar = useCallback(() => setSnackbar(null), []);

  const undo = useGuardedAction(() => snackbar.onUndo(), {
    onError: () => showSnackbar(t('errors.actionFailed')),
  });

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <HideSnackbarContext value={hideSnackbar}>
        <SnackbarHeightContext value={snackbar ? height : 0}>{children}</SnackbarHeightContext>
      </HideSnackbarContext>
      {snackbar && (
        <Snackbar
          key={snackbar.key}
          visible
          duration={snackbar.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS}
          action={
            snackbar.onUndo && {
              label: t('common.undo'),
              onPress: undo.runAction,
              contentStyle: styles.action,
            }
          }
          onDismiss={hideSnackbar}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          <AppText variant="label" color="onSnackbar">
            {snackbar.message}
          </AppText>
        </Snackbar>
      )}
    </ShowSnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.button },
  action: { minHeight: MIN_TOUCH_SIZE },
});
