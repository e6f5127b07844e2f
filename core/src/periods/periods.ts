import { isNotNil } from 'es-toolkit/predicate';

import { listPaymentGroups } from '../bills/payments';
import { findPartitionIndex, memoizeByReference } from '../collections';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  getEarlierDate,
  getLaterDate,
  MAX_DATE,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Settings } from '../settings/settings';
import { listPayDays, projectReceivedIncome } from './income-projection';
import { getPaySequence, type PaySchedule } from './pay-schedule';

export const DEFAULT_OPEN_PERIOD_DAYS = 14;

export type PayPeriod = DateRange;

/** Returns null in Manual mode, where a stored schedule is kept but unused. */
export function getActiveSchedule({
  payMode,
  paySchedule,
}: Settings): PaySchedule | null {
  return payMode === 'schedule' ? paySchedule : null;
}

const findEarliestDate = memoizeByReference((ledger: Ledger) =>
  [
    ledger.settings.firstUseDate,
    ledger.transactions[0]?.date,
    ledger.periodCloses[0]?.date,
    ...listPaymentGroups(ledger.transactions).map(({ link }) => link.dueDate),
    ...ledger.bills.flatMap(({ terms }) =>
      terms.map(({ firstDue }) => firstDue),
    ),
    ...ledger.occurrenceOverrides.map(({ dueDate }) => dueDate),
  ]
    .filter(isNotNil)
    .reduce(getEarlierDate, MAX_DATE),
);

/** Returns the earliest date that any period needs to cover. */
function getLedgerStart(ledger: Ledger, today: CalendarDate): CalendarDate {
  return getEarlierDate(findEarliestDate(ledger), today);
}

function getScheduledPeriod(
  schedule: PaySchedule,
  date: CalendarDate,
): PayPeriod {
  const sequence = getPaySequence(schedule);
  const index = sequence.findIndex(date);
  return {
    start: sequence.getDate(index),
    end: addDays(sequence.getDate(index + 1), -1),
  };
}

function findProjectedEnd(
  ledger: Ledger,
  today: CalendarDate,
): CalendarDate | null {
  const expectedDate = projectReceivedIncome(ledger, today)?.expectedDate;
  return expectedDate && expectedDate >= today ? expectedDate : null;
}

/** True if the current period has no expected end, so that its end moves with `today`. */
export function hasRollingPeriodEnd(
  ledger: Ledger,
  today: CalendarDate,
): boolean {
  return (
    !getActiveSchedule(ledger.settings) && !findProjectedEnd(ledger, today)
  );
}

function getManualPeriod(
  ledger: Ledger,
  date: CalendarDate,
  today: CalendarDate,
): PayPeriod {
  const payDays = listPayDays(ledger, today);
  const nextIndex = findPartitionIndex(
    payDays,
    (payDay) => payDay.date <= date,
  );
  const nextPayDay = payDays[nextIndex];
  return {
    start: payDays[nextIndex - 1]?.date ?? getLedgerStart(ledger, today),
    end: nextPayDay
      ? addDays(nextPayDay.date, -1)
      : (findProjectedEnd(ledger, today) ??
        addDays(today, DEFAULT_OPEN_PERIOD_DAYS)),
  };
}

/** Returns the period that contains `date`, or the nearest one if none does. */
export function getPeriodAt(
  ledger: Ledger,
  date: CalendarDate,
  today: CalendarDate,
): PayPeriod {
  const schedule = getActiveSchedule(ledger.settings);
  const clampedDate = getLaterDate(date, getLedgerStart(ledger, today));
  return schedule
    ? getScheduledPeriod(schedule, clampedDate)
    : getManualPeriod(ledger, clampedDate, today);
}

export function getCurrentPeriod(
  ledger: Ledger,
  today: CalendarDate,
): PayPeriod {
  return getPeriodAt(ledger, today, today);
}

export function findPreviousPeriod(
  ledger: Ledger,
  { start }: PayPeriod,
  today: CalendarDate,
): PayPeriod | null {
  return start > getLedgerStart(ledger, today)
    ? getPeriodAt(ledger, addDays(start, -1), today)
    : null;
}

/** Returns null for Manual mode's open period: the next one starts with an income. */
export function findNextPeriod(
  ledger: Ledger,
  { start, end }: PayPeriod,
  today: CalendarDate,
): PayPeriod | null {
  const next = getPeriodAt(ledger, addDays(end, 1), today);
  return next.start > start ? next : null;
}

/** Returns up to `count` periods, oldest first, ending with the current one. */
export function listRecentPeriods(
  ledger: Ledger,
  today: CalendarDate,
  count: number,
): PayPeriod[] {
  const periods: PayPeriod[] = [];
  let period: PayPeriod | null = getCurrentPeriod(ledger, today);
  while (period && periods.length < count) {
    periods.unshift(period);
    period = findPreviousPeriod(ledger, period, today);
  }
  return periods;
}
