import { groupBy } from 'es-toolkit/array';

import { compareStrings, sliceByDate } from '../../collections';
import { type DateRange, expandRange } from '../../dates';
import type { Ledger } from '../../ledger/ledger';
import type { DatedAmount } from '../../periods/income-projection';
import type { ImportEntry } from './entries';
import {
  findImportId,
  getPostingRange,
  listImportedRows,
  POSTING_DELAY_DAYS,
} from './imported-rows';
import { toBankRow } from './processor-transfers';

/**
 * True if `file` lacks at least half of the `rows` in its date range, ignoring
 * `marginDays` at each end. Both lists must be sorted by date.
 */
function lacksMostRows(
  file: readonly DatedAmount[],
  rows: readonly DatedAmount[],
  marginDays: number,
): boolean {
  const start = file[0]?.date;
  const end = file.at(-1)?.date;
  if (!start || !end) return false;
  const coveredRows = sliceByDate(
    rows,
    expandRange({ start, end }, -marginDays),
  );
  if (coveredRows.length === 0) return false;

  const fileByAmount = groupBy(file, ({ amount }) => String(amount));
  const missingRows = coveredRows.filter(
    ({ date, amount }) =>
      sliceByDate(fileByAmount[amount] ?? [], getPostingRange(date)).length ===
      0,
  );
  return missingRows.length >= coveredRows.length / 2;
}

/**
 * Returns the ids of the earlier imports that are of another account than
 * `entries`. Over the days that they share, each lacks most of the other's rows.
 */
export function findOtherAccountImports(
  ledger: Ledger,
  entries: readonly ImportEntry[],
  file: { layoutKey: string; range: DateRange },
): Set<string> {
  const rowsByImport = groupBy(
    listImportedRows(ledger, expandRange(file.range, POSTING_DELAY_DAYS)),
    ({ statementOrigin }) => statementOrigin?.importId ?? '',
  );
  const hasTwoDates = entries.some(({ row }) => row.alternateDate !== null);
  const otherImports = ledger.statementImports.filter(({ id, layoutKey }) => {
    const rows = (rowsByImport[id] ?? [])
      .map(toBankRow)
      .sort((a, b) => compareStrings(a.date, b.date));
    // Files that are cut by posting date and by purchase date differ at their ends.
    const marginDays =
      hasTwoDates || layoutKey !== file.layoutKey ? POSTING_DELAY_DAYS : 0;
    return (
      lacksMostRows(rows, entries, marginDays) &&
      lacksMostRows(entries, rows, marginDays)
    );
  });
  return new Set(otherImports.map(({ id }) => id));
}

/** Returns `entry` under an id that no identical row of `otherImportIds` holds. */
export function assignAccountRowId(
  ledger: Ledger,
  entry: ImportEntry,
  otherImportIds: ReadonlySet<string>,
): ImportEntry {
  let freeId: string | undefined;
  for (let accountNumber = 1; ; accountNumber++) {
    const id = accountNumber === 1 ? entry.id : `${entry.id}@${accountNumber}`;
    const importId = findImportId(ledger, id);
    if (importId === undefined) {
      freeId ??= id;
      // Past a tombstone, a higher number can still hold this account's row.
      if (!ledger.tombstones.has(id)) return { ...entry, id: freeId };
    } else if (!otherImportIds.has(importId)) {
      return { ...entry, id };
    }
  }
}
