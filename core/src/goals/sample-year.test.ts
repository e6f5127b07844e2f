import { generateYear } from '../../../dev/samples/generate-transactions';
import { LedgerBuilder } from '../../../dev/samples/ledger-builder';
import { designer, driver, employee } from '../../../dev/samples/personas';
import { createRandom } from '../../../dev/samples/random';
import {
  getBalanceToday,
  getSaved,
  openAppOn,
} from '../../../test/support/goal-ledgers';
import { recordBalanceCheck } from '../balance';
import { addDays, listDates } from '../dates';

const YEAR = { start: '2026-01-07', end: '2027-01-07' };

/** Replays the persona's year, and returns the balance after each close that moved money. */
function listBalancesAfterCloses(persona, openIntervalDays) {
  const transactions = generateYear(persona, YEAR.end, createRandom(1));
  const builder = new LedgerBuilder(
    YEAR.start,
    persona.getSettings?.(YEAR.end),
  );
  builder.commit(recordBalanceCheck, { statedCash: 0 });
  for (const { amount, dueInDays, ...fields } of persona.bills) {
    builder.addBill(amount, addDays(YEAR.start, dueInDays), {
      ...fields,
      isAutopay: true,
    });
  }
  const goalId = builder.addGoal(1_000_000_00, { share: 50_00 });

  return listDates(YEAR).flatMap((today, dayIndex) => {
    builder.today = today;
    for (const fields of transactions.filter(({ date }) => date === today)) {
      builder.addExpense(fields.amount, fields);
    }
    if (dayIndex % openIntervalDays !== 0) return [];
    const previousSaved = getSaved(builder, goalId);
    openAppOn(builder, today);
    return getSaved(builder, goalId) > previousSaved
      ? getBalanceToday(builder)
      : [];
  });
}

describe.each(Object.entries({ designer, driver, employee }))(
  'a year of the %s with a goal at half of each leftover',
  (_, persona) => {
    test.each([1, 45])(
      'no automatic close takes the balance below zero when closes run every %i days',
      (openIntervalDays) => {
        const balances = listBalancesAfterCloses(persona, openIntervalDays);

        expect(balances).not.toEqual([]);
        expect(Math.min(...balances)).toBeGreaterThanOrEqual(0);
      },
    );
  },
);
