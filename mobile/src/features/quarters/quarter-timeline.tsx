import {
  type CalendarDate,
  formatDate,
  formatQuarter,
  getUpcomingQuarter,
  isSameQuarter,
  listQuarterKeys,
  type MoneyFormatter,
  type QuarterSummary,
  summarizeQuarter,
} from '@ebbwise/core';
import { upperFirst } from 'es-toolkit/string';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, Touchable, useMoney } from '../../components';
import { useAppSelector, useLedger, useToday } from '../../store';
import { radius, TONES, useColors, useWidthClass } from '../../theme';
import {
  describeTimeLeft,
  getDisplayedDueDate,
  isApproaching,
  STATUS_APPEARANCES,
} from './quarter-labels';
import { openQuarter } from './quarter-routes';
import { selectNextTaxPayment } from './selectors';

const MARKER_SIZE = 32;

/** A larger amount does not fit a quarter of the card's width. */
const MAX_UNABBREVIATED_AMOUNT = 999_999_00;

interface TimelineStepProps {
  summary: QuarterSummary;
  /** True for the earliest quarter that awaits payment. */
  isNext: boolean;
}

function describeStatus(
  { summary, isNext }: TimelineStepProps,
  today: CalendarDate,
  money: MoneyFormatter,
): string {
  const { status, paid } = summary;
  if (status === 'dueSoon' || isApproaching(summary, today))
    return upperFirst(describeTimeLeft(summary, today));
  if (status === 'upcoming') return isNext ? 'Next' : 'Later';
  if (status !== 'paid') return STATUS_APPEARANCES[status].label;
  return paid > MAX_UNABBREVIATED_AMOUNT
    ? money.formatCompact(paid)
    : money.formatRounded(paid);
}

function Connector({ isVisible }: { isVisible: boolean }) {
  const backgroundColor = useColors().border;
  return <View style={[styles.connector, isVisible && { backgroundColor }]} />;
}

function TimelineStep({ summary, isNext }: TimelineStepProps) {
  const colors = useColors();
  const today = useToday();
  const widthClass = useWidthClass();
  const isOneRow = widthClass !== 'stacked';
  const { quarter, status } = summary;
  const dueDate = getDisplayedDueDate(summary, today);
  const { icon, tone } = STATUS_APPEARANCES[status];
  const { foreground, background } =
    TONES[isNext && status === 'upcoming' ? 'tax' : tone];
  const dueDay = formatDate(dueDate, dueDate);
  const detail = describeStatus({ summary, isNext }, today, useMoney());

  return (
    <Touchable
      testID={`timeline-q${quarter}`}
      aria-label={`${formatQuarter(summary)}, due ${dueDay}: ${status === 'paid' ? `Paid ${detail}` : detail}`}
      style={{ width: isOneRow ? '25%' : '50%' }}
      onPress={() => openQuarter(summary)}
    >
      <View style={styles.track}>
        <Connector isVisible={isOneRow && quarter > 1} />
        <View style={[styles.marker, { backgroundColor: colors[background] }]}>
          <Icon source={icon} color={foreground} size={16} strokeWidth={2.4} />
        </View>
        <Connector isVisible={isOneRow && quarter < 4} />
      </View>
      <View
        style={[styles.title, widthClass === 'regular' && styles.inlineTitle]}
      >
        <Text variant="captionStrong">Q{quarter}</Text>
        <Text variant="caption">{dueDay}</Text>
      </View>
      <Text
        variant="caption"
        color={status === 'paid' ? 'muted' : foreground}
        align="center"
      >
        {detail}
      </Text>
    </Touchable>
  );
}

/** Until a year is selected it shows the tax year being paid, which in January is the previous one. */
export function QuarterTimeline({
  selectedYear,
}: {
  selectedYear: number | null;
}) {
  const ledger = useLedger();
  const today = useToday();
  const nextPayment = useAppSelector(selectNextTaxPayment);
  const taxYear =
    selectedYear ??
    Math.min(nextPayment.taxYear, getUpcomingQuarter(today).taxYear);
  const summaries = useMemo(
    () =>
      listQuarterKeys(taxYear).map((key) =>
        summarizeQuarter(ledger, key, today),
      ),
    [ledger, taxYear, today],
  );
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="muted" style={styles.caption}>
        Estimated tax for {taxYear}
      </Text>
      <View style={styles.steps}>
        {summaries.map((summary) => (
          <TimelineStep
            key={summary.quarter}
            summary={summary}
            isNext={isSameQuarter(summary, nextPayment)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 4, paddingVertical: 12 },
  caption: { paddingHorizontal: 12 },
  steps: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginBottom: 6,
  },
  connector: { flex: 1, height: 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { alignItems: 'center', justifyContent: 'center' },
  inlineTitle: { flexDirection: 'row', gap: 4 },
});
