import {
  type CalendarDate,
  countDaysBetween,
  formatDate,
  isOverdue,
  type Occurrence,
  type Recurrence,
} from '@ebbwise/core';

import { formatCount } from '../../components';

export const RECURRENCE_LABELS: Record<Recurrence, string> = {
  weekly: 'Weekly',
  biweekly: 'Every two weeks',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
  once: 'Once',
};

/** Returns undefined for an occurrence that is simply still to pay. */
export function describeOccurrenceStatus(
  occurrence: Occurrence,
  today: CalendarDate,
): string | undefined {
  const { dueDate, status, isAutopay, payments } = occurrence;
  const [payment] = payments;
  if (payment)
    return payment.date === dueDate
      ? 'Paid'
      : `Paid ${formatDate(payment.date, today)}`;
  if (status === 'skipped') return 'Skipped';
  if (isOverdue(occurrence, today))
    return `${formatCount(countDaysBetween(dueDate, today), 'day')} overdue`;
  return isAutopay ? 'Autopay' : undefined;
}

/** `Due Jan 5 · 2 days overdue`, `Paid Jan 5` */
export function describeOccurrence(
  occurrence: Occurrence,
  today: CalendarDate,
): string {
  const { dueDate, payments } = occurrence;
  const date = formatDate(dueDate, today);
  if (payments[0]?.date === dueDate) return `Paid ${date}`;
  const status = describeOccurrenceStatus(occurrence, today);
  return status ? `Due ${date} · ${status}` : `Due ${date}`;
}
