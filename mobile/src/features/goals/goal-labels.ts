import {
  type Allocation,
  type CalendarDate,
  formatDate,
  formatMonth,
  formatRate,
  getMonth,
  type GoalForecast,
  type GoalState,
  type MoneyFormatter,
} from '@ebbwise/core';

const LIMIT_REASONS = {
  leftover: 'higher goals',
  spending: 'other spending',
  balance: 'a low balance',
};

/** Says which share a goal received, or why it received less. */
export function describeAllocation(
  { share, shareAmount, limit }: Allocation,
  money: MoneyFormatter,
): string {
  if (limit === 'target') return 'Enough to reach its target';
  return limit
    ? `Cut from ${money.formatShort(shareAmount)} by ${LIMIT_REASONS[limit]}`
    : `${formatRate(share)} of the leftover`;
}

export function describeForecast(
  forecast: GoalForecast,
  { goal, remaining }: GoalState,
  today: CalendarDate,
  money: MoneyFormatter,
): string {
  const toGo = `${money.formatShort(remaining)} to go`;
  switch (forecast.kind) {
    case 'onPace':
      return `At this pace, reached in ${formatMonth(getMonth(forecast.reachDate))}${goal.deadline ? ' · on time' : ''}`;
    case 'behind':
      return `Needs ${money.formatShort(forecast.neededPerPeriod)} a period to finish by ${formatDate(forecast.deadline, today)}`;
    case 'overdue':
      return `${toGo} · the deadline was ${formatDate(forecast.deadline, today)}`;
    case 'unknown':
      return goal.share > 0
        ? `${toGo} · waiting for a leftover`
        : `${toGo} · you fill it by hand`;
  }
}

export function describeCompletion(
  { reachedOn, saved, progress }: GoalState,
  today: CalendarDate,
  money: MoneyFormatter,
): string {
  const reached = `Reached ${formatDate(reachedOn ?? today, today)}`;
  if (saved === progress) return reached;
  return `${reached} · ${saved > 0 ? `${money.formatShort(saved)} left` : 'all used'}`;
}
