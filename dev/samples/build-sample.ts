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
  getQuarterDueDate,
  getQuarterRange,
  getYear,
  listOverdueOccurrences,
  listQuarterKeys,
  recordBalanceCheck,
  saveTaxProfile,
  sliceByDate,
  type TaxPayment,
  type TransactionFields,
} from '@ebbwise/core';
import { range, sumBy } from 'es-toolkit/math';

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

/** Pays each past quarter's reserve on its due date. */
function addTaxPayments(builder: LedgerBuilder, firstYear: number): void {
  const payments = range(firstYear, getYear(builder.today) + 1)
    .flatMap(listQuarterKeys)
    .map((key): Draft<TaxPayment> => ({
      ...key,
      type: 'taxPayment',
      id: builder.createId(),
      date: getQuarterDueDate(key),
      postedAt: 0,
      federalAmount: sumBy(
        sliceByDate(builder.ledger.transactions, getQuarterRange(key)),
        ({ reserveAmount }) => reserveAmount,
      ),
      stateAmount: 0,
    }));
  putDrafts(
    builder,
    payments.filter(
      ({ date, federalAmount }) => date < builder.today && federalAmount > 0,
    ),
  );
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
  addTaxPayments(builder, getYear(firstUseDate));
  addGoals(builder, persona.goals);
  if (persona.taxProfile) {
    builder.commit(saveTaxProfile, {
      ...createTaxProfile(getYear(firstUseDate)),
      ...persona.taxProfile,
      isIncomeComplete: true,
    });
  }
  builder.commit(recordBalanceCheck, {
    statedCash: persona.balance,
    areSavingsElsewhere: true,
  });
  return builder;
}
