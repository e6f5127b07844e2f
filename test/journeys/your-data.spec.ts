import { deleteAllData, exportAllData } from '../pages/data';
import { pickFile } from '../pages/files';
import {
  getDelivered,
  getPending,
  PANEL_VIEWPORT,
  startClockAtNoon,
} from '../pages/notifications';
import { completeOnboarding } from '../pages/onboarding';
import { addIncome } from '../pages/transactions';
import { expect, test } from '../support/fixtures';

/** Text that shows only once a screen has mounted in full. */
const READY_TEXT_BY_PATH = {
  '/': 'Leftover trend',
  '/calendar': 'Add a transaction',
  '/goals': 'Saved in your goals',
  '/taxes': 'For US taxes',
  '/bills': 'Health insurance',
};

const getScreen = ({ page }) => page.getByRole('main').first();

test('export, delete and restore give the same figures on every screen', async ({
  app,
}) => {
  test.slow();
  await app.launch({ sample: 'designer', today: '2027-03-10' });
  const textByPath = new Map();
  for (const [path, readyText] of Object.entries(READY_TEXT_BY_PATH)) {
    await app.launch({}, path);
    await expect(app.getText(readyText)).toBeVisible();
    textByPath.set(path, await getScreen(app).ariaSnapshot());
  }

  await app.launch({});
  const file = await exportAllData(app);
  await deleteAllData(app);
  await app.tap(/^Restore/);
  await pickFile(app, 'Choose a file', file);
  await app.tap('Restore this export');
  await expect(app.getByTestId('period-card')).toBeVisible();

  for (const [path, expected] of textByPath) {
    await app.launch({}, path);
    await expect.poll(() => getScreen(app).ariaSnapshot()).toBe(expected);
  }
});

test.describe('with one income', () => {
  test.beforeEach(async ({ app }) => {
    await completeOnboarding(app);
    await addIncome(app, '2000', { note: 'Logo project' });
  });

  test('a restore shows what it would remove, asks, and replaces the data', async ({
    app,
  }) => {
    const file = await exportAllData(app);
    await addIncome(app, '300', { note: 'Poster' });
    await app.tap('Settings');
    await app.tap(/^Restore from an export/);
    await pickFile(app, 'Choose a file', file);

    await expect(app.getByTestId('restore-contents')).toContainText(
      'March 10, 2027',
    );
    await expect(app.getByTestId('restore-removed')).toContainText(
      '+$300.00 · Poster',
    );
    await expect(app.getText('on every synced device')).toBeVisible();
    await app.tap('Restore this export');
    await app.tapInSheet('Replace my data');
    await expect(app.getByTestId('period-income')).toHaveText('$2,000.00');
  });

  test('a wrong, truncated or newer file names the cause and changes nothing', async ({
    app,
  }) => {
    const text = String((await exportAllData(app)).content);
    await app.tap('Settings');
    await app.tap(/^Restore from an export/);

    for (const [content, message] of [
      ['Date,Amount', 'This isn’t a file made by “Export all data”'],
      [text.slice(0, -40), 'The file is cut off'],
      [
        text.replace('"formatVersion": 1', '"formatVersion": 99'),
        'newer version of Ebbwise',
      ],
    ]) {
      await pickFile(app, /^Choose a/, { name: 'export.json', content });
      await expect(app.getText(message)).toBeVisible();
    }

    await app.launch();
    expect(String((await exportAllData(app)).content)).toBe(text);
  });

  test('delete all needs the typed word, and leaves nothing after a relaunch', async ({
    app,
  }) => {
    await app.tap('Settings');
    await app.tap(/^Delete all data/);
    await app.getInput('Confirm').fill('yes');
    await app.tap('Delete everything');
    await expect(app.getText('Type the word DELETE to confirm')).toBeVisible();

    await app.launch();
    await deleteAllData(app);
    await completeOnboarding(app);
    const { records } = JSON.parse(String((await exportAllData(app)).content));
    expect(records.filter(({ type }) => type !== 'setting')).toEqual([]);
  });
});

test('delete all clears pending and delivered notifications', async ({
  app,
  page,
}) => {
  await page.setViewportSize(PANEL_VIEWPORT);
  await startClockAtNoon(app);
  await app.launch({
    sample: 'designer',
    today: '2027-04-08',
    notifications: 'granted',
  });
  await expect(getDelivered(app).first()).toBeVisible();
  await expect(getPending(app).first()).toBeVisible();

  await deleteAllData(app);
  await expect(getDelivered(app)).toHaveCount(0);
  await expect(getPending(app)).toHaveCount(0);
});
