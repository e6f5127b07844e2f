import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  addTaxPayment,
  getSummary,
  Q3,
  Q4,
} from '../../../test/support/quarter-ledgers';
import { checkReserveRate, updateTaxProfile } from '../tax-estimate';
import { toEarlierIncomeId } from '../transactions';
import { getReserveHeld } from './reserve';

let builder;

// The first use is just before Q4 is due, and Q3's payment is back-filled.
beforeEach(() => {
  builder = new LedgerBuilder('2028-01-09');
  addTaxPayment(builder, Q3, 6000_00, { date: '2027-09-15' });
});

const addFourthQuarterIncome = () =>
  builder.addIncome(32_000_00, { date: '2027-09-20' });
const addEarlierTotal = () =>
  builder.addIncome(24_000_00, {
    id: toEarlierIncomeId('total'),
    date: '2027-09-19',
  });

test('a payment for income that the ledger lacks does not lower a later quarter', () => {
  addFourthQuarterIncome();

  expect(getSummary(builder, Q4)).toMatchObject({
    paidToDate: 6000_00,
    paidAhead: 6000_00,
    amountDue: 8000_00,
  });
});

test('if the ledger covers the whole year, an overpayment lowers a later quarter', () => {
  builder.addIncome(20_000_00, { date: '2027-01-20' });
  addFourthQuarterIncome();

  expect(getSummary(builder, Q4).amountDue).toBe(7000_00);
});

test('a payment draws on a total of earlier income that is dated after it', () => {
  addFourthQuarterIncome();
  addEarlierTotal();

  expect(getReserveHeld(builder.ledger, builder.today)).toBe(8000_00);
});

test('that total ends the warning about missing income', () => {
  builder.commit(updateTaxProfile, { taxYear: 2027 });
  addEarlierTotal();

  expect(
    checkReserveRate(builder.ledger, 2027, builder.today).warnings.midYearStart,
  ).toBeNull();
});

test('a year that ended before the first use has a minimum, although it has no income', () => {
  builder.commit(updateTaxProfile, {
    taxYear: 2027,
    profitOverride: 90_000_00,
    priorYearTax: 10_000_00,
    priorYearAgi: 60_000_00,
  });

  expect(getSummary(builder, Q4).amountDue).toBe(4000_00);
});

test('a total dated after a quarter’s period leaves that quarter’s minimum due', () => {
  builder = new LedgerBuilder('2027-09-08');
  builder.commit(updateTaxProfile, {
    taxYear: 2027,
    priorYearTax: 8000_00,
    priorYearAgi: 60_000_00,
  });
  builder.addIncome(60_000_00, {
    id: toEarlierIncomeId('total'),
    date: '2027-09-07',
  });

  expect(getSummary(builder, Q3).amountDue).toBe(6000_00);
});
