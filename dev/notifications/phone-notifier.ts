import type { Clock, Notifier } from '@ebbwise/mobile/src/ports';
import { DevSettings } from 'react-native';

import { LocalNotifier } from './local-notifier';

/** The local notifier on a phone: `delivery` shows its items, and the developer menu controls it. */
export function createPhoneNotifier(
  delivery: Notifier,
  clock: Clock,
): Notifier {
  const localNotifier = new LocalNotifier(clock, { permission: 'granted' });
  const isDenied = () => localNotifier.getState().permission === 'denied';

  DevSettings.addMenuItem('Fire the next notification', () => {
    const [next] = localNotifier.getState().pending;
    if (next)
      void delivery.schedule(
        next.id,
        new Date(clock.now()),
        next.title,
        next.body,
      );
  });
  DevSettings.addMenuItem('Deny or allow notifications', () =>
    localNotifier.setState({ permission: isDenied() ? 'granted' : 'denied' }),
  );

  return {
    ...delivery,
    schedule: async (...args) => {
      await localNotifier.schedule(...args);
      await delivery.schedule(...args);
    },
    cancel: async (id) => {
      await localNotifier.cancel(id);
      await delivery.cancel(id);
    },
    permission: async () => (isDenied() ? 'denied' : delivery.permission()),
  };
}
