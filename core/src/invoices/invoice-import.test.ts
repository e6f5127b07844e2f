import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { createExportText, restoreText } from '../../../test/support/exports';
import { getBalance } from '../balance';
import { deleteTransaction } from '../transactions';
import { importPaidInvoices } from './invoice-import';

const INVOICE = {
  externalInvoiceId: 'inv_1042',
  amount: 1200_00,
  paidOn: '2026-03-04',
};

let builder;

beforeEach(() => {
  builder = new LedgerBuilder('2026-03-10', { reserveRate: 30_00 });
});

test('an invoice becomes business income on its paid date, at the current rate', () => {
  builder.commit(importPaidInvoices, [INVOICE]);

  expect(builder.ledger.transactions).toMatchObject([
    {
      kind: 'income',
      tag: 'business',
      source: 'invoice',
      date: '2026-03-04',
      amount: 1200_00,
      reserveAmount: 360_00,
      isExpected: false,
    },
  ]);
});

test('an invoice listed twice makes one income', () => {
  builder.commit(importPaidInvoices, [INVOICE, INVOICE]);

  expect(builder.ledger.transactions).toHaveLength(1);
});

test('a deleted invoice is not imported again', () => {
  builder.commit(importPaidInvoices, [INVOICE]);
  builder.commit(deleteTransaction, builder.ledger.transactions[0].id);

  builder.commit(importPaidInvoices, [INVOICE]);

  expect(builder.ledger.transactions).toEqual([]);
});

test('an invoice that a restore removed can be delivered again', () => {
  const text = createExportText(builder);
  builder.commit(importPaidInvoices, [INVOICE]);
  restoreText(builder, text);

  builder.commit(importPaidInvoices, [INVOICE]);

  expect(builder.ledger.transactions).toHaveLength(1);
});

test('an invoice with a future date adds cash only from that date', () => {
  builder.commit(importPaidInvoices, [{ ...INVOICE, paidOn: '2026-03-12' }]);

  const getCash = (date) => getBalance(builder.ledger, date).cash;
  expect(['2026-03-11', '2026-03-12'].map(getCash)).toEqual([0, 1200_00]);
});
