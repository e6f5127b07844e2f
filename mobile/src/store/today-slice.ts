import type { CalendarDate } from '@ebbwise/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const todaySlice = createSlice({
  name: 'today',
  // Replaced with the clock's date when the store is created.
  initialState: '1970-01-01',
  reducers: {
    dateRead: (_, { payload }: PayloadAction<CalendarDate>) => payload,
  },
});

export const { dateRead } = todaySlice.actions;
