import fc from 'fast-check';

import {
  builderArbitrary,
  createBuilder,
  getDateIn,
  getOutlook,
  TODAY,
} from '../../../test/support/outlook-ledgers';
import { assessPurchase, getRunway, getSafeToSpend } from './affordability';
import { findTightAlert } from './tight-alert';

/** 1,000 now, 400 after monthly rent on day 5, and 1,900 after income on day 10. */
function createRenterOutlook() {
  const builder = createBuilder(1000_00);
  builder.addBill(600_00, getDateIn(5));
  builder.addIncome(2000_00, { date: getDateIn(10) });
  return getOutlook(builder);
}

describe('getSafeToSpend', () => {
  test('is the lowest balance in the window less the threshold', () => {
    expect(getSafeToSpend(createRenterOutlook())).toBe(300_00);
  });

  test('is 0 during an alert', () => {
    expect(getSafeToSpend(getOutlook(createBuilder(40_00)))).toBe(0);
  });

  test('is the largest expense that raises no alert', () => {
    fc.assert(
      fc.property(builderArbitrary, fc.nat(1), (builder, excess) => {
        const safeAmount = getSafeToSpend(getOutlook(builder));
        fc.pre(safeAmount > 0);

        builder.addExpense(safeAmount + excess);

        expect(findTightAlert(getOutlook(builder)) !== null).toBe(excess > 0);
      }),
    );
  });
});

describe('getRunway', () => {
  test('ends on the first day below zero without income', () => {
    expect(getRunway(createRenterOutlook())).toEqual({
      endDate: '2027-02-12',
      dayCount: 36,
    });
  });

  test('is null when nothing goes out', () => {
    expect(getRunway(getOutlook(createBuilder(0)))).toBeNull();
  });
});

describe('assessPurchase', () => {
  test('accepts a purchase that leaves exactly the threshold', () => {
    const purchase = { amount: 300_00, date: TODAY };

    expect(assessPurchase(createRenterOutlook(), purchase)).toMatchObject({
      isAffordable: true,
      lowestDay: { date: getDateIn(5), balance: 100_00 },
    });
  });

  test('gives the first date that would work instead', () => {
    const purchase = { amount: 800_00, date: TODAY };

    expect(assessPurchase(createRenterOutlook(), purchase)).toMatchObject({
      isAffordable: false,
      earliestDate: getDateIn(10),
    });
  });

  test('checks the 14 days after a later purchase', () => {
    const purchase = { amount: 1500_00, date: getDateIn(25) };

    expect(assessPurchase(createRenterOutlook(), purchase)).toMatchObject({
      lowestDay: { date: '2027-02-12', balance: -200_00 },
      earliestDate: null,
    });
  });
});
