import { createSlice } from '@reduxjs/toolkit';

/** The value of `Date.getTimezoneOffset()`. When it changes, logs get new clock times and days. */
export const utcOffsetSlice = createSlice({
  name: 'utcOffset',
  initialState: () => new Date().getTimezoneOffset(),
  reducers: {
    utcOffsetChanged: (state, action) => action.payload,
  },
});

export const { utcOffsetChanged } = utcOffsetSlice.actions;
export const selectUtcOffset = utcOffsetSlice.selectSlice;
