import {
  createLedger,
  createSummaryReport,
  summarizeYearEnd,
} from '@ebbwise/core';
import { File, Paths } from 'expo-file-system';

import { readPdfFonts } from '../../test/support/pdf-fonts';

const mockFontFile = new File(Paths.cache, 'font.ttf');

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: mockFontFile.uri }),
    }),
  },
}));

const NodeBuffer = globalThis.Buffer;
afterEach(() => {
  globalThis.Buffer = NodeBuffer;
});

test('a PDF renders in Expo’s runtime, whose own TextDecoder lacks ASCII', async () => {
  expect(() => new TextDecoder('ascii')).toThrow('Unknown encoding');
  mockFontFile.write(Uint8Array.from(readPdfFonts().regular));
  const report = createSummaryReport(
    summarizeYearEnd(createLedger(), 2026, '2027-02-01'),
  );

  // A phone has no Buffer, and these libraries look for it when they are imported.
  delete globalThis.Buffer;
  const { loadPdfFonts } = jest.requireActual('./load-pdf-fonts');
  const fontFiles = await loadPdfFonts();
  const { renderReport } = jest.requireActual('../src/lib/pdf');
  const content = await renderReport(report, fontFiles);

  expect(String.fromCharCode(...content.subarray(0, 5))).toBe('%PDF-');
});
