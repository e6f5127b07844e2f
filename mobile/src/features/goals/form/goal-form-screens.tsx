import {
  createGoalInputSchema,
  deleteGoal,
  findBalanceCheck,
  findGoalState,
  findStartingTransfer,
  formatAmountInput,
  formatRateInput,
  getAvailableShare,
  type GoalState,
  saveGoal,
} from '@ebbwise/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  FormScreen,
  NotFoundScreen,
  useMoney,
  useSchemaForm,
} from '../../../components';
import { useLedger } from '../../../store';
import { useCommit, useNewId } from '../../saving';
import { GoalFields } from './goal-fields';

const DEFAULT_SHARE = 25_00;

export function NewGoalScreen() {
  const commit = useCommit();
  const ledger = useLedger();
  const id = useNewId();
  const form = useSchemaForm(createGoalInputSchema(ledger), {
    id,
    name: '',
    target: '',
    share: formatRateInput(
      Math.min(DEFAULT_SHARE, getAvailableShare(ledger, id)),
    ),
    deadline: null,
    isActive: true,
    startingAmount: '',
    // Earlier savings are in the balance only if a balance check included them.
    isStartingAmountInBalance:
      findBalanceCheck(ledger)?.areSavingsElsewhere === false,
  });
  return (
    <FormScreen
      title="Add goal"
      form={form}
      onSubmit={(input) => commit(saveGoal, input)}
    >
      <GoalFields autoFocus />
    </FormScreen>
  );
}

export function EditGoalScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ledger = useLedger();
  // Read once, so that the form stays up while it closes after a deletion.
  const [state] = useState(() => findGoalState(ledger, id));
  return state ? <EditGoalForm {...state} /> : <NotFoundScreen />;
}

function EditGoalForm({ goal, saved }: GoalState) {
  const commit = useCommit();
  const ledger = useLedger();
  const money = useMoney();
  const { id, name, deadline } = goal;
  const startingTransfer = findStartingTransfer(ledger, id);
  const form = useSchemaForm(createGoalInputSchema(ledger), {
    id,
    name,
    deadline,
    target: formatAmountInput(goal.target),
    share: formatRateInput(goal.share),
    isActive: !goal.isPaused,
    startingAmount: startingTransfer
      ? formatAmountInput(startingTransfer.amount)
      : '',
    isStartingAmountInBalance: !startingTransfer?.addsCash,
  });
  const balanceEffect =
    saved > 0
      ? `The ${money.formatShort(saved)} it holds goes back to your balance.`
      : 'It holds no money, so your balance stays the same.';

  return (
    <FormScreen
      title="Edit goal"
      form={form}
      onSubmit={(input) => commit(saveGoal, input)}
      deletion={{
        title: `Delete ${name}?`,
        message: `${balanceEffect} Its history is removed, and what it got from past periods shows as leftover again.`,
        onConfirm: () =>
          commit(deleteGoal, id, { undoMessage: `${name} deleted` }),
        onDeleted: () => router.dismissTo('/goals'),
      }}
    >
      <GoalFields />
    </FormScreen>
  );
}
