import {
  type IncrementalTask,
  runToCompletion,
  scaleProgress,
  visitInBatches,
} from '../../tasks';
import { cleanText } from '../text';
import { inferConventions } from './conventions';
import type { RawRow } from './fields';
import { readCsv } from './read-csv';
import { isOfx, readOfx } from './read-ofx';
import type { ReadOptions } from './read-options';
import { createRowReader } from './read-row';
import {
  createRefusal,
  MAX_STATEMENT_BYTES,
  type Statement,
  type StatementProblem,
} from './statement';

const MAX_EXCERPT_LENGTH = 120;

function createProblem(
  { line, cells }: RawRow,
  message: string,
): StatementProblem {
  const excerpt = cells.filter(Boolean).join(', ').slice(0, MAX_EXCERPT_LENGTH);
  return { line, message, excerpt: cleanText(excerpt) };
}

export function* readStatementIncrementally(
  text: string,
  options: ReadOptions = {},
): IncrementalTask<Statement> {
  if (text.length > MAX_STATEMENT_BYTES) return createRefusal('tooLarge');
  const source = text
    .replace(/\r\n?/g, '\n')
    .replaceAll('\ufeff', '')
    .trimEnd();
  if (source === '') return createRefusal('empty');

  const raw = yield* scaleProgress(
    0,
    0.5,
    isOfx(source) ? readOfx(source) : readCsv(source, options.columns),
  );
  if (typeof raw === 'string') return createRefusal(raw);

  const conventions = inferConventions(raw, options);
  const statement: Statement = {
    rows: [],
    problems: [],
    skipped: [],
    refusal: null,
    questions: raw.isAssignmentUncertain
      ? ['columns', ...conventions.questions]
      : conventions.questions,
    layoutKey: raw.layoutKey,
    columns: raw.columns,
    assignment: raw.assignment,
    processor: raw.profile?.processor ?? null,
  };
  const readRow = createRowReader(conventions, raw.profile);
  const addRow = (rawRow: RawRow) => {
    const result = readRow(rawRow);
    if (result.outcome === 'read') {
      statement.rows.push(...result.rows);
    } else {
      const list = result.outcome === 'skipped' ? 'skipped' : 'problems';
      statement[list].push(createProblem(rawRow, result.message));
    }
  };
  yield* scaleProgress(0.5, 1, visitInBatches(raw.rows, addRow));
  return statement;
}

/** Reads the text of a CSV, OFX, QFX or QBO file. It never throws. */
export function readStatement(text: string, options?: ReadOptions): Statement {
  return runToCompletion(readStatementIncrementally(text, options));
}
