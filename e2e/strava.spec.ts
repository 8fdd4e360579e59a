import { fillHistory, loopPolyline } from '@eqt/utils/strava/history';
import { connect } from '@eqt/utils/strava/drive';
import { join, RUN_100_KM, runAt, save } from '../server/test/support/fixtures';
import {
  button,
  expect,
  inspect,
  signIn,
  tab,
  test as base,
  text,
} from './support/fixtures';
import { consent, openImport, test } from './support/strava';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

test('Check 9: importing the last 30 days twice skips every activity the second time', async ({
  page,
  server,
  strava,
  clock,
}) => {
  for (const days of [1, 5, 12, 20, 29, 45]) {
    strava.athlete().upload({
      start: clock.now() - days * DAY,
      name: `Run ${days}`,
      polyline: loopPolyline(10_000, days),
    });
  }
  const ada = await server.signUp('Ada');
  await join(ada, RUN_100_KM, clock.at(-15 * DAY));
  await openImport(page, ada);
  await expect(button(page, 'Connect with Strava')).toBeVisible();
  await inspect(page, 'import-connect');
  await consent(page, 'Connect with Strava');

  await expect(page.getByRole('radio', { name: '30 days' })).toBeChecked();
  await expect(text(page, 'Strava is connected')).toBeVisible();
  await inspect(page, 'import-range');
  await button(page, 'Import').click();
  await expect(text(page, /^Import finished$/)).toBeVisible();
  await expect(button(page, 'Imported: 5')).toBeVisible();
  await expect(text(page, '+30 km')).toBeVisible();
  await inspect(page, 'import-report');

  await button(page, 'Import').click();
  await button(page, 'Duplicates skipped: 5').click();
  await expect(page.getByText('Already here', { exact: true })).toHaveCount(5);
  await expect(text(page, '5 already here')).toBeVisible();
  await expect(button(page, /^Imported/)).toHaveCount(0);
  await inspect(page, 'import-again');
  expect((await ada.pull()).activities).toHaveLength(5);

  await button(page, /Run 12/).click();
  await expect(text(page, 'View on Strava')).toBeVisible();
});

