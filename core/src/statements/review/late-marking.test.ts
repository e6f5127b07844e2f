import { LedgerBuilder } from '../../../../dev/samples/ledger-builder';
import { addTaxPayment, Q1 } from '../../../../test/support/quarter-ledgers';
import {
  createBankCsv,
  importText,
  listAmounts,
} from '../../../../test/support/statements';
import { setIncomeReceived } from '../../transactions';

let builder;
beforeEach(() => {
  builder = new LedgerBuilder('2027-03-01');
});

test('an income marked received a week late matches its deposit', () => {
  const id = builder.addIncome(4000_00, { date: '2027-03-10' });
  builder.today = '2027-03-17';
  builder.commit(setIncomeReceived, { id, isReceived: true });
  importText(builder, createBankCsv('2027-03-10,ACME,4000.00'));

  expect(listAmounts(builder)).toEqual([4000_00]);
});

test('an income received on time does not match the previous week’s deposit', () => {
  const id = builder.addIncome(4000_00, { date: '2027-03-17' });
  builder.today = '2027-03-17';
  builder.commit(setIncomeReceived, { id, isReceived: true });
  importText(builder, createBankCsv('2027-03-10,ACME,4000.00'));

  expect(listAmounts(builder)).toEqual([4000_00, 4000_00]);
});

test('a tax payment recorded two weeks after it was sent matches its row', () => {
  builder.today = '2027-04-15';
  addTaxPayment(builder, Q1, 5000_00);
  importText(builder, createBankCsv('2027-04-01,IRS USATAXPYMT,-5000.00'));

  expect(builder.ledger.taxPayments).toHaveLength(1);
});

test('another payee’s row of that amount does not match so far back', () => {
  builder.today = '2027-04-15';
  addTaxPayment(builder, Q1, 1500_00);
  importText(builder, createBankCsv('2027-04-01,OAK PROPERTY,-1500.00'));

  expect(listAmounts(builder)).toEqual([-1500_00]);
});
