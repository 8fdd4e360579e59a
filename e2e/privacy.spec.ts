import { HOUR_MS } from '@eqt/core/time';
import { ok, PASSWORD } from '../server/test/support/client';
import { runAt, save } from '../server/test/support/fixtures';
import { befriend } from '../server/test/support/friends';
import { startMailbox } from '../server/test/support/mailbox';
import {
  button,
  expect,
  inspect,
  signIn,
  test,
  text,
} from './support/fixtures';

/** Which of the texts are in the site's files or its local storage. It leaves the app, which holds the files. */
async function inBrowser(page, texts) {
  await page.goto('/health');
  return page.evaluate(async texts => {
    let all = JSON.stringify(localStorage);
    const root = await navigator.storage.getDirectory();
    for await (const file of (
      await root.getDirectoryHandle('expo-sqlite')
    ).values())
      all += await (await file.getFile()).text();
    return texts.filter(text => all.includes(text));
  }, texts);
}

test('an account that is deleted elsewhere leaves this browser, and its friend’s list', async ({
  page,
  browser,
  server,
}) => {
  const [ada, bea] = [
    await server.signUp('Ada Quux'),
    await server.signUp('Bea'),
  ];
  await befriend(ada, bea);
  await save(
    ada,
    runAt(server.clock.at(-2 * HOUR_MS), { title: 'Past my door' }),
  );
  const traces = ['Ada Quux', ada.email, 'Past my door'];
  await signIn(page, ada);
  await expect(text(page, 'Past my door')).toBeVisible();
  expect(await inBrowser(page, traces)).toEqual(traces);
  await page.goto('/');
  await expect(text(page, 'Past my door')).toBeVisible();

  const friend = await browser.newPage();
  await signIn(friend, bea);
  await friend.getByRole('tab', { name: 'Profile' }).click();
  await expect(button(friend, 'Remove Ada Quux')).toBeVisible();

  await ok(ada.delete('/account'));
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  await expect(button(friend, 'Remove Ada Quux')).toBeHidden();
  await friend.close();
  await expect
    .poll(() => page.evaluate(() => localStorage['persist:root']))
    .not.toContain(ada.id);
  await inspect(page, 'account-deleted');
  expect(await inBrowser(page, traces)).toEqual([]);
});

test('an open feed drops a deleted run, and Settings erase a shared device', async ({
  page,
  server,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const [ada, bea] = [await server.signUp('Ada'), await server.signUp('Bea')];
  await befriend(ada, bea);
  const { id } = await save(bea, runAt(server.clock.at(-2 * HOUR_MS)));
  await signIn(page, ada);
  await page.goto('/app/feed');
  await expect(text(page, 'Morning run')).toBeVisible();
  await expect(text(page, /from Strava are never shown/)).toBeVisible();
  await inspect(page, 'feed-dark');
  await ok(bea.delete(`/activities/${id}`));
  await expect(text(page, 'Nothing from your friends yet')).toBeVisible({
    timeout: 30_000,
  });

  await page.goto('/app/settings');
  await button(page, /Erase my data/).scrollIntoViewIfNeeded();
  await inspect(page, 'settings-account-dark');
  await button(page, /Erase my data/).click();
  await button(page, 'Erase and sign out').click();
  await expect(text(page, /has been erased/)).toBeVisible();
  await inspect(page, 'erased-dark');
  expect(await inBrowser(page, [ada.email, ada.id])).toEqual([]);
});

const withMail = test.extend({
  async mailbox({ browser: _ }, provide) {
    const mailbox = await startMailbox();
    await provide(mailbox);
    await mailbox.close();
  },
  serverEnv: ({ mailbox }, provide) => provide({ SMTP_URL: mailbox.url }),
});

withMail(
  'a code confirms a corrected address, and one asked for before a reload resets the password',
  async ({ page, mailbox }) => {
    const email = 'ada@example.com';
    async function code(count) {
      await expect.poll(() => mailbox.mailsTo(email)).toHaveLength(count);
      return /Tracker: (\S+)/.exec(mailbox.mailsTo(email).at(-1).text)[1];
    }
    await page.goto('/');
    await page.getByLabel('Email').fill('ada@exmaple.com');
    await page.getByLabel('Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await expect(button(page, 'Send a new code')).toBeVisible();
    await inspect(page, 'onboarding-code');
    await button(page, 'Change email address').click();
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByLabel('Current password').fill(PASSWORD);
    await inspect(page, 'onboarding-address');
    await button(page, 'Save address').click();
    await page.getByRole('textbox', { name: 'Code' }).fill(await code(1));
    await button(page, 'Confirm').click();
    await expect(text(page, /^Confirmed$/)).toBeVisible();

    await button(page, 'Back to sign-in').click();
    await button(page, 'Forgot your password?').click();
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await button(page, 'Email me a code').click();
    await expect(text(page, /a mail is on its way/)).toBeVisible();
    const mailed = await code(2);
    await page.goto('/');
    await button(page, 'I have a code').click();
    await page.getByRole('textbox', { name: 'Code' }).fill(mailed);
    await page.getByLabel('New password').fill('a new long password');
    await inspect(page, 'reset-code');
    await button(page, 'Set password').click();
    await expect(page.getByLabel('Display name')).toBeVisible();
  },
);
