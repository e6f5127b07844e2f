import { uniq } from 'es-toolkit/array';

import { compareStrings } from '../collections';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  isInRange,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import type { Classification } from '../transactions/classification';
import { sumSpending, type Transaction } from '../transactions/transaction';
import { type Bill, getOccurrenceId, type OccurrenceKey } from './bill';
import { findTerms, getScheduledDate, listCycles } from './bill-schedule';
import {
  indexPayments,
  listPaymentGroups,
  type PaymentGroup,
} from './payments';

/** One due date of a bill, derived from its terms, its override and its payments. */
export interface Occurrence extends OccurrenceKey, Classification {
  id: string;
  name: string;
  dueDate: CalendarDate;
  /** The amount paid if it is paid, else the amount planned. */
  amount: Cents;
  status: 'unpaid' | 'paid' | 'skipped';
  isAutopay: boolean;
  payments: readonly Transaction[];
}

type BillTables = Pick<Ledger, 'bills' | 'occurrenceOverrides'>;

export function findBill(
  { bills }: BillTables,
  id: string | null,
): Bill | undefined {
  return bills.find((bill) => bill.id === id);
}

export function findOverride(
  { occurrenceOverrides }: BillTables,
  { billId, cycle }: OccurrenceKey,
) {
  return occurrenceOverrides.find(
    (override) => override.cycle === cycle && override.billId === billId,
  );
}

function createPaidOccurrence(
  ledger: Ledger,
  { link, payments }: PaymentGroup,
): Occurrence {
  const [{ note, tag, categoryId }] = payments;
  return {
    ...link,
    id: getOccurrenceId(link),
    name: findBill(ledger, link.billId)?.name ?? (note || 'Bill'),
    tag,
    categoryId,
    amount: sumSpending(payments),
    status: 'paid',
    isAutopay: false,
    payments,
  };
}

function createPlannedOccurrence(
  ledger: BillTables,
  bill: Bill,
  cycle: number,
): Occurrence | undefined {
  const terms = findTerms(bill, cycle);
  if (!terms?.isActive) return undefined;
  const key = { billId: bill.id, cycle };
  const override = findOverride(ledger, key);
  return {
    ...key,
    id: getOccurrenceId(key),
    name: bill.name,
    tag: bill.tag,
    categoryId: bill.categoryId,
    dueDate: override?.dueDate ?? getScheduledDate(terms, cycle),
    amount: override?.amount ?? terms.amount,
    status: override?.isSkipped ? 'skipped' : 'unpaid',
    isAutopay: terms.isAutopay,
    payments: [],
  };
}

/** Returns the occurrence as its bill and override define it, ignoring any payment. */
export function findPlannedOccurrence(
  ledger: BillTables,
  { billId, cycle }: OccurrenceKey,
): Occurrence | undefined {
  const bill = findBill(ledger, billId);
  return bill && createPlannedOccurrence(ledger, bill, cycle);
}

export function findOccurrence(
  ledger: Ledger,
  key: OccurrenceKey,
): Occurrence | undefined {
  const group = indexPayments(ledger.transactions)
    .get(key.billId)
    ?.get(key.cycle);
  return group
    ? createPaidOccurrence(ledger, group)
    : findPlannedOccurrence(ledger, key);
}

function compareOccurrences(a: Occurrence, b: Occurrence): number {
  return compareStrings(a.dueDate, b.dueDate) || compareStrings(a.id, b.id);
}

function listPlannedOccurrences(
  ledger: Ledger,
  range: { start?: CalendarDate; end: CalendarDate },
): Occurrence[] {
  return ledger.bills
    .flatMap((bill) => {
      const paidCycles = indexPayments(ledger.transactions).get(bill.id);
      // An override can move a cycle into the range from outside it.
      const movedCycles = ledger.occurrenceOverrides
        .filter(({ billId, dueDate }) => billId === bill.id && dueDate !== null)
        .map(({ cycle }) => cycle);
      const unpaidCycles = listCycles(bill, range)
        .concat(movedCycles)
        .filter((cycle) => !paidCycles?.has(cycle));
      return uniq(unpaidCycles).flatMap(
        (cycle) => createPlannedOccurrence(ledger, bill, cycle) ?? [],
      );
    })
    .filter(({ dueDate }) => isInRange(dueDate, { start: dueDate, ...range }));
}

/** Returns occurrences of every status due in `range`, including paid ones of deleted bills. */
export function listOccurrences(
  ledger: Ledger,
  range: DateRange,
): Occurrence[] {
  const paidOccurrences = listPaymentGroups(ledger.transactions)
    .filter(({ link }) => isInRange(link.dueDate, range))
    .map((group) => createPaidOccurrence(ledger, group));
  return [...paidOccurrences, ...listPlannedOccurrences(ledger, range)].sort(
    compareOccurrences,
  );
}

/** Returns every unpaid occurrence due on or before `end`, oldest first. */
export function listUnpaidOccurrences(
  ledger: Ledger,
  end: CalendarDate,
): Occurrence[] {
  return listPlannedOccurrences(ledger, { end })
    .filter(({ status }) => status === 'unpaid')
    .sort(compareOccurrences);
}

export function listOverdueOccurrences(
  ledger: Ledger,
  today: CalendarDate,
): Occurrence[] {
  return listUnpaidOccurrences(ledger, addDays(today, -1));
}

export function isOverdue(
  { status, dueDate }: Occurrence,
  today: CalendarDate,
): boolean {
  return status === 'unpaid' && dueDate < today;
}
