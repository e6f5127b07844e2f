import {
  type CalendarDate,
  findNextPeriod,
  findPreviousPeriod,
  formatDateRange,
  type PayPeriod,
} from '@ebbwise/core';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '../../components';
import { useLedger, useToday } from '../../store';

function describeTiming(
  { start, end }: PayPeriod,
  today: CalendarDate,
): string {
  if (end < today) return 'Past period';
  return start > today ? 'Upcoming period' : 'Current period';
}

export function PeriodPager({ period }: { period: PayPeriod }) {
  const ledger = useLedger();
  const today = useToday();
  const getButtonProps = (target: PayPeriod | null) => ({
    disabled: !target,
    onPress: () => router.setParams({ date: target?.start }),
  });

  return (
    <View style={styles.pager}>
      <View style={styles.labels}>
        <Text variant="caption" color="muted">
          {describeTiming(period, today)}
        </Text>
        <Text variant="figure" aria-live="polite" testID="period-range">
          {formatDateRange(period, today)}
        </Text>
      </View>
      <IconButton
        label="Previous period"
        icon={ChevronLeft}
        {...getButtonProps(findPreviousPeriod(ledger, period, today))}
      />
      <IconButton
        label="Next period"
        icon={ChevronRight}
        {...getButtonProps(findNextPeriod(ledger, period, today))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
});
