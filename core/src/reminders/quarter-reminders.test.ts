import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { listIds, planAt } from '../../../test/support/notification-plans';
import {
  addTaxPayment,
  createEarnerBuilder,
  Q1,
} from '../../../test/support/quarter-ledgers';
import { setQuarterWaived } from '../tax';
import { snoozeReminder } from './snooze';

const Q1_PREFIX = 'quarter:2027-1';

function listQ1FireTimes(builder) {
  return planAt(builder, `${builder.today}T12:00`)
    .upcoming.filter(({ id }) => id.startsWith(Q1_PREFIX))
    .map(({ fireAt }) => new Date(fireAt));
}

const toDates = (...localTimes) => localTimes.map((time) => new Date(time));

test('a quarter with tax owed has a lead, a due and an overdue reminder', () => {
  expect(listQ1FireTimes(createEarnerBuilder('2027-03-01'))).toEqual(
    toDates('2027-04-08T09:00', '2027-04-15T09:00', '2027-04-16T09:00'),
  );
});

test('a quarter with nothing owed has no overdue reminder', () => {
  expect(listQ1FireTimes(new LedgerBuilder('2027-03-01'))).toEqual(
    toDates('2027-04-08T09:00', '2027-04-15T09:00'),
  );
});

test('the lead days and the hour come from the settings', () => {
  const builder = new LedgerBuilder('2027-03-01', {
    reminderLeadDays: 30,
    reminderHour: 18,
  });

  expect(listQ1FireTimes(builder)).toEqual(
    toDates('2027-03-16T18:00', '2027-04-15T18:00'),
  );
});

test('0 lead days give one reminder', () => {
  const builder = new LedgerBuilder('2027-03-01', { reminderLeadDays: 0 });

  expect(listQ1FireTimes(builder)).toEqual(toDates('2027-04-15T09:00'));
});

test('eight quarters are scheduled', () => {
  const { upcoming } = planAt(
    new LedgerBuilder('2027-03-01'),
    '2027-03-01T12:00',
  );

  expect(listIds(upcoming).filter((id) => id.endsWith(':due'))).toHaveLength(8);
});

test('the overdue reminder follows the legal deadline', () => {
  const { log } = planAt(createEarnerBuilder('2028-01-02'), '2028-01-02T12:00');

  expect(log['quarter:2027-4:overdue']).toBe(Date.parse('2028-01-19T09:00'));
});

test('a paid quarter has no reminder', () => {
  const builder = createEarnerBuilder('2027-04-01');
  addTaxPayment(builder, Q1, 100_00);

  expect(listQ1FireTimes(builder)).toEqual([]);
});

test('a waived quarter has no reminder', () => {
  const builder = createEarnerBuilder('2027-04-01');
  builder.commit(setQuarterWaived, { key: Q1, isWaived: true });

  expect(listQ1FireTimes(builder)).toEqual([]);
});

test('a snooze adds a reminder on the next day', () => {
  const builder = new LedgerBuilder('2027-04-08');
  builder.commit(snoozeReminder, Q1);

  expect(listQ1FireTimes(builder)).toEqual(
    toDates('2027-04-09T09:00', '2027-04-15T09:00'),
  );
});

test('a snooze until the due date does not double that reminder', () => {
  const builder = new LedgerBuilder('2027-04-14');
  builder.commit(snoozeReminder, Q1);

  expect(listQ1FireTimes(builder)).toEqual(toDates('2027-04-15T09:00'));
});

test.each([
  ['2027-04-08T08:59', []],
  ['2027-04-08T09:00', ['Q1 2027 estimated tax is due in 7 days']],
  ['2027-04-14T07:00', ['Q1 2027 estimated tax is due tomorrow']],
  ['2027-04-15T07:00', []],
  ['2027-04-15T20:00', ['Q1 2027 estimated tax is due today']],
  ['2027-04-16T12:00', []],
  ['2028-01-17T12:00', ['Q4 2027 estimated tax is due']],
])('an install at %s catches up with %j', (localTime, expected) => {
  const { catchUps } = planAt(
    new LedgerBuilder(localTime.slice(0, 10)),
    localTime,
  );

  expect(catchUps.map(({ title }) => title)).toEqual(expected);
});
