import { z } from 'zod';

import { findOccurrenceToSettle } from '../bills/occurrence-matching';
import {
  getGeneratedPaymentKey,
  isGeneratedPayment,
  toBillLink,
} from '../bills/payments';
import type { Change, Rule, RuleContext } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { amountInputSchema } from '../money';
import { hasRequiredCategory, MISSING_CATEGORY_ISSUE } from './classification';
import {
  createTransactionDraft,
  type Transaction,
  transactionSchema,
} from './transaction';

export const transactionInputSchema = transactionSchema
  .pick({
    id: true,
    kind: true,
    date: true,
    tag: true,
    categoryId: true,
    note: true,
    isExpected: true,
    isRefund: true,
  })
  .extend({
    amount: amountInputSchema,
    billId: z.string().nullable(),
    goalId: transactionSchema.shape.goalId.optional(),
    /** Overrides `getDefaultReserveRate` for this income. */
    reserveRate: transactionSchema.shape.reserveRate.optional(),
  })
  .refine(
    (input) => input.kind === 'income' || hasRequiredCategory(input),
    MISSING_CATEGORY_ISSUE,
  );

export type TransactionInput = z.output<typeof transactionInputSchema>;

/** Searches from the newest transaction, since most edits are to recent ones. */
export function findTransaction(
  { transactions }: Ledger,
  id: string,
): Transaction | undefined {
  return transactions.findLast((transaction) => transaction.id === id);
}

/** An existing income keeps its rate; the current setting applies to new income only. */
export function getDefaultReserveRate(
  { settings }: Ledger,
  existing?: Transaction,
) {
  return existing?.kind === 'income'
    ? existing.reserveRate
    : settings.reserveRate;
}

function planSave(
  ledger: Ledger,
  input: TransactionInput,
  { today, now }: RuleContext,
  existing?: Transaction,
): Change {
  const occurrence = findOccurrenceToSettle(ledger, input, existing);
  const hasMovedCash =
    existing && !existing.isExpected && existing.date <= today;
  const draft = createTransactionDraft({
    ...existing,
    ...input,
    isExpected: input.isExpected || input.date > today,
    postedAt: hasMovedCash ? existing.postedAt : now,
    reserveRate: input.reserveRate ?? getDefaultReserveRate(ledger, existing),
    billLink: occurrence ? toBillLink(occurrence) : null,
  });

  const replacesGeneratedPayment = draft.billLink && !isGeneratedPayment(draft);
  const isMarkedReceived = existing?.isExpected && !draft.isExpected;
  return {
    put: [isMarkedReceived ? { ...draft, expectedDate: existing.date } : draft],
    remove: replacesGeneratedPayment
      ? occurrence?.payments.filter(isGeneratedPayment)
      : [],
  };
}

/** Creates a transaction whose `input.id` is new, without searching the ledger for it. */
export const addTransaction: Rule<TransactionInput> = (
  ledger,
  input,
  context,
) => planSave(ledger, input, context);

/** Creates the transaction with `input.id`, or updates it if it exists. */
export const saveTransaction: Rule<TransactionInput> = (
  ledger,
  input,
  context,
) => planSave(ledger, input, context, findTransaction(ledger, input.id));

export function deleteTransaction(ledger: Ledger, id: string): Change {
  const transaction = findTransaction(ledger, id);
  if (!transaction) return {};
  const { billLink } = transaction;
  return {
    remove:
      billLink && !isGeneratedPayment(transaction)
        ? [transaction, getGeneratedPaymentKey(billLink)]
        : [transaction],
  };
}

/** Marking an expected income received dates it today. */
export function toReceivedIncome(
  income: Transaction,
  { today, now }: RuleContext,
): Transaction {
  return {
    ...income,
    isExpected: false,
    expectedDate: income.date,
    date: today,
    postedAt: now,
  };
}

export const setIncomeReceived: Rule<{ id: string; isReceived: boolean }> = (
  ledger,
  { id, isReceived },
  context,
) => {
  const income = findTransaction(ledger, id);
  if (income?.isExpected !== isReceived) return {};
  return {
    put: [
      isReceived
        ? toReceivedIncome(income, context)
        : { ...income, isExpected: true },
    ],
  };
};
