import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { addTaxPayment } from '../../../test/support/quarter-ledgers';
import { updateSettings } from '../settings';
import { settleTaxYear } from '../tax';
import { catchUpReserve, findCatchUp } from './catch-up';
import { checkReserveRate, releaseSurplus } from './rate-check';
import { createTaxProfile, saveTaxProfile } from './tax-profile';

let builder;
const getCheck = () => checkReserveRate(builder.ledger, 2026, builder.today);
const getCatchUp = () => findCatchUp(builder.ledger, 2026, builder.today);
const commitProfile = (profile) =>
  builder.commit(saveTaxProfile, { ...createTaxProfile(2026), ...profile });

/** 40,000 of an expected 100,000 has been received. The year's tax is 22,365. */
function createMidYearLedger(reserveRate, profile = {}) {
  builder = new LedgerBuilder('2026-06-01', { reserveRate });
  builder.addIncome(40_000_00);
  commitProfile({
    isIncomeComplete: true,
    profitOverride: 100_000_00,
    ...profile,
  });
}

test.each([
  [15_00, { status: 'short', shortfall: 7365_00 }],
  [22_00, { status: 'onTrack' }],
  [24_00, { status: 'onTrack' }],
  [30_00, { status: 'over', surplus: 7635_00 }],
])('a rate of %d is %j', (reserveRate, expected) => {
  createMidYearLedger(reserveRate);
  expect(getCheck()).toMatchObject(expected);
});

test('the suggested rate is rounded up to a whole percent', () => {
  createMidYearLedger(15_00);
  expect(getCheck().suggestedRate).toBe(23_00);
});

test('the suggested rate is capped at 60%', () => {
  createMidYearLedger(15_00, { ownWages: 400_000_00, ownWithholding: 0 });
  expect(getCheck().suggestedRate).toBe(60_00);
});

test('tax paid beyond the reserve counts as covered', () => {
  createMidYearLedger(15_00);
  addTaxPayment(builder, { taxYear: 2026, quarter: 2 }, 9000_00);
  expect(getCheck().coveredToDate).toBe(9000_00);
});

test('an empty ledger has no verdict and no suggestion', () => {
  builder = new LedgerBuilder('2026-01-02');
  commitProfile({});
  expect(getCheck()).toMatchObject({ status: 'noIncome', suggestedRate: null });
});

test('a settled year has nothing to catch up', () => {
  createMidYearLedger(5_00);
  builder.today = '2027-04-01';
  builder.commit(settleTaxYear, {
    taxYear: 2026,
    outcome: 'payment',
    amount: 0,
    date: builder.today,
  });
  expect(getCatchUp()).toBeNull();
});

test('an override below the logged profit is stale', () => {
  createMidYearLedger(25_00, { profitOverride: 30_000_00 });
  expect(getCheck().warnings.isOverrideStale).toBe(true);
});

test.each([
  ['2025-08-01', null],
  ['2026-01-20', null],
  ['2026-08-01', '2026-08-01'],
])('a ledger from %s has a mid-year start of %s', (firstUseDate, expected) => {
  builder = new LedgerBuilder(firstUseDate);
  builder.today = '2026-09-15';
  commitProfile({});
  expect(getCheck().warnings.midYearStart).toBe(expected);
});

describe('releaseSurplus', () => {
  test('keeps the tax on the income so far', () => {
    createMidYearLedger(30_00);
    builder.commit(releaseSurplus, 2026);
    expect(getCheck().coveredToDate).toBe(8946_00);
  });

  test.each([
    ['the forecast is rough', { profitOverride: null }],
    ['the override is stale', { profitOverride: 10_000_00 }],
    ['earlier income may be missing', { isIncomeComplete: false }],
  ])('releases nothing while %s', (_, profile) => {
    createMidYearLedger(60_00, profile);
    builder.commit(releaseSurplus, 2026);
    expect(builder.ledger.reserveAdjustments).toEqual([]);
  });
});

describe('catchUpReserve', () => {
  test('adds the shortfall so far once, even if applied twice', () => {
    createMidYearLedger(15_00);
    builder.commit(catchUpReserve, 2026);
    builder.commit(catchUpReserve, 2026);
    expect(builder.ledger.reserveAdjustments).toMatchObject([
      { amount: 2946_00 },
    ]);
  });

  test.each([
    [15_00, false],
    [22_00, true],
  ])('at a rate of %d, isOptional is %p', (reserveRate, expected) => {
    createMidYearLedger(reserveRate);
    expect(getCatchUp().isOptional).toBe(expected);
  });

  test('without a profile, raises income that is not exempt to the current rate', () => {
    builder = new LedgerBuilder('2026-06-01', { reserveRate: 20_00 });
    builder.addIncome(10_000_00);
    builder.addIncome(500_00, { reserveRate: 0 });
    builder.commit(updateSettings, { reserveRate: 30_00 });
    expect(getCatchUp()).toMatchObject({
      amount: 1000_00,
      basis: 'currentRate',
    });
  });
});

test('adopting the suggested rate and catching up never leaves the year short', () => {
  fc.assert(
    fc.property(
      fc.nat(60_00),
      fc.record({
        ownWages: fc.nat(150_000_00),
        stateRate: fc.nat(8_00),
        profitOverride: fc.option(fc.nat(400_000_00)),
      }),
      (reserveRate, profile) => {
        createMidYearLedger(reserveRate, profile);
        builder.commit(updateSettings, {
          reserveRate: getCheck().suggestedRate,
        });
        builder.commit(catchUpReserve, 2026);
        expect(getCheck().status).not.toBe('short');
      },
    ),
  );
});
