import EyeOff from 'lucide-react-native/icons/eye-off';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { ListRow, RowGroup, Screen } from '../../components';
import { formatRecoveryKey } from '../../lib/sync';
import { RecoveryKeyLoader } from './recovery-key-loader';
import { SecretCard } from './secret-card';

export function RecoveryKeyScreen() {
  return (
    <Screen title="Recovery key">
      <RecoveryKeyLoader>
        {(recoveryKey) => (
          <SecretCard secret={formatRecoveryKey(recoveryKey)} />
        )}
      </RecoveryKeyLoader>
      <RowGroup>
        <ListRow
          icon={LifeBuoy}
          tone="action"
          title="It brings your records back"
          subtitle="If you lose your devices, this key is the only way in. We don’t have it and can’t reset it."
        />
        <ListRow
          icon={NotebookPen}
          tone="good"
          title="Keep a copy somewhere else"
          subtitle="Save it in a password manager, or write it down."
        />
        <ListRow
          icon={EyeOff}
          tone="caution"
          title="Keep it to yourself"
          subtitle="Anyone who has it can see and change your records."
        />
      </RowGroup>
    </Screen>
  );
}
