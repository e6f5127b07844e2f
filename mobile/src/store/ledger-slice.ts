import { createLedger, type Ledger } from '@ebbwise/core';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

export const ledgerReplaced = createAction<Ledger>('ledger/replaced');

export const ledgerCleared = createAction('ledger/cleared');

/** Not built with createSlice: Immer would walk and freeze every record. */
export function ledgerReducer(
  ledger = createLedger(),
  action: UnknownAction,
): Ledger {
  if (ledgerCleared.match(action)) return createLedger();
  return ledgerReplaced.match(action) ? action.payload : ledger;
}
