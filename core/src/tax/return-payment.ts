import type { CalendarDate } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import { hasWarning } from '../tax-estimate/forecast-warnings';
import { checkReserveRate } from '../tax-estimate/rate-check';
import { getQuarterAmounts } from './quarter-amounts';
import { isAwaitingPayment, summarizeQuarter } from './quarter-summary';

/** Omits what the projection counts as Q4's own payment. */
function getReturnShortfall(
  ledger: Ledger,
  taxYear: number,
  today: CalendarDate,
): Cents {
  const check = checkReserveRate(ledger, taxYear, today);
  const shortfall =
    check?.status === 'short' && !hasWarning(check.warnings)
      ? check.shortfall
      : 0;
  const { status, uncoveredAmount } = summarizeQuarter(
    ledger,
    { taxYear, quarter: 4 },
    today,
  );
  if (isAwaitingPayment(status))
    return Math.max(0, shortfall - uncoveredAmount);
  return status === 'carriedOver'
    ? Math.max(shortfall, uncoveredAmount)
    : shortfall;
}

/** Returns the tax due with the return for the ended `taxYear` that its reserve does not cover. */
export function getUncoveredReturnPayment(
  ledger: Ledger,
  taxYear: number,
  today: CalendarDate,
): Cents {
  // An import records a payment sent with the return as the next year's Q1.
  const { paidAhead } = getQuarterAmounts(
    ledger,
    { taxYear: taxYear + 1, quarter: 1 },
    today,
  );
  return Math.max(0, getReturnShortfall(ledger, taxYear, today) - paidAhead);
}
