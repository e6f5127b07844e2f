import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { addTaxPayment, Q4 } from '../../../test/support/quarter-ledgers';
import { sumAmounts } from '../money';
import { listKnownItems } from '../outlook/known-items';
import { estimateYearTax, updateTaxProfile } from '../tax-estimate';
import { settleTaxYear } from './reserve-rules';

let builder, shortfall;

// A rate of 10% reserves 6,000, which is less than the year's tax.
beforeEach(() => {
  builder = new LedgerBuilder('2027-01-10', { reserveRate: 10_00 });
  builder.commit(updateTaxProfile, { taxYear: 2027 });
  builder.addIncome(60_000_00);
  builder.today = '2028-01-10';
  shortfall =
    estimateYearTax(builder.ledger, 2027, builder.today).requiredReserve -
    6000_00;
});

const listItemsOn = (today) =>
  listKnownItems(builder.ledger, today, '2028-04-30');

test('last year’s shortfall is projected on the filing deadline', () => {
  addTaxPayment(builder, Q4, 6000_00);

  expect(listItemsOn('2028-04-08')).toMatchObject([
    { kind: 'taxReturn', date: '2028-04-15', amount: -shortfall },
  ]);
});

test.each(['2028-04-01', '2028-04-08'])(
  'on %s an unpaid Q4 and the return together count the shortfall once',
  (today) => {
    expect(sumAmounts(listItemsOn(today))).toBe(-shortfall);
  },
);

test('a settled year is not projected', () => {
  builder.commit(settleTaxYear, {
    taxYear: 2027,
    outcome: 'payment',
    amount: 9000_00,
    date: builder.today,
  });

  expect(listItemsOn('2028-04-08')).toEqual([]);
});

test('a payment of the shortfall that is recorded as the next Q1 ends the projection', () => {
  addTaxPayment(builder, Q4, 6000_00);
  addTaxPayment(builder, { taxYear: 2028, quarter: 1 }, shortfall);

  expect(listItemsOn('2028-04-08')).toEqual([]);
});
