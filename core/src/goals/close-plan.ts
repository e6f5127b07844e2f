import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { findBalanceCheck } from '../balance/balance';
import { listOccurrences } from '../bills/occurrences';
import { findPartitionIndex } from '../collections';
import {
  type CalendarDate,
  type DateRange,
  getEarlierDate,
  isInRange,
  toCalendarDate,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import { getEarlyPay } from '../outlook/scheduled-pay';
import { type PeriodSummary, summarizePeriod } from '../periods/leftover';
import { isReceivedIncome } from '../transactions/transaction';
import { allocateLeftover, type GoalClaim } from './allocation';
import { getAvailableBalances } from './available-balance';
import { isUnclosedIncome } from './closed-incomes';
import { omitCloses } from './closes';
import { getGoalAmount } from './goal-movements';
import { getAllocationTime, type PeriodClose } from './goal-records';
import { findGoalState, type GoalState, listGoalStates } from './goal-states';

type CloseFigures = Pick<
  PeriodClose,
  'incomeIds' | 'leftover' | 'otherSpending'
>;

type GoalShares = NonNullable<PeriodClose['shares']>;

/** What closing `range` would do. */
export interface ClosePlan
  extends CloseFigures, Pick<PeriodClose, 'allocatedOn' | 'allocations'> {
  range: DateRange;
  total: Cents;
  /** The balance after the allocations and the unpaid bills. */
  resultingBalance: Cents;
  shares: GoalShares;
  earlierTotal: Cents;
  /** True if today's balance, not that of the last day of `range`, cut a claim. */
  isLimitedByCurrentBalance: boolean;
}

export interface CloseOptions {
  today: CalendarDate;
  /** Lets a close by hand take the balance below zero. */
  ignoresBalanceLimit?: boolean;
  /** Goals that take part even if they are paused. */
  includedGoalIds?: readonly string[];
  /** Automatic closes to run again. Each is replaced by the plan for its days. */
  previousCloses?: readonly PeriodClose[];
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

/** A close that runs again keeps its shares, so a later pause or edit does not reach back. */
function listShares(
  ledger: Ledger,
  range: DateRange,
  previousClose: PeriodClose | undefined,
  { today, includedGoalIds = [] }: CloseOptions,
): GoalShares {
  if (previousClose) {
    const { allocations, shares = allocations } = previousClose;
    return shares.map(({ goalId, share }) => ({ goalId, share }));
  }
  const allocatedOn = getEarlierDate(range.end, today);
  return listGoalStates(ledger)
    .filter((state) => getRemainingFrom(state, allocatedOn) > 0)
    .map(({ goal }) => goal)
    .filter(({ share, startDate }) => share > 0 && startDate <= range.end)
    .filter(({ id, isPaused }) => !isPaused || includedGoalIds.includes(id))
    .map(({ id, share }) => ({ goalId: id, share }));
}

function listClaims(
  ledger: Ledger,
  shares: GoalShares,
  date: CalendarDate,
  plannedByGoal: ReadonlyMap<string, Cents>,
): GoalClaim[] {
  return shares.flatMap(({ goalId, share }) => {
    const state = findGoalState(ledger, goalId);
    if (!state) return [];
    const planned = plannedByGoal.get(goalId) ?? 0;
    const remaining = getRemainingFrom(state, date) - planned;
    return remaining > 0 ? { goal: { ...state.goal, share }, remaining } : [];
  });
}

/** Returns what `close` had allocated before `today`. */
function getEarlierTotal(
  ledger: Ledger,
  close: PeriodClose,
  today: CalendarDate,
): Cents {
  return toCalendarDate(getAllocationTime(close)) === today
    ? (close.earlierTotal ?? 0)
    : getGoalAmount(ledger, close);
}

/** Plans a close of each of the ascending `ranges`. Each plan assumes the earlier ones. */
export function planCloses(
  storedLedger: Ledger,
  ranges: readonly DateRange[],
  options: CloseOptions,
): ClosePlan[] {
  const { today, ignoresBalanceLimit, previousCloses = [] } = options;
  const [first] = ranges;
  const last = ranges.at(-1);
  if (!first || !last) return [];
  const ledger = omitCloses(storedLedger, previousCloses);
  const occurrences = listOccurrences(ledger, {
    start: first.start,
    end: last.end,
  });
  const ends = ranges.map(({ end }) => end);
  const balances = getAvailableBalances(ledger, ends, today);
  const checkDate = findBalanceCheck(ledger)?.date ?? '';
  const plannedByGoal = new Map<string, Cents>();
  let plannedTotal = 0;
  // What the closes that are yet to be planned can keep, whatever today's balance.
  let reservedTotal = sumBy(previousCloses, (close) =>
    getEarlierTotal(storedLedger, close, today),
  );

  return ranges.map((range, index) => {
    const previousClose = previousCloses.find(
      ({ date }) => date === range.start,
    );
    const allocatedOn = getEarlierDate(range.end, today);
    const summary = summarizePeriod(
      ledger,
      range,
      occurrences.filter(({ dueDate }) => isInRange(dueDate, range)),
    );
    const figures = getCloseFigures(ledger, summary);

    const earlierTotal = previousClose
      ? getEarlierTotal(storedLedger, previousClose, today)
      : 0;
    reservedTotal -= earlierTotal;
    const balanceAtEnd = (balances.atEnds[index] ?? 0) - plannedTotal;
    // Pay that came early has to cover the next period.
    const availableAtEnd = balanceAtEnd - getEarlyPay(ledger, range);
    // A late close cannot take money that has been spent since its last day.
    const availableToday =
      range.end < today
        ? balances.current - plannedTotal - reservedTotal
        : Infinity;
    const available = Math.min(availableAtEnd, availableToday);
    // That spending does not take back what the goals received before it.
    // After a later balance check, availableAtEnd includes any that was not logged.
    const protectedTotal =
      checkDate > range.end
        ? earlierTotal
        : Math.min(earlierTotal, availableAtEnd);
    const balanceLimit = ignoresBalanceLimit
      ? Infinity
      : Math.max(protectedTotal, available);

    const shares = listShares(ledger, range, previousClose, options);
    const allocations = allocateLeftover(
      listClaims(ledger, shares, allocatedOn, plannedByGoal),
      { ...figures, balanceLimit },
    );
    const total = sumAmounts(allocations);
    plannedTotal += total;
    for (const { goalId, amount } of allocations) {
      plannedByGoal.set(goalId, (plannedByGoal.get(goalId) ?? 0) + amount);
    }
    return {
      ...figures,
      range,
      allocatedOn,
      allocations,
      total,
      resultingBalance: Math.min(balanceAtEnd, availableToday) - total,
      shares,
      earlierTotal,
      isLimitedByCurrentBalance:
        balanceLimit < availableAtEnd &&
        allocations.some(({ limit }) => limit === 'balance'),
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
