import { createPaySchedule, createTransactionDraft } from '@ebbwise/core';
import { range } from 'es-toolkit/math';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const RENT_BILL = {
  id: 'rent',
  name: 'Rent',
  amount: 1500_00,
  nextDue: '2026-03-03',
  dueDay: 3,
  recurrence: 'monthly',
  tag: 'personal',
  categoryId: null,
  isActive: true,
  isAutopay: false,
};

export const FUND_GOAL = {
  id: 'fund',
  name: 'Emergency fund',
  target: 1000_00,
  share: 50_00,
  deadline: null,
  isActive: true,
  startingAmount: 0,
  isStartingAmountInBalance: true,
};

/** Periods from Monday to Sunday, and no tax reserve. */
export const WEEKLY_PAY_SETTINGS = {
  reserveRate: 0,
  payMode: 'schedule',
  paySchedule: createPaySchedule('weekly', '2026-03-02'),
};

/** A rule that adds `count` expenses in one change. */
export function addExpenses(_ledger, count, { today, now, createId }) {
  return {
    put: range(count).map(() =>
      createTransactionDraft({
        id: createId(),
        kind: 'expense',
        tag: 'personal',
        amount: 5_00,
        date: today,
        postedAt: now,
      }),
    ),
  };
}
