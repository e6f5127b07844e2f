import { partition } from 'es-toolkit/array';

import { removeBillRecords } from '../../bills/bill-rules';
import { isGeneratedPayment } from '../../bills/payments';
import { type Change, type Draft, mergeChanges } from '../../ledger/change';
import type { Ledger } from '../../ledger/ledger';
import {
  createTransactionDraft,
  type Transaction,
} from '../../transactions/transaction';
import { getTaxPaymentId, type ImportLink } from '../import-records';
import { indexTransactionsById } from '../review/imported-rows';
import { reassignSharedRows } from './shared-rows';

/** Removes `link` and any tax payment that its row created, and restores what it overwrote. */
function revertLink(ledger: Ledger, link: ImportLink): Change {
  const { row, recordIds, previousValues } = link;
  const [recordId = ''] = recordIds;
  const target =
    previousValues && indexTransactionsById(ledger.transactions).get(recordId);
  const createdTaxPayment = recordId === getTaxPaymentId(row.id);
  return {
    put: target
      ? [createTransactionDraft({ ...target, ...previousValues })]
      : [],
    remove: [
      link,
      ...(createdTaxPayment
        ? [{ type: 'taxPayment', id: recordId } as const]
        : []),
      // A superseded row's tombstone would otherwise read as the user's own deletion.
      ...(ledger.tombstones.has(row.id) ? [row] : []),
    ],
  };
}

/** Gives the row of another import a record of its own, as the one that counted it is removed. */
function restoreLinkedRow(ledger: Ledger, link: ImportLink): Change {
  const [recordId = ''] = link.recordIds;
  const parentLink = ledger.importLinks.find(({ id }) => id === recordId);
  if (!parentLink) {
    const original = indexTransactionsById(ledger.transactions).get(recordId);
    const { id, source, statementOrigin } = link.row;
    // The original carries the user's tag, category and edits.
    const row = { ...(original ?? link.row), id, source, statementOrigin };
    return { put: [row], remove: [link] };
  }

  const taxPayment = ledger.taxPayments.find(
    ({ id }) => id === getTaxPaymentId(parentLink.row.id),
  );
  if (!taxPayment)
    return { put: [{ ...link, recordIds: parentLink.recordIds }] };
  const id = getTaxPaymentId(link.row.id);
  return {
    put: [
      { ...taxPayment, id },
      { ...link, recordIds: [id] },
    ],
  };
}

/** Reverts everything that the import wrote, except its remembered choices and the rows that a later file also held. */
export function undoImport(ledger: Ledger, importId: string): Change {
  const record = ledger.statementImports.find(({ id }) => id === importId);
  if (!record) return {};
  const reassigned = reassignSharedRows(ledger, importId);
  const reassignedIds = new Set(reassigned.map(({ id }) => id));
  // A row that an invoice was merged into now stands for that invoice, and stays.
  const isOwnRow = ({ id, source, statementOrigin }: Draft<Transaction>) =>
    source === 'statement' &&
    statementOrigin?.importId === importId &&
    !reassignedIds.has(id);
  const isOwnBillPayment = (transaction: Transaction) =>
    isGeneratedPayment(transaction) &&
    record.billIds.includes(transaction.billLink?.billId ?? '');
  const [ownLinks, otherLinks] = partition(
    ledger.importLinks,
    ({ id, row }) => isOwnRow(row) && !reassignedIds.has(id),
  );

  const reversal = mergeChanges([
    {
      put: reassigned,
      remove: [
        record,
        ...ledger.transactions.filter(
          (transaction) =>
            isOwnRow(transaction) || isOwnBillPayment(transaction),
        ),
        ...ledger.processorTransfers.filter(
          (item) => item.importId === importId && !reassignedIds.has(item.id),
        ),
      ],
    },
    ...record.billIds.map((id) => removeBillRecords(ledger, id)),
    ...ownLinks.map((link) => revertLink(ledger, link)),
  ]);
  const removedIds = new Set(reversal.remove?.map(({ id }) => id));
  const restorations = otherLinks
    .filter(({ recordIds }) => recordIds.some((id) => removedIds.has(id)))
    .map((link) => restoreLinkedRow(ledger, link));

  return { ...mergeChanges([reversal, ...restorations]), isRollback: true };
}
