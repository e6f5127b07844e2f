import { readFile } from 'node:fs/promises';

import type { App } from './app';

/** Downloads the file in the open share sheet, closes the sheet, and returns the file. */
export async function takeSharedFile({ page }: App) {
  const sheet = page.getByRole('dialog', { name: 'Share', exact: true });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    sheet.getByRole('button', { name: 'Download' }).click(),
  ]);
  const content = await readFile(await download.path());
  await sheet.getByRole('button', { name: 'Close' }).click();
  return { name: download.suggestedFilename(), content };
}

/** Taps the button that opens the file picker, and picks a file with `content`. */
export async function pickFile(
  app: App,
  buttonName: string | RegExp,
  { name, content }: { name: string; content: string | Buffer },
) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap(buttonName),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
