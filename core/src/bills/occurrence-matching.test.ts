import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { markOccurrencePaid } from './occurrence-rules';
import { listOccurrences } from './occurrences';

let builder;

// February's rent of 1,500 is marked paid, and 1,000 of March's is paid.
beforeEach(() => {
  builder = new LedgerBuilder('2027-02-01');
  builder.addBill(1500_00, '2027-02-01', { id: 'rent' });
  builder.commit(markOccurrencePaid, { billId: 'rent', cycle: 0 });
  builder.today = '2027-03-20';
  builder.addExpense(1000_00, { billId: 'rent', date: '2027-03-01' });
});

const listPaidAmounts = () =>
  listOccurrences(builder.ledger, {
    start: '2027-02-01',
    end: '2027-04-30',
  }).map(({ status, amount }) => (status === 'paid' ? amount : 0));

test.each(['2027-03-01', '2027-03-02', '2027-03-18'])(
  'the remainder, paid on %s, joins the first installment',
  (date) => {
    builder.addExpense(500_00, { billId: 'rent', date });

    expect(listPaidAmounts()).toEqual([1500_00, 1500_00, 0]);
  },
);

test('a larger expense pays the next unpaid date and replaces no earlier payment', () => {
  builder.addExpense(1400_00, { billId: 'rent', date: '2027-03-02' });

  expect(listPaidAmounts()).toEqual([1500_00, 1000_00, 1400_00]);
});

test('a smaller expense near the same date joins the first installment', () => {
  builder.addExpense(200_00, { billId: 'rent', date: '2027-03-02' });

  expect(listPaidAmounts()).toEqual([1500_00, 1200_00, 0]);
});

test('a smaller expense near the next date pays that date, as the amount can vary', () => {
  builder.addExpense(200_00, { billId: 'rent', date: '2027-03-20' });

  expect(listPaidAmounts()).toEqual([1500_00, 1000_00, 200_00]);
});
