import { median } from 'es-toolkit/math';

import {
  addDays,
  type CalendarDate,
  countMonthsBetween,
  createDaySequence,
  createMonthSequence,
  type DateSequence,
  getDayOfMonth,
  getMonth,
  listDates,
} from '../dates';
import type { Cents } from '../money';
import type {
  DatedAmount,
  IncomeProjection,
} from '../periods/income-projection';

/** A payment under this fraction of the median is small. */
const SMALL_AMOUNT_RATIO = 0.5;

/** A monthly payment that a weekend moves stays this close to its day. */
const MAX_MONTH_DAY_SPREAD = 3;

/** Returns the monthly dates from `lastDate` on, or null unless `payDays` keep one day of the month. */
function findMonthlySequence(
  payDays: readonly DatedAmount[],
  lastDate: CalendarDate,
): DateSequence | null {
  const lastMonth = getMonth(lastDate);
  const isOnePerMonth = payDays.every(
    ({ date }, index) =>
      countMonthsBetween(getMonth(date), lastMonth) ===
      payDays.length - 1 - index,
  );
  const days = payDays.map(({ date }) => getDayOfMonth(date));
  const spread = Math.max(...days) - Math.min(...days);
  return isOnePerMonth && spread <= MAX_MONTH_DAY_SPREAD
    ? createMonthSequence(lastMonth, 1, [Math.ceil(median(days))])
    : null;
}

/** Returns the income of `dayCount` days from `today`, or null if it is irregular or late. */
export function estimateRegularIncome(
  recentPayDays: readonly DatedAmount[],
  { confidence, expectedAmount, gapDays }: IncomeProjection,
  today: CalendarDate,
  dayCount: number,
): Cents[] | null {
  const smallPayDays = recentPayDays.filter(
    ({ amount }) => amount < expectedAmount * SMALL_AMOUNT_RATIO,
  );
  // With a large and a small retainer, the median is the amount of neither.
  if (confidence !== 'high' || smallPayDays.length > 1) return null;

  const lastDate = recentPayDays.at(-1)?.date ?? today;
  const { getDate, findIndex } =
    findMonthlySequence(recentPayDays, lastDate) ??
    createDaySequence(lastDate, gapDays);
  if (getDate(1) < today) return null;

  return listDates({ start: today, end: addDays(today, dayCount - 1) }).map(
    (date) =>
      date > getDate(0) && getDate(findIndex(date)) === date
        ? expectedAmount
        : 0,
  );
}
