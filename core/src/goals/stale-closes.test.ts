import { omit } from 'es-toolkit/object';
import fc from 'fast-check';

import {
  addTransfer,
  createWeeklyBuilder,
  getBalanceToday,
  getSaved,
  getSummaryAt,
  openAppOn,
  START_DATE,
} from '../../../test/support/goal-ledgers';
import { createBankCsv, importText } from '../../../test/support/statements';
import { recordBalanceCheck } from '../balance';
import { addDays } from '../dates';
import { applyRecords } from '../ledger';
import { undoImport } from '../statements';
import {
  dismissCloseNotice,
  findCloseNotice,
  undoCloses,
} from './close-notice';
import { closeEndedPeriods, recalculatePeriod } from './close-rules';
import { getCloseStatus } from './close-status';
import { pauseGoal, resumeGoal } from './goal-rules';

const EARLY_PAYOUT = '2027-03-02,Rides payout,400.00';
const LATE_PAYOUT = '2027-03-06,Rides payout,600.00';
const FUEL = '2027-03-03,Fuel,-350.00';

let builder, goalId;

function importRows(...rows) {
  const result = importText(builder, createBankCsv(...rows));
  openAppOn(builder, builder.today);
  return result;
}

const getNotice = () => findCloseNotice(builder.ledger, builder.today);

function resetLedger() {
  builder = createWeeklyBuilder();
  goalId = builder.addGoal(10_000_00);
}

beforeEach(resetLedger);

describe('a period that closed with 200 from part of its rows', () => {
  let importId;

  beforeEach(() => {
    openAppOn(builder, '2027-03-04');
    ({ importId } = importRows(EARLY_PAYOUT));
    openAppOn(builder, '2027-03-08');
    openAppOn(builder, '2027-03-10');
  });

  test('allocates the income of the next statement', () => {
    importRows(LATE_PAYOUT);

    expect(getSaved(builder, goalId)).toBe(500_00);
  });

  test('keeps to the spending in the statement of another account', () => {
    importRows(FUEL);

    expect(getSaved(builder, goalId)).toBe(50_00);
  });

  test('returns its allocation when the import is undone', () => {
    builder.commit(undoImport, importId);
    openAppOn(builder, builder.today);

    expect(getSaved(builder, goalId)).toBe(0);
  });

  test('runs again once', () => {
    importRows(LATE_PAYOUT);

    expect(closeEndedPeriods(builder.ledger, undefined, builder)).toEqual({});
  });

  test('does not run again if it was stored without the optional fields', () => {
    const closes = builder.ledger.periodCloses.map((close) =>
      omit(close, ['shares', 'earlierTotal', 'knownImports']),
    );
    builder.ledger = applyRecords(builder.ledger, closes);
    importRows(LATE_PAYOUT);

    expect(getSaved(builder, goalId)).toBe(200_00);
  });

  test('keeps its allocation when a later balance check reveals unlogged spending', () => {
    builder.commit(recordBalanceCheck, { statedCash: 50_00 });
    importRows('2027-03-03,Fuel,-1.00');

    expect(getSaved(builder, goalId)).toBe(200_00);
  });

  test('is not rolled back when the date of its rerun turns out to be wrong', () => {
    builder.commit(pauseGoal, goalId);
    openAppOn(builder, '2027-03-14');
    importRows(LATE_PAYOUT);
    openAppOn(builder, '2027-03-10');

    expect(getSaved(builder, goalId)).toBe(500_00);
  });

  test('does not keep a close after its withdrawal from running again', () => {
    addTransfer(builder, goalId, 'withdrawal', 5_00);
    builder.addIncome(100_00);
    openAppOn(builder, '2027-03-16');
    importRows('2027-03-03,Fuel,-1.00', '2027-03-12,Rides payout,900.00');

    expect(getSaved(builder, goalId)).toBe(200_00 - 5_00 + 500_00);
  });

  test('is included in the summary of the import', () => {
    const { summary } = importRows(LATE_PAYOUT);

    expect(summary).toMatchObject({ goalChange: 300_00, balanceAfter: 500_00 });
  });

  test('keeps the share that it first ran with', () => {
    builder.addGoal(10_000_00, { id: goalId, share: 10_00 });
    importRows(LATE_PAYOUT);

    expect(getSaved(builder, goalId)).toBe(500_00);
  });

  test('keeps its allocation when later spending has overdrawn the balance', () => {
    builder.addExpense(2000_00);
    importRows(LATE_PAYOUT);

    expect(getSaved(builder, goalId)).toBe(200_00);
  });

  test('does not overdraw the balance with money that a later close keeps', () => {
    builder.addIncome(400_00);
    openAppOn(builder, '2027-03-15');
    openAppOn(builder, '2027-03-16');
    builder.addExpense(950_00);
    importRows(LATE_PAYOUT, '2027-03-09,Fuel,-10.00');

    expect(getBalanceToday(builder)).toBe(0);
  });

  test('does not run again after a recalculation by hand', () => {
    builder.commit(recalculatePeriod, { date: START_DATE });
    importRows(LATE_PAYOUT);

    expect(getSaved(builder, goalId)).toBe(200_00);
  });

  test('does not run again after it was undone', () => {
    builder.commit(undoCloses, getNotice());
    importRows(LATE_PAYOUT);

    expect(getSaved(builder, goalId)).toBe(0);
  });

  test('waits for Recalculate once its money has been withdrawn', () => {
    addTransfer(builder, goalId, 'withdrawal', 150_00);
    importRows(FUEL);

    const { period, goals } = getSummaryAt(builder, START_DATE);
    expect(goals).toBe(200_00);
    expect(getCloseStatus(builder.ledger, period, builder.today)).toMatchObject(
      { isOutdated: true },
    );
  });

  test('is not written repeatedly once its money has been withdrawn', () => {
    addTransfer(builder, goalId, 'withdrawal', 150_00);
    importRows(FUEL);

    expect(closeEndedPeriods(builder.ledger, undefined, builder)).toEqual({});
  });

  test('is reported together with the closes of a second import on that day', () => {
    openAppOn(builder, '2027-03-16');
    importRows(LATE_PAYOUT);
    importRows('2027-03-14,Delivery payout,100.00');

    expect(getNotice().total).toBe(550_00);
  });

  describe('after its notice was dismissed', () => {
    beforeEach(() => builder.commit(dismissCloseNotice, getNotice()));

    test('is reported again with its new total', () => {
      importRows(LATE_PAYOUT);

      expect(getNotice().total).toBe(500_00);
    });

    test('is not reported again if its total is the same', () => {
      importRows('2027-03-03,Fuel,-20.00');

      expect(getNotice()).toBeNull();
    });

    test('is not reported again with a later close that the import changes', () => {
      openAppOn(builder, '2027-03-16');
      importRows('2027-03-09,Rides payout,100.00');

      expect(getNotice().total).toBe(50_00);
    });

    test('does not bring back the dismissed notice of a later close', () => {
      builder.addIncome(100_00);
      openAppOn(builder, '2027-03-15');
      builder.commit(dismissCloseNotice, getNotice());
      importRows(LATE_PAYOUT);
      builder.commit(dismissCloseNotice, getNotice());

      expect(getNotice()).toBeNull();
    });
  });
});

