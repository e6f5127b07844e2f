import { sumBy } from 'es-toolkit/math';

import { sliceByDate } from '../collections';
import { addDays, type CalendarDate, type DateRange } from '../dates';
import { sumGoalMovements } from '../goals/goal-movements';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import { getReserveHeld, sumReserveMovements } from '../tax/reserve';
import { getPaymentTotal } from '../tax/tax-records';
import { sumCashFlow } from '../transactions/transaction';
import {
  type BalanceCheck,
  type CashMovement,
  isIncludedInCheck,
} from './balance-check';
import { getCashAtCheck } from './check-cash';

export interface BalanceBreakdown {
  cash: Cents;
  reserveHeld: Cents;
  goalSavings: Cents;
  /** The money that is free to use. */
  balance: Cents;
}

export function findBalanceCheck({
  balanceChecks,
}: Ledger): BalanceCheck | undefined {
  return balanceChecks.at(-1);
}

/** False for an empty ledger, whose balance is unknown rather than 0. */
export function hasBalance({
  balanceChecks,
  transactions,
  bills,
}: Ledger): boolean {
  return balanceChecks.length + transactions.length + bills.length > 0;
}

function sumMovements(
  ledger: Ledger,
  range: Partial<DateRange>,
  predicate: (movement: CashMovement) => boolean,
): Cents {
  const selectMovements = <Movement extends CashMovement>(
    table: readonly Movement[],
  ) => sliceByDate(table, range).filter(predicate);
  return (
    sumCashFlow(selectMovements(ledger.transactions)) -
    sumBy(selectMovements(ledger.taxPayments), getPaymentTotal) +
    sumBy(
      selectMovements(ledger.taxSettlements),
      ({ refund, finalPayment }) => refund - finalPayment,
    ) +
    sumAmounts(
      selectMovements(ledger.goalTransfers).filter(({ addsCash }) => addsCash),
    )
  );
}

/** Returns cash at the end of `date`, rolled forward or backward from the balance check. */
function getCash(ledger: Ledger, date: CalendarDate): Cents {
  const check = findBalanceCheck(ledger);
  if (!check) return sumMovements(ledger, { end: date }, () => true);

  const isIncluded = (movement: CashMovement) =>
    isIncludedInCheck(check, movement);
  const cashAtCheck = getCashAtCheck(ledger, check);
  return date < check.date
    ? cashAtCheck -
        sumMovements(
          ledger,
          { start: addDays(date, 1), end: check.date },
          isIncluded,
        )
    : cashAtCheck +
        sumMovements(
          ledger,
          { start: check.date, end: date },
          (movement) => !isIncluded(movement),
        );
}

/** Returns the balance at the end of `date`, and its parts. */
export function getBalance(
  ledger: Ledger,
  date: CalendarDate,
): BalanceBreakdown {
  const cash = getCash(ledger, date);
  const reserveHeld = getReserveHeld(ledger, date);
  const goalSavings = sumGoalMovements(ledger, { end: date });
  const balance = cash - reserveHeld - goalSavings;
  return { cash, reserveHeld, goalSavings, balance };
}

/** Returns the balance at the end of `range` less the balance before it. */
export function getBalanceChange(ledger: Ledger, range: DateRange): Cents {
  return (
    sumMovements(ledger, range, () => true) -
    sumReserveMovements(ledger, range) -
    sumGoalMovements(ledger, range)
  );
}
