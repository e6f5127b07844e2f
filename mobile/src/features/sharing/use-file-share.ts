import { useState } from 'react';

import { useErrorToast } from '../../components';
import type { SharedFile } from '../../ports';
import { useServices } from '../../store';
import { useSingleFlight } from '../saving';

export type FileBuilder = (
  onProgress: (fraction: number) => void,
) => Promise<SharedFile>;

/**
 * `shareFile` builds a file and opens the share sheet, once even if tapped twice.
 * `progressLabel` is null except during the build.
 */
export function useFileShare(buildFile: FileBuilder) {
  const { files } = useServices();
  const showError = useErrorToast(
    'The file couldn’t be made. Check that your phone has free space, then try again.',
  );
  const [progress, setProgress] = useState<number | null>(null);

  const shareFile = useSingleFlight(async () => {
    setProgress(0);
    try {
      const file = await buildFile(setProgress).finally(() =>
        setProgress(null),
      );
      await files.share(file);
    } catch (error) {
      showError(error);
    }
  });
  const progressLabel =
    progress === null ? null : `Preparing… ${Math.floor(progress * 100)}%`;
  return { shareFile, progressLabel };
}
