import {
  addDays,
  type Cents,
  closeEndedPeriods,
  dismissCelebration,
  dismissCloseNotice,
  findCloseNotice,
  type GoalInput,
  MAX_AMOUNT,
  recordBalanceCheck,
  summarizeGoals,
} from '@ebbwise/core';

import type { LedgerBuilder } from './ledger-builder';

export interface SampleGoal extends Partial<GoalInput> {
  target: Cents;
  startedDaysAgo: number;
  deadlineInDays?: number;
}

/**
 * Creates `goals` in the past and fills them by closing every period since.
 * The caller must record the real balance check afterward.
 */
export function addGoals(
  builder: LedgerBuilder,
  goals: readonly SampleGoal[],
): void {
  const { today } = builder;
  for (const { target, startedDaysAgo, deadlineInDays, ...fields } of goals) {
    builder.today = addDays(today, -startedDaysAgo);
    builder.addGoal(target, {
      deadline: deadlineInDays ? addDays(today, deadlineInDays) : null,
      isStartingAmountInBalance: false,
      ...fields,
    });
  }
  builder.today = today;
  // A provisional balance, large enough that it limits no past close.
  builder.commit(recordBalanceCheck, { statedCash: MAX_AMOUNT });
  builder.commit(closeEndedPeriods, undefined);

  const notice = findCloseNotice(builder.ledger, builder.today);
  if (notice) builder.commit(dismissCloseNotice, notice);
  for (const { goal } of summarizeGoals(builder.ledger).done) {
    builder.commit(dismissCelebration, goal.id);
  }
}
