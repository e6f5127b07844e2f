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

export function describeOccurrence(
  occurrence: Occurrence,
  today: CalendarDate,
): string {
  const { dueDate, status, isAutopay, payments } = occurrence;
  const due = `Due ${formatDate(dueDate, today)}`;
  const [payment] = payments;
  if (payment) {
    const paid = `Paid ${formatDate(payment.date, today)}`;
    return payment.date === dueDate ? paid : `${due} · ${paid}`;
  }
  if (status === 'skipped') return `${due} · Skipped`;
  if (isOverdue(occurrence, today)) {
    return `${due} · ${formatCount(countDaysBetween(dueDate, today), 'day')} overdue`;
  }
  return isAutopay ? `${due} · Autopay` : due;
}
