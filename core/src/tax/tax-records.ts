import { z } from 'zod';

import { calendarDateSchema } from '../dates';
import { createRecordSchema, timestampSchema } from '../ledger/record';
import { type Cents, centsSchema, nonNegativeCentsSchema } from '../money';

const taxEventShape = {
  taxYear: z.int(),
  date: calendarDateSchema,
  postedAt: timestampSchema,
};

export const quarterSchema = z.literal([1, 2, 3, 4]);

export type Quarter = z.infer<typeof quarterSchema>;

/** An estimated payment. A quarter can have several. */
export const taxPaymentSchema = createRecordSchema('taxPayment', {
  ...taxEventShape,
  quarter: quarterSchema,
  federalAmount: nonNegativeCentsSchema,
  stateAmount: nonNegativeCentsSchema,
});

export type TaxPayment = z.infer<typeof taxPaymentSchema>;

export function getPaymentTotal({
  federalAmount,
  stateAmount,
}: Pick<TaxPayment, 'federalAmount' | 'stateAmount'>): Cents {
  return federalAmount + stateAmount;
}

/** The user's statement that nothing is due for a quarter. */
export const quarterWaiverSchema = createRecordSchema('quarterWaiver', {
  taxYear: z.int(),
  quarter: quarterSchema,
});

/** A manual addition to the reserve (positive) or release from it (negative). */
export const reserveAdjustmentSchema = createRecordSchema('reserveAdjustment', {
  ...taxEventShape,
  amount: centsSchema,
});

export type ReserveAdjustment = z.infer<typeof reserveAdjustmentSchema>;

/** Closes a tax year with a final payment or a refund, and releases its reserve. */
export const taxSettlementSchema = createRecordSchema('taxSettlement', {
  ...taxEventShape,
  finalPayment: nonNegativeCentsSchema,
  refund: nonNegativeCentsSchema,
});

export type TaxSettlement = z.infer<typeof taxSettlementSchema>;
