import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from '../dates';
import {
  createRecordSchema,
  type Timestamp,
  timestampSchema,
} from '../ledger/record';
import { centsSchema } from '../money';

/** Only the latest check is used, so each one replaces the last under this id. */
export const BALANCE_CHECK_ID = 'balance-check';

export const balanceCheckSchema = createRecordSchema('balanceCheck', {
  date: calendarDateSchema,
  postedAt: timestampSchema,
  /** All of the user's money, including any savings that are kept elsewhere. */
  cash: centsSchema,
  areSavingsElsewhere: z.boolean(),
  // Each of the next two applies only if its date is `date`. Version 1.1 copies them to a later check.
  /** The pay date whose usual pay `cash` does not include yet. */
  pendingPayDate: calendarDateSchema.nullish(),
  /** What the ledger then showed as paid from the reserve and the goals. */
  spentSavings: z
    .object({ date: calendarDateSchema, amount: centsSchema })
    .optional(),
});

export type BalanceCheck = z.infer<typeof balanceCheckSchema>;

export interface CashMovement {
  date: CalendarDate;
  postedAt: Timestamp;
}

/** True if the cash stated in `check` already reflects `movement`. */
export function isIncludedInCheck(
  check: CashMovement,
  movement: CashMovement,
): boolean {
  return movement.date === check.date
    ? movement.postedAt <= check.postedAt
    : movement.date < check.date;
}
