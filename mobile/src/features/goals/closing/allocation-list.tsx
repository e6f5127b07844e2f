import { type Allocation, findGoalState } from '@ebbwise/core';
import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';

import { ListRow, RowGroup, useMoney } from '../../../components';
import { useLedger } from '../../../store';
import { describeAllocation } from '../goal-labels';

interface AllocationRowProps {
  allocation: Allocation;
  /** True if the money has not moved yet. */
  isPreview?: boolean;
  onOpenGoal?: (id: string) => void;
}

export function AllocationRow({
  allocation,
  isPreview,
  onOpenGoal,
}: AllocationRowProps) {
  const money = useMoney();
  const { goalId, amount, limit } = allocation;
  const state = findGoalState(useLedger(), goalId);
  if (!state) return null;
  const isDone = state.status === 'done' && !isPreview;

  return (
    <ListRow
      testID="allocation-row"
      icon={isDone ? Check : Target}
      tone={isDone ? 'good' : 'action'}
      title={isDone ? `${state.goal.name} · done` : state.goal.name}
      subtitle={describeAllocation(allocation, money)}
      subtitleColor={limit && limit !== 'target' ? 'caution' : 'muted'}
      value={money.format(amount)}
      valueColor={isPreview ? 'muted' : 'text'}
      onPress={onOpenGoal && (() => onOpenGoal(goalId))}
    />
  );
}

export function AllocationList({
  allocations,
  ...rowProps
}: Omit<AllocationRowProps, 'allocation'> & { allocations: Allocation[] }) {
  if (allocations.length === 0) return null;
  return (
    <RowGroup>
      {allocations.map((allocation) => (
        <AllocationRow
          key={allocation.goalId}
          allocation={allocation}
          {...rowProps}
        />
      ))}
    </RowGroup>
  );
}
