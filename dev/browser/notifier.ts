import type { Clock } from '@ebbwise/mobile/src/ports';

import {
  LocalNotifier,
  type NotifierState,
} from '../notifications/local-notifier';
import {
  devOptions,
  requestedPermission,
  shouldRegenerateSample,
} from './options';

function loadState(storageKey: string): Partial<NotifierState> {
  if (devOptions.sample && shouldRegenerateSample)
    return { permission: 'granted' };
  return JSON.parse(localStorage.getItem(storageKey) ?? '{}') as object;
}

/** Returns a local notifier whose list outlives the page, as a phone's outlives the app. */
export function createBrowserNotifier(
  databaseName: string,
  clock: Clock,
): LocalNotifier {
  const storageKey = `${databaseName}-notifications`;
  const notifier = new LocalNotifier(clock, loadState(storageKey));
  if (requestedPermission)
    notifier.setState({ permission: requestedPermission });

  let { permission } = notifier.getState();
  notifier.subscribeToState(() => {
    const state = notifier.getState();
    localStorage.setItem(storageKey, JSON.stringify(state));
    if (state.permission === permission) return;
    permission = state.permission;
    // On a phone a permission changes outside the app, which then returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  });

  // Delivers what came due while the app was closed.
  notifier.fireDue();
  return notifier;
}
