import { z } from 'zod';

import { calendarDateSchema } from '../dates';
import { createLedger } from '../ledger/ledger';
import type { StoredRecord } from '../ledger/record';
import { type IncrementalTask, visitInBatches } from '../tasks';
import {
  type DataExport,
  EXPORT_FORMAT,
  EXPORT_FORMAT_VERSION,
} from './export-file';
import { findInvalidField } from './record-validation';

/** About three times the export of a ledger with 50,000 transactions. */
export const MAX_EXPORT_MEGABYTES = 100;

type ExportProblem =
  | {
      cause:
        | 'tooLarge'
        | 'empty'
        | 'notAnExport'
        | 'truncated'
        | 'malformed'
        | 'newerVersion'
        | 'missingSettings';
    }
  | { cause: 'invalidHeader'; field: string }
  /** `recordNumber` counts from 1. */
  | { cause: 'duplicateRecord'; recordNumber: number }
  | { cause: 'invalidRecord'; recordNumber: number; field: string };

export class ExportFileError extends Error {
  readonly problem: ExportProblem;

  constructor(problem: ExportProblem) {
    super(`Cannot read the export file: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

const FORMAT_MARKER = new RegExp(`"format"\\s*:\\s*"${EXPORT_FORMAT}"`);
const CLOSING_BRACKETS = /\n\s*\][\s,]*\}/;

/** The one field that every version has. */
const versionSchema = z.object({ formatVersion: z.int().positive() });

const envelopeSchema = versionSchema.extend({
  exportedOn: calendarDateSchema,
  records: z.array(z.unknown()),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ExportFileError({
      cause: CLOSING_BRACKETS.test(text.slice(-100))
        ? 'malformed'
        : 'truncated',
    });
  }
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> {
  if (text.trim() === '') throw new ExportFileError({ cause: 'empty' });
  if (!FORMAT_MARKER.test(text))
    throw new ExportFileError({ cause: 'notAnExport' });

  const json = parseJson(text);
  const version = versionSchema.safeParse(json).data?.formatVersion ?? 0;
  if (version > EXPORT_FORMAT_VERSION)
    throw new ExportFileError({ cause: 'newerVersion' });

  const { data: envelope, error } = envelopeSchema.safeParse(json);
  if (envelope) return envelope;
  const field = String(error.issues[0]?.path[0] ?? 'format');
  throw new ExportFileError({ cause: 'invalidHeader', field });
}

function* validateRecords(values: unknown[]): IncrementalTask<StoredRecord[]> {
  const recordsById = new Map<string, StoredRecord>();
  yield* visitInBatches(values, (value) => {
    const recordNumber = recordsById.size + 1;
    const field = findInvalidField(value);
    if (field !== null)
      throw new ExportFileError({
        cause: 'invalidRecord',
        recordNumber,
        field,
      });

    // The original is kept: zod's output omits the fields of later versions.
    const record = value as StoredRecord;
    if (recordsById.has(record.id))
      throw new ExportFileError({ cause: 'duplicateRecord', recordNumber });
    recordsById.set(record.id, record);
  });
  return [...recordsById.values()];
}

/** Throws an ExportFileError for a file that must not be read into memory. */
export function assertExportSize(byteCount: number): void {
  if (byteCount > MAX_EXPORT_MEGABYTES * 1_000_000)
    throw new ExportFileError({ cause: 'tooLarge' });
}

/** Throws an ExportFileError unless all of `text` is valid. */
export function* readExport(text: string): IncrementalTask<DataExport> {
  const envelope = parseEnvelope(text);
  const records = yield* validateRecords(envelope.records);

  const settingRecords = records.filter(({ type }) => type === 'setting');
  if (createLedger(settingRecords).settings.firstUseDate === null)
    throw new ExportFileError({ cause: 'missingSettings' });
  return { exportedOn: envelope.exportedOn, records };
}
