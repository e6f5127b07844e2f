import { clamp } from 'es-toolkit/math';

import { type CalendarDate, getYear } from '../dates';
import type { Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { applyRate, type BasisPoints, type Cents } from '../money';
import { MAX_RESERVE_RATE } from '../tax/reserve-rate';
import { adjustReserve } from '../tax/reserve-rules';
import { summarizeReserveYear } from '../tax/reserve-year';
import {
  type ForecastWarnings,
  getForecastWarnings,
  hasWarning,
} from './forecast-warnings';
import { estimateYearTax, type YearEstimate } from './year-estimate';

const ONE_PERCENT: BasisPoints = 1_00;
const MIN_TOLERANCE: Cents = 100_00;
const MAX_SHORTFALL_TOLERANCE: Cents = 500_00;

export type RateStatus = 'short' | 'onTrack' | 'over' | 'noIncome' | 'settled';

export interface RateCheck {
  estimate: YearEstimate;
  hasEnded: boolean;
  warnings: ForecastWarnings;
  /** The tax paid for the year, plus what is held for it. */
  coveredToDate: Cents;
  /** The share of the required reserve that belongs to the income received so far. */
  requiredToDate: Cents;
  /** What the current rate will reserve from the remaining income. */
  remainingReserve: Cents;
  /** `coveredToDate` plus `remainingReserve`. */
  projectedReserve: Cents;
  /** Compares `projectedReserve` with the required reserve. */
  status: RateStatus;
  shortfall: Cents;
  surplus: Cents;
  /** Null if the year has ended or expects no income. */
  suggestedRate: BasisPoints | null;
  /** The part of `surplus` that is already held. It is 0 while there is a warning. */
  releasableAmount: Cents;
}

/** A shortfall costs more than a surplus, so its tolerance is narrower. */
function getRateStatus(
  { requiredReserve, forecast }: YearEstimate,
  projectedReserve: Cents,
): RateStatus {
  if (forecast.income === 0) return 'noIncome';
  const onePercentOfIncome = applyRate(forecast.income, ONE_PERCENT);
  const shortfallTolerance = clamp(
    onePercentOfIncome,
    MIN_TOLERANCE,
    MAX_SHORTFALL_TOLERANCE,
  );
  const surplusTolerance = Math.max(MIN_TOLERANCE, 2 * onePercentOfIncome);
  if (projectedReserve < requiredReserve - shortfallTolerance) return 'short';
  if (projectedReserve > requiredReserve + surplusTolerance) return 'over';
  return 'onTrack';
}

/**
 * Returns the whole year's rate, rounded up to a whole percent. It leaves a past
 * shortfall to `catchUpReserve`: a rate that closed it would spike in December.
 */
function suggestRate({ effectiveRate }: YearEstimate): BasisPoints | null {
  if (effectiveRate === null) return null;
  const roundedRate = Math.ceil(effectiveRate / ONE_PERCENT) * ONE_PERCENT;
  return Math.min(MAX_RESERVE_RATE, roundedRate);
}

/** Compares the reserve with the estimated tax. Returns null without a tax profile. */
export function checkReserveRate(
  ledger: Ledger,
  taxYear: number,
  today: CalendarDate,
): RateCheck | null {
  const estimate = estimateYearTax(ledger, taxYear, today);
  if (!estimate) return null;
  const { requiredReserve } = estimate;
  const { income, remainingIncome } = estimate.forecast;
  const hasEnded = taxYear < getYear(today);
  const warnings = getForecastWarnings(ledger, estimate, today);

  const { paid, held, isSettled } = summarizeReserveYear(
    ledger,
    taxYear,
    today,
  );
  const coveredToDate = paid + held;
  const receivedFraction = income === 0 ? 0 : 1 - remainingIncome / income;
  const requiredToDate = Math.round(requiredReserve * receivedFraction);

  const remainingReserve = applyRate(
    remainingIncome,
    ledger.settings.reserveRate,
  );
  const projectedReserve = coveredToDate + remainingReserve;
  const status = isSettled
    ? 'settled'
    : getRateStatus(estimate, projectedReserve);
  const surplus = Math.max(0, projectedReserve - requiredReserve);
  const heldSurplus = clamp(
    coveredToDate - requiredToDate,
    0,
    Math.min(held, surplus),
  );

  return {
    estimate,
    hasEnded,
    warnings,
    coveredToDate,
    requiredToDate,
    remainingReserve,
    projectedReserve,
    status,
    shortfall: Math.max(0, requiredReserve - projectedReserve),
    surplus,
    suggestedRate: hasEnded ? null : suggestRate(estimate),
    releasableAmount:
      status === 'over' && !hasWarning(warnings) ? heldSurplus : 0,
  };
}

export const releaseSurplus: Rule<number> = (ledger, taxYear, context) => {
  const amount =
    checkReserveRate(ledger, taxYear, context.today)?.releasableAmount ?? 0;
  return adjustReserve(
    ledger,
    { id: context.createId(), taxYear, direction: 'release', amount },
    context,
  );
};
