import { sliceByDate } from '../collections';
import {
  type CalendarDate,
  countDaysBetween,
  getLaterDate,
  getYear,
  getYearRange,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, roundToWholeUnits, sumAmounts } from '../money';
import { getYearToDate } from '../tax/business-year';
import { getDeductibleProfit } from '../tax/deductions';
import { measureRunRate, type RunRate } from './run-rate';

/** The expected totals of a whole tax year. */
export interface ProfitForecast {
  income: Cents;
  deductions: Cents;
  profit: Cents;
  incomeToDate: Cents;
  /** The deductible profit in the ledger so far. */
  profitToDate: Cents;
  /** The part of `income` that is still to be received. */
  remainingIncome: Cents;
  /** Null for an ended year, and when the last 365 days hold no income. */
  runRate: RunRate | null;
}

function forecastRemainingIncome(
  { transactions }: Ledger,
  taxYear: number,
  runRate: RunRate | null,
): Cents {
  const yearRange = getYearRange(taxYear);
  const expectedIncome = sumAmounts(
    sliceByDate(transactions, yearRange).filter(
      ({ tag, isExpected }) => tag === 'business' && isExpected,
    ),
  );
  const priorYearEnd = getYearRange(taxYear - 1).end;
  const extrapolatedIncome = runRate
    ? runRate.dailyIncome *
      countDaysBetween(
        getLaterDate(runRate.window.end, priorYearEnd),
        yearRange.end,
      )
    : 0;
  // The run rate already includes the usual invoices, so the two are not added.
  return Math.max(expectedIncome, roundToWholeUnits(extrapolatedIncome));
}

/** Adds the rest of `taxYear`, at the current run rate, to its actual figures. */
export function forecastProfit(
  ledger: Ledger,
  taxYear: number,
  today: CalendarDate,
): ProfitForecast {
  const actual = getDeductibleProfit(ledger, getYearToDate(taxYear, today));
  const hasEnded = taxYear < getYear(today);
  const runRate = hasEnded ? null : measureRunRate(ledger, today);
  const remainingIncome = hasEnded
    ? 0
    : forecastRemainingIncome(ledger, taxYear, runRate);
  const income = actual.income + remainingIncome;
  const deductions =
    actual.deductions +
    roundToWholeUnits(remainingIncome * (runRate?.deductionRatio ?? 0));
  return {
    income,
    deductions,
    profit: income - deductions,
    incomeToDate: actual.income,
    profitToDate: actual.profit,
    remainingIncome,
    runRate,
  };
}

/** Returns `forecast` with the income and deductions that `profit` implies. */
export function overrideProfit(
  forecast: ProfitForecast,
  { profit, hasEnded }: { profit: Cents; hasEnded: boolean },
): ProfitForecast {
  const margin = 1 - (forecast.runRate?.deductionRatio ?? 0);
  const impliedIncome = Math.round(
    Math.max(0, profit - forecast.profitToDate) / margin,
  );
  const income = forecast.incomeToDate + impliedIncome;
  return {
    ...forecast,
    income,
    deductions: income - profit,
    profit,
    remainingIncome: hasEnded ? 0 : impliedIncome,
  };
}
