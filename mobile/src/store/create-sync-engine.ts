import { importPaidInvoices } from '@ebbwise/core';

import { SyncEngine } from '../lib/sync';
import { applyRule } from './apply-rule';
import { recordsWritten } from './ledger-slice';
import type { AppDispatch, AppState, Dependencies } from './state';
import { syncStatusReported } from './sync-slice';

/** `getStore` is a function because the store needs the engine before it exists itself. */
export function createSyncEngine(
  { services, storage, enqueueWrite }: Omit<Dependencies, 'syncEngine'>,
  getStore: () => { dispatch: AppDispatch; getState: () => AppState },
): SyncEngine {
  return new SyncEngine({
    ...services,
    storage,
    enqueueWrite,
    onRecordsWritten: (records) => getStore().dispatch(recordsWritten(records)),
    onStatusChange: (status) => getStore().dispatch(syncStatusReported(status)),
    invoiceImporter: {
      isEnabled: () => getStore().getState().ledger.settings.importInvoices,
      importInvoices: (invoices) =>
        getStore().dispatch(applyRule(importPaidInvoices, invoices)),
    },
  });
}
