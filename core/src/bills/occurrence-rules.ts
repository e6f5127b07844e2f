import type { Change, Draft, Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { findUserDeletion } from '../ledger/record';
import {
  createTransactionDraft,
  type Transaction,
} from '../transactions/transaction';
import {
  getOccurrenceId,
  type OccurrenceKey,
  type OccurrenceOverride,
} from './bill';
import {
  findBill,
  findOccurrence,
  findOverride,
  listUnpaidOccurrences,
  type Occurrence,
} from './occurrences';
import {
  type BillLink,
  getGeneratedPaymentKey,
  isGeneratedPayment,
  toBillLink,
} from './payments';

export function createGeneratedPayment(
  occurrence: BillLink &
    Pick<Occurrence, 'amount' | 'tag' | 'categoryId' | 'name'>,
  timing: Pick<Transaction, 'date' | 'postedAt'>,
): Draft<Transaction> {
  const { amount, tag, categoryId, name } = occurrence;
  return createTransactionDraft({
    ...getGeneratedPaymentKey(occurrence),
    ...timing,
    kind: 'expense',
    amount,
    tag,
    categoryId,
    note: name,
    billLink: toBillLink(occurrence),
  });
}

export const markOccurrencePaid: Rule<OccurrenceKey> = (
  ledger,
  key,
  { today, now },
) => {
  const occurrence = findOccurrence(ledger, key);
  if (!occurrence || occurrence.status === 'paid') return {};
  return {
    put: [createGeneratedPayment(occurrence, { date: today, postedAt: now })],
  };
};

/** Deletes the generated payment. A hand-entered expense is only unlinked. */
export function markOccurrenceUnpaid(
  ledger: Ledger,
  key: OccurrenceKey,
): Change {
  const occurrence = findOccurrence(ledger, key);
  if (occurrence?.status !== 'paid') return {};
  return {
    put: occurrence.payments
      .filter((payment) => !isGeneratedPayment(payment))
      .map((payment) => ({ ...payment, billLink: null })),
    remove: [getGeneratedPaymentKey(key)],
  };
}

export type OverrideInput = OccurrenceKey & {
  changes: Partial<
    Pick<OccurrenceOverride, 'isSkipped' | 'dueDate' | 'amount'>
  >;
};

/** Skips, moves or reprices one occurrence, and leaves the bill's others as they are. */
export function overrideOccurrence(
  ledger: Ledger,
  { billId, cycle, changes }: OverrideInput,
): Change {
  const key = { billId, cycle };
  const override: Draft<OccurrenceOverride> = findOverride(ledger, key) ?? {
    ...key,
    type: 'occurrenceOverride',
    id: getOccurrenceId(key),
    isSkipped: false,
    dueDate: null,
    amount: null,
  };
  return { put: [{ ...override, ...changes }] };
}

/** Pays each autopay occurrence that has fallen due, dated on its due date. */
export const payAutopayBills: Rule<undefined> = (ledger, _, { today, now }) => {
  const isReversedByUser = (occurrence: Occurrence) => {
    const { id } = getGeneratedPaymentKey(occurrence);
    const deletion = findUserDeletion(ledger.tombstones, id);
    return deletion !== undefined && deletion.deletedOn >= occurrence.dueDate;
  };
  const latestBillEdit = Math.max(
    0,
    ...ledger.bills.map(({ updatedAt }) => updatedAt),
  );
  return {
    isAutomatic: true,
    // The device with the newer bills wins. In seconds, the stamp is below any user edit.
    automaticStamp: Math.floor(latestBillEdit / 1000),
    put: listUnpaidOccurrences(ledger, today)
      .filter(
        (occurrence) => occurrence.isAutopay && !isReversedByUser(occurrence),
      )
      .map((occurrence) =>
        createGeneratedPayment(occurrence, {
          date: occurrence.dueDate,
          // After a same-day balance check only if the bill was saved after it.
          postedAt: Math.min(
            now,
            findBill(ledger, occurrence.billId)?.updatedAt ?? 0,
          ),
        }),
      ),
  };
};
