import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  createWeeklyBuilder,
  getSaved,
  openAppOn,
} from '../../../test/support/goal-ledgers';
import { importPaidInvoices } from './invoice-import';
import {
  getInvoiceInbox,
  markInvoicesReviewed,
  mergeInvoiceMatch,
} from './invoice-review';

const INVOICE = {
  externalInvoiceId: 'inv_1042',
  amount: 1200_00,
  paidOn: '2026-03-09',
};

let builder;

function importInvoices(invoices = [INVOICE]) {
  builder.commit(importPaidInvoices, invoices);
  return getInvoiceInbox(builder.ledger);
}

const importAndMerge = () =>
  builder.commit(mergeInvoiceMatch, importInvoices().matches[0]);

beforeEach(() => {
  builder = new LedgerBuilder('2026-03-10');
});

test('the inbox totals new invoices and their reserve', () => {
  const inbox = importInvoices([
    INVOICE,
    { ...INVOICE, externalInvoiceId: 'inv_1043' },
  ]);

  expect(inbox).toMatchObject({
    matches: [],
    unmatchedAmount: 2400_00,
    unmatchedReserve: 600_00,
  });
});

test('a reviewed invoice leaves the inbox', () => {
  builder.commit(markInvoicesReviewed, importInvoices().unmatched);

  expect(getInvoiceInbox(builder.ledger).unmatched).toEqual([]);
});

test.each([
  ['an income 5 days earlier', 1, { date: '2026-03-04' }],
  ['an income 6 days earlier', 0, { date: '2026-03-03' }],
  ['an income expected 3 weeks later', 1, { date: '2026-03-30' }],
  ['an income of another amount', 0, { amount: 1200_01 }],
  ['an expense', 0, { kind: 'expense', tag: 'personal' }],
])('%s gives %i merge offers', (_, expectedCount, overrides) => {
  builder.addIncome(1200_00, overrides);

  expect(importInvoices().matches).toHaveLength(expectedCount);
});

test('merging keeps a received income’s date, note and rate', () => {
  const id = builder.addIncome(1200_00, {
    date: '2026-03-07',
    note: 'Logo',
    reserveRate: 10_00,
  });

  importAndMerge();

  expect(builder.ledger.transactions).toMatchObject([
    {
      id,
      date: '2026-03-07',
      note: 'Logo',
      reserveAmount: 120_00,
      source: 'invoice',
    },
  ]);
});

test('merging marks an expected income received on the paid date', () => {
  builder.addIncome(1200_00, { date: '2026-03-13' });

  importAndMerge();

  expect(builder.ledger.transactions).toMatchObject([
    { date: '2026-03-09', isExpected: false },
  ]);
});

test('a merged invoice is neither imported nor announced again', () => {
  builder.addIncome(1200_00);
  importAndMerge();

  expect(importInvoices()).toMatchObject({ matches: [], unmatched: [] });
  expect(builder.ledger.transactions).toHaveLength(1);
});

test('an invoice of a closed period is not allocated again after a merge', () => {
  builder = createWeeklyBuilder();
  const goalId = builder.addGoal(10_000_00);
  importInvoices([{ ...INVOICE, paidOn: '2027-03-05' }]);
  openAppOn(builder, '2027-03-08');
  builder.addIncome(1200_00);
  importAndMerge();

  openAppOn(builder, '2027-03-15');

  expect(getSaved(builder, goalId)).toBe(600_00);
});
