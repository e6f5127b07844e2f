import { EmptyState } from '@ebbwise/mobile/src/components';
import { FONT_ASSETS } from '@ebbwise/mobile/src/theme';
import { useFonts } from 'expo-font';
import AppWindow from 'lucide-react-native/icons/app-window';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { installRequestedSample } from './install-sample';
import { databaseName } from './services';

/** A reloading tab releases its lock within this time. */
const NOTICE_DELAY_MS = 500;

function OtherTabNotice() {
  useFonts(FONT_ASSETS);
  return (
    <EmptyState
      icon={AppWindow}
      title="Open in another tab"
      message="Close the other tab and this one carries on."
    />
  );
}

/** Lets one tab at a time open a ledger: two writers would overwrite each other's commits. */
export function LedgerLock({ children }: PropsWithChildren) {
  const [status, setStatus] = useState<'pending' | 'blocked' | 'held'>(
    'pending',
  );

  useEffect(() => {
    const timer = setTimeout(() => setStatus('blocked'), NOTICE_DELAY_MS);
    const unmounted = Promise.withResolvers<undefined>();
    void navigator.locks.request(databaseName, async () => {
      clearTimeout(timer);
      await installRequestedSample();
      setStatus('held');
      await unmounted.promise;
    });
    return () => unmounted.resolve(undefined);
  }, []);

  if (status === 'blocked') return <OtherTabNotice />;
  return status === 'held' ? children : null;
}
