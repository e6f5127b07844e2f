import { type Change, mergeChanges, type Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { getCurrentPeriod } from '../periods/periods';
import type { GoalInput } from './goal-input';
import type { Goal } from './goal-records';
import { getAvailableShare, summarizeGoals } from './goal-states';
import { saveStartingAmount } from './starting-amount';

function findGoal({ goals }: Ledger, id: string): Goal | undefined {
  return goals.find((goal) => goal.id === id);
}

function updateGoal(
  ledger: Ledger,
  id: string,
  updates: Partial<Goal>,
): Change {
  const goal = findGoal(ledger, id);
  return goal ? { put: [{ ...goal, ...updates }] } : {};
}

/** Creates the goal with `input.id`, last in priority, or updates it if it exists. */
export const saveGoal: Rule<GoalInput> = (ledger, input, context) => {
  const { id, name, target, share, deadline, isActive } = input;
  const existing = findGoal(ledger, id);
  const priorities = ledger.goals.map(({ priority }) => priority);
  const goal = {
    type: 'goal',
    id,
    name,
    target,
    share,
    deadline,
    isPaused: !isActive,
    priority: existing?.priority ?? Math.max(-1, ...priorities) + 1,
    startDate:
      existing?.startDate ?? getCurrentPeriod(ledger, context.today).start,
    celebratedOn: existing?.target === target ? existing.celebratedOn : null,
  } as const;
  return mergeChanges([
    { put: [goal] },
    saveStartingAmount(ledger, input, context),
  ]);
};

/** Returns the goal's money to the balance, and its allocations to their periods. */
export function deleteGoal(ledger: Ledger, id: string): Change {
  const isOtherGoal = ({ goalId }: { goalId: string }) => goalId !== id;
  const closes = ledger.periodCloses
    .filter(({ allocations }) => !allocations.every(isOtherGoal))
    .map((close) => ({
      ...close,
      allocations: close.allocations.filter(isOtherGoal),
    }));
  // A transfer that added cash stays, because the user still has that money.
  const transfers = ledger.goalTransfers.filter(
    ({ goalId, addsCash }) => goalId === id && !addsCash,
  );
  return { put: closes, remove: [{ type: 'goal', id }, ...transfers] };
}

export function canResumeGoal(ledger: Ledger, { id, share }: Goal): boolean {
  return share <= getAvailableShare(ledger, id);
}

export function pauseGoal(ledger: Ledger, id: string): Change {
  return updateGoal(ledger, id, { isPaused: true });
}

/** Changes nothing if the active shares would then exceed 100%. */
export function resumeGoal(ledger: Ledger, id: string): Change {
  const goal = findGoal(ledger, id);
  return goal && canResumeGoal(ledger, goal)
    ? updateGoal(ledger, id, { isPaused: false })
    : {};
}

/** Gives the goals with `ids` that order of priority. */
export function reorderGoals(ledger: Ledger, ids: readonly string[]): Change {
  return mergeChanges(
    ids.map((id, priority) =>
      findGoal(ledger, id)?.priority === priority
        ? {}
        : updateGoal(ledger, id, { priority }),
    ),
  );
}

/** Moves an unfinished goal by `offset` positions. A negative `offset` moves it up. */
export function moveGoal(
  ledger: Ledger,
  { id, offset }: { id: string; offset: number },
): Change {
  const ids = summarizeGoals(ledger).unfinished.map(({ goal }) => goal.id);
  const index = ids.indexOf(id);
  if (index < 0) return {};
  ids.splice(index, 1);
  ids.splice(Math.max(0, index + offset), 0, id);
  return reorderGoals(ledger, ids);
}

export const dismissCelebration: Rule<string> = (ledger, id, { today }) =>
  updateGoal(ledger, id, { celebratedOn: today });
