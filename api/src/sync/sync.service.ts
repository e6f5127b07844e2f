import type {
  EncryptedRecord,
  PullRecordsData,
  PushReceipt,
  RecordPage,
} from '@ebbwise/contracts';
import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import type { DevicePrincipal } from '../auth/device-loader';
import { CONFIG, type Config } from '../config/config';
import { formatCursor, getNextPosition, parseCursor } from '../database/cursor';
import { DatabaseService } from '../database/database.service';
import { accounts } from '../database/schema';
import { ApiError } from '../http/api-error';
import { advanceCheckpoint, verifyCheckpoint } from './checkpoint';
import {
  countRecordsAfter,
  selectRecordPage,
  upsertRecords,
} from './record-queries';

export type SyncQuery = NonNullable<PullRecordsData['query']>;

@Injectable()
export class SyncService {
  constructor(
    private readonly database: DatabaseService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  pushRecords(
    device: DevicePrincipal,
    batch: EncryptedRecord[],
    query: SyncQuery,
  ): Promise<PushReceipt> {
    verifyCheckpoint(device.checkpoint, query.checkpoint);
    return this.database.withAccountLock(
      device.accountId,
      async (transaction, account) => {
        const checkpoint = await advanceCheckpoint(transaction, device.id);
        const firstPosition = getNextPosition(account.lastRecordPosition);
        const { addedBytes } = await upsertRecords(
          transaction,
          account.id,
          batch,
          firstPosition,
        );

        const storedBytes = account.storedBytes + addedBytes;
        if (addedBytes > 0 && storedBytes > this.config.MAX_ACCOUNT_BYTES) {
          throw new ApiError(
            'account_full',
            `An account can hold at most ${this.config.MAX_ACCOUNT_BYTES} bytes.`,
          );
        }
        const lastRecordPosition = firstPosition + batch.length - 1;
        await transaction
          .update(accounts)
          .set({ lastRecordPosition, storedBytes })
          .where(eq(accounts.id, account.id));
        return {
          previousCursor: formatCursor(account.lastRecordPosition),
          cursor: formatCursor(lastRecordPosition),
          checkpoint,
        };
      },
    );
  }

  async pullRecords(
    device: DevicePrincipal,
    query: SyncQuery,
  ): Promise<RecordPage> {
    verifyCheckpoint(device.checkpoint, query.checkpoint);
    const { executor } = this.database;
    const sincePosition = parseCursor(query.since);
    const rows =
      device.lastRecordPosition > sincePosition
        ? await selectRecordPage(executor, device.accountId, sincePosition)
        : [];
    const lastRow = rows.at(-1);
    const remainingCount = lastRow
      ? await countRecordsAfter(executor, device.accountId, lastRow.position)
      : 0;
    // After the read, so that a backup with this checkpoint also has these rows.
    const checkpoint = lastRow
      ? await advanceCheckpoint(executor, device.id)
      : String(device.checkpoint);
    return {
      records: rows.map(({ id, updatedAt, deleted, payload }) => ({
        id,
        updatedAt: new Date(updatedAt).toISOString(),
        deleted,
        payload: payload.toString('base64'),
      })),
      cursor: formatCursor(lastRow?.position ?? sincePosition),
      more: remainingCount > 0,
      remainingCount,
      checkpoint,
      hasInvoices: device.hasInvoices,
    };
  }
}
