import { createBackendClient } from '@ebbwise/mobile/device/backend-client';
import { cryptography } from '@ebbwise/mobile/device/cryptography';
import type { KeyValueStore } from '@ebbwise/mobile/src/ports';
import type { SyncServices } from '@ebbwise/mobile/src/sync-ports';

import { getDevApiUrl } from '../api-url';
import { interceptBackend } from '../intercept-backend';
import { browserNetwork, refuseWhileOffline } from './network';
import { devOptions } from './options';

export const apiUrl = devOptions.api ?? getDevApiUrl(location.hostname);

/** A browser has no secure store, so secrets lie beside the ledger in `store`. */
export function createSyncServices(store: KeyValueStore): SyncServices {
  return {
    backend: apiUrl
      ? interceptBackend(createBackendClient(apiUrl), refuseWhileOffline)
      : null,
    cryptography,
    deviceName: 'Browser',
    network: browserNetwork,
    secureStore: {
      get: async (key) => (await store.getMany([`secure:${key}`]))[0] ?? null,
      set: (key, value) => store.set(`secure:${key}`, value),
    },
  };
}
