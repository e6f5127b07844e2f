import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';

import { Banner, formatCount, LinkButton } from '../../components';
import { MAX_REPORTED_IDS } from '../../lib/sync';
import { useSyncStatus } from '../../store';
import { useSyncAction } from './use-sync-action';

const MAX_LISTED_IDS = 3;

function formatIdCount(ids: string[], noun: string): string {
  const count = formatCount(ids.length, noun);
  return ids.length < MAX_REPORTED_IDS ? count : `At least ${count}`;
}

function describeRecords(ids: string[]): string {
  return `${formatIdCount(ids, 'synced record')} couldn’t be read. If something is missing here, save it again on the device that has it.`;
}

function describeInvoices(ids: string[]): string {
  const listedIds = ids.filter(Boolean).slice(0, MAX_LISTED_IDS).join(', ');
  return `${formatIdCount(ids, 'paid invoice')} couldn’t be read${listedIds && ` (${listedIds})`}. Add that income by hand.`;
}

export function SkippedItemsBanner() {
  const { unreadableRecordIds, malformedInvoiceIds } = useSyncStatus();
  const runAction = useSyncAction();
  const messages = [
    unreadableRecordIds.length > 0 && describeRecords(unreadableRecordIds),
    malformedInvoiceIds.length > 0 && describeInvoices(malformedInvoiceIds),
  ].filter(Boolean);
  if (messages.length === 0) return null;

  return (
    <Banner
      tone="caution"
      icon={FileExclamationPoint}
      title="Not everything came through"
      message={messages.join(' ')}
      actions={
        <LinkButton
          label="Dismiss"
          onPress={() => runAction((engine) => engine.dismissReports())}
        />
      }
    />
  );
}
