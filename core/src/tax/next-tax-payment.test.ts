import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  addTaxPayment,
  createEarnerBuilder,
  Q1,
  Q2,
  Q3,
  Q4,
} from '../../../test/support/quarter-ledgers';
import { getNextTaxPayment, listUnrecordedQuarters } from './next-tax-payment';

const getNextPayment = ({ ledger, today }) => getNextTaxPayment(ledger, today);

test('on Jan 7 the next payment is the fourth of the previous year', () => {
  expect(getNextPayment(new LedgerBuilder('2028-01-07'))).toMatchObject(Q4);
});

test('an overdue quarter is the next payment', () => {
  expect(getNextPayment(createEarnerBuilder('2027-06-07'))).toMatchObject(Q1);
});

test('an overdue amount joins the next quarter when its lead days begin', () => {
  expect(getNextPayment(createEarnerBuilder('2027-06-08'))).toMatchObject({
    ...Q2,
    amountDue: 1000_00,
  });
});

test('quarters that were paid ahead are skipped', () => {
  const builder = createEarnerBuilder('2027-04-01');
  addTaxPayment(builder, Q1, 500_00);
  addTaxPayment(builder, Q2, 500_00);

  expect(getNextPayment(builder)).toMatchObject(Q3);
});

describe('for a back-filled income', () => {
  test('the past quarters from its own onward can be recorded', () => {
    const { ledger, today } = new LedgerBuilder('2027-10-01');

    expect(listUnrecordedQuarters(ledger, '2027-04-02', today)).toEqual([
      Q2,
      Q3,
    ]);
  });

  test('a recorded quarter is not listed', () => {
    const builder = new LedgerBuilder('2027-07-01');
    addTaxPayment(builder, Q1, 500_00);

    expect(
      listUnrecordedQuarters(builder.ledger, '2027-01-05', builder.today),
    ).toEqual([Q2]);
  });

  test('a year that was filed before the first use lists nothing', () => {
    const { ledger, today } = new LedgerBuilder('2027-10-01');

    expect(listUnrecordedQuarters(ledger, '2026-04-02', today)).toEqual([]);
  });
});
