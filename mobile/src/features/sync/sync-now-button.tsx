import { useState } from 'react';

import { LinkButton, useToast } from '../../components';
import { useSyncEngine } from '../../store';

export function SyncNowButton({ label }: { label: string }) {
  const engine = useSyncEngine();
  const showToast = useToast();
  const [isSyncing, setIsSyncing] = useState(false);

  const syncNow = async () => {
    setIsSyncing(true);
    const isSynced = await engine.sync();
    setIsSyncing(false);
    if (!isSynced)
      showToast({
        message: 'That didn’t go through. Ebbwise will keep trying.',
      });
  };
  return (
    <LinkButton
      label={isSyncing ? 'Syncing…' : label}
      disabled={isSyncing}
      onPress={syncNow}
    />
  );
}
