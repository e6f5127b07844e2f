import { clamp, sum, sumBy } from 'es-toolkit/math';

import { sliceByDate } from '../collections';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  getEarlierDate,
  getLaterDate,
  getYear,
  getYearRange,
  intersectRanges,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import { sumByDate } from '../periods/income-projection';
import {
  findFirstBusinessIncome,
  listBusinessTransactions,
} from '../tax/business-year';
import { getDeductibleProfit } from '../tax/deductions';
import type { Transaction } from '../transactions/transaction';

const HISTORY_DAYS = 365;
/** A single payday is taken to cover at least this many days of work. */
const SINGLE_PAYDAY_DAYS = 90;
const OUTLIER_FACTOR = 2;
const MAX_DEDUCTION_RATIO = 0.9;
const MIN_RELIABLE_PAYDAY_COUNT = 3;
const MIN_RELIABLE_DAYS = 56;

export interface RunRate {
  /** The days that the sampled income pays for. They can extend past today. */
  window: DateRange;
  /** In fractional cents. */
  dailyIncome: number;
  /** Deductions as a fraction of income. */
  deductionRatio: number;
  hasIncomeOutlier: boolean;
  isReliable: boolean;
}

/** Returns the excess of the largest of `amounts` over the second largest, if it is an outlier. */
function getOutlierExcess(amounts: readonly Cents[]): Cents {
  const [largest = 0, secondLargest = 0] = new Float64Array(amounts)
    .sort()
    .reverse();
  return largest > OUTLIER_FACTOR * secondLargest ? largest - secondLargest : 0;
}

function getPaydayWindow(
  paydays: readonly CalendarDate[],
  today: CalendarDate,
): DateRange {
  const firstPayday = paydays[0] ?? today;
  const lastPayday = paydays.at(-1) ?? today;
  // A single payday may be a back-filled total for the year so far.
  const start =
    paydays.length === 1
      ? getEarlierDate(firstPayday, getYearRange(getYear(today)).start)
      : firstPayday;
  const meanGapDays =
    countDaysBetween(firstPayday, lastPayday) / Math.max(1, paydays.length - 1);
  const dayCount = Math.max(
    meanGapDays * paydays.length,
    SINGLE_PAYDAY_DAYS / paydays.length,
  );
  return {
    start,
    end: getLaterDate(today, addDays(start, Math.round(dayCount) - 1)),
  };
}

/** Includes the idle months of a seasonal business in its run rate. */
function extendToFullYear({ start, end }: DateRange): DateRange {
  return { start: getEarlierDate(start, addDays(end, 1 - HISTORY_DAYS)), end };
}

function sumRecurringDeductions(
  ledger: Ledger,
  transactions: readonly Transaction[],
  range: DateRange,
): Cents {
  const years = [...new Set([range.start, range.end].map(getYear))];
  const deductions = sumBy(
    years.map(getYearRange),
    (yearRange) =>
      getDeductibleProfit(ledger, intersectRanges(yearRange, range)).deductions,
  );
  const purchaseAmounts = sliceByDate(transactions, range)
    .filter(({ kind, isRefund }) => kind === 'expense' && !isRefund)
    .map(({ amount }) => amount);
  return deductions - getOutlierExcess(purchaseAmounts);
}

/** Measures the business over the last 365 days. Returns null if they hold no income. */
export function measureRunRate(
  ledger: Ledger,
  today: CalendarDate,
): RunRate | null {
  const historyStart = addDays(today, 1 - HISTORY_DAYS);
  const transactions = listBusinessTransactions(ledger, {
    start: historyStart,
    end: today,
  });
  const dailyIncomes = sumByDate(
    transactions.filter(({ kind }) => kind === 'income'),
  );
  const paydays = dailyIncomes.map(({ date }) => date);
  if (paydays.length === 0) return null;

  const amounts = dailyIncomes.map(({ amount }) => amount);
  const outlierExcess = paydays.length > 1 ? getOutlierExcess(amounts) : 0;
  const income = sum(amounts) - outlierExcess;
  const paydayWindow = getPaydayWindow(paydays, today);
  const isEstablished =
    (findFirstBusinessIncome(ledger)?.date ?? today) < historyStart;
  const window = isEstablished ? extendToFullYear(paydayWindow) : paydayWindow;
  const deductions = sumRecurringDeductions(ledger, transactions, {
    start: window.start,
    end: today,
  });
  const dayCount = countDaysBetween(window.start, window.end) + 1;
  return {
    window,
    dailyIncome: income / dayCount,
    deductionRatio: clamp(deductions / income, 0, MAX_DEDUCTION_RATIO),
    hasIncomeOutlier: outlierExcess > 0,
    isReliable:
      paydays.length >= MIN_RELIABLE_PAYDAY_COUNT &&
      dayCount >= MIN_RELIABLE_DAYS,
  };
}
