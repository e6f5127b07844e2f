import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { openAppOn } from '../../../test/support/goal-ledgers';
import {
  chooseForPayee,
  createBankCsv,
  importText,
  listAmounts,
} from '../../../test/support/statements';
import { undoImport } from '../statements';
import { importPaidInvoices } from './invoice-import';
import { getInvoiceInbox } from './invoice-review';

const DEPOSIT = '2027-03-05,Harbor Studio,1200.00';

let builder;

function importRows(rows, getDecisions) {
  const result = importText(builder, createBankCsv(...rows), getDecisions);
  openAppOn(builder, builder.today);
  return result;
}

function deliverInvoice(overrides = {}) {
  builder.commit(importPaidInvoices, [
    {
      externalInvoiceId: 'inv_1042',
      amount: 1200_00,
      paidOn: '2027-03-08',
      ...overrides,
    },
  ]);
  openAppOn(builder, builder.today);
}

beforeEach(() => {
  builder = new LedgerBuilder('2027-03-10');
});

describe('an invoice that arrives after its deposit was imported', () => {
  let importId;

  beforeEach(() => {
    ({ importId } = importRows([DEPOSIT]));
    deliverInvoice();
  });

  test('is one income, on the date of the deposit', () => {
    expect(builder.ledger.transactions).toMatchObject([
      { date: '2027-03-05', source: 'invoice', externalInvoiceId: 'inv_1042' },
    ]);
  });

  test('stays one when the file and the invoice come again', () => {
    importRows([DEPOSIT]);
    deliverInvoice();
    expect(listAmounts(builder)).toEqual([1200_00]);
  });

  test('stays when the import is undone', () => {
    builder.commit(undoImport, importId);
    expect(listAmounts(builder)).toEqual([1200_00]);
  });

  test('does not absorb a second invoice of that amount', () => {
    deliverInvoice({ externalInvoiceId: 'inv_1043' });
    expect(listAmounts(builder)).toEqual([1200_00, 1200_00]);
  });

  test('does not absorb a later payout of a similar amount', () => {
    importRows(['2027-03-09,STRIPE TRANSFER,1170.00']);
    expect(listAmounts(builder)).toEqual([1170_00, 1200_00]);
  });
});

test('an invoice that is dated after its payout counts once', () => {
  importRows(['2027-03-05,VENMO CASHOUT,1200.00']);
  deliverInvoice();
  expect(listAmounts(builder)).toEqual([1200_00]);
});

test('an invoice stands for only one of two equal deposits', () => {
  deliverInvoice();
  importRows([DEPOSIT, '2027-03-06,Pine Press,1200.00']);
  expect(listAmounts(builder)).toEqual([1200_00, 1200_00]);
});

test('a deposit that the user kept apart from an invoice stays apart', () => {
  deliverInvoice();
  importRows([DEPOSIT], ({ matches }) => ({
    separateIds: new Set(matches.keys()),
  }));
  expect(listAmounts(builder)).toEqual([1200_00, 1200_00]);
});

test('a deposit that the user tagged personal is only offered for a merge', () => {
  importRows([DEPOSIT], chooseForPayee('Harbor Studio', { tag: 'personal' }));
  deliverInvoice();
  expect(getInvoiceInbox(builder.ledger).matches).toHaveLength(1);
});
