import { sumBy } from 'es-toolkit/math';

import { getBalance } from '../balance/balance';
import { type CalendarDate, getYear } from '../dates';
import type { Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { applyRate, type Cents } from '../money';
import { getYearToDate, listBusinessTransactions } from '../tax/business-year';
import { adjustReserve } from '../tax/reserve-rules';
import { summarizeReserveYear } from '../tax/reserve-year';
import { checkReserveRate } from './rate-check';

const MIN_CATCH_UP_AMOUNT: Cents = 1_00;

interface CatchUp {
  amount: Cents;
  /** What the shortfall is measured against. */
  basis: 'estimate' | 'currentRate';
  /** True if the income still to come is expected to close the gap, or it is within tolerance. */
  isOptional: boolean;
  balanceAfter: Cents;
}

/** Income at 0% was exempted on purpose, as for a reimbursement, so it is left out. */
function sumReserveAtCurrentRate(
  ledger: Ledger,
  taxYear: number,
  today: CalendarDate,
): Cents {
  if (taxYear !== getYear(today)) return 0;
  return sumBy(
    listBusinessTransactions(ledger, getYearToDate(taxYear, today)).filter(
      ({ reserveRate }) => reserveRate > 0,
    ),
    ({ amount }) => applyRate(amount, ledger.settings.reserveRate),
  );
}

/** Returns what `taxYear` is short so far, or null if it is covered or settled. */
export function findCatchUp(
  ledger: Ledger,
  taxYear: number,
  today: CalendarDate,
): CatchUp | null {
  const { paid, held, isSettled } = summarizeReserveYear(
    ledger,
    taxYear,
    today,
  );
  const check = checkReserveRate(ledger, taxYear, today);
  const requiredToDate =
    check?.requiredToDate ?? sumReserveAtCurrentRate(ledger, taxYear, today);
  const amount = requiredToDate - paid - held;
  if (isSettled || amount < MIN_CATCH_UP_AMOUNT) return null;
  return {
    amount,
    basis: check ? 'estimate' : 'currentRate',
    isOptional: check !== null && check.status !== 'short',
    balanceAfter: getBalance(ledger, today).balance - amount,
  };
}

export const catchUpReserve: Rule<number> = (ledger, taxYear, context) => {
  const catchUp = findCatchUp(ledger, taxYear, context.today);
  if (!catchUp) return {};
  return adjustReserve(
    ledger,
    {
      id: context.createId(),
      taxYear,
      direction: 'add',
      amount: catchUp.amount,
    },
    context,
  );
};
