import { addDays, countDaysBetween, MAX_AMOUNT } from '@ebbwise/core';
import fc from 'fast-check';

export const amountArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT });

export function createDateArbitrary(start: string, end: string) {
  return fc
    .nat(countDaysBetween(start, end))
    .map((offset) => addDays(start, offset));
}
