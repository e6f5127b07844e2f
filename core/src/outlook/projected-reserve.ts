import { sum } from 'es-toolkit/math';

import { sliceByDate } from '../collections';
import { type CalendarDate, countDaysBetween, type DateRange } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, FULL_RATE, sumAmounts } from '../money';
import { sumReserves } from '../transactions/transaction';
import type { IncomeEstimate } from './income-estimate';
import { getActiveUsualPay, listOutstandingPay } from './scheduled-pay';

function sumScheduledReserve(ledger: Ledger, range: DateRange): number {
  const { settings } = ledger;
  if (getActiveUsualPay(settings)?.tag !== 'business') return 0;
  const netPay = sumAmounts(listOutstandingPay(ledger, range));
  return (netPay * settings.reserveRate) / (FULL_RATE - settings.reserveRate);
}

/** Returns the reserve that the projection withholds from its income in `range`. */
export function sumProjectedReserve(
  ledger: Ledger,
  estimate: IncomeEstimate | null,
  range: DateRange,
  today: CalendarDate,
): Cents {
  if (range.start > range.end) return 0;
  const expectedIncomes = sliceByDate(ledger.transactions, range).filter(
    ({ isExpected }) => isExpected,
  );
  const { amounts = [], reserveRatio = 0 } = estimate ?? {};
  const estimatedAmounts = amounts.slice(
    countDaysBetween(today, range.start),
    countDaysBetween(today, range.end) + 1,
  );
  return Math.round(
    sumReserves(expectedIncomes) +
      sumScheduledReserve(ledger, range) +
      sum(estimatedAmounts) * reserveRatio,
  );
}
