import {
  type CalendarDate,
  isTombstone,
  type RecordLookup,
  type StoredRecord,
  type Tombstone,
} from '@ebbwise/core';

export interface LocalRecords {
  getRecord: RecordLookup;
  listRecords: () => StoredRecord[];
}

/** The server's records, by id. */
type RemoteRecords = ReadonlyMap<string, StoredRecord>;

export interface MergePlan {
  /** Replace the local versions, and leave the queue. */
  recordsToStore: StoredRecord[];
  /** Local versions that the server lacks. */
  recordsToQueue: StoredRecord[];
}

/**
 * The server's order, without its last step: it breaks a full tie by
 * ciphertext, so in a full tie a device takes the server's version.
 */
function isNewer(
  record: StoredRecord,
  other: StoredRecord | undefined,
): boolean {
  if (!other) return true;
  return record.updatedAt === other.updatedAt
    ? isTombstone(record) && !isTombstone(other)
    : record.updatedAt > other.updatedAt;
}

/** For `remote` records that follow a cursor. */
export function planIncrementalMerge(
  local: LocalRecords,
  remote: RemoteRecords,
): MergePlan {
  return {
    recordsToStore: [...remote.values()].filter((remoteRecord) => {
      const localRecord = local.getRecord(remoteRecord.id);
      return !localRecord || !isNewer(localRecord, remoteRecord);
    }),
    recordsToQueue: [],
  };
}

/** For when `remote` is everything that the server has. */
export function planFullMerge(
  local: LocalRecords,
  remote: RemoteRecords,
): MergePlan {
  return {
    ...planIncrementalMerge(local, remote),
    recordsToQueue: local
      .listRecords()
      .filter((record) => isNewer(record, remote.get(record.id))),
  };
}

const isSetting = ({ type }: StoredRecord) => type === 'setting';

/** A full merge in which the account's settings, if it has any, replace this device's. */
export function planFirstMerge(
  local: LocalRecords,
  remote: RemoteRecords,
  today: CalendarDate,
): MergePlan {
  const plan = planFullMerge(local, remote);
  const remoteSettings = [...remote.values()].filter(isSetting);
  if (remoteSettings.length === 0) return plan;

  // A setting that the account never stored is at its default there.
  const resetSettings = local
    .listRecords()
    .filter((record) => isSetting(record) && !remote.has(record.id))
    .map(({ type, id }): Tombstone => ({
      type,
      id,
      updatedAt: 0,
      deletedOn: today,
    }));
  const omitSettings = (records: StoredRecord[]) =>
    records.filter((record) => !isSetting(record));
  return {
    recordsToStore: [
      ...omitSettings(plan.recordsToStore),
      ...remoteSettings,
      ...resetSettings,
    ],
    recordsToQueue: omitSettings(plan.recordsToQueue),
  };
}
