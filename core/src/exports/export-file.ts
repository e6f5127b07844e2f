import type { CalendarDate } from '../dates';
import type { StoredRecord } from '../ledger/record';
import { type IncrementalTask, visitInBatches } from '../tasks';

export const EXPORT_FORMAT = 'ebbwise-export';
export const EXPORT_FORMAT_VERSION = 1;

/** The contents of an export file. Credentials and device state are never records. */
export interface DataExport {
  exportedOn: CalendarDate;
  /** Includes tombstones and unknown record types. */
  records: readonly StoredRecord[];
}

/** Returns JSON with one record per line, which text editors and diff tools can handle. */
export function* serializeExport({
  exportedOn,
  records,
}: DataExport): IncrementalTask<string> {
  const recordLines: string[] = [];
  yield* visitInBatches(records, (record) => {
    recordLines.push(`    ${JSON.stringify(record)}`);
  });
  return `{
  "format": "${EXPORT_FORMAT}",
  "formatVersion": ${EXPORT_FORMAT_VERSION},
  "exportedOn": "${exportedOn}",
  "records": [
${recordLines.join(',\n')}
  ]
}
`;
}
