import { test as base, expect } from '@playwright/test';

import { buildApi } from '../../dev/server/api-process';
import { App, DEFAULT_TODAY } from '../pages/app';
import { enforceNativeRules } from './native-rules';
import { type ScratchServer, startScratchServer } from './scratch-server';

/** Chromium logs each refused or failed request, which these journeys cause on purpose. */
const REQUEST_FAILURE =
  /^Failed to load resource: .*(ERR_INTERNET_DISCONNECTED|status of (401|410))/;

async function provideDevice({ browser, server }, runTest) {
  const context = await browser.newContext();
  const app = new App(await context.newPage());
  await enforceNativeRules(app.page);
  await app.launch({ today: DEFAULT_TODAY, api: server.api.url });
  await runTest(app);
  await context.close();
  expect(app.errors.filter((error) => !REQUEST_FAILURE.test(error))).toEqual(
    [],
  );
}

/** Two browsers on the first onboarding screen, and the real API on a scratch database. */
export const test = base.extend<
  { phone: App; tablet: App },
  { server: ScratchServer }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, runTests) => {
      buildApi();
      const server = await startScratchServer();
      await runTests(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  phone: provideDevice,
  tablet: provideDevice,
});

export { expect };
