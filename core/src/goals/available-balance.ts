import { getBalance, getBalanceChange } from '../balance/balance';
import { listUnpaidOccurrences } from '../bills/occurrences';
import { listPaymentGroups } from '../bills/payments';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  getLaterDate,
  MAX_DATE,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts } from '../money';
import { getActiveSchedule, getCurrentPeriod } from '../periods/periods';

interface BillDebt {
  amount: Cents;
  dueDate: CalendarDate;
  /** MAX_DATE if it is still unpaid. */
  paidOn: CalendarDate;
}

/** Returns the bills that were unpaid at the end of any day in `range`. */
function listBillDebts(ledger: Ledger, range: DateRange): BillDebt[] {
  const unpaid = listUnpaidOccurrences(ledger, range.end).map(
    ({ amount, dueDate }) => ({ amount, dueDate, paidOn: MAX_DATE }),
  );
  const paid = listPaymentGroups(ledger.transactions).flatMap(
    ({ link: { dueDate }, payments }) =>
      payments
        .filter(({ date }) => date > range.start && date > dueDate)
        .map(({ amount, date }) => ({ amount, dueDate, paidOn: date })),
  );
  return [...unpaid, ...paid];
}

/**
 * Returns the last due date that today's balance has to cover. In Manual mode
 * any income ends a period, however small, and no more is expected before the
 * open period ends. In Schedule mode the open period's pay may not be logged yet.
 */
function getBillHorizon(ledger: Ledger, today: CalendarDate): CalendarDate {
  return getActiveSchedule(ledger.settings)
    ? addDays(today, -1)
    : getCurrentPeriod(ledger, today).end;
}

interface AvailableBalances {
  /** The balance on each period's last day, less the bills then unpaid. */
  atEnds: Cents[];
  /** Today's balance, less the bills that it has to cover. */
  current: Cents;
}

/** `ends` are the last days of periods, in ascending order. */
export function getAvailableBalances(
  ledger: Ledger,
  ends: readonly CalendarDate[],
  today: CalendarDate,
): AvailableBalances {
  const [firstEnd = today] = ends;
  const billHorizon = getBillHorizon(ledger, today);
  const debts = listBillDebts(ledger, {
    start: firstEnd,
    end: ends.reduce(getLaterDate, billHorizon),
  });
  const sumDebts = (dueBy: CalendarDate, unpaidOn: CalendarDate) =>
    sumAmounts(
      debts.filter(
        ({ dueDate, paidOn }) => dueDate <= dueBy && paidOn > unpaidOn,
      ),
    );
  const current =
    getBalance(ledger, today).balance - sumDebts(billHorizon, today);

  // Rolling forward reads each transaction once, however many periods there are.
  let balance = getBalance(ledger, firstEnd).balance;
  let previousEnd = firstEnd;
  const atEnds = ends.map((end) => {
    balance += getBalanceChange(ledger, {
      start: addDays(previousEnd, 1),
      end,
    });
    previousEnd = end;
    return balance - sumDebts(end, end);
  });
  return { atEnds, current };
}
