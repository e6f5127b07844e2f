import { z } from 'zod';

import type { Ledger } from '../ledger/ledger';
import {
  amountOrZeroInputSchema,
  amountInputSchema,
  type BasisPoints,
  type Cents,
  createRateInputSchema,
  formatRate,
  FULL_RATE,
} from '../money';
import { goalSchema, type GoalTransfer } from './goal-records';
import { findGoalState, getAvailableShare } from './goal-states';

export const shareInputSchema = createRateInputSchema(FULL_RATE);

const goalFieldsSchema = goalSchema
  .pick({ id: true, name: true, deadline: true })
  .extend({
    target: amountInputSchema,
    share: shareInputSchema,
    isActive: z.boolean(),
    startingAmount: amountOrZeroInputSchema,
    /** False if the starting amount is kept in an account that the balance omits. */
    isStartingAmountInBalance: z.boolean(),
  });

export type GoalFormValues = z.input<typeof goalFieldsSchema>;
export type GoalInput = z.output<typeof goalFieldsSchema>;

export function getStartingTransferId(goalId: string): string {
  return `goal-start:${goalId}`;
}

export function findStartingTransfer(
  { goalTransfers }: Ledger,
  goalId: string,
): GoalTransfer | undefined {
  return goalTransfers.find(({ id }) => id === getStartingTransferId(goalId));
}

export function describeShareLimit(availableShare: BasisPoints): string {
  return availableShare > 0
    ? `Shares can’t add up to more than 100%. Only ${formatRate(availableShare)} is still free.`
    : 'Shares can’t add up to more than 100%. Lower or pause another goal first.';
}

/** Returns the progress that the goal would have once `input` is saved. */
function getProgressAfterSave(ledger: Ledger, input: GoalInput): Cents {
  const progress = findGoalState(ledger, input.id)?.progress ?? 0;
  const previousAmount = findStartingTransfer(ledger, input.id)?.amount ?? 0;
  return progress - previousAmount + input.startingAmount;
}

/** Checks the rules that depend on the rest of the ledger. */
function listGoalIssues(ledger: Ledger, input: GoalInput) {
  const issues: { field: keyof GoalInput; message: string }[] = [];
  const progress = getProgressAfterSave(ledger, input);
  const availableShare = getAvailableShare(ledger, input.id);
  const isStartingAmountChanged =
    input.startingAmount !== findStartingTransfer(ledger, input.id)?.amount;

  if (isStartingAmountChanged && input.startingAmount > input.target) {
    issues.push({
      field: 'startingAmount',
      message: 'Enter no more than the target',
    });
  } else if (progress > input.target) {
    issues.push({
      field: 'target',
      message: 'You’ve already saved more than this. Take some out first.',
    });
  }
  const isActive = input.isActive && progress < input.target;
  if (isActive && input.share > availableShare) {
    issues.push({
      field: 'share',
      message: describeShareLimit(availableShare),
    });
  }
  return issues;
}

export function createGoalInputSchema(ledger: Ledger) {
  return goalFieldsSchema.superRefine((input, context) => {
    for (const { field, message } of listGoalIssues(ledger, input)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
