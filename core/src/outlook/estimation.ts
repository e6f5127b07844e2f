import { type CalendarDate, countDaysBetween } from '../dates';
import type { Ledger } from '../ledger/ledger';

/** Nothing is estimated until the oldest transaction is this many days old. */
export const MIN_HISTORY_DAYS = 28;

export function hasEnoughHistory(
  { transactions }: Ledger,
  today: CalendarDate,
): boolean {
  const firstDate = transactions[0]?.date ?? today;
  return countDaysBetween(firstDate, today) >= MIN_HISTORY_DAYS;
}
