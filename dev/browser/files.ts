import type { Files, PickedFile } from '@ebbwise/mobile/src/ports';

import { shareFile } from './share-sheet';

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file
    ? { name: file.name, size: file.size, readText: () => file.text() }
    : null;
}

/** Stands in for the share sheet and the document picker. */
export const browserFiles: Files = {
  share: shareFile,
  pick: pickFile,
  removeTemporaryFiles: () => {
    // A browser holds shared and picked files in memory only.
  },
};
