import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { addTransfer } from '../../../test/support/goal-ledgers';
import { getBalance, recordBalanceCheck } from '../balance';
import { findFutureDate, resetFutureDates } from './future-dates';

const TODAY = '2027-03-10';

function setUpOn(clockDate) {
  const builder = new LedgerBuilder(clockDate);
  builder.commit(recordBalanceCheck, { statedCash: 1000_00 });
  builder.addGoal(5000_00);
  builder.today = TODAY;
  return builder;
}

test.each([
  ['2031-01-01', '2031-01-01'],
  ['2027-03-11', undefined],
])('after a setup on %s, findFutureDate returns %s', (clockDate, expected) => {
  expect(findFutureDate(setUpOn(clockDate).ledger, TODAY)).toBe(expected);
});

test('findFutureDate returns the date of a deposit made under a clock set ahead', () => {
  const builder = setUpOn(TODAY);
  builder.today = '2031-01-01';
  addTransfer(builder, builder.ledger.goals[0].id, 'deposit', 500_00);

  expect(findFutureDate(builder.ledger, TODAY)).toBe('2031-01-01');
});

test('a reset leaves no future date', () => {
  const builder = setUpOn('2031-01-01');
  builder.commit(resetFutureDates);

  expect(findFutureDate(builder.ledger, TODAY)).toBeUndefined();
});

test('after a reset, income moves the cash and holds its reserve', () => {
  const builder = setUpOn('2031-01-01');
  builder.commit(resetFutureDates);
  builder.addIncome(2000_00);

  expect(getBalance(builder.ledger, TODAY)).toMatchObject({
    cash: 3000_00,
    reserveHeld: 500_00,
  });
});
