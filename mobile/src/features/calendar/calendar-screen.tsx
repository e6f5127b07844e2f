import {
  addMonths,
  type CalendarDate,
  formatMonth,
  formatShortMonth,
  getDateInMonth,
  getDayOfMonth,
  getLaterDate,
  getMonth,
  getOutlookRange,
  getYear,
  listCashCalendarDays,
} from '@ebbwise/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  IconButton,
  MonthCard,
  MonthGrid,
  Screen,
  StaticDay,
} from '../../components';
import { useAppSelector, useLedger, useToday } from '../../store';
import { NoBalanceState, selectOutlook, TightBanner } from '../outlook';
import { CalendarLegend } from './calendar-legend';
import { DayCell, DayNumber } from './day-cell';
import { DayDetail } from './day-detail';

/** The narrowest screen on which the longest month name fits on one line. */
const FULL_TITLE_MIN_WIDTH = 375;

export function CalendarScreen() {
  const today = useToday();
  // The key resets the selection, which a new date can put out of range.
  return <CashCalendar key={today} today={today} />;
}

function CashCalendar({ today }: { today: CalendarDate }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_TITLE_MIN_WIDTH;
  const ledger = useLedger();
  const outlook = useAppSelector(selectOutlook);
  const [selectedDate, setSelectedDate] = useState(today);
  const month = getMonth(selectedDate);
  const days = useMemo(
    () => (outlook ? listCashCalendarDays(ledger, outlook, month) : []),
    [ledger, outlook, month],
  );
  const findDay = (date: CalendarDate) => days[getDayOfMonth(date) - 1];
  const selectedDay = findDay(selectedDate);

  const changeMonth = (monthCount: number) =>
    setSelectedDate(
      getLaterDate(getDateInMonth(addMonths(month, monthCount), 1), today),
    );

  const renderDay = (date: CalendarDate) => {
    const day = findDay(date);
    return day ? (
      <DayCell
        day={day}
        isSelected={date === selectedDate}
        onPress={() => setSelectedDate(date)}
      />
    ) : (
      <StaticDay>
        <DayNumber date={date} color="muted" />
      </StaticDay>
    );
  };

  return (
    <Screen
      kind="tab"
      title={
        isNarrow
          ? `${formatShortMonth(month)} ${getYear(selectedDate)}`
          : formatMonth(month)
      }
      actions={
        <>
          <IconButton
            label="Previous month"
            icon={ChevronLeft}
            disabled={month === getMonth(today)}
            onPress={() => changeMonth(-1)}
          />
          <IconButton
            label="Next month"
            icon={ChevronRight}
            disabled={month === getMonth(getOutlookRange(today).end)}
            onPress={() => changeMonth(1)}
          />
        </>
      }
    >
      <TightBanner />
      <MonthCard>
        <MonthGrid month={month} renderDay={renderDay} />
        {outlook && <CalendarLegend />}
      </MonthCard>
      {outlook && selectedDay ? (
        <DayDetail day={selectedDay} outlook={outlook} />
      ) : (
        <NoBalanceState />
      )}
    </Screen>
  );
}
