import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from '../dates';
import type { Draft } from '../ledger/change';
import { createRecordSchema, timestampSchema } from '../ledger/record';
import { createTextSchema } from '../ledger/text-schema';
import {
  type Cents,
  nonNegativeCentsSchema,
  positiveCentsSchema,
} from '../money';
import { statementOriginSchema } from '../statements/statement-origin';
import { reserveRateSchema, splitIncome } from '../tax/reserve-rate';
import { classificationSchema } from './classification';

export const MAX_NOTE_LENGTH = 200;

export const transactionSchema = createRecordSchema('transaction', {
  kind: z.enum(['income', 'expense']),
  amount: positiveCentsSchema,
  date: calendarDateSchema,
  ...classificationSchema.shape,
  note: createTextSchema('note', MAX_NOTE_LENGTH),
  source: z.enum(['manual', 'invoice', 'statement']),
  externalInvoiceId: z.string().nullable(),
  /** When the cash movement was entered. Orders it against others of its day. */
  postedAt: timestampSchema,
  /** Income that has not been received. */
  isExpected: z.boolean(),
  /** The date that an income had before it was marked received. */
  expectedDate: calendarDateSchema.optional(),
  /** The rate in force at creation, unless overridden for this income. */
  reserveRate: reserveRateSchema,
  reserveAmount: nonNegativeCentsSchema,
  /** An expense that returns money. */
  isRefund: z.boolean(),
  /** The goal whose savings pay for this expense. */
  goalId: z.string().nullable(),
  /** The bill occurrence that this expense pays. It outlives the bill. */
  billLink: z
    .object({ billId: z.string(), cycle: z.int(), dueDate: calendarDateSchema })
    .nullable(),
  statementOrigin: statementOriginSchema.nullable(),
});

export type Transaction = z.infer<typeof transactionSchema>;

export type TransactionFields = Partial<Draft<Transaction>> &
  Pick<Transaction, 'id' | 'kind' | 'amount' | 'date' | 'tag' | 'postedAt'>;

/** Fills defaults, derives the reserve, and clears fields that do not apply to `kind`. */
export function createTransactionDraft(
  fields: TransactionFields,
): Draft<Transaction> {
  const { id, kind, amount, date, tag, postedAt } = fields;
  const isIncome = kind === 'income';
  const isRefund = !isIncome && (fields.isRefund ?? false);
  const reserveRate = isIncome ? (fields.reserveRate ?? 0) : 0;
  return {
    type: 'transaction',
    id,
    kind,
    amount,
    date,
    tag,
    categoryId:
      isIncome || tag === 'personal' ? null : (fields.categoryId ?? null),
    note: fields.note ?? '',
    source: fields.source ?? 'manual',
    externalInvoiceId: fields.externalInvoiceId ?? null,
    postedAt,
    isExpected: isIncome && (fields.isExpected ?? false),
    reserveRate,
    reserveAmount: splitIncome({ amount, tag, reserveRate }).reserve,
    isRefund,
    goalId:
      isIncome || isRefund || fields.billLink ? null : (fields.goalId ?? null),
    billLink: isIncome || isRefund ? null : (fields.billLink ?? null),
    statementOrigin: fields.statementOrigin ?? null,
  };
}

export function isReceivedIncome({ kind, isExpected }: Transaction): boolean {
  return kind === 'income' && !isExpected;
}

export function isLateIncome(
  { isExpected, date }: Transaction,
  today: CalendarDate,
): boolean {
  return isExpected && date < today;
}

/** Positive for money in (income, refunds), negative for money out. */
export function getSignedAmount({
  kind,
  amount,
  isRefund,
}: Draft<Transaction>): Cents {
  return kind === 'income' || isRefund ? amount : -amount;
}

/** Returns the net effect on cash. Expected income has none. */
export function sumCashFlow(transactions: readonly Transaction[]): Cents {
  return transactions.reduce(
    (total, transaction) =>
      transaction.isExpected ? total : total + getSignedAmount(transaction),
    0,
  );
}

/** Returns the total spent on `expenses`, net of refunds. */
export function sumSpending(expenses: readonly Transaction[]): Cents {
  return expenses.reduce(
    (total, expense) => total - getSignedAmount(expense),
    0,
  );
}

export function sumReserves(incomes: readonly Draft<Transaction>[]): Cents {
  return incomes.reduce((total, income) => total + income.reserveAmount, 0);
}
