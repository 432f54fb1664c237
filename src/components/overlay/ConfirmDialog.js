import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { IconBadge } from '../IconBadge';
import { Dialog } from './Dialog';

/**
 * Asks before a destructive action. It closes when `onConfirm` resolves and stays if it rejects.
 * The optional `alternative`, `{ label, onPress }`, is a non-destructive action that does the same.
 */
export function ConfirmDialog({
  title,
  message,
  icon = 'trash-can-outline',
  confirmLabel,
  cancelLabel,
  alternative,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const { runAction, isPending, hasFailed } = useGuardedAction(async (action) => {
    await action();
    onClose();
  });
  const cancelDialog = () => !isPending && onClose();

  return (
    <Dialog label={title} onClose={cancelDialog}>
      <View style={styles.content}>
        <View style={styles.icon}>
          <IconBadge icon={icon} accent="error" size={56} />
        </View>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center" style={styles.message}>
          {message}
        </AppText>
        {hasFailed && <ErrorText message={t('errors.actionFailed')} />}
        {alternative && (
          <Button label={alternative.label} onPress={() => runAction(alternative.onPress)} />
        )}
        <Button
          variant={alternative ? 'tonal' : 'filled'}
          accent="error"
          label={confirmLabel}
          isBusy={isPending}
          onPress={() => runAction(onConfirm)}
        />
        <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={cancelDialog} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
  icon: { alignItems: 'center', marginBottom: SPACING.xs },
  message: { marginBottom: SPACING.sm },
});
