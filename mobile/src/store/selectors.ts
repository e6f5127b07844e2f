import {
  type CalendarDate,
  findFutureDate,
  getBalance,
  getCurrentPeriod,
  type Ledger,
  listOverdueOccurrences,
  summarizeBills,
  summarizePeriod,
} from '@ebbwise/core';
import { createSelector } from '@reduxjs/toolkit';

import type { AppState } from './state';

export const selectLedger = (state: AppState) => state.ledger;
export const selectToday = (state: AppState) => state.today;
export const selectSettings = (state: AppState) => state.ledger.settings;
export const selectTransactions = (state: AppState) =>
  state.ledger.transactions;

/** Memoizes a core query until the ledger or the date changes. */
export function createLedgerSelector<Result>(
  query: (ledger: Ledger, today: CalendarDate) => Result,
): (state: AppState) => Result {
  return createSelector([selectLedger, selectToday], query);
}

export const selectBalance = createLedgerSelector(getBalance);
export const selectBillSummaries = createLedgerSelector(summarizeBills);
export const selectFutureDate = createLedgerSelector(findFutureDate);
export const selectOverdueOccurrences = createLedgerSelector(
  listOverdueOccurrences,
);

export const selectCurrentPeriodSummary = createLedgerSelector(
  (ledger, today) => summarizePeriod(ledger, getCurrentPeriod(ledger, today)),
);
