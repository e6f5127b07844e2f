import {
  Chip,
  FieldRow,
  Footnote,
  RowGroup,
  Section,
  SwitchRow,
  TextInput,
} from '@ebbwise/mobile/src/components';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { devOptions, relaunchWithOptions } from '../browser/options';
import { apiUrl } from '../browser/sync-services';
import { testInvoiceSender } from '../browser/test-invoices';

export function SyncSection() {
  const [invoiceId, setInvoiceId] = useState('inv_1042');
  const [outcome, setOutcome] = useState(
    '1,200.00, paid today. Each id is imported once.',
  );

  const deliverInvoice = () =>
    testInvoiceSender.current?.(invoiceId).then(
      () => setOutcome(`Delivered ${invoiceId}. Change the id to add another.`),
      () =>
        setOutcome(
          'Not delivered. It needs an id, a finished onboarding and sync turned on.',
        ),
    );

  return (
    <Section title="Sync">
      <RowGroup>
        <FieldRow label="Invoice" hint={outcome}>
          <TextInput
            aria-label="Invoice id"
            variant="bodyStrong"
            value={invoiceId}
            onChangeText={setInvoiceId}
            style={styles.input}
          />
          <Chip label="Deliver" onPress={deliverInvoice} />
        </FieldRow>
        {apiUrl !== null && (
          <SwitchRow
            title="Offline"
            isOn={devOptions.network === 'offline'}
            onChange={(isOffline) =>
              relaunchWithOptions({ network: isOffline ? 'offline' : 'online' })
            }
          />
        )}
      </RowGroup>
      <Footnote>
        {apiUrl
          ? `API at ${apiUrl}. A private window is a second device.`
          : 'No API: the app is local-only.'}
      </Footnote>
    </Section>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
