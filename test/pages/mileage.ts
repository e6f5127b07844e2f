import type { App } from './app';

export async function openMileage(app: App) {
  await app.openTab('Taxes');
  await app.tap(/^Mileage/);
}

/** Starts and ends on Mileage. */
export async function addTrip(
  app: App,
  miles: string,
  purpose: string,
  date?: string,
) {
  await app.tap('Add trip');
  await app.getInput('Miles').fill(miles);
  await app.getInput('Purpose').fill(purpose);
  if (date) await app.pickDate('Date', date);
  await app.save();
}
