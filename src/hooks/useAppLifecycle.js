import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { appActivated, todayChanged } from '../store/todaySlice';
import { utcOffsetChanged } from '../store/utcOffsetSlice';
import { addCalendarDays, toCalendarDate, toInstant } from '../utils/calendarDate';

/** Dispatches `appActivated` on start and foreground, and keeps the date and time zone current. */
export function useAppLifecycle() {
  const dispatch = useDispatch();

  useEffect(() => {
    let midnightTimeout;

    function refreshToday() {
      const today = toCalendarDate(Date.now());
      dispatch(todayChanged(today));
      clearTimeout(midnightTimeout);
      midnightTimeout = setTimeout(refreshToday, toInstant(addCalendarDays(today, 1)) - Date.now());
    }

    function handleActivation() {
      refreshToday();
      dispatch(utcOffsetChanged(new Date().getTimezoneOffset()));
      dispatch(appActivated());
    }

    handleActivation();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        handleActivation();
      }
    });

    return () => {
      clearTimeout(midnightTimeout);
      subscription.remove();
    };
  }, [dispatch]);
}
