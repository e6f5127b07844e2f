import {
  applyRecordsInBatches,
  precomputeIndexes,
  type StoredRecord,
} from '@ebbwise/core';
import { noop } from 'es-toolkit/function';

import { runInSlices } from '../lib/run-in-slices';
import type { WriteOptions } from '../lib/storage';
import { ledgerReplaced } from './ledger-slice';
import type { AppThunk } from './state';

/** Enough records to touch every month of a ten-year ledger. */
const MIN_BULK_RECORD_COUNT = 120;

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
    if (records.length >= MIN_BULK_RECORD_COUNT) {
      // A query that throws must not fail the write. The screen that runs it reports it.
      await runInSlices(precomputeIndexes(ledger, getState().today)).catch(
        noop,
      );
    }
    await storage.write(records, options);
    dispatch(ledgerReplaced(ledger));
  };
}
