import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';

import { sliceByDate } from '../collections';
import { type CalendarDate, type DateRange, isInRange } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { getCurrentPeriod, type PayPeriod } from '../periods/periods';
import { type CloseOptions, type ClosePlan, planClose } from './close-plan';
import { isUnclosedIncome } from './closed-incomes';
import { listEffectiveCloses, listUnclosedRanges } from './closes';
import { listGoalMovements } from './goal-movements';
import type { Allocation, PeriodClose } from './goal-records';

function listOverlappingCloses(ledger: Ledger, period: PayPeriod) {
  return listEffectiveCloses(ledger.periodCloses).filter(
    ({ date, end }) => date <= period.end && end >= period.start,
  );
}

export function hasUnclosedIncome(ledger: Ledger, range: DateRange): boolean {
  return sliceByDate(ledger.transactions, range).some((income) =>
    isUnclosedIncome(ledger, income),
  );
}

/**
 * Returns the days of `period` that await a close, or null if it is closed. A
 * partly closed period is open only if its other days have unallocated income.
 */
function findOpenRange(ledger: Ledger, period: PayPeriod): DateRange | null {
  if (listOverlappingCloses(ledger, period).length === 0) return period;
  const openRange = listUnclosedRanges(ledger.periodCloses, period).find(
    (range) => hasUnclosedIncome(ledger, range),
  );
  return openRange ?? null;
}

export function isPeriodClosed(ledger: Ledger, period: PayPeriod): boolean {
  return findOpenRange(ledger, period) === null;
}

export interface ManualClosePlan extends ClosePlan {
  /** The closes that a recalculation replaces. */
  replacedCloses: readonly PeriodClose[];
}

/** Plans "Close period" for an open `period`, and "Recalculate" for a closed one. */
export function planManualClose(
  ledger: Ledger,
  period: PayPeriod,
  options: CloseOptions,
): ManualClosePlan {
  const openRange = findOpenRange(ledger, period);
  if (openRange) {
    return { ...planClose(ledger, openRange, options), replacedCloses: [] };
  }
  const [replacedCloses, periodCloses] = partition(
    ledger.periodCloses,
    ({ date }) => isInRange(date, period),
  );
  // Pausing a goal must not cost it what it received before.
  const includedGoalIds = replacedCloses
    .flatMap(({ allocations }) => allocations)
    .map(({ goalId }) => goalId);
  const plan = planClose({ ...ledger, periodCloses }, period, {
    ...options,
    includedGoalIds,
  });
  return { ...plan, replacedCloses };
}

/** Returns what the current period would allocate, or null once it is closed. */
export function previewCurrentClose(
  ledger: Ledger,
  today: CalendarDate,
): ClosePlan | null {
  if (ledger.goals.length === 0) return null;
  const openRange = findOpenRange(ledger, getCurrentPeriod(ledger, today));
  return openRange && planClose(ledger, openRange, { today });
}

function sumAllocationsByGoal(allocations: readonly Allocation[]) {
  const totals = new Map<string, Allocation>();
  for (const allocation of allocations) {
    const total = totals.get(allocation.goalId);
    totals.set(allocation.goalId, {
      ...allocation,
      shareAmount: allocation.shareAmount + (total?.shareAmount ?? 0),
      amount: allocation.amount + (total?.amount ?? 0),
      limit: allocation.limit ?? total?.limit ?? null,
    });
  }
  return [...totals.values()];
}

/** Returns what `closes` gave each existing goal in total, at the amounts that took effect. */
export function listPaidAllocations(
  ledger: Ledger,
  closes: readonly PeriodClose[],
): Allocation[] {
  const closeIds = new Set(closes.map(({ id }) => id));
  const allocations = listGoalMovements(ledger).flatMap(
    ({ kind, source, recordId, amount }) => {
      if (kind !== 'allocation' || !closeIds.has(recordId)) return [];
      const limit = amount < source.amount ? 'target' : source.limit;
      return { ...source, amount, limit };
    },
  );
  return sumAllocationsByGoal(allocations);
}

export interface CloseStatus {
  isClosed: boolean;
  /** The closes that cover days of the period. The first can begin before it. */
  closes: PeriodClose[];
  /** What "Close period" or "Recalculate" would do. */
  plan: ManualClosePlan;
  /** True if the period was edited after its close in a way that affects the goals. */
  isOutdated: boolean;
}

function listPayouts(allocations: readonly Allocation[]) {
  return allocations
    .filter(({ amount }) => amount > 0)
    .map(({ goalId, amount }) => ({ goalId, amount }));
}

export function hasSamePayouts(
  first: readonly Allocation[],
  second: readonly Allocation[],
): boolean {
  return isEqual(listPayouts(first), listPayouts(second));
}

function differsFromCloses(
  plan: ClosePlan,
  closes: readonly PeriodClose[],
): boolean {
  const hasSameFigures =
    sumBy(closes, ({ leftover }) => leftover) === plan.leftover &&
    sumBy(closes, ({ otherSpending }) => otherSpending) === plan.otherSpending;
  const allocations = closes.flatMap((close) => close.allocations);
  return !hasSameFigures && !hasSamePayouts(allocations, plan.allocations);
}

/** Returns null if `period` has not begun, or if it is open and no goal shares in it. */
export function getCloseStatus(
  ledger: Ledger,
  period: PayPeriod,
  today: CalendarDate,
): CloseStatus | null {
  const hasGoals = ledger.goals.some(
    ({ startDate }) => startDate <= period.end,
  );
  if (period.start > today || !hasGoals) return null;

  const isClosed = isPeriodClosed(ledger, period);
  const closes = listOverlappingCloses(ledger, period);
  const plan = planManualClose(ledger, period, { today });
  if (closes.length === 0 && plan.allocations.length === 0) return null;

  const isUndone = closes.some(({ status }) => status === 'undone');
  const isOutdated =
    isClosed &&
    !isUndone &&
    differsFromCloses(plan, listEffectiveCloses(plan.replacedCloses));
  return { isClosed, closes, plan, isOutdated };
}
