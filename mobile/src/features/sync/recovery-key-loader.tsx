import type { ReactNode } from 'react';

import type { RecoveryKey, SyncEngine } from '../../lib/sync';
import { QueryResult } from './query-result';
import { useSyncQuery } from './use-sync-query';

async function loadRecoveryKey({ account }: SyncEngine): Promise<RecoveryKey> {
  const recoveryKey = await account.getRecoveryKey();
  if (!recoveryKey) throw new Error('This device has no recovery key');
  return recoveryKey;
}

export function RecoveryKeyLoader({
  children,
}: {
  children: (recoveryKey: RecoveryKey) => ReactNode;
}) {
  return (
    <QueryResult
      query={useSyncQuery(loadRecoveryKey)}
      failureMessage="Check in Settings that sync is on."
    >
      {children}
    </QueryResult>
  );
}
