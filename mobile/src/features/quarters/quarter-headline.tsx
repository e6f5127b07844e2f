import {
  type CalendarDate,
  formatDate,
  formatQuarter,
  formatWeekdayDate,
  isAwaitingPayment,
  type QuarterSummary,
} from '@ebbwise/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon, LeadAmount, Text } from '../../components';
import { useToday } from '../../store';
import { describeAmountDue, STATUS_APPEARANCES } from './quarter-labels';

function getCaption(summary: QuarterSummary, today: CalendarDate): string {
  const { status, payments, quarter, taxYear } = summary;
  switch (status) {
    case 'upcoming':
    case 'dueSoon':
    case 'overdue':
      return describeAmountDue(summary);
    case 'paid':
      return payments.length === 1 && payments[0]
        ? `Paid on ${formatDate(payments[0].date, today)}`
        : `Paid in ${payments.length} payments`;
    case 'waived':
      return 'You marked that nothing is due this quarter';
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

/** The top of a deep card: the due date, the amount or the outcome, and why. */
export function QuarterHeadline({ summary, hasChevron }: QuarterHeadlineProps) {
  const today = useToday();
  const { status, dueDate, deadline, amountDue, paid } = summary;
  const timing =
    today > deadline
      ? `was due ${formatDate(dueDate, today)}`
      : `due ${formatWeekdayDate(dueDate, today)}`;
  return (
    <>
      <View style={styles.header}>
        <Text
          variant="caption"
          color={status === 'overdue' ? 'onDeepDanger' : 'onDeepMuted'}
          style={styles.title}
        >
          {formatQuarter(summary)} · {timing}
        </Text>
        {hasChevron && (
          <Icon source={ChevronRight} color="onDeepMuted" size={18} />
        )}
      </View>
      {status === 'paid' || isAwaitingPayment(status) ? (
        <LeadAmount
          amount={status === 'paid' ? paid : amountDue}
          testID="quarter-amount"
        />
      ) : (
        <Text variant="title" color="onDeep" style={styles.outcome}>
          {STATUS_APPEARANCES[status].label}
        </Text>
      )}
      <Text variant="caption" color="onDeepMuted">
        {getCaption(summary, today)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  outcome: { marginVertical: 8 },
});
