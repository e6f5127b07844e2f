import { extractText } from 'unpdf';

/** Returns the lines of text on each page. */
export async function readPdfPages(content: Uint8Array): Promise<string[][]> {
  const { text } = await extractText(new Uint8Array(content));
  return text.map((pageText) => pageText.split('\n'));
}
