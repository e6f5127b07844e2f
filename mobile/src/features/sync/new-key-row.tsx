import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';

import { ConfirmSheet, ListRow } from '../../components';
import { useSyncAction } from './use-sync-action';

export function NewKeyRow() {
  const runAction = useSyncAction();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={CloudUpload}
        tone="action"
        title="Sync with a new key"
        subtitle="Start again from the records on this device"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sync with a new key?"
          message="You get a new recovery key for the records here. Your other devices and companion apps will need to be added again."
          confirmLabel="Turn on sync"
          confirmVariant="primary"
          onConfirm={() => runAction(({ account }) => account.resetAccount())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
