import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { getBalanceToday } from '../../../test/support/goal-ledgers';
import {
  addTaxPayment,
  createPaymentInput,
  Q1,
} from '../../../test/support/quarter-ledgers';
import { deleteGoal } from '../goals';
import { deleteTaxPayment, previewTaxPayment } from '../tax';
import { recordBalanceCheck } from './balance-rules';

let builder, goalId;

// On Apr 17 the user states 2,000, with 5,000 of tax and 3,000 of goal money elsewhere.
beforeEach(() => {
  builder = new LedgerBuilder('2027-03-01');
  builder.addIncome(20_000_00);
  goalId = builder.addGoal(3000_00, { startingAmount: 3000_00 });
  builder.today = '2027-04-17';
  builder.commit(recordBalanceCheck, {
    statedCash: 2000_00,
    areSavingsElsewhere: true,
  });
});

test('an earlier tax payment that is entered late leaves the balance as stated', () => {
  addTaxPayment(builder, Q1, 5000_00, { date: '2027-04-15' });

  expect(getBalanceToday(builder)).toBe(2000_00);
});

test('the preview of that payment shows no change of the balance', () => {
  const input = createPaymentInput(builder, Q1, 5000_00, {
    date: '2027-04-15',
  });

  expect(
    previewTaxPayment(builder.ledger, input, Date.parse('2027-04-17T12:00')),
  ).toEqual({ fromReserve: 5000_00, balanceChange: 0 });
});

test('an earlier purchase from a goal that is entered late leaves the balance as stated', () => {
  builder.addExpense(3000_00, { date: '2027-04-10', goalId });

  expect(getBalanceToday(builder)).toBe(2000_00);
});

test('back-filled income and the payment of its tax cancel out', () => {
  builder.addIncome(8000_00, { date: '2027-02-01' });
  addTaxPayment(builder, Q1, 2000_00, { date: '2027-04-15' });

  expect(getBalanceToday(builder)).toBe(2000_00);
});

test('deleting a goal still returns its money to the balance', () => {
  builder.commit(deleteGoal, goalId);

  expect(getBalanceToday(builder)).toBe(5000_00);
});

test('a payment that the check knew is not subtracted again if it is re-entered', () => {
  addTaxPayment(builder, Q1, 5000_00, { id: 'first', date: '2027-04-15' });
  builder.commit(recordBalanceCheck, {
    statedCash: 2000_00,
    areSavingsElsewhere: true,
  });
  builder.commit(deleteTaxPayment, 'first');
  addTaxPayment(builder, Q1, 5000_00, { date: '2027-04-15' });

  expect(getBalanceToday(builder)).toBe(2000_00);
});
