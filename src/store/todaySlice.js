import { createAction, createSlice } from '@reduxjs/toolkit';

import { toCalendarDate } from '../utils/calendarDate';

/** Dispatched when the app has started and each time it returns to the foreground. */
export const appActivated = createAction('app/activated');

export const todaySlice = createSlice({
  name: 'today',
  initialState: () => toCalendarDate(Date.now()),
  reducers: {
    todayChanged: (state, action) => action.payload,
  },
});

export const { todayChanged } = todaySlice.actions;
export const selectToday = todaySlice.selectSlice;
