import { groupBy } from 'es-toolkit/array';

import { listOccurrences, type Occurrence } from '../bills/occurrences';
import { sliceByDate } from '../collections';
import {
  type CalendarDate,
  type CalendarMonth,
  countDaysBetween,
  type DateRange,
  getMonthRange,
  listDates,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import { projectNextIncome } from '../periods/income-projection';
import { getActiveSchedule } from '../periods/periods';
import type { Transaction } from '../transactions/transaction';
import { hasDatedPayment } from './next-payment';
import type { Outlook } from './projection';
import { listScheduledPayDates } from './scheduled-pay';
import { type DayStatus, getDayStatus } from './tight-alert';

export interface CashCalendarDay {
  date: CalendarDate;
  /** Null for a past day. */
  projection: { balance: Cents; status: DayStatus } | null;
  hasPay: boolean;
  hasBill: boolean;
  /** True if pay is likely on this day, but the projection counts no payment for it. */
  hasUncountedPay: boolean;
  /** The day's bills that are not among its known items: paid, skipped or overdue. */
  recordedOccurrences: Occurrence[];
  /** The day's transactions that are neither known items nor payments of those bills. */
  recordedTransactions: Transaction[];
}

/** Returns the dates of a schedule without an amount, or the date projected on Overview. */
function listTentativePayDates(
  ledger: Ledger,
  today: CalendarDate,
  range: DateRange,
): CalendarDate[] {
  const { settings } = ledger;
  if (getActiveSchedule(settings)) {
    return settings.usualPay ? [] : listScheduledPayDates(settings, range);
  }
  const projection = projectNextIncome(ledger, today);
  return projection ? [projection.expectedDate] : [];
}

/** Returns every day of `month` with its markers, records and projected status. */
export function listCashCalendarDays(
  ledger: Ledger,
  outlook: Outlook,
  month: CalendarMonth,
): CashCalendarDay[] {
  const range = getMonthRange(month);
  const occurrencesByDate = groupBy(
    listOccurrences(ledger, range),
    ({ dueDate }) => dueDate,
  );
  const transactionsByDate = groupBy(
    sliceByDate(ledger.transactions, range),
    ({ date }) => date,
  );
  const tentativePayDates = listTentativePayDates(ledger, outlook.today, range);

  return listDates(range).map((date) => {
    const day = outlook.days[countDaysBetween(outlook.today, date)];
    const knownItems = day?.knownItems ?? [];
    const knownIds = new Set(knownItems.map(({ id }) => id));
    const occurrences = occurrencesByDate[date] ?? [];
    const transactions = transactionsByDate[date] ?? [];

    const hasIncome =
      transactions.some(({ kind }) => kind === 'income') ||
      (day !== undefined && hasDatedPayment(outlook, day));
    const hasUncountedPay =
      day !== undefined && !hasIncome && tentativePayDates.includes(date);

    return {
      date,
      projection: day
        ? { balance: day.balance, status: getDayStatus(outlook, day) }
        : null,
      hasPay: hasIncome || hasUncountedPay,
      hasBill:
        occurrences.some(({ status }) => status !== 'skipped') ||
        knownItems.some(({ amount }) => amount < 0),
      hasUncountedPay,
      recordedOccurrences: occurrences.filter(({ id }) => !knownIds.has(id)),
      recordedTransactions: transactions.filter(
        ({ id, billLink }) => !knownIds.has(id) && billLink?.dueDate !== date,
      ),
    };
  });
}
