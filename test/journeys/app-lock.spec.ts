import { expect, test } from '../support/fixtures';

test('with app lock on, a launch hides the figures until the user authenticates', async ({
  app,
  page,
}) => {
  await app.launch({ sample: 'designer' }, '/settings');
  page.once('dialog', (prompt) => prompt.accept());
  await app.getSwitch('App lock').click();
  await expect(app.getSwitch('App lock')).toBeChecked();

  page.once('dialog', (prompt) => prompt.dismiss());
  await app.launch({});
  await expect(app.getText('Ebbwise is locked')).toBeVisible();
  await expect(app.getByTestId('leftover')).toBeHidden();

  page.once('dialog', (prompt) => prompt.accept());
  await app.tap('Unlock');
  await expect(app.getByTestId('leftover')).toBeVisible();
});
