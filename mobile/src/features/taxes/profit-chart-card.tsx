import {
  type Cents,
  formatMonth,
  formatShortMonth,
  listBusinessMonths,
} from '@ebbwise/core';

import {
  Card,
  Chart,
  type ChartScales,
  HeadingRow,
  type Shape,
  useMoney,
} from '../../components';
import { type Colors, useColors } from '../../theme';
import { useYearQuery } from '../tax-year';

const BAR_WIDTH_FRACTION = 0.62;
const MONTHS_PER_AXIS_LABEL = 2;

function createBars(
  profits: readonly Cents[],
  { columnWidth, getX, getY }: ChartScales,
  colors: Colors,
): Shape[] {
  const width = columnWidth * BAR_WIDTH_FRACTION;
  return profits.map((profit, index) => ({
    kind: 'rect',
    x: getX(index) - width / 2,
    y: getY(Math.max(0, profit)),
    width,
    height: Math.abs(getY(profit) - getY(0)),
    radius: 3,
    color: profit < 0 ? colors.danger : colors.action,
  }));
}

export function ProfitChartCard({ year }: { year: number }) {
  const colors = useColors();
  const money = useMoney();
  const months = useYearQuery(listBusinessMonths, year);
  const profits = months.map(({ profit }) => profit);
  if (profits.every((profit) => profit === 0)) return null;

  return (
    <Card>
      <HeadingRow title="Profit by month" />
      <Chart
        label={`Profit by month in ${year}`}
        columns={months.map(({ month, profit }, index) => ({
          description: `${formatMonth(month)}: ${money.format(profit)}`,
          axisLabel:
            index % MONTHS_PER_AXIS_LABEL === 0
              ? formatShortMonth(month)
              : undefined,
        }))}
        amounts={profits}
        createShapes={(scales) => createBars(profits, scales, colors)}
      />
    </Card>
  );
}
