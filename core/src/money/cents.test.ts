import fc from 'fast-check';

import { amountArbitrary } from '../../../test/support/arbitraries';
import { applyRate } from './cents';

test('applyRate rounds half up', () => {
  expect(applyRate(58, 25_00)).toBe(15);
});

test('applyRate equals exact integer arithmetic for any amount and rate', () => {
  fc.assert(
    fc.property(amountArbitrary, fc.nat(100_00), (amount, rate) => {
      const expected = (BigInt(amount) * BigInt(rate) + 5000n) / 10000n;
      expect(applyRate(amount, rate)).toBe(Number(expected));
    }),
  );
});
