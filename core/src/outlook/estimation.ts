import { type CalendarDate, countDaysBetween } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';

/** Nothing is estimated until the oldest transaction is this many days old. */
export const MIN_HISTORY_DAYS = 28;

/** Estimates are whole currency units: cents would claim a precision that they lack. */
const CENTS_PER_UNIT: Cents = 100;

export function hasEnoughHistory(
  { transactions }: Ledger,
  today: CalendarDate,
): boolean {
  const firstDate = transactions[0]?.date ?? today;
  return countDaysBetween(firstDate, today) >= MIN_HISTORY_DAYS;
}

export function roundToUnit(
  amount: number,
  round: (value: number) => number,
): Cents {
  return round(amount / CENTS_PER_UNIT) * CENTS_PER_UNIT;
}
