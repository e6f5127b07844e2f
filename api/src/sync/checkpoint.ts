import type { Checkpoint } from '@ebbwise/contracts';
import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../database/database.service';
import { devices } from '../database/schema';
import { ApiError } from '../http/api-error';

/**
 * A restore from backup rewinds the `stored` counter, so a device that has
 * `presented` a greater one has seen records that the database may have lost.
 */
export function verifyCheckpoint(
  stored: number,
  presented: Checkpoint = '0',
): void {
  if (Number(presented) > stored) {
    throw new ApiError(
      'server_restored',
      'The checkpoint is unknown. Pull everything, then push what is missing.',
    );
  }
}

/** Returns the checkpoint for a response that acknowledges or carries records. */
export async function advanceCheckpoint(
  executor: Executor,
  deviceId: string,
): Promise<Checkpoint> {
  const [device] = await executor
    .update(devices)
    .set({ checkpoint: sql`${devices.checkpoint} + 1` })
    .where(eq(devices.id, deviceId))
    .returning({ checkpoint: devices.checkpoint });
  if (!device) {
    throw new ApiError('unauthorized', 'The device token is no longer valid.');
  }
  return String(device.checkpoint);
}
