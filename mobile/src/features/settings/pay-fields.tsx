import type { PayMode } from '@ebbwise/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useController, useFormContext } from 'react-hook-form';

import { RadioList, type RadioOption } from '../../components';
import type { PayFormValues } from './pay-form';
import { ScheduleFields } from './schedule-fields';

const PAY_MODE_OPTIONS: RadioOption<PayMode>[] = [
  {
    value: 'manual',
    label: 'Manual',
    description:
      'Money comes when it comes. Each payment I log starts a new period.',
    icon: Waves,
  },
  {
    value: 'schedule',
    label: 'Schedule',
    description: 'I’m paid on set days, or I like to plan in even stretches.',
    icon: CalendarClock,
  },
];

/** Requires a FormProvider whose values include `PayFormValues`. */
export function PayFields() {
  const { control, resetField } = useFormContext<PayFormValues>();
  const { field } = useController({ control, name: 'pay.mode' });

  const changeMode = (mode: PayMode) => {
    field.onChange(mode);
    if (mode === 'schedule') return;
    // An error in a hidden field would block saving with no visible cause.
    resetField('pay.schedule.frequency');
    resetField('pay.schedule.payDay');
    resetField('pay.schedule.secondPayDay');
    resetField('pay.usualAmount');
  };

  return (
    <>
      <RadioList
        label="Pay mode"
        options={PAY_MODE_OPTIONS}
        value={field.value}
        onChange={changeMode}
      />
      {field.value === 'schedule' && <ScheduleFields />}
    </>
  );
}
