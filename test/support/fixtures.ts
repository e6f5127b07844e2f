import { test as base, expect } from '@playwright/test';

import { App } from '../pages/app';
import { enforceNativeRules } from './native-rules';

/** Fails any journey that logs an error or calls a host other than the app's own. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, runTest) => {
    await enforceNativeRules(page);
    const app = new App(page);
    await runTest(app);
    expect(app.errors).toEqual([]);
  },
});

export { expect };
