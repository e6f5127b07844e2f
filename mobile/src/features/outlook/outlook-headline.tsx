import {
  ALERT_WINDOW_DAYS,
  type DailyBalance,
  type Outlook,
  type TightAlert,
} from '@ebbwise/core';
import { StyleSheet, View } from 'react-native';

import { Pill, Text, useMoney } from '../../components';
import {
  describeAlertCause,
  formatDailyBalance,
  formatLeadTime,
  formatOnDate,
} from './outlook-labels';

interface OutlookHeadlineProps {
  outlook: Outlook;
  alert: TightAlert | null;
  lowestDay: DailyBalance;
}

export function OutlookHeadline({
  outlook,
  alert,
  lowestDay,
}: OutlookHeadlineProps) {
  const money = useMoney();
  const { today, threshold } = outlook;

  return (
    <View aria-live="polite" style={styles.headline}>
      {alert ? (
        <Pill tone="danger" label={formatLeadTime(alert.date, today)} />
      ) : (
        <Pill tone="good" label="No tight days" />
      )}
      <Text
        variant="figure"
        role="heading"
        aria-level={2}
        testID="outlook-title"
      >
        {alert
          ? `${money.formatShort(alert.shortfall)} short ${formatOnDate(alert.date, today)}`
          : `The next ${ALERT_WINDOW_DAYS} days are covered`}
      </Text>
      <Text color="muted" testID="outlook-summary">
        {alert
          ? describeAlertCause(outlook, alert, money)
          : `Your lowest balance is ${formatDailyBalance(lowestDay, today, money)}. You’ll be warned if it heads under ${money.formatShort(threshold)}.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'flex-start', gap: 6 },
});
