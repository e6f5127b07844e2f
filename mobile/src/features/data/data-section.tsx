import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';

import { Footnote, ListRow, RowGroup, Section } from '../../components';
import { ExportAllRow, ExportTransactionsRow } from './export-rows';

export function DataSection() {
  return (
    <Section title="Your data">
      <RowGroup>
        <ExportAllRow
          title="Export all data"
          subtitle="One file that restores everything"
        />
        <ExportTransactionsRow />
        <ListRow
          icon={ArchiveRestore}
          tone="action"
          title="Restore from an export"
          subtitle="Replaces what’s here now"
          onPress={() => router.push('/settings/restore')}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete all data"
          subtitle="Start over with an empty app"
          onPress={() => router.push('/settings/delete')}
        />
      </RowGroup>
      <Footnote>
        Anyone who has an export can read it, so keep it somewhere private.
      </Footnote>
    </Section>
  );
}
