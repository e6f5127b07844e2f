import { createGeneratedPayment } from '../bills/occurrence-rules';
import type { CalendarDate } from '../dates';
import type { Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import { sumReserves } from '../transactions/transaction';
import { toReceivedIncome } from '../transactions/transaction-rules';
import { type BalanceBreakdown, getBalance } from './balance';
import { BALANCE_CHECK_ID } from './balance-check';
import { sumSpentSavings } from './check-cash';
import { listUnconfirmedItems } from './unconfirmed-items';

interface BalanceCheckInput {
  statedCash: Cents;
  /** True if `statedCash` leaves out the money that is set aside. */
  areSavingsElsewhere?: boolean;
  /** Expected incomes and usual pay that `statedCash` already includes. */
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

/** Returns the items that `input` names, and the totals before any pending payment. */
function resolveInput(
  ledger: Ledger,
  input: BalanceCheckInput,
  today: CalendarDate,
) {
  const items = listUnconfirmedItems(ledger, today);
  const receivedIncomes = filterByIds(
    items.dueIncomes,
    input.receivedIncomeIds,
  );
  const receivedPay = filterByIds(items.unloggedPay, input.receivedIncomeIds);
  const { goalSavings, ...current } = getBalance(ledger, today);
  const reserveHeld =
    current.reserveHeld + sumReserves([...receivedIncomes, ...receivedPay]);
  return {
    receivedIncomes,
    receivedPay,
    isPayPending: items.unloggedPay.some(
      (pay) => pay.date === today && !receivedPay.includes(pay),
    ),
    paidOccurrences: filterByIds(items.dueOccurrences, input.paidOccurrenceIds),
    pendingPayments: filterByIds(
      items.autopaidOccurrences,
      input.pendingOccurrenceIds,
    ).flatMap(({ payments }) => payments),
    cash:
      input.statedCash +
      (input.areSavingsElsewhere ? reserveHeld + goalSavings : 0),
    reserveHeld,
    goalSavings,
  };
}

/** Returns the balance that `recordBalanceCheck` would produce. */
export function previewBalanceCheck(
  ledger: Ledger,
  input: BalanceCheckInput,
  today: CalendarDate,
): BalanceBreakdown {
  const resolved = resolveInput(ledger, input, today);
  const { reserveHeld, goalSavings } = resolved;
  const cash = resolved.cash - sumAmounts(resolved.pendingPayments);
  return {
    cash,
    reserveHeld,
    goalSavings,
    balance: cash - reserveHeld - goalSavings,
  };
}

export const recordBalanceCheck: Rule<BalanceCheckInput> = (
  ledger,
  input,
  context,
) => {
  const { today, now } = context;
  const resolved = resolveInput(ledger, input, today);
  const timing = { date: today, postedAt: now };
  return {
    put: [
      {
        type: 'balanceCheck',
        id: BALANCE_CHECK_ID,
        ...timing,
        cash: resolved.cash,
        areSavingsElsewhere: input.areSavingsElsewhere ?? false,
        pendingPayDate: resolved.isPayPending ? today : null,
        spentSavings: { date: today, amount: sumSpentSavings(ledger, timing) },
      },
      ...resolved.receivedIncomes.map((income) =>
        toReceivedIncome(income, context),
      ),
      ...resolved.receivedPay.map((pay) => ({ ...pay, postedAt: now })),
      ...resolved.paidOccurrences.map((occurrence) =>
        createGeneratedPayment(occurrence, {
          date: occurrence.dueDate,
          postedAt: now,
        }),
      ),
      // Posted after the check, so that they lower its cash.
      ...resolved.pendingPayments.map((payment) => ({
        ...payment,
        date: today,
        postedAt: now + 1,
      })),
    ],
  };
};
