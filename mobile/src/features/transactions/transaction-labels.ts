import {
  type CalendarDate,
  CATEGORY_LABELS,
  countDaysBetween,
  type Draft,
  isLateIncome,
  type MoneyFormatter,
  type Transaction,
} from '@ebbwise/core';

import { formatCount } from '../../components';

export function getTransactionTitle({
  note,
  kind,
  categoryId,
}: Draft<Transaction>): string {
  if (note) return note;
  if (categoryId) return CATEGORY_LABELS[categoryId];
  return kind === 'income' ? 'Income' : 'Expense';
}

/** Returns the one fact that is worth showing beside a transaction's tag or date. */
export function getTransactionDetail(
  transaction: Transaction,
  today: CalendarDate,
  money: MoneyFormatter,
): string | null {
  const {
    date,
    isExpected,
    reserveAmount,
    isRefund,
    billLink,
    categoryId,
    note,
  } = transaction;
  if (isLateIncome(transaction, today))
    return `${formatCount(countDaysBetween(date, today), 'day')} late`;
  if (isExpected) return 'Expected';
  if (reserveAmount > 0) return `${money.formatShort(reserveAmount)} reserved`;
  if (isRefund) return 'Money back';
  if (billLink) return 'Bill';
  if (transaction.goalId) return 'From a goal';
  return categoryId && note ? CATEGORY_LABELS[categoryId] : null;
}
