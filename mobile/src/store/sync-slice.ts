import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate';

import { createSyncStatus, type SyncStatus } from '../lib/sync';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: createSyncStatus(),
  reducers: {
    // Most polls change nothing, and should render nothing.
    syncStatusReported: (status, { payload }: PayloadAction<SyncStatus>) =>
      isEqual(status, payload) ? status : payload,
  },
});

export const { syncStatusReported } = syncSlice.actions;
