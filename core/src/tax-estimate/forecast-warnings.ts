import { sliceByDate } from '../collections';
import {
  type CalendarDate,
  getEarlierDate,
  getYear,
  getYearRange,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import { findFirstBusinessIncome } from '../tax/business-year';
import { isEarlierIncome } from '../transactions/earlier-income';
import { listIncomes } from '../transactions/incomes';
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

export function isAfterJanuary(date: CalendarDate, taxYear: number): boolean {
  return date > `${taxYear}-01-31`;
}

function findMidYearStart(
  ledger: Ledger,
  { profile: { taxYear, isIncomeComplete } }: YearEstimate,
  today: CalendarDate,
): CalendarDate | null {
  const start = getEarlierDate(
    findFirstBusinessIncome(ledger)?.date ?? today,
    ledger.settings.firstUseDate ?? today,
  );
  if (isIncomeComplete || !isAfterJanuary(start, taxYear)) return null;

  const incomes = sliceByDate(
    listIncomes(ledger.transactions),
    getYearRange(taxYear),
  );
  return incomes.some(isEarlierIncome) ? null : start;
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
