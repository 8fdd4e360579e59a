import { HOUR_MS } from '@eqt/core/time';
import type { Page } from '@playwright/test';
import { join, RUN_100_KM, runAt, save } from '../server/test/support/fixtures';
import { ask, befriend } from '../server/test/support/friends';
import { WHOLE_BROWSER } from './support/chromium.mjs';
import {
  test as base,
  button,
  expect,
  inspect,
  signIn,
  tab,
  text,
} from './support/fixtures';
import { installGps, recordRun } from './support/gps';

const test = base.extend<{ otherPage: Page }>({
  async otherPage({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});
test.use({ launchOptions: WHOLE_BROWSER, permissions: ['notifications'] });

const banner = (page: Page) =>
  page.getByRole('alert', { name: 'Notification' });
const toggle = (page: Page, name: string) => page.getByRole('switch', { name });

async function turnOn(page: Page, athlete, name: 'Friends' | 'Milestones') {
  await button(page, 'Settings').click();
  await toggle(page, name).click();
  await expect
    .poll(
      async () => (await athlete.pull()).notificationPrefs[name.toLowerCase()],
    )
    .toBe(true);
}

async function finishQuest(athlete, clock, hoursAgo = 13) {
  await join(athlete, RUN_100_KM, clock.at(-hoursAgo * HOUR_MS));
  await save(
    athlete,
    runAt(clock.at(-hoursAgo * HOUR_MS), { distanceM: 100_000, minutes: 720 }),
  );
}

test('Check 11: A finishes a quest, and B gets the notification and sees the entry', async ({
  page: b,
  otherPage: a,
  server,
  clock,
}) => {
  const ann = await server.signUp('Ann Ødegård');
  const bea = await server.signUp('Bea');
  await join(ann, RUN_100_KM, clock.at(-100 * HOUR_MS));
  await save(
    ann,
    runAt(clock.at(-72 * HOUR_MS), {
      title: 'Round the lake',
      distanceM: 99_500,
      minutes: 720,
      elevGainM: 2400,
    }),
  );
  await installGps(a);
  await Promise.all([signIn(a, ann), signIn(b, bea)]);

  await tab(b, 'Profile').click();
  await button(b, 'Add friend').click();
  await inspect(b, 'add-friend-empty');
  await b.getByLabel('Display name').fill('odeg');
  await button(b, 'Add Ann Ødegård').click();
  await expect(text(b, 'Request sent')).toBeVisible();
  await inspect(b, 'add-friend');

  await tab(a, 'Profile').click();
  await expect(button(a, 'Accept Bea')).toBeInViewport();
  await inspect(a, 'friend-request');
  await button(a, 'Accept Bea').click();
  await expect(button(b, 'Remove Ann Ødegård').last()).toBeVisible();

  await button(b, 'Back').click();
  await turnOn(b, bea, 'Friends');
  await tab(a, 'Home').click();
  await recordRun(a, 600);

  // Pointing at the banner keeps it open.
  await banner(b).hover();
  await expect(banner(b)).toContainText('Ann Ødegård earned a badge');
  await expect(banner(b)).toContainText(RUN_100_KM.title);
  await inspect(b, 'notification');
  const title = await b.getByRole('heading').first().boundingBox();
  expect((await banner(b).boundingBox()).y).toBeGreaterThan(
    title.y + title.height,
  );
  await banner(b)
    .getByRole('button', { name: /earned a badge/ })
    .click();
  await expect(b).toHaveURL(/feed/);
  await expect(banner(b)).toBeHidden();
  await expect(text(b, 'Ann Ødegård earned a badge')).toBeVisible();
  await expect(text(b, '99.50 km')).toBeVisible();
  await inspect(b, 'feed');
});

// The outbox keeps its order, so if B's own milestone is the first banner, nothing came before it.
for (const [reason, accepted, friendsOn] of [
  ['the toggle is off', true, false],
  ['the request is pending', false, true],
] as const) {
  test(`Check 11: B hears nothing while ${reason}`, async ({
    page,
    server,
    clock,
  }) => {
    const ann = await server.signUp('Ann');
    const bea = await server.signUp('Bea');
    await (accepted ? befriend : ask)(ann, bea);
    await bea.patch('/notification-prefs', { friends: friendsOn });
    await signIn(page, bea);
    await turnOn(page, bea, 'Milestones');

    await finishQuest(ann, clock);
    await join(bea, RUN_100_KM, clock.at(-9 * HOUR_MS));
    await save(
      bea,
      runAt(clock.at(-8 * HOUR_MS), { distanceM: 50_000, minutes: 360 }),
    );
    await expect(banner(page)).toBeVisible();
    expect(await banner(page).textContent()).toContain('You reached');

    await page.goto('/app/feed');
    await expect(
      text(page, accepted ? 'Ann earned a badge' : 'No friends yet'),
    ).toBeVisible();
    await expect(banner(page)).toBeHidden();
    if (!accepted) await inspect(page, 'feed-empty');
  });
}

test('a page out of view raises a system notification, which opens its screen', async ({
  page,
  server,
  clock,
}) => {
  const ann = await server.signUp('Ann');
  const bea = await server.signUp('Bea');
  await befriend(ann, bea);
  await signIn(page, bea);
  await turnOn(page, bea, 'Friends');
  await page.evaluate(`
    Object.defineProperty(document, 'hidden', { value: true });
    window.raised = [];
    window.Notification = class extends Notification {
      constructor(...args) { super(...args); raised.push(this); }
    }`);
  await finishQuest(ann, clock);
  await expect
    .poll(() => page.evaluate('raised.map(each => each.title)'))
    .toEqual(['Ann earned a badge']);
  await page.evaluate('raised[0].dispatchEvent(new Event("click"))');
  await expect(page).toHaveURL(/feed/);
});

test('a long feed loads as it scrolls, and says so when it cannot', async ({
  page,
  server,
  clock,
}) => {
  const ann = await server.signUp('Annabelle Featherstonehaugh-Wu');
  const bea = await server.signUp('Bea');
  await befriend(ann, bea);
  for (let run = 1; run <= 40; run++)
    await save(
      ann,
      runAt(clock.at(-run * 9 * HOUR_MS), { title: `Run number ${run}` }),
    );
  await signIn(page, bea);
  await tab(page, 'Profile').click();
  // The feed reloads by itself when the friends arrive, so they come first.
  await expect(text(page, 'Annabelle')).toBeVisible();
  await page.route('**/feed*', route => route.abort());
  await button(page, 'Friend feed').click();
  await expect(text(page, "Can't reach the server")).toBeVisible();
  await inspect(page, 'feed-failing');

  await page.unroute('**/feed*');
  await button(page, 'Try again').click();
  await text(page, 'Run number 1').hover();
  await inspect(page, 'feed-long');
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(text(page, 'Run number 40')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test.describe('with permission refused', () => {
  test.use({ permissions: [] });

  test('the toggles are disabled, with a hint', async ({ page, server }) => {
    await signIn(page, await server.signUp('Bea'));
    await button(page, 'Settings').click();
    await expect(text(page, 'Notifications are blocked')).toBeVisible();
    await expect(toggle(page, 'Friends')).toBeDisabled();
    await toggle(page, 'Challenge windows').scrollIntoViewIfNeeded();
    await inspect(page, 'notifications-refused');
  });
});
