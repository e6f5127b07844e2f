import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { PdfFontFiles } from '../src/ports';
import { FONT_ASSETS } from '../src/theme';

async function readAsset(moduleId: number): Promise<Uint8Array> {
  const { name, localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri`);
  return new File(localUri).bytes();
}

export async function loadPdfFonts(): Promise<PdfFontFiles> {
  // Importing fontkit constructs an ASCII TextDecoder, and Expo's supports only UTF-8.
  Object.assign(globalThis, { TextDecoder });

  return {
    regular: await readAsset(FONT_ASSETS.Inter_400Regular),
    bold: await readAsset(FONT_ASSETS.Inter_700Bold),
  };
}
