import { expect } from '@playwright/test';

import { type App, DEFAULT_TODAY } from './app';

interface Answers {
  today?: string;
  schedule?: {
    frequency: string;
    nextPayDate: string;
    usualPay?: string;
    tag?: string;
  };
  reserveRate?: string;
  cash?: string;
}

/** Launches an empty app and answers the questions. The default is Manual mode at 25%. */
export async function completeOnboarding(
  app: App,
  { today = DEFAULT_TODAY, schedule, reserveRate, cash }: Answers = {},
) {
  await app.launch({ today });
  await app.tap('Get started');
  if (schedule) {
    await app.getRadio(/^Schedule/).click();
    await app.selectOption('Frequency', schedule.frequency);
    await app.pickDate('Next pay date', schedule.nextPayDate);
    if (schedule.usualPay)
      await app.getInput('Usual pay').fill(schedule.usualPay);
    if (schedule.tag) await app.selectOption('This pay is', schedule.tag);
  }
  await app.tap('Continue');
  await expect(app.getInput('Tax reserve')).toBeVisible();
  if (reserveRate) await app.getInput('Tax reserve').fill(reserveRate);
  await app.tap('Continue');
  if (cash) await app.getInput('In your accounts today').fill(cash);
  await app.save('Finish');
}
