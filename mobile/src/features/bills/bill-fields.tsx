import { type billInputSchema, getDayOfMonth, isMonthEnd } from '@ebbwise/core';
import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import {
  AmountField,
  DateField,
  listDayOfMonthOptions,
  RowGroup,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
  toOptions,
} from '../../components';
import { useToday } from '../../store';
import { CATEGORY_OPTIONS, TAG_OPTIONS } from '../categories';
import { RECURRENCE_LABELS } from './bill-labels';

const RECURRENCE_OPTIONS = toOptions(RECURRENCE_LABELS);

export function BillFields({ autoFocus }: { autoFocus?: boolean }) {
  const today = useToday();
  const { control, setValue } =
    useFormContext<z.input<typeof billInputSchema>>();
  const [tag, recurrence, nextDue] = useWatch({
    control,
    name: ['tag', 'recurrence', 'nextDue'],
  });
  const dueDayOptions = listDayOfMonthOptions(getDayOfMonth(nextDue));
  // The end of a short month stands for several days: Feb 28 for the 28th to the 31st.
  const isDueDayAmbiguous =
    isMonthEnd(nextDue) &&
    dueDayOptions.length > 1 &&
    (recurrence === 'monthly' || recurrence === 'quarterly');

  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        isLead
        autoFocus={autoFocus}
      />
      <SegmentedField
        control={control}
        name="tag"
        label="Tag"
        options={TAG_OPTIONS}
      />
      <RowGroup>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Rent, phone, software…"
        />
        {tag === 'business' && (
          <SelectField
            control={control}
            name="categoryId"
            label="Category"
            options={CATEGORY_OPTIONS}
          />
        )}
        <SelectField
          control={control}
          name="recurrence"
          label="Repeats"
          options={RECURRENCE_OPTIONS}
        />
        <DateField
          control={control}
          name="nextDue"
          label="Next due"
          today={today}
          onValueChange={(date) =>
            setValue('dueDay', getDayOfMonth(date ?? today))
          }
        />
        {isDueDayAmbiguous && (
          <SelectField
            control={control}
            name="dueDay"
            label="In longer months"
            options={dueDayOptions}
          />
        )}
      </RowGroup>
      <RowGroup>
        <SwitchField
          control={control}
          name="isAutopay"
          label="Autopay"
          hint="Marked paid by itself on each due date."
        />
        <SwitchField
          control={control}
          name="isActive"
          label="Active"
          hint="Turn off to pause this bill."
        />
      </RowGroup>
    </>
  );
}
