import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE_CONTEXT } from './test/support/chromium';

const PREVIEW_PORT = 8090;

/** Set E2E_BASE_URL to test a running app instead of a fresh production build. */
const runningAppUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'test/journeys',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    baseURL: runningAppUrl ?? `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    launchOptions,
    screenshot: 'only-on-failure',
  },
  webServer: runningAppUrl
    ? []
    : [
        {
          command: `npm run build -w dev && npm run preview -w dev -- --port ${PREVIEW_PORT}`,
          cwd: __dirname,
          port: PREVIEW_PORT,
          timeout: 600_000,
        },
      ],
});
