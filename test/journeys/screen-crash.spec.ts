import { expect, test } from '../support/fixtures';

/** Runs `act` while no amount can be formatted, and waits for the crash screen. */
async function crashDuring(app, act) {
  const restoreFormatting = await app.page.evaluateHandle(() => {
    const { prototype } = Intl.NumberFormat;
    const descriptor = Object.getOwnPropertyDescriptor(prototype, 'format');
    delete prototype.format;
    return () => void Object.defineProperty(prototype, 'format', descriptor);
  });
  await act();
  await expect(app.getText('Everything you saved is safe')).toBeVisible();
  await restoreFormatting.evaluate((restore) => restore());
  expect(app.errors.splice(0)).toContainEqual(
    expect.stringContaining('format is not a function'),
  );
}

test('a screen that crashes explains itself, and Try again returns to the saved figures', async ({
  app,
}) => {
  await app.launch({ sample: 'designer' });
  const leftover = await app.getByTestId('leftover').innerText();
  await crashDuring(app, () => app.getByTestId('period-card').click());

  await app.tap('Try again');
  await expect(app.getByTestId('leftover')).toHaveText(leftover);
});

test('a tab that crashes leaves the other tabs usable', async ({ app }) => {
  await app.launch({ sample: 'designer' });
  const leftover = await app.getByTestId('leftover').innerText();
  // Overview would crash too if it were still rendering.
  await expect(
    app.page.getByLabel('Leftover by pay period').locator('canvas'),
  ).toBeVisible();
  await app.openTab('Calendar');
  await crashDuring(app, () => app.tap('Next month'));

  await app.openTab('Overview');
  await expect(app.getByTestId('leftover')).toHaveText(leftover);
});
