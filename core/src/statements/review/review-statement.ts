import { partition } from 'es-toolkit/array';

import type { CalendarDate, DateRange } from '../../dates';
import type { Ledger } from '../../ledger/ledger';
import { sumAmounts } from '../../money';
import {
  type IncrementalTask,
  scaleProgress,
  visitInBatches,
} from '../../tasks';
import { previewChange } from '../preview-change';
import { PROCESSOR_LABELS } from '../processors';
import type { Statement, StatementRow } from '../reading/statement';
import { type BillOffer, listBillOffers } from './bill-offers';
import { createStatusLookup } from './duplicates';
import { createEntries, type ImportEntry } from './entries';
import { filterGroup, groupEntries, type PayeeGroup } from './groups';
import { allocateInvoices } from './invoice-payouts';
import {
  listMatchCandidates,
  type Match,
  type ReviewedFile,
} from './match-candidates';
import { matchEntries } from './matching';
import { assignAccountRowIds, findOtherAccountImports } from './other-accounts';
import {
  allocateTransfers,
  listProcessorTransfers,
  type PendingTransfer,
  supersedeBankRows,
} from './processor-transfers';

const GROUP_BATCH_SIZE = 50;

/** A statement compared with the ledger, before the user has decided anything. */
export interface ImportReview {
  statement: Statement;
  range: DateRange;
  /** Every entry that is not a duplicate, matched and deleted ones included. */
  groups: PayeeGroup[];
  /** By entry id. */
  matches: ReadonlyMap<string, Match>;
  duplicates: ImportEntry[];
  /** Entries that the user imported before and then deleted. */
  deletedIds: ReadonlySet<string>;
  /** Rows left out because they are in another currency. */
  foreignRows: StatementRow[];
  billOffers: BillOffer[];
  newTransfers: PendingTransfer[];
}

export interface ReviewOptions {
  today: CalendarDate;
  /** Takes amounts in another currency as written. They are never converted. */
  includesForeignRows?: boolean;
}

function isForeignRow(row: StatementRow, ledgerCurrency: string): boolean {
  return row.currency !== null && row.currency !== ledgerCurrency;
}

/** Matches processor transfers first, then equal amounts, then invoices net of a fee. */
function* findMatches(
  ledger: Ledger,
  entries: readonly ImportEntry[],
  knownRowIds: readonly string[],
  file: ReviewedFile,
): IncrementalTask<Map<string, Match>> {
  if (entries.length === 0) return new Map();
  const transfers = allocateTransfers(
    ledger,
    ledger.processorTransfers,
    entries,
  );
  const matches = yield* matchEntries(
    entries.filter(({ id }) => !transfers.has(id)),
    listMatchCandidates(ledger, file, new Set(knownRowIds)),
  );
  for (const [entryId, { id, processor, date, amount }] of transfers) {
    const name = PROCESSOR_LABELS[processor];
    matches.set(entryId, {
      kind: 'processorFile',
      name,
      date,
      amount,
      recordIds: [id],
    });
  }

  yield 1;
  const paidOutInvoices = allocateInvoices(
    ledger,
    entries.filter(({ id, kind }) => kind === 'income' && !matches.has(id)),
    [...matches.values()].flatMap(({ recordIds }) => recordIds),
  );
  for (const [entryId, invoices] of paidOutInvoices) {
    matches.set(entryId, {
      kind: 'invoice',
      name: invoices.map(({ note }) => note).join(', '),
      date: invoices[0]?.date ?? file.range.start,
      amount: sumAmounts(invoices),
      recordIds: invoices.map(({ id }) => id),
    });
  }
  return matches;
}

function listNewTransfers(
  { processorTransfers }: Ledger,
  { processor }: Statement,
  entries: readonly ImportEntry[],
): PendingTransfer[] {
  if (!processor) return [];
  const knownIds = new Set(processorTransfers.map(({ id }) => id));
  return listProcessorTransfers(entries, processor).filter(
    ({ id }) => !knownIds.has(id),
  );
}

export function* reviewStatement(
  ledger: Ledger,
  statement: Statement,
  { today, includesForeignRows = false }: ReviewOptions,
): IncrementalTask<ImportReview> {
  const { processor, layoutKey } = statement;
  const [foreignRows, rows] = partition(
    statement.rows,
    (row) =>
      !includesForeignRows && isForeignRow(row, ledger.settings.currency),
  );
  const rawEntries = yield* scaleProgress(
    0,
    0.35,
    createEntries(rows, processor),
  );
  const range = {
    start: rawEntries[0]?.date ?? today,
    end: rawEntries.at(-1)?.date ?? today,
  };
  // A processor's rows have unique ids, and can repeat those of a bank account.
  const otherImportIds = processor
    ? new Set<string>()
    : yield* scaleProgress(
        0.35,
        0.4,
        findOtherAccountImports(ledger, rawEntries, { layoutKey, range }),
      );
  const { entries, identicalRowMatches } = yield* scaleProgress(
    0.4,
    0.5,
    assignAccountRowIds(ledger, rawEntries, otherImportIds),
  );

  const getStatus = createStatusLookup(ledger, entries);
  const duplicates: ImportEntry[] = [];
  const otherEntries: ImportEntry[] = [];
  const deletedIds = new Set<string>();
  const partitionEntry = (entry: ImportEntry) => {
    const status = getStatus(entry);
    (status === 'duplicate' ? duplicates : otherEntries).push(entry);
    if (status === 'deleted') deletedIds.add(entry.id);
  };
  yield* scaleProgress(0.5, 0.6, visitInBatches(entries, partitionEntry));

  // A superseded bank row frees the invoice or bill that it had matched.
  const newTransfers = listNewTransfers(ledger, statement, entries);
  const supersededLedger = yield* scaleProgress(
    0.6,
    0.65,
    previewChange(ledger, supersedeBankRows(ledger, newTransfers), today),
  );
  const [identicalEntries, unmatchedEntries] = partition(
    otherEntries.filter(({ id }) => !deletedIds.has(id)),
    ({ id }) => identicalRowMatches.has(id),
  );
  const knownRowIds = [
    ...duplicates.map(({ id }) => id),
    ...[...identicalRowMatches.values()].flatMap(({ recordIds }) => recordIds),
  ];
  const matches = yield* scaleProgress(
    0.65,
    0.8,
    findMatches(supersededLedger, unmatchedEntries, knownRowIds, {
      layoutKey,
      range,
      otherImportIds,
    }),
  );
  for (const { id } of identicalEntries) {
    matches.set(id, identicalRowMatches.get(id) as Match);
  }
  const groups = yield* scaleProgress(
    0.8,
    0.95,
    groupEntries(ledger, otherEntries, entries, processor),
  );

  const billOffers: BillOffer[] = [];
  const isNew = ({ id }: ImportEntry) =>
    !matches.has(id) && !deletedIds.has(id);
  const paysBill = ({ id }: ImportEntry) =>
    ['paidBill', 'unpaidBill'].includes(matches.get(id)?.kind ?? '');
  const addOffers = (group: PayeeGroup) => {
    if (group.entries.length < 2 || group.entries.some(paysBill)) return;
    const context = { today, statementEnd: range.end };
    billOffers.push(
      ...listBillOffers(ledger, filterGroup(group, isNew), context),
    );
  };
  yield* scaleProgress(
    0.95,
    1,
    visitInBatches(groups, addOffers, GROUP_BATCH_SIZE),
  );

  return {
    statement,
    range,
    groups,
    matches,
    duplicates,
    deletedIds,
    foreignRows,
    billOffers,
    newTransfers,
  };
}
