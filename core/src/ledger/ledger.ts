import { chunk, groupBy } from 'es-toolkit/array';

import { compareStrings, mergeSorted } from '../collections';
import { resolveSettings, type Settings } from '../settings/settings';
import type { IncrementalTask } from '../tasks/incremental-task';
import { isTombstone, type StoredRecord, type Tombstone } from './record';
import {
  type LedgerRecord,
  TABLE_NAMES,
  TABLE_SCHEMAS,
  type Tables,
} from './tables';

/** An immutable snapshot of everything that the user has stored. */
export interface Ledger extends Tables {
  readonly settings: Settings;
  readonly tombstones: ReadonlyMap<string, Tombstone>;
}

/** False for an id that the ledger is known not to hold, which saves a scan of its table. */
type IdPredicate = (id: string) => boolean;

/** Each batch copies the tables that it touches, so it takes many records at once. */
const RECORDS_PER_BATCH = 2000;

function compareRecords(a: LedgerRecord, b: LedgerRecord): number {
  const dateOrder =
    'date' in a && 'date' in b ? compareStrings(a.date, b.date) : 0;
  return dateOrder || a.createdAt - b.createdAt || compareStrings(a.id, b.id);
}

/** Scans from the newest record, and stops once it has found all of `ids`. */
function omitRecords(
  table: readonly LedgerRecord[],
  ids: ReadonlySet<string>,
): readonly LedgerRecord[] {
  if (ids.size === 0) return table;
  const keptRecords: LedgerRecord[] = [];
  let index = table.length;
  let omittedCount = 0;
  while (index > 0 && omittedCount < ids.size) {
    const record = table[--index] as LedgerRecord;
    if (ids.has(record.id)) omittedCount++;
    else keptRecords.push(record);
  }
  return table.slice(0, index).concat(keptRecords.reverse());
}

function updateTable(
  table: readonly LedgerRecord[],
  records: readonly StoredRecord[],
  mayExist: IdPredicate,
): readonly LedgerRecord[] {
  if (records.length === 0) return table;
  const liveRecords = records.filter(
    (record) => !isTombstone(record),
  ) as LedgerRecord[];
  liveRecords.sort(compareRecords);
  if (table.length === 0) return liveRecords;

  const replacedIds = new Set(records.map(({ id }) => id).filter(mayExist));
  return mergeSorted(
    omitRecords(table, replacedIds),
    liveRecords,
    compareRecords,
  );
}

function updateTombstones(
  tombstones: Ledger['tombstones'],
  records: readonly StoredRecord[],
): Ledger['tombstones'] {
  const changes = records.filter(
    (record) => isTombstone(record) || tombstones.has(record.id),
  );
  if (changes.length === 0) return tombstones;
  const updated = new Map(tombstones);
  for (const record of changes) {
    if (isTombstone(record)) updated.set(record.id, record);
    else updated.delete(record.id);
  }
  return updated;
}

/**
 * Returns `ledger` with `records` (one per id) in place of their earlier
 * versions. Untouched tables keep their identity, which keeps memos valid.
 */
export function applyRecords(
  ledger: Partial<Ledger>,
  records: readonly StoredRecord[],
  mayExist: IdPredicate = () => true,
): Ledger {
  const recordsByType = groupBy(records, ({ type }) => type);
  const tables = Object.fromEntries(
    TABLE_NAMES.map((name) => {
      const recordType = TABLE_SCHEMAS[name].shape.type.value;
      const tableRecords = recordsByType[recordType] ?? [];
      return [name, updateTable(ledger[name] ?? [], tableRecords, mayExist)];
    }),
  ) as Tables;
  return {
    ...tables,
    settings: resolveSettings(tables.settingEntries),
    tombstones: updateTombstones(ledger.tombstones ?? new Map(), records),
  };
}

/** `applyRecords` for a change of any size, without blocking the screen. */
export function* applyRecordsInBatches(
  ledger: Ledger,
  records: readonly StoredRecord[],
  mayExist?: IdPredicate,
): IncrementalTask<Ledger> {
  const batches = chunk(records, RECORDS_PER_BATCH);
  let updatedLedger = ledger;
  for (const [index, batch] of batches.entries()) {
    yield index / batches.length;
    updatedLedger = applyRecords(updatedLedger, batch, mayExist);
  }
  return updatedLedger;
}

export function createLedger(records: readonly StoredRecord[] = []): Ledger {
  return applyRecords({}, records);
}

/** Counts live records other than settings. */
export function countUserRecords(ledger: Ledger): number {
  return TABLE_NAMES.filter((name) => name !== 'settingEntries').reduce(
    (count, name) => count + ledger[name].length,
    0,
  );
}
