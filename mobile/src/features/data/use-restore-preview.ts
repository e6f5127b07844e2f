import {
  type DataExport,
  previewRestore,
  type RestorePreview,
} from '@ebbwise/core';
import { useEffect, useState } from 'react';

import { runInSlices } from '../../lib/run-in-slices';
import { useLedger } from '../../store';

/** Null until first computed. It is computed again whenever a sync changes the ledger. */
export function useRestorePreview(
  dataExport: DataExport,
): RestorePreview | null {
  const ledger = useLedger();
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void runInSlices(previewRestore(ledger, dataExport)).then((result) => {
      if (isCurrent) setPreview(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [ledger, dataExport]);

  return preview;
}
