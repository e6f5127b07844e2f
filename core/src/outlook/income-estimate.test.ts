import { range, sum } from 'es-toolkit/math';

import {
  addPastIncomes,
  createBuilder,
  getDateIn,
  TODAY,
} from '../../../test/support/outlook-ledgers';
import { createPaySchedule } from '../periods';
import { estimateIncome } from './income-estimate';

const getEstimate = ({ ledger }) => estimateIncome(ledger, TODAY, 30);

/** Returns [days from today, amount] for each day with estimated income. */
const listPayments = (builder) =>
  [...getEstimate(builder).amounts.entries()].filter(
    ([, amount]) => amount > 0,
  );

function createEarner(amount, ages, settings) {
  const builder = createBuilder(0, settings);
  addPastIncomes(builder, amount, ages);
  return builder;
}

const BIWEEKLY_AGES = [46, 32, 18, 4];

/** Gaps of 5, 10 and 20 days in rotation, for most of a year. */
const IRREGULAR_AGES = range(0, 350, 35).flatMap((age) => [
  age + 1,
  age + 6,
  age + 16,
]);

test('estimates nothing with under 28 days of history', () => {
  expect(getEstimate(createEarner(500_00, [22, 15, 8, 1]))).toBeNull();
});

test('estimates nothing from two incomes', () => {
  expect(getEstimate(createEarner(500_00, [60, 30]))).toBeNull();
});

test('does not estimate pay that the schedule states', () => {
  const builder = createEarner(2000_00, BIWEEKLY_AGES, {
    payMode: 'schedule',
    paySchedule: createPaySchedule('biweekly', getDateIn(10)),
    usualPay: { amount: 2000_00, tag: 'personal' },
  });

  expect(getEstimate(builder)).toBeNull();
});

describe('regular income', () => {
  test('counts in full at each usual gap', () => {
    expect(listPayments(createEarner(2000_00, BIWEEKLY_AGES))).toEqual([
      [10, 2000_00],
      [24, 2000_00],
    ]);
  });

  test('is net of the reserve', () => {
    const builder = createBuilder(0);
    for (const age of BIWEEKLY_AGES) {
      builder.addIncome(2000_00, { date: getDateIn(-age) });
    }

    expect(listPayments(builder)[0]).toEqual([10, 1500_00]);
  });

  test('stops counting in full once it is late', () => {
    const builder = createEarner(2000_00, [57, 43, 29, 15]);

    expect(getEstimate(builder).method).toBe('minimum');
  });

  test('an expected payment replaces only the nearest estimate', () => {
    const builder = createEarner(2000_00, BIWEEKLY_AGES);
    builder.addIncome(5000_00, { date: getDateIn(12), tag: 'personal' });

    expect(listPayments(builder)).toEqual([[24, 2000_00]]);
  });
});

describe('irregular income with little history', () => {
  test('counts the smallest recent amount at the longest gap', () => {
    const builder = createEarner(900_00, [40, 35, 2]);
    addPastIncomes(builder, 300_00, [15]);

    expect(listPayments(builder)).toEqual([[18, 300_00]]);
  });

  test('a wait longer than every gap is counted again from today', () => {
    expect(listPayments(createEarner(900_00, [45, 40, 25]))).toEqual([
      [25, 900_00],
    ]);
  });
});

describe('irregular income with a year of history', () => {
  test('counts less than the average of 2.6 payments in 30 days', () => {
    const { method, amounts } = getEstimate(
      createEarner(1000_00, IRREGULAR_AGES),
    );

    expect([method, sum(amounts)]).toEqual(['reliable', 2000_00]);
  });

  test('counts nothing during a long dry spell', () => {
    const ages = IRREGULAR_AGES.filter((age) => age > 120);

    expect(listPayments(createEarner(1000_00, ages))).toEqual([]);
  });

  test('an expected payment is deducted from the estimate', () => {
    const builder = createEarner(1000_00, IRREGULAR_AGES);
    builder.addIncome(1200_00, { date: getDateIn(5), tag: 'personal' });

    expect(sum(getEstimate(builder).amounts)).toBe(800_00);
  });
});
