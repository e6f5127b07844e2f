import { z } from 'zod';

import { calendarDateSchema } from '../dates';
import {
  createRecordSchema,
  type Timestamp,
  timestampSchema,
} from '../ledger/record';
import { createTextSchema } from '../ledger/text-schema';
import { centsSchema, FULL_RATE, positiveCentsSchema } from '../money';

const MAX_GOAL_NAME_LENGTH = 40;

const shareSchema = z.int().min(0).max(FULL_RATE);

/** What a goal holds, and whether it is done, are derived in `goal-movements.ts`. */
export const goalSchema = createRecordSchema('goal', {
  name: createTextSchema('name', MAX_GOAL_NAME_LENGTH).min(1, 'Enter a name'),
  target: positiveCentsSchema,
  /** The goal's part of each leftover, in basis points. */
  share: shareSchema,
  /** Lower values are paid first. */
  priority: z.int(),
  deadline: calendarDateSchema.nullable(),
  isPaused: z.boolean(),
  /** The start of the period that was open at creation. The goal shares in no earlier one. */
  startDate: calendarDateSchema,
  /** When the user last dismissed the celebration of reaching the target. */
  celebratedOn: calendarDateSchema.nullable(),
});

export type Goal = z.infer<typeof goalSchema>;

/** Money that the user moved into or out of a goal by hand. */
export const goalTransferSchema = createRecordSchema('goalTransfer', {
  goalId: z.string(),
  /** A `withdrawal` lowers the goal's progress. A `release` does not. */
  kind: z.enum(['startingAmount', 'deposit', 'withdrawal', 'release']),
  amount: positiveCentsSchema,
  /** The goal's target at the time, which caps a deposit. */
  target: positiveCentsSchema,
  /** True if `amount` was not part of the ledger's cash, and so adds to it. */
  addsCash: z.boolean(),
  date: calendarDateSchema,
  postedAt: timestampSchema,
});

export type GoalTransfer = z.infer<typeof goalTransferSchema>;

const allocationSchema = z.object({
  goalId: z.string(),
  /** The goal's share and target at the time. */
  share: shareSchema,
  target: positiveCentsSchema,
  /** `share` of the leftover, before any limit. */
  shareAmount: centsSchema.nonnegative(),
  amount: centsSchema.nonnegative(),
  /** Why `amount` is less than `shareAmount`, or null if they are equal. */
  limit: z.enum(['target', 'leftover', 'spending', 'balance']).nullable(),
});

export type Allocation = z.infer<typeof allocationSchema>;

/** The close of the days from `date` through `end`, with all of its allocations. */
export const periodCloseSchema = createRecordSchema('periodClose', {
  date: calendarDateSchema,
  end: calendarDateSchema,
  /** The day on which the allocations leave the balance. */
  allocatedOn: calendarDateSchema,
  postedAt: timestampSchema,
  status: z.enum(['automatic', 'manual', 'undone']),
  /** True for an automatic close in Manual mode, where the next income ends a period. */
  isEndedByIncome: z.boolean().optional(),
  /** No other close may use these incomes, even if their dates change. */
  incomeIds: z.array(z.string()),
  /** The figures that the allocations were computed from. */
  leftover: centsSchema,
  otherSpending: centsSchema,
  /** In priority order. */
  allocations: z.array(allocationSchema),
  /** The active goals at the first run of an automatic close, in priority order. */
  shares: z
    .array(allocationSchema.pick({ goalId: true, share: true }))
    .optional(),
  /** When a rerun last changed the allocations. `postedAt` stays that of the first run. */
  revisedAt: timestampSchema.optional(),
  /** What the close had allocated before the day of `revisedAt`. */
  earlierTotal: centsSchema.nonnegative().optional(),
  /** The statements with days from `date` to `through` when the close last ran. */
  knownImports: z
    .object({ through: calendarDateSchema, ids: z.array(z.string()) })
    .optional(),
});

export type PeriodClose = z.infer<typeof periodCloseSchema>;

/** Returns when the close's current allocations were made. */
export function getAllocationTime({
  postedAt,
  revisedAt = 0,
}: PeriodClose): Timestamp {
  return Math.max(postedAt, revisedAt);
}
