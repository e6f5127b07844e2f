import { memoizeByReference } from '../collections';
import { type Change, isAutomaticRecord } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import type { Transaction } from '../transactions/transaction';
import type { OccurrenceKey } from './bill';
import { findBill, findOverride, findPlannedOccurrence } from './occurrences';
import { isGeneratedPayment, listPaymentGroups } from './payments';

/** Memoized per payment, because the whole history is tested after every change. */
const getPlanMatcher = memoizeByReference((bills: Ledger['bills']) =>
  memoizeByReference((occurrenceOverrides: Ledger['occurrenceOverrides']) =>
    memoizeByReference(({ billLink, amount, date }: Transaction) => {
      const occurrence =
        billLink &&
        findPlannedOccurrence({ bills, occurrenceOverrides }, billLink);
      return (
        occurrence?.status === 'unpaid' &&
        occurrence.isAutopay &&
        occurrence.amount === amount &&
        occurrence.dueDate === date
      );
    }),
  ),
);

/**
 * True if autopay wrote `payment` on a device that had not yet seen an edit of
 * its bill. An edit restamps the payments that it saw, so those never qualify.
 */
function isStaleAutopay(
  ledger: Ledger,
  key: OccurrenceKey,
  payment: Transaction,
): boolean {
  if (!isAutomaticRecord(payment)) return false;
  const deletion = ledger.tombstones.get(key.billId);
  if (deletion) return payment.date > deletion.deletedOn;
  const bill = findBill(ledger, key.billId);
  if (!bill) return false;
  // Autopay copies the bill's stamp to postedAt, so an equal one means no edit since.
  if (payment.postedAt === bill.updatedAt && !findOverride(ledger, key))
    return false;
  const matchesPlan = getPlanMatcher(ledger.bills)(ledger.occurrenceOverrides);
  return !matchesPlan(payment);
}

/** Removes the generated payments that a linked expense or an edit on another device contradicts. */
export function removeObsoletePayments(ledger: Ledger): Change {
  const remove = listPaymentGroups(ledger.transactions).flatMap(
    ({ link, payments }) =>
      payments.filter(
        (payment) =>
          (payments.length > 1 || isStaleAutopay(ledger, link, payment)) &&
          isGeneratedPayment(payment),
      ),
  );
  return { remove, isAutomatic: true, isRollback: true };
}
