import { addDays, type CalendarDate } from '../../dates';
import type { Ledger } from '../../ledger/ledger';
import {
  addQuarters,
  getQuarterId,
  getUpcomingQuarter,
  type QuarterKey,
} from '../../tax/quarter-dates';
import { getQuarterStatus } from '../../tax/quarter-summary';
import { getGroupChoice, type ImportDecisions } from './decisions';
import type { PayeeGroup } from './groups';

/** A payment this soon after a deadline is more likely late than early for the next. */
const LATE_PAYMENT_DAYS = 21;

function getQuarterByDate(date: CalendarDate): QuarterKey {
  return getUpcomingQuarter(addDays(date, -LATE_PAYMENT_DAYS));
}

/** Returns the quarters that a payment on `date` can plausibly be for, oldest first. */
export function listPaymentQuarters(date: CalendarDate): QuarterKey[] {
  return [-2, -1, 0, 1].map((offset) =>
    addQuarters(getQuarterByDate(date), offset),
  );
}

/** Returns the quarter that each tax payment in `group` pays, by entry id. An overdue quarter takes the next payment. */
export function assignQuarters(
  ledger: Ledger,
  group: PayeeGroup,
  decisions: ImportDecisions,
): Map<string, QuarterKey> {
  const quartersByEntryId = new Map<string, QuarterKey>();
  if (getGroupChoice(group, decisions).treatment !== 'taxPayment')
    return quartersByEntryId;

  const paidQuarterIds = new Set<string>();
  for (const { id, date } of group.entries) {
    if (decisions.excludedIds.has(id)) continue;
    const pastQuarter = addQuarters(getUpcomingQuarter(date), -1);
    const isOverdue =
      !paidQuarterIds.has(getQuarterId(pastQuarter)) &&
      getQuarterStatus(ledger, pastQuarter, date) === 'overdue';
    const quarter =
      decisions.quarters[id] ??
      (isOverdue ? pastQuarter : getQuarterByDate(date));
    quartersByEntryId.set(id, quarter);
    paidQuarterIds.add(getQuarterId(quarter));
  }
  return quartersByEntryId;
}
