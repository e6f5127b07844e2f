import { createTransactionDraft } from '@ebbwise/core';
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
