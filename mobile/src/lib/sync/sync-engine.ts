import { type Timestamp, toCalendarDate } from '@ebbwise/core';

import type { Clock } from '../../ports';
import { createTaskQueue } from '../task-queue';
import { Account, type AccountDependencies } from './account';
import {
  BackendError,
  type BackendErrorCode,
  hasErrorCode,
} from './backend-error';
import { importInvoiceFeed, type InvoiceImporter } from './invoice-feed';
import { Pull } from './pull';
import { pushQueuedRecords } from './push';
import type { Session } from './session';
import type { Suspension, SyncPosition } from './sync-state';
import {
  classifyFailure,
  createSyncStatus,
  type SyncFailure,
  type SyncProgress,
  type SyncStatus,
} from './sync-status';

/** Spares an idle poll from writing to storage. */
const LAST_SYNC_RESOLUTION_MS = 60_000;

const SUSPENSION_BY_ERROR_CODE: Partial<Record<BackendErrorCode, Suspension>> =
  {
    unauthorized: 'disconnected',
    device_revoked: 'needsKey',
    account_erased: 'erased',
  };

interface EngineDependencies extends AccountDependencies {
  clock: Clock;
  invoiceImporter: InvoiceImporter;
  onStatusChange: (status: SyncStatus) => void;
}

/** Runs sync cycles, one at a time, and reports their status. */
export class SyncEngine {
  readonly account: Account;
  private readonly dependencies: EngineDependencies;
  private readonly enqueue = createTaskQueue();
  private unfinishedPull: Pull | null = null;
  private failure: SyncFailure | null = null;
  private pushFailureCount = 0;

  constructor(dependencies: EngineDependencies) {
    this.dependencies = dependencies;
    this.account = new Account(dependencies);
  }

  /** Never rejects. Resolves to false if the cycle failed and should be retried. */
  sync(): Promise<boolean> {
    return this.enqueue(async () => {
      if (!this.dependencies.backend) return true;
      const { replica } = this.account;
      try {
        await this.account.finishErasures();
        const session = await this.account.openSession();
        if (session) await this.syncSession(session);
        this.failure = null;
      } catch (error) {
        this.failure = replica.isClosed ? null : classifyFailure(error);
      }
      this.publishStatus();
      return this.failure === null;
    });
  }

  /** Queued behind any cycle, so that two callers cannot both create the account. */
  async requireSession(): Promise<Session> {
    const session = await this.enqueue(() => this.account.openSession());
    if (!session) throw new BackendError('unauthorized');
    return session;
  }

  async dismissReports(): Promise<void> {
    await this.account.replica.updateState({
      unreadableRecordIds: [],
      malformedInvoiceIds: [],
    });
    this.publishStatus();
  }

  readonly publishStatus = (progress: SyncProgress | null = null): void => {
    this.dependencies.onStatusChange({
      ...createSyncStatus(this.account.replica.getState()),
      failure: this.failure,
      progress,
    });
  };

  private async syncSession(session: Session): Promise<void> {
    try {
      await this.exchangeChanges(session);
    } catch (error) {
      if (hasErrorCode(error, 'server_restored')) {
        this.unfinishedPull = null;
        await session.replica.updateState({ position: null });
        return this.exchangeChanges(session);
      }
      const suspension =
        error instanceof BackendError && SUSPENSION_BY_ERROR_CODE[error.code];
      if (!suspension || session.replica.isClosed) throw error;
      await this.account.suspend(suspension);
    }
  }

  private async exchangeChanges(session: Session): Promise<void> {
    const { clock, invoiceImporter } = this.dependencies;
    if (this.unfinishedPull?.session.replica !== session.replica) {
      this.unfinishedPull = new Pull(session);
    }
    // Pulling first shows the import which invoices another device has deleted.
    const { position, hasInvoices } = await this.unfinishedPull.run(
      toCalendarDate(clock.now()),
      this.publishStatus,
    );
    this.unfinishedPull = null;

    const invoiceCursor =
      hasInvoices && invoiceImporter.isEnabled()
        ? await importInvoiceFeed(session, invoiceImporter)
        : undefined;
    await this.pushChanges(session, position);
    // Only now does the server hold these invoices as encrypted records.
    if (invoiceCursor)
      await session.backend.deleteInvoices(session.token, invoiceCursor);
    await this.recordSyncTime(session, clock.now());
  }

  private async pushChanges(
    session: Session,
    position: SyncPosition,
  ): Promise<void> {
    try {
      await pushQueuedRecords(session, position, {
        failureCount: this.pushFailureCount,
        onProgress: this.publishStatus,
      });
      this.pushFailureCount = 0;
    } catch (error) {
      if (hasErrorCode(error, 'unreachable')) this.pushFailureCount++;
      throw error;
    }
  }

  private async recordSyncTime(
    { replica }: Session,
    now: Timestamp,
  ): Promise<void> {
    const elapsedMs = Math.abs(now - (replica.getState().lastSyncedAt ?? 0));
    if (elapsedMs >= LAST_SYNC_RESOLUTION_MS)
      await replica.updateState({ lastSyncedAt: now });
  }
}
