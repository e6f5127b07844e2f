import {
  addMonths,
  type CalendarDate,
  formatFullDate,
  formatMonth,
  getDayOfMonth,
  getMonth,
  isInRange,
  MAX_DATE,
} from '@ebbwise/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, useColors } from '../../theme';
import { Button, IconButton } from '../button';
import { DayButton, MonthCard, MonthGrid } from '../month-grid';
import { Text } from '../text';
import { Sheet } from './sheet';

export interface DateSheetProps {
  title: string;
  value: CalendarDate | null;
  today: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => unknown;
  /** If given, the sheet offers "No date". */
  onClear?: () => void;
  onClose: () => void;
}

export function DateSheet({
  title,
  value,
  today,
  minDate = '',
  maxDate = MAX_DATE,
  onSelect,
  onClear,
  onClose,
}: DateSheetProps) {
  const colors = useColors();
  const [month, setMonth] = useState(getMonth(value ?? today));
  const isAllowed = (date: CalendarDate) =>
    isInRange(date, { start: minDate, end: maxDate });

  const selectDate = (date: CalendarDate) => {
    onClose();
    onSelect(date);
  };
  const clearDate = () => {
    onClose();
    onClear?.();
  };

  const renderDay = (date: CalendarDate) => (
    <DayButton
      aria-label={formatFullDate(date) + (date === value ? ', selected' : '')}
      disabled={!isAllowed(date)}
      onPress={() => selectDate(date)}
    >
      <View
        style={[
          styles.day,
          date === today && { backgroundColor: colors.actionTint },
          date === value && { backgroundColor: colors.action },
        ]}
      >
        <Text
          variant="bodyStrong"
          color={date === value ? 'onSolid' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
    </DayButton>
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCard style={styles.card}>
        <View style={styles.monthBar}>
          <IconButton
            label="Previous month"
            icon={ChevronLeft}
            variant="plain"
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <Text
            variant="heading"
            align="center"
            aria-live="polite"
            maxFontSizeMultiplier={1.4}
            testID="picker-month"
            style={styles.monthName}
          >
            {formatMonth(month)}
          </Text>
          <IconButton
            label="Next month"
            icon={ChevronRight}
            variant="plain"
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </View>
        <MonthGrid month={month} renderDay={renderDay} />
      </MonthCard>
      {isAllowed(today) && (
        <Button
          label="Today"
          variant="secondary"
          onPress={() => selectDate(today)}
        />
      )}
      {onClear && (
        <Button label="No date" variant="secondary" onPress={clearDate} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Tall enough for six weeks, so that the month buttons do not move between taps.
  card: { minHeight: 372 },
  monthBar: { flexDirection: 'row', alignItems: 'center' },
  monthName: { flex: 1 },
  day: {
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
