import { updateSettings } from '@ebbwise/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileCheck from 'lucide-react-native/icons/file-check';

import {
  Banner,
  Footnote,
  RowGroup,
  Screen,
  SwitchRow,
} from '../../components';
import { useSettings } from '../../store';
import { useCommit } from '../saving';
import { useIsSyncOn } from '../sync';
import { CompanionKeysSection } from './companion-keys-section';

export function CompanionAppsScreen() {
  const commit = useCommit();
  const isSyncOn = useIsSyncOn();
  const { importInvoices } = useSettings();

  return (
    <Screen title="Companion apps">
      {!isSyncOn && (
        <Banner
          tone="caution"
          icon={CloudOff}
          title="Sync is needed for this"
          message="Invoices arrive through sync, which isn’t on for this device."
        />
      )}
      <RowGroup>
        <SwitchRow
          icon={FileCheck}
          tone="good"
          title="Import paid invoices"
          isOn={importInvoices}
          onChange={(isOn) => commit(updateSettings, { importInvoices: isOn })}
        />
      </RowGroup>
      <Footnote>
        {importInvoices
          ? 'When your invoicing app marks an invoice paid, it shows up here as business income, with its tax set aside.'
          : 'Paid invoices wait until you turn this back on. To stop an app from sending them, revoke its key.'}
      </Footnote>
      {isSyncOn && <CompanionKeysSection />}
    </Screen>
  );
}
