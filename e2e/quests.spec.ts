import {
  button,
  expect,
  inspect,
  signIn,
  tab,
  test,
  text,
} from './support/fixtures';
import {
  finishRecording,
  installGps,
  runNorth,
  startRecording,
} from './support/gps';
import { coveredDaysAgo, joinedDaysAgo } from './support/quests';

const card = (page, title) =>
  page.getByRole('button', { name: title }).filter({ visible: true }).first();

test('a quest from Join, through its checkpoints, to the badge', async ({
  page,
  server,
}) => {
  const athlete = await server.signUp('Ada');
  await installGps(page);
  await signIn(page, athlete);
  await inspect(page, 'home-empty');

  await button(page, 'Pick a quest').click();
  await expect(text(page, /Not affiliated/)).toBeVisible();
  await inspect(page, 'catalogue');
  await page.getByLabel('Search quests').fill('Italy 50 km');
  await card(page, 'Pistoia-Abetone').click();
  await expect(text(page, /schematic/)).toBeVisible();
  await inspect(page, 'join');
  await page.getByRole('radio', { name: 'An earlier date' }).click();
  await button(page, /^Start date/).click();
  await expect(text(page, /^28$/)).toBeInViewport();
  await expect(text(page, /All of today's activities/)).toBeInViewport();
  await inspect(page, 'join-earlier');
  await page.getByRole('radio', { name: 'Now' }).click();
  await button(page, 'Join').click();
  await expect(text(page, 'About 70 m up, 11 km to Cireglio')).toBeVisible();
  await inspect(page, 'quest-joined');

  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await startRecording(page);
  await runNorth(page, 10_000);
  await expect(text(page, /^1 km to Cireglio/)).toBeVisible();
  await runNorth(page, 5000, { fromM: 10_000 });
  await expect(text(page, '4.5 km to Pontepetri')).toBeVisible();
  await inspect(page, 'record-next-checkpoint');
  await finishRecording(page);
  await expect(text(page, 'From 0 to 15/50 km (30%)')).toBeVisible();
  await card(page, /Cireglio.*Le Piastre/).click();
  await expect(card(page, /^Le Piastre.*\d{4}/)).toBeVisible();
  await inspect(page, 'quest-midway');

  await page.goto('/');
  await expect(text(page, '15/50 km')).toBeVisible();
  await inspect(page, 'home');
  await startRecording(page);
  await runNorth(page, 35_500);
  await expect(text(page, /the badge is yours at Finish/)).toBeVisible();
  await finishRecording(page);
  await expect(text(page, '50 km · 2 activities')).toBeVisible();
  await expect(page.getByTestId('confetti').first()).toBeAttached();
  await inspect(page, 'finish-moment');
  await button(page, 'View badge').click();
  await expect(text(page, 'Biggest session')).toBeVisible();
  await inspect(page, 'badge');

  await expect
    .poll(async () => (await athlete.pull()).badges)
    .toMatchObject([{ title: 'Pistoia-Abetone' }]);
  await page.goto('/');
  await tab(page, 'Profile').click();
  await expect(button(page, 'Badge: Pistoia-Abetone')).toBeVisible();
  await expect(page.getByText('Quest complete')).toHaveCount(0);
  await inspect(page, 'profile');
});

test('a timed quest and a long history, in the dark', async ({
  page,
  server,
}) => {
  const athlete = await server.signUp('Ada');
  await joinedDaysAgo(athlete, '500 km in 8 Days', 3.5);
  for (let day = 1; day <= 130; day++)
    await coveredDaysAgo(athlete, 'ride', 50, day, { title: `Ride ${day}` });
  await page.emulateMedia({ colorScheme: 'dark' });
  await signIn(page, athlete);

  await tab(page, 'Quests').click();
  await page.getByRole('radio', { name: 'Expeditions' }).click();
  await expect(text(page, 'No expeditions yet')).toBeVisible();
  await page.getByRole('radio', { name: 'My Quests' }).click();
  await inspect(page, 'my-quests');
  await card(page, '150/500 km').click();
  await expect(text(page, '5 days left')).toBeVisible();
  await expect(text(page, 'Pace needed')).toBeVisible();
  await inspect(page, 'quest-timed');

  await page.goto('/');
  await button(page, 'All activities').click();
  await page
    .getByTestId('history')
    .getByText('Ride 2', { exact: true })
    .hover();
  await inspect(page, 'history');
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(text(page, 'Ride 130')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
});
