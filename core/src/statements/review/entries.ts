import { memoize } from 'es-toolkit/function';

import { type CalendarDate, toDayNumber } from '../../dates';
import type { Cents } from '../../money';
import { type IncrementalTask, visitInBatches } from '../../tasks';
import { getFeeId } from '../import-records';
import {
  findNamedProcessor,
  PROCESSOR_LABELS,
  type ProcessorId,
} from '../processors';
import type { StatementRow } from '../reading/statement';
import { createWordPattern, hashText, normalizeWords } from '../text';
import { createPayee, extractPayeeName, type Payee } from './payee';

export type EntryKind =
  | 'income'
  | 'expense'
  | 'fee'
  | 'refund'
  | 'transfer'
  | 'taxPayment'
  | 'taxRefund';

/** One movement of money to review: a row, or the fee on a row. */
export interface ImportEntry {
  /** Derived from the row, so every device and every import arrives at the same one. */
  id: string;
  row: StatementRow;
  date: CalendarDate;
  dayNumber: number;
  /** Money in is positive. */
  amount: Cents;
  note: string;
  payee: Payee;
  kind: EntryKind;
  /** The processor that this row of a bank's file came from or went to. */
  processor: ProcessorId | null;
}

const IRS_PATTERN = createWordPattern(
  'irs|usataxpymt|eftps|internal revenue|(us|united states) treasury',
);
const IRS_PAYEE = createPayee('IRS');

function classifyRow(row: StatementRow, words: string): EntryKind {
  // A row that its file has tagged is already known to be income or an expense.
  if (row.tag === null && IRS_PATTERN.test(words)) {
    return row.amount < 0 ? 'taxPayment' : 'taxRefund';
  }
  if (row.isTransfer) return 'transfer';
  if (row.amount < 0) return 'expense';
  return row.isRefund ? 'refund' : 'income';
}

export function getFeeNote(processor: ProcessorId | null | undefined): string {
  return `${processor ? PROCESSOR_LABELS[processor] : 'Processing'} fee`;
}

/** True if two entry ids differ in nothing but their date. */
export function isSameIdentity(firstId: string, secondId: string): boolean {
  const prefixLength = 'row:YYYY-MM-DD'.length;
  return firstId.slice(prefixLength) === secondId.slice(prefixLength);
}

export function* createEntries(
  rows: readonly StatementRow[],
  fileProcessor: ProcessorId | null,
): IncrementalTask<ImportEntry[]> {
  const entries: ImportEntry[] = [];
  const repeatCounts = new Map<string, number>();
  const getPayee = memoize(createPayee);
  const feeNote = getFeeNote(fileProcessor);

  yield* visitInBatches(rows, (row) => {
    const { date, amount, account, externalId } = row;
    const words = normalizeWords(row.description);
    const identity = `${date}:${amount}:${hashText(`${account}|${externalId || words}`)}`;
    // Identical rows of one day are numbered, so that each keeps its own id.
    const repeatIndex = repeatCounts.get(identity) ?? 0;
    repeatCounts.set(identity, repeatIndex + 1);

    const kind = classifyRow(row, words);
    const isTax = kind === 'taxPayment' || kind === 'taxRefund';
    const entry: ImportEntry = {
      id: `row:${identity}:${repeatIndex}`,
      row,
      date,
      dayNumber: toDayNumber(date),
      amount,
      note: row.description,
      payee: isTax ? IRS_PAYEE : getPayee(extractPayeeName(row.counterparty)),
      kind,
      processor: fileProcessor ? null : findNamedProcessor(words),
    };
    if (amount !== 0) entries.push(entry);
    if (row.fee !== 0) {
      entries.push({
        ...entry,
        id: getFeeId(entry.id),
        amount: -row.fee,
        note: feeNote,
        payee: getPayee(`${feeNote}s`),
        kind: row.fee > 0 ? 'fee' : 'refund',
        processor: null,
      });
    }
  });
  return entries.sort((a, b) => a.dayNumber - b.dayNumber);
}
