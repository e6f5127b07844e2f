import { memoizeByReference } from '../collections';
import type { Draft } from '../ledger/change';
import type { Transaction } from '../transactions/transaction';
import type { OccurrenceKey } from './bill';

export type BillLink = NonNullable<Transaction['billLink']>;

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

/** Indexes bill payments by bill id, then by cycle. */
export const indexPayments = memoizeByReference(
  (transactions: readonly Transaction[]) => {
    const groupsByBill = new Map<string, Map<number, PaymentGroup>>();
    for (const transaction of transactions) {
      const link = transaction.billLink;
      if (!link) continue;
      const groups =
        groupsByBill.get(link.billId) ?? new Map<number, PaymentGroup>();
      const earlierPayments = groups.get(link.cycle)?.payments ?? [];
      groups.set(link.cycle, {
        link,
        payments: [transaction, ...earlierPayments],
      });
      groupsByBill.set(link.billId, groups);
    }
    return groupsByBill;
  },
);

export const listPaymentGroups = memoizeByReference(
  (transactions: readonly Transaction[]) =>
    [...indexPayments(transactions).values()].flatMap((groups) => [
      ...groups.values(),
    ]),
);
