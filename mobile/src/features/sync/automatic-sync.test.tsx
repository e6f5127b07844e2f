import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { FakeBackend } from '../../../../test/sync/support/fake-backend';
import { renderOnDevice } from '../../../../test/sync/support/render-on-device';
import { TestDevice } from '../../../../test/sync/support/test-device';
import { AutomaticSync } from './automatic-sync';

jest.useFakeTimers();

const subscribeToReconnect = jest.fn();
let device, sync;

const setAppState = (state) =>
  AppState.addEventListener.mock.lastCall[1](state);

beforeEach(async () => {
  device = await new TestDevice(new FakeBackend().client, {
    network: { subscribeToReconnect },
  }).launch();
  sync = jest.spyOn(device.engine, 'sync').mockResolvedValue(true);
  await renderOnDevice(device, <AutomaticSync />);
  sync.mockClear();
});

test.each([
  ['after a write', () => device.saveIncome('fee', 100_00)],
  ['on reconnect', () => subscribeToReconnect.mock.lastCall[0]()],
  ['on return to the foreground', () => setAppState('active')],
])('syncs %s', async (_, trigger) => {
  await act(async () => trigger());

  expect(sync).toHaveBeenCalledTimes(1);
});

test('does not poll in the background', async () => {
  setAppState('background');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sync).not.toHaveBeenCalled();
});
