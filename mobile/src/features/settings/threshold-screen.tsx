import {
  formatAmountInput,
  nonNegativeAmountInputSchema,
  updateSettings,
} from '@ebbwise/core';
import { z } from 'zod';

import { AmountField, FormScreen, useSchemaForm } from '../../components';
import { useSettings } from '../../store';
import { useCommit } from '../saving';

const thresholdFormSchema = z.object({
  tightThreshold: nonNegativeAmountInputSchema,
});

export function ThresholdScreen() {
  const commit = useCommit();
  const form = useSchemaForm(thresholdFormSchema, {
    tightThreshold: formatAmountInput(useSettings().tightThreshold),
  });
  return (
    <FormScreen
      title="Tight threshold"
      form={form}
      onSubmit={(values) => commit(updateSettings, values)}
    >
      <AmountField
        control={form.control}
        name="tightThreshold"
        label="Warn me under"
        hint="Money counts as tight when your balance is set to fall under this amount in the next 14 days."
        isLead
        autoFocus
      />
    </FormScreen>
  );
}
