import { sumAmounts } from '@ebbwise/core';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock-alert';

import { ListRow, RowGroup, useMoney } from '../../components';
import { selectOverdueOccurrences, useAppSelector } from '../../store';

/** Keeps unpaid bills in view after their pay period has ended. */
export function OverdueBillsCard() {
  const money = useMoney();
  const overdue = useAppSelector(selectOverdueOccurrences);
  const [oldest] = overdue;
  if (!oldest) return null;

  const isSingle = overdue.length === 1;
  return (
    <RowGroup>
      <ListRow
        icon={Clock}
        tone="caution"
        title={
          isSingle
            ? `${oldest.name} is overdue`
            : `${overdue.length} bills are overdue`
        }
        subtitle={`${money.formatShort(sumAmounts(overdue))} · Mark paid, move or skip`}
        onPress={() =>
          router.push(isSingle ? `/bills/${oldest.billId}` : '/bills')
        }
      />
    </RowGroup>
  );
}
