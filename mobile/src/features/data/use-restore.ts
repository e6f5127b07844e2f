import {
  assertExportSize,
  type DataExport,
  type IncrementalTask,
  type Ledger,
  previewRestore,
  readExport,
  type RestorePreview,
  scaleProgress,
} from '@ebbwise/core';
import { delay } from 'es-toolkit/promise';
import { useState } from 'react';

import { useToast } from '../../components';
import { runInSlices } from '../../lib/run-in-slices';
import { restoreDataExport, useAppDispatch, useServices } from '../../store';
import { describeReadError } from './read-error-message';

export interface ExportReview {
  dataExport: DataExport;
  preview: RestorePreview;
}

type RestoreState =
  | { step: 'choosing'; errorMessage?: string }
  | { step: 'reading'; progress: number }
  | { step: 'reviewing'; review: ExportReview }
  | { step: 'restoring' };

function* reviewExport(
  text: string,
  ledger: Ledger,
): IncrementalTask<ExportReview> {
  const dataExport = yield* scaleProgress(0, 0.6, readExport(text));
  const preview = yield* scaleProgress(
    0.6,
    1,
    previewRestore(ledger, dataExport),
  );
  return { dataExport, preview };
}

/** The steps of a restore. Nothing is written before `restore` is called. */
export function useRestore(onRestored: () => void) {
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [state, setState] = useState<RestoreState>({ step: 'choosing' });

  const chooseFile = async () => {
    const onProgress = (progress: number) =>
      setState({ step: 'reading', progress });
    try {
      const file = await files.pick();
      if (!file) return;
      assertExportSize(file.size);
      onProgress(0);
      const text = await file.readText();
      // Read only now: a sync may have changed it while the picker was open.
      const ledger = dispatch((_dispatch, getState) => getState().ledger);
      const review = await runInSlices(reviewExport(text, ledger), {
        onProgress,
      });
      setState({ step: 'reviewing', review });
    } catch (error) {
      setState({ step: 'choosing', errorMessage: describeReadError(error) });
    }
  };

  const restore = async (review: ExportReview) => {
    setState({ step: 'restoring' });
    // Lets the progress indicator render before the write occupies the thread.
    await delay(0);
    try {
      await dispatch(restoreDataExport(review.dataExport));
    } catch (error) {
      console.warn('Failed to restore an export', error);
      setState({ step: 'reviewing', review });
      showToast({
        isError: true,
        message:
          'Nothing was restored or changed. Check that your phone has free space, then try again.',
      });
      return;
    }
    showToast({ message: 'Your data is restored' });
    onRestored();
  };

  return { state, chooseFile, restore };
}
