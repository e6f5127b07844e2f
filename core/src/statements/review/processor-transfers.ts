import { groupBy, partition } from 'es-toolkit/array';

import { compareStrings } from '../../collections';
import { addDays, type CalendarDate } from '../../dates';
import { type Change, type Draft, mergeChanges } from '../../ledger/change';
import type { Ledger } from '../../ledger/ledger';
import { type Cents, sumAmounts } from '../../money';
import {
  getSignedAmount,
  type Transaction,
} from '../../transactions/transaction';
import {
  createLink,
  getFeeId,
  type ProcessorTransfer,
} from '../import-records';
import type { ProcessorId } from '../processors';
import { indexTransactionsById } from './imported-rows';
import type { ImportEntry } from './entries';

const TRANSFER_DELAY_DAYS = 7;

/** A transfer found in a file whose import has no id yet. */
export type PendingTransfer = Omit<Draft<ProcessorTransfer>, 'importId'>;

/** A row of a bank's file, new or already imported. Money in is positive. */
export interface BankRow {
  id: string;
  date: CalendarDate;
  amount: Cents;
  processor: ProcessorId | null;
}

export function toBankRow(row: Draft<Transaction>): BankRow {
  const processor = row.statementOrigin?.processor ?? null;
  return {
    id: row.id,
    date: row.date,
    amount: getSignedAmount(row),
    processor,
  };
}

/** Returns the date of the processor's row that `transfer` was derived from. */
export function getTransferRowDate({ endDate }: PendingTransfer): CalendarDate {
  return addDays(endDate, -TRANSFER_DELAY_DAYS);
}

/** Returns what a bank will show of a processor's `entries`, which are sorted by date. */
export function listProcessorTransfers(
  entries: readonly ImportEntry[],
  processor: ProcessorId,
): PendingTransfer[] {
  const createTransfer = ({ id, date, amount }: ImportEntry) => ({
    type: 'processorTransfer' as const,
    id: `transfer:${id}`,
    processor,
    // The processor can date it in UTC, a day ahead of the bank.
    date: addDays(date, -1),
    endDate: addDays(date, TRANSFER_DELAY_DAYS),
    amount: -amount,
    isDivisible: false,
  });
  const transferEntries = entries.filter(({ kind }) => kind === 'transfer');
  const transfers = transferEntries.map(createTransfer);

  const [firstEntry] = entries;
  const lastEntry = entries.at(-1);
  const lastPayout = transferEntries.filter(({ amount }) => amount < 0).at(-1);
  const unpaidAmount = Math.max(
    sumAmounts(entries),
    sumAmounts(entries.filter(({ date }) => date > (lastPayout?.date ?? ''))),
  );
  if (!firstEntry || !lastEntry || unpaidAmount <= 0) return transfers;
  return [
    ...transfers,
    {
      ...createTransfer(lastEntry),
      id: `transfer:${lastEntry.id}:unpaid`,
      // A file with no payout rows does not say when its earnings were paid out.
      date: lastPayout ? lastEntry.date : firstEntry.date,
      amount: unpaidAmount,
      isDivisible: true,
    },
  ];
}

/** Returns, by row id, the transfer that each of `bankRows` (sorted by date) is the other end of. */
export function allocateTransfers(
  { importLinks }: Ledger,
  transfers: readonly PendingTransfer[],
  bankRows: readonly BankRow[],
): Map<string, PendingTransfer> {
  const remainingAmounts = new Map(
    transfers.map(({ id, amount }) => [id, amount]),
  );
  const consumeAmount = (id: string, amount: Cents) =>
    remainingAmounts.set(id, (remainingAmounts.get(id) ?? 0) - amount);
  for (const { row, recordIds } of importLinks) {
    for (const id of recordIds) consumeAmount(id, getSignedAmount(row));
  }

  const [divisible, exact] = partition(transfers, (item) => item.isDivisible);
  const exactByAmount = groupBy(exact, ({ amount }) => String(amount));
  const allocations = new Map<string, PendingTransfer>();
  for (const row of bankRows) {
    if (!row.processor) continue;
    const canCoverRow = ({ id, processor, date, endDate }: PendingTransfer) =>
      processor === row.processor &&
      row.date >= date &&
      row.date <= endDate &&
      Math.abs(remainingAmounts.get(id) ?? 0) >= Math.abs(row.amount);
    const transfer =
      exactByAmount[row.amount]?.find(canCoverRow) ??
      (row.amount > 0 ? divisible.find(canCoverRow) : undefined);
    if (!transfer) continue;
    consumeAmount(transfer.id, row.amount);
    allocations.set(row.id, transfer);
  }
  return allocations;
}

/**
 * Turns the imported bank rows that `transfers` cover into links, which is the
 * state that importing the processor's file first would have left.
 */
export function supersedeBankRows(
  ledger: Ledger,
  transfers: readonly PendingTransfer[],
): Change {
  if (transfers.length === 0) return {};
  const transactions = indexTransactionsById(ledger.transactions);
  // Such a row gives up its invoice or hand entry, which the processor's own row then matches.
  const linkedRows = ledger.importLinks
    .filter(({ recordIds }) =>
      recordIds.some((id) => {
        const source = transactions.get(id)?.source;
        return source === 'manual' || source === 'invoice';
      }),
    )
    .map(({ row }) => row);
  const rows = [...ledger.transactions, ...linkedRows]
    .filter(
      (row) => row.source === 'statement' && row.statementOrigin?.processor,
    )
    .sort((a, b) => compareStrings(a.date, b.date));
  const allocations = allocateTransfers(ledger, transfers, rows.map(toBankRow));

  return mergeChanges(
    rows.map((row) => {
      const transfer = allocations.get(row.id);
      if (!transfer) return {};
      return {
        put: [createLink(row, [transfer.id])],
        remove: [row.id, getFeeId(row.id)].flatMap(
          (id) => transactions.get(id) ?? [],
        ),
      };
    }),
  );
}
