import { clamp, sumBy } from 'es-toolkit/math';

import { sliceByDate } from '../collections';
import { type CalendarDate, getYearRange, MAX_DATE } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import {
  getForecastWarnings,
  hasWarning,
} from '../tax-estimate/forecast-warnings';
import { findTaxProfile } from '../tax-estimate/tax-profile';
import {
  estimateYearTax,
  type YearEstimate,
} from '../tax-estimate/year-estimate';
import { hasEarlierIncome } from '../transactions/earlier-income';
import { listIncomes } from '../transactions/incomes';
import { isReceivedIncome, sumReserves } from '../transactions/transaction';
import { findFirstBusinessIncome } from './business-year';
import {
  getQuarterRange,
  legalDeadline,
  type QuarterKey,
} from './quarter-dates';
import { summarizeReserveYear } from './reserve-year';
import { getSafeHarbor, type SafeHarbor } from './safe-harbor';
import { getPaymentTotal, type TaxPayment } from './tax-records';

/** "To date" is from the start of the tax year through this quarter. */
interface QuarterIncome {
  /** The business income of the quarter's own months. */
  income: Cents;
  incomeToDate: Cents;
  reserved: Cents;
  reservedToDate: Cents;
}

/** `reservedToDate` + `adjustment` − `paidToDate` + `paidAhead` + `safeHarborTopUp` = `amountDue`. */
export interface QuarterAmounts extends QuarterIncome {
  /** Federal and state payments. */
  paidToDate: Cents;
  /** Manual additions less releases. A net release counts only with a safe harbor as the floor. */
  adjustment: Cents;
  /** The part of `paidToDate` that exceeds the reserve, or was for income that the ledger lacks. */
  paidAhead: Cents;
  /** Null without a tax profile. */
  safeHarbor: SafeHarbor | null;
  /** True if `safeHarbor` depends on a profit forecast that has a warning. */
  isForecastUncertain: boolean;
  /** What the safe harbor requires beyond the unpaid reserve. */
  safeHarborTopUp: Cents;
  amountDue: Cents;
  /** The split of `amountDue`. It is all federal unless the tax profile has a state rate. */
  federalDue: Cents;
  stateDue: Cents;
  /** The parts of `amountDue` that the tax year's reserve does and does not hold. */
  coveredAmount: Cents;
  uncoveredAmount: Cents;
}

/** An addition after the quarter's deadline belongs to a later payment. */
function getNetAdjustment(
  { reserveAdjustments }: Ledger,
  { taxYear, quarter }: QuarterKey,
): Cents {
  const adjustments = reserveAdjustments.filter(
    (adjustment) => adjustment.taxYear === taxYear,
  );
  const netByDeadline = sumAmounts(
    sliceByDate(adjustments, { end: legalDeadline(taxYear, quarter) }),
  );
  return Math.min(sumAmounts(adjustments), Math.max(0, netByDeadline));
}

function getQuarterIncome(ledger: Ledger, key: QuarterKey): QuarterIncome {
  const range = getQuarterRange(key);
  const incomesToDate = sliceByDate(listIncomes(ledger.transactions), {
    start: getYearRange(key.taxYear).start,
    end: range.end,
  }).filter((income) => income.tag === 'business' && isReceivedIncome(income));
  const incomes = sliceByDate(incomesToDate, range);
  return {
    income: sumAmounts(incomes),
    incomeToDate: sumAmounts(incomesToDate),
    reserved: sumReserves(incomes),
    reservedToDate: sumReserves(incomesToDate),
  };
}

/** Returns the state's share of `reserve`, in proportion to the year's tax, less what the state was paid. */
function getUnpaidStateShare(
  { stateTax, requiredReserve }: YearEstimate,
  reserve: Cents,
  payments: readonly TaxPayment[],
): Cents {
  if (stateTax === 0) return 0;
  const stateRatio = stateTax / Math.max(stateTax, requiredReserve);
  const statePaid = sumBy(payments, ({ stateAmount }) => stateAmount);
  return Math.round(reserve * stateRatio) - statePaid;
}

/** True for a back-filled payment whose quarter ended before the ledger's first income. */
function isForUnrecordedIncome(ledger: Ledger, payment: TaxPayment): boolean {
  const firstIncomeDate = findFirstBusinessIncome(ledger)?.date ?? MAX_DATE;
  return (
    payment.date < (ledger.settings.firstUseDate ?? '') &&
    getQuarterRange(payment).end < firstIncomeDate &&
    !hasEarlierIncome(ledger, payment.taxYear) &&
    !findTaxProfile(ledger, payment.taxYear)?.isIncomeComplete
  );
}

export function getQuarterAmounts(
  ledger: Ledger,
  key: QuarterKey,
  today: CalendarDate,
): QuarterAmounts {
  const { taxYear, quarter } = key;
  const income = getQuarterIncome(ledger, key);
  const payments = ledger.taxPayments.filter(
    (payment) => payment.taxYear === taxYear && payment.quarter <= quarter,
  );
  const estimate = estimateYearTax(ledger, taxYear, today);
  const warnings = estimate && getForecastWarnings(ledger, estimate, today);
  const isBeforeFirstIncome =
    income.incomeToDate === 0 &&
    today > getQuarterRange(key).end &&
    !warnings?.midYearStart &&
    !hasEarlierIncome(ledger, taxYear);
  const safeHarbor =
    estimate &&
    getSafeHarbor(estimate, quarter, payments, { isBeforeFirstIncome });

  const netAdjustment = getNetAdjustment(ledger, key);
  const adjustment = safeHarbor ? netAdjustment : Math.max(0, netAdjustment);
  const reserve = income.reservedToDate + adjustment;
  const paidToDate = sumBy(payments, getPaymentTotal);
  const creditedPayments = payments.filter(
    (payment) => !isForUnrecordedIncome(ledger, payment),
  );
  const credited = sumBy(creditedPayments, getPaymentTotal);
  const unpaidReserve = Math.max(0, reserve - credited);
  const minimumPayment = safeHarbor?.minimumPayment ?? 0;
  const amountDue = Math.max(unpaidReserve, minimumPayment);
  const stateShare = estimate
    ? getUnpaidStateShare(estimate, reserve, creditedPayments)
    : 0;
  const stateDue = clamp(stateShare, 0, amountDue - minimumPayment);
  const { held } = summarizeReserveYear(ledger, taxYear, today);
  const coveredAmount = Math.min(amountDue, held);

  return {
    ...income,
    paidToDate,
    adjustment,
    paidAhead: paidToDate - Math.min(credited, reserve),
    safeHarbor,
    isForecastUncertain:
      !isBeforeFirstIncome && warnings !== null && hasWarning(warnings),
    safeHarborTopUp: amountDue - unpaidReserve,
    amountDue,
    federalDue: amountDue - stateDue,
    stateDue,
    coveredAmount,
    uncoveredAmount: amountDue - coveredAmount,
  };
}
