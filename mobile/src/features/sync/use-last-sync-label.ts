import { formatInstant } from '@ebbwise/core';

import { useSyncStatus, useToday } from '../../store';

export function useLastSyncLabel(): string {
  const today = useToday();
  const { lastSyncedAt } = useSyncStatus();
  return lastSyncedAt === null
    ? 'No sync yet'
    : `Last synced ${formatInstant(lastSyncedAt, today)}`;
}
