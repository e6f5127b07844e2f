import { RecordStorage } from '../lib/storage';
import { resetSyncPosition } from '../lib/sync';
import type { Services } from '../ports';

/** Rebuilds damaged storage from what is readable. The next sync pulls the rest. */
export function recoverStorage({ keyValueStore }: Services): Promise<void> {
  return RecordStorage.salvage(keyValueStore, (deviceState, isComplete) => ({
    // The lock fails closed if its setting is lost.
    isAppLockEnabled: !isComplete,
    ...resetSyncPosition(deviceState),
  }));
}
