import { getTransactionRows } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test('a long list stays virtualized while a form covers it', async ({
  app,
  page,
}) => {
  await app.launch({ sample: 'large', size: '2000' }, '/transactions');
  await getTransactionRows(app).first().click();
  await app.getInput('Amount').fill('12');
  await app.tap('Close');
  await app.tap('Keep editing');

  expect(await page.getByTestId('transaction-row').count()).toBeLessThan(60);
});
