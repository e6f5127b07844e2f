import { minBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';

import { compareStrings } from '../collections';
import { type CalendarDate, MAX_DATE, toDayNumber } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import type { Bill, BillTerms, Recurrence } from './bill';
import { getUpcomingTerms } from './bill-rules';
import {
  findOccurrence,
  listOverdueOccurrences,
  type Occurrence,
} from './occurrences';

const PAST_CYCLE_COUNT = 3;
const UPCOMING_CYCLE_COUNT = 4;

const OCCURRENCES_PER_YEAR: Record<Recurrence, number> = {
  weekly: 52,
  biweekly: 26,
  monthly: 12,
  quarterly: 4,
  yearly: 1,
  once: 0,
};

export interface BillSummary {
  bill: Bill;
  terms: BillTerms;
  /** Every overdue occurrence and the few around today, in cycle order. */
  occurrences: Occurrence[];
  nextUnpaid: Occurrence | undefined;
}

/** Returns a summary per bill: the soonest due first, those with nothing due last. */
export function summarizeBills(
  ledger: Ledger,
  today: CalendarDate,
): BillSummary[] {
  const overdueOccurrences = listOverdueOccurrences(ledger, today);
  const summaries = ledger.bills.map((bill): BillSummary => {
    const terms = getUpcomingTerms(ledger, bill, today);
    const cycles = new Set([
      ...overdueOccurrences
        .filter(({ billId }) => billId === bill.id)
        .map(({ cycle }) => cycle),
      ...range(
        Math.max(0, terms.firstCycle - PAST_CYCLE_COUNT),
        terms.firstCycle + UPCOMING_CYCLE_COUNT,
      ),
    ]);
    const occurrences = [...cycles]
      .sort((a, b) => a - b)
      .flatMap(
        (cycle) => findOccurrence(ledger, { billId: bill.id, cycle }) ?? [],
      );
    const nextUnpaid = minBy(
      occurrences.filter(({ status }) => status === 'unpaid'),
      ({ dueDate }) => toDayNumber(dueDate),
    );
    return { bill, terms, occurrences, nextUnpaid };
  });
  const getSortKey = ({ nextUnpaid }: BillSummary) =>
    nextUnpaid?.dueDate ?? MAX_DATE;
  return summaries.sort((a, b) => compareStrings(getSortKey(a), getSortKey(b)));
}

/** Returns what the active recurring bills cost in an average month. */
export function getMonthlyBillCost(summaries: readonly BillSummary[]): Cents {
  const yearlyCost = sumBy(summaries, ({ terms }) =>
    terms.isActive ? terms.amount * OCCURRENCES_PER_YEAR[terms.recurrence] : 0,
  );
  return Math.round(yearlyCost / 12);
}
