import { BackendError } from './backend-error';
import { INITIAL_SYNC_STATE, type SyncState } from './sync-state';

export type SyncFailure = 'unreachable' | 'accountFull' | 'refused' | 'storage';

export interface SyncProgress {
  completedCount: number;
  totalCount: number;
}

export interface SyncStatus extends Pick<
  SyncState,
  'suspension' | 'lastSyncedAt' | 'unreadableRecordIds' | 'malformedInvoiceIds'
> {
  /** Why the last attempt failed. It is retried without the user's help. */
  failure: SyncFailure | null;
  /** Set during a transfer that takes several requests. */
  progress: SyncProgress | null;
}

export function createSyncStatus({
  suspension,
  lastSyncedAt,
  unreadableRecordIds,
  malformedInvoiceIds,
} = INITIAL_SYNC_STATE): SyncStatus {
  return {
    suspension,
    lastSyncedAt,
    unreadableRecordIds,
    malformedInvoiceIds,
    failure: null,
    progress: null,
  };
}

export function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof BackendError)) return 'storage';
  if (error.code === 'account_full') return 'accountFull';
  return error.code === 'request_too_large' || error.code === 'invalid_request'
    ? 'refused'
    : 'unreachable';
}
