import { z } from 'zod';

import { type BasisPoints, MAX_AMOUNT } from './cents';
import { type DecimalError, parseDecimal } from './parse-decimal';

const MAX_INPUT_LENGTH = 40;
const TOO_LARGE_MESSAGE = 'Enter an amount up to 999,999,999.99';

/** Parses typed text into integer hundredths. */
export function createDecimalInputSchema(
  messages: Record<DecimalError, string>,
) {
  return z
    .string()
    .trim()
    .max(MAX_INPUT_LENGTH, 'This is too long to be a number')
    .transform((text, context) => {
      const parsed = parseDecimal(text);
      if (parsed.ok) return parsed.hundredths;
      context.addIssue({ code: 'custom', message: messages[parsed.error] });
      return z.NEVER;
    });
}

/** Parses typed text into cents of either sign. */
export const signedAmountInputSchema = createDecimalInputSchema({
  empty: 'Enter an amount',
  malformed: 'Enter an amount such as 1,200.50',
  tooManyDecimals: 'Use at most 2 decimals, as in 1,200.50',
}).refine((amount) => Math.abs(amount) <= MAX_AMOUNT, TOO_LARGE_MESSAGE);

export const amountInputSchema = signedAmountInputSchema.refine(
  (amount) => amount > 0,
  'Enter an amount above 0',
);

export const nonNegativeAmountInputSchema = signedAmountInputSchema.refine(
  (amount) => amount >= 0,
  'Enter 0 or more',
);

/** Parses a typed percentage from 0 to `maxRate` into basis points. */
export function createRateInputSchema(maxRate: BasisPoints) {
  const rangeMessage = `Enter a percentage from 0 to ${maxRate / 100}`;
  return z
    .string()
    .transform((text) => text.replace('%', ''))
    .pipe(
      createDecimalInputSchema({
        empty: rangeMessage,
        malformed: rangeMessage,
        tooManyDecimals: 'Use at most 2 decimals, as in 27.25',
      }),
    )
    .refine((rate) => rate >= 0 && rate <= maxRate, rangeMessage);
}

/** Wraps `schema` so that blank text parses to null. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** Parses blank text to 0. */
export const amountOrZeroInputSchema = allowBlank(
  nonNegativeAmountInputSchema,
).transform((amount) => amount ?? 0);
