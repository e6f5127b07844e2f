import { type DateRange, isInRange, MAX_DATE } from '../dates';
import type { Cents } from '../money';
import type { DailyBalance } from './projection';

/** Returns the earliest of the days with the lowest balance. `days` must not be empty. */
export function findLowestDay(days: readonly DailyBalance[]): DailyBalance {
  const { date, balance } = days.reduce((lowest, day) =>
    day.balance < lowest.balance ? day : lowest,
  );
  return { date, balance };
}

/** Adds `amount` to each balance from `start` through `end` (default: the last day). */
export function offsetBalances(
  days: readonly DailyBalance[],
  amount: Cents,
  { start, end = MAX_DATE }: Pick<DateRange, 'start'> & Partial<DateRange>,
): DailyBalance[] {
  return days.map(({ date, balance }) => ({
    date,
    balance: isInRange(date, { start, end }) ? balance + amount : balance,
  }));
}
