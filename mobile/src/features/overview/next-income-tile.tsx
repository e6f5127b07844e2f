import {
  type Confidence,
  countDaysBetween,
  formatDate,
  MIN_PROJECTION_SAMPLES,
  projectNextIncome,
} from '@ebbwise/core';

import {
  Figure,
  formatCount,
  Pill,
  Text,
  Tile,
  useMoney,
} from '../../components';
import { createLedgerSelector, useAppSelector, useToday } from '../../store';
import type { Tone } from '../../theme';
import { selectScheduledPay } from './selectors';

const CONFIDENCE_BADGES: Record<Confidence, { label: string; tone: Tone }> = {
  high: { label: 'High confidence', tone: 'good' },
  medium: { label: 'Medium confidence', tone: 'caution' },
  low: { label: 'Low confidence', tone: 'neutral' },
};

const selectNextIncome = createLedgerSelector(projectNextIncome);

export function NextIncomeTile() {
  const money = useMoney();
  const today = useToday();
  const projection = useAppSelector(selectNextIncome);
  const nextPay = useAppSelector(selectScheduledPay)?.next;

  if (!projection) {
    return (
      <Tile testID="next-income" title="Next income">
        <Text variant="heading">Not enough history</Text>
        <Text variant="caption" color="muted">
          {nextPay
            ? `Next pay day ${formatDate(nextPay.date, today)}`
            : `Needs ${MIN_PROJECTION_SAMPLES} pay days`}
        </Text>
      </Tile>
    );
  }

  // Side income skews the projection, which would then contradict the calendar.
  if (nextPay && projection.confidence !== 'high') {
    return (
      <Tile
        testID="next-income"
        title="Next income"
        footer={<Pill label="Usual pay" tone="good" />}
      >
        <Figure>{money.format(nextPay.amount)}</Figure>
        <Text variant="caption" color="muted">
          On {formatDate(nextPay.date, today)}
        </Text>
      </Tile>
    );
  }

  const { expectedDate, expectedAmount, confidence } = projection;
  const daysLate = countDaysBetween(expectedDate, today);
  return (
    <Tile
      testID="next-income"
      title="Next income"
      footer={<Pill {...CONFIDENCE_BADGES[confidence]} />}
    >
      <Figure>{money.format(expectedAmount)}</Figure>
      <Text variant="caption" color={daysLate > 0 ? 'caution' : 'muted'}>
        {daysLate > 0
          ? `${formatCount(daysLate, 'day')} late`
          : `Around ${formatDate(expectedDate, today)}`}
      </Text>
    </Tile>
  );
}
