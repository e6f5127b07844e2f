import {
  findPlannedOccurrence,
  listOccurrences,
  listUnpaidOccurrences,
  type Occurrence,
} from '../bills/occurrences';
import { isGeneratedPayment } from '../bills/payments';
import { memoizeByDate, sliceByDate } from '../collections';
import { addDays, type CalendarDate } from '../dates';
import type { Draft } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { listUnloggedPay } from '../outlook/scheduled-pay';
import { listIncomes } from '../transactions/incomes';
import {
  createTransactionDraft,
  type Transaction,
} from '../transactions/transaction';
import { findTransaction } from '../transactions/transaction-rules';

/** Covers a debit that waits for the end of a long weekend. */
const MAX_DEBIT_DELAY_DAYS = 3;

function listDueIncomes(ledger: Ledger, today: CalendarDate): Transaction[] {
  return sliceByDate(listIncomes(ledger.transactions), { end: today }).filter(
    ({ isExpected }) => isExpected,
  );
}

function createUnloggedPayDrafts(
  ledger: Ledger,
  today: CalendarDate,
): Draft<Transaction>[] {
  const drafts = listUnloggedPay(ledger, today).map((pay) =>
    createTransactionDraft({
      ...pay,
      // Derived, so that two devices log one income.
      id: `usual-pay:${pay.date}`,
      kind: 'income',
      note: 'Usual pay',
      reserveRate: ledger.settings.reserveRate,
      postedAt: 0,
    }),
  );
  // One that was logged and then retagged or moved must not be overwritten.
  return drafts.filter(({ id }) => !findTransaction(ledger, id));
}

function listAutopaidOccurrences(
  ledger: Ledger,
  today: CalendarDate,
): Occurrence[] {
  const range = { start: addDays(today, -MAX_DEBIT_DELAY_DAYS), end: today };
  return listOccurrences(ledger, range).filter(
    (occurrence) =>
      occurrence.payments.some(isGeneratedPayment) &&
      findPlannedOccurrence(ledger, occurrence)?.isAutopay,
  );
}

/** Returns the items for which only the user knows whether the bank's balance reflects them. */
export const listUnconfirmedItems = memoizeByDate((ledger: Ledger, today) => ({
  dueIncomes: listDueIncomes(ledger, today),
  unloggedPay: createUnloggedPayDrafts(ledger, today),
  dueOccurrences: listUnpaidOccurrences(ledger, today),
  autopaidOccurrences: listAutopaidOccurrences(ledger, today),
}));
