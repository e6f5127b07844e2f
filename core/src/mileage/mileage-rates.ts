import { findPartitionIndex } from '../collections';
import { type CalendarDate, getYear } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import type { Distance, MileageRate, MileageYear } from './mileage-records';

/** The IRS's standard rates for business use, oldest first. */
const STANDARD_RATES = [
  { start: '2023-01-01', rate: 65_50 },
  { start: '2024-01-01', rate: 67_00 },
  { start: '2025-01-01', rate: 70_00 },
  { start: '2026-01-01', rate: 72_50 },
  { start: '2026-07-01', rate: 76_00 },
] as const;

export function findMileageYear(
  { mileageYears }: Ledger,
  taxYear: number,
): MileageYear | undefined {
  return mileageYears.find((record) => record.taxYear === taxYear);
}

export function hasStandardRate(taxYear: number): boolean {
  return STANDARD_RATES.some(({ start }) => getYear(start) === taxYear);
}

/** A year with neither a custom nor a standard rate uses the nearest standard one. */
export function getMileageRate(
  ledger: Ledger,
  date: CalendarDate,
): MileageRate {
  const index = findPartitionIndex(
    STANDARD_RATES,
    ({ start }) => start <= date,
  );
  const standard = STANDARD_RATES[index - 1] ?? STANDARD_RATES[0];
  return findMileageYear(ledger, getYear(date))?.customRate ?? standard.rate;
}

/** Rounds half up. */
export function applyMileageRate(distance: Distance, rate: MileageRate): Cents {
  return Math.round((distance * rate) / (100 * 100));
}
