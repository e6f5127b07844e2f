import { range } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';

import {
  type IncrementalTask,
  scaleProgress,
  visitInBatches,
} from '../../tasks';
import { cleanText, hashText, normalizeWords } from '../text';
import {
  type ColumnMap,
  countColumns,
  inferColumns,
  mapColumnsByName,
  toAssignment,
  toColumnMap,
} from './csv-columns';
import { type CsvRecord, splitRecords } from './csv-records';
import { type CsvTable, locateTable } from './csv-table';
import type { Field, RawRow, RawStatement } from './fields';
import { findCurrency } from './parse-amount';
import { ASSIGNABLE_FIELDS, type ColumnAssignment } from './read-options';
import { findSourceProfile } from './source-profiles';
import {
  MAX_STATEMENT_ROWS,
  type StatementColumn,
  type StatementRefusal,
} from './statement';

function resolveColumns(
  { header, isHeaderRecognized, samples }: CsvTable,
  manualAssignment: ColumnAssignment | undefined,
): { columnMap: ColumnMap; isUncertain: boolean } {
  const namedColumns = mapColumnsByName(header?.cells ?? []);
  if (manualAssignment) {
    // An unchanged field keeps its fallback columns, and so its rows keep their ids.
    const changedFields = ASSIGNABLE_FIELDS.filter(
      (field) => manualAssignment[field] !== namedColumns[field]?.[0],
    );
    return {
      columnMap: {
        ...toColumnMap(manualAssignment),
        ...omit(namedColumns, changedFields),
      },
      isUncertain: false,
    };
  }

  const { assignment, isAmountUnique } = inferColumns(samples);
  if (namedColumns.debit ?? namedColumns.credit) delete assignment.amount;
  // A lone debit or credit column suggests that its counterpart has an unknown name.
  const isCounterpartMissing =
    !namedColumns.amount && !(namedColumns.debit && namedColumns.credit);
  return {
    columnMap: { ...toColumnMap(assignment), ...namedColumns },
    isUncertain: header
      ? !isHeaderRecognized || isCounterpartMissing
      : !isAmountUnique,
  };
}

function describeColumns({ header, samples }: CsvTable): StatementColumn[] {
  return range(countColumns(header ? [header] : samples)).map((index) => ({
    name: cleanText(header?.cells[index] ?? '') || `Column ${index + 1}`,
    sample: cleanText(
      samples.map(({ cells }) => cells[index]).find(Boolean) ?? '',
    ),
  }));
}

function getLayoutKey({ header, samples }: CsvTable): string {
  const features = header
    ? header.cells.map(normalizeWords)
    : [countColumns(samples), inferColumns(samples).assignment.description];
  return hashText(features.join());
}

function createRowMapper(header: CsvRecord | undefined, columnMap: ColumnMap) {
  const fieldColumns = Object.entries(columnMap) as [Field, number[]][];
  const [amountIndex = -1] = columnMap.amount ?? columnMap.debit ?? [];
  const currency = findCurrency(header?.cells[amountIndex] ?? '');
  const columnCount = header?.cells.length ?? Infinity;

  return ({ line, cells }: CsvRecord): RawRow => {
    const fields: RawRow['fields'] = { currency };
    for (const [field, indexes] of fieldColumns) {
      const index = indexes.find((candidate) => cells[candidate]);
      if (index !== undefined) fields[field] = cells[index];
    }
    const hasExtraCells = cells.slice(columnCount).some(Boolean);
    return { line, cells, fields, hasExtraCells };
  };
}

export function* readCsv(
  text: string,
  manualAssignment: ColumnAssignment | undefined,
): IncrementalTask<RawStatement | StatementRefusal> {
  const table = locateTable(text);
  if (!table) return 'notStatement';

  const { delimiter, header } = table;
  const headerLine = header?.line ?? 0;
  const allRecords = yield* scaleProgress(
    0,
    0.7,
    splitRecords(text, delimiter),
  );
  const records = allRecords?.filter(({ line }) => line > headerLine);
  if (!records || records.length > MAX_STATEMENT_ROWS) return 'tooManyRows';

  const { columnMap, isUncertain } = resolveColumns(table, manualAssignment);
  const toRawRow = createRowMapper(header, columnMap);
  const rows: RawRow[] = [];
  yield* scaleProgress(
    0.7,
    1,
    visitInBatches(records, (record) => rows.push(toRawRow(record))),
  );
  return {
    rows,
    profile: findSourceProfile(header?.cells.map(normalizeWords) ?? []),
    layoutKey: getLayoutKey(table),
    columns: describeColumns(table),
    assignment: toAssignment(columnMap),
    isAssignmentUncertain: isUncertain,
  };
}
