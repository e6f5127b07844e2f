import { readFileSync } from 'node:fs';

import type { PdfFontFiles } from '@ebbwise/mobile/src/ports';

function readInterFile(weight: string): Uint8Array {
  return readFileSync(
    require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
  );
}

export function readPdfFonts(): PdfFontFiles {
  return {
    regular: readInterFile('400Regular'),
    bold: readInterFile('700Bold'),
  };
}
