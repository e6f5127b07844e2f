import { memoizeByReference } from '../collections';
import { listGoalMovements } from '../goals/goal-movements';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import { indexReserveMovements, type ReserveMovement } from '../tax/reserve';
import {
  type BalanceCheck,
  type CashMovement,
  isIncludedInCheck,
} from './balance-check';

function sumReserveEvents(
  ledger: Ledger,
  predicate: (event: ReserveMovement['event']) => boolean,
): Cents {
  return sumAmounts(
    [...indexReserveMovements(ledger).values()].flatMap((movements) =>
      movements.filter(({ event }) => predicate(event)),
    ),
  );
}

/** Returns what tax payments and purchases had drawn from savings at the time of `check`. */
export function sumSpentSavings(ledger: Ledger, check: CashMovement): Cents {
  const taxPayments = sumReserveEvents(
    ledger,
    (event) => event.type === 'taxPayment' && isIncludedInCheck(check, event),
  );
  const purchases = listGoalMovements(ledger).filter(
    ({ kind, source }) =>
      kind === 'purchase' && isIncludedInCheck(check, source),
  );
  return Math.abs(taxPayments + sumAmounts(purchases));
}

/**
 * Returns the cash at the time of `check`. Savings that are kept elsewhere were
 * derived, not stated, so a payment from them that is entered late lowers it.
 */
function computeCashAtCheck(ledger: Ledger, check: BalanceCheck): Cents {
  const { cash, date, postedAt, areSavingsElsewhere, spentSavings } = check;
  if (!areSavingsElsewhere || spentSavings?.date !== date) return cash;

  const lateSpending = sumSpentSavings(ledger, check) - spentSavings.amount;
  if (lateSpending <= 0) return cash;

  // Back-filled or retagged income adds no cash, but its reserve covers payments.
  const backfilledReserve = sumReserveEvents(
    ledger,
    (event) =>
      event.type === 'transaction' &&
      event.updatedAt > postedAt &&
      isIncludedInCheck(check, event),
  );
  return cash - Math.max(0, lateSpending - backfilledReserve);
}

const getCashQuery = memoizeByReference((ledger: Ledger) =>
  memoizeByReference((check: BalanceCheck) =>
    computeCashAtCheck(ledger, check),
  ),
);

/** Memoized, because every balance reads it and it scans all reserve movements. */
export function getCashAtCheck(ledger: Ledger, check: BalanceCheck): Cents {
  return getCashQuery(ledger)(check);
}
