import Papa from 'papaparse';

import {
  BATCH_SIZE,
  type IncrementalTask,
  scaleProgress,
  visitInBatches,
} from '../../tasks';
import { MAX_STATEMENT_ROWS } from './statement';

/** Leaves room for title rows. It bounds blank and non-blank records separately. */
const MAX_RECORD_COUNT = MAX_STATEMENT_ROWS + 100;

export interface CsvRecord {
  line: number;
  cells: string[];
}

/** Papa Parse reads an opening quote that follows a space as literal text. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  // Inside a quoted field, a quote is followed by another, or by the field's end.
  const openingQuote = new RegExp(
    `[${delimiter}] +"(?=[^"${delimiter}\\n])`,
    'g',
  );
  return text.replace(openingQuote, `${delimiter}"`);
}

/** Returns the non-blank records of `text`, or null if there are too many. Lines end in LF. */
export function* splitRecords(
  text: string,
  delimiter: string,
): IncrementalTask<CsvRecord[] | null> {
  const source = removeSpacesBeforeQuotes(text, delimiter);
  // Fast mode would split all the remaining text again for every batch.
  const config = { delimiter, newline: '\n', fastMode: false } as const;
  const records: CsvRecord[] = [];
  let blankCount = 0;
  let offset = 0;
  let line = 1;

  const addRecord = (rawCells: string[], lineCount: number) => {
    const cells = rawCells.map((cell) => (cell === ' ""' ? '' : cell.trim()));
    if (cells.some(Boolean)) records.push({ line, cells });
    else blankCount += 1;
    line += lineCount;
  };

  while (offset < source.length) {
    yield offset / source.length;
    const batchOffset = offset;
    const batchEndLine = line + BATCH_SIZE;
    let malformedLines: string[] = [];
    Papa.parse<string[]>(source.slice(batchOffset), {
      ...config,
      step: ({ data, errors, meta }, parser) => {
        const recordEnd = batchOffset + meta.cursor;
        const lines = source.slice(offset, recordEnd).split('\n');
        if (lines.at(-1) === '') lines.pop();
        offset = recordEnd;
        if (errors.length === 0) addRecord(data, lines.length);
        else malformedLines = lines;
        if (errors.length > 0 || line >= batchEndLine) parser.abort();
      },
    });

    const recordCount = records.length + malformedLines.length;
    if (Math.max(recordCount, blankCount) > MAX_RECORD_COUNT) return null;
    // An unbalanced quote consumes the lines after it, so each is parsed alone.
    yield* scaleProgress(
      batchOffset / source.length,
      offset / source.length,
      visitInBatches(malformedLines, (lineText) =>
        addRecord(Papa.parse<string[]>(lineText, config).data[0] ?? [], 1),
      ),
    );
  }
  return records;
}