test('a close uses the real amount of a bill that posts after its period', () => {
  builder.addIncome(1000_00);
  builder.addBill(100_00, '2027-03-07', { name: 'Power', isAutopay: true });
  openAppOn(builder, '2027-03-10');
  importRows('2027-03-09,CITY POWER,-120.00');

  expect(getSaved(builder, goalId)).toBe(440_00);
});

test('a goal receives nothing from a statement for the periods of its pause', () => {
  builder.commit(pauseGoal, goalId);
  openAppOn(builder, '2027-03-10');
  builder.commit(resumeGoal, goalId);
  importRows(EARLY_PAYOUT);

  expect(getSaved(builder, goalId)).toBe(0);
});

describe('a close that is cut by a rent paid after the end of the statement', () => {
  beforeEach(() => {
    builder.addBill(900_00, '2027-04-01', { isAutopay: true });
    openAppOn(builder, '2027-04-03');
    importRows(EARLY_PAYOUT, LATE_PAYOUT);
  });

  test('leaves the balance at zero after a second statement on the same day', () => {
    importRows('2027-03-03,Fuel,-60.00');

    expect(getBalanceToday(builder)).toBe(0);
  });

  test('receives the rest when the income of those later days is imported', () => {
    importRows('2027-04-02,Rides payout,700.00');

    expect(getSummaryAt(builder, START_DATE).goals).toBe(500_00);
  });
});

test('allocations do not depend on how the rows are split into statements', () => {
  const DAY_COUNT = 28;
  const rowArbitrary = fc.record({
    dayIndex: fc.nat(DAY_COUNT - 1),
    amount: fc.integer({ min: -300, max: 600 }).filter(Boolean),
  });

  /** On each of the `importDays`, imports the new income and then the new spending. */
  function listAllocations(rows, importDays) {
    resetLedger();
    importDays.forEach((importDay, index) => {
      openAppOn(builder, addDays(START_DATE, importDay));
      const newRows = rows.filter(
        ({ dayIndex }) =>
          dayIndex < importDay && dayIndex >= (importDays[index - 1] ?? 0),
      );
      for (const sign of [1, -1]) {
        const lines = newRows
          .filter(({ amount }) => Math.sign(amount) === sign)
          .map(({ dayIndex, amount }) => {
            const cells = sign > 0 ? `Payout,,${amount}` : `Fuel,${-amount},`;
            return `${addDays(START_DATE, dayIndex)},${cells}`;
          });
        importText(builder, ['Date,Payee,Debit,Credit', ...lines].join('\n'));
        openAppOn(builder, builder.today);
      }
    });
    // This income lifts the limit of today's balance from every close.
    importRows(`${builder.today},Bonus,100000.00`);
    return builder.ledger.periodCloses.map(
      ({ allocations }) => allocations[0].amount,
    );
  }

  fc.assert(
    fc.property(
      fc.array(rowArbitrary, { maxLength: 40, size: 'max' }),
      fc.subarray([3, 7, 10, 16, 20, 25]),
      (randomRows, importDays) => {
        // A row on every day makes each statement span all of its days.
        const rows = [
          ...randomRows,
          ...Array.from({ length: DAY_COUNT }, (_, dayIndex) => ({
            dayIndex,
            amount: -1,
          })),
        ];
        expect(listAllocations(rows, [...importDays, DAY_COUNT])).toEqual(
          listAllocations(rows, [DAY_COUNT]),
        );
      },
    ),
    { numRuns: 25 },
  );
});
