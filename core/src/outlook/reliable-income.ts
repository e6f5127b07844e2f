import { range } from 'es-toolkit/math';

import { type CalendarDate, countDaysBetween } from '../dates';
import { type Cents, roundToWholeUnits } from '../money';
import type { DatedAmount } from '../periods/income-projection';

/** Reliable income is what seven of ten comparable stretches reached. */
const RELIABLE_QUANTILE = 0.3;

/** The share of past days, the most similar to today, that start a comparable stretch. */
const NEIGHBOR_SHARE = 0.25;

/** A stretch starts at least this long ago, so that it covers the alert window. */
const MIN_STRETCH_DAYS = 14;

const MEAN_MONTH_DAYS = 365.25 / 12;

/** Distance weights, relative to one day of offset within the month. */
const WAIT_WEIGHT = 0.5;
const AGE_WEIGHT = 0.02;

/** Returns the income of each day from the first pay day through `today`. */
function listDailyIncome(
  payDays: readonly DatedAmount[],
  today: CalendarDate,
): Cents[] {
  const start = payDays[0]?.date ?? today;
  const amounts = new Array<Cents>(countDaysBetween(start, today) + 1).fill(0);
  for (const { date, amount } of payDays) {
    amounts[countDaysBetween(start, date)] = amount;
  }
  return amounts;
}

/** Returns, for each day, the days since the latest income. */
function listWaitDays(dailyIncome: readonly Cents[]): number[] {
  let waitDays = 0;
  return dailyIncome.map((amount) => {
    waitDays = amount > 0 ? 0 : waitDays + 1;
    return waitDays;
  });
}

/**
 * Returns the indexes of the days most like the last one: at the same point of
 * the month, as long after an income, and recent.
 */
function findNearestNeighbors(dailyIncome: readonly Cents[]): number[] {
  const waitDays = listWaitDays(dailyIncome);
  const currentWait = waitDays.at(-1) ?? 0;
  const candidates = waitDays.slice(0, -MIN_STRETCH_DAYS).map((wait, index) => {
    const age = waitDays.length - 1 - index;
    const monthPhase = age % MEAN_MONTH_DAYS;
    const distance =
      Math.min(monthPhase, MEAN_MONTH_DAYS - monthPhase) +
      WAIT_WEIGHT * Math.abs(wait - currentWait) +
      AGE_WEIGHT * age;
    return { index, distance };
  });
  return candidates
    .sort((a, b) => a.distance - b.distance)
    .slice(0, Math.ceil(candidates.length * NEIGHBOR_SHARE))
    .map(({ index }) => index);
}

/**
 * Returns the income that can be counted on for each of `dayCount` days from
 * `today`. The running total after n days is a low quantile of what arrived in
 * the n days after each comparable past day.
 */
export function estimateReliableIncome(
  payDays: readonly DatedAmount[],
  today: CalendarDate,
  dayCount: number,
): Cents[] {
  const dailyIncome = listDailyIncome(payDays, today);
  const startIndexes = findNearestNeighbors(dailyIncome);
  const quantileIndex = Math.floor(startIndexes.length * RELIABLE_QUANTILE);
  // A stretch that runs past today wraps around to the day after the first pay day.
  const followingIncome = dailyIncome.slice(1);

  const stretches = startIndexes.map((startIndex) => ({
    startIndex,
    total: 0,
  }));
  const totals = new Float64Array(stretches.length);
  let previousTotal = 0;
  const amounts = range(dayCount - 1).map((offset) => {
    stretches.forEach((stretch, stretchIndex) => {
      const dayIndex = (stretch.startIndex + offset) % followingIncome.length;
      stretch.total += followingIncome[dayIndex] ?? 0;
      totals[stretchIndex] = stretch.total;
    });
    const quantile = totals.sort()[quantileIndex] ?? 0;
    const amount = roundToWholeUnits(quantile, Math.floor) - previousTotal;
    previousTotal += amount;
    return amount;
  });
  return [0, ...amounts];
}
