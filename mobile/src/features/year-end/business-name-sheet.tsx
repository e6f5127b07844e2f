import { businessNameSchema, updateSettings } from '@ebbwise/core';
import { z } from 'zod';

import {
  FormSheet,
  RowGroup,
  TextField,
  useSchemaForm,
} from '../../components';
import { useSettings } from '../../store';
import { useCommit } from '../saving';

const nameFormSchema = z.object({ businessName: businessNameSchema });

export function BusinessNameSheet({ onClose }: { onClose: () => void }) {
  const commit = useCommit();
  const { businessName } = useSettings();
  const form = useSchemaForm(nameFormSchema, { businessName });
  return (
    <FormSheet
      title="Business name"
      form={form}
      onSubmit={(values) => commit(updateSettings, values)}
      onClose={onClose}
    >
      <RowGroup>
        <TextField
          control={form.control}
          name="businessName"
          label="Name"
          placeholder="Optional"
          hint="Printed on every page of your year-end summary."
          autoCapitalize="words"
          autoFocus
        />
      </RowGroup>
    </FormSheet>
  );
}
