import { z } from 'zod';

import {
  applyRate,
  type BasisPoints,
  type Cents,
  createRateInputSchema,
} from '../money';
import type { Tag } from '../transactions/classification';

export const MAX_RESERVE_RATE: BasisPoints = 60_00;

/** The income on which screens illustrate a rate. */
export const EXAMPLE_INCOME: Cents = 2000_00;

export const reserveRateSchema = z.int().min(0).max(MAX_RESERVE_RATE);
export const reserveRateInputSchema = createRateInputSchema(MAX_RESERVE_RATE);

/** Splits an income into its tax reserve and the rest. Personal income reserves 0. */
export function splitIncome(income: {
  amount: Cents;
  tag: Tag;
  reserveRate: BasisPoints;
}): {
  reserve: Cents;
  net: Cents;
} {
  const reserve =
    income.tag === 'business'
      ? applyRate(income.amount, income.reserveRate)
      : 0;
  return { reserve, net: income.amount - reserve };
}
