import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';

import { Banner, ConfirmSheet, LinkButton } from '../../components';
import { useDeleteAllData } from '../saving';
import { useSyncAction } from './use-sync-action';

export function ErasedAccountBanner() {
  const deleteAllData = useDeleteAllData();
  const runAction = useSyncAction();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Banner
        tone="danger"
        icon={CloudOff}
        title="Your data was deleted on another device"
        message="This device still has its copy. You can keep it here without sync, or erase it too."
        actions={
          <>
            <LinkButton
              label="Keep it here"
              onPress={() => runAction(({ account }) => account.suspend('off'))}
            />
            <LinkButton
              label="Erase this device"
              onPress={() => setIsConfirming(true)}
            />
          </>
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title="Erase this device?"
          message="This may be the last copy of your records. Erasing it can’t be undone."
          confirmLabel="Erase everything"
          onConfirm={() => runAction(deleteAllData)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
