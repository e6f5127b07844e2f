import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { SyncScheduler } from '../../lib/sync';
import { useLedger, useServices, useSyncEngine } from '../../store';

/**
 * Syncs after each write, on reconnect, and by polling while the app is in the
 * foreground. A component, so that a write re-renders nothing but this.
 */
export function AutomaticSync() {
  const engine = useSyncEngine();
  const ledger = useLedger();
  const { network } = useServices();
  const [scheduler] = useState(() => new SyncScheduler(() => engine.sync()));

  useEffect(() => {
    scheduler.startPolling();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') scheduler.startPolling();
      else scheduler.stopPolling();
    });
    return () => {
      scheduler.stopPolling();
      subscription.remove();
    };
  }, [scheduler]);

  useEffect(
    () => network.subscribeToReconnect(scheduler.requestSync),
    [network, scheduler],
  );

  useEffect(() => scheduler.requestSync(), [ledger, scheduler]);

  return null;
}
