import { applyRecordsInBatches, type StoredRecord } from '@ebbwise/core';

import { runInSlices } from '../lib/run-in-slices';
import type { WriteOptions } from '../lib/storage';
import { ledgerReplaced } from './ledger-slice';
import type { AppThunk } from './state';

/**
 * Stores `records`, and only then updates the state. Rejects, with nothing
 * changed, if the write fails. Dispatch it from a task of `enqueueWrite`.
 */
export function writeRecords(
  records: readonly StoredRecord[],
  options?: WriteOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const isStored = (id: string) => storage.getRecord(id) !== undefined;
    const ledger = await runInSlices(
      applyRecordsInBatches(getState().ledger, records, isStored),
    );
    await storage.write(records, options);
    dispatch(ledgerReplaced(ledger));
  };
}
