import { useRef, useState } from 'react';

import { useToast } from '../../components';
import type { SharedFile } from '../../ports';
import { useServices } from '../../store';

export type FileBuilder = (
  onProgress: (fraction: number) => void,
) => Promise<SharedFile>;

/**
 * `share` builds a file and opens the share sheet, once even if tapped twice.
 * `progressLabel` is null except during the build.
 */
export function useFileShare(buildFile: FileBuilder) {
  const { files } = useServices();
  const showToast = useToast();
  const isLocked = useRef(false);
  const [progress, setProgress] = useState<number | null>(null);

  const share = async () => {
    if (isLocked.current) return;
    isLocked.current = true;
    setProgress(0);
    try {
      const file = await buildFile(setProgress).finally(() =>
        setProgress(null),
      );
      await files.share(file);
    } catch (error) {
      console.warn('Failed to build or share a file', error);
      showToast({
        isError: true,
        message:
          'The file couldn’t be made. Check that your phone has free space, then try again.',
      });
    } finally {
      isLocked.current = false;
    }
  };
  const progressLabel =
    progress === null ? null : `Preparing… ${Math.floor(progress * 100)}%`;
  return { share, progressLabel };
}
