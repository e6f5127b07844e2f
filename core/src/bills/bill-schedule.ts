import { range } from 'es-toolkit/math';

import {
  addDays,
  type CalendarDate,
  createDaySequence,
  createMonthSequence,
  type DateSequence,
  getMonth,
} from '../dates';
import type { Bill, BillTerms } from './bill';

function getDueSequence({
  recurrence,
  firstDue,
  dueDay,
}: BillTerms): DateSequence {
  switch (recurrence) {
    case 'weekly':
      return createDaySequence(firstDue, 7);
    case 'biweekly':
      return createDaySequence(firstDue, 14);
    case 'monthly':
      return createMonthSequence(getMonth(firstDue), 1, [dueDay]);
    case 'quarterly':
      return createMonthSequence(getMonth(firstDue), 3, [dueDay]);
    case 'yearly':
      return createMonthSequence(getMonth(firstDue), 12, [dueDay]);
    case 'once':
      return {
        getDate: () => firstDue,
        findIndex: (date) => (date < firstDue ? -1 : 0),
      };
  }
}

/** Pairs each of the bill's terms with the cycle at which it ends (exclusive). */
function listTermSpans(bill: Bill) {
  return bill.terms.map((terms, index) => ({
    terms,
    endCycle:
      terms.recurrence === 'once'
        ? terms.firstCycle + 1
        : (bill.terms[index + 1]?.firstCycle ?? Infinity),
  }));
}

/** Returns the first cycle of `terms` that is due after `date`. */
export function findCycleAfter(terms: BillTerms, date: CalendarDate): number {
  return (
    terms.firstCycle + Math.max(0, getDueSequence(terms).findIndex(date) + 1)
  );
}

export function findTerms(bill: Bill, cycle: number): BillTerms | undefined {
  return listTermSpans(bill).find(({ endCycle }) => cycle < endCycle)?.terms;
}

export function getLatestTerms(bill: Bill): BillTerms {
  const terms = bill.terms.at(-1);
  if (!terms) throw new Error(`bill.terms is empty for bill ${bill.id}`);
  return terms;
}

export function getScheduledDate(
  terms: BillTerms,
  cycle: number,
): CalendarDate {
  return getDueSequence(terms).getDate(cycle - terms.firstCycle);
}

/** Returns the cycles scheduled from `start` (default: the first) through `end`. */
export function listCycles(
  bill: Bill,
  { start, end }: { start?: CalendarDate; end: CalendarDate },
): number[] {
  return listTermSpans(bill).flatMap(({ terms, endCycle }) =>
    range(
      start ? findCycleAfter(terms, addDays(start, -1)) : terms.firstCycle,
      Math.min(endCycle, findCycleAfter(terms, end)),
    ),
  );
}

/** Returns the first cycle scheduled on or after `date`, else the bill's final cycle. */
export function findCycleFrom(bill: Bill, date: CalendarDate): number {
  for (const { terms, endCycle } of listTermSpans(bill)) {
    const cycle = findCycleAfter(terms, addDays(date, -1));
    if (cycle < endCycle) return cycle;
  }
  return getLatestTerms(bill).firstCycle;
}
