import { type Cents, formatRate, type RateCheck } from '@ebbwise/core';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Legend,
  LegendItem,
  Pill,
  Swatch,
  Text,
  useMoney,
  ValueLine,
} from '../../components';
import { useSettings } from '../../store';
import { radius, useColors } from '../../theme';
import { ProfitOverrideLink } from './profit-override-link';
import { describeRateStatus } from './rate-status';

/** The reserve and the tax, as two bars on one scale. */
function ComparisonBars({ check }: { check: RateCheck }) {
  const colors = useColors();
  const money = useMoney();
  const { reserveRate } = useSettings();
  const { coveredToDate, remainingReserve, projectedReserve, hasEnded } = check;
  const { requiredReserve } = check.estimate;
  const maxAmount = Math.max(1, projectedReserve, requiredReserve);
  const getWidth = (amount: Cents) =>
    ({ width: `${(100 * amount) / maxAmount}%` }) as const;
  const trackStyle = [styles.track, { backgroundColor: colors.surfaceInset }];
  const coveredStyle = { backgroundColor: colors.tax };
  const remainingStyle = [coveredStyle, styles.remaining];

  return (
    <View style={styles.bars}>
      <ValueLine
        label="Tax to cover"
        labelColor="text"
        value={money.formatRounded(requiredReserve)}
        testID="required-reserve"
      />
      <View aria-hidden style={trackStyle}>
        <View
          style={[{ backgroundColor: colors.text }, getWidth(requiredReserve)]}
        />
      </View>
      <ValueLine
        label={hasEnded ? 'Paid or held' : 'Set aside by Dec 31'}
        labelColor="text"
        value={money.formatRounded(projectedReserve)}
      />
      <View aria-hidden style={trackStyle}>
        <View style={[coveredStyle, getWidth(coveredToDate)]} />
        <View style={[remainingStyle, getWidth(remainingReserve)]} />
      </View>
      {!hasEnded && (
        <Legend>
          <LegendItem
            label={`${money.formatRounded(coveredToDate)} paid or held`}
          >
            <Swatch style={coveredStyle} />
          </LegendItem>
          <LegendItem
            label={`${money.formatRounded(remainingReserve)} to come at ${formatRate(reserveRate)}`}
          >
            <Swatch style={remainingStyle} />
          </LegendItem>
        </Legend>
      )}
    </View>
  );
}

const ADVICE: Record<RateCheck['status'], string> = {
  short: 'As things stand, you’d have to find this much when you file.',
  onTrack: 'Over the whole year, you set aside about what you’ll owe.',
  over: 'As things stand, you’d have this much to spare when you file.',
  noIncome: 'No business income is logged for this year.',
  settled: 'The estimate below is for comparing with your return.',
};

export function VerdictCard({ check }: { check: RateCheck }) {
  const { tone, label, headline } = describeRateStatus(check, useMoney());
  const { status, estimate } = check;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="caption" color="muted">
          Estimate for all of {estimate.profile.taxYear}
        </Text>
        <Pill label={label} tone={tone} />
      </View>
      <Text variant="title" role="heading" aria-level={2} testID="rate-verdict">
        {headline}
      </Text>
      <Text color="muted">{ADVICE[status]}</Text>
      {status === 'noIncome' && (
        <ProfitOverrideLink
          label="Enter the profit I expect"
          profile={estimate.profile}
        />
      )}
      {status !== 'noIncome' && status !== 'settled' && (
        <ComparisonBars check={check} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bars: { marginTop: 10, gap: 5 },
  track: {
    height: 10,
    marginBottom: 6,
    flexDirection: 'row',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  remaining: { opacity: 0.45 },
});
