import { range as listIntegers } from 'es-toolkit/math';

import { memoizeByMonth, sliceByDate } from '../collections';
import {
  addMonths,
  type CalendarDate,
  type CalendarMonth,
  type DateRange,
  getEarlierDate,
  getMonthRange,
  getYear,
  getYearRange,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import type { CategoryId } from '../transactions/classification';
import {
  getSignedAmount,
  isReceivedIncome,
  type Transaction,
} from '../transactions/transaction';

export interface CategoryTotal {
  categoryId: CategoryId;
  /** Net of refunds, so it can be negative. */
  amount: Cents;
}

export interface BusinessTotals {
  income: Cents;
  expenses: Cents;
  profit: Cents;
  /** The categories that have a transaction, largest first. */
  categories: CategoryTotal[];
}

export interface BusinessMonth extends BusinessTotals {
  month: CalendarMonth;
}

/** Returns the whole of a past `year`, or the current one through `today`. */
export function getYearToDate(year: number, today: CalendarDate): DateRange {
  const { start, end } = getYearRange(year);
  return { start, end: getEarlierDate(end, today) };
}

const filterBusinessTransactions = memoizeByMonth(
  (transactions: readonly Transaction[]) =>
    transactions.filter(
      ({ tag, isExpected }) => tag === 'business' && !isExpected,
    ),
);

/** Returns the only transactions that tax figures may use: business expenses and received business income. */
export function listBusinessTransactions(
  { transactions }: Ledger,
  range: Partial<DateRange>,
): Transaction[] {
  return sliceByDate(filterBusinessTransactions(transactions), range);
}

export function findFirstBusinessIncome({
  transactions,
}: Ledger): Transaction | undefined {
  return filterBusinessTransactions(transactions).find(isReceivedIncome);
}

/** Returns the category of a business expense, or null for income. */
export function getTaxCategory({
  kind,
  categoryId,
}: Transaction): CategoryId | null {
  return kind === 'income' ? null : (categoryId ?? 'other');
}

function sumBusinessTransactions(
  transactions: readonly Transaction[],
): BusinessTotals {
  let income = 0;
  const amountByCategory = new Map<CategoryId, Cents>();
  for (const transaction of transactions) {
    const categoryId = getTaxCategory(transaction);
    if (categoryId === null) {
      income += transaction.amount;
    } else {
      const subtotal = amountByCategory.get(categoryId) ?? 0;
      amountByCategory.set(categoryId, subtotal - getSignedAmount(transaction));
    }
  }
  const categories = [...amountByCategory]
    .map(([categoryId, amount]) => ({ categoryId, amount }))
    .sort((a, b) => b.amount - a.amount);
  const expenses = sumAmounts(categories);
  return { income, expenses, profit: income - expenses, categories };
}

export function summarizeBusiness(
  ledger: Ledger,
  range: DateRange,
): BusinessTotals {
  return sumBusinessTransactions(listBusinessTransactions(ledger, range));
}

/** Returns all 12 months of `year`. Those after `today` are empty. */
export function listBusinessMonths(
  ledger: Ledger,
  year: number,
  today: CalendarDate,
): BusinessMonth[] {
  const transactions = listBusinessTransactions(
    ledger,
    getYearToDate(year, today),
  );
  return listIntegers(12).map((index) => {
    const month = addMonths(`${year}-01`, index);
    return {
      month,
      ...sumBusinessTransactions(
        sliceByDate(transactions, getMonthRange(month)),
      ),
    };
  });
}

/** Returns the current year, the previous one, and each earlier year with tax data, newest first. */
export function listTaxYears(ledger: Ledger, today: CalendarDate): number[] {
  const currentYear = getYear(today);
  const firstYear = getYear(ledger.transactions[0]?.date ?? today);
  const transactionYears = listIntegers(firstYear, currentYear).filter((year) =>
    sliceByDate(ledger.transactions, getYearRange(year)).some(
      ({ tag }) => tag === 'business',
    ),
  );
  const eventYears = [
    ...ledger.taxPayments,
    ...ledger.reserveAdjustments,
    ...ledger.taxSettlements,
  ].map(({ taxYear }) => taxYear);
  return [
    ...new Set([
      currentYear,
      currentYear - 1,
      ...transactionYears,
      ...eventYears,
      ...ledger.trips.map(({ date }) => getYear(date)),
    ]),
  ]
    .filter((year) => year <= currentYear)
    .sort((a, b) => b - a);
}
