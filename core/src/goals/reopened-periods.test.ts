import {
  addTransfer,
  createManualBuilder,
  createWeeklyBuilder,
  getSaved,
  openAppOn,
} from '../../../test/support/goal-ledgers';
import { updateSettings } from '../settings';
import { deleteTransaction, setIncomeReceived } from '../transactions';

let builder, goalId;

/** Closes a period with 1,000 of income, after which 8,000 arrives on Mar 15. */
function closeFirstPeriod(createBuilder = createManualBuilder) {
  builder = createBuilder();
  goalId = builder.addGoal(20_000_00);
  builder.addIncome(1000_00);
  builder.today = '2027-03-15';
  builder.addIncome(8000_00, { id: 'second' });
  openAppOn(builder, builder.today);
}

test('unmarking the income that ended a period returns its allocations', () => {
  closeFirstPeriod();
  builder.commit(setIncomeReceived, { id: 'second', isReceived: false });
  openAppOn(builder, builder.today);

  expect(getSaved(builder, goalId)).toBe(0);
});

test('that income, moved back into the closed days, is allocated by its own period', () => {
  closeFirstPeriod();
  builder.addIncome(8000_00, { id: 'second', date: '2027-03-13' });
  openAppOn(builder, builder.today);
  openAppOn(builder, '2027-04-01');
  builder.addIncome(100_00);
  openAppOn(builder, builder.today);

  expect(getSaved(builder, goalId)).toBe(4500_00);
});

test('a close stays once its money has been taken out', () => {
  closeFirstPeriod();
  addTransfer(builder, goalId, 'withdrawal', 200_00);
  builder.commit(deleteTransaction, 'second');
  openAppOn(builder, builder.today);

  expect(getSaved(builder, goalId)).toBe(300_00);
});

test('a close from an earlier day stays', () => {
  closeFirstPeriod();
  builder.today = '2027-03-16';
  builder.commit(deleteTransaction, 'second');
  openAppOn(builder, builder.today);

  expect(getSaved(builder, goalId)).toBe(500_00);
});

test('a close made in Schedule mode stays after a switch to Manual mode', () => {
  closeFirstPeriod(createWeeklyBuilder);
  builder.commit(updateSettings, { payMode: 'manual' });
  builder.commit(deleteTransaction, 'second');
  openAppOn(builder, builder.today);

  expect(getSaved(builder, goalId)).toBe(500_00);
});
