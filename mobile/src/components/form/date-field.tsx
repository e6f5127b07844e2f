import {
  type CalendarDate,
  formatDate,
  formatWeekdayDate,
  getRelativeDayName,
} from '@ebbwise/core';
import { useState } from 'react';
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

function describeDate(date: CalendarDate, today: CalendarDate): string {
  const relativeName = getRelativeDayName(date, today);
  const description = relativeName
    ? `${relativeName}, ${formatDate(date, today)}`
    : formatWeekdayDate(date, today);
  return description.split(', ').map(preventWrapping).join(', ');
}

export function DateField<Values extends FieldValues>(
  props: DateFieldProps<Values>,
) {
  const { label, hint, today, minDate, maxDate, isOptional } = props;
  const { value, error, setValue } = useField(props);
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
