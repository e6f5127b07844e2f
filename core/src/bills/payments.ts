import {
  memoizeByItems,
  memoizeByMonth,
  memoizeByReference,
} from '../collections';
import type { Draft } from '../ledger/change';
import type { Transaction } from '../transactions/transaction';
import type { OccurrenceKey } from './bill';

export type BillLink = NonNullable<Transaction['billLink']>;

type Payment = Transaction & { billLink: BillLink };

/** The expenses that pay one occurrence. Their existence is what makes it paid. */
export interface PaymentGroup {
  link: BillLink;
  payments: [Transaction, ...Transaction[]];
}

export function toBillLink({ billId, cycle, dueDate }: BillLink): BillLink {
  return { billId, cycle, dueDate };
}

/**
 * Identifies the expense that the paid toggle or autopay creates. The id is
 * derived, so two devices create one expense. Its tombstone stops autopay.
 */
export function getGeneratedPaymentKey({ billId, cycle }: OccurrenceKey) {
  return { type: 'transaction', id: `payment:${billId}:${cycle}` } as const;
}

export function isGeneratedPayment({
  id,
  billLink,
}: Draft<Transaction>): boolean {
  return billLink !== null && id === getGeneratedPaymentKey(billLink).id;
}

const listPayments = memoizeByMonth((transactions: readonly Transaction[]) =>
  transactions.filter((transaction): transaction is Payment =>
    Boolean(transaction.billLink),
  ),
);

const groupPayments = memoizeByItems((payments: readonly Payment[]) => {
  const groupsByBill = new Map<string, Map<number, PaymentGroup>>();
  for (const payment of payments) {
    const link = payment.billLink;
    const groups =
      groupsByBill.get(link.billId) ?? new Map<number, PaymentGroup>();
    const earlierPayments = groups.get(link.cycle)?.payments ?? [];
    groups.set(link.cycle, { link, payments: [payment, ...earlierPayments] });
    groupsByBill.set(link.billId, groups);
  }
  return groupsByBill;
});

/** Indexes bill payments by bill id, then by cycle. */
export const indexPayments = memoizeByReference(
  (transactions: readonly Transaction[]) =>
    groupPayments(listPayments(transactions)),
);

export const listPaymentGroups = memoizeByReference(
  (transactions: readonly Transaction[]) =>
    [...indexPayments(transactions).values()].flatMap((groups) => [
      ...groups.values(),
    ]),
);
