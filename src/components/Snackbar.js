import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useShowSnackbar } from '../context/SnackbarContext';
import { useTheme } from '../context/ThemeContext';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { LiveRegion } from './LiveRegion';

/** Has an Undo button if `onUndo` is given. SnackbarProvider positions it and times it out. */
export function Snackbar({ message, onUndo, onHide, onLayout }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showSnackbar = useShowSnackbar();
  const undo = useGuardedAction(onUndo, { onError: () => showSnackbar(t('errors.actionFailed')) });

  function undoChange() {
    onHide();
    undo.runAction();
  }

  return (
    <LiveRegion
      message={message}
      onLayout={onLayout}
      style={[styles.snackbar, { backgroundColor: colors.snackbar }]}
    >
      <AppText variant="label" color="onSnackbar" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Button
          variant="text"
          accent="snackbarAction"
          label={t('common.undo')}
          // Toast's container claims any touch that moves 2 points, as a thumb's tap often does.
          cancelable={false}
          onPress={undoChange}
        />
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: 48,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1, marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
});
