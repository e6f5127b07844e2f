import { clamp } from 'es-toolkit/math';

import type { Recurrence } from '../../bills/bill';
import { findTerms } from '../../bills/bill-schedule';
import {
  findBill,
  listUnpaidOccurrences,
  type Occurrence,
} from '../../bills/occurrences';
import { type BillLink, isGeneratedPayment } from '../../bills/payments';
import { sliceByDate } from '../../collections';
import {
  type CalendarDate,
  type DateRange,
  expandRange,
  toDayNumber,
} from '../../dates';
import type { Draft } from '../../ledger/change';
import type { Ledger } from '../../ledger/ledger';
import type { Cents } from '../../money';
import { getPaymentTotal } from '../../tax/tax-records';
import {
  getSignedAmount,
  type Transaction,
} from '../../transactions/transaction';
import { hashText } from '../text';
import { type ImportEntry, isSameIdentity } from './entries';
import { POSTING_DELAY_DAYS } from './imported-rows';

export type MatchKind =
  | 'entry'
  | 'expectedIncome'
  | 'invoice'
  | 'paidBill'
  | 'unpaidBill'
  | 'tax'
  | 'earlierImport'
  | 'identicalRow'
  | 'processorFile';

/** Something in the ledger that an entry is taken to be. */
export interface Match {
  kind: MatchKind;
  name: string;
  date: CalendarDate;
  /** Money in is positive. */
  amount: Cents;
  recordIds: string[];
  /** Set for `unpaidBill`. */
  occurrence?: Occurrence;
}

export interface MatchCandidate {
  match: Match;
  /** The inclusive range of day numbers in which an entry can match. */
  startDay: number;
  endDay: number;
  /** True if the amount is a bill's planned one, which the real charge can differ from. */
  isAmountEstimate?: boolean;
  acceptsEntry?: (entry: ImportEntry, isNameSimilar: boolean) => boolean;
}

export interface ReviewedFile {
  layoutKey: string;
  range: DateRange;
  /** The earlier imports that are of another account. */
  otherImportIds: ReadonlySet<string>;
}

const TAX_POSTING_DELAY_DAYS = 10;
const LATE_INCOME_DAYS = 30;
/** How long after the event a user may mark it as done, which dates it that day. */
const LATE_MARKING_DAYS = 30;
const EARLY_INCOME_DAYS = 6;

/** Under half a cycle, so that a charge never settles the neighboring occurrence. */
const BILL_WINDOW_DAYS: Record<Recurrence, number> = {
  weekly: 3,
  biweekly: 6,
  monthly: 13,
  quarterly: 20,
  yearly: 20,
  once: 20,
};

function createCandidate(match: Match, windowDays: number): MatchCandidate {
  const day = toDayNumber(match.date);
  return { match, startDay: day - windowDays, endDay: day + windowDays };
}

function toMatch(kind: MatchKind, transaction: Draft<Transaction>): Match {
  const { id, note, date } = transaction;
  const amount = getSignedAmount(transaction);
  return { kind, name: note, date, amount, recordIds: [id] };
}

/** A bill matches by name and approximate amount, or by exact amount near its date. */
function createBillCandidate(
  ledger: Ledger,
  match: Match,
  { billId, cycle, dueDate }: BillLink,
): MatchCandidate {
  const bill = findBill(ledger, billId);
  const recurrence = (bill && findTerms(bill, cycle)?.recurrence) ?? 'monthly';
  const days = [match.date, dueDate].map(toDayNumber);
  return {
    match,
    startDay: Math.min(...days) - BILL_WINDOW_DAYS[recurrence],
    endDay: Math.max(...days) + BILL_WINDOW_DAYS[recurrence],
    isAmountEstimate: true,
    acceptsEntry: ({ amount, dayNumber }, isNameSimilar) =>
      isNameSimilar ||
      (amount === match.amount &&
        days.some((day) => Math.abs(day - dayNumber) <= POSTING_DELAY_DAYS)),
  };
}

/**
 * A row of an earlier import that this file words or identifies differently.
 * Dates must agree exactly, or daily payouts of one amount would be lost.
 */
function createImportedRowCandidate(
  { statementImports }: Ledger,
  row: Draft<Transaction>,
  recordId: string,
  file: ReviewedFile,
): MatchCandidate {
  const {
    importId = '',
    accountKey,
    alternateDate,
  } = row.statementOrigin ?? {};
  const match = { ...toMatch('earlierImport', row), recordIds: [recordId] };
  const acceptsEntry = (entry: ImportEntry, isNameSimilar: boolean) => {
    // A processor's file is of another account, yet lists what it drew from the bank.
    if (file.otherImportIds.has(importId) && !entry.processor) return false;
    const isSameRow =
      isNameSimilar &&
      [entry.date, entry.row.alternateDate].some(
        (date) =>
          date === row.date || (date !== null && date === alternateDate),
      );
    const earlierImport = statementImports.find(({ id }) => id === importId);
    if (earlierImport?.layoutKey !== file.layoutKey) return isSameRow;

    if (accountKey !== getAccountKey(entry)) return false;
    if (entry.row.externalId && isSameIdentity(entry.id, row.id)) return true;
    // The file covers that whole day, so it would list a separate row as well.
    return (
      isSameRow && row.date > file.range.start && row.date < file.range.end
    );
  };
  return { ...createCandidate(match, POSTING_DELAY_DAYS), acceptsEntry };
}

