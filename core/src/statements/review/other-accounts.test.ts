import { LedgerBuilder } from '../../../../dev/samples/ledger-builder';
import {
  createBankCsv,
  createOfx,
  importText,
} from '../../../../test/support/statements';
import { undoImport } from '../saving/undo-import';

const SERVICE_FEE = '2026-11-15,Monthly service fee,-12.00';
const BUSINESS_ROWS = [
  '2026-11-01,Harbor Studio,900.00',
  '2026-11-10,Print shop,-40.00',
  SERVICE_FEE,
  '2026-11-18,Web host,-15.00',
  '2026-11-30,Coworking,-200.00',
];
const PERSONAL_ROWS = [
  '2026-11-02,Deli,-18.00',
  SERVICE_FEE,
  '2026-11-20,Books,-30.00',
  '2026-11-22,Bakery,-7.00',
  '2026-11-29,Pharmacy,-9.00',
];

let builder;
const importRows = (rows, getDecisions) =>
  importText(builder, createBankCsv(...rows), getDecisions);
const countFees = () =>
  builder.ledger.transactions.filter(({ amount }) => amount === 12_00).length;

beforeEach(() => {
  builder = new LedgerBuilder('2026-12-01');
});

describe('an identical row in the files of two accounts', () => {
  let businessImportId;

  beforeEach(() => {
    businessImportId = importRows(BUSINESS_ROWS).importId;
  });

  test('counts twice', () => {
    importRows(PERSONAL_ROWS);
    expect(countFees()).toBe(2);
  });

  test('counts twice when the layouts differ', () => {
    importText(builder, ['Date,Payee,Amount', ...PERSONAL_ROWS].join('\n'));
    expect(countFees()).toBe(2);
  });

  test('is a duplicate when either file is imported again', () => {
    for (const rows of [PERSONAL_ROWS, BUSINESS_ROWS, PERSONAL_ROWS])
      importRows(rows);
    expect(countFees()).toBe(2);
  });

  test('is a duplicate of its own account after the other import is undone', () => {
    importRows(PERSONAL_ROWS);
    builder.commit(undoImport, businessImportId);
    expect(importRows(PERSONAL_ROWS).review.duplicates).toHaveLength(5);
  });
});

describe('an identical row in two files that hardly overlap', () => {
  const LATER_ROWS = [
    SERVICE_FEE,
    '2026-11-20,Books,-30.00',
    '2026-11-29,Pharmacy,-9.00',
  ];
  const rejectMatches = ({ matches }) => ({
    separateIds: new Set(matches.keys()),
  });
  let firstImportId;

  beforeEach(() => {
    firstImportId = importRows(BUSINESS_ROWS.slice(0, 3)).importId;
  });

  test('is offered as a match that names the earlier file', () => {
    const { matches } = importRows(LATER_ROWS).review;
    expect([...matches.values()]).toMatchObject([
      { kind: 'identicalRow', name: 'statement.csv', amount: -12_00 },
    ]);
  });

  test('counts once if the user confirms the match', () => {
    importRows(LATER_ROWS);
    expect(countFees()).toBe(1);
  });

  test('counts twice if the user rejects the match', () => {
    importRows(LATER_ROWS, rejectMatches);
    expect(countFees()).toBe(2);
  });

  test('is not offered again for either file once the match was rejected', () => {
    importRows(LATER_ROWS, rejectMatches);
    const duplicateCounts = [BUSINESS_ROWS.slice(0, 3), LATER_ROWS].map(
      (rows) => importRows(rows).review.duplicates.length,
    );
    expect(duplicateCounts).toEqual([3, 3]);
  });

  test('stays when the first import is undone after the match was confirmed', () => {
    importRows(LATER_ROWS);
    builder.commit(undoImport, firstImportId);
    expect(countFees()).toBe(1);
  });
});

describe('a second file of one account adds no row twice', () => {
  test('when a pending row of the one shared day has changed its amount', () => {
    importRows([SERVICE_FEE, '2026-11-15,Diner,-20.00']);
    importRows([SERVICE_FEE, '2026-11-15,Diner,-24.00']);
    expect(countFees()).toBe(1);
  });

  test('when it is filtered', () => {
    importRows(PERSONAL_ROWS);
    importRows([PERSONAL_ROWS[0], SERVICE_FEE, '2026-11-30,Cinema,-15.00']);
    expect(countFees()).toBe(1);
  });

  test('when most rows of the first were left out', () => {
    importRows(PERSONAL_ROWS, ({ groups }) => ({
      excludedIds: new Set(
        groups
          .flatMap(({ entries }) => entries)
          .filter(({ amount }) => amount !== -12_00)
          .map(({ id }) => id),
      ),
    }));
    importRows(PERSONAL_ROWS);
    expect(countFees()).toBe(1);
  });

  test('when it has purchase dates and the first had posting dates', () => {
    importText(
      builder,
      createOfx([
        'a,20261113,DELI,-18.00',
        'b,20261114,BOOKS,-30.00',
        'c,20261115,SERVICE FEE,-12.00',
      ]),
    );
    const rows = [
      'Transaction Date,Post Date,Description,Amount',
      '11/13/2026,11/15/2026,SERVICE FEE,-12.00',
      '11/14/2026,11/16/2026,PHARMACY,-9.00',
      '11/15/2026,11/17/2026,CINEMA,-15.00',
    ];
    importText(builder, rows.join('\n'));
    expect(countFees()).toBe(1);
  });
});
