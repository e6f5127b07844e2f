import {
  type CalendarDate,
  formatDate,
  formatQuarter,
  formatWeekdayDate,
  isAwaitingPayment,
  type MoneyFormatter,
  type QuarterSummary,
} from '@ebbwise/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon, LeadAmount, Text, useMoney } from '../../components';
import { useToday } from '../../store';
import {
  describeAmountDue,
  getCarryoverTarget,
  getDisplayedDueDate,
  STATUS_APPEARANCES,
} from './quarter-labels';

function describeTiming(summary: QuarterSummary, today: CalendarDate): string {
  if (summary.status === 'paid') return 'paid';
  const dueDate = getDisplayedDueDate(summary, today);
  return today > dueDate
    ? `was due ${formatDate(dueDate, today)}`
    : `due ${formatWeekdayDate(dueDate, today)}`;
}

function describePayments(
  summary: QuarterSummary,
  today: CalendarDate,
  money: MoneyFormatter,
): string {
  const { payments, amountDue } = summary;
  const description =
    payments.length === 1 && payments[0]
      ? `Sent on ${formatDate(payments[0].date, today)}`
      : `Sent in ${payments.length} payments`;
  return amountDue > 0
    ? `${description} · ${money.formatShort(amountDue)} left for ${getCarryoverTarget(summary)}`
    : description;
}

function getCaption(
  summary: QuarterSummary,
  today: CalendarDate,
  money: MoneyFormatter,
): string {
  const { status, quarter, taxYear } = summary;
  switch (status) {
    case 'upcoming':
    case 'dueSoon':
    case 'overdue':
      return describeAmountDue(summary, money);
    case 'paid':
      return describePayments(summary, today, money);
    case 'waived':
      return 'You chose to send nothing this quarter';
    case 'carriedOver':
      return quarter === 4
        ? `What was unpaid is due with your ${taxYear} tax return`
        : `What was unpaid is now part of Q${quarter + 1}`;
    case 'untracked':
      return 'This was due before you started with Ebbwise';
    case 'notNeeded':
      return 'There is nothing to pay for this quarter';
  }
}

interface QuarterHeadlineProps {
  summary: QuarterSummary;
  hasChevron?: boolean;
}

/** The top of a hero card: the due date, the amount or the outcome, and why. */
export function QuarterHeadline({ summary, hasChevron }: QuarterHeadlineProps) {
  const today = useToday();
  const money = useMoney();
  const { status, amountDue, paid } = summary;
  return (
    <>
      <View style={styles.header}>
        <Text
          variant="caption"
          color={status === 'overdue' ? 'onHeroDanger' : 'onHeroMuted'}
          style={styles.title}
        >
          {formatQuarter(summary)} · {describeTiming(summary, today)}
        </Text>
        {hasChevron && (
          <Icon source={ChevronRight} color="onHeroMuted" size={18} />
        )}
      </View>
      {status === 'paid' || isAwaitingPayment(status) ? (
        <LeadAmount
          amount={status === 'paid' ? paid : amountDue}
          testID="quarter-amount"
        />
      ) : (
        <Text variant="title" color="onHero" style={styles.outcome}>
          {STATUS_APPEARANCES[status].label}
        </Text>
      )}
      <Text variant="caption" color="onHeroMuted">
        {getCaption(summary, today, money)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  outcome: { marginVertical: 8 },
});
