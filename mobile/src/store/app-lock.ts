import type { RecordStorage } from '../lib/storage';
import { appLockSlice } from './app-lock-slice';
import type { AppState, AppThunk } from './state';

export const selectIsAppLockEnabled = (state: AppState) =>
  state.isAppLockEnabled;

export function readAppLockSetting(storage: RecordStorage): boolean {
  return storage.getDeviceState().isAppLockEnabled === true;
}

/** The setting is device state, because each phone has its own passcode. */
export function setAppLockEnabled(
  isAppLockEnabled: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await storage.write([], { deviceState: { isAppLockEnabled } });
    dispatch(appLockSlice.actions.appLockChanged(isAppLockEnabled));
  };
}
