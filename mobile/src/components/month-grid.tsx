import {
  type CalendarDate,
  type CalendarMonth,
  getMonthRange,
  getWeekday,
  listDates,
} from '@ebbwise/core';
import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

interface MonthGridProps {
  month: CalendarMonth;
  renderDay: (date: CalendarDate) => ReactNode;
}

export function MonthGrid({ month, renderDay }: MonthGridProps) {
  const monthRange = getMonthRange(month);
  const dates = listDates(monthRange);
  const firstWeekday = getWeekday(monthRange.start);
  const weekCount = Math.ceil((firstWeekday + dates.length) / 7);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.header]}>
        {WEEKDAY_INITIALS.map((initial, weekday) => (
          <Text
            key={weekday}
            variant="smallStrong"
            color="muted"
            align="center"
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
              <View key={weekday} style={styles.cell}>
                {date !== undefined && renderDay(date)}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 4 },
  header: { paddingVertical: 4 },
  week: { flexDirection: 'row', gap: 4 },
  cell: { flex: 1 },
});
