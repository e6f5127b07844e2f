import NetInfo from '@react-native-community/netinfo';
import { setItemAsync } from 'expo-secure-store';

import { syncServices } from './sync-services';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('turns off NetInfo’s requests to a third party', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test('reports a regained connection but not a lost one', () => {
  const listener = jest.fn();
  syncServices.network.subscribeToReconnect(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected: false });
  emitState({ isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stores secrets so that they stay on this device', async () => {
  await syncServices.secureStore.set('key', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
