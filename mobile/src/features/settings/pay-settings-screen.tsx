import { updateSettings } from '@ebbwise/core';

import { Footnote, FormScreen, useSchemaForm } from '../../components';
import { useSettings, useToday } from '../../store';
import { useCommit } from '../saving';
import { PayFields } from './pay-fields';
import { payFormSchema, toPayFormValues } from './pay-form';

export function PaySettingsScreen() {
  const commit = useCommit();
  const form = useSchemaForm(
    payFormSchema,
    toPayFormValues(useSettings(), useToday()),
  );
  return (
    <FormScreen
      title="Pay periods"
      form={form}
      onSubmit={({ pay }) => commit(updateSettings, pay)}
    >
      <PayFields />
      <Footnote>
        A change regroups your history into new periods. No transaction is
        altered.
      </Footnote>
    </FormScreen>
  );
}
