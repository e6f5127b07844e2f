import { createTextSchema } from '@ebbwise/core';
import { useState } from 'react';
import { z } from 'zod';

import {
  Button,
  RowGroup,
  Sheet,
  Text,
  TextField,
  useSchemaForm,
  useSubmit,
} from '../../components';
import { createCompanionKey, MAX_NAME_LENGTH } from '../../lib/sync';
import { SecretCard, useSyncAction } from '../sync';

const keyFormSchema = z.object({
  name: createTextSchema('name', MAX_NAME_LENGTH).min(
    1,
    'Enter the app’s name',
  ),
});

interface NewKeySheetProps {
  onCreated: () => void;
  onClose: () => void;
}

export function NewKeySheet({ onCreated, onClose }: NewKeySheetProps) {
  const runAction = useSyncAction();
  const form = useSchemaForm(keyFormSchema, { name: '' });
  const [key, setKey] = useState<string | null>(null);

  const createKey = ({ name }: { name: string }) =>
    runAction(async (engine) =>
      setKey(await createCompanionKey(await engine.requireSession(), name)),
    );
  const submit = useSubmit({ form, onSubmit: createKey }, onCreated);

  return key === null ? (
    <Sheet
      title="Make a key"
      onClose={onClose}
      footer={<Button label="Make key" onPress={submit} />}
    >
      <RowGroup>
        <TextField
          control={form.control}
          name="name"
          label="App name"
          placeholder="My invoicing app"
          autoFocus
        />
      </RowGroup>
    </Sheet>
  ) : (
    <Sheet
      title="Your new key"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Text color="muted">
        Paste it into the companion app now. It won’t be shown again.
      </Text>
      <SecretCard secret={key} />
    </Sheet>
  );
}
