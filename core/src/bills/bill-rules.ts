import { range } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from '../dates';
import {
  type Change,
  isAutomaticRecord,
  mergeChanges,
  type Rule,
} from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { amountInputSchema } from '../money';
import { getCurrentPeriod } from '../periods/periods';
import {
  hasRequiredCategory,
  MISSING_CATEGORY_ISSUE,
  normalizeClassification,
} from '../transactions/classification';
import type { Transaction } from '../transactions/transaction';
import { type Bill, billSchema, type BillTerms, billTermsSchema } from './bill';
import {
  findCycleFrom,
  findTerms,
  getLatestTerms,
  getScheduledDate,
} from './bill-schedule';
import { overrideOccurrence } from './occurrence-rules';
import { findBill, findOccurrence } from './occurrences';

export const billInputSchema = z
  .object({
    ...billSchema.pick({ id: true, name: true, tag: true, categoryId: true })
      .shape,
    ...billTermsSchema.omit({ firstCycle: true, firstDue: true }).shape,
    amount: amountInputSchema,
    nextDue: calendarDateSchema,
  })
  .refine(hasRequiredCategory, MISSING_CATEGORY_ISSUE);

export type BillInput = z.output<typeof billInputSchema>;

/** Returns the terms in force at `cycle`, restated to begin there. */
function getTermsFrom(bill: Bill, cycle: number): BillTerms {
  const terms = findTerms(bill, cycle) ?? getLatestTerms(bill);
  return {
    ...terms,
    firstCycle: cycle,
    firstDue: getScheduledDate(terms, cycle),
  };
}

/**
 * An edit reaches back to the start of the current period and no further. It
 * skips due dates that passed with autopay paused, or resuming would pay them.
 */
function findFirstEditableCycle(
  ledger: Ledger,
  bill: Bill,
  today: CalendarDate,
): number {
  const isAutopayPaused = (cycle: number) => {
    const { isAutopay, isActive } = getTermsFrom(bill, cycle);
    return isAutopay && !isActive;
  };
  const upcomingCycle = findCycleFrom(bill, today);
  let cycle = findCycleFrom(bill, getCurrentPeriod(ledger, today).start);
  while (cycle < upcomingCycle && isAutopayPaused(cycle)) cycle += 1;
  return cycle;
}

/** Returns the terms from the first editable cycle that is neither paid nor skipped. */
export function getUpcomingTerms(
  ledger: Ledger,
  bill: Bill,
  today: CalendarDate,
): BillTerms {
  const isSettled = (cycle: number) => {
    const status = findOccurrence(ledger, { billId: bill.id, cycle })?.status;
    return status === 'paid' || status === 'skipped';
  };
  let cycle = findFirstEditableCycle(ledger, bill, today);
  while (isSettled(cycle) && findTerms(bill, cycle + 1)) cycle += 1;
  return getTermsFrom(bill, cycle);
}

function createTerms(input: BillInput, firstCycle: number): BillTerms {
  const { nextDue, dueDay, recurrence, amount, isActive, isAutopay } = input;
  return {
    firstCycle,
    firstDue: nextDue,
    dueDay,
    recurrence,
    amount,
    isActive,
    isAutopay,
  };
}

/** Applies the amount and switches of `input` from `cycle` on. Due dates stay. */
function repriceTerms(
  bill: Bill,
  cycle: number,
  { amount, isActive, isAutopay }: BillInput,
): BillTerms[] {
  const affected = [
    getTermsFrom(bill, cycle),
    ...bill.terms.filter(({ firstCycle }) => firstCycle > cycle),
  ];
  const repriced = affected.map((terms) => ({
    ...terms,
    amount,
    isActive,
    isAutopay,
  }));
  return isEqual(affected, repriced)
    ? bill.terms
    : [
        ...bill.terms.filter(({ firstCycle }) => firstCycle < cycle),
        ...repriced,
      ];
}

