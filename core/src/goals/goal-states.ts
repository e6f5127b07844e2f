import { groupBy, takeRightWhile } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { memoizeByReference } from '../collections';
import type { CalendarDate } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type BasisPoints, type Cents, FULL_RATE } from '../money';
import {
  EMPTY_GOAL_TOTALS,
  type GoalMovement,
  type GoalTotals,
  listGoalMovements,
} from './goal-movements';
import type { Goal } from './goal-records';

export interface GoalState extends GoalTotals {
  goal: Goal;
  status: 'active' | 'paused' | 'done';
  /** What the goal lacks to reach its target. */
  remaining: Cents;
  /** Rounded down, so that only a finished goal shows 100. */
  percent: number;
  /** Null unless the goal is done. */
  reachedOn: CalendarDate | null;
  /** Oldest first. */
  movements: readonly GoalMovement[];
}

function createGoalState(
  goal: Goal,
  movements: readonly GoalMovement[] = [],
): GoalState {
  const { saved, progress } = movements.at(-1) ?? EMPTY_GOAL_TOTALS;
  const remaining = Math.max(0, goal.target - progress);
  const [reachingMovement] = takeRightWhile(
    movements,
    (movement) => movement.progress >= goal.target,
  );
  const unfinishedStatus = goal.isPaused ? 'paused' : 'active';
  return {
    goal,
    saved,
    progress,
    remaining,
    status: remaining === 0 ? 'done' : unfinishedStatus,
    percent: Math.floor(((goal.target - remaining) * 100) / goal.target),
    reachedOn: reachingMovement?.date ?? null,
    movements,
  };
}

/** Returns every goal with its derived figures, in priority order. */
export const listGoalStates = memoizeByReference(
  (ledger: Ledger): readonly GoalState[] => {
    const movementsByGoal = groupBy(
      listGoalMovements(ledger),
      ({ goalId }) => goalId,
    );
    return ledger.goals
      .map((goal) => createGoalState(goal, movementsByGoal[goal.id]))
      .sort((a, b) => a.goal.priority - b.goal.priority);
  },
);

export function findGoalState(
  ledger: Ledger,
  id: string | null,
): GoalState | undefined {
  return listGoalStates(ledger).find(({ goal }) => goal.id === id);
}

function sumActiveShares(states: readonly GoalState[]): BasisPoints {
  return sumBy(states, ({ goal, status }) =>
    status === 'active' ? goal.share : 0,
  );
}

/** Returns the largest share that the goal with `id` can have while it is active. */
export function getAvailableShare(ledger: Ledger, id: string): BasisPoints {
  const others = listGoalStates(ledger).filter(({ goal }) => goal.id !== id);
  return Math.max(0, FULL_RATE - sumActiveShares(others));
}

export function isCelebrationDue({ goal, reachedOn }: GoalState): boolean {
  return reachedOn !== null && reachedOn > (goal.celebratedOn ?? '');
}

/** Returns the movements that moved money or explain why none moved, newest first. */
export function listGoalHistory({ movements }: GoalState): GoalMovement[] {
  return movements
    .filter(
      ({ kind, source, amount }) =>
        amount !== 0 || (kind === 'allocation' && source.limit !== null),
    )
    .reverse();
}

export interface GoalsSummary {
  /** Active and paused goals, in priority order. */
  unfinished: GoalState[];
  done: GoalState[];
  /** What all goals hold, finished ones included. */
  saved: Cents;
  /** Can exceed 100% after a finished goal reopens or two devices merge. */
  activeShare: BasisPoints;
}

export function summarizeGoals(ledger: Ledger): GoalsSummary {
  const states = listGoalStates(ledger);
  return {
    unfinished: states.filter(({ status }) => status !== 'done'),
    done: states.filter(({ status }) => status === 'done'),
    saved: sumBy(states, ({ saved }) => saved),
    activeShare: sumActiveShares(states),
  };
}
