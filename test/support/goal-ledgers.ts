import {
  AUTOMATIC_RULES,
  createPaySchedule,
  findGoalState,
  getBalance,
  getPeriodAt,
  summarizePeriod,
  transferGoalMoney,
} from '@ebbwise/core';

import { LedgerBuilder } from '../../dev/samples/ledger-builder';

/** A Monday. */
export const START_DATE = '2027-03-01';

/** Weekly periods from Monday to Sunday, and no tax reserve. */
export function createWeeklyBuilder() {
  return new LedgerBuilder(START_DATE, {
    reserveRate: 0,
    payMode: 'schedule',
    paySchedule: createPaySchedule('weekly', START_DATE),
  });
}

export function createManualBuilder() {
  return new LedgerBuilder(START_DATE, { reserveRate: 0 });
}

/** Runs what the app runs by itself when it opens on `date`. */
export function openAppOn(builder, date) {
  builder.today = date;
  for (const rule of AUTOMATIC_RULES) builder.commit(rule, undefined);
}

export function addTransfer(builder, goalId, kind, amount) {
  const id = builder.createId();
  builder.commit(transferGoalMoney, { id, goalId, kind, amount });
}

export const getState = ({ ledger }, id) => findGoalState(ledger, id);

export const getSaved = (builder, id) => getState(builder, id).saved;

export const getBalanceToday = ({ ledger, today }) =>
  getBalance(ledger, today).balance;

export const getSummaryAt = ({ ledger, today }, date) =>
  summarizePeriod(ledger, getPeriodAt(ledger, date, today));
