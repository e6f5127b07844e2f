import {
  type CalendarDate,
  formatDate,
  formatDateRange,
  type GoalMovement,
  type GoalState,
  listGoalHistory,
  type MoneyFormatter,
} from '@ebbwise/core';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import {
  Footnote,
  ListRow,
  type ListRowProps,
  PagedRows,
  Section,
  useMoney,
} from '../../../components';
import { useToday } from '../../../store';
import { getTransactionTitle } from '../../transactions';
import { describeAllocation } from '../goal-labels';

function describeMovement(
  movement: GoalMovement,
  today: CalendarDate,
  money: MoneyFormatter,
): ListRowProps {
  const date = formatDate(movement.date, today);
  switch (movement.kind) {
    case 'startingAmount':
      return { icon: Flag, title: 'Starting amount', subtitle: date };
    case 'deposit':
      return { icon: Plus, title: 'Added by hand', subtitle: date };
    case 'withdrawal':
    case 'release':
      return { icon: Minus, title: 'Taken out', subtitle: date };
    case 'purchase':
      return {
        icon: ShoppingBag,
        title: getTransactionTitle(movement.source),
        subtitle: `Spent ${date}`,
        onPress: () =>
          router.push({
            pathname: '/transaction/[id]',
            params: { id: movement.recordId },
          }),
      };
    case 'allocation': {
      const { date: start, end } = movement.close;
      return {
        icon: CalendarCheck,
        title: formatDateRange({ start, end }, today),
        subtitle: describeAllocation(movement.source, money),
        onPress: () => router.push(`/period/${start}`),
      };
    }
  }
}

export function GoalHistory({ state }: { state: GoalState }) {
  const money = useMoney();
  const today = useToday();
  const movements = listGoalHistory(state);

  return (
    <Section title="History">
      {movements.length === 0 ? (
        <Footnote>
          Nothing yet. Money that goes in or out will be listed here.
        </Footnote>
      ) : (
        <PagedRows
          items={movements}
          renderRow={(movement) => (
            <ListRow
              key={movement.recordId}
              testID="goal-movement"
              tone={movement.amount > 0 ? 'good' : 'neutral'}
              value={money.formatSigned(movement.amount)}
              valueColor={movement.amount > 0 ? 'good' : 'text'}
              {...describeMovement(movement, today, money)}
            />
          )}
        />
      )}
    </Section>
  );
}
