import { minBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { type CalendarDate, countDaysBetween } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Transaction } from '../transactions/transaction';
import { findCycleFrom } from './bill-schedule';
import { findBill, findOccurrence, type Occurrence } from './occurrences';
import { isGeneratedPayment } from './payments';

const SEARCH_RADIUS_CYCLES = 12;

/**
 * Returns the occurrence of `billId` that an expense on `date` settles: the one
 * that `existing` already pays, else the nearest that no hand-entered expense pays.
 */
export function findOccurrenceToSettle(
  ledger: Ledger,
  { billId, date }: { billId: string | null; date: CalendarDate },
  existing?: Transaction,
): Occurrence | undefined {
  // A generated payment's id is derived from its link, so it cannot be relinked.
  if (
    existing?.billLink &&
    (existing.billLink.billId === billId || isGeneratedPayment(existing))
  ) {
    return findOccurrence(ledger, existing.billLink);
  }
  const bill = findBill(ledger, billId);
  if (!bill) return undefined;

  const nextCycle = findCycleFrom(bill, date);
  const candidates = range(
    Math.max(0, nextCycle - SEARCH_RADIUS_CYCLES),
    nextCycle + SEARCH_RADIUS_CYCLES,
  )
    .flatMap(
      (cycle) => findOccurrence(ledger, { billId: bill.id, cycle }) ?? [],
    )
    .filter(
      ({ status, payments }) =>
        status !== 'skipped' && payments.every(isGeneratedPayment),
    );
  return minBy(candidates, ({ dueDate }) =>
    Math.abs(countDaysBetween(date, dueDate)),
  );
}
