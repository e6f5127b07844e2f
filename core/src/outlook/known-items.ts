import { listUnpaidOccurrences, type Occurrence } from '../bills/occurrences';
import { compareStrings, sliceByDate } from '../collections';
import {
  type CalendarDate,
  type DateRange,
  getLaterDate,
  getYear,
  getYearRange,
  intersectRanges,
  isInRange,
} from '../dates';
import { getGoalAmount } from '../goals/goal-movements';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../money';
import { getNextUnpaidQuarter } from '../tax/next-tax-payment';
import { getQuarterAmounts } from '../tax/quarter-amounts';
import {
  formatQuarter,
  getQuarterDueDate,
  getQuarterId,
  type QuarterKey,
} from '../tax/quarter-dates';
import { getFilingDeadline } from '../tax/reserve';
import { getUncoveredReturnPayment } from '../tax/return-payment';
import { getSignedAmount, type Transaction } from '../transactions/transaction';
import type { IncomeEstimate } from './income-estimate';
import { sumProjectedReserve } from './projected-reserve';
import { listOutstandingPay } from './scheduled-pay';

type KnownItemSource =
  | { kind: 'bill'; occurrence: Occurrence }
  | { kind: 'expense' | 'income'; transaction: Transaction }
  | { kind: 'scheduledPay' }
  | { kind: 'taxPayment'; key: QuarterKey }
  | { kind: 'taxReturn'; taxYear: number };

/** A future change of the balance that the ledger states, as opposed to an estimate. */
export type KnownItem = KnownItemSource & {
  id: string;
  name: string;
  /** Never before today: an overdue item is dated today. */
  date: CalendarDate;
  /** The signed effect on the balance. Income is net of its tax reserve. */
  amount: Cents;
};

/** In every source, `range.start` is today. */
type KnownItemLister = (
  ledger: Ledger,
  range: DateRange,
  incomeEstimate: IncomeEstimate | null,
) => KnownItem[];

const listBillItems: KnownItemLister = (ledger, { start, end }) =>
  listUnpaidOccurrences(ledger, end).map((occurrence) => ({
    kind: 'bill',
    occurrence,
    id: occurrence.id,
    name: occurrence.name,
    date: getLaterDate(occurrence.dueDate, start),
    amount: -occurrence.amount,
  }));

function getDefaultName({ kind, isRefund }: Transaction): string {
  if (kind === 'income') return 'Expected payment';
  return isRefund ? 'Money back' : 'Planned expense';
}

/** Late income is dated before `range`, so it is not counted. */
const listTransactionItems: KnownItemLister = (ledger, range) =>
  sliceByDate(ledger.transactions, range)
    .filter(({ date, isExpected }) => isExpected || date > range.start)
    .map((transaction) => ({
      kind: transaction.kind,
      transaction,
      id: transaction.id,
      name: transaction.note || getDefaultName(transaction),
      date: transaction.date,
      amount:
        getSignedAmount(transaction) -
        transaction.reserveAmount +
        getGoalAmount(ledger, transaction),
    }));

const listScheduledPayItems: KnownItemLister = (ledger, range) =>
  listOutstandingPay(ledger, range).map(({ date, amount }) => ({
    kind: 'scheduledPay',
    id: `scheduled-pay:${date}`,
    name: 'Usual pay',
    date,
    amount,
  }));

/** The balance and all projected income exclude the reserve, so only the uncovered part counts. */
const listTaxPaymentItems: KnownItemLister = (
  ledger,
  { start, end },
  incomeEstimate,
) => {
  const key = getNextUnpaidQuarter(ledger, start);
  const dueDate = getQuarterDueDate(key);
  if (dueDate > end) return [];
  const { uncoveredAmount, safeHarborTopUp } = getQuarterAmounts(
    ledger,
    key,
    start,
  );
  const projectedReserve = sumProjectedReserve(
    ledger,
    incomeEstimate,
    intersectRanges({ start, end: dueDate }, getYearRange(key.taxYear)),
    start,
  );
  const amount = uncoveredAmount - Math.min(safeHarborTopUp, projectedReserve);
  if (amount <= 0) return [];
  return [
    {
      kind: 'taxPayment',
      key,
      id: `tax-payment:${getQuarterId(key)}`,
      name: `${formatQuarter(key)} estimated tax`,
      date: getLaterDate(dueDate, start),
      amount: -amount,
    },
  ];
};

const listTaxReturnItems: KnownItemLister = (ledger, range) => {
  const taxYear = getYear(range.start) - 1;
  const date = getFilingDeadline(taxYear);
  if (!isInRange(date, range)) return [];
  const amount = getUncoveredReturnPayment(ledger, taxYear, range.start);
  if (amount === 0) return [];
  return [
    {
      kind: 'taxReturn',
      taxYear,
      id: `tax-return:${taxYear}`,
      name: `${taxYear} tax return`,
      date,
      amount: -amount,
    },
  ];
};

const KNOWN_ITEM_LISTERS = [
  listScheduledPayItems,
  listTransactionItems,
  listBillItems,
  listTaxPaymentItems,
  listTaxReturnItems,
];

/** Returns the known items from `today` through `end`, in date order. */
export function listKnownItems(
  ledger: Ledger,
  today: CalendarDate,
  end: CalendarDate,
  incomeEstimate: IncomeEstimate | null = null,
): KnownItem[] {
  return KNOWN_ITEM_LISTERS.flatMap((listItems) =>
    listItems(ledger, { start: today, end }, incomeEstimate),
  ).sort((a, b) => compareStrings(a.date, b.date));
}

export function isIncomeItem({ kind }: KnownItem): boolean {
  return kind === 'income' || kind === 'scheduledPay';
}
