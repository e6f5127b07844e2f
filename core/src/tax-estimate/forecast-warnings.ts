import { type CalendarDate, getEarlierDate, getYear } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import { findFirstBusinessIncome } from '../tax/business-year';
import { hasEarlierIncome } from '../transactions/earlier-income';
import type { YearEstimate } from './year-estimate';

const OVERRIDE_TOLERANCE: Cents = 100_00;

export interface ForecastWarnings {
  /** True while the profit is extrapolated from too little history. */
  isRough: boolean;
  /** True if the ledger contradicts the profit override. */
  isOverrideStale: boolean;
  /** The ledger's first day, while income of the year may precede it. It can be in a later year. */
  midYearStart: CalendarDate | null;
}

export function hasWarning(warnings: ForecastWarnings): boolean {
  return Object.values(warnings).some(Boolean);
}

function findMidYearStart(
  ledger: Ledger,
  { profile: { taxYear, isIncomeComplete } }: YearEstimate,
  today: CalendarDate,
): CalendarDate | null {
  if (isIncomeComplete) return null;
  const start = getEarlierDate(
    findFirstBusinessIncome(ledger)?.date ?? today,
    ledger.settings.firstUseDate ?? today,
  );
  const isAfterJanuary = start > `${taxYear}-01-31`;
  return isAfterJanuary && !hasEarlierIncome(ledger, taxYear) ? start : null;
}

export function getForecastWarnings(
  ledger: Ledger,
  estimate: YearEstimate,
  today: CalendarDate,
): ForecastWarnings {
  const { profile, forecast } = estimate;
  const hasEnded = profile.taxYear < getYear(today);
  const isOverridden = profile.profitOverride !== null;
  const isExtrapolated = !hasEnded && !isOverridden && forecast.income > 0;
  const excess = forecast.profitToDate - forecast.profit;
  // Until the year ends, the ledger can still reach a higher override.
  const overrideError = hasEnded ? Math.abs(excess) : excess;
  return {
    isRough: isExtrapolated && !forecast.runRate?.isReliable,
    isOverrideStale: isOverridden && overrideError > OVERRIDE_TOLERANCE,
    midYearStart: findMidYearStart(ledger, estimate, today),
  };
}
