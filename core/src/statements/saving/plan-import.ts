import { compact, uniq } from 'es-toolkit/array';

import type { BillLink } from '../../bills/payments';
import type { CalendarDate } from '../../dates';
import type { Change, Draft, Rule } from '../../ledger/change';
import type { Ledger } from '../../ledger/ledger';
import {
  type IncrementalTask,
  runToCompletion,
  visitInBatches,
} from '../../tasks';
import type { QuarterKey } from '../../tax/quarter-dates';
import type { GroupChoice } from '../import-records';
import type { ReadOptions } from '../reading/read-options';
import type { BillOffer } from '../review/bill-offers';
import {
  getGroupChoice,
  type ImportDecisions,
  omitKnownEntries,
} from '../review/decisions';
import type { ImportEntry } from '../review/entries';
import { findImportId, indexTransactionsById } from '../review/imported-rows';
import { supersedeBankRows } from '../review/processor-transfers';
import { assignQuarters } from '../review/payment-quarters';
import type { ImportReview } from '../review/review-statement';
import { createBillDrafts } from './bill-drafts';
import { hashText } from '../text';
import {
  createMatchDrafts,
  createRowDraft,
  createTaxPaymentDrafts,
  type DraftContext,
} from './row-drafts';

export interface ImportInput {
  fileName: string;
  /** The options that the statement was read with, remembered for its layout. */
  readOptions: ReadOptions;
  review: ImportReview;
  decisions: ImportDecisions;
}

export interface ImportPlan {
  importId: string;
  change: Change;
  /** What `change` was computed from. */
  ledger: Ledger;
  input: ImportInput;
}

/** Returns the offers whose charges are all being added as expenses. */
export function listAvailableBillOffers(
  { billOffers }: ImportReview,
  decisions: ImportDecisions,
): BillOffer[] {
  const excludedIds = [...decisions.excludedIds];
  return billOffers.filter(
    ({ group, billLinks }) =>
      getGroupChoice(group, decisions).treatment === 'expense' &&
      !excludedIds.some((id) => billLinks.has(id)),
  );
}

export function listAcceptedBillOffers({
  review,
  decisions,
}: ImportInput): BillOffer[] {
  return listAvailableBillOffers(review, decisions).filter(({ id }) =>
    decisions.acceptedBillIds.has(id),
  );
}

/** Equal on two devices that import the same rows, and distinct from earlier imports. */
function deriveImportId(
  { statementImports }: Ledger,
  { groups }: ImportReview,
) {
  const digest = hashText(
    groups.map(({ entries }) => [entries.length, entries[0]?.id]).join(),
  );
  const usedIds = new Set(statementImports.map(({ id }) => id));
  let sequenceNumber = 0;
  while (usedIds.has(`import:${digest}:${sequenceNumber}`)) sequenceNumber += 1;
  return `import:${digest}:${sequenceNumber}`;
}

interface DecidedEntry {
  entry: ImportEntry;
  choice: GroupChoice;
  /** Set for a new tax payment. */
  quarter: QuarterKey | undefined;
}

function listDecidedEntries(
  ledger: Ledger,
  { review, decisions }: ImportInput,
): DecidedEntry[] {
  return review.groups.flatMap((group) => {
    const choice = getGroupChoice(group, decisions);
    const quarters =
      choice.treatment === 'taxPayment'
        ? assignQuarters(
            ledger,
            omitKnownEntries(group, review, decisions.separateIds),
            decisions,
          )
        : undefined;
    return group.entries.map((entry) => ({
      entry,
      choice,
      quarter: quarters?.get(entry.id),
    }));
  });
}

function createEntryDrafts(
  { entry, choice, quarter }: DecidedEntry,
  billLink: BillLink | undefined,
  { review, decisions }: ImportInput,
  context: DraftContext,
): Draft[] {
  const isSeparate = decisions.separateIds.has(entry.id);
  if (review.deletedIds.has(entry.id) && !isSeparate) return [];
  const row = createRowDraft(entry, choice, context);

  const match = review.matches.get(entry.id);
  if (match && !isSeparate)
    return createMatchDrafts(row, match, context.ledger);
  if (choice.treatment === 'exclude' || decisions.excludedIds.has(entry.id)) {
    return [];
  }
  if (quarter) {
    return createTaxPaymentDrafts(row, quarter, entry.kind === 'taxPayment');
  }
  return [billLink ? { ...row, billLink } : row];
}

