import {
  addDays,
  addMonths,
  type CalendarDate,
  createGeneratedPayment,
  createTaxProfile,
  createTransactionDraft,
  type Draft,
  getDateInMonth,
  getDayOfMonth,
  getMonth,
  getQuarterAmounts,
  getQuarterDueDate,
  getYear,
  listOverdueOccurrences,
  listQuarterKeys,
  recordBalanceCheck,
  saveTaxPayment,
  saveTaxProfile,
  type TransactionFields,
} from '@ebbwise/core';
import { range } from 'es-toolkit/math';

import { LedgerBuilder } from './ledger-builder';
import type { Persona } from './personas';
import { addGoals } from './sample-goals';

export type SampleTransaction = Omit<TransactionFields, 'id' | 'postedAt'>;

function putDrafts(builder: LedgerBuilder, put: Draft[]): void {
  builder.commit(() => ({ put }), undefined);
}

function addBills(
  builder: LedgerBuilder,
  bills: Persona['bills'],
  yearCount: number,
): void {
  for (const { amount, dueInDays, ...overrides } of bills) {
    const nextDue = addDays(builder.today, dueInDays);
    const firstDue =
      overrides.recurrence === 'weekly'
        ? addDays(nextDue, -364 * yearCount)
        : getDateInMonth(
            addMonths(getMonth(nextDue), -12 * yearCount),
            getDayOfMonth(nextDue),
          );
    builder.addBill(amount, firstDue, overrides);
  }
  const payments = listOverdueOccurrences(builder.ledger, builder.today).map(
    (occurrence) =>
      createGeneratedPayment(occurrence, {
        date: occurrence.dueDate,
        postedAt: 0,
      }),
  );
  putDrafts(builder, payments);
}

/** Pays each past quarter's reserve on its due date, split with the state as the app suggests. */
function addTaxPayments(builder: LedgerBuilder, firstYear: number): void {
  const pastQuarters = range(firstYear, getYear(builder.today) + 1)
    .flatMap(listQuarterKeys)
    .filter((key) => getQuarterDueDate(key) < builder.today);
  for (const key of pastQuarters) {
    const { amountDue, safeHarborTopUp, stateDue } = getQuarterAmounts(
      builder.ledger,
      key,
      builder.today,
    );
    const unpaidReserve = amountDue - safeHarborTopUp;
    if (unpaidReserve === 0) continue;
    builder.commit(saveTaxPayment, {
      ...key,
      id: builder.createId(),
      date: getQuarterDueDate(key),
      federalAmount: unpaidReserve - stateDue,
      stateAmount: stateDue,
    });
  }
}

/** Builds the ledger of a persona who has used the app for `yearCount` years up to `today`. */
export function buildSample(
  persona: Persona,
  transactions: readonly SampleTransaction[],
  { today, yearCount }: { today: CalendarDate; yearCount: number },
): LedgerBuilder {
  const firstUseDate = addDays(today, -365 * yearCount);
  const builder = new LedgerBuilder(firstUseDate, persona.getSettings?.(today));
  builder.today = today;

  const { reserveRate } = builder.ledger.settings;
  putDrafts(
    builder,
    transactions.map((fields) =>
      createTransactionDraft({
        ...fields,
        id: builder.createId(),
        postedAt: 0,
        reserveRate,
      }),
    ),
  );
  addBills(builder, persona.bills, yearCount);
  if (persona.taxProfile) {
    builder.commit(saveTaxProfile, {
      ...createTaxProfile(getYear(firstUseDate)),
      ...persona.taxProfile,
      isIncomeComplete: true,
    });
  }
  addTaxPayments(builder, getYear(firstUseDate));
  addGoals(builder, persona.goals);
  builder.commit(recordBalanceCheck, {
    statedCash: persona.balance,
    areSavingsElsewhere: true,
  });
  return builder;
}
