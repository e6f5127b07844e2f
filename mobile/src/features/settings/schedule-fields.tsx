import {
  type CalendarDate,
  createPaySchedule,
  getNextPayDate,
} from '@ebbwise/core';
import { useFormContext, useWatch } from 'react-hook-form';

import {
  AmountField,
  DateField,
  listDayOfMonthOptions,
  RowGroup,
  SelectField,
  toOptions,
} from '../../components';
import { useToday } from '../../store';
import { TAG_OPTIONS } from '../categories';
import { FREQUENCY_LABELS, type PayFormValues } from './pay-form';

const FREQUENCY_OPTIONS = toOptions(FREQUENCY_LABELS);
const PAY_DAY_OPTIONS = listDayOfMonthOptions();

export function ScheduleFields() {
  const today = useToday();
  const { control, getValues, setValue } = useFormContext<PayFormValues>();
  const { schedule, usualAmount } = useWatch({ control, name: 'pay' });
  const isSemimonthly = schedule.frequency === 'semimonthly';

  const derivePayDays = (anchorDate: CalendarDate | null) =>
    setValue(
      'pay.schedule',
      createPaySchedule(schedule.frequency, anchorDate ?? today),
      { shouldDirty: true },
    );
  const deriveNextPayDate = () =>
    setValue(
      'pay.schedule.anchorDate',
      getNextPayDate(getValues('pay.schedule'), today),
    );
  const payDayProps = {
    control,
    options: PAY_DAY_OPTIONS,
    onValueChange: deriveNextPayDate,
  };

  return (
    <RowGroup>
      <SelectField
        control={control}
        name="pay.schedule.frequency"
        label="Frequency"
        options={FREQUENCY_OPTIONS}
      />
      <DateField
        control={control}
        name="pay.schedule.anchorDate"
        label="Next pay date"
        today={today}
        onValueChange={derivePayDays}
      />
      {(isSemimonthly || schedule.frequency === 'monthly') && (
        <SelectField
          name="pay.schedule.payDay"
          label="Pay day"
          {...payDayProps}
        />
      )}
      {isSemimonthly && (
        <SelectField
          name="pay.schedule.secondPayDay"
          label="Other pay day"
          {...payDayProps}
        />
      )}
      <AmountField
        control={control}
        name="pay.usualAmount"
        label="Usual pay"
        placeholder="Optional"
        hint="Lets Ebbwise count on pay days that are still to come."
      />
      {usualAmount !== '' && (
        <SelectField
          control={control}
          name="pay.usualTag"
          label="This pay is"
          options={TAG_OPTIONS}
          hint="Choose Personal for wages that already have tax taken out."
        />
      )}
    </RowGroup>
  );
}
