import { postPaidInvoice } from '../../dev/companion-app';
import { DEFAULT_TODAY } from '../pages/app';
import { completeOnboarding } from '../pages/onboarding';
import { getTransactionRows, setFilter } from '../pages/transactions';
import { PAID_INVOICE } from '../support/api-samples';
import { expect, test } from '../support/sync-fixtures';

let deliverInvoice;

test.beforeEach(async ({ phone, server }) => {
  await completeOnboarding(phone);
  await phone.tap('Settings');
  await phone.tap(/^Companion apps/);
  // The button moves when the list of keys replaces its spinner.
  await expect(phone.getButton('Make a key')).toBeVisible();
  await expect(phone.page.getByLabel('Loading')).toBeHidden();
  await phone.tap('Make a key');
  await phone.getInput('App name').fill('Invoicer');
  await phone.tap('Make key');
  const key = await phone.getByTestId('secret').innerText();
  await phone.tap('Done');
  deliverInvoice = () =>
    postPaidInvoice(server.api.url, key, {
      ...PAID_INVOICE,
      paidOn: DEFAULT_TODAY,
    });
});

test('check 11: an invoice delivered twice makes one income', async ({
  phone,
  server,
}) => {
  await phone.tap('Back');
  await phone.tap('Back');

  for (let count = 0; count < 2; count++) {
    await deliverInvoice();
    await expect
      .poll(() => server.database.runQuery('SELECT amount FROM invoices'))
      .toEqual([]);
  }

  await expect(
    phone.getText('$1,200 added as income, with $300 set aside for tax.'),
  ).toBeVisible();
  await phone.openTab('Transactions');
  await expect(getTransactionRows(phone)).toHaveCount(1);
  await setFilter(phone, 'Source', 'Invoice');
  await expect(getTransactionRows(phone, 'Invoice inv_1042')).toHaveCount(1);
});

test('a revoked key delivers nothing', async ({ phone }) => {
  await phone.tap('Revoke Invoicer');
  await phone.tapInSheet('Revoke');
  await expect(phone.getText(/^Invoicer$/)).toBeHidden();

  await expect(deliverInvoice()).rejects.toThrow('unauthorized');
});
