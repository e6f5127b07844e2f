import { MAX_BATCH_RECORDS } from '@ebbwise/contracts';
import type { StoredRecord } from '@ebbwise/core';
import { chunk } from 'es-toolkit/array';

import { mapInSlices } from '../run-in-slices';
import { BackendError, hasErrorCode } from './backend-error';
import type { Session } from './session';
import type { SyncPosition } from './sync-state';
import type { SyncProgress } from './sync-status';

const MIN_BATCH_RECORDS = 20;

interface PushOptions {
  /** How many pushes in a row got no answer before this one. */
  failureCount: number;
  onProgress: (progress: SyncProgress) => void;
}

async function pushBatch(
  { backend, replica, keys, token }: Session,
  batch: StoredRecord[],
  position: SyncPosition,
): Promise<SyncPosition> {
  const encryptedBatch = await mapInSlices(batch, keys.encryptRecord);
  const receipt = await backend.pushRecords(token, encryptedBatch, {
    checkpoint: position.checkpoint,
  });
  // With no other push since the last pull, the cursor can skip this batch.
  const isCaughtUp = receipt.previousCursor === position.cursor;
  const nextPosition = {
    ...position,
    cursor: isCaughtUp ? receipt.cursor : position.cursor,
    checkpoint: receipt.checkpoint,
  };
  await replica.acknowledge(batch, { position: nextPosition });
  return nextPosition;
}

/** Shrinks with each failure, so that a slow uplink finishes a batch before the timeout. */
function getBatchSize(failureCount: number): number {
  return Math.max(
    MIN_BATCH_RECORDS,
    Math.floor(MAX_BATCH_RECORDS / 2 ** failureCount),
  );
}

/**
 * Pushes the queue, halving any batch that exceeds the server's limits. A record
 * that is too large by itself stays queued, and fails the push after the rest.
 */
export async function pushQueuedRecords(
  session: Session,
  startPosition: SyncPosition,
  { failureCount, onProgress }: PushOptions,
): Promise<void> {
  const records = session.replica.listQueuedRecords();
  const batches = chunk(records, getBatchSize(failureCount));
  let position = startPosition;
  let completedCount = 0;

  for (let batch = batches.shift(); batch; batch = batches.shift()) {
    try {
      position = await pushBatch(session, batch, position);
      completedCount += batch.length;
      if (batches.length > 0)
        onProgress({ completedCount, totalCount: records.length });
    } catch (error) {
      if (!hasErrorCode(error, 'request_too_large')) throw error;
      if (batch.length > 1)
        batches.unshift(...chunk(batch, Math.ceil(batch.length / 2)));
    }
  }
  if (completedCount < records.length)
    throw new BackendError('request_too_large');
}
