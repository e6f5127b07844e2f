import { type BasisPoints, type Cents, FULL_RATE } from '../money';
import type { Allocation, Goal } from './goal-records';

export interface GoalClaim {
  goal: Goal;
  /** What the goal lacks to reach its target. */
  remaining: Cents;
}

interface AllocationFunds {
  /** The period's leftover before any allocation. */
  leftover: Cents;
  otherSpending: Cents;
  /** The most that may leave the balance. */
  balanceLimit: Cents;
}

/** Returns `share` of `leftover`, rounded down. */
function getShareAmount(leftover: Cents, share: BasisPoints): Cents {
  return Math.floor((Math.max(0, leftover) * share) / FULL_RATE);
}

/** Returns the most that all claims together can receive, and what limits it. */
function getBudget({ leftover, otherSpending, balanceLimit }: AllocationFunds) {
  const afterSpending = leftover - Math.max(0, otherSpending);
  const periodLimit = otherSpending > 0 ? 'spending' : 'leftover';
  return {
    amount: Math.max(0, Math.min(afterSpending, balanceLimit)),
    limit: Math.max(0, balanceLimit) < afterSpending ? 'balance' : periodLimit,
  } as const;
}

/** Pays `claims` in order, each up to its share of the leftover, until the funds run out. */
export function allocateLeftover(
  claims: readonly GoalClaim[],
  funds: AllocationFunds,
): Allocation[] {
  const budget = getBudget(funds);
  let unallocated = budget.amount;
  return claims.map(({ goal: { id, share, target }, remaining }) => {
    const shareAmount = getShareAmount(funds.leftover, share);
    const claimed = Math.min(shareAmount, remaining);
    const amount = Math.min(claimed, unallocated);
    unallocated -= amount;

    const claimLimit = claimed < shareAmount ? 'target' : null;
    const limit = amount < claimed ? budget.limit : claimLimit;
    return { goalId: id, share, target, shareAmount, amount, limit };
  });
}
