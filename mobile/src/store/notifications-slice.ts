import type { PlannedNotification } from '@ebbwise/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '../ports';

interface NotificationsState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  hasAnsweredOffer: boolean;
  /** What this process has scheduled, soonest first. */
  scheduled: PlannedNotification[];
  hasSchedulingFailed: boolean;
}

const initialState: NotificationsState = {
  permission: null,
  hasAnsweredOffer: false,
  scheduled: [],
  hasSchedulingFailed: false,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionRead: (
      state,
      {
        payload,
      }: PayloadAction<
        Pick<NotificationsState, 'permission' | 'hasAnsweredOffer'>
      >,
    ) => {
      state.permission = payload.permission;
      state.hasAnsweredOffer = payload.hasAnsweredOffer;
    },
    schedulingSucceeded: (
      state,
      { payload }: PayloadAction<PlannedNotification[]>,
    ) => {
      state.scheduled = payload;
      state.hasSchedulingFailed = false;
    },
    schedulingFailed: (state) => {
      state.scheduled = [];
      state.hasSchedulingFailed = true;
    },
  },
});

export const { permissionRead, schedulingFailed, schedulingSucceeded } =
  notificationsSlice.actions;
