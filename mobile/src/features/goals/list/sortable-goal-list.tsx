import { type GoalState, reorderGoals } from '@ebbwise/core';
import { useCallback, useState } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { playHaptic } from '../../../components';
import { spacing } from '../../../theme';
import { useCommit } from '../../saving';
import { GoalCard } from './goal-card';

const getGoalId = ({ goal }: GoalState) => goal.id;

interface SortableGoalListProps {
  states: GoalState[];
  /** Scrolls while a card is dragged near its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function SortableGoalList({ states, scrollRef }: SortableGoalListProps) {
  const commit = useCommit();
  // The grid keeps its own order, so a failed save has to remount it.
  const [failureCount, setFailureCount] = useState(0);
  const isSortable = states.length > 1;

  const renderItem = useCallback<SortableGridRenderItem<GoalState>>(
    ({ item }) => <GoalCard state={item} isSortable={isSortable} />,
    [isSortable],
  );
  const saveOrder = async (orderedStates: GoalState[]) => {
    playHaptic();
    const isSaved = await commit(reorderGoals, orderedStates.map(getGoalId));
    if (!isSaved) setFailureCount((count) => count + 1);
  };

  return (
    <Sortable.Grid
      key={failureCount}
      data={states}
      keyExtractor={getGoalId}
      renderItem={renderItem}
      rowGap={spacing.gap}
      customHandle
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      overDrag="vertical"
      scrollableRef={scrollRef}
      onDragStart={playHaptic}
      onDragEnd={({ data }) => void saveOrder(data)}
    />
  );
}
