import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useLockState } from './use-lock-state';

async function renderAfterUnlockAttempt(outcome) {
  let now = 0;
  const services = {
    appLock: { authenticate: async () => outcome },
    clock: { now: () => now },
  };
  const { result } = renderHook(() => useLockState(true, services));
  await act(result.current.unlock);

  const emitAppState = AppState.addEventListener.mock.lastCall[1];
  const leaveAppFor = (duration) => {
    act(() => emitAppState('background'));
    now += duration;
    act(() => emitAppState('active'));
  };
  return { result, emitAppState, leaveAppFor };
}

test.each([
  ['accepted', 'unlocked'],
  ['rejected', 'locked'],
  ['unavailable', 'unlocked'],
])('authentication that is %s leaves the app %s', async (outcome, expected) => {
  const { result } = await renderAfterUnlockAttempt(outcome);

  expect(result.current.status).toBe(expected);
});

test.each([
  [29_000, 'unlocked'],
  [30_000, 'locked'],
  [-1000, 'locked'],
])(
  'after %i ms in the background the app is %s',
  async (duration, expected) => {
    const { result, leaveAppFor } = await renderAfterUnlockAttempt('accepted');
    leaveAppFor(duration);

    expect(result.current.status).toBe(expected);
  },
);

test('opening the app switcher is reported without locking', async () => {
  const { result, emitAppState } = await renderAfterUnlockAttempt('accepted');
  act(() => emitAppState('inactive'));

  expect(result.current).toMatchObject({
    status: 'unlocked',
    isInactive: true,
  });
});
