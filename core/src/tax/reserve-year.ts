import { sumBy } from 'es-toolkit/math';

import { sliceByDate } from '../collections';
import type { CalendarDate } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import {
  getReserveHeld,
  isFiledBeforeFirstUse,
  listReserveMovements,
  type ReserveMovement,
} from './reserve';
import { getPaymentTotal, type TaxSettlement } from './tax-records';

/** `reserved` − `released` − `paid` + `paidFromBalance` = `held`. */
export interface ReserveYear {
  /** Set aside from income, plus manual additions. */
  reserved: Cents;
  /** Returned to the balance, manually or by the settlement. */
  released: Cents;
  /** Estimated payments and the final payment. */
  paid: Cents;
  /** The part of `paid` that the reserve did not cover. */
  paidFromBalance: Cents;
  held: Cents;
  heldBeforeSettlement: Cents;
  heldForOtherYears: Cents;
  /** Oldest first. */
  movements: ReserveMovement[];
  settlement: TaxSettlement | undefined;
  isSettled: boolean;
}

export function findTaxSettlement(
  { taxSettlements }: Ledger,
  taxYear: number,
): TaxSettlement | undefined {
  return taxSettlements.find((settlement) => settlement.taxYear === taxYear);
}

export function isYearSettled(ledger: Ledger, taxYear: number): boolean {
  return (
    isFiledBeforeFirstUse(ledger.settings, taxYear) ||
    findTaxSettlement(ledger, taxYear) !== undefined
  );
}

function getReleasedAmount({ event, amount }: ReserveMovement): Cents {
  if (event.type === 'taxSettlement')
    return Math.max(0, -amount - event.finalPayment);
  return event.type === 'reserveAdjustment' ? Math.max(0, -amount) : 0;
}

export function summarizeReserveYear(
  ledger: Ledger,
  taxYear: number,
  today: CalendarDate,
): ReserveYear {
  const movements = sliceByDate(listReserveMovements(ledger, taxYear), {
    end: today,
  });
  const payments = sliceByDate(ledger.taxPayments, { end: today }).filter(
    (payment) => payment.taxYear === taxYear,
  );
  const settlement = findTaxSettlement(ledger, taxYear);
  const reserved = sumAmounts(movements.filter(({ amount }) => amount > 0));
  const released = sumBy(movements, getReleasedAmount);
  const held = sumAmounts(movements);
  const paid =
    sumBy(payments, getPaymentTotal) + (settlement?.finalPayment ?? 0);
  return {
    reserved,
    released,
    paid,
    paidFromBalance: paid - (reserved - released - held),
    held,
    heldBeforeSettlement: sumAmounts(
      movements.filter(({ event }) => event !== settlement),
    ),
    heldForOtherYears: getReserveHeld(ledger, today) - held,
    movements,
    settlement,
    isSettled: isYearSettled(ledger, taxYear),
  };
}
