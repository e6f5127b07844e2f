import type { EncryptedRecord } from '@ebbwise/contracts';
import type { CalendarDate, StoredRecord } from '@ebbwise/core';

import { mapInSlices } from '../run-in-slices';
import { getFingerprint } from './account-keys';
import {
  type LocalRecords,
  planFirstMerge,
  planFullMerge,
  planIncrementalMerge,
} from './merge';
import type { Session } from './session';
import { MAX_REPORTED_IDS, type SyncPosition } from './sync-state';
import type { SyncProgress } from './sync-status';

/**
 * One pull. Its pages are merged together at the end, because automatic rules
 * would draw wrong conclusions from part of a ledger. After a failure, `run`
 * resumes at the page that failed.
 */
export class Pull {
  readonly session: Session;
  private readonly records = new Map<string, StoredRecord>();
  private readonly unreadableIds: Set<string>;
  private readonly startPosition: SyncPosition | null;
  private position: SyncPosition | null;

  constructor(session: Session) {
    const { position, unreadableRecordIds } = session.replica.getState();
    const isIncremental =
      position?.tokenFingerprint === getFingerprint(session.token);
    this.session = session;
    this.startPosition = isIncremental ? position : null;
    this.position = this.startPosition;
    this.unreadableIds = new Set(isIncremental ? unreadableRecordIds : []);
  }

  async run(
    today: CalendarDate,
    onProgress: (progress: SyncProgress) => void,
  ): Promise<{ position: SyncPosition; hasInvoices: boolean }> {
    let page = await this.downloadNextPage();
    while (page.more) {
      const completedCount = this.records.size;
      onProgress({
        completedCount,
        totalCount: completedCount + page.remainingCount,
      });
      page = await this.downloadNextPage();
    }

    const { position, hasInvoices } = page;
    if (position.cursor !== this.startPosition?.cursor) {
      await this.mergeRecords(position, today);
    }
    return { position, hasInvoices };
  }

  private async downloadNextPage() {
    const { backend, replica, token } = this.session;
    replica.assertOpen();
    const { records, cursor, checkpoint, ...page } = await backend.pullRecords(
      token,
      {
        since: this.position?.cursor,
        checkpoint: this.position?.checkpoint,
      },
    );
    await mapInSlices(records, (record) => this.addRecord(record));
    this.position = {
      tokenFingerprint: getFingerprint(token),
      cursor,
      checkpoint,
    };
    return { ...page, position: this.position };
  }

  private async addRecord(encrypted: EncryptedRecord): Promise<void> {
    try {
      const record = await this.session.keys.decryptRecord(encrypted);
      this.records.set(record.id, record);
      this.unreadableIds.delete(encrypted.id);
    } catch {
      this.unreadableIds.add(encrypted.id);
    }
  }

  private mergeRecords(
    position: SyncPosition,
    today: CalendarDate,
  ): Promise<void> {
    const { replica, recoveryKey } = this.session;
    const keyFingerprint = getFingerprint(recoveryKey);
    const planMerge = (local: LocalRecords) => {
      if (this.startPosition) return planIncrementalMerge(local, this.records);
      return replica.getState().keyFingerprint === keyFingerprint
        ? planFullMerge(local, this.records)
        : planFirstMerge(local, this.records, today);
    };
    return replica.merge(planMerge, {
      keyFingerprint,
      position,
      unreadableRecordIds: [...this.unreadableIds].slice(0, MAX_REPORTED_IDS),
    });
  }
}
