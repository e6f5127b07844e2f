import { debounce } from 'es-toolkit/function';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../src/ports';

const SHARE_DIRECTORY_NAME = 'Shared';

/** expo-document-picker copies each picked file into this cache directory. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const CLEANUP_DELAY_MS = 5 * 60_000;

function removeTemporaryFiles(): void {
  for (const name of [SHARE_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    try {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    } catch (error) {
      // Must not fail a launch or a completed share. The next cleanup retries.
      console.warn(`Failed to delete cache directory "${name}"`, error);
    }
  }
}

export function createDeviceFiles(): Files {
  const scheduleCleanup = debounce(removeTemporaryFiles, CLEANUP_DELAY_MS);
  // The previous process may have been killed before its cleanup ran.
  removeTemporaryFiles();

  return {
    removeTemporaryFiles,

    share: async ({ name, mimeType, content }) => {
      scheduleCleanup.cancel();
      try {
        const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, name);
        file.create({ intermediates: true, overwrite: true });
        file.write(content);
        await shareAsync(file.uri, { mimeType, dialogTitle: name });
      } finally {
        // The file can still be needed: on Android by the receiving app, and on
        // iOS by the sheet, which stays open after one of its targets is canceled.
        scheduleCleanup();
      }
    },

    pick: async () => {
      scheduleCleanup.cancel();
      const { assets } = await getDocumentAsync().finally(scheduleCleanup);
      const asset = assets?.[0];
      if (!asset) return null;

      const file = new File(asset.uri);
      return {
        name: asset.name,
        size: file.size,
        readText: async () => {
          // File.text() throws on iOS for bytes that are not valid UTF-8.
          const text = new TextDecoder().decode(await file.bytes());
          file.delete();
          return text;
        },
      };
    },
  };
}
