import {
  createWeeklyBuilder,
  getSaved,
  openAppOn,
} from '../../../test/support/goal-ledgers';
import { updateSettings } from '../settings';

let builder, goalId;

// Each Monday's usual pay of 1,000 has to cover a bill of 800.
beforeEach(() => {
  builder = createWeeklyBuilder();
  builder.commit(updateSettings, {
    usualPay: { amount: 1000_00, tag: 'business' },
  });
  builder.addBill(800_00, '2027-03-03', { recurrence: 'weekly' });
  goalId = builder.addGoal(20_000_00);
});

test('a close takes nothing from the next period’s pay when it arrives early', () => {
  builder.addIncome(1000_00);
  builder.today = '2027-03-05';
  builder.addIncome(1000_00);
  openAppOn(builder, '2027-03-08');

  expect(getSaved(builder, goalId)).toBe(200_00);
});

test('a period’s only pay is shared out even if it arrives in the last days', () => {
  builder.today = '2027-03-05';
  builder.addIncome(1000_00);
  openAppOn(builder, '2027-03-08');

  expect(getSaved(builder, goalId)).toBe(100_00);
});
