import { type CalendarDate, isInRange } from '../../dates';
import type { Draft } from '../../ledger/change';
import type { Ledger } from '../../ledger/ledger';
import type { Transaction } from '../../transactions/transaction';
import { getTransferRowDate } from '../review/processor-transfers';

/** Returns the writes that move each record of an import to a later one whose file also held it. */
export function reassignSharedRows(ledger: Ledger, importId: string): Draft[] {
  const laterImports = ledger.statementImports.filter(
    ({ overlappedImportIds }) => overlappedImportIds.includes(importId),
  );
  if (laterImports.length === 0) return [];

  const findNewImportId = (date: CalendarDate) =>
    laterImports.find(({ range }) => isInRange(date, range))?.id;
  const reassignRow = (row: Draft<Transaction>): Draft<Transaction>[] => {
    const origin = row.statementOrigin;
    const newId = origin?.importId === importId && findNewImportId(row.date);
    return newId
      ? [{ ...row, statementOrigin: { ...origin, importId: newId } }]
      : [];
  };

  const transactions = ledger.transactions.flatMap(reassignRow);
  const links = ledger.importLinks.flatMap((link) =>
    reassignRow(link.row).map((row) => ({ ...link, row })),
  );
  const transfers = ledger.processorTransfers.flatMap((transfer) => {
    const newId =
      transfer.importId === importId &&
      findNewImportId(getTransferRowDate(transfer));
    return newId ? { ...transfer, importId: newId } : [];
  });

  const rows = [...transactions, ...links.map(({ row }) => row)];
  const imports = laterImports.map((record, index) => ({
    ...record,
    rowCount:
      record.rowCount +
      rows.filter((row) => row.statementOrigin?.importId === record.id).length,
    // A row that several later files held has moved to the first of them.
    overlappedImportIds: [
      ...record.overlappedImportIds.filter((id) => id !== importId),
      ...laterImports.slice(0, index).map(({ id }) => id),
    ],
  }));
  return [...transactions, ...links, ...transfers, ...imports];
}
