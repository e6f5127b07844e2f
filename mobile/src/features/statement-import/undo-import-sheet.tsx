import { undoImport } from '@ebbwise/core';
import { delay } from 'es-toolkit/promise';

import { ConfirmSheet, useToast } from '../../components';
import { useCommit } from '../saving';

interface UndoImportSheetProps {
  importId: string;
  onUndone?: () => void;
  onClose: () => void;
}

export function UndoImportSheet({
  importId,
  onUndone,
  onClose,
}: UndoImportSheetProps) {
  const commit = useCommit();
  const showToast = useToast();
  const confirmUndo = async () => {
    // Lets the sheet close before a large undo occupies the thread.
    await delay(0);
    if (!(await commit(undoImport, importId))) return;
    showToast({ message: 'Import undone' });
    onUndone?.();
  };
  return (
    <ConfirmSheet
      title="Undo this import?"
      message="The transactions, tax payments and bills it added are removed, with any edits you made to them. You can import the file again."
      confirmLabel="Undo import"
      cancelLabel="Keep it"
      onConfirm={confirmUndo}
      onClose={onClose}
    />
  );
}
