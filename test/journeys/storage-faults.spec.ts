import { App } from '../pages/app';
import { completeOnboarding } from '../pages/onboarding';
import { addIncome, fillTransactionForm } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

/** Makes one IndexedDB method throw for as long as localStorage names it. */
function installStorageFault() {
  for (const method of ['get', 'put']) {
    const original = IDBObjectStore.prototype[method];
    IDBObjectStore.prototype[method] = function (...args) {
      if (localStorage.failingMethod === method)
        throw new DOMException('Injected fault');
      return original.apply(this, args);
    };
  }
}

const setFailingMethod = (page, method) =>
  page.evaluate((name) => localStorage.setItem('failingMethod', name), method);

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(installStorageFault);
  await completeOnboarding(app);
});

test('a failed write is shown and the form keeps its input', async ({
  app,
  page,
}) => {
  await app.tap('Add transaction');
  await fillTransactionForm(app, '2000');
  await setFailingMethod(page, 'put');
  await app.tap('Save');
  await expect(app.getText('That wasn’t saved')).toBeVisible();

  await setFailingMethod(page, '');
  await app.save();
  await expect(app.getByTestId('period-income')).toHaveText('$2,000.00');
});

test('a failed read at launch offers Retry and overwrites nothing', async ({
  app,
  page,
}) => {
  await addIncome(app, '2000');
  await setFailingMethod(page, 'get');
  await app.launch();
  await expect(app.getText('Your data didn’t open')).toBeVisible();

  await setFailingMethod(page, '');
  await app.tap('Retry');
  await expect(app.getByTestId('period-income')).toHaveText('$2,000.00');
});

test('a second tab waits until the first is closed', async ({
  page,
  context,
}) => {
  const secondTab = new App(await context.newPage());
  await secondTab.launch();
  await expect(secondTab.getText('Open in another tab')).toBeVisible();

  await page.close();
  await expect(secondTab.getByTestId('period-card')).toBeVisible();
});

test('damaged storage opens without the damaged part', async ({
  app,
  page,
}) => {
  await addIncome(app, '2000', { note: 'Damaged' });
  await addIncome(app, '300');
  await page.addInitScript(() => {
    const { parse } = JSON;
    JSON.parse = (text) => parse(text.includes('"Damaged"') ? '{' : text);
  });
  await app.launch();
  await app.tap('Open the rest');

  await expect(app.getByTestId('period-income')).toHaveText('$300.00');
});
