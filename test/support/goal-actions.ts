import {
  addDays,
  closePeriod,
  createPaySchedule,
  deleteTransaction,
  recalculatePeriod,
  undoImport,
  updateSettings,
} from '@ebbwise/core';
import fc from 'fast-check';

import { LedgerBuilder } from '../../dev/samples/ledger-builder';
import { addTransfer, openAppOn, START_DATE } from './goal-ledgers';
import { createBankCsv, importText } from './statements';

const pickItem = (items, index) => items[index % items.length];

const ACTIONS = {
  advanceDate: (builder, { dayCount }) => {
    builder.today = addDays(builder.today, dayCount);
  },
  addIncome: (builder, { amount }) => builder.addIncome(amount * 3),
  backdateIncome: (builder, { amount, date }) =>
    builder.addIncome(amount, { date }),
  redateTransaction: (builder, { transaction, date }) =>
    transaction &&
    builder.addExpense(transaction.amount, { ...transaction, date }),
  deleteTransaction: (builder, { transaction }) =>
    transaction && builder.commit(deleteTransaction, transaction.id),
  addExpense: (builder, { amount, date }) =>
    builder.addExpense(amount, { date }),
  addBill: (builder, { amount, dayCount }) =>
    builder.addBill(amount, addDays(builder.today, dayCount), {
      isAutopay: dayCount % 2 === 0,
    }),
  importStatement: (builder, { amount, date }) =>
    importText(
      builder,
      createBankCsv(
        `${date},Payout,${(amount / 100).toFixed(2)}`,
        `${builder.today},Fuel,-41.37`,
      ),
    ),
  undoImport: (builder, { index }) =>
    builder.commit(
      undoImport,
      pickItem(builder.ledger.statementImports, index)?.id,
    ),
  spendFromGoal: (builder, { amount, goalId }) =>
    builder.addExpense(amount, { goalId }),
  deposit: (builder, { amount, goalId }) =>
    addTransfer(builder, goalId, 'deposit', amount),
  withdraw: (builder, { amount, goalId }) =>
    addTransfer(builder, goalId, 'withdrawal', amount),
  selectManualMode: (builder) =>
    builder.commit(updateSettings, { payMode: 'manual' }),
  selectSchedule: (builder, { frequency, date }) =>
    builder.commit(updateSettings, {
      payMode: 'schedule',
      paySchedule: createPaySchedule(frequency, date),
    }),
  closeEarly: (builder) => builder.commit(closePeriod, { date: builder.today }),
  recalculate: (builder, { date }) =>
    builder.commit(recalculatePeriod, { date }),
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    { arbitrary: fc.constantFrom('advanceDate', 'addIncome'), weight: 1 },
    { arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 2 },
  ),
  amount: fc.integer({ min: 1, max: 600_00 }),
  dayCount: fc.nat(20),
  index: fc.nat(50),
  frequency: fc.constantFrom('weekly', 'biweekly', 'semimonthly', 'monthly'),
});

export const scenarioArbitrary = fc.record({
  goals: fc.array(
    fc.record({
      target: fc.integer({ min: 1, max: 4000_00 }),
      share: fc.nat(33_33),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  steps: fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
});

/** Applies each step, followed by the automatic rules as in the app. */
export function runScenario({ goals, steps }) {
  const builder = new LedgerBuilder(START_DATE);
  const goalIds = goals.map(({ target, share }) =>
    builder.addGoal(target, { share }),
  );
  for (const step of steps) {
    ACTIONS[step.action](builder, {
      ...step,
      date: addDays(builder.today, -step.dayCount),
      goalId: pickItem(goalIds, step.index),
      transaction: pickItem(builder.ledger.transactions, step.index),
    });
    openAppOn(builder, builder.today);
  }
  return builder;
}
