import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { PASSWORD } from '../server/test/support/client';
import {
  button,
  expect,
  inspect,
  signIn,
  tab,
  test,
  text,
} from './support/fixtures';
import { installGps, recordRun } from './support/gps';

test('Check 1: a new athlete signs up, and Home is empty', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Create account')).toBeVisible();
  await inspect(page, 'sign-up');
  await button(page, 'Create account').click();
  await expect(
    text(page, 'Email must look like name@example.com.'),
  ).toBeVisible();
  await inspect(page, 'sign-up-invalid');

  await page.getByLabel('Email').fill('ada@example.com');
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await page.getByLabel('Display name').fill('Ada');
  await inspect(page, 'onboarding');
  await button(page, 'Continue').click();
  await expect(text(page, /precise, always-on location/)).toBeVisible();
  await inspect(page, 'onboarding-location');
  await button(page, 'Not now').click();
  await expect(button(page, /^Pick a quest/)).toBeVisible();
  await inspect(page, 'onboarding-offer');
  await button(page, 'Skip').click();

  await expect(text(page, 'No activities yet')).toBeVisible();
  await expect(button(page, 'Start')).toBeVisible();
  await expect(button(page, /^Import/)).toBeVisible();
  await inspect(page, 'home-empty');
  await page.reload();
  await expect(text(page, 'No activities yet')).toBeVisible();
});

test('Check 10: a run finished offline is "Not synced" until the network returns', async ({
  page,
  context,
  server,
}) => {
  const athlete = await server.signUp('Ada');
  await installGps(page);
  await signIn(page, athlete);
  await expect(text(page, 'No activities yet')).toBeVisible();
  await context.setOffline(true);
  await recordRun(page, 2000);
  await expect(text(page, 'Not synced')).toBeVisible();
  await inspect(page, 'activity-offline');
  expect((await athlete.pull()).activities).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText('Not synced')).toHaveCount(0);
  expect((await athlete.pull()).activities).toMatchObject([
    { distanceM: expect.closeTo(2000, -1.5) },
  ]);
});

test('a new phone gets the history with its splits, and the first one exports its GPX', async ({
  page,
  browser,
  server,
}) => {
  const athlete = await server.signUp('Ada');
  await installGps(page);
  await signIn(page, athlete);
  await recordRun(page, 3000);
  await expect
    .poll(async () => (await athlete.pull()).activities.length)
    .toBe(1);
  const [{ id }] = (await athlete.pull()).activities;

  const second = await browser.newPage();
  await signIn(second, athlete);
  await expect(text(second, '3.00 km')).toBeVisible();
  await second.goto(`/app/activities/${id}`);
  await expect(text(second, 'Splits')).toBeVisible();
  await second.close();

  await page.goto('/app/settings');
  await page.route('**/sync*', () => {});
  await button(page, /Export my data/).click();
  await button(page, 'Cancel export').scrollIntoViewIfNeeded();
  await inspect(page, 'export-packing');
  await button(page, 'Cancel export').click();
  await expect(button(page, 'Cancel export')).toBeHidden();
  await page.unrouteAll();
  await page.reload();
  const download = page.waitForEvent('download');
  await button(page, /Export my data/).click();
  const files = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(files)).toEqual([
    'endurance-quest.json',
    expect.stringMatching(`^activities/.*${id}.gpx$`),
  ]);
  expect(
    JSON.parse(strFromU8(files['endurance-quest.json'])).activities[0].detail
      .kmSplits.length,
  ).toBeGreaterThanOrEqual(3);
});

test('Settings change the name, the units and the password, and delete the account', async ({
  page,
  server,
}) => {
  const athlete = await server.signUp('Ada');
  await signIn(page, athlete);
  await button(page, 'Settings').click();
  await page.getByLabel('Display name').fill('Ada Lovelace');
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect
    .poll(async () => (await athlete.pull()).profile)
    .toMatchObject({ displayName: 'Ada Lovelace', units: 'mi' });
  await inspect(page, 'settings');

  await button(page, /^Sync/).click();
  await expect(button(page, 'Sync now')).toBeVisible();
  await inspect(page, 'sync');
  await button(page, 'Back').click();

  await button(page, /Change password/).click();
  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password').fill('another long one');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await inspect(page, 'change-password-refused');
  await page.getByLabel('Current password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await expect(text(page, /Your password is changed/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /Delete account/).click();
  await expect(button(page, 'Delete everything')).toBeVisible();
  await page.waitForTimeout(400);
  await inspect(page, 'delete-account');
  await button(page, 'Delete everything').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  await expect(button(page, 'Create account')).toBeVisible();
  expect(
    (
      await server.post('/auth/email', {
        mode: 'signIn',
        email: athlete.email,
        password: 'another long one',
      })
    ).status,
  ).toBe(401);
});

test('with no mail server, the app says that reset is unavailable', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Sign in' }).click();
  await button(page, 'Forgot your password?').click();
  await expect(text(page, /Reset by email is unavailable/)).toBeVisible();
  await inspect(page, 'reset-unavailable');
});

test('a second tab explains itself, and opens once the first is closed', async ({
  page,
  context,
  server,
}) => {
  await signIn(page, await server.signUp('Ada'));
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, /open in another tab/)).toBeVisible();
  await inspect(second, 'second-tab');
  await page.close();
  await button(second, 'Try again').click();
  await expect(tab(second, 'Home')).toBeVisible();
});

test('the app opens by itself once the last page lets go of the database', async ({
  page,
  context,
  server,
}) => {
  await signIn(page, await server.signUp('Ada'));
  await page.goto('/health');
  // As the worker of a page that was reloaded in the middle of a long query does.
  await page.evaluate(async () => {
    async function holdFiles() {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      const { value: file } = await folder.values().next();
      while (
        !(globalThis.held = await file
          .createSyncAccessHandle()
          .catch(() => null))
      );
      postMessage('held');
    }
    globalThis.holder = new Worker(
      URL.createObjectURL(new Blob([`(${holdFiles})()`])),
    );
    await new Promise(resolve => (globalThis.holder.onmessage = resolve));
  });

  const second = await context.newPage();
  await second.goto('/');
  await second.waitForEvent('load');
  await page.close();
  await expect(tab(second, 'Home')).toBeVisible();
});
