import { uniqBy } from 'es-toolkit/array';

import type { CalendarDate } from '../dates';
import type { Rule } from '../ledger/change';
import { findUserDeletion } from '../ledger/record';
import type { Cents } from '../money';
import { createTransactionDraft } from '../transactions/transaction';

export interface PaidInvoice {
  externalInvoiceId: string;
  amount: Cents;
  paidOn: CalendarDate;
}

/** Derived, so that two devices create one income, whose tombstone blocks a re-import. */
export function getInvoiceIncomeId({
  externalInvoiceId,
}: Pick<PaidInvoice, 'externalInvoiceId'>): string {
  return `invoice:${externalInvoiceId}`;
}

/** Adds each invoice as business income, unless the ledger has it or the user deleted it. */
export const importPaidInvoices: Rule<readonly PaidInvoice[]> = (
  { settings, tombstones, transactions },
  invoices,
  { now },
) => {
  // An income that was merged with an invoice keeps its own id.
  const knownIds = new Set(
    transactions.map(({ id, externalInvoiceId }) =>
      externalInvoiceId === null
        ? id
        : getInvoiceIncomeId({ externalInvoiceId }),
    ),
  );
  const newInvoices = uniqBy(invoices, getInvoiceIncomeId).filter((invoice) => {
    const id = getInvoiceIncomeId(invoice);
    return !knownIds.has(id) && !findUserDeletion(tombstones, id);
  });
  return {
    isAutomatic: true,
    put: newInvoices.map((invoice) =>
      createTransactionDraft({
        id: getInvoiceIncomeId(invoice),
        kind: 'income',
        tag: 'business',
        amount: invoice.amount,
        date: invoice.paidOn,
        note: `Invoice ${invoice.externalInvoiceId}`,
        source: 'invoice',
        externalInvoiceId: invoice.externalInvoiceId,
        reserveRate: settings.reserveRate,
        postedAt: now,
      }),
    ),
  };
};
