import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { IconButton } from './IconButton';
import { ActionSheet } from './overlay/ActionSheet';
import { ConfirmDialog } from './overlay/ConfirmDialog';

/** The Edit and Delete menu of a row. `label` names the record; `onDelete` rejects on failure. */
export function RecordMenu({ label, deleteTitle, deleteMessage, onEdit, onDelete }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const actions = [
    { label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setIsConfirming(true),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="textMuted"
        label={t('common.optionsFor', { label })}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      />
      {isMenuOpen && (
        <ActionSheet title={label} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={deleteTitle}
          message={deleteMessage}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.md },
});
