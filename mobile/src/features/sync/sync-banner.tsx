import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren } from 'react';

import { Banner, LinkButton, ProgressCard } from '../../components';
import type { SyncFailure } from '../../lib/sync';
import { useServices, useSyncStatus } from '../../store';
import { ErasedAccountBanner } from './erased-account-banner';
import { SyncNowButton } from './sync-now-button';
import { useLastSyncLabel } from './use-last-sync-label';
import { useSyncAction } from './use-sync-action';

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  unreachable: 'Your changes are saved on this device.',
  accountFull: 'Your sync space is full, so new changes stay on this device.',
  refused: 'Some changes couldn’t be sent. They’re saved on this device.',
  storage: 'Check that your phone has free space.',
};

function NotSyncedBanner({
  message,
  children,
}: PropsWithChildren<{ message: string }>) {
  return (
    <Banner
      tone="caution"
      icon={CloudOff}
      title="Not synced"
      message={`${useLastSyncLabel()}. ${message}`}
      actions={children}
    />
  );
}

/** Shows a long sync's progress, or why this device is not synced. Otherwise nothing. */
export function SyncBanner() {
  const { backend } = useServices();
  const { suspension, failure, progress } = useSyncStatus();
  const runAction = useSyncAction();

  if (!backend || suspension === 'off') return null;
  if (suspension === 'erased') return <ErasedAccountBanner />;
  if (suspension === 'needsKey') {
    return (
      <NotSyncedBanner message="Your records are still here. To sync again, this device needs your recovery key.">
        <LinkButton
          label="Reconnect"
          onPress={() => router.push('/settings/join')}
        />
      </NotSyncedBanner>
    );
  }
  if (suspension === 'disconnected') {
    return (
      <NotSyncedBanner message="This device was disconnected, so your changes are saved here only.">
        <LinkButton
          label="Reconnect"
          onPress={() => runAction(({ account }) => account.reconnect())}
        />
      </NotSyncedBanner>
    );
  }
  if (progress)
    return (
      <ProgressCard
        label="Syncing your records"
        fraction={progress.completedCount / progress.totalCount}
      />
    );
  return (
    failure && (
      <NotSyncedBanner message={FAILURE_MESSAGES[failure]}>
        <SyncNowButton label="Try again" />
      </NotSyncedBanner>
    )
  );
}
