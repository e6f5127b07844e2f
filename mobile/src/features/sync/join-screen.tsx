import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';

import {
  Button,
  ConfirmSheet,
  formatCount,
  Screen,
  Text,
} from '../../components';
import { formatRecoveryKey, type RecoveryKey } from '../../lib/sync';
import { KeyScanner } from './key-scanner';
import { RecoveryKeyField } from './recovery-key-field';
import { SyncBanner } from './sync-banner';
import { useIsSyncOn } from './use-is-sync-on';
import { useJoinFlow } from './use-join-flow';

export function JoinScreen() {
  const { form, isJoining, submitKey, mergePrompt } = useJoinFlow();
  const isSyncOn = useIsSyncOn();
  const [isScanning, setIsScanning] = useState(false);

  const submitScannedKey = (recoveryKey: RecoveryKey) => {
    setIsScanning(false);
    form.setValue('recoveryKey', formatRecoveryKey(recoveryKey));
    void submitKey();
  };

  return (
    <Screen
      title="Join your other device"
      footer={
        <Button
          label={isJoining ? 'Joining…' : 'Join'}
          disabled={isJoining}
          onPress={submitKey}
        />
      }
    >
      {isSyncOn && <SyncBanner />}
      <Text color="muted">
        On your other device, open Settings, then Devices, then Add a device. If
        you no longer have it, use the recovery key you saved.
      </Text>
      <Button
        label={isScanning ? 'Stop scanning' : 'Scan the code'}
        variant="secondary"
        icon={ScanLine}
        disabled={isJoining}
        onPress={() => setIsScanning(!isScanning)}
      />
      {isScanning && <KeyScanner onScan={submitScannedKey} />}
      <RecoveryKeyField control={form.control} />
      {mergePrompt && (
        <ConfirmSheet
          title="Merge this device’s records?"
          message={`The ${formatCount(mergePrompt.recordCount, 'record')} here will be added to those on your other device. Its settings, recovery key and companion apps replace the ones here.`}
          confirmLabel="Merge and join"
          confirmVariant="primary"
          onConfirm={mergePrompt.confirm}
          onClose={mergePrompt.close}
        />
      )}
    </Screen>
  );
}
