import { HILL_RACE } from '../core/test/goals/gpx';
import {
  button,
  expect,
  inspect,
  signIn,
  tab,
  test,
  text,
} from './support/fixtures';
import { coveredDaysAgo } from './support/quests';

test("a race's GPX becomes a quest offline, and its checkpoint waits on Home", async ({
  page,
  context,
  server,
}) => {
  const athlete = await server.signUp('Ada');
  await signIn(page, athlete);
  await tab(page, 'Quests').click();
  await button(page, 'My own goal').click();
  await context.setOffline(true);
  const chooser = page.waitForEvent('filechooser');
  await button(page, /My own race/).click();
  await (
    await chooser
  ).setFiles({
    name: 'hill.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(HILL_RACE),
  });
  await expect(text(page, 'Bridge · Summit hut')).toBeVisible();
  await inspect(page, 'own-race');
  await button(page, 'Start this quest').click();
  await expect(text(page, '0/30 km')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Not synced')).toHaveCount(0);
  await coveredDaysAgo(athlete, 'run', 9, 0);
  await page.goto('/');
  await expect(text(page, 'You reached Bridge')).toBeVisible();
  await inspect(page, 'home-arrival');
  await button(page, /You reached Bridge/).click();
  await button(page, 'Back').click();
  await expect(page.getByText('You reached Bridge')).toHaveCount(0);
});
