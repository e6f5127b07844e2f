import { sumBy } from 'es-toolkit/math';

import { applyRate, type BasisPoints, type Cents } from '../money';
import type { YearEstimate } from '../tax-estimate';
import { QUARTERS } from './quarter-dates';
import type { Quarter, TaxPayment } from './tax-records';

const CURRENT_YEAR_RATE: BasisPoints = 90_00;
const PRIOR_YEAR_RATE: BasisPoints = 100_00;
const HIGH_INCOME_PRIOR_YEAR_RATE: BasisPoints = 110_00;
const HIGH_INCOME_AGI: Cents = 150_000_00;
const HIGH_INCOME_AGI_FILING_SEPARATELY: Cents = 75_000_00;

/** No estimated payment is required if the year's tax less withholding is under this. */
export const ESTIMATED_TAX_THRESHOLD: Cents = 1000_00;

/** What must be prepaid over the tax year: `rate` of the tax of the `basis` year. */
interface AnnualRequirement {
  basis: 'currentYear' | 'priorYear';
  rate: BasisPoints;
  annualPayment: Cents;
}

/** The federal prepayment that avoids a penalty, in four equal installments. */
export interface SafeHarbor extends AnnualRequirement {
  /** True if the year's tax less withholding is under `ESTIMATED_TAX_THRESHOLD`. */
  isUnderThreshold: boolean;
  /** True if the quarter's period ended before the year's first income, so that it requires no installment. */
  isBeforeFirstIncome: boolean;
  withholding: Cents;
  /** The installments through this quarter, net of withholding. */
  requiredToDate: Cents;
  /** Federal payments only. */
  paidToDate: Cents;
  minimumPayment: Cents;
  /** The part of `minimumPayment` that was due in earlier quarters. */
  earlierShortfall: Cents;
}

function getAnnualRequirement({
  profile: { filingStatus, priorYearAgi, priorYearTax },
  household,
}: YearEstimate): AnnualRequirement {
  const currentYear: AnnualRequirement = {
    basis: 'currentYear',
    rate: CURRENT_YEAR_RATE,
    annualPayment: applyRate(household.totalTax, CURRENT_YEAR_RATE),
  };
  if (priorYearTax === null) return currentYear;

  const agiLimit =
    filingStatus === 'married_separate'
      ? HIGH_INCOME_AGI_FILING_SEPARATELY
      : HIGH_INCOME_AGI;
  // With an unknown AGI only the higher rate is certain to avoid a penalty.
  const rate =
    priorYearAgi === null || priorYearAgi > agiLimit
      ? HIGH_INCOME_PRIOR_YEAR_RATE
      : PRIOR_YEAR_RATE;
  const annualPayment = applyRate(priorYearTax, rate);
  return annualPayment < currentYear.annualPayment
    ? { basis: 'priorYear', rate, annualPayment }
    : currentYear;
}

/** `paymentsToDate` are the tax year's payments for `quarter` and earlier ones. */
export function getSafeHarbor(
  estimate: YearEstimate,
  quarter: Quarter,
  paymentsToDate: readonly TaxPayment[],
  { isBeforeFirstIncome = false } = {},
): SafeHarbor {
  const { household, withholding } = estimate;
  const requirement = getAnnualRequirement(estimate);
  const isUnderThreshold =
    household.totalTax - withholding < ESTIMATED_TAX_THRESHOLD;
  const installmentTotal =
    isUnderThreshold || isBeforeFirstIncome
      ? 0
      : Math.max(0, requirement.annualPayment - withholding);
  const sumInstallments = (count: number) =>
    Math.ceil((installmentTotal * count) / QUARTERS.length);
  const paidToDate = sumBy(paymentsToDate, (payment) => payment.federalAmount);

  return {
    ...requirement,
    isUnderThreshold,
    isBeforeFirstIncome,
    withholding,
    requiredToDate: sumInstallments(quarter),
    paidToDate,
    minimumPayment: Math.max(0, sumInstallments(quarter) - paidToDate),
    earlierShortfall: Math.max(0, sumInstallments(quarter - 1) - paidToDate),
  };
}
