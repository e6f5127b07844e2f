import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SyncServices } from '../src/sync-ports';
import { createBackendClient } from './backend-client';
import { cryptography } from './cryptography';

// By default NetInfo tests reachability against a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

export const syncServices: SyncServices = {
  backend: apiUrl ? createBackendClient(apiUrl) : null,
  cryptography,
  deviceName: Constants.deviceName ?? 'Phone',
  network: {
    subscribeToReconnect: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected) listener();
      }),
  },
  secureStore: {
    get: (key) => getItemAsync(key),
    set: (key, value) =>
      setItemAsync(key, value, {
        keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
  },
};
