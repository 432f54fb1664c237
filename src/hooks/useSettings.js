import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useShowSnackbar } from '../context/SnackbarContext';
import { saveSettings, selectSettings } from '../store/settingsSlice';
import { logError } from '../utils/logError';

export function useSettings() {
  return useSelector(selectSettings);
}

/** Returns `updateSettings(changes)`, which reports a failed write to the user and never rejects. */
export function useUpdateSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();

  return async function updateSettings(changes) {
    try {
      await dispatch(saveSettings(changes));
    } catch (error) {
      logError('saveSettings', error);
      showSnackbar(t('errors.settingsNotSaved'));
    }
  };
}
