import { combineSlices, configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import { applyLocale } from '../i18n/applyLocale';
import { api } from './api';
import { recheckReminderPermission } from './reminderEndpoints';
import { createReminderListener } from './reminderListener';
import { selectSettings, settingsChanged, settingsSlice } from './settingsSlice';
import { appActivated, todaySlice } from './todaySlice';
import { selectUtcOffset, utcOffsetSlice } from './utcOffsetSlice';

/** `dependencies` is the services plus `database`; thunks, endpoints and listeners receive it. */
export function createStore(dependencies, settings) {
  const listeners = createListenerMiddleware({ extra: dependencies });
  listeners.startListening({
    matcher: isAnyOf(settingsChanged, appActivated),
    effect: (action, { getState }) => applyLocale(selectSettings(getState()).locale),
  });
  listeners.startListening({
    actionCreator: appActivated,
    effect: (action, { dispatch }) => dispatch(recheckReminderPermission()),
  });
  listeners.startListening({
    predicate: (action, state, previousState) =>
      selectUtcOffset(state) !== selectUtcOffset(previousState),
    effect: (action, { dispatch }) => dispatch(api.util.invalidateTags(['SleepLog', 'FeedLog'])),
  });
  listeners.startListening(createReminderListener());

  return configureStore({
    reducer: combineSlices(api, settingsSlice, todaySlice, utcOffsetSlice),
    preloadedState: { settings },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}
