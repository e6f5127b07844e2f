import { clamp } from 'es-toolkit/math';

import type { Bill } from '../bills/bill';
import { sliceByDate } from '../collections';
import { addDays, type CalendarDate, countDaysBetween } from '../dates';
import type { Ledger } from '../ledger/ledger';
import {
  applyRate,
  type BasisPoints,
  type Cents,
  roundToWholeUnits,
} from '../money';
import { sumSpending, type Transaction } from '../transactions/transaction';
import { hasEnoughHistory, MIN_HISTORY_DAYS } from './estimation';

const SPENDING_HISTORY_DAYS = 90;

/** Half of all weeks cost more than the average, so the estimate exceeds it. */
const SPENDING_MARGIN: BasisPoints = 10_00;

/**
 * An expense is an outlier above OUTLIER_FACTOR times the OUTLIER_RANK-th
 * largest. A median would not do: many coffees would make groceries an outlier.
 */
const OUTLIER_RANK = 4;
const OUTLIER_FACTOR = 3;

function isUnlinkedExpense({ kind, billLink, goalId }: Transaction): boolean {
  return kind === 'expense' && !billLink && !goalId;
}

/** True for a payment that predates its bill, such as rent in an imported statement. */
function isEarlierBillPayment(
  { amount, date }: Transaction,
  bills: readonly Bill[],
): boolean {
  return bills.some(
    ({ terms }) => terms[0]?.amount === amount && date < terms[0].firstDue,
  );
}

function removeOutliers(expenses: readonly Transaction[]): Transaction[] {
  const amounts = new Float64Array(expenses.map(({ amount }) => amount)).sort();
  const limit = OUTLIER_FACTOR * (amounts[amounts.length - OUTLIER_RANK] ?? 0);
  return expenses.filter(({ amount }) => amount <= limit);
}

/** Returns the recent daily average, plus a margin, without bills and one-offs. */
export function estimateDailySpending(
  ledger: Ledger,
  today: CalendarDate,
): Cents {
  const firstExpense = ledger.transactions.find(isUnlinkedExpense);
  if (!firstExpense || !hasEnoughHistory(ledger, today)) return 0;

  const dayCount = clamp(
    countDaysBetween(firstExpense.date, today),
    MIN_HISTORY_DAYS,
    SPENDING_HISTORY_DAYS,
  );
  const expenses = sliceByDate(ledger.transactions, {
    start: addDays(today, -dayCount),
    end: addDays(today, -1),
  }).filter(
    (transaction) =>
      isUnlinkedExpense(transaction) &&
      !isEarlierBillPayment(transaction, ledger.bills),
  );
  const total = Math.max(0, sumSpending(removeOutliers(expenses)));
  const margin = applyRate(total, SPENDING_MARGIN);
  return roundToWholeUnits((total + margin) / dayCount, Math.ceil);
}
