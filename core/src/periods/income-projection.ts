import { mean, median, sumBy } from 'es-toolkit/math';

import { memoizeByDate, memoizeByMonth, sliceByDate } from '../collections';
import { addDays, type CalendarDate, toDayNumber } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import { isExtraIncome } from '../transactions/extra-income';
import { listIncomes } from '../transactions/incomes';
import {
  isReceivedIncome,
  type Transaction,
} from '../transactions/transaction';

export const MIN_PROJECTION_SAMPLES = 3;
const AMOUNT_SAMPLE_COUNT = 6;

export type Confidence = 'high' | 'medium' | 'low';

export interface DatedAmount {
  date: CalendarDate;
  amount: Cents;
}

export interface IncomeProjection {
  /** Can be in the past: a missed date does not slide forward. */
  expectedDate: CalendarDate;
  expectedAmount: Cents;
  gapDays: number;
  confidence: Confidence;
  sampleCount: number;
}

/** Returns one total per date. `items` must be sorted by date. */
export function sumByDate(items: readonly DatedAmount[]): DatedAmount[] {
  const totals: DatedAmount[] = [];
  for (const { date, amount } of items) {
    const latest = totals.at(-1);
    if (latest?.date === date) latest.amount += amount;
    else totals.push({ date, amount });
  }
  return totals;
}

/** Returns the days between consecutive `samples`. */
export function listGaps(samples: readonly DatedAmount[]): number[] {
  const days = samples.map(({ date }) => toDayNumber(date));
  return days.slice(1).map((day, index) => day - (days[index] ?? day));
}

function rateConfidence(gaps: readonly number[]): Confidence {
  const meanGap = mean(gaps);
  const sampleVariance =
    sumBy(gaps, (gap) => (gap - meanGap) ** 2) / (gaps.length - 1);
  const coefficientOfVariation = Math.sqrt(sampleVariance) / meanGap;
  if (coefficientOfVariation < 0.2) return 'high';
  return coefficientOfVariation < 0.5 ? 'medium' : 'low';
}

/** Projects the income after `samples`, which hold one total per date, oldest first. */
export function projectIncome(
  samples: readonly DatedAmount[],
): IncomeProjection | null {
  const latest = samples.at(-1);
  if (!latest || samples.length < MIN_PROJECTION_SAMPLES) return null;
  const gaps = listGaps(samples);
  const gapDays = Math.round(median(gaps));
  const recentAmounts = samples
    .slice(-AMOUNT_SAMPLE_COUNT)
    .map(({ amount }) => amount);
  return {
    expectedDate: addDays(latest.date, gapDays),
    expectedAmount: Math.round(median(recentAmounts)),
    gapDays,
    confidence: rateConfidence(gaps),
    sampleCount: samples.length,
  };
}

const sumReceivedIncomeByDate = memoizeByMonth(
  (transactions: readonly Transaction[]) =>
    sumByDate(transactions.filter(isReceivedIncome)),
);

/** Returns the income received on each pay day through `today`. */
export function listPayDays(
  { transactions }: Ledger,
  today: CalendarDate,
): DatedAmount[] {
  return sliceByDate(sumReceivedIncomeByDate(transactions), { end: today });
}

/** The projection from received income alone, which pay periods follow. */
export const projectReceivedIncome = memoizeByDate((ledger: Ledger, today) =>
  projectIncome(listPayDays(ledger, today)),
);

/** The projection shown on Overview: the only one that also samples upcoming income. */
export const projectNextIncome = memoizeByDate((ledger: Ledger, today) => {
  const upcomingIncomes = sliceByDate(listIncomes(ledger.transactions), {
    start: today,
  }).filter((income) => !income.isExpected || !isExtraIncome(income));
  return projectIncome([
    ...listPayDays(ledger, addDays(today, -1)),
    ...sumByDate(upcomingIncomes),
  ]);
});
