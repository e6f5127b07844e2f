import { omit } from 'es-toolkit/object';

import { LedgerBuilder } from '../../../../dev/samples/ledger-builder';
import { openAppOn } from '../../../../test/support/goal-ledgers';
import {
  createBankCsv,
  createOfx,
  createStripeCsv,
  importText,
  listAmounts,
} from '../../../../test/support/statements';
import { getBalance, recordBalanceCheck } from '../../balance';
import { countUserRecords, TABLE_NAMES, TABLE_SCHEMAS } from '../../ledger';
import { undoImport } from './undo-import';

const TODAY = '2026-11-20';

let builder;
beforeEach(() => {
  builder = new LedgerBuilder(TODAY);
});

describe('the summary', () => {
  const text = createBankCsv(
    '2026-11-02,Harbor Studio,2000.00',
    `${TODAY},Deli,-18.00`,
  );

  test('states what is added and reserved, and the balance that results', () => {
    const { summary } = importText(builder, text);
    expect(summary).toMatchObject({
      income: { count: 1, amount: 2000_00 },
      personalExpenses: { count: 1, amount: 18_00 },
      reserve: 500_00,
      balanceBefore: 0,
      balanceAfter: 1482_00,
    });
    expect(getBalance(builder.ledger, TODAY).balance).toBe(1482_00);
  });

  test('rows through the day of a balance check add no cash but hold their reserve', () => {
    builder.commit(recordBalanceCheck, { statedCash: 8000_00 });
    expect(importText(builder, text).summary).toMatchObject({
      balanceAfter: 7500_00,
      coveringCheckDate: TODAY,
    });
  });
});

describe('an import that writes every kind of record', () => {
  const text = createBankCsv(
    '2026-09-15,IRS USATAXPYMT,-300.00',
    '2026-10-12,STREAMBOX,-15.49',
    '2026-11-12,STREAMBOX,-15.49',
    '2026-11-02,OAK PROPERTY,-1650.00',
    '2026-11-05,HARBOR STUDIO,900.00',
  );
  const importWithBills = () =>
    importText(builder, text, ({ billOffers }) => ({
      acceptedBillIds: new Set(billOffers.map(({ id }) => id)),
    }));
  const listRecords = () =>
    TABLE_NAMES.flatMap((name) => builder.ledger[name]).map((record) =>
      omit(record, ['createdAt', 'updatedAt']),
    );

  beforeEach(() => {
    builder.addBill(1650_00, '2026-11-01');
    builder.addIncome(900_00, { date: '2026-11-01', isExpected: true });
  });

  test('writes records that pass their schemas', () => {
    importWithBills();
    for (const name of TABLE_NAMES) {
      const table = builder.ledger[name];
      expect(TABLE_SCHEMAS[name].array().parse(table)).toEqual(table);
    }
  });

  test('is undone completely', () => {
    const recordsBefore = listRecords();
    builder.commit(undoImport, importWithBills().importId);
    expect(listRecords()).toEqual(recordsBefore);
  });

  test('can be repeated after it is undone', () => {
    const { importId } = importWithBills();
    const importedRecords = listRecords();
    builder.commit(undoImport, importId);
    importWithBills();
    expect(listRecords()).toEqual(importedRecords);
  });
});

test('an import that leaves out every row is not recorded', () => {
  importText(builder, createBankCsv('2026-11-02,Transfer to savings,-500.00'));
  expect(builder.ledger.statementImports).toEqual([]);
});

test('undo leaves other imports alone', () => {
  const { importId } = importText(
    builder,
    createBankCsv('2026-11-02,Deli,-18.00'),
  );
  importText(builder, createBankCsv('2026-11-09,Books,-30.00'));
  builder.commit(undoImport, importId);
  expect(listAmounts(builder)).toEqual([-30_00]);
});

test('undo keeps an income that an invoice was merged into', () => {
  const { importId } = importText(
    builder,
    createBankCsv('2026-11-02,Harbor Studio,900.00'),
  );
  builder.commit(
    ({ transactions: [income] }) => ({
      put: [{ ...income, source: 'invoice' }],
    }),
    undefined,
  );
  builder.commit(undoImport, importId);
  expect(listAmounts(builder)).toEqual([900_00]);
});

