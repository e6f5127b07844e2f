import { findBalanceCheck } from '../balance/balance';
import { type CalendarDate, countDaysBetween } from '../dates';
import type { Ledger } from '../ledger/ledger';

const MAX_CHECK_AGE_DAYS = 14;

/** True if the user has never stated a balance, or not for over two weeks. */
export function isBalanceCheckStale(
  ledger: Ledger,
  today: CalendarDate,
): boolean {
  const check = findBalanceCheck(ledger);
  return !check || countDaysBetween(check.date, today) > MAX_CHECK_AGE_DAYS;
}
