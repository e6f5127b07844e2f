import { expect } from '@playwright/test';

import type { App } from './app';

/** Starts and ends on Overview. */
export async function readRecoveryKey(app: App) {
  await app.tap('Settings');
  await expect(app.getButton('Sync now')).toBeVisible();
  await app.tap(/^Recovery key/);
  const recoveryKey = await app.getByTestId('secret').innerText();
  await app.tap('Back');
  await app.tap('Back');
  return recoveryKey;
}

/** Starts on the screen for joining another device. */
export async function submitRecoveryKey(app: App, recoveryKey: string) {
  await app.getInput('Recovery key').fill(recoveryKey);
  await app.tap('Join');
}

/** Starts with `newDevice` on the first onboarding screen, and ends with both on Overview. */
export async function pairDevices(firstDevice: App, newDevice: App) {
  const recoveryKey = await readRecoveryKey(firstDevice);
  await newDevice.tap('Join your other device');
  await submitRecoveryKey(newDevice, recoveryKey);
  await newDevice.tap('OK');
}

export function setOffline(app: App, isOffline: boolean) {
  return app.page.context().setOffline(isOffline);
}
