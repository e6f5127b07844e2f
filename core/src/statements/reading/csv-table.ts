import { maxBy } from 'es-toolkit/array';

import { runToCompletion } from '../../tasks';
import {
  isAmountCell,
  isDateCell,
  mapColumnsByName,
  MAX_COLUMN_COUNT,
  toAssignment,
} from './csv-columns';
import { type CsvRecord, splitRecords } from './csv-records';
import { isAssignmentComplete } from './read-options';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_000;
const SAMPLE_RECORD_COUNT = 60;

export interface CsvTable {
  delimiter: string;
  header: CsvRecord | undefined;
  /** True if the header names a date column and an amount column. */
  isHeaderRecognized: boolean;
  /** The first records below the header that hold a date and a number. */
  samples: CsvRecord[];
}

function isDataRecord({ cells }: CsvRecord): boolean {
  return cells.some(isDateCell) && cells.some(isAmountCell);
}

function isRecognizedHeader({ cells }: CsvRecord): boolean {
  return (
    cells.length > 1 &&
    !cells.some(isDateCell) &&
    isAssignmentComplete(toAssignment(mapColumnsByName(cells)))
  );
}

/** Returns the record above the first data record if it is a row of labels. */
function findUnrecognizedHeader(records: readonly CsvRecord[]) {
  const candidate = records[records.findIndex(isDataRecord) - 1];
  const labels = candidate?.cells.filter(Boolean) ?? [];
  const hasValue = labels.some(isDateCell) || labels.some(isAmountCell);
  return labels.length > 1 && !hasValue ? candidate : undefined;
}

function readTable(sampleText: string, delimiter: string): CsvTable {
  const records = (runToCompletion(splitRecords(sampleText, delimiter)) ?? [])
    .slice(0, SAMPLE_RECORD_COUNT)
    .filter(({ cells }) => cells.length <= MAX_COLUMN_COUNT);
  const recognizedHeader = records.find(isRecognizedHeader);
  const header = recognizedHeader ?? findUnrecognizedHeader(records);
  return {
    delimiter,
    header,
    isHeaderRecognized: recognizedHeader !== undefined,
    samples: records.filter(
      (record) => record.line > (header?.line ?? 0) && isDataRecord(record),
    ),
  };
}

function scoreTable({ isHeaderRecognized, samples }: CsvTable): number {
  if (isHeaderRecognized) return SAMPLE_RECORD_COUNT + samples.length;
  // Split at its decimal comma, "1.2.2026;Rent;-9,50" also has a date and a number.
  const isSplitCleanly = ({ cells }: CsvRecord) =>
    cells.some((cell) => isDateCell(cell) && !/[;\t|]/.test(cell));
  return samples.filter(isSplitCleanly).length;
}

/**
 * Finds the delimiter and header from the start of `text`. Papa Parse's own
 * guess counts fields per line, which title rows and decimal commas mislead.
 */
export function locateTable(text: string): CsvTable | undefined {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const tables = DELIMITERS.filter((delimiter) =>
    sampleText.includes(delimiter),
  ).map((delimiter) => readTable(sampleText, delimiter));
  const table = maxBy(tables, scoreTable);
  return table && scoreTable(table) > 0 ? table : undefined;
}
