import {
  compareStrings,
  memoizeByReference,
  sliceByDate,
} from '../collections';
import { type CalendarDate, getYear } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import { listIncomes } from '../periods/income-projection';
import type { Settings } from '../settings/settings';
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

/** Returns every movement of the reserve, oldest first. Each tax year has its own total. */
export const listReserveMovements = memoizeByReference(
  (ledger: Ledger): ReserveMovement[] => {
    const events: ReserveEvent[] = [
      ...listIncomes(ledger.transactions).filter(
        (transaction) =>
          transaction.reserveAmount > 0 && isReceivedIncome(transaction),
      ),
      ...ledger.reserveAdjustments,
      ...ledger.taxPayments,
      ...ledger.taxSettlements,
    ].sort((a, b) => compareStrings(a.date, b.date) || a.postedAt - b.postedAt);

    const heldByYear = new Map<number, Cents>();
    const settledYears = new Set<number>();
    return events.flatMap((event) => {
      const taxYear =
        event.type === 'transaction' ? getYear(event.date) : event.taxYear;
      if (isFiledBeforeFirstUse(ledger.settings, taxYear)) return [];
      const held = heldByYear.get(taxYear) ?? 0;
      // A backdated settlement can precede other events of its year.
      const amount = settledYears.has(taxYear)
        ? 0
        : applyEvent(held, event) - held;
      if (event.type === 'taxSettlement') settledYears.add(taxYear);
      heldByYear.set(taxYear, held + amount);
      return { event, date: event.date, taxYear, amount };
    });
  },
);

/** Returns what is held for all tax years at the end of `date`. */
export function getReserveHeld(ledger: Ledger, date: CalendarDate): Cents {
  return sumAmounts(sliceByDate(listReserveMovements(ledger), { end: date }));
}
