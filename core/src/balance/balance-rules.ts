import { createGeneratedPayment } from '../bills/occurrence-rules';
import { listUnpaidOccurrences } from '../bills/occurrences';
import type { CalendarDate } from '../dates';
import type { Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import { type BalanceBreakdown, getBalance } from './balance';
import { BALANCE_CHECK_ID } from './balance-check';

interface BalanceCheckInput {
  statedCash: Cents;
  /** True if `statedCash` leaves out the money that is set aside. */
  areSavingsElsewhere?: boolean;
  /** Due occurrences whose payment `statedCash` already reflects. */
  paidOccurrenceIds?: readonly string[];
}

/** Returns the balance that `recordBalanceCheck` would produce. */
export function previewBalanceCheck(
  ledger: Ledger,
  { statedCash, areSavingsElsewhere }: BalanceCheckInput,
  today: CalendarDate,
): BalanceBreakdown {
  const current = getBalance(ledger, today);
  const savings = current.cash - current.balance;
  const cash = areSavingsElsewhere ? statedCash + savings : statedCash;
  return { ...current, cash, balance: cash - savings };
}

export const recordBalanceCheck: Rule<BalanceCheckInput> = (
  ledger,
  input,
  { today, now },
) => {
  const { areSavingsElsewhere = false, paidOccurrenceIds = [] } = input;
  const { cash } = previewBalanceCheck(ledger, input, today);
  const payments = listUnpaidOccurrences(ledger, today)
    .filter(({ id }) => paidOccurrenceIds.includes(id))
    .map((occurrence) =>
      createGeneratedPayment(occurrence, {
        date: occurrence.dueDate,
        postedAt: now,
      }),
    );
  return {
    put: [
      {
        type: 'balanceCheck',
        id: BALANCE_CHECK_ID,
        date: today,
        postedAt: now,
        cash,
        areSavingsElsewhere,
      },
      ...payments,
    ],
  };
};
