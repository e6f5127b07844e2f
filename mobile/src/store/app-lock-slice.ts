import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ledgerCleared } from './ledger-slice';

export const appLockSlice = createSlice({
  name: 'isAppLockEnabled',
  initialState: false,
  reducers: {
    appLockChanged: (_, { payload }: PayloadAction<boolean>) => payload,
  },
  extraReducers: (builder) => builder.addCase(ledgerCleared, () => false),
});
