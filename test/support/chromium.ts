import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each new window would spend a second of CPU on loading these.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's own, so it repeats the entries that stop
  // background requests and dropped input.
  'AimEnabled',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!path)
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  return path;
}

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    `--disable-features=${DISABLED_FEATURES.join()}`,
    '--disable-sync',
  ],
};

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
} satisfies BrowserContextOptions;
