import { memoize } from 'es-toolkit/function';

import type { Cents } from '../../money';
import { MAX_NOTE_LENGTH } from '../../transactions/transaction';
import { cleanText, normalizeWords } from '../text';
import type { Conventions } from './conventions';
import type { RawRow } from './fields';
import { findCurrency } from './parse-amount';
import { parseStatementDate } from './parse-date';
import { quoteValue, readRowAmounts } from './row-amounts';
import { readRowMeaning, type RowWords } from './row-meaning';
import type { SourceProfile } from './source-profiles';
import type { StatementRow } from './statement';
import {
  BALANCE_LINE,
  SETTLED_STATUS,
  TOTAL_LINE,
  UNSETTLED_STATUS,
} from './vocabulary';

type RowResult =
  | { outcome: 'read'; rows: StatementRow[] }
  | { outcome: 'skipped' | 'unreadable'; message: string };

/** The apostrophe that an export adds so that a spreadsheet runs no formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@\t\n])/;

/** The types in Ebbwise's own export, whose empty descriptions must stay empty. */
const EXPORTED_TYPE = /^(income|expense|refund)$/i;

function toNote(text: string): string {
  return cleanText(text.replace(FORMULA_ESCAPE, '').slice(0, MAX_NOTE_LENGTH));
}

function readParties({ fields }: RawRow, amount: Cents) {
  const { type = '' } = fields;
  const otherParty = amount > 0 ? fields.sender : fields.recipient;
  // In a payment request the sender is the one who asks, and so receives the money.
  const requestParty = amount > 0 ? fields.recipient : fields.sender;
  const party = /^charge$/i.test(type) ? requestParty : otherParty;
  const typeLabel = EXPORTED_TYPE.test(type) ? '' : type;
  const description = toNote(
    [party, fields.description].filter(Boolean).join(': ') || typeLabel,
  );
  const counterparty = party ?? fields.merchant;
  return {
    description,
    counterparty: counterparty ? toNote(counterparty) : description,
  };
}

function getAmountText({ fields }: RawRow): string {
  return fields.amount ?? fields.debit ?? fields.credit ?? '';
}

function findSkipCause(
  raw: RawRow,
  hasDate: boolean,
  { description, status, type }: RowWords,
  profile: SourceProfile | null,
): string | null {
  if (BALANCE_LINE.test(description)) return 'A balance, not a transaction';
  if (!hasDate && !/^\d/.test(raw.fields.date ?? '')) {
    if (!/\d/.test(getAmountText(raw))) {
      return 'A heading or note, not a transaction';
    }
    if (TOTAL_LINE.test(normalizeWords(raw.cells.join(' ')))) {
      return 'A total, not a transaction';
    }
  }
  if (profile?.memoTypes?.test(type)) return 'A note, not a transaction';
  const isUnsettled = profile?.processor
    ? status !== '' && !SETTLED_STATUS.test(status)
    : UNSETTLED_STATUS.test(status);
  return isUnsettled ? `Marked ${quoteValue(status)} in the file` : null;
}

/** Returns a function that interprets the rows of one file. */
export function createRowReader(
  conventions: Conventions,
  profile: SourceProfile | null,
): (raw: RawRow) => RowResult {
  // Dates and labels repeat throughout a file.
  const parseDate = memoize((text: string) =>
    parseStatementDate(text, conventions.dateOrder),
  );
  const normalizeLabel = memoize(normalizeWords);

  return (raw) => {
    const { line, fields } = raw;
    const date = parseDate(fields.date ?? '');
    const words: RowWords = {
      description: normalizeWords(toNote(fields.description ?? '')),
      type: normalizeLabel(fields.type ?? ''),
      status: normalizeLabel(fields.status ?? ''),
      category: normalizeLabel(fields.category ?? ''),
      tag: normalizeLabel(fields.tag ?? ''),
    };
    const skipCause = findSkipCause(raw, date !== null, words, profile);
    if (skipCause) return { outcome: 'skipped', message: skipCause };

    if (raw.hasExtraCells) {
      const message = 'The row has more values than the file has columns';
      return { outcome: 'unreadable', message };
    }
    if (!date) {
      const message = fields.date
        ? `${quoteValue(fields.date)} is not a date`
        : 'The date is missing';
      return { outcome: 'unreadable', message };
    }
    const amounts = readRowAmounts(raw, words.type, conventions, profile);
    if ('error' in amounts) {
      return { outcome: 'unreadable', message: amounts.error };
    }
    const { amount, fee, refundedAmount, reserveAmount } = amounts;
    if (amount === 0 && fee === 0) {
      return { outcome: 'skipped', message: 'The amount is 0' };
    }

    const { description, counterparty } = readParties(raw, amount);
    const row: StatementRow = {
      line,
      date,
      alternateDate: parseDate(fields.alternateDate ?? ''),
      amount,
      fee,
      reserveAmount,
      description,
      counterparty,
      currency:
        findCurrency(getAmountText(raw)) ??
        findCurrency(fields.currency ?? '') ??
        /^[A-Z]{3}$/.exec(fields.currency?.toUpperCase() ?? '')?.[0] ??
        null,
      account: normalizeLabel(fields.account ?? ''),
      externalId: fields.externalId ?? '',
      ...readRowMeaning({ amount, description }, words, profile),
    };
    if (refundedAmount === 0) return { outcome: 'read', rows: [row] };

    // A payments export has no row for a refund, only a column on the sale.
    const refundRow: StatementRow = {
      ...row,
      amount: -refundedAmount,
      fee: 0,
      description: toNote(`Refund: ${description}`),
      counterparty: 'Refunds to clients',
    };
    return { outcome: 'read', rows: [row, refundRow] };
  };
}
