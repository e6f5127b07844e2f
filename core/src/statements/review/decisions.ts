import { memoizeByReference } from '../../collections';
import type { IncrementalTask } from '../../tasks';
import type { QuarterKey } from '../../tax/quarter-dates';
import type { GroupChoice } from '../import-records';
import type { ImportEntry } from './entries';
import { filterGroup, type PayeeGroup } from './groups';
import type { ImportReview } from './review-statement';

/** Where the user has departed from a review's defaults. */
export interface ImportDecisions {
  /** By group id. */
  choices: Readonly<Record<string, GroupChoice>>;
  /** Matched or deleted entries to add as transactions of their own. */
  separateIds: ReadonlySet<string>;
  /** Single entries to leave out. */
  excludedIds: ReadonlySet<string>;
  acceptedBillIds: ReadonlySet<string>;
  /** By entry id. */
  quarters: Readonly<Record<string, QuarterKey>>;
}

export const DEFAULT_DECISIONS: ImportDecisions = {
  choices: {},
  separateIds: new Set(),
  excludedIds: new Set(),
  acceptedBillIds: new Set(),
  quarters: {},
};

/** A refund follows the purchases of its payee until it has a choice of its own. */
export function getGroupChoice(
  group: PayeeGroup,
  { choices }: Pick<ImportDecisions, 'choices'>,
): GroupChoice {
  const ownChoice = choices[group.id];
  if (ownChoice) return ownChoice;
  const purchaseChoice = choices[group.purchaseGroupId];
  if (!purchaseChoice || group.defaultChoice.treatment !== 'refund') {
    return group.defaultChoice;
  }
  const isExcluded = purchaseChoice.treatment === 'exclude';
  return { ...purchaseChoice, treatment: isExcluded ? 'exclude' : 'refund' };
}

/** Returns `group` with only the entries that are new to the ledger. */
export function omitKnownEntries(
  group: PayeeGroup,
  { matches, deletedIds }: ImportReview,
  separateIds: ReadonlySet<string>,
): PayeeGroup {
  return filterGroup(
    group,
    ({ id }) => separateIds.has(id) || !(matches.has(id) || deletedIds.has(id)),
  );
}

const getNewGroupQuery = memoizeByReference((review: ImportReview) =>
  memoizeByReference((separateIds: ReadonlySet<string>) =>
    review.groups
      .map((group) => omitKnownEntries(group, review, separateIds))
      .filter(({ entries }) => entries.length > 0)
      .sort((a, b) => Math.abs(b.total) - Math.abs(a.total)),
  ),
);

/** Returns the groups of entries that are new to the ledger, the largest total first. */
export function listNewGroups(
  review: ImportReview,
  separateIds: ReadonlySet<string>,
): PayeeGroup[] {
  return getNewGroupQuery(review)(separateIds);
}

/** False if the default decisions would write nothing for any entry. */
export function hasEntriesToImport({
  groups,
  matches,
  deletedIds,
}: ImportReview): boolean {
  return (
    matches.size > 0 ||
    groups.some(
      ({ defaultChoice, entries }) =>
        defaultChoice.treatment !== 'exclude' &&
        entries.some(({ id }) => !deletedIds.has(id)),
    )
  );
}

/** Returns the entries that match something or were deleted: identical rows first, then by date. */
export const listKnownEntries = memoizeByReference(
  ({ groups, matches, deletedIds }: ImportReview): ImportEntry[] => {
    const getRank = ({ id }: ImportEntry) =>
      matches.get(id)?.kind === 'identicalRow' ? 0 : 1;
    return groups
      .flatMap(({ entries }) =>
        entries.filter(({ id }) => matches.has(id) || deletedIds.has(id)),
      )
      .sort((a, b) => getRank(a) - getRank(b) || a.dayNumber - b.dayNumber);
  },
);

/** Fills the caches that the first render of `review` reads, one per step. */
export function* precomputeReviewLists(
  review: ImportReview,
): IncrementalTask<void> {
  yield 0;
  listNewGroups(review, DEFAULT_DECISIONS.separateIds);
  yield 0.5;
  listKnownEntries(review);
}
