import type { GoalFormValues } from '@ebbwise/core';
import { useFormContext, useWatch } from 'react-hook-form';

import {
  AmountField,
  DateField,
  RowGroup,
  SwitchField,
  TextField,
} from '../../../components';
import { useToday } from '../../../store';
import { ShareField } from './share-field';

export function GoalFields({ autoFocus }: { autoFocus?: boolean }) {
  const today = useToday();
  const { control } = useFormContext<GoalFormValues>();
  const [startingAmount, isInBalance] = useWatch({
    control,
    name: ['startingAmount', 'isStartingAmountInBalance'],
  });

  return (
    <>
      <AmountField
        control={control}
        name="target"
        label="Target"
        isLead
        autoFocus={autoFocus}
      />
      <RowGroup>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="What it’s for"
        />
        <ShareField />
        <DateField
          control={control}
          name="deadline"
          label="Deadline"
          today={today}
          minDate={today}
          isOptional
        />
      </RowGroup>
      <RowGroup>
        <AmountField
          control={control}
          name="startingAmount"
          label="Starting amount"
          hint="Money you saved for this before."
        />
        {startingAmount.trim() !== '' && (
          <SwitchField
            control={control}
            name="isStartingAmountInBalance"
            label="Take it from my balance"
            hint={
              isInBalance
                ? 'It’s set aside, so less is free to use.'
                : 'Leave this off for money you keep elsewhere.'
            }
          />
        )}
        <SwitchField
          control={control}
          name="isActive"
          label="Active"
          hint="Turn off to pause this goal."
        />
      </RowGroup>
    </>
  );
}
