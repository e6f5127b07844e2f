import { getBalance } from '../balance/balance';
import type { CalendarDate } from '../dates';
import type { Draft, Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import type { GoalTransfer } from './goal-records';
import { canResumeGoal } from './goal-rules';
import { findGoalState, type GoalState } from './goal-states';

interface GoalTransferInput extends Pick<
  GoalTransfer,
  'id' | 'goalId' | 'amount'
> {
  kind: Exclude<GoalTransfer['kind'], 'startingAmount'>;
}

export function getMaxTransferAmount(
  { remaining, saved }: GoalState,
  kind: GoalTransferInput['kind'],
): Cents {
  return kind === 'deposit' ? remaining : saved;
}

/** Returns the balance that the transfer would leave. */
export function previewGoalTransfer(
  ledger: Ledger,
  { kind, amount }: Pick<GoalTransferInput, 'kind' | 'amount'>,
  today: CalendarDate,
): Cents {
  const { balance } = getBalance(ledger, today);
  return kind === 'deposit' ? balance - amount : balance + amount;
}

/**
 * Moves money between the balance and a goal. A withdrawal reopens a finished
 * goal, paused if its share no longer fits within 100%.
 */
export const transferGoalMoney: Rule<GoalTransferInput> = (
  ledger,
  input,
  { today, now },
) => {
  const state = findGoalState(ledger, input.goalId);
  if (!state) return {};
  const { goal, status } = state;
  const { id, goalId, kind } = input;
  const amount = Math.min(input.amount, getMaxTransferAmount(state, kind));
  if (amount <= 0) return {};

  const transfer: Draft<GoalTransfer> = {
    type: 'goalTransfer',
    id,
    goalId,
    kind,
    amount,
    target: goal.target,
    addsCash: false,
    date: today,
    postedAt: now,
  };
  if (status !== 'done' || kind !== 'withdrawal') return { put: [transfer] };

  const isPaused = goal.isPaused || !canResumeGoal(ledger, goal);
  return { put: [transfer, { ...goal, isPaused, celebratedOn: null }] };
};
