import {
  type BasisPoints,
  formatRate,
  FULL_RATE,
  type GoalsSummary,
  type GoalState,
  isCelebrationDue,
  summarizeGoals,
} from '@ebbwise/core';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import {
  Button,
  HeroCard,
  EmptyState,
  IconButton,
  LeadAmount,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Text,
  useMoney,
} from '../../../components';
import { createLedgerSelector, useAppSelector, useToday } from '../../../store';
import { spacing } from '../../../theme';
import { Celebration } from '../celebration';
import { describeCompletion } from '../goal-labels';
import { openGoal } from '../open-goal';
import { SortableGoalList } from './sortable-goal-list';

const selectGoalsSummary = createLedgerSelector(summarizeGoals);

const openNewGoal = () => router.push('/goal/new');

function describeActiveShare(share: BasisPoints): string {
  if (share === 0) return 'No goal has a share of your leftover right now';
  return share > FULL_RATE
    ? `Shares add up to ${formatRate(share)}, so lower goals get less`
    : `${formatRate(share)} of each leftover goes to goals, top one first`;
}

function DoneSection({ states }: { states: GoalState[] }) {
  const money = useMoney();
  const today = useToday();
  return (
    <Section title="Done">
      <RowGroup>
        {states.map((state) => (
          <ListRow
            key={state.goal.id}
            testID="done-goal"
            icon={Check}
            tone="good"
            title={state.goal.name}
            subtitle={describeCompletion(state, today, money)}
            value={money.format(state.goal.target)}
            valueColor={state.saved > 0 ? 'text' : 'muted'}
            onPress={() => openGoal(state.goal.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function GoalsContent({ unfinished, done, saved, activeShare }: GoalsSummary) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <HeroCard>
        <Text variant="caption" color="onHeroMuted">
          Saved in your goals
        </Text>
        <LeadAmount amount={saved} testID="goal-savings" />
        <Text variant="caption" color="onHeroMuted">
          {describeActiveShare(activeShare)}
        </Text>
      </HeroCard>
      {done.filter(isCelebrationDue).map(({ goal }) => (
        <Celebration key={goal.id} goal={goal} />
      ))}
      {unfinished.length > 0 ? (
        <SortableGoalList states={unfinished} scrollRef={scrollRef} />
      ) : (
        <Button
          label="Add your next goal"
          variant="secondary"
          onPress={openNewGoal}
        />
      )}
      {done.length > 0 && <DoneSection states={done} />}
    </Animated.ScrollView>
  );
}

export function GoalsScreen() {
  const summary = useAppSelector(selectGoalsSummary);
  const isEmpty = summary.unfinished.length + summary.done.length === 0;
  return (
    <Screen
      kind="tab"
      title="Goals"
      isScrollable={isEmpty}
      actions={
        <IconButton
          label="Add goal"
          icon={Plus}
          variant="primary"
          onPress={openNewGoal}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={Target}
          title="Goals that fill themselves"
          message="Give a goal a share of your leftover. When a pay period ends, that much is set aside, and only from money you really have."
        >
          <Button label="Add your first goal" onPress={openNewGoal} />
        </EmptyState>
      ) : (
        <GoalsContent {...summary} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.margin, paddingTop: 0, gap: spacing.gap },
});
