import { clamp } from 'es-toolkit/math';

import { type CalendarDate, getYear } from '../dates';
import type { Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { applyRate, type BasisPoints, type Cents } from '../money';
import { MAX_RESERVE_RATE } from '../tax/reserve-rate';
import { adjustReserve } from '../tax/reserve-rules';
import { summarizeReserveYear } from '../tax/reserve-year';
import { estimateYearTax, type YearEstimate } from './year-estimate';

const ONE_PERCENT: BasisPoints = 1_00;
const MIN_TOLERANCE: Cents = 100_00;
const MAX_SHORTFALL_TOLERANCE: Cents = 500_00;

export type RateStatus = 'short' | 'onTrack' | 'over';

export interface RateCheck {
  estimate: YearEstimate;
  hasEnded: boolean;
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
  /** What `coveredToDate` lacks. */
  catchUpAmount: Cents;
  /** What is held beyond `requiredToDate`. */
  releasableAmount: Cents;
}

/** A shortfall costs more than a surplus, so its tolerance is narrower. */
function getRateStatus(difference: Cents, income: Cents): RateStatus {
  const onePercentOfIncome = applyRate(income, ONE_PERCENT);
  const shortfallTolerance = clamp(
    onePercentOfIncome,
    MIN_TOLERANCE,
    MAX_SHORTFALL_TOLERANCE,
  );
  const surplusTolerance = Math.max(MIN_TOLERANCE, 2 * onePercentOfIncome);
  if (difference < -shortfallTolerance) return 'short';
  return difference > surplusTolerance ? 'over' : 'onTrack';
}

/**
 * Returns the whole year's rate, rounded up to a whole percent. It leaves a past
 * shortfall to `catchUpReserve`: a rate that closed it would spike in December.
 */
function suggestRate({
  requiredReserve,
  forecast,
}: YearEstimate): BasisPoints | null {
  if (forecast.income === 0) return null;
  const percent = Math.ceil((100 * requiredReserve) / forecast.income);
  return Math.min(MAX_RESERVE_RATE, percent * ONE_PERCENT);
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

  const { paid, held } = summarizeReserveYear(ledger, taxYear, today);
  const coveredToDate = paid + held;
  const receivedFraction = income === 0 ? 1 : 1 - remainingIncome / income;
  const requiredToDate = Math.round(requiredReserve * receivedFraction);

  const remainingReserve = applyRate(
    remainingIncome,
    ledger.settings.reserveRate,
  );
  const projectedReserve = coveredToDate + remainingReserve;
  return {
    estimate,
    hasEnded,
    coveredToDate,
    requiredToDate,
    remainingReserve,
    projectedReserve,
    status: getRateStatus(projectedReserve - requiredReserve, income),
    shortfall: Math.max(0, requiredReserve - projectedReserve),
    surplus: Math.max(0, projectedReserve - requiredReserve),
    suggestedRate: hasEnded ? null : suggestRate(estimate),
    catchUpAmount: Math.max(0, requiredToDate - coveredToDate),
    releasableAmount: clamp(coveredToDate - requiredToDate, 0, held),
  };
}

/** Adds to the reserve of `taxYear` what it is short so far. */
export const catchUpReserve: Rule<number> = (ledger, taxYear, context) => {
  const amount = checkReserveRate(
    ledger,
    taxYear,
    context.today,
  )?.catchUpAmount;
  if (!amount) return {};
  return adjustReserve(
    ledger,
    { id: context.createId(), taxYear, direction: 'add', amount },
    context,
  );
};
