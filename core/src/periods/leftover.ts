import { sumBy } from 'es-toolkit/math';

import { listOccurrences, type Occurrence } from '../bills/occurrences';
import { sliceByDate } from '../collections';
import { getGoalAmount } from '../goals/goal-movements';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import {
  isReceivedIncome,
  sumReserves,
  sumSpending,
  type Transaction,
} from '../transactions/transaction';
import type { PayPeriod } from './periods';

export interface PeriodSummary {
  period: PayPeriod;
  /** Received and expected. Only received income is in the totals. */
  incomes: Transaction[];
  occurrences: Occurrence[];
  /** Expenses that pay no bill. They are not part of the leftover formula. */
  otherExpenses: Transaction[];
  income: Cents;
  bills: Cents;
  reserve: Cents;
  /** What the closes that begin in the period allocated. */
  goals: Cents;
  leftover: Cents;
  /** Omits what goals paid for, which an earlier leftover has already counted. */
  otherSpending: Cents;
  leftoverAfterSpending: Cents;
}

/** A caller that summarizes many periods can list their `occurrences` in one pass. */
export function summarizePeriod(
  ledger: Ledger,
  period: PayPeriod,
  occurrences = listOccurrences(ledger, period),
): PeriodSummary {
  const transactions = sliceByDate(ledger.transactions, period);
  const incomes = transactions.filter(({ kind }) => kind === 'income');
  const receivedIncomes = incomes.filter(isReceivedIncome);
  const otherExpenses = transactions.filter(
    ({ kind, billLink }) => kind === 'expense' && !billLink,
  );

  const income = sumAmounts(receivedIncomes);
  const bills = sumAmounts(
    occurrences.filter(({ status }) => status !== 'skipped'),
  );
  const reserve = sumReserves(receivedIncomes);
  const sumGoalAmounts = (records: readonly { id: string }[]) =>
    sumBy(records, (record) => getGoalAmount(ledger, record));
  const goals = sumGoalAmounts(sliceByDate(ledger.periodCloses, period));
  const leftover = income - bills - reserve - goals;
  const otherSpending =
    sumSpending(otherExpenses) - sumGoalAmounts(otherExpenses);

  return {
    period,
    incomes,
    occurrences,
    otherExpenses,
    income,
    bills,
    reserve,
    goals,
    leftover,
    otherSpending,
    leftoverAfterSpending: leftover - otherSpending,
  };
}
