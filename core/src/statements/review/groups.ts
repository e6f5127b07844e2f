import type { Ledger } from '../../ledger/ledger';
import { type Cents, sumAmounts } from '../../money';
import { type IncrementalTask, visitInBatches } from '../../tasks';
import type { GroupChoice, Treatment } from '../import-records';
import type { ProcessorId } from '../processors';
import { createWordPattern, normalizeWords } from '../text';
import type { EntryKind, ImportEntry } from './entries';
import { findMerchantKind } from './merchants';
import { createRefundDetector } from './refund-detection';

/** The entries of one payee and kind. One choice covers them all. */
export interface PayeeGroup {
  id: string;
  name: string;
  kind: EntryKind;
  /** Sorted by date. */
  entries: ImportEntry[];
  total: Cents;
  /** Its category is kept while the tag is personal, ready for a switch to business. */
  defaultChoice: GroupChoice;
  /** For money in, the id that a group of purchases from this payee has. */
  purchaseGroupId: string;
}

const DEFAULT_TREATMENTS: Record<EntryKind, Treatment> = {
  income: 'income',
  expense: 'expense',
  fee: 'expense',
  refund: 'refund',
  transfer: 'exclude',
  taxPayment: 'taxPayment',
  taxRefund: 'exclude',
};

const PERSONAL_INCOME = createWordPattern('payroll|salary|interest|dividend');

function getGroupId(kind: EntryKind, { payee, row, amount }: ImportEntry) {
  const direction = kind === 'transfer' && (amount > 0 ? 'in' : 'out');
  // Rows that their file has classified differently stay apart.
  const classification = row.tag && `${row.tag}:${row.categoryId ?? ''}`;
  return ['payee', kind, direction, payee.key, classification]
    .filter(Boolean)
    .join(':');
}

function suggestChoice(
  kind: EntryKind,
  { row, payee, note }: ImportEntry,
  fileProcessor: ProcessorId | null,
): GroupChoice {
  const merchant = findMerchantKind(payee.key);
  // PayPal and Venmo also serve for shopping; the others only for earning.
  const isBusinessCost =
    kind === 'fee' ||
    row.fee !== 0 ||
    fileProcessor === 'stripe' ||
    fileProcessor === 'upwork' ||
    merchant?.tag === 'business';
  const isBusiness =
    kind === 'income'
      ? !PERSONAL_INCOME.test(normalizeWords(note))
      : isBusinessCost;
  return {
    treatment: DEFAULT_TREATMENTS[kind],
    tag: row.tag ?? (isBusiness ? 'business' : 'personal'),
    categoryId:
      (row.tag && row.categoryId) ??
      merchant?.categoryId ??
      row.categoryId ??
      'other',
  };
}

/** Groups `entries`. `fileEntries` also has those imported before, as evidence of refunds. */
export function* groupEntries(
  { payeeChoices }: Ledger,
  entries: readonly ImportEntry[],
  fileEntries: readonly ImportEntry[],
  fileProcessor: ProcessorId | null,
): IncrementalTask<PayeeGroup[]> {
  const rememberedChoices = new Map(
    payeeChoices.map(({ id, choice }) => [id, choice]),
  );
  const isUnlabeledRefund = createRefundDetector(fileEntries);
  const groups = new Map<string, PayeeGroup>();

  const createGroup = (id: string, kind: EntryKind, entry: ImportEntry) => {
    const remembered = rememberedChoices.get(id);
    const purchaseGroupId = getGroupId('expense', entry);
    const purchaseChoice =
      kind === 'refund' ? rememberedChoices.get(purchaseGroupId) : undefined;
    const suggestion = suggestChoice(kind, entry, fileProcessor);
    const group: PayeeGroup = {
      id,
      name: entry.payee.name,
      kind,
      entries: [],
      total: 0,
      defaultChoice: remembered ?? {
        ...(purchaseChoice ?? suggestion),
        treatment: suggestion.treatment,
      },
      purchaseGroupId,
    };
    groups.set(id, group);
    return group;
  };

  yield* visitInBatches(entries, (entry) => {
    const kind = isUnlabeledRefund(entry) ? 'refund' : entry.kind;
    const id = getGroupId(kind, entry);
    const group = groups.get(id) ?? createGroup(id, kind, entry);
    group.entries.push(entry);
    group.total += entry.amount;
  });
  return [...groups.values()];
}

/** Returns `group` with only the entries that pass `predicate`. */
export function filterGroup(
  group: PayeeGroup,
  predicate: (entry: ImportEntry) => boolean,
): PayeeGroup {
  const entries = group.entries.filter(predicate);
  if (entries.length === group.entries.length) return group;
  return { ...group, entries, total: sumAmounts(entries) };
}

/** Returns the treatments that the user can choose for `group`. */
export function listTreatments({ total }: PayeeGroup): Treatment[] {
  return total > 0
    ? ['income', 'refund', 'exclude']
    : ['expense', 'taxPayment', 'exclude'];
}
