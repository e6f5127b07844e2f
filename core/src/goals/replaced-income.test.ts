import {
  createWeeklyBuilder,
  getSaved,
  openAppOn,
} from '../../../test/support/goal-ledgers';
import {
  createBankCsv,
  createStripeCsv,
  importText,
} from '../../../test/support/statements';
import { importPaidInvoices } from '../invoices';
import { closeEndedPeriods } from './close-rules';

let builder;

function deliverInvoice(paidOn) {
  builder.commit(importPaidInvoices, [
    { externalInvoiceId: 'inv_1042', amount: 1200_00, paidOn },
  ]);
}

function importProcessorFile() {
  importText(
    builder,
    createStripeCsv(
      'a,2027-03-05,1200.00,0,charge',
      'b,2027-03-10,-1200.00,0,payout',
    ),
  );
}

/** The week of Mar 8 is closed with a payout of 1,200, and the week before with no income. */
beforeEach(() => {
  builder = createWeeklyBuilder();
  builder.addGoal(10_000_00, { id: 'goal' });
  builder.today = '2027-03-16';
  importText(builder, createBankCsv('2027-03-11,STRIPE TRANSFER,1200.00'));
  openAppOn(builder, '2027-03-16');
});

describe.each([
  ['an invoice of an earlier period', () => deliverInvoice('2027-03-05')],
  ['an invoice of a later period', () => deliverInvoice('2027-03-15')],
  ['the sales in a processor file', importProcessorFile],
])('a closed payout that is replaced by %s', (_, replacePayout) => {
  beforeEach(() => {
    replacePayout();
    openAppOn(builder, '2027-03-22');
  });

  test('is not allocated again', () => {
    expect(getSaved(builder, 'goal')).toBe(600_00);
  });

  test('leaves nothing to close', () => {
    const { periodCloses } = builder.ledger;
    builder.commit(closeEndedPeriods);

    expect(builder.ledger.periodCloses).toBe(periodCloses);
  });
});
