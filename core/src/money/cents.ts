import { z } from 'zod';

/** An integer number of hundredths of the ledger's currency. */
export type Cents = number;

/** An integer number of hundredths of a percent: 2500 is 25%. */
export type BasisPoints = number;

export const MAX_AMOUNT: Cents = 999_999_999_99;
export const FULL_RATE: BasisPoints = 100_00;

export const centsSchema = z.int();
export const positiveCentsSchema = z.int().positive().max(MAX_AMOUNT);
export const nonNegativeCentsSchema = z.int().nonnegative().max(MAX_AMOUNT);

/** Returns `rate` of `amount`, rounded half up. */
export function applyRate(amount: Cents, rate: BasisPoints): Cents {
  return Math.round((amount * rate) / FULL_RATE);
}

/** Rounds `amount` to whole units of the currency. */
export function roundToWholeUnits(amount: number, round = Math.round): Cents {
  return round(amount / 100) * 100;
}

export function sumAmounts(items: readonly { amount: Cents }[]): Cents {
  return items.reduce((total, item) => total + item.amount, 0);
}
