import type { CalendarDate } from '../dates';
import type { Rule } from '../ledger/change';
import type { Cents } from '../money';
import { createTransactionDraft, type Transaction } from './transaction';

const EXTRA_INCOME_ID_PREFIX = 'extra-income:';

/** Extra income comes on top of the usual, so it replaces no estimate and no scheduled pay. */
export function isExtraIncome({ id }: Transaction): boolean {
  return id.startsWith(EXTRA_INCOME_ID_PREFIX);
}

/** Saves business income that the user plans to bring in by `date`, as expected income. */
export const planExtraIncome: Rule<{ amount: Cents; date: CalendarDate }> = (
  { settings },
  { amount, date },
  { now, createId },
) => ({
  put: [
    createTransactionDraft({
      id: EXTRA_INCOME_ID_PREFIX + createId(),
      kind: 'income',
      amount,
      date,
      tag: 'business',
      note: 'Extra income',
      isExpected: true,
      reserveRate: settings.reserveRate,
      postedAt: now,
    }),
  ],
});
