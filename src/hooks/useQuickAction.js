import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '../context/SnackbarContext';
import { useGuardedAction } from './useGuardedAction';

/** Guards a one-tap write that has no form to show its error in. A failure shows a snackbar. */
export function useQuickAction(action) {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const onError = () => showSnackbar(t('errors.actionFailed'));

  return useGuardedAction(action, { onError }).runAction;
}
