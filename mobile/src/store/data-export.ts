import { type DataExport, planRestore } from '@ebbwise/core';

import type { AppThunk } from './state';
import { writeRecords } from './write-records';

/** Reads storage, because the ledger omits record types that this version does not know. */
export function createDataExport(): AppThunk<DataExport> {
  return (_dispatch, getState, { storage }) => ({
    exportedOn: getState().today,
    records: storage.listRecords(),
  });
}

/** Replaces the ledger with `dataExport`. Rejects, with nothing changed, if the write fails. */
export function restoreDataExport(
  dataExport: DataExport,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, storage, enqueueWrite }) =>
    enqueueWrite(async () => {
      const records = planRestore(storage.listRecords(), dataExport, {
        today: getState().today,
        now: services.clock.now(),
      });
      await dispatch(writeRecords(records));
    });
}
