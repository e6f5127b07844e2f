import { BackendError } from '@ebbwise/mobile/src/lib/sync';
import type { Network } from '@ebbwise/mobile/src/sync-ports';

import type { Interceptor } from '../intercept-backend';
import { devOptions } from './options';

export const browserNetwork: Network = {
  subscribeToReconnect: (listener) => {
    addEventListener('online', listener);
    return () => removeEventListener('online', listener);
  },
};

export const refuseWhileOffline: Interceptor = (sendRequest) =>
  devOptions.network === 'offline'
    ? Promise.reject(new BackendError('unreachable'))
    : sendRequest();
