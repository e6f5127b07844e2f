import {
  findGoalState,
  formatFullDate,
  type GoalState,
  isCelebrationDue,
} from '@ebbwise/core';
import { useLocalSearchParams } from 'expo-router';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  NotFoundScreen,
  Pill,
  Screen,
} from '../../../components';
import { useLedger } from '../../../store';
import { openNewTransaction } from '../../transactions';
import { Celebration } from '../celebration';
import { GoalProgress } from '../goal-progress';
import { openGoalForm } from '../open-goal';
import { GoalControls } from './goal-controls';
import { GoalHistory } from './goal-history';
import { type TransferDirection, TransferSheet } from './transfer-sheet';

const STATUS_PILLS = {
  active: { label: 'Saving', tone: 'action' },
  paused: { label: 'Paused', tone: 'neutral' },
  done: { label: 'Done', tone: 'good' },
} as const;

function MoneyButtons({ state }: { state: GoalState }) {
  const [direction, setDirection] = useState<TransferDirection | null>(null);
  const { goal, status, saved } = state;
  const openPurchase = () =>
    openNewTransaction({
      kind: 'expense',
      tag: 'personal',
      amount: saved,
      goalId: goal.id,
    });

  return (
    <>
      {(status !== 'done' || saved > 0) && (
        <ButtonRow>
          {status === 'done' ? (
            <Button
              label="Spend it"
              icon={ShoppingBag}
              onPress={openPurchase}
            />
          ) : (
            <Button
              label="Add money"
              icon={Plus}
              onPress={() => setDirection('deposit')}
            />
          )}
          <Button
            label="Take out"
            icon={Minus}
            variant="secondary"
            disabled={saved === 0}
            onPress={() => setDirection('withdrawal')}
          />
        </ButtonRow>
      )}
      {direction && (
        <TransferSheet
          state={state}
          direction={direction}
          onClose={() => setDirection(null)}
        />
      )}
    </>
  );
}

export function GoalScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = findGoalState(useLedger(), id);
  if (!state) return <NotFoundScreen />;
  const { goal, status } = state;

  return (
    <Screen
      title={goal.name}
      actions={
        <IconButton
          label="Edit goal"
          icon={Pencil}
          onPress={() => openGoalForm(id)}
        />
      }
    >
      {isCelebrationDue(state) && <Celebration goal={goal} />}
      <Card>
        <View style={styles.pills}>
          <Pill {...STATUS_PILLS[status]} />
          {goal.deadline && status !== 'done' && (
            <Pill label={`By ${formatFullDate(goal.deadline)}`} />
          )}
        </View>
        <GoalProgress state={state} />
      </Card>
      <MoneyButtons state={state} />
      {status !== 'done' && <GoalControls goal={goal} />}
      <GoalHistory state={state} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
