import { getCalendarDay, getTightBanner } from '../pages/outlook';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(({ app }) =>
  app.launch({
    sample: 'designer',
    today: '2027-01-12',
    notifications: 'undetermined',
  }),
);

test('the leftover stays on the first screen under several notices', async ({
  app,
}) => {
  await expect(getTightBanner(app)).toBeVisible();
  await expect(app.getByTestId('quarter-banner')).toBeVisible();
  await expect(app.getButton('Turn on reminders')).toBeVisible();

  await expect(app.getByTestId('period-card')).toBeInViewport({ ratio: 1 });
});

test('a calendar day is at least 44 points wide', async ({ app }) => {
  await app.openTab('Calendar');

  const { width } = (await getCalendarDay(app, '2027-01-20').boundingBox())!;

  expect(width).toBeGreaterThanOrEqual(44);
});
