import { groupBy, takeRightWhile } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import type { Bill, BillTerms, Recurrence } from '../../bills/bill';
import { findCycleAfter, getScheduledDate } from '../../bills/bill-schedule';
import { type BillLink, indexPayments } from '../../bills/payments';
import { sliceByDate } from '../../collections';
import {
  type CalendarDate,
  countDaysBetween,
  getDayOfMonth,
} from '../../dates';
import type { Ledger } from '../../ledger/ledger';
import type { Cents } from '../../money';
import { type DatedAmount, listGaps } from '../../periods/income-projection';
import { hashText } from '../text';
import type { ImportEntry } from './entries';
import type { PayeeGroup } from './groups';
import { getPostingRange } from './imported-rows';
import { BILL_AMOUNT_TOLERANCE } from './matching';
import { listDistinctiveWords } from './payee';

/** A recurring charge that can become a bill. */
export interface BillOffer {
  /** The id of the bill that accepting it creates. */
  id: string;
  group: PayeeGroup;
  amount: Cents;
  recurrence: Recurrence;
  nextDue: CalendarDate;
  terms: BillTerms[];
  /** By entry id: the past occurrence that each charge pays. */
  billLinks: Map<string, BillLink>;
  /** The occurrences after the last charge that have already fallen due. */
  autopaidLinks: BillLink[];
}

/** Weekly shopping is regular too, so short cadences need more charges and a fixed amount. */
const CADENCES = [
  { recurrence: 'weekly', minGap: 6, maxGap: 8, minCount: 4, tolerance: 0 },
  { recurrence: 'biweekly', minGap: 13, maxGap: 15, minCount: 3, tolerance: 0 },
  { recurrence: 'monthly', minGap: 26, maxGap: 35, minCount: 2, tolerance: 0 },
  {
    recurrence: 'monthly',
    minGap: 26,
    maxGap: 35,
    minCount: 3,
    tolerance: 0.25,
  },
  {
    recurrence: 'quarterly',
    minGap: 86,
    maxGap: 96,
    minCount: 3,
    tolerance: 0.25,
  },
  { recurrence: 'yearly', minGap: 360, maxGap: 371, minCount: 2, tolerance: 0 },
] as const;

/** A charge last seen longer ago than one cycle plus this may have been canceled. */
const MAX_STATEMENT_AGE_DAYS = 62;
const MIN_CHARGES_AMONG_OTHERS = 3;

interface OfferContext {
  today: CalendarDate;
  statementEnd: CalendarDate;
}

function findCadence(charges: readonly ImportEntry[], latestAmount: Cents) {
  const gaps = listGaps(charges);
  return CADENCES.find(
    ({ minGap, maxGap, minCount, tolerance }) =>
      charges.length >= minCount &&
      gaps.every((gap) => gap >= minGap && gap <= maxGap) &&
      charges.every(
        ({ amount }) =>
          Math.abs(amount + latestAmount) <= latestAmount * tolerance,
      ),
  );
}

function hasSimilarExpense(
  { transactions }: Ledger,
  { date, amount }: DatedAmount,
): boolean {
  return sliceByDate(transactions, getPostingRange(date)).some(
    (expense) =>
      expense.kind === 'expense' &&
      !expense.billLink &&
      Math.abs(expense.amount - amount) <= amount * BILL_AMOUNT_TOLERANCE,
  );
}

function createOffer(
  ledger: Ledger,
  group: PayeeGroup,
  charges: readonly ImportEntry[],
  { today, statementEnd }: OfferContext,
): BillOffer | undefined {
  const [first] = charges;
  const latest = charges.at(-1);
  if (!first || !latest || first === latest) return undefined;
  const amount = -latest.amount;
  const cadence = findCadence(charges, amount);
  if (
    !cadence ||
    countDaysBetween(latest.date, statementEnd) > cadence.maxGap ||
    countDaysBetween(latest.date, today) >
      cadence.maxGap + MAX_STATEMENT_AGE_DAYS
  ) {
    return undefined;
  }

  const { recurrence } = cadence;
  const createTerms = ({ date }: ImportEntry): BillTerms => ({
    firstCycle: 0,
    firstDue: date,
    dueDay: getDayOfMonth(date),
    recurrence,
    amount,
    isActive: true,
    isAutopay: true,
  });
  const pastTerms = createTerms(first);
  const latestTerms = createTerms(latest);
  const passedDates = range(1, findCycleAfter(latestTerms, today)).map(
    (cycle) => getScheduledDate(latestTerms, cycle),
  );
  // An expense that is already in the ledger must not be paid a second time.
  const autopaidDates = takeRightWhile(
    passedDates,
    (date) => !hasSimilarExpense(ledger, { date, amount }),
  );
  const nextDue = getScheduledDate(latestTerms, passedDates.length + 1);
  const id = `bill:${hashText(group.id)}:${amount}`;
  return {
    id,
    group,
    amount,
    recurrence,
    nextDue,
    terms: [
      pastTerms,
      {
        ...latestTerms,
        firstCycle: charges.length,
        firstDue: autopaidDates[0] ?? nextDue,
      },
    ],
    billLinks: new Map(
      charges.map((charge, index) => [
        charge.id,
        { billId: id, cycle: index, dueDate: charge.date },
      ]),
    ),
    autopaidLinks: autopaidDates.map((dueDate, index) => ({
      billId: id,
      cycle: charges.length + index,
      dueDate,
    })),
  };
}

function isBillForGroup({ name }: Bill, group: PayeeGroup): boolean {
  const billWords = listDistinctiveWords(name);
  const [firstWord = ''] = listDistinctiveWords(group.name);
  return name === group.name || billWords.includes(firstWord);
}

/** Returns the recurring charges of `group` that no existing bill stands for. */
export function listBillOffers(
  ledger: Ledger,
  group: PayeeGroup,
  context: OfferContext,
): BillOffer[] {
  if (group.kind !== 'expense') return [];
  const wholeGroupOffer = createOffer(ledger, group, group.entries, context);
  // A subscription can hide among other purchases from the same payee.
  const offers = wholeGroupOffer
    ? [wholeGroupOffer]
    : Object.values(groupBy(group.entries, ({ amount }) => String(amount)))
        .filter(({ length }) => length >= MIN_CHARGES_AMONG_OTHERS)
        .flatMap(
          (charges) => createOffer(ledger, group, charges, context) ?? [],
        );
  return offers.filter(
    ({ id }) =>
      // The payments of a deleted bill would share their cycles with the new ones.
      !indexPayments(ledger.transactions).has(id) &&
      !ledger.bills.some(
        (bill) => bill.id === id || isBillForGroup(bill, group),
      ),
  );
}
