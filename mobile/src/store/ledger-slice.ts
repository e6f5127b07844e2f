import {
  applyRecords,
  createLedger,
  type Ledger,
  type StoredRecord,
} from '@ebbwise/core';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

export const recordsWritten = createAction<readonly StoredRecord[]>(
  'ledger/recordsWritten',
);

export const ledgerCleared = createAction('ledger/cleared');

/** Not built with createSlice: Immer would walk and freeze every record. */
export function ledgerReducer(
  ledger = createLedger(),
  action: UnknownAction,
): Ledger {
  if (ledgerCleared.match(action)) return createLedger();
  return recordsWritten.match(action)
    ? applyRecords(ledger, action.payload)
    : ledger;
}
