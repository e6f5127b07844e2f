import {
  type CalendarDate,
  countDaysBetween,
  formatDate,
  formatWeekdayDate,
  getRelativeDayName,
} from '@ebbwise/core';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { DateSheet, type DateSheetProps } from '../overlays/date-sheet';
import { preventWrapping } from '../prevent-wrapping';
import { Touchable } from '../touchable';
import { FieldRow, PickedValue } from './field-row';
import { type FieldProps, useField } from './use-field';

interface DateFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values, CalendarDate | null>,
    Pick<DateSheetProps, 'today' | 'minDate' | 'maxDate'> {
  hint?: string;
  isOptional?: boolean;
}

/** Past this change of `today`, the clock was corrected or the form's default date is stale. */
const MAX_OPEN_FORM_DAYS = 7;

function describeDate(date: CalendarDate, today: CalendarDate): string {
  const relativeName = getRelativeDayName(date, today);
  const description = relativeName
    ? `${relativeName}, ${formatDate(date, today)}`
    : formatWeekdayDate(date, today);
  return description.split(', ').map(preventWrapping).join(', ');
}

/** Moves a `value` that was today to the new date when the clock is corrected. */
function useClockCorrection(
  value: CalendarDate | null,
  today: CalendarDate,
  setValue: (date: CalendarDate) => void,
): void {
  const previousToday = useRef(today);
  useEffect(() => {
    const dayCount = Math.abs(countDaysBetween(previousToday.current, today));
    if (value === previousToday.current && dayCount > MAX_OPEN_FORM_DAYS)
      setValue(today);
    previousToday.current = today;
  }, [value, today, setValue]);
}

export function DateField<Values extends FieldValues>(
  props: DateFieldProps<Values>,
) {
  const { label, hint, today, minDate, maxDate, isOptional } = props;
  const { value, error, setValue } = useField(props);
  useClockCorrection(value, today, setValue);
  const [isPicking, setIsPicking] = useState(false);
  const startPicking = () => {
    Keyboard.dismiss();
    setIsPicking(true);
  };

  return (
    <>
      <Touchable onPress={startPicking}>
        <FieldRow label={label} hint={hint} error={error}>
          <PickedValue
            text={value ? describeDate(value, today) : undefined}
            placeholder={isOptional ? 'None' : 'Choose'}
          />
        </FieldRow>
      </Touchable>
      {isPicking && (
        <DateSheet
          title={label}
          value={value}
          today={today}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={setValue}
          onClear={isOptional ? () => setValue(null) : undefined}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
