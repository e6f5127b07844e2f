import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  addTaxPayment,
  createEarnerBuilder,
  getSummary,
  Q1,
  Q2,
  Q4,
} from '../../../test/support/quarter-ledgers';

test.each([
  ['2027-04-07', 'upcoming'],
  ['2027-04-08', 'dueSoon'],
  ['2027-04-15', 'dueSoon'],
  ['2027-04-16', 'overdue'],
  ['2027-06-07', 'overdue'],
  ['2027-06-08', 'carriedOver'],
])('on %s an unpaid Q1 is %s', (today, expected) => {
  expect(getSummary(createEarnerBuilder(today), Q1).status).toBe(expected);
});

test.each([
  ['2028-01-18', 'dueSoon'],
  ['2028-01-19', 'overdue'],
])('on %s a Q4 whose legal deadline is Jan 18 is %s', (today, expected) => {
  expect(getSummary(createEarnerBuilder(today), Q4).status).toBe(expected);
});

test('the lead days setting moves the start of due soon', () => {
  const builder = createEarnerBuilder('2027-03-16', { reminderLeadDays: 30 });

  expect(getSummary(builder, Q1).status).toBe('dueSoon');
});

test('a coming quarter is due soon even in an empty ledger', () => {
  expect(getSummary(new LedgerBuilder('2027-04-08'), Q1).status).toBe(
    'dueSoon',
  );
});

test('a past quarter with nothing owed is not needed', () => {
  const builder = new LedgerBuilder('2027-04-08');
  builder.today = '2027-04-16';

  expect(getSummary(builder, Q1).status).toBe('notNeeded');
});

test('a quarter due before the first use is not overdue', () => {
  const builder = new LedgerBuilder('2027-04-20');
  builder.addIncome(4000_00, { date: '2027-02-01' });

  expect(getSummary(builder, Q1).status).toBe('untracked');
});

test('paying a later quarter early ends the overdue state of an earlier one', () => {
  const builder = createEarnerBuilder('2027-05-01');
  addTaxPayment(builder, Q2, 1000_00);

  expect(getSummary(builder, Q1).status).toBe('carriedOver');
});
