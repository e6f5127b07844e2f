import type { Checkpoint } from '@ebbwise/contracts';
import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../database/database.service';
import { devices } from '../database/schema';
import { ApiError } from '../http/api-error';

interface CheckpointExchange {
  deviceId: string;
  /** The checkpoint that the device sent. */
  presented: Checkpoint | undefined;
  /** True if the response acknowledges or carries records. */
  shouldAdvance: boolean;
}

/**
 * Returns the checkpoint for a response. A restore from backup rewinds the
 * stored counter, so a device that presents a greater one has seen records
 * that the database may have lost, and gets `server_restored`.
 */
export async function exchangeCheckpoint(
  executor: Executor,
  { deviceId, presented = '0', shouldAdvance }: CheckpointExchange,
): Promise<Checkpoint> {
  const [device] = await executor
    .select({ checkpoint: devices.checkpoint })
    .from(devices)
    .where(eq(devices.id, deviceId));
  if (!device) {
    throw new ApiError('unauthorized', 'The device token is no longer valid.');
  }
  if (Number(presented) > device.checkpoint) {
    throw new ApiError(
      'server_restored',
      'The checkpoint is unknown. Pull everything, then push what is missing.',
    );
  }
  if (!shouldAdvance) return String(device.checkpoint);

  await executor
    .update(devices)
    .set({ checkpoint: sql`${devices.checkpoint} + 1` })
    .where(eq(devices.id, deviceId));
  return String(device.checkpoint + 1);
}
