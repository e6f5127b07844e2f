import { LedgerBuilder } from '../../../../dev/samples/ledger-builder';
import {
  chooseForPayee,
  createBankCsv,
  importText,
  listAmounts,
  readFixture,
  reviewText,
} from '../../../../test/support/statements';
import { extractPayeeName } from './payee';

const SUPPLIES = { tag: 'business', categoryId: 'supplies' };

let builder;
beforeEach(() => {
  builder = new LedgerBuilder('2026-11-20');
});

test.each([
  ['SQ *BLUE DOOR CAFE 0412 OAKLAND CA', 'Blue Door Cafe'],
  [
    'PURCHASE AUTHORIZED ON 11/03 ADOBE *CREATIVE CLOUD CA S3863',
    'Adobe Creative Cloud',
  ],
  ['CHECKCARD 1103 ADOBE *CREATIVE CLOUD', 'Adobe Creative Cloud'],
  ['ORIG CO NAME:HARBOR STUDIO ORIG ID:9000012', 'Harbor Studio'],
  ['HARBOR STUDIO DES:PAYABLES ID:8841', 'Harbor Studio'],
  ['Zelle payment from Ana Ruiz 2210348', 'Ana Ruiz'],
  ['AMZN Mktp US*2K4LP0', 'Amazon'],
  ['NETFLIX.COM LOS GATOS', 'Netflix'],
  ['7-ELEVEN #3321', '7-Eleven'],
  ['', 'No description'],
])('the payee of "%s" is %s', (description, expectedName) => {
  expect(extractPayeeName(description)).toBe(expectedName);
});

describe('one choice', () => {
  beforeEach(() => {
    const text = createBankCsv(
      '2026-11-02,PAPER BARN #12,-30.00',
      '2026-11-09,PAPER BARN #40 AUSTIN,-12.00',
      '2026-11-11,PAPER BARN #40,12.00',
    );
    importText(builder, text, chooseForPayee('Paper Barn', SUPPLIES));
  });

  test('covers the purchases and refunds of a payee', () => {
    expect(builder.ledger.transactions).toMatchObject([
      SUPPLIES,
      SUPPLIES,
      { ...SUPPLIES, kind: 'expense', isRefund: true },
    ]);
  });

  test('is remembered for the next file', () => {
    const { groups } = reviewText(
      builder,
      createBankCsv('2026-11-18,Paper Barn 77,-9.00'),
    );
    expect(groups).toMatchObject([{ defaultChoice: SUPPLIES }]);
  });
});

test('earnings from a company that the user also buys from stay income', () => {
  importText(
    builder,
    createBankCsv('2026-11-02,ETSY,-30.00', '2026-11-09,ETSY,410.00'),
  );
  expect(builder.ledger.transactions[1].kind).toBe('income');
});

describe('beside a card payment received', () => {
  const importCredit = (line) => {
    importText(
      builder,
      createBankCsv(
        line,
        '2026-11-03,Deli,-200.00',
        '2026-11-04,PAYMENT - THANK YOU,200.00',
      ),
    );
    return builder.ledger.transactions[0];
  };

  test('a small credit is money back', () => {
    expect(importCredit('2026-11-02,Books,12.00').isRefund).toBe(true);
  });

  test('a credit that outweighs the spending is income', () => {
    expect(importCredit('2026-11-02,Harbor Studio,2000.00').kind).toBe(
      'income',
    );
  });
});

test('transfers are left out by default', () => {
  const { summary } = importText(builder, readFixture('chase-checking.csv'));
  expect(summary).toMatchObject({ addedCount: 2, excludedCount: 1 });
});

test('a transfer can be included', () => {
  importText(
    builder,
    createBankCsv('2026-11-02,Online transfer 4410,-500.00'),
    chooseForPayee('Online transfer', { treatment: 'expense' }),
  );
  expect(listAmounts(builder)).toEqual([-500_00]);
});

test('one row of a group can be left out', () => {
  const text = createBankCsv('2026-11-02,Deli,-18.00', '2026-11-03,Deli,-9.00');
  importText(builder, text, ({ groups }) => ({
    excludedIds: new Set([groups[0].entries[0].id]),
  }));
  expect(listAmounts(builder)).toEqual([-9_00]);
});
