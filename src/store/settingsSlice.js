import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, normalizeSettings } from '../domain/settings';
import { logError } from '../utils/logError';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action) => ({ ...state, ...action.payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;

/** Returns the stored settings, or the defaults if they cannot be read. */
export async function readSettings(settingsStorage) {
  try {
    return normalizeSettings(JSON.parse(await settingsStorage.read()));
  } catch (error) {
    logError('readSettings', error);
    return DEFAULT_SETTINGS;
  }
}

/** Applies `changes` at once and stores them. If the write rejects, they last until a restart. */
export function saveSettings(changes) {
  return async (dispatch, getState, { settingsStorage }) => {
    dispatch(settingsChanged(changes));
    await settingsStorage.write(JSON.stringify(selectSettings(getState())));
  };
}
