import { type Cursor, zPaidInvoice } from '@ebbwise/contracts';
import { amountInputSchema, type PaidInvoice } from '@ebbwise/core';
import { union } from 'es-toolkit/array';

import type { Session } from './session';
import { MAX_REPORTED_IDS } from './sync-state';

export const paidInvoiceSchema = zPaidInvoice.extend({
  amount: zPaidInvoice.shape.amount.pipe(amountInputSchema),
});

/** Reads a malformed invoice's id for the report, or an empty string if it has none. */
const invoiceIdSchema = zPaidInvoice
  .pick({ externalInvoiceId: true })
  .transform(({ externalInvoiceId }) => externalInvoiceId)
  .catch('');

export interface InvoiceImporter {
  isEnabled: () => boolean;
  /** Must ignore invoices that it has imported before. */
  importInvoices: (invoices: PaidInvoice[]) => Promise<unknown>;
}

async function importPage(
  { replica }: Session,
  importer: InvoiceImporter,
  items: unknown[],
): Promise<void> {
  const invoices: PaidInvoice[] = [];
  const malformedIds: string[] = [];
  for (const item of items) {
    const { data: invoice } = paidInvoiceSchema.safeParse(item);
    if (invoice) invoices.push(invoice);
    else malformedIds.push(invoiceIdSchema.parse(item));
  }

  replica.assertOpen();
  await importer.importInvoices(invoices);
  if (malformedIds.length > 0) {
    await replica.updateState({
      malformedInvoiceIds: union(
        replica.getState().malformedInvoiceIds,
        malformedIds,
      ).slice(0, MAX_REPORTED_IDS),
    });
  }
}

/**
 * Imports the whole feed, which needs no stored cursor because it holds only
 * uncollected invoices. Returns the last invoice's cursor, if there was one.
 */
export async function importInvoiceFeed(
  session: Session,
  importer: InvoiceImporter,
): Promise<Cursor | undefined> {
  let cursor: Cursor | undefined;
  let hasMore = true;
  while (hasMore) {
    const page = await session.backend.listInvoices(session.token, cursor);
    if (page.invoices.length === 0) break;
    await importPage(session, importer, page.invoices);
    cursor = page.cursor;
    hasMore = page.more;
  }
  return cursor;
}
