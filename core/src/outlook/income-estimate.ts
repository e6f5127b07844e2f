import { range, sumBy } from 'es-toolkit/math';

import { sliceByDate } from '../collections';
import { addDays, type CalendarDate, countDaysBetween } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import {
  type DatedAmount,
  type IncomeProjection,
  listGaps,
  projectIncome,
  sumByDate,
} from '../periods/income-projection';
import { splitIncome } from '../tax/reserve-rate';
import { isExtraIncome } from '../transactions/extra-income';
import { listIncomes } from '../transactions/incomes';
import { hasEnoughHistory } from './estimation';
import { estimateRegularIncome } from './regular-income';
import { estimateReliableIncome } from './reliable-income';
import { getActiveUsualPay } from './scheduled-pay';

const INCOME_HISTORY_DAYS = 365;

/** With less than either, there are too few stretches to take a quantile of. */
const MIN_RELIABLE_HISTORY_DAYS = 90;
const MIN_RELIABLE_PAY_DAYS = 6;

const RECENT_PAY_DAY_COUNT = 6;

/**
 * - `regular`: the usual amount at the usual gap.
 * - `reliable`: what seven of ten comparable stretches reached.
 * - `minimum`: the smallest recent amount at the longest gap seen.
 */
export type IncomeMethod = 'regular' | 'reliable' | 'minimum';

export interface IncomeEstimate {
  method: IncomeMethod;
  /** Net income per day. Index 0 is today. */
  amounts: Cents[];
  /** The reserve that is withheld for each unit of `amounts`. */
  reserveRatio: number;
}

/**
 * Returns the last year's received incomes, net of the current reserve rate.
 * Income with the usual pay's tag is left out: the schedule states it.
 */
function listNetIncomes(
  { transactions, settings }: Ledger,
  today: CalendarDate,
): (DatedAmount & { reserve: Cents })[] {
  const { reserveRate } = settings;
  const scheduledTag = getActiveUsualPay(settings)?.tag;
  const incomes = sliceByDate(listIncomes(transactions), {
    start: addDays(today, 1 - INCOME_HISTORY_DAYS),
    end: today,
  }).filter(({ isExpected, tag }) => !isExpected && tag !== scheduledTag);
  return incomes.map(({ date, amount, tag }) => {
    const { net, reserve } = splitIncome({ amount, tag, reserveRate });
    return { date, amount: net, reserve };
  });
}

function repeatPayment(
  payment: { amount: Cents; firstIndex: number; gapDays: number },
  dayCount: number,
): Cents[] {
  const { amount, firstIndex, gapDays } = payment;
  return range(dayCount).map((index) =>
    index >= firstIndex && (index - firstIndex) % gapDays === 0 ? amount : 0,
  );
}

function estimateMinimumIncome(
  payDays: readonly DatedAmount[],
  today: CalendarDate,
  dayCount: number,
): Cents[] {
  const recentPayDays = payDays.slice(-RECENT_PAY_DAY_COUNT);
  const amount = Math.min(...recentPayDays.map((payDay) => payDay.amount));
  const longestGap = Math.max(...listGaps(payDays));
  const waitDays = countDaysBetween(payDays.at(-1)?.date ?? today, today);
  // A wait beyond every past gap is itself the longest gap, counted from today.
  const timing =
    waitDays >= longestGap
      ? { firstIndex: waitDays, gapDays: waitDays }
      : { firstIndex: longestGap - waitDays, gapDays: longestGap };
  return repeatPayment({ amount, ...timing }, dayCount);
}

function estimateFromHistory(
  payDays: readonly DatedAmount[],
  projection: IncomeProjection,
  today: CalendarDate,
  dayCount: number,
): Pick<IncomeEstimate, 'method' | 'amounts'> {
  const regularAmounts = estimateRegularIncome(
    payDays.slice(-RECENT_PAY_DAY_COUNT),
    projection,
    today,
    dayCount,
  );
  if (regularAmounts) return { method: 'regular', amounts: regularAmounts };

  const historyDays = countDaysBetween(payDays[0]?.date ?? today, today);
  return historyDays >= MIN_RELIABLE_HISTORY_DAYS &&
    payDays.length >= MIN_RELIABLE_PAY_DAYS
    ? {
        method: 'reliable',
        amounts: estimateReliableIncome(payDays, today, dayCount),
      }
    : {
        method: 'minimum',
        amounts: estimateMinimumIncome(payDays, today, dayCount),
      };
}

/** Subtracts `total` from `amounts` between two inclusive indexes, earliest first. */
function subtractInRange(
  amounts: readonly Cents[],
  total: Cents,
  startIndex: number,
  endIndex: number,
): Cents[] {
  let remainder = total;
  return amounts.map((amount, index) => {
    if (index < startIndex || index > endIndex) return amount;
    const deduction = Math.min(amount, remainder);
    remainder -= deduction;
    return amount - deduction;
  });
}

/**
 * Estimates income for `dayCount` days from `today`, or returns null without
 * enough history. Each expected payment replaces its amount of the estimate
 * around its date, so that the same money is not counted twice.
 */
export function estimateIncome(
  ledger: Ledger,
  today: CalendarDate,
  dayCount: number,
): IncomeEstimate | null {
  if (!hasEnoughHistory(ledger, today)) return null;
  const incomes = listNetIncomes(ledger, today);
  const payDays = sumByDate(incomes);
  const projection = projectIncome(payDays);
  if (!projection) return null;

  const { method, amounts } = estimateFromHistory(
    payDays,
    projection,
    today,
    dayCount,
  );
  // A regular payment has a date, so only the nearest one is replaced.
  const { gapDays } = projection;
  const [daysBefore, daysAfter] =
    method === 'regular'
      ? [gapDays / 2, (gapDays - 1) / 2]
      : [gapDays, Infinity];

  const scheduledTag = getActiveUsualPay(ledger.settings)?.tag;
  const knownIncomes = sliceByDate(listIncomes(ledger.transactions), {
    start: today,
  }).filter(
    (income) =>
      income.isExpected &&
      income.tag !== scheduledTag &&
      !isExtraIncome(income),
  );
  return {
    method,
    reserveRatio:
      sumBy(incomes, ({ reserve }) => reserve) /
      Math.max(1, sumAmounts(incomes)),
    amounts: knownIncomes.reduce((remainingAmounts, income) => {
      const index = countDaysBetween(today, income.date);
      return subtractInRange(
        remainingAmounts,
        income.amount - income.reserveAmount,
        index - daysBefore,
        index + daysAfter,
      );
    }, amounts),
  };
}
