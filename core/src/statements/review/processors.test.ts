import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { LedgerBuilder } from '../../../../dev/samples/ledger-builder';
import {
  createBankCsv,
  createStripeCsv,
  importText,
  listAmounts,
} from '../../../../test/support/statements';
import { createTransactionDraft, sumCashFlow } from '../../transactions';
import { undoImport } from '../saving/undo-import';
import { reconcileInvoicePayouts } from './invoice-payouts';

const CHARGE = 'txn_1,2026-11-02,1200.00,35.10,charge';
const STRIPE_FILE = createStripeCsv(
  CHARGE,
  'txn_2,2026-11-04,-1164.90,0.00,payout',
);
const BANK_FILE = createBankCsv('2026-11-05,STRIPE TRANSFER ST-A1,1164.90');
const GROSS_AND_FEE = [-35_10, 1200_00];

let builder;
beforeEach(() => {
  builder = new LedgerBuilder('2026-11-20');
});

function addInvoice(amount) {
  const id = builder.createId();
  const invoice = createTransactionDraft({
    id,
    kind: 'income',
    amount,
    date: '2026-11-02',
    tag: 'business',
    source: 'invoice',
    postedAt: 1,
  });
  builder.commit(() => ({ put: [invoice] }), undefined);
}

const STEPS = {
  bank: () => importText(builder, BANK_FILE),
  stripe: () => importText(builder, STRIPE_FILE),
  invoice: () => addInvoice(1200_00),
};

test('a processor file gives gross income and a business fee, and no payout', () => {
  STEPS.stripe();
  expect(builder.ledger.transactions).toMatchObject([
    { kind: 'income', amount: 1200_00, tag: 'business', reserveAmount: 300_00 },
    { kind: 'expense', amount: 35_10, tag: 'business', note: 'Stripe fee' },
  ]);
});

test('a payout in a bank file alone is income', () => {
  STEPS.bank();
  expect(builder.ledger.transactions).toMatchObject([
    { kind: 'income', amount: 1164_90 },
  ]);
});

test.each([
  'bank stripe',
  'stripe bank',
  'bank invoice',
  'invoice bank',
  'invoice bank stripe',
  'invoice stripe bank',
  'bank invoice stripe',
  'bank stripe bank stripe',
])('the order "%s" counts the gross and the fee once', (order) => {
  for (const step of order.split(' ')) {
    STEPS[step]();
    builder.commit(reconcileInvoicePayouts, undefined);
  }
  expect(listAmounts(builder)).toEqual(GROSS_AND_FEE);
});

test('either order counts each sale once, whichever payouts each file has', () => {
  const saleArbitrary = fc.record({
    day: fc.integer({ min: 10, max: 16 }),
    net: fc.integer({ min: 20, max: 900 }),
    files: fc.subarray(['bank', 'stripe'], { minLength: 1 }),
  });
  const salesArbitrary = fc.uniqueArray(saleArbitrary, {
    selector: ({ net }) => net,
  });
  fc.assert(
    fc.property(salesArbitrary, fc.boolean(), (sales, isBankFirst) => {
      builder = new LedgerBuilder('2026-11-20');
      const listSales = (file) =>
        sales.filter(({ files }) => files.includes(file));
      const bankLines = listSales('bank').map(
        ({ day, net }) => `2026-11-${day + 2},STRIPE,${net}`,
      );
      const stripeLines = listSales('stripe').flatMap(({ day, net }) => [
        `ch_${net},2026-11-${day},${net + 1},1,charge`,
        `po_${net},2026-11-${day},${-net},0,payout`,
      ]);
      const texts = [
        createBankCsv(...bankLines),
        createStripeCsv(...stripeLines),
      ];
      for (const text of isBankFirst ? texts : texts.reverse())
        importText(builder, text);
      expect(sumCashFlow(builder.ledger.transactions)).toBe(
        sumBy(sales, ({ net }) => net * 100),
      );
    }),
  );
});

test('one payout can cover several invoices', () => {
  addInvoice(700_00);
  addInvoice(500_00);
  STEPS.bank();
  expect(listAmounts(builder)).toEqual([-35_10, 500_00, 700_00]);
});

test('a payout that the processor file does not list stays income', () => {
  STEPS.stripe();
  importText(builder, createBankCsv('2026-11-03,STRIPE TRANSFER ST-B2,80.00'));
  expect(listAmounts(builder)).toEqual([-35_10, 80_00, 1200_00]);
});

test('a file with no payout rows covers payouts up to its net earnings', () => {
  importText(builder, createStripeCsv(CHARGE));
  importText(
    builder,
    createBankCsv(
      '2026-11-04,STRIPE,1000.00',
      '2026-11-05,STRIPE,164.90',
      '2026-11-06,STRIPE,80.00',
    ),
  );
  expect(listAmounts(builder)).toEqual([-35_10, 80_00, 1200_00]);
});

test('a PayPal purchase funded from the bank counts once', () => {
  importText(
    builder,
    createBankCsv('2026-11-16,PAYPAL INST XFER FONTSHOP,-40.00'),
  );
  importText(
    builder,
    [
      'Date,Name,Type,Gross,Fee,Transaction ID',
      '11/14/2026,FontShop,Express Checkout Payment,-40.00,0.00,A1',
      '11/14/2026,,Bank Deposit to PP Account,40.00,0.00,A2',
    ].join('\n'),
  );
  expect(listAmounts(builder)).toEqual([-40_00]);
});

test.each(['bank stripe', 'stripe bank'])(
  'after "%s", undoing the processor file makes the payout income',
  (order) => {
    const imports = Object.fromEntries(
      order.split(' ').map((step) => [step, STEPS[step]()]),
    );
    builder.commit(undoImport, imports.stripe.importId);
    expect(listAmounts(builder)).toEqual([1164_90]);
  },
);
