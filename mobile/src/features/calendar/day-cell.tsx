import {
  type CalendarDate,
  type CashCalendarDay,
  formatFullDate,
  getDayOfMonth,
} from '@ebbwise/core';
import { compact } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';

import { DayButton, fitFontSize, Text, useMoney } from '../../components';
import { useToday } from '../../store';
import { type ColorName, radius, TONES, useColors } from '../../theme';
import { getStatusFill, STATUS_TONES, useStatusLabels } from './day-status';
import { BillMarker, PayMarker } from './markers';

const BALANCE_FONT_SIZE = 10;
const MAX_BALANCE_LENGTH = 5.5;

export function DayNumber({
  date,
  color,
}: {
  date: CalendarDate;
  color: ColorName;
}) {
  const colors = useColors();
  const isToday = date === useToday();
  return (
    <View style={[styles.number, isToday && { backgroundColor: colors.text }]}>
      <Text
        variant="captionStrong"
        color={isToday ? 'onSolid' : color}
        maxFontSizeMultiplier={1.3}
      >
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

interface DayCellProps {
  day: CashCalendarDay;
  isSelected: boolean;
  onPress: () => void;
}

/** A projected day also shows its balance, so that color is not the only sign. */
export function DayCell({ day, isSelected, onPress }: DayCellProps) {
  const colors = useColors();
  const money = useMoney();
  const statusLabels = useStatusLabels();
  const { date, projection, hasPay, hasBill } = day;
  const inverseColor = projection?.status === 'alert' ? 'onSolid' : undefined;
  const balanceText = projection ? money.formatCompact(projection.balance) : '';
  const label = compact([
    formatFullDate(date),
    projection && statusLabels[projection.status],
    projection && `balance ${money.formatShort(projection.balance)}`,
    hasPay && 'pay day',
    hasBill && 'bill due',
    isSelected && 'selected',
  ]).join(', ');

  return (
    <DayButton testID={`day-${date}`} aria-label={label} onPress={onPress}>
      <View
        style={[
          styles.cell,
          projection && {
            backgroundColor: colors[getStatusFill(projection.status)],
          },
        ]}
      >
        <DayNumber
          date={date}
          color={inverseColor ?? (projection ? 'text' : 'muted')}
        />
        <View style={styles.markers}>
          {hasPay && <PayMarker color={inverseColor} />}
          {hasBill && <BillMarker color={inverseColor} />}
        </View>
        {projection && (
          <Text
            variant="smallStrong"
            color={
              inverseColor ?? TONES[STATUS_TONES[projection.status]].foreground
            }
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={[
              styles.balance,
              {
                fontSize: fitFontSize(
                  balanceText,
                  BALANCE_FONT_SIZE,
                  MAX_BALANCE_LENGTH,
                ),
              },
            ]}
          >
            {balanceText}
          </Text>
        )}
        {isSelected && (
          <View style={[styles.selection, { borderColor: colors.text }]} />
        )}
      </View>
    </DayButton>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 48,
    paddingVertical: 3,
    borderRadius: radius.control,
    alignItems: 'center',
  },
  number: {
    minWidth: 22,
    minHeight: 22,
    borderRadius: radius.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  markers: { height: 11, flexDirection: 'row', alignItems: 'center', gap: 2 },
  balance: { letterSpacing: -0.3 },
  selection: {
    position: 'absolute',
    inset: -2,
    borderWidth: 2,
    borderRadius: radius.control + 2,
  },
});
