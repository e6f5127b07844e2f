import { expect, test } from '../support/fixtures';

const SAMPLE = { sample: 'designer', today: '2027-03-10' };

test('a preloaded tab draws its chart once it is opened', async ({
  app,
  page,
}) => {
  await app.launch(SAMPLE);
  const chart = page.getByLabel('Profit by month in 2027');
  await expect(chart).toBeAttached();
  await expect(app.getByTestId('period-card').locator('canvas')).toBeVisible();
  await expect(chart.locator('canvas')).not.toBeAttached();

  await app.openTab('Taxes');
  await expect(chart.locator('canvas')).toBeVisible();
});

test('saving a form that a link opened leads to Overview, with its bar drawn', async ({
  app,
}) => {
  await app.launch(SAMPLE, '/transaction/new');
  await app.getInput('Amount').fill('12');
  await app.save();

  await expect(app.getByTestId('period-card').locator('canvas')).toBeVisible();
});
