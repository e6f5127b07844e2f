import { formatDate } from '@ebbwise/core';
import { compact } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';

import { Chart, Legend, LegendItem, useMoney } from '../../components';
import { useToday } from '../../store';
import { useColors } from '../../theme';
import {
  type BalanceSeries,
  createBalanceShapes,
} from './balance-chart-shapes';

const CHART_HEIGHT = 148;
const MAX_AXIS_LABEL_COUNT = 5;

export function BalanceChart(series: BalanceSeries) {
  const colors = useColors();
  const money = useMoney();
  const today = useToday();
  const { days, comparison, threshold } = series;

  const labelStep = 7 * Math.ceil(days.length / 7 / MAX_AXIS_LABEL_COUNT);
  const columns = days.map(({ date, balance }, index) => {
    const dateLabel = date === today ? 'Today' : formatDate(date, date);
    const comparedBalance = comparison?.days[index]?.balance ?? balance;
    return {
      description: compact([
        `${dateLabel}: ${money.formatShort(balance)}`,
        comparison &&
          comparedBalance !== balance &&
          `${comparison.label}: ${money.formatShort(comparedBalance)}`,
      ]).join(' · '),
      axisLabel: index % labelStep === 0 ? dateLabel : undefined,
    };
  });
  const balances = [...days, ...(comparison?.days ?? [])].map(
    ({ balance }) => balance,
  );

  return (
    <>
      <Chart
        label="Balance by day"
        height={CHART_HEIGHT}
        columns={columns}
        amounts={[threshold, ...balances]}
        createShapes={(scales) => createBalanceShapes(series, scales, colors)}
      />
      <Legend>
        <LegendItem label="Balance">
          <View style={[styles.line, { backgroundColor: colors.action }]} />
        </LegendItem>
        {comparison && (
          <LegendItem label={comparison.label}>
            <View style={[styles.dash, { backgroundColor: colors.muted }]} />
            <View style={[styles.dash, { backgroundColor: colors.muted }]} />
          </LegendItem>
        )}
        <LegendItem label={`${money.formatShort(threshold)} threshold`}>
          <View
            style={[
              styles.band,
              {
                backgroundColor: colors.cautionTint,
                borderColor: colors.caution,
              },
            ]}
          />
        </LegendItem>
      </Legend>
    </>
  );
}

const styles = StyleSheet.create({
  line: { width: 14, height: 3, borderRadius: 2 },
  dash: { width: 5, height: 2 },
  band: { width: 14, height: 8, borderTopWidth: 1 },
});
