import { groupBy } from 'es-toolkit/array';

import { getBalance, hasBalance } from '../balance/balance';
import {
  addMonths,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  getMonth,
  getMonthRange,
  listDates,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import { estimateIncome, type IncomeMethod } from './income-estimate';
import { type KnownItem, listKnownItems } from './known-items';
import { estimateDailySpending } from './spending-estimate';

const FUTURE_MONTH_COUNT = 2;

export interface DailyBalance {
  date: CalendarDate;
  /** The balance at the end of `date`. */
  balance: Cents;
}

/** `balance` = the previous balance + `knownItems` + `estimatedIncome` − `estimatedSpending`. */
export interface OutlookDay extends DailyBalance {
  knownItems: KnownItem[];
  estimatedIncome: Cents;
  estimatedSpending: Cents;
}

export interface Outlook {
  today: CalendarDate;
  threshold: Cents;
  /** The balance now, before today's known items. */
  currentBalance: Cents;
  dailySpending: Cents;
  /** Null if no income is estimated. */
  incomeMethod: IncomeMethod | null;
  /** Consecutive days. Index 0 is today. */
  days: OutlookDay[];
}

/** Returns the days that the calendar projects: today through the end of the month after next. */
export function getOutlookRange(today: CalendarDate): DateRange {
  const lastMonth = addMonths(getMonth(today), FUTURE_MONTH_COUNT);
  return { start: today, end: getMonthRange(lastMonth).end };
}

/**
 * The one projection behind the calendar, the banner and the notification.
 * A day's figures do not depend on `end`. Returns null if there is no balance.
 */
export function projectOutlook(
  ledger: Ledger,
  today: CalendarDate,
  end: CalendarDate = getOutlookRange(today).end,
): Outlook | null {
  if (!hasBalance(ledger)) return null;

  const currentBalance = getBalance(ledger, today).balance;
  const dailySpending = estimateDailySpending(ledger, today);
  const dayCount = countDaysBetween(today, end) + 1;
  const income = estimateIncome(ledger, today, dayCount);
  const itemsByDate = groupBy(
    listKnownItems(ledger, today, end, income),
    ({ date }) => date,
  );

  let balance = currentBalance;
  const days = listDates({ start: today, end }).map((date, index) => {
    const knownItems = itemsByDate[date] ?? [];
    const estimatedIncome = income?.amounts[index] ?? 0;
    // Today's spending is logged as it happens, so the estimate starts tomorrow.
    const estimatedSpending = date === today ? 0 : dailySpending;
    balance += sumAmounts(knownItems) + estimatedIncome - estimatedSpending;
    return { date, knownItems, estimatedIncome, estimatedSpending, balance };
  });

  return {
    today,
    threshold: ledger.settings.tightThreshold,
    currentBalance,
    dailySpending,
    incomeMethod: income?.method ?? null,
    days,
  };
}
