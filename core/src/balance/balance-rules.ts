import { createGeneratedPayment } from '../bills/occurrence-rules';
import type { CalendarDate } from '../dates';
import type { Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import { sumReserves } from '../transactions/transaction';
import { type BalanceBreakdown, getBalance } from './balance';
import { BALANCE_CHECK_ID } from './balance-check';
import { listUnconfirmedItems } from './unconfirmed-items';

interface BalanceCheckInput {
  statedCash: Cents;
  /** True if `statedCash` leaves out the money that is set aside. */
  areSavingsElsewhere?: boolean;
  /** Due incomes that `statedCash` already includes. */
  receivedIncomeIds?: readonly string[];
  /** Due occurrences whose payment `statedCash` already reflects. */
  paidOccurrenceIds?: readonly string[];
  /** Autopaid occurrences whose payment `statedCash` does not reflect yet. */
  pendingOccurrenceIds?: readonly string[];
}

function filterByIds<Item extends { id: string }>(
  items: readonly Item[],
  ids: readonly string[] = [],
): Item[] {
  return items.filter(({ id }) => ids.includes(id));
}

/** Returns the unconfirmed items that `input` names. */
function findAnsweredItems(
  ledger: Ledger,
  input: BalanceCheckInput,
  today: CalendarDate,
) {
  const items = listUnconfirmedItems(ledger, today);
  return {
    receivedIncomes: filterByIds(items.dueIncomes, input.receivedIncomeIds),
    paidOccurrences: filterByIds(items.dueOccurrences, input.paidOccurrenceIds),
    pendingPayments: filterByIds(
      items.autopaidOccurrences,
      input.pendingOccurrenceIds,
    ).flatMap(({ payments }) => payments),
  };
}

/** Returns the balance that `recordBalanceCheck` would produce. */
export function previewBalanceCheck(
  ledger: Ledger,
  input: BalanceCheckInput,
  today: CalendarDate,
): BalanceBreakdown {
  const { receivedIncomes, pendingPayments } = findAnsweredItems(
    ledger,
    input,
    today,
  );
  const current = getBalance(ledger, today);
  const reserveHeld = current.reserveHeld + sumReserves(receivedIncomes);
  const savings = reserveHeld + current.goalSavings;
  const cash =
    input.statedCash +
    (input.areSavingsElsewhere ? savings : 0) -
    sumAmounts(pendingPayments);
  return { ...current, cash, reserveHeld, balance: cash - savings };
}

export const recordBalanceCheck: Rule<BalanceCheckInput> = (
  ledger,
  input,
  { today, now },
) => {
  const { receivedIncomes, paidOccurrences, pendingPayments } =
    findAnsweredItems(ledger, input, today);
  const { cash } = previewBalanceCheck(ledger, input, today);
  return {
    put: [
      {
        type: 'balanceCheck',
        id: BALANCE_CHECK_ID,
        date: today,
        postedAt: now,
        cash: cash + sumAmounts(pendingPayments),
        areSavingsElsewhere: input.areSavingsElsewhere ?? false,
      },
      ...receivedIncomes.map((income) => ({
        ...income,
        isExpected: false,
        postedAt: now,
      })),
      ...paidOccurrences.map((occurrence) =>
        createGeneratedPayment(occurrence, {
          date: occurrence.dueDate,
          postedAt: now,
        }),
      ),
      // Posted after the check, so that they lower its cash.
      ...pendingPayments.map((payment) => ({
        ...payment,
        date: today,
        postedAt: now + 1,
      })),
    ],
  };
};