export function getAccountKey({ row }: ImportEntry): string | null {
  return row.account ? hashText(row.account) : null;
}

/** Marking an income received dates it that day, although it can have arrived when expected. */
function createReceivedIncomeCandidate(
  income: Transaction,
  expectedDate: CalendarDate,
): MatchCandidate {
  const day = toDayNumber(income.date);
  return {
    match: toMatch('entry', income),
    startDay: clamp(
      toDayNumber(expectedDate),
      day - LATE_MARKING_DAYS,
      day - POSTING_DELAY_DAYS,
    ),
    endDay: day + POSTING_DELAY_DAYS,
  };
}

function createTransactionCandidate(
  ledger: Ledger,
  transaction: Transaction,
): MatchCandidate {
  if (transaction.billLink && isGeneratedPayment(transaction)) {
    const match = toMatch('paidBill', transaction);
    return createBillCandidate(ledger, match, transaction.billLink);
  }
  if (transaction.isExpected) {
    const match = toMatch('expectedIncome', transaction);
    return {
      ...createCandidate(match, EARLY_INCOME_DAYS),
      endDay: toDayNumber(match.date) + LATE_INCOME_DAYS,
    };
  }
  if (transaction.expectedDate && transaction.source === 'manual')
    return createReceivedIncomeCandidate(transaction, transaction.expectedDate);
  const kind = transaction.source === 'invoice' ? 'invoice' : 'entry';
  return createCandidate(toMatch(kind, transaction), POSTING_DELAY_DAYS);
}

/** A payment can be recorded weeks late, but only a row to the IRS matches that far back. */
function createTaxCandidate(match: Match): MatchCandidate {
  const { startDay, endDay } = createCandidate(match, TAX_POSTING_DELAY_DAYS);
  return {
    match,
    startDay: toDayNumber(match.date) - LATE_MARKING_DAYS,
    endDay,
    acceptsEntry: ({ kind, dayNumber }) =>
      kind === 'taxPayment' || dayNumber >= startDay,
  };
}

/** The federal and state parts of one payment can be separate rows. */
function listTaxCandidates(ledger: Ledger): MatchCandidate[] {
  const movements = [
    ...ledger.taxPayments.map((record) => ({
      record,
      amounts: [
        -getPaymentTotal(record),
        -record.federalAmount,
        -record.stateAmount,
      ],
    })),
    ...ledger.taxSettlements.map((record) => ({
      record,
      amounts: [record.refund, -record.finalPayment],
    })),
  ];
  return movements.flatMap(({ record: { id, date, taxYear }, amounts }) => {
    const linkedAmounts = ledger.importLinks
      .filter(({ recordIds }) => recordIds.includes(id))
      .map(({ row }) => getSignedAmount(row));
    const name = `${taxYear} tax`;
    return [...new Set(amounts)]
      .filter((amount) => !linkedAmounts.includes(amount))
      .map((amount): Match => ({
        kind: 'tax',
        name,
        date,
        amount,
        recordIds: [id],
      }))
      .map(createTaxCandidate);
  });
}

/** Yields what a file's new entries can match. `duplicateIds` are its rows imported before. */
export function* listMatchCandidates(
  ledger: Ledger,
  file: ReviewedFile,
  duplicateIds: ReadonlySet<string>,
): Generator<MatchCandidate> {
  const range = expandRange(file.range, LATE_INCOME_DAYS);
  const linkedIds = new Set(
    ledger.importLinks.flatMap((link) => link.recordIds),
  );
  const claimedIds = new Set(duplicateIds);
  for (const { id, row, recordIds } of ledger.importLinks) {
    if (!duplicateIds.has(row.id)) continue;
    for (const claimedId of [id, ...recordIds]) claimedIds.add(claimedId);
  }

  for (const transaction of sliceByDate(ledger.transactions, range)) {
    const { id, statementOrigin } = transaction;
    if (claimedIds.has(id)) continue;
    if (statementOrigin && !transaction.isExpected) {
      yield createImportedRowCandidate(ledger, transaction, id, file);
    } else if (!linkedIds.has(id)) {
      yield createTransactionCandidate(ledger, transaction);
    }
  }
  for (const { id, row } of ledger.importLinks) {
    if (!claimedIds.has(id)) {
      yield createImportedRowCandidate(ledger, row, id, file);
    }
  }
  for (const occurrence of listUnpaidOccurrences(ledger, range.end)) {
    const { name, dueDate: date, amount } = occurrence;
    const match: Match = {
      kind: 'unpaidBill',
      name,
      date,
      amount: -amount,
      recordIds: [],
      occurrence,
    };
    yield createBillCandidate(ledger, match, occurrence);
  }
  yield* listTaxCandidates(ledger);
}
