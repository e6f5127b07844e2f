import { dropWhile } from 'es-toolkit/array';

import { isGeneratedPayment } from '../bills/payments';
import { compareStrings, sliceByDate } from '../collections';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  getEarlierDate,
  MAX_DATE,
} from '../dates';
import {
  type Change,
  type Draft,
  isAutomaticRecord,
  mergeChanges,
  type Rule,
  type RuleContext,
} from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import {
  getActiveSchedule,
  getCurrentPeriod,
  getPeriodAt,
} from '../periods/periods';
import { restoreCloseNotice } from './close-notice';
import { type ClosePlan, planCloses } from './close-plan';
import {
  hasSamePayouts,
  isPeriodClosed,
  planManualClose,
} from './close-status';
import { listUnclosedRanges } from './closes';
import type { PeriodClose } from './goal-records';
import {
  getKnownImports,
  listStaleCloses,
  partitionSpentCloses,
} from './stale-closes';

/** The id is derived from the first day, so two devices write one record. */
function createCloseDraft(
  plan: ClosePlan,
  fields: Pick<PeriodClose, 'end' | 'postedAt' | 'status'>,
): Draft<PeriodClose> {
  const { allocatedOn, incomeIds, leftover, otherSpending, allocations } = plan;
  return {
    type: 'periodClose',
    id: `close:${plan.range.start}`,
    date: plan.range.start,
    allocatedOn,
    incomeIds,
    leftover,
    otherSpending,
    allocations,
    ...fields,
  };
}

/** Returns the unclosed days of each period that has ended since the first goal began. */
function listRangesToClose(ledger: Ledger, today: CalendarDate): DateRange[] {
  const { goals, periodCloses } = ledger;
  const unclosedRanges = listUnclosedRanges(periodCloses, {
    start: goals
      .map(({ startDate }) => startDate)
      .reduce(getEarlierDate, MAX_DATE),
    end: addDays(getCurrentPeriod(ledger, today).start, -1),
  });

  return unclosedRanges.flatMap(({ start, end }) => {
    const ranges: DateRange[] = [];
    let date = start;
    while (date <= end) {
      const period = getPeriodAt(ledger, date, today);
      ranges.push(...listUnclosedRanges(periodCloses, period));
      date = addDays(period.end, 1);
    }
    return ranges.filter((range) => range.end >= start && range.end <= end);
  });
}

function getCloseRange({ date, end }: PeriodClose): DateRange {
  return { start: date, end };
}

/** Returns the ascending `closes`, from the first whose payouts `plans` change. */
function listRevisedCloses(
  closes: readonly PeriodClose[],
  plans: readonly ClosePlan[],
): PeriodClose[] {
  return dropWhile(closes, ({ date, allocations }) => {
    const plan = plans.find(({ range }) => range.start === date);
    return hasSamePayouts(allocations, plan?.allocations ?? []);
  });
}

/**
 * Counts additions and deletions. Omits autopay after the day on which `range`
 * could first close, because an idle device writes that without syncing.
 */
function countTransactionChanges(
  { transactions, tombstones }: Ledger,
  range: DateRange | undefined,
): number {
  const laterTransactions = range
    ? sliceByDate(transactions, { start: addDays(range.end, 2) })
    : [];
  const laterAutopay = laterTransactions.filter(
    (transaction) =>
      isAutomaticRecord(transaction) && isGeneratedPayment(transaction),
  );
  const deletions = [...tombstones.values()].filter(
    (tombstone) =>
      tombstone.type === 'transaction' && !isAutomaticRecord(tombstone),
  );
  // Each deleted transaction was also added.
  return transactions.length - laterAutopay.length + 2 * deletions.length;
}

/**
 * Closes every period that has ended, oldest first, within both limits. A stale
 * close runs again, unless its money has since been taken out or spent.
 */
export function closeEndedPeriods(
  ledger: Ledger,
  _: undefined,
  { today, now }: Pick<RuleContext, 'today' | 'now'>,
): Change {
  const [spentCloses, previousCloses] = partitionSpentCloses(
    ledger,
    listStaleCloses(ledger, today),
  );
  const newRanges = listRangesToClose(ledger, today);
  const ranges = [...previousCloses.map(getCloseRange), ...newRanges].sort(
    (a, b) => compareStrings(a.start, b.start),
  );
  if (ranges.length + spentCloses.length === 0) return {};

  const plans = planCloses(ledger, ranges, { today, previousCloses });
  const revisedCloses = listRevisedCloses(previousCloses, plans);
  const isManualMode = !getActiveSchedule(ledger.settings);
  const drafts = plans.map((plan) => {
    const { range, shares, earlierTotal } = plan;
    const previous = previousCloses.find(({ date }) => date === range.start);
    const isRevised = previous && revisedCloses.includes(previous);
    return {
      ...createCloseDraft(plan, {
        end: range.end,
        postedAt: previous?.postedAt ?? now,
        status: 'automatic',
      }),
      ...(!previous && { isEndedByIncome: isManualMode }),
      shares,
      knownImports: getKnownImports(ledger, plan, today),
      ...(isRevised && { revisedAt: now, earlierTotal }),
    };
  });
  const keptCloses = spentCloses.map((close) => ({
    ...close,
    knownImports: getKnownImports(
      ledger,
      { range: getCloseRange(close), isLimitedByCurrentBalance: false },
      today,
    ),
  }));
  return {
    ...mergeChanges([
      { put: [...drafts, ...keptCloses] },
      restoreCloseNotice(ledger, revisedCloses),
    ]),
    isAutomatic: true,
    // A device that is behind on sync has seen fewer changes, so its close loses.
    automaticStamp: countTransactionChanges(ledger, newRanges[0]),
  };
}

interface ManualCloseInput {
  /** Any day of the period. */
  date: CalendarDate;
  ignoresBalanceLimit?: boolean;
}

/** Replaces the period's closes with one that uses its current figures. */
export const recalculatePeriod: Rule<ManualCloseInput> = (
  ledger,
  { date, ignoresBalanceLimit },
  { today, now },
) => {
  const period = getPeriodAt(ledger, date, today);
  if (period.start > today) return {};
  const plan = planManualClose(ledger, period, { today, ignoresBalanceLimit });
  const draft = createCloseDraft(plan, {
    // In Manual mode the days after today may yet belong to the next period.
    end: getActiveSchedule(ledger.settings) ? plan.range.end : plan.allocatedOn,
    postedAt: now,
    status: 'manual',
  });

  // The original timing keeps the allocations ahead of later withdrawals.
  const { allocatedOn, postedAt } = plan.replacedCloses[0] ?? draft;
  return {
    put: [{ ...draft, allocatedOn, postedAt }],
    remove: plan.replacedCloses.filter(({ id }) => id !== draft.id),
  };
};

/** Closes an open period by hand. It changes nothing if the period is closed. */
export const closePeriod: Rule<ManualCloseInput> = (ledger, input, context) =>
  isPeriodClosed(ledger, getPeriodAt(ledger, input.date, context.today))
    ? {}
    : recalculatePeriod(ledger, input, context);
