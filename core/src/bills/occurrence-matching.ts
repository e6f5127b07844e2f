import { minBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { type CalendarDate, countDaysBetween } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import type { Transaction } from '../transactions/transaction';
import { findCycleFrom } from './bill-schedule';
import {
  findBill,
  findOccurrence,
  findPlannedOccurrence,
  type Occurrence,
} from './occurrences';
import { isGeneratedPayment } from './payments';

const SEARCH_RADIUS_CYCLES = 12;

interface BillExpense {
  billId: string | null;
  date: CalendarDate;
  /** Without it, the expense is taken to pay a whole occurrence. */
  amount?: Cents;
}

/** True if an expense was linked to `occurrence`, as opposed to generated for it. */
function hasLinkedExpense({ payments }: Occurrence): boolean {
  return !payments.every(isGeneratedPayment);
}

/** Returns what the expenses linked to `occurrence` leave of its planned amount. */
function getRemainder(ledger: Ledger, occurrence: Occurrence): Cents {
  return (
    (findPlannedOccurrence(ledger, occurrence)?.amount ?? 0) - occurrence.amount
  );
}

function findNearest(occurrences: readonly Occurrence[], date: CalendarDate) {
  return minBy(occurrences, ({ dueDate }) =>
    Math.abs(countDaysBetween(date, dueDate)),
  );
}

/**
 * Returns the occurrence that an expense settles: the one that `existing` already
 * pays, else an adjacent one that it completes, else the nearest. If other
 * expenses leave too little of the nearest, it is the nearest unpaid one.
 */
export function findOccurrenceToSettle(
  ledger: Ledger,
  { billId, date, amount }: BillExpense,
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
    .filter(({ status }) => status !== 'skipped');

  const completed = candidates.find(
    (occurrence) =>
      [nextCycle - 1, nextCycle].includes(occurrence.cycle) &&
      hasLinkedExpense(occurrence) &&
      amount === getRemainder(ledger, occurrence),
  );
  if (completed) return completed;

  const nearest = findNearest(candidates, date);
  if (!nearest || !hasLinkedExpense(nearest)) return nearest;
  if (amount && amount < getRemainder(ledger, nearest)) return nearest;
  return findNearest(
    candidates.filter(({ status }) => status === 'unpaid'),
    date,
  );
}
