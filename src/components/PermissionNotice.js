import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useQuickAction } from '../hooks/useQuickAction';
import { Notice } from './Notice';

/** Explains a denied permission and links to the system settings. */
export function PermissionNotice({ icon, message }) {
  const { t } = useTranslation();
  const openSystemSettings = useQuickAction(useServices().openSystemSettings);

  return (
    <Notice
      icon={icon}
      message={message}
      actionLabel={t('common.openSystemSettings')}
      onAction={openSystemSettings}
    />
  );
}
