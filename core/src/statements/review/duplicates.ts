import { countBy } from 'es-toolkit/array';

import type { Ledger } from '../../ledger/ledger';
import { findUserDeletion } from '../../ledger/record';
import { getSignedAmount } from '../../transactions/transaction';
import type { ImportEntry } from './entries';
import { indexLinksByRowId, indexTransactionsById } from './imported-rows';

type EntryStatus = 'new' | 'duplicate' | 'deleted';

/** Returns a test that passes one entry per identical transaction, for Ebbwise's own export. */
function createExportedRowDetector(
  { transactions }: Ledger,
  entries: readonly ImportEntry[],
): (entry: ImportEntry) => boolean {
  if (!entries.some(({ row }) => row.tag)) return () => false;
  const entryIds = new Set(entries.map(({ id }) => id));
  const remainingCounts = countBy(
    transactions.filter(({ id }) => !entryIds.has(id)),
    (item) => [item.date, getSignedAmount(item), item.note].join(),
  );
  return ({ date, amount, note }) => {
    const key = [date, amount, note].join();
    const count = remainingCounts[key] ?? 0;
    remainingCounts[key] = count - 1;
    return count > 0;
  };
}

/** Returns a function that tells, once per entry, what became of it in earlier imports. */
export function createStatusLookup(
  ledger: Ledger,
  entries: readonly ImportEntry[],
): (entry: ImportEntry) => EntryStatus {
  const transactions = indexTransactionsById(ledger.transactions);
  const links = indexLinksByRowId(ledger.importLinks);
  const isExportedRow = createExportedRowDetector(ledger, entries);
  const isDeletedByUser = (id: string) =>
    findUserDeletion(ledger.tombstones, id) !== undefined;

  return (entry) => {
    if (transactions.has(entry.id) || isExportedRow(entry)) return 'duplicate';
    const link = links.get(entry.id);
    if (link) {
      return link.recordIds.some(isDeletedByUser) ? 'deleted' : 'duplicate';
    }
    return isDeletedByUser(entry.id) ? 'deleted' : 'new';
  };
}
