import type { Cents } from '../../money';
import {
  CATEGORY_IDS,
  CATEGORY_LABELS,
} from '../../transactions/classification';
import { findNamedProcessor } from '../processors';
import { normalizeWords } from '../text';
import type { SourceProfile } from './source-profiles';
import type { StatementRow } from './statement';
import {
  CARD_PAYMENT_RECEIVED,
  PAYMENT_WORD,
  REFUND_WORD,
  THIRD_PARTY_PAYMENT,
  TRANSFER_DESCRIPTION,
  TRANSFER_LABEL,
} from './vocabulary';

/** The text fields of a row, after `normalizeWords`. */
export type RowWords = Record<
  'description' | 'type' | 'status' | 'category' | 'tag',
  string
>;

const CATEGORY_BY_LABEL = new Map(
  CATEGORY_IDS.map((id) => [normalizeWords(CATEGORY_LABELS[id]), id]),
);

/** How budgeting apps name the other account of a transfer. */
const TRANSFER_PAYEE = /^transfer ?: /i;

function isTransferRow(
  amount: Cents,
  { description, type, category }: RowWords,
  profile: SourceProfile | null,
): boolean {
  if (profile?.transferTypes) return profile.transferTypes.test(type);
  if (['income', 'expense', 'refund', 'return'].includes(type)) return false;
  if (
    findNamedProcessor(description) ||
    THIRD_PARTY_PAYMENT.test(description)
  ) {
    return false;
  }
  const isCardPayment = profile?.isCard
    ? PAYMENT_WORD.test(`${type} ${description}`)
    : CARD_PAYMENT_RECEIVED.test(description);
  return (
    (amount > 0 && isCardPayment) ||
    TRANSFER_LABEL.test(type) ||
    TRANSFER_LABEL.test(category) ||
    TRANSFER_DESCRIPTION.test(description)
  );
}

function detectRefund(
  { description, type }: RowWords,
  profile: SourceProfile | null,
): boolean | null {
  if (type === 'income') return false;
  // In a processor's file the description is a client's free text.
  if (profile?.processor) return REFUND_WORD.test(type);
  if (profile?.isCard) return true;
  return REFUND_WORD.test(`${type} ${description}`) ? true : null;
}

export function readRowMeaning(
  { amount, description }: Pick<StatementRow, 'amount' | 'description'>,
  words: RowWords,
  profile: SourceProfile | null,
): Pick<
  StatementRow,
  'isTransfer' | 'isRefund' | 'isExpected' | 'tag' | 'categoryId'
> {
  const isTransfer =
    TRANSFER_PAYEE.test(description) || isTransferRow(amount, words, profile);
  return {
    isTransfer,
    isRefund: amount > 0 && !isTransfer && detectRefund(words, profile),
    isExpected: words.status === 'expected',
    tag:
      words.tag === 'business' || words.tag === 'personal' ? words.tag : null,
    categoryId: CATEGORY_BY_LABEL.get(words.category) ?? null,
  };
}
