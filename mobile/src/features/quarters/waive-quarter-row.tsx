import {
  formatQuarter,
  type QuarterKey,
  setQuarterWaived,
} from '@ebbwise/core';
import BellOff from 'lucide-react-native/icons/bell-off';

import { ListRow } from '../../components';
import { useCommit } from '../saving';

interface WaiveQuarterRowProps {
  quarterKey: QuarterKey;
  onWaived?: () => void;
}

export function WaiveQuarterRow({
  quarterKey,
  onWaived,
}: WaiveQuarterRowProps) {
  const commit = useCommit();
  const waiveQuarter = async () => {
    const isSaved = await commit(
      setQuarterWaived,
      { key: quarterKey, isWaived: true },
      { undoMessage: `${formatQuarter(quarterKey)} reminders stopped` },
    );
    if (isSaved) onWaived?.();
  };

  return (
    <ListRow
      icon={BellOff}
      tone="action"
      title="Nothing due this quarter"
      subtitle="Stops its reminders. Unpaid tax carries over."
      hasChevron={false}
      onPress={waiveQuarter}
    />
  );
}
