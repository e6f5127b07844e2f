import { App } from '../pages/app';
import { addBill, getOccurrenceRows } from '../pages/bills';
import { exportAllData } from '../pages/data';
import { pickFile } from '../pages/files';
import { completeOnboarding } from '../pages/onboarding';
import {
  confirmImport,
  continueToSummary,
  openStatement,
} from '../pages/statement-import';
import { addIncome, fillTransactionForm } from '../pages/transactions';
import { expect, test } from '../support/fixtures';
import { createBankCsv } from '../support/statements';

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

test('a failed write keeps the amount typed for one bill payment', async ({
  app,
  page,
}) => {
  await addBill(app, 'Rent', '800', '2027-03-15');
  await app.getByTestId('period-card').click();
  await getOccurrenceRows(app, 'Rent').click();
  await app.tap('Change this amount');
  await app.getInput('Amount').fill('825.50');
  await setFailingMethod(page, 'put');
  await app.tap('Save');
  await expect(
    page.getByRole('dialog').getByText('That wasn’t saved'),
  ).toBeVisible();

  await setFailingMethod(page, '');
  await app.save();
  await expect(app.getByTestId('formula-bills')).toHaveText('−$825.50');
});

test('a failed import is shown and can be repeated', async ({ app, page }) => {
  await openStatement(
    app,
    createBankCsv(
      '2027-03-10,Harbor Bakery,800.00',
      '2027-03-10,Deli,-18.00',
      '2027-03-10,Corner Market,-12.50',
      '2027-03-10,Paper Barn,-9.00',
    ),
  );
  await continueToSummary(app);
  await setFailingMethod(page, 'put');
  await app.tap('Import 4 transactions');
  await expect(app.getText('That wasn’t saved')).toBeVisible();

  await setFailingMethod(page, '');
  await confirmImport(app);
  await app.tap('Done');
  await expect(app.getByTestId('period-income')).toHaveText('$800.00');
});

test('a failed restore is shown and can be repeated', async ({ app, page }) => {
  const confirmRestore = async () => {
    await app.tap('Restore this export');
    await app.tapInSheet('Replace my data');
  };
  await addIncome(app, '2000');
  const file = await exportAllData(app);
  await addIncome(app, '300');
  await app.tap('Settings');
  await app.tap(/^Restore from an export/);
  await pickFile(app, 'Choose a file', file);
  await setFailingMethod(page, 'put');
  await confirmRestore();
  await expect(app.getText('Nothing was restored or changed')).toBeVisible();

  await setFailingMethod(page, '');
  await confirmRestore();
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
