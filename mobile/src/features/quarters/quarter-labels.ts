import {
  type CalendarDate,
  countDaysBetween,
  formatDateRange,
  getQuarterRange,
  isPaymentOptional,
  type MoneyFormatter,
  type QuarterKey,
  type QuarterStatus,
  type QuarterSummary,
} from '@ebbwise/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { formatCount, type IconSource } from '../../components';
import type { Tone } from '../../theme';

export const STATUS_APPEARANCES: Record<
  QuarterStatus,
  { label: string; icon: IconSource; tone: Tone }
> = {
  upcoming: { label: 'Upcoming', icon: Clock, tone: 'neutral' },
  dueSoon: { label: 'Due soon', icon: Bell, tone: 'tax' },
  overdue: { label: 'Overdue', icon: TriangleAlert, tone: 'danger' },
  paid: { label: 'Paid', icon: Check, tone: 'good' },
  waived: { label: 'Skipped', icon: Minus, tone: 'neutral' },
  carriedOver: { label: 'Carried over', icon: ArrowRight, tone: 'caution' },
  untracked: { label: 'No record', icon: Minus, tone: 'neutral' },
  notNeeded: { label: 'Not needed', icon: Minus, tone: 'neutral' },
};

const COUNTDOWN_DAYS = 30;

/** True in the month before the due date, until the lead days begin. */
export function isApproaching(
  { status, dueDate }: QuarterSummary,
  today: CalendarDate,
): boolean {
  return (
    status === 'upcoming' && countDaysBetween(today, dueDate) <= COUNTDOWN_DAYS
  );
}

/** `Sep 1 – Dec 31`, without the year. */
export function formatIncomePeriod(key: QuarterKey): string {
  const range = getQuarterRange(key);
  return formatDateRange(range, range.end);
}

/** The due date, or the later legal deadline while only that can still be met. */
export function getDisplayedDueDate(
  { dueDate, deadline }: QuarterSummary,
  today: CalendarDate,
): CalendarDate {
  return today > dueDate && today <= deadline ? deadline : dueDate;
}

/** `today`, `tomorrow` or `in 7 days`. */
export function describeTimeLeft(
  summary: QuarterSummary,
  today: CalendarDate,
): string {
  const dayCount = countDaysBetween(today, getDisplayedDueDate(summary, today));
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
}

/** Names the payment that includes what the quarter leaves unpaid. */
export function getCarryoverTarget({ quarter }: QuarterKey): string {
  return quarter === 4 ? 'your return' : `Q${quarter + 1}`;
}

function describeCoverage(
  { coveredAmount, uncoveredAmount }: QuarterSummary,
  money: MoneyFormatter,
): string {
  if (uncoveredAmount === 0) return 'all in your reserve';
  return coveredAmount > 0
    ? `${money.formatShort(coveredAmount)} reserved so far`
    : 'nothing reserved yet';
}

/** Says in a few words where `amountDue` comes from. */
export function describeAmountDue(
  summary: QuarterSummary,
  money: MoneyFormatter,
): string {
  const { amountDue, reserved, reservedToDate } = summary;
  const period = formatIncomePeriod(summary);
  if (amountDue === 0 && isPaymentOptional(summary))
    return 'No payment is needed to avoid a penalty';
  if (summary.safeHarborTopUp > 0)
    return `IRS minimum · ${describeCoverage(summary, money)}`;
  if (reservedToDate === 0) return `Nothing reserved for ${period}`;
  if (amountDue === reserved) return `Reserved from ${period} income`;
  return amountDue > reserved
    ? 'Includes what’s left from earlier quarters'
    : 'What’s left of your reserve to send';
}
