import { clamp, sum } from 'es-toolkit/math';

import type { Cents } from '../money';
import {
  BRACKET_RATES,
  getFederalFigures,
  type StatusFigures,
} from './federal-figures';
import type { FilingStatus } from './tax-profile';

// The statute fixes these; they are not indexed for inflation.
const NET_EARNINGS_FACTOR = 0.9235;
const MIN_NET_EARNINGS: Cents = 400_00;
const SOCIAL_SECURITY_RATE = 0.124;
const MEDICARE_RATE = 0.029;
const QBI_DEDUCTION_RATE = 0.2;
const ADDITIONAL_MEDICARE_RATE = 0.009;
const ADDITIONAL_MEDICARE_THRESHOLDS: Record<FilingStatus, Cents> = {
  single: 200_000_00,
  married_joint: 250_000_00,
  married_separate: 125_000_00,
  head_of_household: 200_000_00,
};

interface FederalTaxInput {
  year: number;
  filingStatus: FilingStatus;
  /** The Schedule C profit, negative for a loss. */
  netProfit: Cents;
  ownWages: Cents;
  /** Ignored unless `filingStatus` is `married_joint`. */
  spouseWages: Cents;
  /** True for a specified service trade or business. */
  sstb: boolean;
  healthPremiums?: Cents;
  retirementContributions?: Cents;
}

export interface FederalTax {
  seTax: Cents;
  halfSeDeduction: Cents;
  additionalMedicareTax: Cents;
  retirementDeduction: Cents;
  healthDeduction: Cents;
  wages: Cents;
  agi: Cents;
  standardDeduction: Cents;
  /** The qualified business income deduction. */
  qbiDeduction: Cents;
  taxableIncome: Cents;
  incomeTaxBeforeCredits: Cents;
  totalTax: Cents;
}

const toCents = (dollars: number): Cents => dollars * 100;

/** Schedule SE and Form 8959. */
function calculatePayrollTaxes(
  { year, filingStatus, netProfit, ownWages }: FederalTaxInput,
  wages: Cents,
): Pick<FederalTax, 'seTax' | 'additionalMedicareTax'> {
  const earnings = netProfit * NET_EARNINGS_FACTOR;
  const netEarnings = earnings < MIN_NET_EARNINGS ? 0 : earnings;
  const wageBase = toCents(getFederalFigures(year).socialSecurityWageBase);
  const socialSecurityEarnings = clamp(wageBase - ownWages, 0, netEarnings);
  const excessEarnings =
    wages + netEarnings - ADDITIONAL_MEDICARE_THRESHOLDS[filingStatus];
  return {
    seTax: Math.round(
      SOCIAL_SECURITY_RATE * socialSecurityEarnings +
        MEDICARE_RATE * netEarnings,
    ),
    additionalMedicareTax: Math.round(
      ADDITIONAL_MEDICARE_RATE * Math.max(0, excessEarnings),
    ),
  };
}

/** Schedule 1. Each deduction is limited to the profit that the previous ones leave. */
function calculateAdjustments(
  {
    netProfit,
    healthPremiums = 0,
    retirementContributions = 0,
  }: FederalTaxInput,
  seTax: Cents,
): Pick<
  FederalTax,
  'halfSeDeduction' | 'retirementDeduction' | 'healthDeduction'
> {
  const halfSeDeduction = Math.round(seTax / 2);
  const limit = Math.max(0, netProfit - halfSeDeduction);
  const retirementDeduction = Math.min(retirementContributions, limit);
  const healthDeduction = Math.min(healthPremiums, limit - retirementDeduction);
  return { halfSeDeduction, retirementDeduction, healthDeduction };
}

/** Forms 8995 and 8995-A, for a business that pays no wages and holds no property. */
function calculateQbiDeduction(
  { year, filingStatus, sstb }: FederalTaxInput,
  qualifiedIncome: Cents,
  taxableIncomeBeforeQbi: Cents,
): Cents {
  const { statuses, qbiMinimum } = getFederalFigures(year);
  const { start, width } = statuses[filingStatus].qbiPhaseOut;
  const phaseOutFactor = clamp(
    1 - (taxableIncomeBeforeQbi - toCents(start)) / toCents(width),
    0,
    1,
  );
  const eligibleIncome =
    qualifiedIncome * (sstb ? phaseOutFactor ** 2 : phaseOutFactor);
  const deduction = Math.round(
    QBI_DEDUCTION_RATE * Math.min(eligibleIncome, taxableIncomeBeforeQbi),
  );
  return qualifiedIncome >= toCents(qbiMinimum.requiredIncome)
    ? Math.max(deduction, toCents(qbiMinimum.deduction))
    : deduction;
}

function calculateIncomeTax(
  { bracketLimits }: StatusFigures,
  taxableIncome: Cents,
): Cents {
  const bracketTaxes = BRACKET_RATES.map((rate, index) => {
    const lowerLimit = toCents(bracketLimits[index - 1] ?? 0);
    const upperLimit = toCents(bracketLimits[index] ?? Infinity);
    return rate * (clamp(taxableIncome, lowerLimit, upperLimit) - lowerLimit);
  });
  return Math.round(sum(bracketTaxes));
}

/** Estimates a household's federal tax, with the standard deduction and before credits. */
export function estimateFederalTax(input: FederalTaxInput): FederalTax {
  const { year, filingStatus, netProfit, ownWages, spouseWages } = input;
  const figures = getFederalFigures(year).statuses[filingStatus];
  const wages = ownWages + (filingStatus === 'married_joint' ? spouseWages : 0);

  const { seTax, additionalMedicareTax } = calculatePayrollTaxes(input, wages);
  const adjustments = calculateAdjustments(input, seTax);
  const adjustedProfit = netProfit - sum(Object.values(adjustments));
  const agi = wages + adjustedProfit;

  const standardDeduction = toCents(figures.standardDeduction);
  const taxableIncomeBeforeQbi = Math.max(0, agi - standardDeduction);
  const qbiDeduction = calculateQbiDeduction(
    input,
    Math.max(0, adjustedProfit),
    taxableIncomeBeforeQbi,
  );
  const taxableIncome = Math.max(0, taxableIncomeBeforeQbi - qbiDeduction);
  const incomeTaxBeforeCredits = calculateIncomeTax(figures, taxableIncome);

  return {
    seTax,
    additionalMedicareTax,
    ...adjustments,
    wages,
    agi,
    standardDeduction,
    qbiDeduction,
    taxableIncome,
    incomeTaxBeforeCredits,
    totalTax: seTax + additionalMedicareTax + incomeTaxBeforeCredits,
  };
}
