import { type DataExport, formatFullDate } from '@ebbwise/core';
import { useState } from 'react';

import { Button, ConfirmSheet, type PressHandler } from '../../components';

export interface RestoreActionsProps {
  dataExport: DataExport;
  hasCurrentData: boolean;
  onRestore: PressHandler;
  onChooseFile: PressHandler;
}

export function RestoreActions({
  dataExport,
  hasCurrentData,
  onRestore,
  onChooseFile,
}: RestoreActionsProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const exportDate = formatFullDate(dataExport.exportedOn);
  return (
    <>
      <Button
        label="Restore this export"
        onPress={hasCurrentData ? () => setIsConfirming(true) : onRestore}
      />
      <Button
        label="Choose another file"
        variant="plain"
        onPress={onChooseFile}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Replace your data?"
          message={`Everything in Ebbwise becomes what the export of ${exportDate} holds, here and on your synced devices. This can’t be undone.`}
          confirmLabel="Replace my data"
          onConfirm={onRestore}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
