import { pick } from 'es-toolkit/object';
import fc from 'fast-check';
import Papa from 'papaparse';

import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { amountArbitrary } from '../../../test/support/arbitraries';
import { importText } from '../../../test/support/statements';
import { parseDecimal } from '../money';
import { runToCompletion } from '../tasks/incremental-task';
import { formatCsvAmount } from './csv';
import { serializeTransactionsCsv } from './transactions-csv';

let builder;
beforeEach(() => {
  builder = new LedgerBuilder('2026-09-10');
});

const getCsv = () =>
  runToCompletion(serializeTransactionsCsv(builder.ledger.transactions));
const parseRows = () => Papa.parse(getCsv(), { header: true }).data;

function addEachKindOfTransaction() {
  builder.addIncome(2000_00, { date: '2026-09-01', note: '"Logo", final' });
  builder.addExpense(40_50, {
    date: '2026-09-02',
    note: 'Café',
    categoryId: 'meals',
  });
  builder.addExpense(9_99, {
    date: '2026-09-03',
    note: 'Ink',
    categoryId: 'supplies',
    isRefund: true,
  });
  builder.addExpense(75_00, { date: '2026-09-04', note: '=1+1' });
  builder.addIncome(300_00, {
    date: '2026-09-20',
    note: 'Gift',
    tag: 'personal',
  });
}

test('writes a BOM, the header and one signed row per transaction', () => {
  addEachKindOfTransaction();
  expect(getCsv().split('\r\n')).toEqual([
    '\ufeffDate,Description,Amount,Type,Tag,Category,Status,Tax reserve,Source',
    '2026-09-01,"""Logo"", final",2000.00,Income,Business,,Cleared,500.00,Manual',
    '2026-09-02,Café,-40.50,Expense,Business,Meals,Cleared,0.00,Manual',
    '2026-09-03,Ink,9.99,Refund,Business,Supplies,Cleared,0.00,Manual',
    "2026-09-04,'=1+1,-75.00,Expense,Personal,,Cleared,0.00,Manual",
    '2026-09-20,Gift,300.00,Income,Personal,,Expected,0.00,Manual',
    '',
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1,\n"x"'])(
  'escapes the formula %j',
  (note) => {
    builder.addExpense(1_00, { note });
    expect(parseRows()[0].Description).toBe(`'${note}`);
  },
);

test('formats every amount exactly', () => {
  fc.assert(
    fc.property(amountArbitrary, (amount) => {
      expect(parseDecimal(formatCsvAmount(-amount)).hundredths).toBe(-amount);
    }),
  );
});

test('the statement importer reads the file back', () => {
  addEachKindOfTransaction();
  const target = new LedgerBuilder(builder.today);
  importText(target, getCsv());

  const listFields = ({ ledger }) =>
    ledger.transactions.map((transaction) =>
      pick(transaction, [
        'date',
        'note',
        'amount',
        'kind',
        'isRefund',
        'tag',
        'categoryId',
        'isExpected',
        'reserveAmount',
      ]),
    );
  expect(listFields(target)).toEqual(listFields(builder));
});
