import { isEqual } from 'es-toolkit/predicate';

import type { RuleContext } from '../ledger/change';
import { createLedger, type Ledger } from '../ledger/ledger';
import {
  isTombstone,
  type StoredRecord,
  type Tombstone,
} from '../ledger/record';
import { type LedgerRecord, TABLE_NAMES } from '../ledger/tables';
import { type IncrementalTask, visitInBatches } from '../tasks';
import type { DataExport } from './export-file';

export interface RestorePreview {
  /** What the export holds. */
  restored: Ledger;
  /** The current records that the export lacks. */
  removed: Ledger;
  /** The current records that the export holds with other values. */
  overwritten: Ledger;
}

function haveEqualValues(a: StoredRecord, b: StoredRecord): boolean {
  const timestamps = { createdAt: 0, updatedAt: 0 };
  return isEqual({ ...a, ...timestamps }, { ...b, ...timestamps });
}

export function* previewRestore(
  ledger: Ledger,
  { records }: DataExport,
): IncrementalTask<RestorePreview> {
  const exportedById = new Map(records.map((record) => [record.id, record]));
  const removed: LedgerRecord[] = [];
  const overwritten: LedgerRecord[] = [];

  yield* visitInBatches(
    TABLE_NAMES.flatMap<LedgerRecord>((name) => ledger[name]),
    (record) => {
      const exported = exportedById.get(record.id);
      if (!exported || isTombstone(exported)) removed.push(record);
      else if (!haveEqualValues(record, exported)) overwritten.push(record);
    },
  );
  return {
    restored: createLedger(records),
    removed: createLedger(removed),
    overwritten: createLedger(overwritten),
  };
}

/**
 * Returns what to write so that `dataExport` replaces `storedRecords`. Each is
 * stamped as a new edit, so that it also wins on synced devices.
 */
export function planRestore(
  storedRecords: readonly StoredRecord[],
  dataExport: DataExport,
  { today, now }: Pick<RuleContext, 'today' | 'now'>,
): StoredRecord[] {
  const storedTimestamps = new Map(
    storedRecords.map(({ id, updatedAt }) => [id, updatedAt]),
  );
  const getUpdatedAt = ({ id, updatedAt }: StoredRecord) =>
    Math.max(now, updatedAt + 1, (storedTimestamps.get(id) ?? 0) + 1);

  const exportedIds = new Set(dataExport.records.map(({ id }) => id));
  const tombstones = storedRecords
    .filter((record) => !isTombstone(record) && !exportedIds.has(record.id))
    .map(({ type, id, updatedAt }): Tombstone => ({
      type,
      id,
      updatedAt,
      deletedOn: today,
      // The user did not reject this record, so autopay or an import may write it again.
      isRollback: true,
    }));

  return [...dataExport.records, ...tombstones].map((record) => ({
    ...record,
    updatedAt: getUpdatedAt(record),
  }));
}
