import {
  createBuilder,
  getDateIn,
  getOutlook,
  TODAY,
} from '../../../test/support/outlook-ledgers';
import { getAlertCause, summarizeCashFlow } from './cash-flow-summary';

function createOutlook() {
  const builder = createBuilder(900_00);
  builder.addBill(420_00, getDateIn(5));
  builder.addExpense(60_00, { date: getDateIn(7) });
  builder.addBill(380_00, getDateIn(12));
  builder.addBill(25_00, getDateIn(13));
  builder.addIncome(2800_00, { date: getDateIn(14) });
  return getOutlook(builder);
}

test('a summary starts from the balance of the day before its range', () => {
  const range = { start: getDateIn(7), end: getDateIn(12) };

  expect(summarizeCashFlow(createOutlook(), range)).toMatchObject({
    startBalance: 480_00,
    endBalance: 40_00,
  });
});

test('each item of a day states the balance that it leaves', () => {
  const builder = createBuilder(900_00);
  builder.addBill(400_00, TODAY);
  builder.addBill(400_00, TODAY);
  const range = { start: TODAY, end: TODAY };

  expect(
    summarizeCashFlow(getOutlook(builder), range).knownItems,
  ).toMatchObject([{ balanceAfter: 500_00 }, { balanceAfter: 100_00 }]);
});

test('the cause totals what goes out by the day of the alert', () => {
  expect(getAlertCause(createOutlook(), getDateIn(12))).toMatchObject({
    billTotal: 800_00,
    otherPaymentTotal: 60_00,
    lowestBalance: 15_00,
    recoveryDate: getDateIn(14),
  });
});
