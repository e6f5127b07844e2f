import { expect } from '@playwright/test';

import type { App } from './app';
import { takeSharedFile } from './files';

/** Starts and ends on Overview, and returns the file. */
export async function exportAllData(app: App) {
  await app.tap('Settings');
  await app.tap(/^Export all data/);
  const file = await takeSharedFile(app);
  await app.tap('Back');
  return file;
}

/** Starts on Overview and ends on the welcome screen. */
export async function deleteAllData(app: App) {
  await app.tap('Settings');
  await app.tap(/^Delete all data/);
  await app.getInput('Confirm').fill('DELETE');
  await app.tap('Delete everything');
  await expect(app.getButton('Get started')).toBeVisible();
}
