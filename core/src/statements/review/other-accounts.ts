import { compareStrings, sliceByDate } from '../../collections';
import { type DateRange, expandRange } from '../../dates';
import type { Ledger } from '../../ledger/ledger';
import type { Cents } from '../../money';
import type { DatedAmount } from '../../periods/income-projection';
import {
  groupInBatches,
  type IncrementalTask,
  scaleProgress,
  visitInBatches,
} from '../../tasks';
import type { ImportEntry } from './entries';
import {
  findImportId,
  getPostingRange,
  listImportedRows,
  POSTING_DELAY_DAYS,
} from './imported-rows';
import type { Match } from './match-candidates';
import { toBankRow } from './processor-transfers';

/** Two accounts at one bank can have a fee and an interest payment in common. */
const MIN_SHARED_AMOUNT_COUNT = 3;

/** Two downloads of one account can differ in a row that was still pending. */
const MIN_MISSING_ROW_COUNT = 2;

/**
 * True if `file` lacks at least half of the `rows` in its date range, ignoring
 * `marginDays` at each end. Both lists must be sorted by date.
 */
function* lacksMostRows(
  file: readonly DatedAmount[],
  rows: readonly DatedAmount[],
  marginDays: number,
): IncrementalTask<boolean> {
  const start = file[0]?.date;
  const end = file.at(-1)?.date;
  if (!start || !end) return false;
  const coveredRows = sliceByDate(
    rows,
    expandRange({ start, end }, -marginDays),
  );
  if (coveredRows.length === 0) return false;

  const fileByAmount = yield* scaleProgress(
    0,
    0.2,
    groupInBatches(file, ({ amount }) => amount),
  );
  let missingCount = 0;
  const countIfMissing = ({ date, amount }: DatedAmount) => {
    const similarRows = sliceByDate(
      fileByAmount.get(amount) ?? [],
      getPostingRange(date),
    );
    if (similarRows.length === 0) missingCount += 1;
  };
  yield* scaleProgress(0.2, 1, visitInBatches(coveredRows, countIfMissing));
  return (
    missingCount >= Math.max(MIN_MISSING_ROW_COUNT, coveredRows.length / 2)
  );
}

function* areOfDifferentAccounts(
  first: readonly DatedAmount[],
  second: readonly DatedAmount[],
  marginDays: number,
): IncrementalTask<boolean> {
  return (
    (yield* scaleProgress(0, 0.5, lacksMostRows(first, second, marginDays))) &&
    (yield* scaleProgress(0.5, 1, lacksMostRows(second, first, marginDays)))
  );
}

/**
 * Returns the ids of the earlier imports that are of another account than
 * `entries`. Over the days that they share, each lacks most of the other's rows.
 */
export function* findOtherAccountImports(
  ledger: Ledger,
  entries: readonly ImportEntry[],
  file: { layoutKey: string; range: DateRange },
): IncrementalTask<Set<string>> {
  const { statementImports } = ledger;
  const stepSize = 1 / (statementImports.length + 1);
  const importedRows = listImportedRows(
    ledger,
    expandRange(file.range, POSTING_DELAY_DAYS),
  );
  const rowsByImport = yield* scaleProgress(
    0,
    stepSize,
    groupInBatches(importedRows, (row) => row.statementOrigin?.importId),
  );
  const hasTwoDates = entries.some(({ row }) => row.alternateDate !== null);

  const importIds = new Set<string>();
  for (const [index, { id, layoutKey }] of statementImports.entries()) {
    const progress = (index + 1) * stepSize;
    yield progress;
    const rows = (rowsByImport.get(id) ?? [])
      .map(toBankRow)
      .sort((a, b) => compareStrings(a.date, b.date));
    // Files that are cut by posting date and by purchase date differ at their ends.
    const marginDays =
      hasTwoDates || layoutKey !== file.layoutKey ? POSTING_DELAY_DAYS : 0;
    const comparison = areOfDifferentAccounts(rows, entries, marginDays);
    if (yield* scaleProgress(progress, progress + stepSize, comparison))
      importIds.add(id);
  }
  return importIds;
}

interface StoredRow {
  id: string;
  importId: string;
}

/** Returns the imported rows that are identical to the entry, one per account, and an unused id. */
function findIdenticalRows(ledger: Ledger, entryId: string) {
  const rows: StoredRow[] = [];
  let freeId: string | undefined;
  for (let accountNumber = 1; ; accountNumber++) {
    const id = accountNumber === 1 ? entryId : `${entryId}@${accountNumber}`;
    const importId = findImportId(ledger, id);
    if (importId !== undefined) {
      rows.push({ id, importId });
      continue;
    }
    freeId ??= id;
    // Past a tombstone, a higher number can still hold this account's row.
    if (!ledger.tombstones.has(id)) return { rows, freeId };
  }
}

/** Returns the ids of the earlier imports that share too many rows with `entries` for chance. */
function* findSameAccountImports(
  ledger: Ledger,
  entries: readonly ImportEntry[],
): IncrementalTask<Set<string>> {
  const importIds = new Set<string>();
  const amountsByImport = new Map<string, Set<Cents>>();
  yield* visitInBatches(entries, ({ id, amount }) => {
    for (const { importId } of findIdenticalRows(ledger, id).rows) {
      if (importIds.has(importId)) continue;
      const amounts = amountsByImport.get(importId) ?? new Set();
      amountsByImport.set(importId, amounts.add(Math.abs(amount)));
      if (amounts.size >= MIN_SHARED_AMOUNT_COUNT) importIds.add(importId);
    }
  });
  return importIds;
}

function createIdenticalRowMatch(
  { statementImports }: Ledger,
  { date, amount }: ImportEntry,
  row: StoredRow,
): Match {
  const earlierImport = statementImports.find(({ id }) => id === row.importId);
  const name = earlierImport?.fileName ?? '';
  return { kind: 'identicalRow', name, date, amount, recordIds: [row.id] };
}

/**
 * Gives each entry the id of the identical row of its own account, or else an
 * unused one. If the files do not show whether that row is of the same account,
 * the entry also gets a match, which the user confirms or rejects.
 */
export function* assignAccountRowIds(
  ledger: Ledger,
  rawEntries: readonly ImportEntry[],
  otherImportIds: ReadonlySet<string>,
): IncrementalTask<{
  entries: ImportEntry[];
  identicalRowMatches: Map<string, Match>;
}> {
  const sameImportIds = yield* scaleProgress(
    0,
    0.5,
    findSameAccountImports(ledger, rawEntries),
  );
  const identicalRowMatches = new Map<string, Match>();
  const entries: ImportEntry[] = [];
  const addEntry = (entry: ImportEntry) => {
    const { rows, freeId } = findIdenticalRows(ledger, entry.id);
    const candidates = rows.filter((row) => !otherImportIds.has(row.importId));
    const isIdentified = Boolean(entry.row.account || entry.row.externalId);
    const ownRow = candidates.find(
      ({ importId }) => isIdentified || sameImportIds.has(importId),
    );
    const [candidate] = candidates;
    if (candidate && !ownRow) {
      const match = createIdenticalRowMatch(ledger, entry, candidate);
      identicalRowMatches.set(freeId, match);
    }
    const id = ownRow?.id ?? freeId;
    entries.push(id === entry.id ? entry : { ...entry, id });
  };
  yield* scaleProgress(0.5, 1, visitInBatches(rawEntries, addEntry));
  return { entries, identicalRowMatches };
}
