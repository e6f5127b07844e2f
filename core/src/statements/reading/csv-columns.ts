import { maxBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';

import { normalizeWords } from '../text';
import type { CsvRecord } from './csv-records';
import { type Field, FIELD_COLUMN_NAMES, FIELDS } from './fields';
import { findDecimalMark, parseStatementAmount } from './parse-amount';
import { parseStatementDate, SPREADSHEET_SERIAL } from './parse-date';
import { ASSIGNABLE_FIELDS, type ColumnAssignment } from './read-options';

/** Column indexes per field. A row takes the first of them that is not empty. */
export type ColumnMap = Partial<Record<Field, number[]>>;

export const MAX_COLUMN_COUNT = 200;

const UNIT_SUFFIX = / (utc|usd|eur|gbp|cad|aud)$/;

export function isDateCell(cell: string): boolean {
  const date =
    parseStatementDate(cell, 'monthFirst') ??
    parseStatementDate(cell, 'dayFirst');
  // Outside a column known to hold dates, a serial number is more likely an amount.
  return date !== null && !SPREADSHEET_SERIAL.test(cell);
}

export function isAmountCell(cell: string): boolean {
  return parseStatementAmount(cell) !== null && !isDateCell(cell);
}

export function countColumns(records: readonly CsvRecord[]): number {
  const cellCounts = records.map(({ cells }) => cells.length);
  return Math.min(MAX_COLUMN_COUNT, Math.max(0, ...cellCounts));
}

export function mapColumnsByName(header: readonly string[]): ColumnMap {
  const exactNames = header.map(normalizeWords);
  const namesWithoutUnit = header.map((cell) =>
    normalizeWords(cell.split('(')[0] ?? '').replace(UNIT_SUFFIX, ''),
  );
  const columns: ColumnMap = {};
  for (const field of FIELDS) {
    const findIndexes = (names: string[]) =>
      FIELD_COLUMN_NAMES[field]
        .map((name) => names.indexOf(name))
        .filter((index) => index >= 0);
    const indexes = [exactNames, namesWithoutUnit]
      .map(findIndexes)
      .find(({ length }) => length > 0);
    if (indexes) columns[field] = indexes;
  }
  // A net amount must not stand in for a missing gross amount.
  columns.amount?.splice(1);
  return columns;
}

/** True if `balanceIndex` changes by `amountIndex` from row to row, in either row order. */
function isRunningBalance(
  records: readonly CsvRecord[],
  amountIndex: number,
  balanceIndex: number,
): boolean {
  const getValue = (rowIndex: number, columnIndex: number) =>
    parseStatementAmount(records[rowIndex]?.cells[columnIndex] ?? '') ?? NaN;
  const consistentRows = range(1, records.length).filter((rowIndex) => {
    const change =
      getValue(rowIndex, balanceIndex) - getValue(rowIndex - 1, balanceIndex);
    return (
      change === getValue(rowIndex, amountIndex) ||
      change === -getValue(rowIndex - 1, amountIndex)
    );
  });
  return consistentRows.length >= records.length / 2;
}

/** Finds the date, amount and description from the values in `records`. */
export function inferColumns(records: readonly CsvRecord[]): {
  assignment: ColumnAssignment;
  isAmountUnique: boolean;
} {
  const indexes = range(countColumns(records));
  const listValues = (index: number) =>
    records.map(({ cells }) => cells[index] ?? '').filter(Boolean);
  const filterColumns = (predicate: (cell: string) => boolean) =>
    indexes.filter((index) => {
      const values = listValues(index);
      return values.filter(predicate).length > values.length / 2;
    });

  // Check and card numbers have neither decimals nor signs.
  const [amount, ...otherAmounts] = filterColumns(isAmountCell).filter(
    (index) =>
      listValues(index).some(
        (cell) => findDecimalMark(cell) !== undefined || /^\D/.test(cell),
      ),
  );
  const description = maxBy(
    filterColumns((cell) => !isDateCell(cell) && !isAmountCell(cell)),
    (index) => sumBy([...new Set(listValues(index))], ({ length }) => length),
  );
  return {
    assignment: { date: filterColumns(isDateCell)[0], amount, description },
    isAmountUnique:
      amount !== undefined &&
      otherAmounts.every((index) => isRunningBalance(records, amount, index)),
  };
}

export function toAssignment(columns: ColumnMap): ColumnAssignment {
  return Object.fromEntries(
    ASSIGNABLE_FIELDS.flatMap((field) =>
      (columns[field] ?? []).slice(0, 1).map((index) => [field, index]),
    ),
  );
}

export function toColumnMap(assignment: ColumnAssignment): ColumnMap {
  const columns: ColumnMap = {};
  for (const field of ASSIGNABLE_FIELDS) {
    const index = assignment[field];
    if (index !== undefined) columns[field] = [index];
  }
  return columns;
}
