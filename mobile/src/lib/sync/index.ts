export * from './account-access';
export * from './backend-error';
export {
  formatRecoveryKey,
  type RecoveryKey,
  recoveryKeyInputSchema,
} from './recovery-key';
export { SyncScheduler } from './scheduler';
export { MAX_NAME_LENGTH, type Session } from './session';
export { SyncEngine } from './sync-engine';
export { MAX_REPORTED_IDS, resetSyncPosition } from './sync-state';
export {
  createSyncStatus,
  type SyncFailure,
  type SyncStatus,
} from './sync-status';
