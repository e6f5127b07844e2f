import type { Cents, DailyBalance } from '@ebbwise/core';

import type { ChartScales, Point, Shape } from '../../components';
import type { Colors } from '../../theme';

export interface BalanceSeries {
  days: readonly DailyBalance[];
  /** A dashed line over the same dates, with a `label` for the legend. */
  comparison?: { label: string; days: readonly DailyBalance[] };
  threshold: Cents;
  markedDay: DailyBalance;
}

/** A balance holds for its whole day, so each day is a level step. */
function listStepPoints(
  days: readonly DailyBalance[],
  { columnWidth, getY }: ChartScales,
): Point[] {
  return days.flatMap(({ balance }, index) =>
    [index, index + 1].map((edge) => ({
      x: edge * columnWidth,
      y: getY(balance),
    })),
  );
}

export function createBalanceShapes(
  { days, comparison, threshold, markedDay }: BalanceSeries,
  scales: ChartScales,
  colors: Colors,
): Shape[] {
  const { width, getX, getY } = scales;
  const points = listStepPoints(days, scales);
  const getLevelPoints = (amount: Cents) =>
    [width, 0].map((x) => ({ x, y: getY(amount) }));
  const marker = {
    kind: 'circle',
    x: getX(days.findIndex(({ date }) => date === markedDay.date)),
    y: getY(markedDay.balance),
  } as const;
  const comparisonLines: Shape[] = comparison
    ? [
        {
          kind: 'line',
          points: listStepPoints(comparison.days, scales),
          width: 2,
          color: colors.muted,
          isDashed: true,
        },
      ]
    : [];

  return [
    {
      kind: 'polygon',
      points: [...points, ...getLevelPoints(0)],
      color: colors.action,
      opacity: 0.09,
    },
    {
      kind: 'rect',
      x: 0,
      y: getY(threshold),
      width,
      height: getY(0) - getY(threshold),
      color: colors.cautionTint,
    },
    {
      kind: 'line',
      points: getLevelPoints(threshold),
      width: 1,
      color: colors.caution,
    },
    ...comparisonLines,
    { kind: 'line', points, width: 2.5, color: colors.action },
    { ...marker, radius: 7, color: colors.card },
    {
      ...marker,
      radius: 5,
      color: markedDay.balance < threshold ? colors.danger : colors.action,
    },
  ];
}
