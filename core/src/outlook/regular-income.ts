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

/** Below this fraction of the median, as with a large and a small retainer, no amount is usual. */
const MIN_AMOUNT_RATIO = 0.5;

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
  const latestDay = Math.max(...days);
  return isOnePerMonth && latestDay - Math.min(...days) <= MAX_MONTH_DAY_SPREAD
    ? createMonthSequence(lastMonth, 1, [latestDay])
    : null;
}

/** Returns the income of `dayCount` days from `today`, or null if it is irregular or late. */
export function estimateRegularIncome(
  recentPayDays: readonly DatedAmount[],
  { confidence, expectedAmount, gapDays }: IncomeProjection,
  today: CalendarDate,
  dayCount: number,
): Cents[] | null {
  const hasUsualAmount = recentPayDays.every(
    ({ amount }) => amount >= expectedAmount * MIN_AMOUNT_RATIO,
  );
  if (confidence !== 'high' || !hasUsualAmount) return null;

  const lastDate = recentPayDays.at(-1)?.date ?? today;
  const { getDate, findIndex } =
    findMonthlySequence(recentPayDays, lastDate) ??
    createDaySequence(lastDate, gapDays);
  if (getDate(1) < today) return null;

  return listDates({ start: today, end: addDays(today, dayCount - 1) }).map(
    (date) =>
      date > lastDate && getDate(findIndex(date)) === date ? expectedAmount : 0,
  );
}
