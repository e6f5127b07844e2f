import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { LocalNotifier } from '../../../../dev/notifications/local-notifier';
import { MemoryStore } from '../../../../test/support/memory-store';
import { listRoutes } from '../../../../test/support/routes';
import {
  createPath,
  SAMPLE,
  sampleRecords,
} from '../../../../test/support/sample-paths';
import { deviceServices } from '../../../device/services';
import { RecordStorage } from '../../lib/storage';
import { AppProviders } from '../launch';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
// The router's testing library installs this mock, which is too partial for the goal list.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated'),
);

const clock = { now: () => Date.parse(`${SAMPLE.today}T12:00`) };

async function launchApp(route, { isOnboarded }) {
  const keyValueStore = new MemoryStore();
  if (isOnboarded)
    await (await RecordStorage.open(keyValueStore)).write(sampleRecords);
  const services = {
    ...deviceServices,
    clock,
    createId: () => crypto.randomUUID(),
    keyValueStore,
    // Skia has no native half under Jest, so it never finishes loading.
    loadSkia: () => new Promise(() => {}),
    notifier: new LocalNotifier(clock),
  };
  renderRouter('./app', {
    initialUrl: createPath(route),
    wrapper: ({ children }) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

// The first test also transforms every module of the app.
jest.setTimeout(240_000);

test.each(listRoutes())('%s renders with native components', async (route) => {
  const logError = jest.spyOn(console, 'error').mockClear();
  await launchApp(route, { isOnboarded: !route.startsWith('/onboarding') });

  expect(screen.getAllByRole('heading')).not.toEqual([]);
  expect(screen.queryByText('Not found') !== null).toBe(
    route === '/+not-found',
  );
  expect(logError).not.toHaveBeenCalled();
});

test.each(['/', '/bills/new'])(
  '%s leads to onboarding on a new install',
  async (route) => {
    await launchApp(route, { isOnboarded: false });

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
  },
);

test('a screen that a link opened goes back to Overview', async () => {
  await launchApp('/bills/new', { isOnboarded: true });

  act(() => router.back());

  expect(screen.getByTestId('leftover')).toBeVisible();
});
