import { formatDate, isOverdue } from '@ebbwise/core';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';

import { ListRow, preventWrapping, RowGroup } from '../../components';
import { selectBillSummaries, useAppSelector, useToday } from '../../store';

export function BillsLink() {
  const today = useToday();
  const next = useAppSelector(selectBillSummaries)[0]?.nextUnpaid;
  const isNextOverdue = next !== undefined && isOverdue(next, today);
  const prefix = isNextOverdue ? 'Overdue' : 'Next';
  return (
    <RowGroup>
      <ListRow
        icon={Repeat}
        tone="action"
        title="Bills"
        subtitle={
          next
            ? `${prefix}: ${next.name}, ${preventWrapping(formatDate(next.dueDate, today))}`
            : 'Rent, insurance, subscriptions'
        }
        subtitleColor={isNextOverdue ? 'danger' : 'muted'}
        onPress={() => router.push('/bills')}
      />
    </RowGroup>
  );
}
