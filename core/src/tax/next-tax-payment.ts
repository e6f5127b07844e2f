import { type CalendarDate, getYear } from '../dates';
import type { Ledger } from '../ledger/ledger';
import {
  addQuarters,
  getQuarterDueDate,
  getQuarterRange,
  getUpcomingQuarter,
  listQuarterKeys,
  type QuarterKey,
} from './quarter-dates';
import {
  getQuarterStatus,
  isAwaitingPayment,
  type QuarterSummary,
  summarizeQuarter,
} from './quarter-summary';
import { isYearSettled } from './reserve-year';

/** Returns the earliest quarter that awaits payment, which may be overdue. */
export function getNextUnpaidQuarter(
  ledger: Ledger,
  today: CalendarDate,
): QuarterKey {
  let key = addQuarters(getUpcomingQuarter(today), -1);
  while (!isAwaitingPayment(getQuarterStatus(ledger, key, today)))
    key = addQuarters(key, 1);
  return key;
}

export function getNextTaxPayment(
  ledger: Ledger,
  today: CalendarDate,
): QuarterSummary {
  return summarizeQuarter(ledger, getNextUnpaidQuarter(ledger, today), today);
}

/**
 * Returns the past quarters with nothing recorded in which the tax on an income
 * of `incomeDate` may have been paid. Recording one frees that income's reserve.
 */
export function listUnrecordedQuarters(
  ledger: Ledger,
  incomeDate: CalendarDate,
  today: CalendarDate,
): QuarterKey[] {
  const taxYear = getYear(incomeDate);
  if (isYearSettled(ledger, taxYear)) return [];
  return listQuarterKeys(taxYear).filter(
    (key) =>
      getQuarterRange(key).end >= incomeDate &&
      getQuarterDueDate(key) < today &&
      !['paid', 'waived'].includes(getQuarterStatus(ledger, key, today)),
  );
}
