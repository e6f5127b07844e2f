import { importPaidInvoices } from '@ebbwise/core';

import { SyncEngine } from '../lib/sync';
import { applyRule } from './apply-rule';
import type { AppDispatch, AppState, Dependencies } from './state';
import { syncStatusReported } from './sync-slice';
import { writeRecords } from './write-records';

/** `getStore` is a function because the store needs the engine before it exists itself. */
export function createSyncEngine(
  { services, storage, enqueueWrite }: Omit<Dependencies, 'syncEngine'>,
  getStore: () => { dispatch: AppDispatch; getState: () => AppState },
): SyncEngine {
  return new SyncEngine({
    ...services,
    storage,
    enqueueWrite,
    writeRecords: (records, options) =>
      getStore().dispatch(writeRecords(records, options)),
    onStatusChange: (status) => getStore().dispatch(syncStatusReported(status)),
    invoiceImporter: {
      isEnabled: () => getStore().getState().ledger.settings.importInvoices,
      importInvoices: (invoices) =>
        getStore().dispatch(applyRule(importPaidInvoices, invoices)),
    },
  });
}
