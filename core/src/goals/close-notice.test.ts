import {
  createWeeklyBuilder,
  getSaved,
  openAppOn,
  START_DATE,
} from '../../../test/support/goal-ledgers';
import {
  dismissCloseNotice,
  findCloseNotice,
  undoCloses,
} from './close-notice';
import { closePeriod } from './close-rules';

let builder, goalId;

beforeEach(() => {
  builder = createWeeklyBuilder();
  goalId = builder.addGoal(10_000_00);
  builder.addIncome(1000_00);
});

const getNotice = () => findCloseNotice(builder.ledger, builder.today);

test('sums the closes of one catch-up by goal', () => {
  builder.today = '2027-03-08';
  builder.addIncome(400_00);
  openAppOn(builder, '2027-03-15');

  expect(getNotice()).toMatchObject({
    range: { start: '2027-03-01', end: '2027-03-14' },
    allocations: [{ goalId, amount: 700_00 }],
  });
});

test('does not report a close by hand', () => {
  builder.commit(closePeriod, { date: START_DATE });

  expect(getNotice()).toBeNull();
});

test('stays dismissed through later closes that move no money', () => {
  openAppOn(builder, '2027-03-08');
  builder.commit(dismissCloseNotice, getNotice());
  openAppOn(builder, '2027-03-15');

  expect(getNotice()).toBeNull();
});

test('expires a week after the close ran', () => {
  openAppOn(builder, '2027-03-08');
  openAppOn(builder, '2027-03-16');

  expect(getNotice()).toBeNull();
});

test('an undone close does not run again', () => {
  openAppOn(builder, '2027-03-08');
  builder.commit(undoCloses, getNotice());
  openAppOn(builder, '2027-03-15');

  expect(getSaved(builder, goalId)).toBe(0);
});
