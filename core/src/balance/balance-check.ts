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
});

export type BalanceCheck = z.infer<typeof balanceCheckSchema>;

export interface CashMovement {
  date: CalendarDate;
  postedAt: Timestamp;
}

/** True if the cash stated in `check` already reflects `movement`. */
export function isIncludedInCheck(
  check: BalanceCheck,
  movement: CashMovement,
): boolean {
  return movement.date === check.date
    ? movement.postedAt <= check.postedAt
    : movement.date < check.date;
}
