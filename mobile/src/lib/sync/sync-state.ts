import type { Checkpoint, Cursor } from '@ebbwise/contracts';
import type { Timestamp } from '@ebbwise/core';

import type { DeviceState } from '../storage';

/** Bounds each list of skipped ids, because every sync commit stores both. */
export const MAX_REPORTED_IDS = 1000;

/** How far this device has synced. It is valid only for the token that reached it. */
export interface SyncPosition {
  tokenFingerprint: string;
  cursor: Cursor;
  checkpoint: Checkpoint;
}

/** Why syncing has stopped until the user acts. */
export type Suspension = 'disconnected' | 'needsKey' | 'erased' | 'off';

/** Stored with the ledger, in the same commits as the records that it describes. */
export interface SyncState {
  /** Of the recovery key that this ledger was last merged with. */
  keyFingerprint: string | null;
  position: SyncPosition | null;
  suspension: Suspension | null;
  lastSyncedAt: Timestamp | null;
  /** The server's ids of records that failed to decrypt. */
  unreadableRecordIds: string[];
  malformedInvoiceIds: string[];
}

export const INITIAL_SYNC_STATE: SyncState = {
  keyFingerprint: null,
  position: null,
  suspension: null,
  lastSyncedAt: null,
  unreadableRecordIds: [],
  malformedInvoiceIds: [],
};

export function readSyncState({ sync }: DeviceState): SyncState {
  return (sync as SyncState | undefined) ?? INITIAL_SYNC_STATE;
}

/** Without a position, the next sync pulls every record. */
export function resetSyncPosition(deviceState: DeviceState): DeviceState {
  return {
    ...deviceState,
    sync: { ...readSyncState(deviceState), position: null },
  };
}
