import { formatRateInput, updateSettings } from '@ebbwise/core';

import { Footnote, FormScreen, useSchemaForm } from '../../components';
import { useSettings } from '../../store';
import { useCommit } from '../saving';
import {
  ReserveRateFields,
  reserveRateFormSchema,
} from './reserve-rate-fields';

export function ReserveRateScreen() {
  const commit = useCommit();
  const form = useSchemaForm(reserveRateFormSchema, {
    reserveRate: formatRateInput(useSettings().reserveRate),
  });
  return (
    <FormScreen
      title="Reserve rate"
      form={form}
      onSubmit={(values) => commit(updateSettings, values)}
    >
      <ReserveRateFields />
      <Footnote>
        A change affects new income only. What you’ve already logged keeps its
        rate.
      </Footnote>
    </FormScreen>
  );
}
