import { memoizeByReference } from '../collections';
import { type CalendarDate, getYear } from '../dates';
import type { Ledger } from '../ledger/ledger';
import {
  applyRate,
  type BasisPoints,
  type Cents,
  FULL_RATE,
  roundToWholeUnits,
} from '../money';
import { estimateFederalTax, type FederalTax } from './federal-tax';
import {
  forecastProfit,
  overrideProfit,
  type ProfitForecast,
} from './profit-forecast';
import { findTaxProfile, type TaxProfile } from './tax-profile';

/** The household's tax with the business, less its tax without it, rounded to whole dollars. */
interface AddedTax {
  /** Includes the Additional Medicare Tax. */
  selfEmploymentTax: Cents;
  incomeTax: Cents;
  stateTax: Cents;
  addedTax: Cents;
}

export interface YearEstimate extends AddedTax {
  profile: TaxProfile;
  forecast: ProfitForecast;
  /** The whole federal return, wages included. */
  household: FederalTax;
  /** The same return without the business. */
  baseline: FederalTax;
  /** Federal withholding, as stated in the profile or else as assumed. */
  withholding: Cents;
  /** The tax on wages alone, less `withholding`. Negative if too much is withheld. */
  withholdingShortfall: Cents;
  /** How much higher `addedTax` would be without business expenses. */
  expenseSavings: Cents;
  /** The tax that the reserve must cover for the whole year. */
  requiredReserve: Cents;
  /** `requiredReserve` over the expected income, or null if that is 0. */
  effectiveRate: BasisPoints | null;
}

function estimateHouseholdTax(
  profile: TaxProfile,
  netProfit: Cents,
): FederalTax {
  return estimateFederalTax({
    ...profile,
    year: profile.taxYear,
    sstb: profile.isServiceBusiness,
    netProfit,
  });
}

function estimateAddedTax(profile: TaxProfile, profit: Cents): AddedTax {
  const baseline = estimateHouseholdTax(profile, 0);
  const household = estimateHouseholdTax(profile, profit);
  const federalTax = roundToWholeUnits(household.totalTax - baseline.totalTax);
  const incomeTax = roundToWholeUnits(
    household.incomeTaxBeforeCredits - baseline.incomeTaxBeforeCredits,
  );
  const stateTax = roundToWholeUnits(
    applyRate(Math.max(0, profit), profile.stateRate),
  );
  return {
    selfEmploymentTax: federalTax - incomeTax,
    incomeTax,
    stateTax,
    addedTax: federalTax + stateTax,
  };
}

/** Withholding that is not stated is assumed to equal that job's share of `baseline`. */
function getWithholding(profile: TaxProfile, baseline: FederalTax): Cents {
  const getTaxShare = (wages: Cents) =>
    wages === 0 ? 0 : Math.round(baseline.totalTax * (wages / baseline.wages));
  const ownWithholding =
    profile.ownWithholding ?? getTaxShare(profile.ownWages);
  if (profile.filingStatus !== 'married_joint') return ownWithholding;
  return (
    ownWithholding +
    (profile.spouseWithholding ?? getTaxShare(profile.spouseWages))
  );
}

function computeYearEstimate(
  ledger: Ledger,
  profile: TaxProfile,
  today: CalendarDate,
): YearEstimate {
  const { taxYear, profitOverride } = profile;
  const ledgerForecast = forecastProfit(ledger, taxYear, today);
  const forecast =
    profitOverride === null
      ? ledgerForecast
      : overrideProfit(ledgerForecast, {
          profit: profitOverride,
          hasEnded: taxYear < getYear(today),
        });
  const added = estimateAddedTax(profile, forecast.profit);
  const baseline = estimateHouseholdTax(profile, 0);
  const withholding = getWithholding(profile, baseline);
  const withholdingShortfall = roundToWholeUnits(
    baseline.totalTax - withholding,
  );
  const requiredReserve = Math.max(0, added.addedTax + withholdingShortfall);
  return {
    ...added,
    baseline,
    profile,
    forecast,
    household: estimateHouseholdTax(profile, forecast.profit),
    withholding,
    withholdingShortfall,
    expenseSavings:
      estimateAddedTax(profile, forecast.income).addedTax - added.addedTax,
    requiredReserve,
    effectiveRate:
      forecast.income === 0
        ? null
        : Math.round((FULL_RATE * requiredReserve) / forecast.income),
  };
}

const getEstimateCache = memoizeByReference<Ledger, Map<string, YearEstimate>>(
  () => new Map(),
);

/** Returns null if no tax profile applies to `taxYear`. Memoized per ledger. */
export function estimateYearTax(
  ledger: Ledger,
  taxYear: number,
  today: CalendarDate,
): YearEstimate | null {
  const profile = findTaxProfile(ledger, taxYear);
  if (!profile) return null;
  const cache = getEstimateCache(ledger);
  const key = `${taxYear}:${today}`;
  const estimate =
    cache.get(key) ?? computeYearEstimate(ledger, profile, today);
  cache.set(key, estimate);
  return estimate;
}
