import {
  type CalendarDate,
  countDaysBetween,
  DEFAULT_OPEN_PERIOD_DAYS,
  formatDateRange,
  hasRollingPeriodEnd,
  type PayPeriod,
  previewCurrentClose,
} from '@ebbwise/core';
import { compact } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import {
  HeroCard,
  formatCount,
  Icon,
  LeadAmount,
  StackedBar,
  Text,
  Touchable,
  useMoney,
} from '../../components';
import {
  createLedgerSelector,
  DeferredStoreProvider,
  selectCurrentPeriodSummary,
  useAppSelector,
  useToday,
} from '../../store';
import { useWidthClass } from '../../theme';
import { listDeductions } from './deductions';
import { LeftoverLine } from './leftover-line';
import { openPeriod } from './open-period';

const selectClosePreview = createLedgerSelector(previewCurrentClose);
const selectHasRollingEnd = createLedgerSelector(hasRollingPeriodEnd);

function describeTimeLeft({ end }: PayPeriod, today: CalendarDate): string {
  return end === today
    ? 'last day'
    : `${formatCount(countDaysBetween(today, end), 'day')} to go`;
}

function CloseNote({ isInline }: { isInline: boolean }) {
  const money = useMoney();
  const total = useAppSelector(selectClosePreview)?.total ?? 0;
  if (total <= 0) return null;
  const estimate = `about ${money.formatRounded(total)} at close`;
  return (
    <Text variant="caption" color="onHeroMuted">
      {isInline ? ` · ${estimate}` : `Goals get ${estimate}`}
    </Text>
  );
}

/** The current period's leftover and its parts. Pressing it opens the period. */
export function LeftoverCard() {
  const money = useMoney();
  const today = useToday();
  const widthClass = useWidthClass();
  const isRegular = widthClass === 'regular';
  const hasRollingEnd = useAppSelector(selectHasRollingEnd);
  const summary = useAppSelector(selectCurrentPeriodSummary);
  const { period, income, leftover, otherExpenses, leftoverAfterSpending } =
    summary;
  const deductions = listDeductions(summary);
  const segments = [
    ...deductions,
    { label: 'Leftover', amount: leftover, color: 'heroLeftover' } as const,
  ];
  const captions = compact([
    otherExpenses.length > 0 &&
      `${money.format(leftoverAfterSpending)} after other spending`,
    hasRollingEnd
      ? `looks ${DEFAULT_OPEN_PERIOD_DAYS} days ahead`
      : describeTimeLeft(period, today),
  ]);
  // Phrases that do not fit on one line take a line each.
  const title = ['Leftover', formatDateRange(period, today)].join(
    widthClass === 'stacked' ? '\n' : ' · ',
  );
  const caption =
    isRegular && !hasRollingEnd
      ? upperFirst(captions.join(' · '))
      : captions.map(upperFirst).join('\n');
  const closeNote = (
    <DeferredStoreProvider>
      <CloseNote isInline={isRegular} />
    </DeferredStoreProvider>
  );

  return (
    <Touchable testID="period-card" onPress={() => openPeriod(period)}>
      <HeroCard>
        <View style={styles.header}>
          <Text variant="caption" color="onHeroMuted" style={styles.title}>
            {title}
          </Text>
          <Icon source={ChevronRight} color="onHeroMuted" size={18} />
        </View>
        <LeadAmount amount={leftover} testID="leftover" />
        <Text variant="caption" color="onHeroMuted" style={styles.caption}>
          {caption}
        </Text>
        <StackedBar
          label={segments
            .map(({ label, amount }) => `${label} ${money.formatShort(amount)}`)
            .join(', ')}
          segments={segments}
          emptyColor="onHeroFaint"
        />
        <View style={styles.lines}>
          <LeftoverLine label="Income" amount={income} testID="period-income" />
          {deductions.map(({ key, label, amount, color }) => (
            <LeftoverLine
              key={key}
              label={label}
              note={key === 'goals' && isRegular && closeNote}
              amount={-amount}
              segmentColor={color}
              testID={`period-${key}`}
            />
          ))}
          {!isRegular && closeNote}
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  caption: { marginBottom: 12 },
  lines: { marginTop: 14, gap: 6 },
});
