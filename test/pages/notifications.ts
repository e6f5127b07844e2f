import { expect } from '@playwright/test';

import type { App } from './app';

/** Wide enough for the dev panel, which lists the local notifier's notifications. */
export const PANEL_VIEWPORT = { width: 1200, height: 900 };

/** Starts the clock at noon, after the default reminder hour. The `today` option keeps the time of day. */
export async function startClockAtNoon({ page }: App) {
  await page.clock.install({ time: '2027-01-04T12:00:00-06:00' });
}

export function getDelivered({ page }: App, text?: string) {
  return page.getByTestId('delivered-notification').filter({ hasText: text });
}

export function getPending({ page }: App, text?: string) {
  return page.getByTestId('pending-notification').filter({ hasText: text });
}

/** Accepts the app's offer, and waits until it has scheduled its notifications. */
export async function turnOnReminders(app: App) {
  await app.tap('Turn on reminders');
  await expect(getPending(app).first()).toBeVisible();
}

export async function respondToLastNotification(
  app: App,
  name: 'Tap' | 'Tap from a cold start' | 'Snooze',
) {
  await getDelivered(app)
    .last()
    .getByRole('button', { name, exact: true })
    .click();
}
