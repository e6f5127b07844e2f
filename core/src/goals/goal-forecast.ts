import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  createDaySequence,
  getLaterDate,
} from '../dates';
import type { Ledger } from '../ledger/ledger';
import { type Cents, sumAmounts, roundToWholeUnits } from '../money';
import { projectReceivedIncome } from '../periods/income-projection';
import { getPaySequence } from '../periods/pay-schedule';
import {
  DEFAULT_OPEN_PERIOD_DAYS,
  getActiveSchedule,
  getCurrentPeriod,
  getPeriodAt,
} from '../periods/periods';
import { isPeriodClosed, previewCurrentClose } from './close-status';
import type { GoalState } from './goal-states';

const PACE_HISTORY_DAYS = 180;

/** A pace that needs longer than this to reach the target counts as none. */
const MAX_FORECAST_DAYS = 50 * 365;

export type GoalForecast =
  | { kind: 'unknown' }
  | { kind: 'onPace'; reachDate: CalendarDate }
  | { kind: 'behind'; deadline: CalendarDate; neededPerPeriod: Cents }
  | { kind: 'overdue'; deadline: CalendarDate };

/** Returns cents per day from recent closes or, if they gave nothing, from the preview. */
function getDailyPace(
  ledger: Ledger,
  { goal, movements }: GoalState,
  today: CalendarDate,
): number {
  const earliestDate = addDays(today, -PACE_HISTORY_DAYS);
  const recent = movements
    .filter((movement) => movement.kind === 'allocation')
    .filter(({ date }) => date >= earliestDate);
  const [first] = recent;
  const last = recent.at(-1);
  if (first && last && sumAmounts(recent) > 0) {
    // An early close covers fewer days than the period that it stands for.
    const { end } = getPeriodAt(ledger, last.close.end, today);
    return sumAmounts(recent) / (countDaysBetween(first.close.date, end) + 1);
  }

  const preview = previewCurrentClose(ledger, today);
  if (!preview) return 0;
  const { allocations, range } = preview;
  return (
    sumAmounts(allocations.filter(({ goalId }) => goalId === goal.id)) /
    (countDaysBetween(range.start, range.end) + 1)
  );
}

function findReachDate(
  ledger: Ledger,
  state: GoalState,
  today: CalendarDate,
): CalendarDate | null {
  // Money arrives only at a close, so the count starts with the first open period.
  const period = getCurrentPeriod(ledger, today);
  const start = isPeriodClosed(ledger, period)
    ? addDays(period.end, 1)
    : period.start;
  const dayCount = Math.round(
    state.remaining / getDailyPace(ledger, state, today),
  );
  if (dayCount > MAX_FORECAST_DAYS) return null;
  const date = addDays(start, Math.max(0, dayCount - 1));
  return getLaterDate(date, getPeriodAt(ledger, date, today).end);
}

/** Returns how many periods are still to close by `deadline`: at least 1. */
function countClosesUntil(
  ledger: Ledger,
  deadline: CalendarDate,
  today: CalendarDate,
): number {
  const period = getCurrentPeriod(ledger, today);
  const schedule = getActiveSchedule(ledger.settings);
  const sequence = schedule
    ? getPaySequence(schedule)
    : createDaySequence(
        period.start,
        projectReceivedIncome(ledger, today)?.gapDays ??
          DEFAULT_OPEN_PERIOD_DAYS,
      );
  const periodCount =
    sequence.findIndex(addDays(deadline, 1)) - sequence.findIndex(today);
  return Math.max(1, periodCount - (isPeriodClosed(ledger, period) ? 1 : 0));
}

/** Says when an active goal is reached, or what it needs to meet its deadline. */
export function forecastGoal(
  ledger: Ledger,
  state: GoalState,
  today: CalendarDate,
): GoalForecast {
  const { deadline } = state.goal;
  if (deadline && deadline < today) return { kind: 'overdue', deadline };

  const reachDate = findReachDate(ledger, state, today);
  if (reachDate && (!deadline || reachDate <= deadline)) {
    return { kind: 'onPace', reachDate };
  }
  if (!deadline) return { kind: 'unknown' };

  const closeCount = countClosesUntil(ledger, deadline, today);
  const neededPerPeriod = Math.min(
    state.remaining,
    roundToWholeUnits(state.remaining / closeCount, Math.ceil),
  );
  return { kind: 'behind', deadline, neededPerPeriod };
}
