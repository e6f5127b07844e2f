import type { App } from './app';

export function getTightBanner(app: App) {
  return app.getByTestId('tight-banner');
}

export function getCalendarDay(app: App, date: string) {
  return app.getByTestId(`day-${date}`);
}

/** Starts on any tab. `date` must be in the month that the calendar shows. */
export async function openCalendarDay(app: App, date: string) {
  await app.openTab('Calendar');
  await getCalendarDay(app, date).click();
}

/** Starts on Overview. */
export async function openOutlook(app: App) {
  await app.tap(/^Balance today/);
}
