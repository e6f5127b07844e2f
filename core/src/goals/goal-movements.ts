import { clamp } from 'es-toolkit/math';

import {
  compareStrings,
  memoizeByMonth,
  memoizeByReference,
  sliceByDate,
} from '../collections';
import type { CalendarDate, DateRange } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Timestamp } from '../ledger/record';
import { type Cents, sumAmounts } from '../money';
import type { Transaction } from '../transactions/transaction';
import { listEffectiveCloses } from './closes';
import type {
  Allocation,
  Goal,
  GoalTransfer,
  PeriodClose,
} from './goal-records';

type GoalEvent = {
  goalId: string;
  /** The id of the transfer, close or expense. */
  recordId: string;
  date: CalendarDate;
  postedAt: Timestamp;
} & (
  | { kind: GoalTransfer['kind']; source: GoalTransfer }
  | { kind: 'allocation'; source: Allocation; close: PeriodClose }
  | { kind: 'purchase'; source: Transaction }
);

export interface GoalTotals {
  /** The money that the goal holds. */
  saved: Cents;
  /** What counts toward the target: `saved`, plus what was spent or released. */
  progress: Cents;
}

/** An event, its signed effect on `saved`, and the goal's totals after it. */
export type GoalMovement = GoalEvent & GoalTotals & { amount: Cents };

export const EMPTY_GOAL_TOTALS: GoalTotals = { saved: 0, progress: 0 };

const listGoalPurchases = memoizeByMonth(
  (transactions: readonly Transaction[]) =>
    transactions.filter(
      (transaction): transaction is Transaction & { goalId: string } =>
        Boolean(transaction.goalId),
    ),
);

function listEvents(ledger: Ledger): GoalEvent[] {
  const transfers = ledger.goalTransfers.map((source): GoalEvent => {
    const { id, kind, goalId, date, postedAt } = source;
    return { kind, source, goalId, recordId: id, date, postedAt };
  });
  const allocations = listEffectiveCloses(ledger.periodCloses).flatMap(
    (close) =>
      close.allocations.map((source): GoalEvent => ({
        kind: 'allocation',
        source,
        close,
        goalId: source.goalId,
        recordId: close.id,
        date: close.allocatedOn,
        postedAt: close.postedAt,
      })),
  );
  const purchases = listGoalPurchases(ledger.transactions).map(
    (source): GoalEvent => ({
      kind: 'purchase',
      source,
      goalId: source.goalId,
      recordId: source.id,
      date: source.date,
      // Last on its day, because an expense can be linked long after it was entered.
      postedAt: Number.MAX_SAFE_INTEGER,
    }),
  );
  return [...transfers, ...allocations, ...purchases].sort(
    (a, b) => compareStrings(a.date, b.date) || a.postedAt - b.postedAt,
  );
}

/**
 * Caps money in at the target and money out at what is saved. Rules apply the
 * same caps, but records merged from offline devices can exceed them together.
 */
function getEffectiveAmount(
  event: GoalEvent,
  totals: GoalTotals,
  minTarget: Cents,
): Cents {
  switch (event.kind) {
    case 'startingAmount':
    case 'deposit':
    case 'allocation':
      return clamp(
        Math.max(event.source.target, minTarget) - totals.progress,
        0,
        event.source.amount,
      );
    case 'withdrawal':
    case 'release':
    case 'purchase':
      return Math.max(0, totals.saved - event.source.amount) - totals.saved;
  }
}

/**
 * Returns the target under which the starting amount was last edited. That edit
 * is backdated, and must not displace money added under an earlier, lower target.
 */
function getStartingTarget({ goalTransfers }: Ledger, goal: Goal): Cents {
  const transfer = goalTransfers.find(
    ({ kind, goalId }) => kind === 'startingAmount' && goalId === goal.id,
  );
  return Math.min(goal.target, transfer?.target ?? 0);
}

/** Returns every movement of every existing goal, oldest first. */
export const listGoalMovements = memoizeByReference(
  (ledger: Ledger): GoalMovement[] => {
    if (ledger.goals.length === 0) return [];
    const totalsByGoal = new Map(
      ledger.goals.map(({ id }) => [id, EMPTY_GOAL_TOTALS]),
    );
    const startingTargets = new Map(
      ledger.goals.map((goal) => [goal.id, getStartingTarget(ledger, goal)]),
    );
    return listEvents(ledger).flatMap((event) => {
      const previous = totalsByGoal.get(event.goalId);
      if (!previous) return [];
      const amount = getEffectiveAmount(
        event,
        previous,
        startingTargets.get(event.goalId) ?? 0,
      );
      const keepsProgress =
        event.kind === 'purchase' || event.kind === 'release';
      const totals = {
        saved: previous.saved + amount,
        progress: previous.progress + (keepsProgress ? 0 : amount),
      };
      totalsByGoal.set(event.goalId, totals);
      return { ...event, ...totals, amount };
    });
  },
);

/** Returns the net amount that moved into all goals in `range`. */
export function sumGoalMovements(
  ledger: Ledger,
  range: Partial<DateRange>,
): Cents {
  return sumAmounts(sliceByDate(listGoalMovements(ledger), range));
}

const sumMovementsByRecord = memoizeByReference((ledger: Ledger) => {
  const totals = new Map<string, Cents>();
  for (const { recordId, amount } of listGoalMovements(ledger)) {
    totals.set(recordId, (totals.get(recordId) ?? 0) + Math.abs(amount));
  }
  return totals;
});

/** Returns what a close put into goals, or what an expense drew from one. */
export function getGoalAmount(ledger: Ledger, { id }: { id: string }): Cents {
  return sumMovementsByRecord(ledger).get(id) ?? 0;
}
