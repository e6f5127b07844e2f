import { listGoalMovements } from '../goals/goal-movements';
import type { Ledger } from '../ledger/ledger';
import type { Timestamp } from '../ledger/record';
import { type Cents, sumAmounts } from '../money';
import { indexReserveMovements } from '../tax/reserve';
import {
  type BalanceCheck,
  type CashMovement,
  isIncludedInCheck,
} from './balance-check';

/**
 * Returns the cash at the time of `check`. Savings that are kept elsewhere were
 * derived, not stated, so a payment from them that is entered late lowers it.
 */
export function getCashAtCheck(ledger: Ledger, check: BalanceCheck): Cents {
  if (!check.areSavingsElsewhere) return check.cash;

  const isEnteredLate = (record: CashMovement & { createdAt: Timestamp }) =>
    record.createdAt > check.postedAt && isIncludedInCheck(check, record);
  const reserveMovements = [...indexReserveMovements(ledger).values()].flatMap(
    (movements) => movements.filter(({ event }) => isEnteredLate(event)),
  );
  const goalPurchases = listGoalMovements(ledger).filter(
    ({ kind, source }) => kind === 'purchase' && isEnteredLate(source),
  );
  // Back-filled income adds no cash, but its reserve covers back-filled payments.
  const reserveChange = Math.min(0, sumAmounts(reserveMovements));
  return check.cash + reserveChange + sumAmounts(goalPurchases);
}
