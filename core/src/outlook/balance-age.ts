import { findBalanceCheck } from '../balance/balance';
import { type CalendarDate, countDaysBetween } from '../dates';
import type { Ledger } from '../ledger/ledger';

const MAX_CHECK_AGE_DAYS = 14;

/** True if the balance check is missing, over two weeks old, or dated after `today`. */
export function isBalanceCheckStale(
  ledger: Ledger,
  today: CalendarDate,
): boolean {
  const check = findBalanceCheck(ledger);
  if (!check) return true;
  const ageDays = countDaysBetween(check.date, today);
  return ageDays < 0 || ageDays > MAX_CHECK_AGE_DAYS;
}
