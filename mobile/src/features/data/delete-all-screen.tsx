import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { z } from 'zod';

import {
  Banner,
  Button,
  Card,
  RowGroup,
  Screen,
  TextField,
  useSchemaForm,
  useSubmit,
  useToast,
} from '../../components';
import { useLedger, useServices, useSyncStatus } from '../../store';
import { useDeleteAllData } from '../saving';
import { ExportAllRow } from './export-rows';
import { RecordCounts } from './record-counts';

const CONFIRMATION_WORD = 'DELETE';

const ACCOUNT_WARNING =
  'Everything below is erased from this device and from sync, and your reminders stop. If you’re offline, the synced copy goes when you next connect. Your other devices will ask whether to keep their own.';
const LOCAL_WARNING =
  'Everything below is erased from this device, and your reminders stop. It isn’t syncing, so no other copy is touched.';

const confirmationSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (text) => text === CONFIRMATION_WORD,
      `Type the word ${CONFIRMATION_WORD} to confirm`,
    ),
});

export function DeleteAllScreen() {
  const deleteAllData = useDeleteAllData();
  const showToast = useToast();
  const ledger = useLedger();
  const { backend } = useServices();
  const { suspension } = useSyncStatus();
  const canEraseAccount =
    backend !== null && (suspension === null || suspension === 'disconnected');
  const form = useSchemaForm(confirmationSchema, { confirmation: '' });

  const deleteData = async () => {
    try {
      await deleteAllData();
      return true;
    } catch (error) {
      console.warn('Failed to delete all data', error);
      showToast({
        isError: true,
        message: 'Your data couldn’t be deleted. Try again.',
      });
      return false;
    }
  };
  const submit = useSubmit({ form, onSubmit: deleteData });

  return (
    <Screen
      title="Delete all data"
      footer={
        <Button label="Delete everything" variant="danger" onPress={submit} />
      }
    >
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title="This can’t be undone"
        message={canEraseAccount ? ACCOUNT_WARNING : LOCAL_WARNING}
      />
      <Card>
        <RecordCounts ledger={ledger} />
      </Card>
      <RowGroup>
        <ExportAllRow
          title="Export a copy first"
          subtitle="You may need these records for tax"
        />
      </RowGroup>
      <RowGroup>
        <TextField
          control={form.control}
          name="confirmation"
          label="Confirm"
          placeholder={`Type ${CONFIRMATION_WORD}`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </RowGroup>
    </Screen>
  );
}
