import { completeOnboarding } from '../pages/onboarding';
import { openNewTaxProfile } from '../pages/taxes';
import { fillTransactionForm } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

test('a payment made before the first use draws on a total of earlier income', async ({
  app,
}) => {
  await completeOnboarding(app, { today: '2027-08-10', cash: '8000' });
  await openNewTaxProfile(app);
  await app.save();
  await app.tap('Add earlier income');
  await fillTransactionForm(app, '60000');
  await app.save();
  await expect(app.getText('Your records start on')).toBeHidden();

  await app.launch({}, '/quarter/2027-2');
  await app.tap('Record a payment');
  await app.getInput('Paid to the IRS').fill('10000');
  await app.save();
  await app.launch({});
  await expect(app.getByTestId('balance')).toHaveText('$3,000.00');
});
