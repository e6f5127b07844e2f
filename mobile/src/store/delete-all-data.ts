import { ledgerCleared } from './ledger-slice';
import type { AppThunk } from './state';

/** Erases storage and temporary files. The empty ledger returns the app to onboarding. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, storage, enqueueWrite }) =>
    enqueueWrite(async () => {
      services.files.removeTemporaryFiles();
      await storage.clear();
      dispatch(ledgerCleared());
    });
}
