import fc from 'fast-check';

import {
  addPastIncomes,
  builderArbitrary,
  createBuilder,
  getDateIn,
  getOutlook,
} from '../../../test/support/outlook-ledgers';
import { projectNextIncome } from '../periods';
import { findLowestDay } from './daily-balances';
import { sliceDip } from './dip';
import { applyRemedy, listRemedies } from './remedies';
import { findTightAlert } from './tight-alert';

const getRemedies = (builder) =>
  listRemedies(builder.ledger, getOutlook(builder));
const filterRemedies = (builder, kind) =>
  getRemedies(builder).filter((remedy) => remedy.kind === kind);

/** A balance of 500, with 2,000 expected in 12 days. */
function createAwaitingIncome() {
  const builder = createBuilder(500_00);
  builder.addIncome(2000_00, { date: getDateIn(12) });
  return builder;
}

test('there are no remedies without an alert', () => {
  expect(getRemedies(createAwaitingIncome())).toEqual([]);
});

test('offers the smallest sufficient bill first, moved to the day of the income', () => {
  const builder = createAwaitingIncome();
  builder.addBill(370_00, getDateIn(3), { name: 'Car loan' });
  builder.addBill(70_00, getDateIn(5), { name: 'Phone' });
  builder.addBill(20_00, getDateIn(6), { name: 'Music' });

  expect(filterRemedies(builder, 'moveBill')).toMatchObject([
    {
      occurrence: { name: 'Phone' },
      date: getDateIn(12),
      lowestBalance: 110_00,
    },
    { occurrence: { name: 'Car loan' }, lowestBalance: 410_00 },
  ]);
});

test('marks a move that only eases the alert', () => {
  const builder = createAwaitingIncome();
  builder.addBill(100_00, getDateIn(3));
  builder.addExpense(450_00, { date: getDateIn(4) });

  expect(filterRemedies(builder, 'moveBill')).toMatchObject([
    { lowestBalance: 50_00, clearsAlert: false },
  ]);
});

test('does not move an autopay bill', () => {
  const builder = createAwaitingIncome();
  builder.addBill(450_00, getDateIn(3), { isAutopay: true });

  expect(filterRemedies(builder, 'moveBill')).toEqual([]);
});

test('does not move a bill when no income would cover it', () => {
  const builder = createBuilder(500_00);
  builder.addBill(450_00, getDateIn(3));

  expect(filterRemedies(builder, 'moveBill')).toEqual([]);
});

test('the amount to bring in covers its own tax reserve', () => {
  const builder = createBuilder(500_00);
  builder.addBill(460_00, getDateIn(3));

  expect(filterRemedies(builder, 'addIncome')).toMatchObject([
    { amount: 80_00, net: 60_00, date: getDateIn(3) },
  ]);
});

describe('when the dip deepens after the alert window', () => {
  function createDeepeningDip() {
    const builder = createBuilder(500_00, { reserveRate: 0 });
    builder.addBill(460_00, getDateIn(10));
    builder.addExpense(420_00, { date: getDateIn(17) });
    builder.addIncome(2000_00, { date: getDateIn(20) });
    return builder;
  }

  test('the amount to bring in lasts until the income', () => {
    expect(filterRemedies(createDeepeningDip(), 'addIncome')).toMatchObject([
      { amount: 480_00, tightDate: null },
    ]);
  });

  test('a move that only postpones the dip names the next tight day', () => {
    expect(filterRemedies(createDeepeningDip(), 'moveBill')).toMatchObject([
      { clearsAlert: true, tightDate: getDateIn(17) },
    ]);
  });
});

test('extra income adds to estimated income instead of replacing it', () => {
  const builder = createBuilder(500_00);
  addPastIncomes(builder, 1000_00, [52, 38, 24, 10]);
  builder.addBill(1460_00, getDateIn(6));

  builder.commit(applyRemedy, filterRemedies(builder, 'addIncome')[0]);

  expect(findTightAlert(getOutlook(builder))).toBeNull();
});

test('extra income does not move the next income on Overview', () => {
  const builder = createBuilder(40_00);
  addPastIncomes(builder, 1000_00, [52, 38, 24, 10]);

  builder.commit(applyRemedy, filterRemedies(builder, 'addIncome')[0]);

  expect(projectNextIncome(builder.ledger, builder.today).expectedDate).toBe(
    getDateIn(4),
  );
});

test('a remedy applied twice adds one income', () => {
  const builder = createBuilder(40_00);
  const [remedy] = getRemedies(builder);

  builder.commit(applyRemedy, remedy);
  builder.commit(applyRemedy, remedy);

  expect(builder.ledger.transactions).toHaveLength(1);
});

test('an applied remedy has exactly the effect that it states', () => {
  fc.assert(
    fc.property(builderArbitrary, fc.nat(), (builder, choice) => {
      const remedies = getRemedies(builder);
      fc.pre(remedies.length > 0);
      const remedy = remedies[choice % remedies.length];
      const previousOutlook = getOutlook(builder);

      builder.commit(applyRemedy, remedy);

      const outlook = getOutlook(builder);
      expect(remedy).toMatchObject({
        lowestBalance: findLowestDay(sliceDip(previousOutlook, outlook.days))
          .balance,
        clearsAlert: findTightAlert(outlook) === null,
      });
    }),
  );
});