function createPreferenceDrafts({
  readOptions,
  review,
  decisions,
}: ImportInput): Draft[] {
  const { layoutKey } = review.statement;
  const choices = Object.entries(decisions.choices).map(
    ([id, choice]): Draft => ({ type: 'payeeChoice', id, choice }),
  );
  if (Object.keys(readOptions).length === 0) return choices;
  const id = `layout:${layoutKey}`;
  return [
    ...choices,
    { type: 'statementLayout', id, layoutKey, options: readOptions },
  ];
}

function listOverlappedImportIds(
  ledger: Ledger,
  { review, decisions }: ImportInput,
): string[] {
  const confirmedRowIds = [...review.matches].flatMap(([id, match]) =>
    match.kind === 'identicalRow' && !decisions.separateIds.has(id)
      ? match.recordIds
      : [],
  );
  const rowIds = [...review.duplicates.map(({ id }) => id), ...confirmedRowIds];
  return uniq(compact(rowIds.map((id) => findImportId(ledger, id))));
}

/** Returns everything that confirming the import writes, as one change. */
export function* planImport(
  ledger: Ledger,
  input: ImportInput,
  today: CalendarDate,
): IncrementalTask<ImportPlan> {
  const { fileName, review, decisions } = input;
  const importId = deriveImportId(ledger, review);
  const context = {
    ledger,
    importId,
    today,
    separateIds: decisions.separateIds,
  };
  const offers = listAcceptedBillOffers(input);
  const billLinks = new Map(offers.flatMap((offer) => [...offer.billLinks]));
  const transactions = indexTransactionsById(ledger.transactions);

  const rowDrafts: Draft[] = [];
  let rowCount = 0;
  yield* visitInBatches(listDecidedEntries(ledger, input), (item) => {
    const { id } = item.entry;
    // Another device can have delivered the row during the review.
    if (transactions.has(id)) return;
    const drafts = createEntryDrafts(item, billLinks.get(id), input, context);
    if (drafts.length > 0) rowCount += 1;
    rowDrafts.push(...drafts);
  });

  const importRecord: Draft = {
    type: 'statementImport',
    id: importId,
    fileName,
    date: today,
    layoutKey: review.statement.layoutKey,
    range: review.range,
    overlappedImportIds: listOverlappedImportIds(ledger, input),
    rowCount,
    billIds: offers.map(({ id }) => id),
  };
  const { put = [], remove = [] } = supersedeBankRows(
    ledger,
    review.newTransfers,
  );
  // A row added again after its match was deleted no longer needs its link.
  const obsoleteLinks = ledger.importLinks.filter(
    ({ row }) =>
      decisions.separateIds.has(row.id) &&
      rowDrafts.some(({ id }) => id === row.id),
  );
  return {
    importId,
    ledger,
    input,
    change: {
      put: [
        ...(rowCount + review.newTransfers.length > 0 ? [importRecord] : []),
        ...rowDrafts,
        ...offers.flatMap((offer) => createBillDrafts(offer, decisions)),
        ...review.newTransfers.map((transfer) => ({ ...transfer, importId })),
        ...put,
        ...createPreferenceDrafts(input),
      ],
      remove: [...remove, ...obsoleteLinks],
    },
  };
}

/** Applies `plan`, or a fresh one if the ledger has changed since it was made. */
export const confirmImport: Rule<ImportPlan> = (ledger, plan, { today }) =>
  ledger === plan.ledger
    ? plan.change
    : runToCompletion(planImport(ledger, plan.input, today)).change;

/** Returns the user's last answers for files with `layoutKey`. */
export function getRememberedOptions(
  { statementLayouts }: Ledger,
  layoutKey: string,
): ReadOptions {
  const layout = statementLayouts.find((item) => item.layoutKey === layoutKey);
  return layout?.options ?? {};
}
