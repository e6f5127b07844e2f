import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileCheck from 'lucide-react-native/icons/file-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';

import { ListRow, RowGroup, Section } from '../../components';
import { useServices, useSettings, useSyncStatus } from '../../store';
import { NewKeyRow } from './new-key-row';
import { SyncBanner } from './sync-banner';
import { SyncNowButton } from './sync-now-button';
import { useIsSyncOn } from './use-is-sync-on';
import { useLastSyncLabel } from './use-last-sync-label';

export function SyncSection() {
  const hasServer = useServices().backend !== null;
  const { importInvoices } = useSettings();
  const { suspension, failure, progress, lastSyncedAt } = useSyncStatus();
  const isSyncOn = useIsSyncOn();
  const lastSyncLabel = useLastSyncLabel();
  const isSynced = isSyncOn && lastSyncedAt !== null && !failure && !progress;

  return (
    <Section title="Sync">
      <SyncBanner />
      <RowGroup>
        {(!hasServer || suspension === 'off') && (
          <ListRow
            icon={CloudOff}
            title="Saved on this device only"
            subtitle={`Sync is ${hasServer ? 'off' : 'not available'}. Export your data now and then to keep a copy.`}
          />
        )}
        {isSynced && (
          <ListRow
            icon={CloudCheck}
            tone="good"
            title="Synced"
            subtitle={lastSyncLabel}
            accessory={<SyncNowButton label="Sync now" />}
          />
        )}
        {isSyncOn && (
          <ListRow
            icon={KeyRound}
            tone="action"
            title="Recovery key"
            subtitle="Save it in case you lose this device"
            onPress={() => router.push('/settings/recovery-key')}
          />
        )}
        {isSyncOn && (
          <ListRow
            icon={TabletSmartphone}
            tone="action"
            title="Devices"
            subtitle="Add a phone or tablet, or revoke one"
            onPress={() => router.push('/settings/devices')}
          />
        )}
        {hasServer && (suspension === 'off' || suspension === 'needsKey') && (
          <NewKeyRow />
        )}
        {hasServer && (
          <ListRow
            icon={ScanLine}
            tone="action"
            title="Join your other device"
            subtitle="If you set up Ebbwise there first"
            onPress={() => router.push('/settings/join')}
          />
        )}
        <ListRow
          icon={FileCheck}
          tone="good"
          title="Companion apps"
          subtitle={
            isSyncOn
              ? `Invoice import is ${importInvoices ? 'on' : 'off'}`
              : 'Invoice import needs sync'
          }
          onPress={() => router.push('/settings/companion-apps')}
        />
      </RowGroup>
    </Section>
  );
}
