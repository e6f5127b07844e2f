import { sumBy } from 'es-toolkit/math';

import { addDays, type CalendarDate } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import type { Settings } from '../settings/settings';
import { getQuarterAmounts, type QuarterAmounts } from './quarter-amounts';
import {
  addQuarters,
  getQuarterDueDate,
  isSameQuarter,
  legalDeadline,
  type QuarterKey,
} from './quarter-dates';
import { isYearSettled } from './reserve-year';
import { getPaymentTotal, type TaxPayment } from './tax-records';

export type QuarterStatus =
  | 'upcoming'
  /** From the lead date through the legal deadline. */
  | 'dueSoon'
  | 'overdue'
  | 'paid'
  /** The user stated that nothing is due. */
  | 'waived'
  /** It was overdue, and has joined the next quarter or, for Q4, the tax return. */
  | 'carriedOver'
  /** Its deadline passed before the first use. */
  | 'untracked'
  /** Its deadline passed with nothing owed, or its tax year is settled. */
  | 'notNeeded';

export interface QuarterSummary extends QuarterKey, QuarterAmounts {
  status: QuarterStatus;
  dueDate: CalendarDate;
  deadline: CalendarDate;
  payments: TaxPayment[];
  /** The total of `payments`. */
  paid: Cents;
}

export function getLeadDate(
  { reminderLeadDays }: Settings,
  key: QuarterKey,
): CalendarDate {
  return addDays(getQuarterDueDate(key), -reminderLeadDays);
}

export function isAwaitingPayment(status: QuarterStatus): boolean {
  return status === 'upcoming' || isPaymentUrgent(status);
}

export function isPaymentUrgent(status: QuarterStatus): boolean {
  return status === 'dueSoon' || status === 'overdue';
}

/** True if a reliable forecast shows that no federal payment is required. */
export function isPaymentOptional({
  safeHarbor,
  isForecastUncertain,
}: QuarterAmounts): boolean {
  return safeHarbor?.minimumPayment === 0 && !isForecastUncertain;
}

function getPastQuarterStatus(
  ledger: Ledger,
  key: QuarterKey,
  today: CalendarDate,
): QuarterStatus {
  const amounts = getQuarterAmounts(ledger, key, today);
  // No installment is required for a period that ended before the year's first income.
  const isOwed =
    amounts.incomeToDate > 0 &&
    amounts.amountDue > 0 &&
    !isPaymentOptional(amounts);
  if (!isOwed) return 'notNeeded';

  const isLaterQuarterPaid = ledger.taxPayments.some(
    ({ taxYear, quarter }) => taxYear === key.taxYear && quarter > key.quarter,
  );
  const nextLeadDate = getLeadDate(ledger.settings, addQuarters(key, 1));
  return isLaterQuarterPaid || today >= nextLeadDate
    ? 'carriedOver'
    : 'overdue';
}

function listQuarterPayments(
  { taxPayments }: Ledger,
  key: QuarterKey,
): TaxPayment[] {
  return taxPayments.filter((payment) => isSameQuarter(payment, key));
}

/** A payment to the state alone leaves the federal deadline open. */
function isQuarterPaid(
  ledger: Ledger,
  key: QuarterKey,
  today: CalendarDate,
): boolean {
  const payments = listQuarterPayments(ledger, key);
  if (payments.some(({ federalAmount }) => federalAmount > 0)) return true;
  return (
    payments.length > 0 &&
    getQuarterAmounts(ledger, key, today).federalDue === 0
  );
}

export function getQuarterStatus(
  ledger: Ledger,
  key: QuarterKey,
  today: CalendarDate,
): QuarterStatus {
  const { settings, quarterWaivers } = ledger;
  const isForQuarter = (record: QuarterKey) => isSameQuarter(record, key);
  if (isQuarterPaid(ledger, key, today)) return 'paid';
  if (quarterWaivers.some(isForQuarter)) return 'waived';
  if (isYearSettled(ledger, key.taxYear)) return 'notNeeded';
  if (today < getLeadDate(settings, key)) return 'upcoming';

  const deadline = legalDeadline(key.taxYear, key.quarter);
  if (today <= deadline) return 'dueSoon';
  if (deadline < (settings.firstUseDate ?? today)) return 'untracked';
  return getPastQuarterStatus(ledger, key, today);
}

export function summarizeQuarter(
  ledger: Ledger,
  key: QuarterKey,
  today: CalendarDate,
): QuarterSummary {
  const payments = listQuarterPayments(ledger, key);
  return {
    ...key,
    ...getQuarterAmounts(ledger, key, today),
    status: getQuarterStatus(ledger, key, today),
    dueDate: getQuarterDueDate(key),
    deadline: legalDeadline(key.taxYear, key.quarter),
    payments,
    paid: sumBy(payments, getPaymentTotal),
  };
}
