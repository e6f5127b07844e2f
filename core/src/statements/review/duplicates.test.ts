import fc from 'fast-check';

import { LedgerBuilder } from '../../../../dev/samples/ledger-builder';
import {
  createBankCsv,
  createOfx,
  importText,
  listAmounts,
} from '../../../../test/support/statements';
import { deleteTransaction } from '../../transactions';

const createBuilder = () => new LedgerBuilder('2026-12-01');
const createPayouts = (...days) =>
  createBankCsv(...days.map((day) => `2026-08-0${day},RIDES PAYOUT,25.00`));
const LUNCH = '2026-11-02,Deli,-18.00';

let builder;
beforeEach(() => {
  builder = createBuilder();
});

test('two identical rows on one day stay two', () => {
  importText(builder, createBankCsv(LUNCH, LUNCH));
  expect(listAmounts(builder)).toEqual([-18_00, -18_00]);
});

test('the same file twice adds nothing', () => {
  importText(builder, createBankCsv(LUNCH, LUNCH));
  const { summary } = importText(builder, createBankCsv(LUNCH, LUNCH));
  expect(summary).toMatchObject({ addedCount: 0, knownCount: 2 });
});

test('two devices write the same ids for one file', () => {
  const otherBuilder = createBuilder();
  importText(builder, createBankCsv(LUNCH, LUNCH));
  importText(otherBuilder, createBankCsv(LUNCH, LUNCH));
  expect([...otherBuilder.records.keys()]).toEqual([...builder.records.keys()]);
});

test('payouts for Aug 1-2 and then Aug 2-7 give seven', () => {
  importText(builder, createPayouts(1, 2));
  importText(builder, createPayouts(2, 3, 4, 5, 6, 7));
  expect(builder.ledger.transactions).toHaveLength(7);
});

test('they also give seven when the second file is OFX', () => {
  importText(builder, createPayouts(1, 2));
  const lines = [2, 3, 4, 5, 6, 7].map(
    (day) => `${day},2026080${day},RIDES,25.00`,
  );
  importText(builder, createOfx(lines));
  expect(builder.ledger.transactions).toHaveLength(7);
});

test('an OFX row matches the posting date of the same purchase in a CSV', () => {
  importText(
    builder,
    'Transaction Date,Post Date,Description,Amount\n11/13/2026,11/16/2026,CORNER DELI 114,-18.00',
  );
  importText(builder, createOfx(['a,20261116,CORNER DELI,-18.00']));
  expect(listAmounts(builder)).toEqual([-18_00]);
});

test('a FITID identifies a row whose date and name changed', () => {
  importText(builder, createOfx(['a,20261102,PENDING 114,-18.00']));
  importText(builder, createOfx(['a,20261104,CORNER DELI,-18.00']));
  expect(listAmounts(builder)).toEqual([-18_00]);
});

test('equal rows of two accounts stay two', () => {
  importText(builder, createOfx(['1,20261102,DELI,-18.00'], { account: '1' }));
  importText(builder, createOfx(['1,20261102,DELI,-18.00'], { account: '2' }));
  expect(listAmounts(builder)).toEqual([-18_00, -18_00]);
});

describe('a row that the user deleted', () => {
  beforeEach(() => {
    importText(builder, createBankCsv(LUNCH));
    builder.commit(deleteTransaction, builder.ledger.transactions[0].id);
  });

  test('stays deleted', () => {
    importText(builder, createBankCsv(LUNCH));
    expect(listAmounts(builder)).toEqual([]);
  });

  test('comes back on request', () => {
    importText(builder, createBankCsv(LUNCH), ({ deletedIds }) => ({
      separateIds: deletedIds,
    }));
    expect(listAmounts(builder)).toEqual([-18_00]);
  });
});

test('overlapping downloads in any order give each covered row once', () => {
  const dayArbitrary = fc.integer({ min: 10, max: 20 });
  const rowArbitrary = fc.record({
    day: dayArbitrary,
    text: fc.constantFrom('Deli,-18.00', 'Deli 2,-18.00', 'Payout,25.00'),
  });
  const rangesArbitrary = fc.array(fc.tuple(dayArbitrary, dayArbitrary));
  fc.assert(
    fc.property(
      fc.array(rowArbitrary, { size: 'medium' }),
      rangesArbitrary,
      (rows, ranges) => {
        builder = createBuilder();
        const downloads = ranges.map(([start, end]) =>
          rows.filter(({ day }) => day >= start && day <= end),
        );
        for (const download of downloads) {
          const lines = download.map(
            ({ day, text }) => `2026-11-${day},${text}`,
          );
          importText(builder, createBankCsv(...lines));
        }
        expect(builder.ledger.transactions).toHaveLength(
          new Set(downloads.flat()).size,
        );
      },
    ),
  );
});
