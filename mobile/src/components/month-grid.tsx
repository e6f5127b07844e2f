import {
  type CalendarDate,
  type CalendarMonth,
  getMonthRange,
  getWeekday,
  listDates,
} from '@ebbwise/core';
import { range } from 'es-toolkit/math';
import { Fragment, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { Card } from './card';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const CARD_PADDING = 6;
const CARD_BORDER_WIDTH = 1;
const INSET_CARD_MIN_WINDOW_WIDTH =
  7 * MIN_TOUCH_SIZE + 2 * (CARD_PADDING + CARD_BORDER_WIDTH + spacing.margin);

/** The card around a MonthGrid. It spans a narrow window, so that each day keeps MIN_TOUCH_SIZE. */
export function MonthCard({ style, ...props }: ViewProps) {
  const isFullWidth = useWindowDimensions().width < INSET_CARD_MIN_WINDOW_WIDTH;
  return (
    <Card
      style={[styles.card, isFullWidth && styles.fullWidthCard, style]}
      {...props}
    />
  );
}

/** A day whose touch area includes the gap around its child. */
export function DayButton(props: Omit<TouchableProps, 'style'>) {
  return <Touchable style={styles.cell} {...props} />;
}

export function StaticDay({ children }: Pick<ViewProps, 'children'>) {
  return <View style={styles.cell}>{children}</View>;
}

interface MonthGridProps {
  month: CalendarMonth;
  /** Must render a DayButton or a StaticDay. */
  renderDay: (date: CalendarDate) => ReactNode;
}

export function MonthGrid({ month, renderDay }: MonthGridProps) {
  const monthRange = getMonthRange(month);
  const dates = listDates(monthRange);
  const firstWeekday = getWeekday(monthRange.start);
  const weekCount = Math.ceil((firstWeekday + dates.length) / 7);

  return (
    <View>
      <View aria-hidden style={[styles.week, styles.header]}>
        {WEEKDAY_INITIALS.map((initial, weekday) => (
          <Text
            key={weekday}
            variant="smallStrong"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {initial}
          </Text>
        ))}
      </View>
      {range(weekCount).map((week) => (
        <View key={week} style={styles.week}>
          {range(7).map((weekday) => {
            const date = dates[week * 7 + weekday - firstWeekday];
            return (
              <Fragment key={weekday}>
                {date === undefined ? <StaticDay /> : renderDay(date)}
              </Fragment>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, gap: 0 },
  fullWidthCard: {
    marginHorizontal: -spacing.margin,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  header: { paddingVertical: 4 },
  week: { flexDirection: 'row' },
  cell: { flex: 1, padding: 2 },
});
