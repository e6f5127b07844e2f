import { formatDate } from '@ebbwise/core';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';

import {
  formatCount,
  LinkButton,
  ListRow,
  PagedRows,
  Section,
} from '../../../components';
import { useLedger, useToday } from '../../../store';
import { UndoImportSheet } from '../undo-import-sheet';

export function ImportHistory() {
  const { statementImports } = useLedger();
  const today = useToday();
  const [importIdToUndo, setImportIdToUndo] = useState<string | null>(null);
  if (statementImports.length === 0) return null;

  return (
    <Section title="Earlier imports">
      <PagedRows
        items={[...statementImports].reverse()}
        renderRow={({ id, fileName, date, rowCount }) => (
          <ListRow
            key={id}
            icon={FileText}
            title={fileName}
            subtitle={`${formatDate(date, today)} · ${formatCount(rowCount, 'row')}`}
            accessory={
              <LinkButton
                label="Undo"
                aria-label={`Undo ${fileName}`}
                onPress={() => setImportIdToUndo(id)}
              />
            }
          />
        )}
      />
      {importIdToUndo && (
        <UndoImportSheet
          importId={importIdToUndo}
          onClose={() => setImportIdToUndo(null)}
        />
      )}
    </Section>
  );
}
