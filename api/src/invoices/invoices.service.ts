import type { Cursor, InvoicePage, PaidInvoice } from '@ebbwise/contracts';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, lte } from 'drizzle-orm';

import { CONFIG, type Config } from '../config/config';
import { formatCursor, getNextPosition, parseCursor } from '../database/cursor';
import { DatabaseService } from '../database/database.service';
import { accounts, invoices } from '../database/schema';
import { ApiError } from '../http/api-error';

const PAGE_SIZE = 500;

@Injectable()
export class InvoicesService {
  constructor(
    private readonly database: DatabaseService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  deliverInvoice(accountId: string, invoice: PaidInvoice): Promise<void> {
    return this.database.withAccountLock(
      accountId,
      async (transaction, account) => {
        const position = getNextPosition(account.lastInvoicePosition);
        await transaction
          .insert(invoices)
          .values({ ...invoice, accountId, position })
          .onConflictDoNothing();

        const pendingCount = await transaction.$count(
          invoices,
          eq(invoices.accountId, accountId),
        );
        if (pendingCount > this.config.MAX_PENDING_INVOICES) {
          throw new ApiError(
            'limit_reached',
            `An account can hold at most ${this.config.MAX_PENDING_INVOICES} uncollected invoices.`,
          );
        }
        await transaction
          .update(accounts)
          .set({ lastInvoicePosition: position })
          .where(eq(accounts.id, accountId));
      },
    );
  }

  async listInvoices(accountId: string, since?: Cursor): Promise<InvoicePage> {
    const sincePosition = parseCursor(since);
    const rows = await this.database.executor
      .select()
      .from(invoices)
      .where(
        and(
          eq(invoices.accountId, accountId),
          gt(invoices.position, sincePosition),
        ),
      )
      .orderBy(invoices.position)
      .limit(PAGE_SIZE + 1);
    const pageRows = rows.slice(0, PAGE_SIZE);
    return {
      invoices: pageRows.map(({ externalInvoiceId, amount, paidOn }) => ({
        externalInvoiceId,
        amount,
        paidOn,
      })),
      cursor: formatCursor(pageRows.at(-1)?.position ?? sincePosition),
      more: rows.length > PAGE_SIZE,
    };
  }

  async deleteInvoices(accountId: string, until: Cursor): Promise<void> {
    await this.database.executor
      .delete(invoices)
      .where(
        and(
          eq(invoices.accountId, accountId),
          lte(invoices.position, parseCursor(until)),
        ),
      );
  }
}
