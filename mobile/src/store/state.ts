import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { RecordStorage } from '../lib/storage';
import type { TaskQueue } from '../lib/task-queue';
import type { Services } from '../ports';
import { ledgerReducer } from './ledger-slice';
import { todaySlice } from './today-slice';

export const rootReducer = combineReducers({
  ledger: ledgerReducer,
  today: todaySlice.reducer,
});

export type AppState = ReturnType<typeof rootReducer>;

export interface Dependencies {
  services: Services;
  storage: RecordStorage;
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
