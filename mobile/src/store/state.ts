import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { RecordStorage } from '../lib/storage';
import type { SyncEngine } from '../lib/sync';
import type { TaskQueue } from '../lib/task-queue';
import type { Services } from '../ports';
import { appLockSlice } from './app-lock-slice';
import { ledgerReducer } from './ledger-slice';
import { syncSlice } from './sync-slice';
import { notificationsSlice } from './notifications-slice';
import { todaySlice } from './today-slice';

export const rootReducer = combineReducers({
  isAppLockEnabled: appLockSlice.reducer,
  ledger: ledgerReducer,
  sync: syncSlice.reducer,
  notifications: notificationsSlice.reducer,
  today: todaySlice.reducer,
});

export type AppState = ReturnType<typeof rootReducer>;

export interface Dependencies {
  services: Services;
  storage: RecordStorage;
  syncEngine: SyncEngine;
  /** Serializes read-modify-write cycles, so that each sees the last one's result. */
  enqueueWrite: TaskQueue;
}

export type AppDispatch = ThunkDispatch<AppState, Dependencies, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  AppState,
  Dependencies,
  UnknownAction
>;
