import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../overlay/ConfirmDialog';

/**
 * Asks before a screen with `hasChanges` closes, unless `isSaved()` is true by then.
 * With `onKeepDraft`, it also offers to leave without discarding.
 */
export function DiscardGuard({ hasChanges, isSaved, onDiscard, onKeepDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSaved()) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  async function discardChanges() {
    await onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  async function keepDraft() {
    await onKeepDraft();
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      icon="pencil-off-outline"
      title={onKeepDraft ? t('discard.draftTitle') : t('discard.title')}
      message={onKeepDraft ? t('discard.draftMessage') : t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      alternative={onKeepDraft && { label: t('discard.keepDraft'), onPress: keepDraft }}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
