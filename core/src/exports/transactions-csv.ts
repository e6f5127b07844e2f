import { capitalize } from 'es-toolkit/string';

import type { IncrementalTask } from '../tasks';
import { CATEGORY_LABELS, TAG_LABELS } from '../transactions/classification';
import { getSignedAmount, type Transaction } from '../transactions/transaction';
import { escapeFormula, formatCsvAmount, serializeCsv } from './csv';

/** The statement importer recognizes a file by these columns. */
const HEADER = [
  'Date',
  'Description',
  'Amount',
  'Type',
  'Tag',
  'Category',
  'Status',
  'Tax reserve',
  'Source',
];

function getCells(transaction: Transaction): string[] {
  const { date, note, kind, tag, categoryId, source } = transaction;
  return [
    date,
    escapeFormula(note),
    formatCsvAmount(getSignedAmount(transaction)),
    transaction.isRefund ? 'Refund' : capitalize(kind),
    TAG_LABELS[tag],
    categoryId ? CATEGORY_LABELS[categoryId] : '',
    transaction.isExpected ? 'Expected' : 'Cleared',
    formatCsvAmount(transaction.reserveAmount),
    capitalize(source),
  ];
}

export function serializeTransactionsCsv(
  transactions: readonly Transaction[],
): IncrementalTask<string> {
  return serializeCsv(HEADER, transactions, getCells);
}
