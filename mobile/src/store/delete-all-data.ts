import { ledgerCleared } from './ledger-slice';
import type { AppThunk } from './state';

/**
 * Erases storage and temporary files at once, and the account at the next sync
 * that reaches the server. The empty ledger returns the app to onboarding.
 */
export function deleteAllData(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, storage, syncEngine }) =>
    syncEngine.account.queueErasure(async () => {
      services.files.removeTemporaryFiles();
      await storage.clear();
      dispatch(ledgerCleared());
    });
}
