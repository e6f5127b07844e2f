import { assertExportSize, type DataExport, readExport } from '@ebbwise/core';
import { delay } from 'es-toolkit/promise';
import { useState } from 'react';

import { useErrorToast, useToast } from '../../components';
import { runInSlices } from '../../lib/run-in-slices';
import {
  restoreDataExport,
  useAppDispatch,
  useServices,
  useSyncEngine,
} from '../../store';
import { describeReadError } from './read-error-message';

type RestoreState =
  | { step: 'choosing'; errorMessage?: string }
  | { step: 'reading'; progress: number }
  | { step: 'reviewing'; dataExport: DataExport }
  | { step: 'restoring' };

/** The steps of a restore. Nothing is written before `restore` is called. */
export function useRestore(onRestored: () => void) {
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const syncEngine = useSyncEngine();
  const showToast = useToast();
  const showError = useErrorToast(
    'Nothing was restored or changed. Check that your phone has free space, then try again.',
  );
  const [state, setState] = useState<RestoreState>({ step: 'choosing' });

  const chooseFile = async () => {
    const onProgress = (progress: number) =>
      setState({ step: 'reading', progress });
    try {
      const file = await files.pick();
      if (!file) return;
      assertExportSize(file.size);
      // The preview should also count what other devices have added.
      void syncEngine.sync();
      onProgress(0);
      const text = await file.readText();
      const dataExport = await runInSlices(readExport(text), { onProgress });
      setState({ step: 'reviewing', dataExport });
    } catch (error) {
      setState({ step: 'choosing', errorMessage: describeReadError(error) });
    }
  };

  const restore = async (dataExport: DataExport) => {
    setState({ step: 'restoring' });
    // Lets the progress indicator render before the write occupies the thread.
    await delay(0);
    try {
      await dispatch(restoreDataExport(dataExport));
    } catch (error) {
      setState({ step: 'reviewing', dataExport });
      showError(error);
      return;
    }
    showToast({ message: 'Your data is restored' });
    onRestored();
  };

  return { state, chooseFile, restore };
}
