import {
  createManualBuilder,
  createWeeklyBuilder,
  getBalanceToday,
  getSaved,
  getSummaryAt,
  openAppOn,
} from '../../../test/support/goal-ledgers';
import { recordBalanceCheck } from '../balance';
import { markOccurrencePaid } from '../bills';
import { createPaySchedule } from '../periods';
import { updateSettings } from '../settings';
import { closeEndedPeriods } from './close-rules';
import { pauseGoal, resumeGoal } from './goal-rules';

let builder, goalId, incomeId;

beforeEach(() => {
  builder = createWeeklyBuilder();
  goalId = builder.addGoal(10_000_00);
  incomeId = builder.addIncome(1000_00);
});

const listCloseIds = () => builder.ledger.periodCloses.map(({ id }) => id);

test('allocates nothing on the last day of the period', () => {
  openAppOn(builder, '2027-03-07');

  expect(getSaved(builder, goalId)).toBe(0);
});

test('subtracts the allocation from the leftover and the balance', () => {
  openAppOn(builder, '2027-03-08');

  expect(getSummaryAt(builder, '2027-03-01')).toMatchObject({
    goals: 500_00,
    leftover: 500_00,
  });
  expect(getBalanceToday(builder)).toBe(500_00);
});

test('closes each missed period once', () => {
  openAppOn(builder, '2027-03-24');

  expect(listCloseIds()).toEqual([
    'close:2027-03-01',
    'close:2027-03-08',
    'close:2027-03-15',
  ]);
  expect(closeEndedPeriods(builder.ledger, undefined, builder)).toEqual({});
});

describe('income that is logged after its period closed', () => {
  beforeEach(() => openAppOn(builder, '2027-03-16'));

  test('is allocated if the period closed without income', () => {
    builder.addIncome(400_00, { date: '2027-03-10' });
    openAppOn(builder, '2027-03-16');

    expect(getSaved(builder, goalId)).toBe(700_00);
  });

  test('is not allocated if the period closed with other income', () => {
    builder.addIncome(400_00, { date: '2027-03-03' });
    openAppOn(builder, '2027-03-16');

    expect(getSaved(builder, goalId)).toBe(500_00);
  });
});

describe('in Manual mode', () => {
  beforeEach(() => {
    builder = createManualBuilder();
    goalId = builder.addGoal(10_000_00);
    builder.addIncome(1000_00);
  });

  test('a close leaves enough for the bills of the period that it opens', () => {
    builder.addBill(900_00, '2027-03-10');
    builder.today = '2027-03-03';
    builder.addIncome(50_00);
    openAppOn(builder, '2027-03-03');

    expect(getSaved(builder, goalId)).toBe(150_00);
  });

  test('a goal shares in the period that an income ends on the day of its creation', () => {
    builder.today = '2027-03-10';
    const laterGoalId = builder.addGoal(10_000_00);
    builder.addIncome(300_00);
    openAppOn(builder, '2027-03-10');

    expect(getSaved(builder, laterGoalId)).toBe(500_00);
  });

  test('closes a period when the next income arrives', () => {
    openAppOn(builder, '2027-05-01');
    expect(getSaved(builder, goalId)).toBe(0);

    builder.addIncome(300_00);
    openAppOn(builder, '2027-05-01');
    expect(getSaved(builder, goalId)).toBe(500_00);
  });
});

test('a goal shares in the period of its creation and not in earlier ones', () => {
  builder.today = '2027-03-10';
  builder.addIncome(200_00, { date: '2027-03-08' });
  const laterGoalId = builder.addGoal(10_000_00);
  openAppOn(builder, '2027-03-15');

  expect(getSaved(builder, laterGoalId)).toBe(100_00);
});

test('a resumed goal receives nothing for the periods of its pause', () => {
  builder.commit(pauseGoal, goalId);
  openAppOn(builder, '2027-03-08');
  builder.commit(resumeGoal, goalId);
  openAppOn(builder, '2027-03-15');

  expect(getSaved(builder, goalId)).toBe(0);
});

describe('the balance limit', () => {
  test('is the balance at the end of the period less unpaid bills', () => {
    builder.addBill(200_00, '2027-03-05');
    builder.commit(recordBalanceCheck, { statedCash: 320_00 });
    openAppOn(builder, '2027-03-08');

    expect(getSaved(builder, goalId)).toBe(120_00);
  });

  test('counts a bill as unpaid if its payment is after the period', () => {
    const billId = builder.addBill(200_00, '2027-03-05');
    builder.commit(recordBalanceCheck, { statedCash: 320_00 });
    builder.today = '2027-03-09';
    builder.addIncome(5000_00);
    builder.commit(markOccurrencePaid, { billId, cycle: 0 });
    openAppOn(builder, '2027-03-09');

    expect(getSaved(builder, goalId)).toBe(120_00);
  });

  test('omits money that autopay spent before a late close', () => {
    builder.addBill(900_00, '2027-03-10', { isAutopay: true });
    openAppOn(builder, '2027-03-12');

    expect(getSaved(builder, goalId)).toBe(100_00);
  });
});

describe('an allocated income is not allocated again', () => {
  test('when its date moves into an open period', () => {
    openAppOn(builder, '2027-03-09');
    builder.addIncome(1000_00, { id: incomeId, date: '2027-03-09' });
    openAppOn(builder, '2027-03-15');

    expect(getSaved(builder, goalId)).toBe(500_00);
  });

  test('when a longer period comes to contain it', () => {
    openAppOn(builder, '2027-03-09');
    builder.addIncome(200_00);
    builder.commit(updateSettings, {
      paySchedule: createPaySchedule('monthly', '2027-04-01'),
    });
    openAppOn(builder, '2027-04-01');

    expect(getSaved(builder, goalId)).toBe(600_00);
  });
});
