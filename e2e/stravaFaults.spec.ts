import { stravaArchive } from '@eqt/utils/files/archive';
import { importFile } from '@eqt/utils/files/drive';
import { connect, importWhen } from '@eqt/utils/strava/drive';
import { loopPolyline } from '@eqt/utils/strava/history';
import { ok } from '../server/test/support/client';
import { join, RUN_100_KM } from '../server/test/support/fixtures';
import { button, expect, inspect, signIn, text } from './support/fixtures';
import { consent, openImport, test } from './support/strava';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

async function importAll(athlete, clock, until = 'done') {
  const range = { from: clock.at(-400 * DAY), to: clock.at() };
  const { id } = await ok(athlete.post('/imports', range));
  await importWhen(athlete, id, state => state === until);
}

test('a withdrawn token stops the import aloud, and reconnecting carries on; walks follow the switch', async ({
  page,
  server,
  strava,
  clock,
}) => {
  const watch = strava.athlete();
  for (let n = 1; n <= 300; n++)
    watch.upload({ start: clock.now() - 2 * n * HOUR });
  watch.upload({ start: clock.now() - 2 * HOUR + 4000, distance: 9950 });
  watch.upload({ start: clock.now() - 28 * DAY, sport_type: 'Hike' });
  strava.interruptListing(2, () => watch.withdrawAccess());
  const ada = await server.signUp('Ada');
  await connect(ada, strava);
  await openImport(page, ada);
  await button(page, 'Import').click();
  await expect(text(page, /Strava stopped sharing/)).toBeVisible();
  await inspect(page, 'import-stopped');

  await consent(page, 'Reconnect and carry on', ['private activities']);
  await expect(text(page, /^Import finished$/)).toBeVisible();
  await expect(button(page, 'Imported: 300')).toBeVisible();
  await expect(text(page, '1 recorded twice')).toBeVisible();
  await expect(text(page, /Reconnect/)).toHaveCount(0);
  await inspect(page, 'import-carried-on');

  const stored = () =>
    expect.poll(
      async () =>
        (await ada.pull()).activities.filter(row => !row.deletedAt).length,
    );
  await button(page, 'Count walks and hikes').click();
  await stored().toBe(302);
  await page.reload();
  const walks = page.getByRole('switch', {
    name: 'Count walks and hikes as runs',
  });
  await expect(walks).toBeChecked();
  await walks.click();
  await stored().toBe(301);
  await button(page, 'Import').scrollIntoViewIfNeeded();
  await expect(text(page, 'Private activities are left out')).toBeVisible();
  await inspect(page, 'import-private');
});

test('a watch run gets its splits and chart when it is opened, or says why not', async ({
  page,
  server,
  strava,
  clock,
}) => {
  const upload = (name, days, fields = {}) =>
    strava
      .athlete()
      .upload({ start: clock.now() - days * DAY, name, ...fields });
  upload('Ridge loop', 1, {
    total_elevation_gain: 540,
    polyline: loopPolyline(10_000, 1),
  });
  upload('Gym treadmill', 2, { manual: true });
  const ada = await server.signUp('Ada');
  await connect(ada, strava);
  await importAll(ada, clock);
  await signIn(page, ada);

  let answer;
  strava.interrupt(/streams/, 'outage');
  strava.interrupt(/streams/, () => new Promise(resolve => (answer = resolve)));
  await text(page, 'Ridge loop').click();
  await text(page, /Strava is not answering/).scrollIntoViewIfNeeded();
  await inspect(page, 'streams-failed');
  await button(page, 'Try again').click();
  await expect.poll(() => answer).toBeTruthy();
  await inspect(page, 'streams-fetching');
  answer();
  await expect(page.getByTestId('split')).toHaveCount(10);
  await page.getByTestId('split').nth(3).scrollIntoViewIfNeeded();
  await expect(
    page.getByRole('img', { name: /Elevation chart/ }),
  ).toBeVisible();
  await inspect(page, 'streams-fetched');

  await page.goBack();
  await text(page, 'Gym treadmill').click();
  await expect(
    text(page, /Strava has no track for this activity/),
  ).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await inspect(page, 'streams-none');
});

test('the disconnect dialog is true of closed quests, archive rows and a running import', async ({
  page,
  server,
  strava,
  clock,
}) => {
  const ada = await server.signUp('Ada');
  const [first] = [20, 19, 18, 5].map(days =>
    strava
      .athlete()
      .upload({ start: clock.now() - days * DAY, distance: 40_000 }),
  );
  await join(ada, RUN_100_KM, clock.at(-30 * DAY));
  await connect(ada, strava);
  await importAll(ada, clock);
  const again = await join(ada, RUN_100_KM, clock.at(-10 * DAY));
  await ok(ada.post(`/enrollments/${again.id}/abandon`, {}));
  const row = {
    id: first,
    startMs: clock.now() - 20 * DAY,
    title: 'Long run',
    type: 'Run',
    elapsedSec: 3600,
    movingSec: 3600,
    distanceM: 40_000,
    elevGainM: 85,
  };
  await importFile(ada, 'export.zip', stravaArchive([row]));
  strava.interruptListing(1, 'limit');
  await importAll(ada, clock, 'waiting');

  await signIn(page, ada);
  await page.goto('/app/settings');
  await button(page, 'Disconnect Strava').click();
  for (const line of [
    'The import that is under way will stop',
    '3 activities have come through this connection',
    'stays finished, but removing leaves it with 40 km of 100 km',
    'from 40 km back to 0 km',
    '1 activity from your Strava archive stays',
  ])
    await expect(text(page, line)).toBeVisible();
  await text(page, 'Disconnect and keep imports').click();

  await button(page, /Remove Strava imports/).scrollIntoViewIfNeeded();
  await inspect(page, 'settings-kept');
  await button(page, /Remove Strava imports/).click();
  await text(page, /^Remove imports$/).click();
  await expect(button(page, /Remove Strava imports/)).toHaveCount(0);
  const { activities, enrollments, badges } = await ada.pull();
  expect(activities.filter(row => !row.deletedAt)).toMatchObject([
    { origin: 'archive' },
  ]);
  expect([
    enrollments.find(({ id }) => id === again.id).progress,
    badges.length,
  ]).toEqual([0, 1]);
});