/** Returns the cycle that `input.nextDue` dates, or null if the schedule is unchanged. */
function findRescheduledCycle(
  ledger: Ledger,
  bill: Bill,
  input: BillInput,
  today: CalendarDate,
): number | null {
  const { firstCycle, firstDue, dueDay, recurrence } = getUpcomingTerms(
    ledger,
    bill,
    today,
  );
  if (input.nextDue === firstDue) {
    return input.dueDay === dueDay && input.recurrence === recurrence
      ? null
      : firstCycle;
  }
  // Only a one-time bill can be paid here. A new date makes it due again.
  const isPaid =
    findOccurrence(ledger, { billId: bill.id, cycle: firstCycle })?.status ===
    'paid';
  return isPaid ? firstCycle + 1 : firstCycle;
}

/**
 * Returns the autopay payments that an edit or deletion of `bill` could
 * contradict. Writing them with it keeps them from `removeObsoletePayments`.
 */
function listPaymentsToKeep(
  ledger: Ledger,
  bill: Bill,
  today: CalendarDate,
): Transaction[] {
  const firstCycle = findFirstEditableCycle(ledger, bill, today);
  return ledger.transactions.filter(
    (payment) =>
      payment.billLink?.billId === bill.id &&
      (payment.billLink.cycle >= firstCycle || payment.date > today) &&
      isAutomaticRecord(payment),
  );
}

/** Skips the due dates that passed during the pause, which resuming would otherwise make overdue. */
function skipPausedCycles(
  ledger: Ledger,
  bill: Bill,
  today: CalendarDate,
): Change {
  const firstCycle = Math.max(
    findFirstEditableCycle(ledger, bill, today),
    findCycleFrom(bill, bill.pausedOn ?? today),
  );
  return mergeChanges(
    range(firstCycle, findCycleFrom(bill, today)).map((cycle) =>
      overrideOccurrence(ledger, {
        billId: bill.id,
        cycle,
        changes: { isSkipped: true },
      }),
    ),
  );
}

/** Creates the bill with `input.id`, or updates it if it exists. */
export const saveBill: Rule<BillInput> = (ledger, input, { today }) => {
  const { id, name } = input;
  const bill = findBill(ledger, id);
  const wasActive = !bill || getLatestTerms(bill).isActive;
  const draft = {
    type: 'bill',
    id,
    name,
    ...normalizeClassification(input),
    ...(wasActive && !input.isActive && { pausedOn: today }),
  } as const;
  if (!bill) return { put: [{ ...draft, terms: [createTerms(input, 0)] }] };

  const terms = repriceTerms(
    bill,
    findFirstEditableCycle(ledger, bill, today),
    input,
  );
  const cycle = findRescheduledCycle(ledger, bill, input, today);
  const payments = listPaymentsToKeep(ledger, bill, today);
  if (cycle === null) {
    return mergeChanges([
      { put: [{ ...draft, terms }, ...payments] },
      !wasActive && input.isActive ? skipPausedCycles(ledger, bill, today) : {},
    ]);
  }

  const earlierTerms = terms.filter(({ firstCycle }) => firstCycle < cycle);
  const isSameRecurrence =
    input.recurrence === getTermsFrom(bill, cycle).recurrence;
  return {
    put: [
      { ...draft, terms: [...earlierTerms, createTerms(input, cycle)] },
      ...payments,
    ],
    // Under another recurrence, later cycle numbers mean unrelated dates.
    remove: ledger.occurrenceOverrides.filter(
      (override) =>
        override.billId === id &&
        (isSameRecurrence ? override.cycle === cycle : override.cycle >= cycle),
    ),
  };
};

export function removeBillRecords(ledger: Ledger, id: string): Change {
  const overrides = ledger.occurrenceOverrides.filter(
    ({ billId }) => billId === id,
  );
  return { remove: [{ type: 'bill', id }, ...overrides] };
}

/** Payments are kept, and past periods still count them through their `billLink`. */
export const deleteBill: Rule<string> = (ledger, id, { today }) => {
  const bill = findBill(ledger, id);
  if (!bill) return {};
  return {
    ...removeBillRecords(ledger, id),
    put: listPaymentsToKeep(ledger, bill, today),
  };
};
