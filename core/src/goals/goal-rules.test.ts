import {
  createWeeklyBuilder,
  getBalanceToday,
  getSaved,
  getState,
  getSummaryAt,
  openAppOn,
  START_DATE,
} from '../../../test/support/goal-ledgers';
import { recordBalanceCheck } from '../balance';
import {
  deleteGoal,
  dismissCelebration,
  moveGoal,
  resumeGoal,
} from './goal-rules';
import { isCelebrationDue, listGoalStates } from './goal-states';

const OUTSIDE_SAVINGS = {
  startingAmount: 300_00,
  isStartingAmountInBalance: false,
};

let builder;

beforeEach(() => {
  builder = createWeeklyBuilder();
  builder.addIncome(1000_00);
});

test('2,590 of 2,600 is 99% and still active', () => {
  const id = builder.addGoal(2600_00, { startingAmount: 2590_00 });

  expect(getState(builder, id)).toMatchObject({
    percent: 99,
    status: 'active',
  });
});

test('a starting amount that is part of the balance lowers it', () => {
  builder.addGoal(500_00, { startingAmount: 300_00 });

  expect(getBalanceToday(builder)).toBe(700_00);
});

test('a starting amount that is kept elsewhere leaves the balance unchanged', () => {
  builder.addGoal(500_00, OUTSIDE_SAVINGS);

  expect(getBalanceToday(builder)).toBe(1000_00);
});

test('a later balance check includes a starting amount once', () => {
  builder.addGoal(500_00, OUTSIDE_SAVINGS);
  builder.commit(recordBalanceCheck, { statedCash: 1300_00 });

  expect(getBalanceToday(builder)).toBe(1000_00);
});

test.each([0, 100_00, 450_00])(
  'editing an amount kept elsewhere to %d after a balance check leaves the balance unchanged',
  (startingAmount) => {
    const id = builder.addGoal(500_00, OUTSIDE_SAVINGS);
    builder.commit(recordBalanceCheck, { statedCash: 1300_00 });
    builder.addGoal(500_00, { ...OUTSIDE_SAVINGS, id, startingAmount });

    expect(getBalanceToday(builder)).toBe(1000_00);
  },
);

test('editing the starting amount replaces it', () => {
  const id = builder.addGoal(500_00, { startingAmount: 300_00 });
  builder.addGoal(500_00, { id, startingAmount: 30_00 });

  expect(getSaved(builder, id)).toBe(30_00);
});

test('a starting amount raised past the former target keeps earlier allocations', () => {
  const id = builder.addGoal(600_00);
  builder.addIncome(700_00);
  openAppOn(builder, '2027-03-08');
  builder.addGoal(5000_00, { id, startingAmount: 2000_00 });

  expect(getSaved(builder, id)).toBe(2600_00);
});

test('deleting a goal returns a starting amount that was kept elsewhere', () => {
  builder.commit(deleteGoal, builder.addGoal(500_00, OUTSIDE_SAVINGS));

  expect(getBalanceToday(builder)).toBe(1300_00);
});

test('deleting a goal removes its allocations and keeps those of others', () => {
  const id = builder.addGoal(5000_00);
  builder.addGoal(5000_00, { share: 20_00 });
  openAppOn(builder, '2027-03-08');
  builder.commit(deleteGoal, id);

  expect(builder.ledger.periodCloses[0].allocations).toHaveLength(1);
  expect(getSummaryAt(builder, START_DATE).goals).toBe(200_00);
});

test('a goal stays paused if resuming it would exceed 100%', () => {
  const id = builder.addGoal(500_00, { isActive: false });
  builder.addGoal(500_00, { share: 70_00 });
  builder.commit(resumeGoal, id);

  expect(getState(builder, id).status).toBe('paused');
});

test.each([
  ['c', -1, ['a', 'c', 'b']],
  ['a', 1, ['b', 'a', 'c']],
  ['a', -1, ['a', 'b', 'c']],
  ['c', 1, ['a', 'b', 'c']],
])('moving goal %s by %i gives the order %j', (id, offset, expectedIds) => {
  for (const goalId of ['a', 'b', 'c']) builder.addGoal(500_00, { id: goalId });
  builder.commit(moveGoal, { id, offset });

  expect(listGoalStates(builder.ledger).map(({ goal }) => goal.id)).toEqual(
    expectedIds,
  );
});

test('a celebration is due until it is dismissed', () => {
  const id = builder.addGoal(500_00);
  openAppOn(builder, '2027-03-08');
  expect(isCelebrationDue(getState(builder, id))).toBe(true);

  builder.commit(dismissCelebration, id);
  expect(isCelebrationDue(getState(builder, id))).toBe(false);
});
