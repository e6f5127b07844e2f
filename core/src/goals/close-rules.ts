import { compareStrings } from '../collections';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  getEarlierDate,
  MAX_DATE,
} from '../dates';
import type { Draft, Rule } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import {
  getActiveSchedule,
  getCurrentPeriod,
  getPeriodAt,
} from '../periods/periods';
import { type ClosePlan, planCloses } from './close-plan';
import {
  hasUnclosedIncome,
  isPeriodClosed,
  planManualClose,
} from './close-status';
import { listUnclosedRanges } from './closes';
import type { PeriodClose } from './goal-records';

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

/**
 * Returns the days of each automatic close that ran before any of its income was
 * logged. Without a second run, a user who logs in arrears would never fill a goal.
 */
function listBackfilledRanges(ledger: Ledger): DateRange[] {
  const ranges = ledger.periodCloses
    .filter(
      ({ status, incomeIds }) =>
        status === 'automatic' && incomeIds.length === 0,
    )
    .map(({ date, end }) => ({ start: date, end }))
    .filter((range) => hasUnclosedIncome(ledger, range));
  // Closes from two devices can overlap, and one run must plan each day once.
  return ranges.filter(({ start }, index) =>
    ranges.slice(0, index).every(({ end }) => end < start),
  );
}

/** Closes every period that has ended, oldest first, within both limits. */
export const closeEndedPeriods: Rule<undefined> = (
  ledger,
  _,
  { today, now },
) => {
  const ranges = [
    ...listBackfilledRanges(ledger),
    ...listRangesToClose(ledger, today),
  ].sort((a, b) => compareStrings(a.start, b.start));
  if (ranges.length === 0) return {};
  return {
    isAutomatic: true,
    // A device that is behind on sync has fewer transactions, so its close loses.
    automaticStamp: ledger.transactions.length,
    put: planCloses(ledger, ranges, { today }).map((plan) =>
      createCloseDraft(plan, {
        end: plan.range.end,
        postedAt: now,
        status: 'automatic',
      }),
    ),
  };
};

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
