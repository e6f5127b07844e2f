import {
  type Cents,
  formatDate,
  formatDateRange,
  listRecentPeriods,
  summarizePeriod,
} from '@ebbwise/core';

import {
  Card,
  Chart,
  type ChartScales,
  HeadingRow,
  type Shape,
  Text,
  useMoney,
} from '../../components';
import { createLedgerSelector, useAppSelector, useToday } from '../../store';
import { type Colors, useColors } from '../../theme';
import { openPeriod } from './open-period';

const TREND_PERIOD_COUNT = 12;

const selectTrend = createLedgerSelector((ledger, today) =>
  listRecentPeriods(ledger, today, TREND_PERIOD_COUNT).map((period) =>
    summarizePeriod(ledger, period),
  ),
);

function createTrendShapes(
  leftovers: readonly Cents[],
  { getX, getY }: ChartScales,
  colors: Colors,
): Shape[] {
  const lastIndex = leftovers.length - 1;
  const points = leftovers.map((leftover, index) => ({
    x: getX(index),
    y: getY(leftover),
  }));
  const baseline = [lastIndex, 0].map((index) => ({
    x: getX(index),
    y: getY(0),
  }));
  const markers = leftovers.flatMap((leftover, index): Shape[] => {
    if (leftover >= 0 && index !== lastIndex) return [];
    const circle = {
      kind: 'circle',
      x: getX(index),
      y: getY(leftover),
    } as const;
    return [
      { ...circle, radius: 6.5, color: colors.card },
      {
        ...circle,
        radius: 4.5,
        color: leftover < 0 ? colors.danger : colors.action,
      },
    ];
  });
  return [
    {
      kind: 'polygon',
      points: [...points, ...baseline],
      color: colors.action,
      opacity: 0.11,
    },
    { kind: 'line', points, width: 2.5, color: colors.action },
    ...markers,
  ];
}

export function TrendCard() {
  const colors = useColors();
  const money = useMoney();
  const today = useToday();
  const trend = useAppSelector(selectTrend);

  if (trend.length < 2) {
    return (
      <Card>
        <HeadingRow title="Leftover trend" />
        <Text variant="caption" color="muted">
          From your second pay period on, this shows how your leftover rises and
          falls.
        </Text>
      </Card>
    );
  }

  const lastIndex = trend.length - 1;
  const leftovers = trend.map(({ leftover }) => leftover);
  const columns = trend.map(({ period, leftover }, index) => {
    const isDated = index === 0 || index === Math.floor(lastIndex / 2);
    const dateLabel = isDated
      ? formatDate(period.start, period.start)
      : undefined;
    return {
      description: `${formatDateRange(period, today)}: ${money.format(leftover)}`,
      axisLabel: index === lastIndex ? 'Now' : dateLabel,
      onPress: () => openPeriod(period),
    };
  });

  return (
    <Card>
      <HeadingRow title="Leftover trend">
        <Text variant="caption" color="muted">
          Last {trend.length} periods
        </Text>
      </HeadingRow>
      <Chart
        label="Leftover by pay period"
        columns={columns}
        amounts={leftovers}
        createShapes={(scales) => createTrendShapes(leftovers, scales, colors)}
      />
    </Card>
  );
}
