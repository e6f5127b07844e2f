import fc from 'fast-check';

import { sumAmounts } from '../money';
import { allocateLeftover } from './allocation';

const createClaim = (share, remaining = 1_000_000_00) => ({
  goal: { id: 'goal', share, target: remaining },
  remaining,
});
const allocate = (claims, funds) =>
  allocateLeftover(claims, {
    otherSpending: 0,
    balanceLimit: Infinity,
    ...funds,
  }).map(({ amount, limit }) => [amount, limit]);
const HALF_CLAIMS = [createClaim(50_00), createClaim(50_00)];

test('rounds each share down', () => {
  expect(allocate(HALF_CLAIMS, { leftover: 1_01 })).toEqual([
    [50, null],
    [50, null],
  ]);
});

test('does not pass the unused part of a capped share to the next goal', () => {
  const claims = [createClaim(50_00, 100_00), createClaim(50_00)];

  expect(allocate(claims, { leftover: 700_00 })).toEqual([
    [100_00, 'target'],
    [350_00, null],
  ]);
});

test('pays in priority order when other spending limits the funds', () => {
  expect(
    allocate(HALF_CLAIMS, { leftover: 700_00, otherSpending: 300_00 }),
  ).toEqual([
    [350_00, null],
    [50_00, 'spending'],
  ]);
});

test('reports the balance as the limit when it is the lower one', () => {
  const funds = {
    leftover: 700_00,
    otherSpending: 300_00,
    balanceLimit: 200_00,
  };

  expect(allocate(HALF_CLAIMS, funds)).toEqual([
    [200_00, 'balance'],
    [0, 'balance'],
  ]);
});

test('allocates nothing from a negative leftover, even after a large refund', () => {
  expect(
    allocate([createClaim(50_00)], { leftover: -1_00, otherSpending: -900_00 }),
  ).toEqual([[0, null]]);
});

test('never allocates more than any limit, even if shares exceed 100%', () => {
  const amountArbitrary = fc.integer({ min: -1000_00, max: 5000_00 });
  const claimArbitrary = fc
    .tuple(fc.nat(100_00), fc.integer({ min: 1, max: 5000_00 }))
    .map(([share, remaining]) => createClaim(share, remaining));
  const fundsArbitrary = fc.record({
    leftover: amountArbitrary,
    otherSpending: amountArbitrary,
    balanceLimit: amountArbitrary,
  });

  fc.assert(
    fc.property(fc.array(claimArbitrary), fundsArbitrary, (claims, funds) => {
      const { leftover, otherSpending, balanceLimit } = funds;
      const limit = Math.min(leftover, leftover - otherSpending, balanceLimit);

      expect(sumAmounts(allocateLeftover(claims, funds))).toBeLessThanOrEqual(
        Math.max(0, limit),
      );
    }),
  );
});
