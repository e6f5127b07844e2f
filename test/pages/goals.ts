import { expect } from '@playwright/test';

import type { App } from './app';

interface Details {
  startingAmount?: string;
  deadline?: string;
}

export async function fillGoalForm(
  app: App,
  name: string,
  target: string,
  share: string,
  { startingAmount, deadline }: Details = {},
) {
  await app.getInput('Target').fill(target);
  await app.getInput('Name').fill(name);
  await app.getInput('Share of leftover').fill(share);
  if (deadline) await app.pickDate('Deadline', deadline);
  if (startingAmount)
    await app.getInput('Starting amount').fill(startingAmount);
}

/** Starts on any tab and ends on Goals. */
export async function addGoal(
  ...[app, ...fields]: Parameters<typeof fillGoalForm>
) {
  await app.openTab('Goals');
  await app.tap('Add goal');
  await fillGoalForm(app, ...fields);
  await app.save();
}

export function getGoalCards(app: App, name?: string) {
  return app.getByTestId('goal-card').filter({ hasText: name });
}

export async function openCurrentPeriod(app: App) {
  await app.openTab('Overview');
  await app.getByTestId('period-card').click();
}

/** Starts on any tab and ends on Overview. */
export async function closeCurrentPeriod(app: App) {
  await openCurrentPeriod(app);
  await app.tap('Close period');
  await app.tapInSheet('Close period');
  await expect(app.getButton('Recalculate')).toBeVisible();
  await app.tap('Back');
}

export async function dragGoalOnto(app: App, name: string, targetName: string) {
  const getHandle = (goalName: string) =>
    getGoalCards(app, goalName).getByTestId('goal-handle');
  await getHandle(name).hover();
  const { x, y, width } = (await getHandle(targetName).boundingBox())!;
  const getCardWidth = async () =>
    (await getGoalCards(app, name).boundingBox())!.width;
  const restingWidth = await getCardWidth();

  await app.page.mouse.down();
  // The card grows once the drag has begun.
  await expect.poll(getCardWidth).toBeGreaterThan(restingWidth);
  await app.page.mouse.move(x + width / 2, y, { steps: 15 });
  await app.page.mouse.up();
}
