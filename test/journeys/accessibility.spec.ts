import { AxeBuilder } from '@axe-core/playwright';
import { partition } from 'es-toolkit/array';

import { type App } from '../pages/app';
import { listRoutes } from '../support/routes';
import { createPath, SAMPLE } from '../support/sample-paths';
import { expect, test } from '../support/sync-fixtures';

const NOT_FOUND_ROUTE = '/+not-found';
const SERIOUS_IMPACTS = ['serious', 'critical'];

const isOnboardingRoute = (route) => route.startsWith('/onboarding');

/** Passing through "Not found" proves that `route` then renders a screen of its own. */
async function openRoute(app: App, route: string) {
  const notFoundHeading = app.page.getByRole('heading', { name: 'Not found' });
  await app.navigateTo('/missing');
  await expect(notFoundHeading).toBeVisible();
  if (route === NOT_FOUND_ROUTE) return;

  const path = createPath(route);
  await app.navigateTo(path);
  await expect(notFoundHeading, path).toBeHidden();
  await expect(app.page.getByRole('heading').first()).toBeVisible();
  await expect(app.page.getByLabel('Loading')).toBeHidden();
  await expect(app.page).toHaveURL(path);
}

async function expectAccessible({ page }: App, screenName: string) {
  // Evaluating axe's source takes longer than a run, so a page gets it only once.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? '/* already loaded */' : undefined;
  // Legacy mode saves opening a page per run, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const failures = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact!))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  expect.soft(failures, screenName).toEqual([]);
}

async function auditRoutes(app: App, routes: string[]) {
  expect(routes).not.toEqual([]);
  for (const route of routes) {
    await openRoute(app, route);
    await expectAccessible(app, route);
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} mode, axe finds nothing serious`, () => {
    test.beforeEach(({ phone }) => phone.page.emulateMedia({ colorScheme }));

    test('on any route', async ({ phone }) => {
      test.slow();
      const [onboardingRoutes, appRoutes] = partition(
        listRoutes(),
        isOnboardingRoute,
      );
      await auditRoutes(phone, onboardingRoutes);
      await phone.launch(SAMPLE);
      await auditRoutes(phone, appRoutes);
    });

    test('in a sheet over a form with an error', async ({ phone }) => {
      await phone.launch(SAMPLE, '/transaction/new');
      await phone.tap('Save');
      await expect(phone.page.getByRole('alert')).toBeVisible();
      await expectAccessible(phone, 'form error');
      await phone.tap(/^Date/);
      await expect(phone.page.getByRole('dialog')).toBeVisible();
      await expectAccessible(phone, 'date sheet');
    });
  });
}
