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
    const groupsByCycle =
      groupsByBill.get(link.billId) ?? new Map<number, PaymentGroup>();
    const earlierPayments = groupsByCycle.get(link.cycle)?.payments ?? [];
    groupsByCycle.set(link.cycle, {
      link,
      payments: [payment, ...earlierPayments],
    });
    groupsByBill.set(link.billId, groupsByCycle);
  }
  const groups = [...groupsByBill.values()].flatMap((groupsByCycle) => [
    ...groupsByCycle.values(),
  ]);
  return { groupsByBill, groups };
});

const getPaymentIndex = memoizeByReference(
  (transactions: readonly Transaction[]) =>
    groupPayments(listPayments(transactions)),
);

/** Indexes bill payments by bill id, then by cycle. */
export function indexPayments(transactions: readonly Transaction[]) {
  return getPaymentIndex(transactions).groupsByBill;
}

export function listPaymentGroups(
  transactions: readonly Transaction[],
): readonly PaymentGroup[] {
  return getPaymentIndex(transactions).groups;
}
