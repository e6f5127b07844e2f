import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { listOccurrences } from '../bills/occurrences';
import { findPartitionIndex } from '../collections';
import {
  type CalendarDate,
  type DateRange,
  getEarlierDate,
  isInRange,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import { type PeriodSummary, summarizePeriod } from '../periods/leftover';
import { isReceivedIncome } from '../transactions/transaction';
import { allocateLeftover, type GoalClaim } from './allocation';
import { listAvailableBalances } from './available-balance';
import { isUnclosedIncome } from './closed-incomes';
import type { PeriodClose } from './goal-records';
import { type GoalState, listGoalStates } from './goal-states';

type CloseFigures = Pick<
  PeriodClose,
  'incomeIds' | 'leftover' | 'otherSpending'
>;

/** What closing `range` would do. */
export interface ClosePlan
  extends CloseFigures, Pick<PeriodClose, 'allocatedOn' | 'allocations'> {
  range: DateRange;
  total: Cents;
  /** The balance after the allocations and the unpaid bills. */
  resultingBalance: Cents;
}

export interface CloseOptions {
  today: CalendarDate;
  /** Lets a close by hand take the balance below zero. */
  ignoresBalanceLimit?: boolean;
  /** Goals that take part even if they are paused. */
  includedGoalIds?: readonly string[];
}

/** The leftover is before any allocation, and omits incomes that another close has used. */
function getCloseFigures(ledger: Ledger, summary: PeriodSummary): CloseFigures {
  const [incomes, closedIncomes] = partition(
    summary.incomes.filter(isReceivedIncome),
    (income) => isUnclosedIncome(ledger, income),
  );
  const closedNetIncome = sumBy(
    closedIncomes,
    ({ amount, reserveAmount }) => amount - reserveAmount,
  );
  return {
    incomeIds: incomes.map(({ id }) => id),
    leftover: summary.leftover + summary.goals - closedNetIncome,
    otherSpending: summary.otherSpending,
  };
}

/** Money added on `date` must fit under the target on every later day too. */
function getRemainingFrom(
  { goal, movements }: GoalState,
  date: CalendarDate,
): Cents {
  const laterIndex = findPartitionIndex(
    movements,
    (movement) => movement.date <= date,
  );
  const peakProgress = movements
    .slice(Math.max(0, laterIndex - 1))
    .reduce((peak, { progress }) => Math.max(peak, progress), 0);
  return goal.target - peakProgress;
}

/** Plans a close of each of the ascending `ranges`. Each plan assumes the earlier ones. */
export function planCloses(
  ledger: Ledger,
  ranges: readonly DateRange[],
  { today, ignoresBalanceLimit, includedGoalIds = [] }: CloseOptions,
): ClosePlan[] {
  const [first] = ranges;
  const last = ranges.at(-1);
  if (!first || !last) return [];
  const occurrences = listOccurrences(ledger, {
    start: first.start,
    end: last.end,
  });
  const states = listGoalStates(ledger).filter(
    ({ goal: { id, share, isPaused } }) =>
      share > 0 && (!isPaused || includedGoalIds.includes(id)),
  );
  const ends = ranges.map(({ end }) => end);
  const availableBalances = listAvailableBalances(ledger, ends, today);
  const plannedByGoal = new Map<string, Cents>();
  const getPlanned = (goalId: string) => plannedByGoal.get(goalId) ?? 0;
  let plannedTotal = 0;

  return ranges.map((range, index) => {
    const allocatedOn = getEarlierDate(range.end, today);
    const summary = summarizePeriod(
      ledger,
      range,
      occurrences.filter(({ dueDate }) => isInRange(dueDate, range)),
    );
    const figures = getCloseFigures(ledger, summary);
    const available = (availableBalances[index] ?? 0) - plannedTotal;
    const claims = states
      .filter(({ goal }) => goal.startDate <= range.end)
      .map((state): GoalClaim => ({
        goal: state.goal,
        remaining:
          getRemainingFrom(state, allocatedOn) - getPlanned(state.goal.id),
      }))
      .filter(({ remaining }) => remaining > 0);
    const allocations = allocateLeftover(claims, {
      ...figures,
      balanceLimit: ignoresBalanceLimit ? Infinity : available,
    });

    const total = sumAmounts(allocations);
    plannedTotal += total;
    for (const { goalId, amount } of allocations) {
      plannedByGoal.set(goalId, getPlanned(goalId) + amount);
    }
    return {
      ...figures,
      range,
      allocatedOn,
      allocations,
      total,
      resultingBalance: available - total,
    };
  });
}

export function planClose(
  ledger: Ledger,
  range: DateRange,
  options: CloseOptions,
): ClosePlan {
  return planCloses(ledger, [range], options)[0] as ClosePlan;
}
