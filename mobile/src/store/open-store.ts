import { createLedger, toCalendarDate } from '@ebbwise/core';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { RecordStorage } from '../lib/storage';
import { createTaskQueue } from '../lib/task-queue';
import type { Services } from '../ports';
import { readAppLockSetting } from './app-lock';
import { applyAutomaticRules } from './automatic-rules';
import { createSyncEngine } from './create-sync-engine';
import {
  type AppDispatch,
  type AppState,
  type Dependencies,
  rootReducer,
} from './state';

/** Loads the stored ledger into a new store. Rejects if storage cannot be read. */
export async function openStore(services: Services) {
  const storage = await RecordStorage.open(services.keyValueStore);
  const enqueueWrite = createTaskQueue();
  const syncEngine = createSyncEngine(
    { services, storage, enqueueWrite },
    () => store,
  );
  const dependencies: Dependencies = {
    services,
    storage,
    enqueueWrite,
    syncEngine,
  };
  const listeners = createListenerMiddleware<AppState, AppDispatch>();

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      isAppLockEnabled: readAppLockSetting(storage),
      ledger: createLedger(storage.listRecords()),
      today: toCalendarDate(services.clock.now()),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole ledger on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    devTools: false,
  });

  syncEngine.publishStatus();
  await store.dispatch(applyAutomaticRules());
  listeners.startListening({
    predicate: (_, state, previous) =>
      state.ledger !== previous.ledger || state.today !== previous.today,
    effect: (_, { dispatch }) => dispatch(applyAutomaticRules()),
  });
  return store;
}

export type AppStore = Awaited<ReturnType<typeof openStore>>;
