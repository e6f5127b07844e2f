import type { CalendarDate } from '../dates';
import type { Ledger } from './ledger';
import {
  isTombstone,
  type StoredRecord,
  type Timestamp,
  type Tombstone,
} from './record';
import type { LedgerRecord } from './tables';

/** A record before `stampChange` has set its timestamps. */
export type Draft<Source extends LedgerRecord = LedgerRecord> =
  Source extends unknown ? Omit<Source, 'createdAt' | 'updatedAt'> : never;

/** Everything that one action writes. It is committed atomically. */
export interface Change {
  put?: readonly Draft[];
  remove?: readonly Pick<LedgerRecord, 'type' | 'id'>[];
  /**
   * Marks a write that no user made. It must use derived ids, and is stamped
   * below any user edit so that it never overrides one from another device.
   */
  isAutomatic?: boolean;
  /**
   * The stamp of an automatic write, far below any real time. Of two automatic
   * versions of a record, the one with the higher stamp wins. Defaults to 0.
   */
  automaticStamp?: number;
  /** Marks removals of records that an import or an automatic rule may write again. */
  isRollback?: boolean;
}

export interface RuleContext {
  today: CalendarDate;
  now: Timestamp;
  createId: () => string;
}

/** The only way to modify a ledger: a pure function that returns what to write. */
export type Rule<Input> = (
  ledger: Ledger,
  input: Input,
  context: RuleContext,
) => Change;

/** As a time this is in 1973, so every user edit is stamped above it. */
const MAX_AUTOMATIC_STAMP = 1e11;

/** True if an automatic rule wrote `record`, and no user action has since. */
export function isAutomaticRecord({ updatedAt }: StoredRecord): boolean {
  return updatedAt <= MAX_AUTOMATIC_STAMP;
}

export type RecordLookup = (id: string) => StoredRecord | undefined;

export function mergeChanges(changes: readonly Change[]): Change {
  return {
    put: changes.flatMap(({ put = [] }) => put),
    remove: changes.flatMap(({ remove = [] }) => remove),
  };
}

function findLiveRecord(id: string, getRecord: RecordLookup) {
  const record = getRecord(id);
  return record && !isTombstone(record) ? (record as LedgerRecord) : undefined;
}

/** Converts `change` into the records and tombstones to store. */
export function stampChange(
  {
    put = [],
    remove = [],
    isAutomatic = false,
    automaticStamp = 0,
    isRollback,
  }: Change,
  getRecord: RecordLookup,
  { today, now }: Pick<RuleContext, 'today' | 'now'>,
): StoredRecord[] {
  const timestamp = isAutomatic ? automaticStamp : now;
  // Exceeding the previous stamp lets an edit win even when the clock is behind.
  const getUpdatedAt = (id: string) =>
    Math.max(timestamp, (getRecord(id)?.updatedAt ?? 0) + 1);

  const records = put.map((draft) => ({
    createdAt: timestamp,
    // Preserves createdAt, and fields that only a later version knows.
    ...findLiveRecord(draft.id, getRecord),
    ...draft,
    updatedAt: getUpdatedAt(draft.id),
  }));
  const tombstones = remove.map(({ type, id }): Tombstone => ({
    type,
    id,
    updatedAt: getUpdatedAt(id),
    deletedOn: today,
    ...(isRollback && { isRollback }),
  }));
  return [...records, ...tombstones];
}

/** Returns the change that undoes `change`. Call it before `change` is stored. */
export function invertChange(
  { put = [], remove = [] }: Change,
  getRecord: RecordLookup,
): Change {
  return {
    put: [...put, ...remove].flatMap(
      ({ id }) => findLiveRecord(id, getRecord) ?? [],
    ),
    remove: put.filter(({ id }) => !findLiveRecord(id, getRecord)),
  };
}
