import { formatInstant } from '@ebbwise/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { Button, Footnote, Screen } from '../../components';
import {
  type DeviceGrant,
  listDevices,
  revokeDevice,
  type SyncEngine,
} from '../../lib/sync';
import { useToday } from '../../store';
import { GrantList } from './grant-list';
import { useSyncQuery } from './use-sync-query';

const loadDevices = async (engine: SyncEngine) =>
  listDevices(await engine.requireSession());

export function DevicesScreen() {
  const today = useToday();
  const query = useSyncQuery(loadDevices);
  const getSubtitle = ({ isCurrent, lastSeenAt, createdAt }: DeviceGrant) =>
    isCurrent
      ? 'This device'
      : `Last seen ${formatInstant(lastSeenAt ?? createdAt, today)}`;

  return (
    <Screen
      title="Devices"
      footer={
        <Button
          label="Add a device"
          icon={Plus}
          onPress={() => router.push('/settings/add-device')}
        />
      }
    >
      <GrantList
        query={query}
        icon={Smartphone}
        defaultName="Unnamed device"
        getSubtitle={getSubtitle}
        canRevoke={({ isCurrent }) => !isCurrent}
        revokeMessage="It stops syncing, and needs your recovery key to start again. What’s already on it stays there."
        revokeGrant={revokeDevice}
      />
      <Footnote>
        Your records are locked before they sync. Only your recovery key opens
        them, so no one else can read them, not even us.
      </Footnote>
    </Screen>
  );
}
