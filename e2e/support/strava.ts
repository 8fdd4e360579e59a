import {
  startStravaStandIn,
  type StravaStandIn,
} from '@eqt/utils/strava/standIn';
import type { Page } from '@playwright/test';
import { button, runningClock, signIn, test as base } from './fixtures';

export const test = base.extend<{ strava: StravaStandIn }>({
  // The usual clock waits for serverEnv, which here waits for the clock.
  clock: ({ browserName: _ }, provide) => provide(runningClock()),
  async strava({ clock }, provide) {
    const strava = await startStravaStandIn(clock);
    await provide(strava);
    await strava.close();
  },
  serverEnv: ({ strava }, provide) => provide(strava.env),
});

export async function openImport(page: Page, athlete) {
  await signIn(page, athlete);
  await button(page, 'Import').first().click();
}

export async function consent(
  page: Page,
  label: string,
  untick: string[] = [],
) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, label).click(),
  ]);
  for (const name of untick) await popup.getByLabel(name).uncheck();
  await Promise.all([
    popup.waitForEvent('close'),
    button(popup, 'Authorize').click(),
  ]);
}
