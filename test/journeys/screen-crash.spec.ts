import { expect, test } from '../support/fixtures';

test('a screen that crashes explains itself, and Try again returns to the saved figures', async ({
  app,
  page,
}) => {
  await app.launch({ sample: 'designer' });
  const leftover = await app.getByTestId('leftover').innerText();
  const restoreFormatting = await page.evaluateHandle(() => {
    const { prototype } = Intl.NumberFormat;
    const descriptor = Object.getOwnPropertyDescriptor(prototype, 'format');
    delete prototype.format;
    return () => void Object.defineProperty(prototype, 'format', descriptor);
  });

  await app.openTab('Goals');
  await expect(app.getText('Everything you saved is safe')).toBeVisible();
  expect(app.errors.splice(0)).toContainEqual(
    expect.stringContaining('format is not a function'),
  );

  await restoreFormatting.evaluate((restore) => restore());
  await app.tap('Try again');
  await expect(app.getByTestId('leftover')).toHaveText(leftover);
});
