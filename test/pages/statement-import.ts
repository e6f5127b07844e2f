import { expect } from '@playwright/test';

import type { App } from './app';
import { pickFile } from './files';

/** Starts on the first screen of the import. */
export async function chooseStatement(
  app: App,
  text: string,
  name = 'statement.csv',
) {
  await pickFile(app, 'Choose a file', { name, content: text });
}

/** Starts on a screen that ends an import, whether it was saved or refused. */
export async function chooseAnotherStatement(app: App, text: string) {
  await pickFile(app, /^(Choose|Import) another file$/, {
    name: 'statement.csv',
    content: text,
  });
}

/** Starts on Transactions or an empty Overview. */
export async function openStatement(app: App, text: string, name?: string) {
  await app.tap('Import a statement');
  await chooseStatement(app, text, name);
}

export function getPayeeCard(app: App, name: string) {
  return app.getByTestId('payee-card').filter({ hasText: name }).first();
}

/** Accepts the remaining steps as they are. */
export async function continueToSummary(app: App) {
  const heading = await app.getText(/^Step \d of \d$/).innerText();
  const [stepNumber, stepCount] = heading.match(/\d/g)!.map(Number);
  for (let step = stepNumber; step < stepCount; step++)
    await app.tap('Continue');
}

export async function confirmImport(app: App) {
  await continueToSummary(app);
  await app.tap(/^(Import [\d,]+ transactions?|Finish)$/);
  await expect(app.getButton('Undo this import')).toBeVisible();
}
