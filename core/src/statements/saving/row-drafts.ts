import { clamp } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';

import { toBillLink } from '../../bills/payments';
import type { CalendarDate } from '../../dates';
import type { Draft } from '../../ledger/change';
import type { Ledger } from '../../ledger/ledger';
import { applyRate, type BasisPoints, FULL_RATE } from '../../money';
import type { QuarterKey } from '../../tax/quarter-dates';
import { MAX_RESERVE_RATE } from '../../tax/reserve-rate';
import {
  createTransactionDraft,
  type Transaction,
} from '../../transactions/transaction';
import {
  createLink,
  getTaxPaymentId,
  type GroupChoice,
  STATEMENT_POSTED_AT,
} from '../import-records';
import { indexTransactionsById } from '../review/imported-rows';
import type { ImportEntry } from '../review/entries';
import { createPayoutFees } from '../review/invoice-payouts';
import { getAccountKey, type Match } from '../review/match-candidates';

export interface DraftContext {
  ledger: Ledger;
  importId: string;
  today: CalendarDate;
  separateIds: ReadonlySet<string>;
}

/** Returns the current rate, unless the file states a reserve that it does not give. */
function getReserveRate(
  { row, amount }: ImportEntry,
  currentRate: BasisPoints,
): BasisPoints {
  const { reserveAmount, tag } = row;
  if (reserveAmount === null || tag !== 'business') return currentRate;
  if (reserveAmount === applyRate(amount, currentRate)) return currentRate;
  const statedRate = Math.round((reserveAmount * FULL_RATE) / amount);
  return clamp(statedRate, 0, MAX_RESERVE_RATE);
}

export function createRowDraft(
  entry: ImportEntry,
  { treatment, tag, categoryId }: GroupChoice,
  { ledger, importId, today, separateIds }: DraftContext,
): Draft<Transaction> {
  const { id, date, amount, note, row } = entry;
  const isRefund = treatment === 'refund';
  const isSeparate = separateIds.has(id);
  return createTransactionDraft({
    id,
    kind: amount > 0 && !isRefund ? 'income' : 'expense',
    amount: Math.abs(amount),
    date,
    tag,
    categoryId,
    note,
    isRefund,
    source: 'statement',
    postedAt: STATEMENT_POSTED_AT,
    isExpected: row.isExpected || date > today,
    reserveRate: getReserveRate(entry, ledger.settings.reserveRate),
    statementOrigin: {
      importId,
      accountKey: getAccountKey(entry),
      alternateDate: row.alternateDate,
      processor: isSeparate ? null : entry.processor,
      isSeparate,
    },
  });
}

/** A payee other than the IRS that the user marks as tax is taken to be their state. */
export function createTaxPaymentDrafts(
  row: Draft<Transaction>,
  quarter: QuarterKey,
  isFederal: boolean,
): Draft[] {
  const id = getTaxPaymentId(row.id);
  return [
    {
      type: 'taxPayment',
      id,
      ...quarter,
      date: row.date,
      postedAt: STATEMENT_POSTED_AT,
      federalAmount: isFederal ? row.amount : 0,
      stateAmount: isFederal ? 0 : row.amount,
    },
    createLink(row, [id]),
  ];
}

export function createMatchDrafts(
  row: Draft<Transaction>,
  { kind, amount, recordIds, occurrence }: Match,
  { transactions }: Ledger,
): Draft[] {
  // Once confirmed, it is a duplicate, and its earlier record stands for it.
  if (kind === 'identicalRow') return [];
  if (occurrence) {
    const { tag, categoryId } = occurrence;
    return [{ ...row, tag, categoryId, billLink: toBillLink(occurrence) }];
  }
  if (kind === 'invoice') {
    return [createLink(row, recordIds), ...createPayoutFees(row, amount)];
  }

  // The statement has the real date and amount of what the ledger only planned.
  const target = indexTransactionsById(transactions).get(recordIds[0] ?? '');
  const isReceived = kind === 'expectedIncome' && !row.isExpected;
  const isCorrected =
    kind === 'paidBill' &&
    (target?.amount !== row.amount || row.date < target.date);
  if (!target || !(isReceived || isCorrected)) {
    // Restamped, an autopay payment is kept whatever later happens to its bill.
    const confirmedPayments = target && kind === 'paidBill' ? [target] : [];
    return [createLink(row, recordIds), ...confirmedPayments];
  }
  const fields = ['amount', 'date', 'isExpected', 'postedAt'] as const;
  return [
    createLink(row, recordIds, pick(target, fields)),
    createTransactionDraft({ ...target, ...pick(row, fields) }),
  ];
}
