import type { Files, PickedFile, SharedFile } from '@ebbwise/mobile/src/ports';

export interface ShareRequest {
  file: SharedFile;
  /** An object URL, valid until `close` is called. */
  url: string;
  close: () => void;
}

const listeners = new Set<(request: ShareRequest | null) => void>();

/** Calls `listener` with each new request, and with null when it closes. */
export function subscribeToShareRequests(
  listener: (request: ShareRequest | null) => void,
): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function publishShareRequest(request: ShareRequest | null): void {
  for (const listener of listeners) listener(request);
}

async function shareFile(file: SharedFile): Promise<void> {
  const url = URL.createObjectURL(
    new Blob([file.content.slice()], { type: file.mimeType }),
  );
  await new Promise<void>((close) => publishShareRequest({ file, url, close }));
  publishShareRequest(null);
  URL.revokeObjectURL(url);
}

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
