import { sumBy } from 'es-toolkit/math';

import {
  compareStrings,
  groupSorted,
  memoizeByItems,
  memoizeByMonth,
  memoizeByReference,
  sliceByDate,
} from '../collections';
import {
  type CalendarDate,
  type DateRange,
  getYear,
  getYearRange,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import type { Settings } from '../settings/settings';
import { isEarlierIncome } from '../transactions/earlier-income';
import {
  isReceivedIncome,
  type Transaction,
} from '../transactions/transaction';
import {
  getPaymentTotal,
  type ReserveAdjustment,
  type TaxPayment,
  type TaxSettlement,
} from './tax-records';

type ReserveEvent =
  Transaction | ReserveAdjustment | TaxPayment | TaxSettlement;

export interface ReserveMovement {
  event: ReserveEvent;
  date: CalendarDate;
  taxYear: number;
  /** The actual change in what is held. A draw is capped at what was there. */
  amount: Cents;
}

/** Returns the day on which the return for `taxYear` is due. */
export function getFilingDeadline(taxYear: number): CalendarDate {
  return `${taxYear + 1}-04-15`;
}

/** True if the return for `taxYear` was due before the user's first day. */
export function isFiledBeforeFirstUse(
  { firstUseDate }: Settings,
  taxYear: number,
): boolean {
  return firstUseDate !== null && firstUseDate > getFilingDeadline(taxYear);
}

function applyEvent(held: Cents, event: ReserveEvent): Cents {
  switch (event.type) {
    case 'transaction':
      return held + event.reserveAmount;
    case 'reserveAdjustment':
      return Math.max(0, held + event.amount);
    case 'taxPayment':
      return Math.max(0, held - getPaymentTotal(event));
    case 'taxSettlement':
      return 0;
  }
}

function getTaxYear(event: ReserveEvent): number {
  return event.type === 'transaction' ? getYear(event.date) : event.taxYear;
}

/** A total of earlier income counts from Jan 1, so that the payments made on it draw its reserve. */
function getMovementDate(event: ReserveEvent): CalendarDate {
  return event.type === 'transaction' && isEarlierIncome(event)
    ? getYearRange(getYear(event.date)).start
    : event.date;
}

/** Takes the events of one tax year, so that an edit recomputes no other year. */
const replayYear = memoizeByItems((events: readonly ReserveEvent[]) => {
  let held = 0;
  let isSettled = false;
  return events
    .map((event) => ({ event, date: getMovementDate(event) }))
    .sort(
      (a, b) =>
        compareStrings(a.date, b.date) || a.event.postedAt - b.event.postedAt,
    )
    .map(({ event, date }): ReserveMovement => {
      // A backdated settlement can precede other events of its year.
      const amount = isSettled ? 0 : applyEvent(held, event) - held;
      isSettled ||= event.type === 'taxSettlement';
      held += amount;
      return { event, date, taxYear: getTaxYear(event), amount };
    });
});

const listReservedIncomes = memoizeByMonth(
  (transactions: readonly Transaction[]) =>
    transactions.filter(
      (transaction) =>
        transaction.reserveAmount > 0 && isReceivedIncome(transaction),
    ),
);

/** Indexes the reserve's movements by tax year, oldest first. Each year has its own total. */
export const indexReserveMovements = memoizeByReference(
  (ledger: Ledger): ReadonlyMap<number, readonly ReserveMovement[]> => {
    const eventsByYear = groupSorted<ReserveEvent, number>(
      listReservedIncomes(ledger.transactions),
      getTaxYear,
    );
    for (const record of [
      ...ledger.reserveAdjustments,
      ...ledger.taxPayments,
      ...ledger.taxSettlements,
    ]) {
      const events = eventsByYear.get(record.taxYear) ?? [];
      eventsByYear.set(record.taxYear, [...events, record]);
    }
    return new Map(
      [...eventsByYear]
        .filter(([taxYear]) => !isFiledBeforeFirstUse(ledger.settings, taxYear))
        .map(([taxYear, events]) => [taxYear, replayYear(events)]),
    );
  },
);

export function listReserveMovements(
  ledger: Ledger,
  taxYear: number,
): readonly ReserveMovement[] {
  return indexReserveMovements(ledger).get(taxYear) ?? [];
}

/** Returns the net amount that moved into the reserve in `range`, for all tax years. */
export function sumReserveMovements(
  ledger: Ledger,
  range: Partial<DateRange>,
): Cents {
  return sumBy([...indexReserveMovements(ledger).values()], (movements) =>
    sumAmounts(sliceByDate(movements, range)),
  );
}

/** Returns what is held for all tax years at the end of `date`. */
export function getReserveHeld(ledger: Ledger, date: CalendarDate): Cents {
  return sumReserveMovements(ledger, { end: date });
}
