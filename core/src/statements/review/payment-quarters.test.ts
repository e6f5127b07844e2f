import { LedgerBuilder } from '../../../../dev/samples/ledger-builder';
import { createBankCsv, importText } from '../../../../test/support/statements';
import { getQuarterId } from '../../tax';

/** Imports an IRS row on each of `dates`, after `incomeDate` made tax due. */
function importPayments(incomeDate, dates) {
  const builder = new LedgerBuilder('2026-10-01');
  builder.today = '2027-06-20';
  builder.addIncome(20_000_00, { date: incomeDate });
  importText(
    builder,
    createBankCsv(...dates.map((date) => `${date},IRS USATAXPYMT,-2500.00`)),
  );
  return builder.ledger.taxPayments.map(getQuarterId);
}

test('a payment goes to the quarter that was overdue on its date', () => {
  expect(importPayments('2026-10-01', ['2027-02-10'])).toEqual(['2026-4']);
});

test('with nothing overdue, it goes to the next deadline', () => {
  expect(importPayments('2027-01-20', ['2027-02-10'])).toEqual(['2027-1']);
});

test('a quarter that an earlier row pays is not overdue', () => {
  expect(importPayments('2027-01-20', ['2027-04-15', '2027-06-01'])).toEqual([
    '2027-1',
    '2027-2',
  ]);
});