test('S2, S9: a duplicate can be counted instead or as well, and a deleted import restored', async ({
  page,
  server,
  strava,
  clock,
}) => {
  const start = clock.now() - DAY;
  strava.athlete().upload({
    start: start + 20_000,
    name: 'Ridge long run',
    elapsed_time: 4 * 3600,
    distance: 40_000,
  });
  strava.athlete().upload({ start: start - DAY, name: 'Easy run' });
  const ada = await server.signUp('Ada');
  await connect(ada, strava);
  await save(ada, runAt(start, { minutes: 125, distanceM: 20_000 }));
  await join(ada, RUN_100_KM, clock.at(-15 * DAY));
  const progress = () =>
    expect.poll(async () => (await ada.pull()).enrollments[0].progress);
  await openImport(page, ada);
  await button(page, 'Import').click();
  await expect(text(page, /^Import finished$/)).toBeVisible();
  const { activities } = await ada.pull();
  await ada.delete(
    `/activities/${activities.find(row => row.title === 'Easy run').id}`,
  );

  await button(page, 'Import').click();
  await button(page, 'Duplicates skipped: 2').click();
  await expect(text(page, 'Deleted by you')).toBeVisible();
  await expect(text(page, /^Import finished$/)).toBeVisible();
  await expect(button(page, /^Count both/)).toBeVisible();
  await inspect(page, 'import-twins');
  await button(page, 'Restore Easy run').click();
  await expect(text(page, 'Restored')).toBeVisible();
  await button(page, /^Count .*'s 40.0\skm$/).click();
  await progress().toBe(50_000);
  await button(page, 'Undo my choice').click();
  await progress().toBe(30_000);
  await button(page, /^Count both/).click();
  await progress().toBe(70_000);

  await button(page, /Counts.*Morning run/).click();
  await button(page, 'Undo my choice').click();
  await expect(text(page, 'Recorded more than once')).toBeVisible();
  await progress().toBe(30_000);
  await inspect(page, 'activity-twins');
});

test('S7: a waiting import says until when, is found again, and can be cancelled', async ({
  page,
  server,
  strava,
  clock,
}) => {
  fillHistory(strava.athlete(), clock.now());
  strava.interruptListing(2, 'limit', 2);
  const ada = await server.signUp('Ada');
  await connect(ada, strava);
  await openImport(page, ada);
  await page.getByRole('radio', { name: 'All time' }).click();
  await button(page, 'Import').click();
  await expect(text(page, /Waiting for Strava until/)).toBeVisible();

  await page.reload();
  await expect(text(page, /200 activities read/)).toBeVisible();
  await inspect(page, 'import-waiting');
  await button(page, /^Other sports/).click();
  await button(page, 'Show more').click();
  await expect(button(page, 'Show more')).toHaveCount(0);
  await button(page, 'Cancel import').click();
  await expect(text(page, 'Import cancelled')).toBeVisible();
});

test('S14, S15: only what reconnecting would mend asks for it', async ({
  page,
  server,
  strava,
}) => {
  await openImport(page, await server.signUp('Ada'));
  await consent(page, 'Connect with Strava', [
    'about your activities',
    'private activities',
  ]);
  await expect(
    text(page, /leave "View data about your activities" ticked/),
  ).toBeVisible();
  await page.goto('/');
  await expect(button(page, 'Reconnect Strava')).toBeVisible();
  await inspect(page, 'home-reconnect');
  await consent(page, 'Reconnect Strava');
  await expect(button(page, 'Reconnect Strava')).toHaveCount(0);

  strava.conditions.inactive = true;
  await button(page, 'Import').first().click();
  await button(page, 'Import').click();
  await expect(text(page, /Strava import is unavailable/)).toBeVisible();
  await expect(button(page, 'Reconnect Strava')).toHaveCount(0);
  await inspect(page, 'import-failed');
});

test('S6: a late upload arrives when the app opens, and disconnecting names the progress at stake', async ({
  page,
  server,
  strava,
  clock,
}) => {
  const ada = await server.signUp('Ada');
  await connect(ada, strava);
  await join(ada, RUN_100_KM, clock.at(-15 * DAY));
  await ada.post('/imports', { from: clock.at(-30 * DAY), to: clock.at() });
  await expect
    .poll(async () => (await ada.pull()).stravaLink.lastImportAt)
    .not.toBeNull();
  strava
    .athlete()
    .upload({ start: clock.now() - 3 * DAY, name: 'Late upload' });
  await signIn(page, ada);
  await expect(text(page, 'Late upload')).toBeVisible();

  await tab(page, 'Profile').click();
  await button(page, 'Settings').first().click();
  await button(page, 'Disconnect Strava').scrollIntoViewIfNeeded();
  await inspect(page, 'settings-strava');
  await button(page, 'Disconnect Strava').click();
  await expect(text(page, /from 10 km back to 0 km/)).toBeVisible();
  await text(page, 'Disconnect and remove imports').click();
  await expect(button(page, 'Connect with Strava')).toBeVisible();
  expect(strava.athlete().grants).toEqual([]);
  expect((await ada.pull()).enrollments[0].progress).toBe(0);
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland', colorScheme: 'dark' });

  test('S18: the picked days are whole local days, both included', async ({
    page,
    server,
    strava,
    clock,
  }) => {
    clock.set('2026-06-10T00:00:00Z');
    for (const name of [
      '04-30T11:30',
      '04-30T19:00',
      '05-31T11:30',
      '05-31T12:30',
    ]) {
      strava.athlete().upload({ start: Date.parse(`2026-${name}Z`), name });
    }
    const ada = await server.signUp('Ada');
    await connect(ada, strava);
    await openImport(page, ada);
    await page.getByRole('radio', { name: 'Pick dates' }).click();
    await button(page, '1').click();
    await button(page, '31').click();
    await expect(text(page, 'Fri 1 May 2026 to Sun 31 May 2026')).toBeVisible();
    await inspect(page, 'import-calendar');
    await button(page, 'Import').click();
    await expect(text(page, /^Import finished$/)).toBeVisible();
    const { activities } = await ada.pull();
    expect(activities.map(row => row.title).sort()).toEqual([
      '04-30T19:00',
      '05-31T11:30',
    ]);
  });
});

base(
  'a server with no Strava keys says so, and still takes files',
  async ({ page, server }) => {
    await openImport(page, await server.signUp('Ada'));
    await expect(text(page, /no Strava keys/)).toBeVisible();
    await expect(button(page, 'Choose files')).toBeVisible();
    await inspect(page, 'import-no-keys');
  },
);
