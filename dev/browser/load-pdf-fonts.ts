import type { PdfFontFiles } from '@ebbwise/mobile/src/ports';
import { FONT_ASSETS } from '@ebbwise/mobile/src/theme';
import { Asset } from 'expo-asset';

async function fetchAsset(moduleId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return new Uint8Array(await response.arrayBuffer());
}

export async function loadPdfFonts(): Promise<PdfFontFiles> {
  return {
    regular: await fetchAsset(FONT_ASSETS.Inter_400Regular),
    bold: await fetchAsset(FONT_ASSETS.Inter_700Bold),
  };
}