test('undo keeps the rows that a later file in another format also has', () => {
  const { importId } = importText(
    builder,
    createBankCsv('2026-11-02,Deli,-18.00', '2026-09-15,IRS,-300.00'),
  );
  importText(
    builder,
    createOfx(['a,20261102,DELI,-18.00', 'b,20260915,IRS,-300.00']),
  );
  builder.commit(undoImport, importId);
  expect(builder.ledger).toMatchObject({
    transactions: [{ amount: 18_00 }],
    taxPayments: [{ federalAmount: 300_00 }],
  });
});

describe('downloads that overlap', () => {
  const ROWS = [
    '2026-09-02,Deli,-18.00',
    '2026-09-15,IRS,-300.00',
    '2026-09-16,Books,-30.00',
    '2026-09-20,Cinema,-15.00',
    '2026-09-25,Pharmacy,-9.00',
  ];
  const importRows = (start, end) =>
    importText(builder, createBankCsv(...ROWS.slice(start, end))).importId;

  test('undoing the first keeps what the second also held', () => {
    const firstId = importRows(0, 3);
    importRows(1, 4);
    builder.commit(undoImport, firstId);
    expect(builder.ledger).toMatchObject({
      transactions: [{ note: 'Books' }, { note: 'Cinema' }],
      taxPayments: [{ federalAmount: 300_00 }],
      statementImports: [{ rowCount: 3 }],
    });
  });

  test('a row of three downloads stays when two are undone', () => {
    const ids = [importRows(0, 3), importRows(1, 4), importRows(2, 5)];
    for (const id of ids.slice(0, 2)) builder.commit(undoImport, id);
    expect(listAmounts(builder)).toEqual([-30_00, -15_00, -9_00]);
  });

  test('undoing all of them leaves nothing', () => {
    const ids = [importRows(0, 3), importRows(1, 4), importRows(2, 5)];
    for (const id of ids) builder.commit(undoImport, id);
    expect(countUserRecords(builder.ledger)).toBe(0);
  });

  test('a payout that both processor files held still covers its bank row', () => {
    const rows = [
      'a,2026-09-02,100.00,0,charge',
      'b,2026-09-04,-100.00,0,payout',
    ];
    const { importId } = importText(builder, createStripeCsv(...rows));
    importText(
      builder,
      createStripeCsv(...rows, 'c,2026-09-20,50.00,0,charge'),
    );
    builder.commit(undoImport, importId);
    importText(builder, createBankCsv('2026-09-05,STRIPE TRANSFER,100.00'));
    expect(listAmounts(builder)).toEqual([50_00, 100_00]);
  });
});

test('a row that matched the autopay of an undone bill goes with its own import', () => {
  const charges = [
    '2026-10-12,STREAMBOX,-15.49',
    '2026-11-12,STREAMBOX,-15.49',
  ];
  const first = importText(
    builder,
    createBankCsv(...charges),
    ({ billOffers }) => ({
      acceptedBillIds: new Set([billOffers[0].id]),
    }),
  );
  openAppOn(builder, '2026-12-20');
  const second = importText(
    builder,
    createBankCsv('2026-12-12,STREAMBOX,-15.49'),
  );
  for (const { importId } of [first, second])
    builder.commit(undoImport, importId);
  expect(listAmounts(builder)).toEqual([]);
});

describe('the CSV that Ebbwise exports', () => {
  const text = [
    '\ufeffDate,Description,Amount,Type,Tag,Category,Status,Tax reserve,Source',
    "2026-11-02,'=Logo,2000.00,Income,Business,,Cleared,600.00,Manual",
    '2026-11-03,Transfer to savings,-60.00,Expense,Business,Car and truck,Cleared,,Manual',
    '2026-11-04,,12.00,Refund,Personal,,Cleared,,Manual',
    '2026-11-05,Refund desk job,300.00,Income,Personal,,Expected,0.00,Manual',
  ].join('\r\n');

  test('reads back with its types, tags, categories and reserves', () => {
    importText(builder, text);
    expect(builder.ledger.transactions).toMatchObject([
      { kind: 'income', note: '=Logo', tag: 'business', reserveAmount: 600_00 },
      { kind: 'expense', amount: 60_00, categoryId: 'carAndTruck' },
      { kind: 'expense', note: '', isRefund: true, tag: 'personal' },
      { kind: 'income', isExpected: true, tag: 'personal' },
    ]);
  });

  test('has no row that is new to the ledger it came from', () => {
    builder.addIncome(2000_00, { date: '2026-11-02', note: '=Logo' });
    const { review } = importText(builder, text);
    expect(review.duplicates).toMatchObject([{ note: '=Logo' }]);
  });
});
