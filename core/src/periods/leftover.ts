import { sumBy } from 'es-toolkit/math';

import { listOccurrences, type Occurrence } from '../bills/occurrences';
import { sliceByDate } from '../collections';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import {
  isReceivedIncome,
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
  leftover: Cents;
  otherSpending: Cents;
  leftoverAfterSpending: Cents;
}

export function summarizePeriod(
  ledger: Ledger,
  period: PayPeriod,
): PeriodSummary {
  const transactions = sliceByDate(ledger.transactions, period);
  const incomes = transactions.filter(({ kind }) => kind === 'income');
  const receivedIncomes = incomes.filter(isReceivedIncome);
  const otherExpenses = transactions.filter(
    ({ kind, billLink }) => kind === 'expense' && !billLink,
  );
  const occurrences = listOccurrences(ledger, period);

  const income = sumAmounts(receivedIncomes);
  const bills = sumAmounts(
    occurrences.filter(({ status }) => status !== 'skipped'),
  );
  const reserve = sumBy(receivedIncomes, ({ reserveAmount }) => reserveAmount);
  const leftover = income - bills - reserve;
  const otherSpending = sumSpending(otherExpenses);

  return {
    period,
    incomes,
    occurrences,
    otherExpenses,
    income,
    bills,
    reserve,
    leftover,
    otherSpending,
    leftoverAfterSpending: leftover - otherSpending,
  };
}
