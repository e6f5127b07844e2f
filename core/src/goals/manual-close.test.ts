import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import {
  addTransfer,
  createManualBuilder,
  createWeeklyBuilder,
  getBalanceToday,
  getSaved,
  getState,
  getSummaryAt,
  openAppOn,
  START_DATE,
} from '../../../test/support/goal-ledgers';
import { recordBalanceCheck } from '../balance';
import { answerWeeklyOffer } from '../periods';
import { closePeriod, recalculatePeriod } from './close-rules';
import {
  getCloseStatus,
  planManualClose,
  previewCurrentClose,
} from './close-status';
import { pauseGoal } from './goal-rules';

let builder, goalId;

const getFirstPeriod = () => getSummaryAt(builder, START_DATE).period;
const getStatus = () =>
  getCloseStatus(builder.ledger, getFirstPeriod(), builder.today);

describe('closing early in Manual mode', () => {
  beforeEach(() => {
    builder = new LedgerBuilder(START_DATE);
    goalId = builder.addGoal(1000_00);
    builder.addIncome(2000_00);
    builder.addBill(800_00, '2027-03-06');
  });

  test('check 05: 700 splits into 350 and 100, and finishes the second goal', () => {
    const smallGoalId = builder.addGoal(100_00);
    builder.commit(closePeriod, { date: START_DATE });

    expect(getSaved(builder, goalId)).toBe(350_00);
    expect(getState(builder, smallGoalId)).toMatchObject({
      saved: 100_00,
      status: 'done',
    });
  });

  test('is previewed while the allocation is still 0', () => {
    expect(previewCurrentClose(builder.ledger, START_DATE).total).toBe(350_00);
    expect(getSummaryAt(builder, START_DATE).goals).toBe(0);
  });

  test('happens once', () => {
    builder.commit(closePeriod, { date: START_DATE });
    builder.addIncome(400_00);
    builder.today = '2027-03-03';
    builder.commit(closePeriod, { date: START_DATE });

    expect(getSaved(builder, goalId)).toBe(350_00);
  });

  test('moves no boundary', () => {
    const period = getFirstPeriod();
    builder.commit(closePeriod, { date: START_DATE });

    expect(getFirstPeriod()).toEqual(period);
  });

  test('leaves an income of the next day to a close of its own', () => {
    builder.commit(closePeriod, { date: START_DATE });
    builder.today = '2027-03-02';
    builder.addIncome(400_00);
    builder.today = '2027-03-03';
    builder.addIncome(400_00);
    openAppOn(builder, '2027-03-03');

    expect(getSaved(builder, goalId)).toBe(350_00 + 150_00);
  });
});

test('a week of unedited daily closes is not outdated after a switch to weekly periods', () => {
  builder = createManualBuilder();
  builder.addGoal(10_000_00);
  for (const date of ['2027-03-01', '2027-03-04', '2027-03-08']) {
    builder.today = date;
    builder.addIncome(200_00);
    openAppOn(builder, date);
  }
  builder.commit(answerWeeklyOffer, { isAccepted: true });

  expect(getStatus()).toMatchObject({ isClosed: true, isOutdated: false });
});

describe('with weekly periods', () => {
  beforeEach(() => {
    builder = createWeeklyBuilder();
    goalId = builder.addGoal(10_000_00);
    builder.addIncome(1000_00);
  });

  test('a close by hand keeps to the balance limit by default', () => {
    builder.commit(recordBalanceCheck, { statedCash: 200_00 });
    builder.commit(closePeriod, { date: START_DATE });

    expect(getSaved(builder, goalId)).toBe(200_00);
  });

  test('a close past the balance limit leaves the balance that its plan states', () => {
    builder.commit(recordBalanceCheck, { statedCash: 200_00 });
    const plan = planManualClose(builder.ledger, getFirstPeriod(), {
      today: START_DATE,
      ignoresBalanceLimit: true,
    });
    builder.commit(closePeriod, {
      date: START_DATE,
      ignoresBalanceLimit: true,
    });

    expect(plan.resultingBalance).toBe(-300_00);
    expect(getBalanceToday(builder)).toBe(-300_00);
  });

  test('an upcoming period cannot be closed', () => {
    builder.commit(closePeriod, { date: '2027-03-08' });

    expect(builder.ledger.periodCloses).toEqual([]);
  });

  test('an unedited period is not outdated after a change of share', () => {
    openAppOn(builder, '2027-03-09');
    builder.addGoal(10_000_00, { id: goalId, share: 10_00 });

    expect(getStatus().isOutdated).toBe(false);
  });

  describe('after an income is back-dated into a closed period', () => {
    beforeEach(() => {
      openAppOn(builder, '2027-03-09');
      builder.addIncome(200_00, { date: '2027-03-04' });
      openAppOn(builder, '2027-03-09');
    });

    test('the allocation stays and is marked outdated', () => {
      expect(getSaved(builder, goalId)).toBe(500_00);
      expect(getStatus().isOutdated).toBe(true);
    });

    test('recalculating replaces the allocation', () => {
      builder.commit(recalculatePeriod, { date: START_DATE });

      expect(getSaved(builder, goalId)).toBe(600_00);
      expect(getStatus().isOutdated).toBe(false);
    });

    test('recalculating includes a goal that has been paused since', () => {
      builder.commit(pauseGoal, goalId);
      builder.commit(recalculatePeriod, { date: START_DATE });

      expect(getSaved(builder, goalId)).toBe(600_00);
    });

    test('recalculating keeps a later withdrawal', () => {
      addTransfer(builder, goalId, 'withdrawal', 500_00);
      builder.commit(recalculatePeriod, { date: START_DATE });

      expect(getSaved(builder, goalId)).toBe(100_00);
    });
  });
});
