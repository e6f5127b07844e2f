import {
  addDays,
  createPaySchedule,
  projectOutlook,
  recordBalanceCheck,
} from '@ebbwise/core';
import fc from 'fast-check';

import { LedgerBuilder } from '../../dev/samples/ledger-builder';

export const TODAY = '2027-01-07';

export const getDateIn = (dayCount) => addDays(TODAY, dayCount);

/** Back-dated personal transactions added later leave the balance at `statedCash`. */
export function createBuilder(statedCash, settings = {}) {
  const builder = new LedgerBuilder(TODAY, settings);
  builder.commit(recordBalanceCheck, { statedCash });
  return builder;
}

export function addPastIncomes(builder, amount, ages) {
  for (const age of ages) {
    builder.addIncome(amount, { date: getDateIn(-age), tag: 'personal' });
  }
}

export function addPastExpenses(builder, amount, ages) {
  for (const age of ages) builder.addExpense(amount, { date: getDateIn(-age) });
}

export const getOutlook = ({ ledger, today }) => projectOutlook(ledger, today);

const createEntriesArbitrary = (offsets, maxAmount, maxLength) =>
  fc.array(
    fc.record({
      date: fc.noBias(fc.integer(offsets)).map(getDateIn),
      amount: fc.integer({ min: 1, max: maxAmount }),
      tag: fc.constantFrom('business', 'personal'),
    }),
    { maxLength, size: 'max' },
  );

const SCHEDULE_SETTINGS = {
  payMode: 'schedule',
  paySchedule: createPaySchedule('biweekly', getDateIn(9)),
  usualPay: { amount: 1500_00, tag: 'personal' },
};

/** Builders whose ledgers mix history, bills and expected income. Many have an alert. */
export const builderArbitrary = fc
  .record({
    balance: fc.integer({ min: -200_00, max: 2000_00 }),
    reserveRate: fc.integer({ min: 0, max: 60_00 }),
    paySettings: fc.constantFrom({}, SCHEDULE_SETTINGS),
    incomes: createEntriesArbitrary({ min: -200, max: 40 }, 3000_00, 30),
    expenses: createEntriesArbitrary({ min: -90, max: 20 }, 200_00, 20),
    bills: createEntriesArbitrary({ min: -5, max: 25 }, 900_00, 5),
  })
  .map(({ balance, reserveRate, paySettings, incomes, expenses, bills }) => {
    const builder = new LedgerBuilder(TODAY, { reserveRate, ...paySettings });
    for (const { amount, ...fields } of incomes)
      builder.addIncome(amount, fields);
    for (const { amount, date } of expenses)
      builder.addExpense(amount, { date });
    for (const { amount, date } of bills) builder.addBill(amount, date);
    builder.commit(recordBalanceCheck, {
      statedCash: balance,
      areSavingsElsewhere: true,
    });
    return builder;
  });
