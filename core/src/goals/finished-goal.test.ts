import {
  addTransfer,
  createWeeklyBuilder,
  getBalanceToday,
  getSaved,
  getState,
  getSummaryAt,
  START_DATE,
} from '../../../test/support/goal-ledgers';
import { projectOutlook } from '../outlook';
import { deleteTransaction } from '../transactions';

let builder, goalId;

beforeEach(() => {
  builder = createWeeklyBuilder();
  builder.addIncome(1000_00);
  goalId = builder.addGoal(900_00, { startingAmount: 900_00 });
});

describe('an expense paid from the goal', () => {
  test('lowers neither the balance nor what is left after spending', () => {
    builder.addExpense(900_00, { goalId });

    expect(getBalanceToday(builder)).toBe(100_00);
    expect(getSummaryAt(builder, START_DATE).otherSpending).toBe(0);
  });

  test('leaves the goal done', () => {
    builder.addExpense(900_00, { goalId });

    expect(getState(builder, goalId)).toMatchObject({
      saved: 0,
      status: 'done',
    });
  });

  test('counts as other spending only beyond what the goal holds', () => {
    builder.addExpense(940_00, { goalId });

    expect(getBalanceToday(builder)).toBe(60_00);
    expect(getSummaryAt(builder, START_DATE).otherSpending).toBe(40_00);
  });

  test('does not lower the projected balance if it is in the future', () => {
    builder.addExpense(900_00, { goalId, date: '2027-03-05' });
    const { days } = projectOutlook(builder.ledger, START_DATE, '2027-03-06');

    expect(days.at(-1).balance).toBe(100_00);
  });

  test('returns its money to the goal when it is deleted', () => {
    builder.commit(deleteTransaction, builder.addExpense(900_00, { goalId }));

    expect(getSaved(builder, goalId)).toBe(900_00);
  });
});

test('a withdrawal makes the goal active again', () => {
  addTransfer(builder, goalId, 'withdrawal', 50_00);

  expect(getState(builder, goalId).status).toBe('active');
});

test('a withdrawal pauses the goal if its share is no longer free', () => {
  builder.addGoal(500_00, { share: 70_00 });
  addTransfer(builder, goalId, 'withdrawal', 50_00);

  expect(getState(builder, goalId).status).toBe('paused');
});

test('a release returns money to the balance and leaves the goal done', () => {
  addTransfer(builder, goalId, 'release', 50_00);

  expect(getBalanceToday(builder)).toBe(150_00);
  expect(getState(builder, goalId).status).toBe('done');
});
