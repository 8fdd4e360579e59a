import { HOUR_MS, MINUTE_MS } from '@eqt/core/time';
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
  deviceNow,
  finishRecording,
  installGps,
  runNorth,
  setDeviceClock,
} from './support/gps';

async function choose(page, server, title) {
  const athlete = await server.signUp('Ada');
  await installGps(page);
  await signIn(page, athlete);
  await tab(page, 'Quests').click();
  await button(page, /hallenges/).click();
  await expect(text(page, 'The clock never stops')).toBeVisible();
  await inspect(page, 'challenges');
  await button(page, title).click();
  return athlete;
}

/**
 * Time passes for both. A sync between the two jumps would measure a false offset, so the phone is
 * offline. It jumps first, which a sync that is already under way takes for a slow reply.
 */
async function wait(page, clock, ms, phoneMeanwhile?) {
  await page.context().setOffline(true);
  if (phoneMeanwhile) await phoneMeanwhile();
  else await setDeviceClock(page, (await deviceNow(page)) + ms);
  clock.advance(ms);
  await page.context().setOffline(false);
}

const attemptOf = async athlete => (await athlete.pull()).attempts[0];

test('Checks 7 and 8: a loop passes window 1, and window 2 expires with none', async ({
  page,
  server,
  clock,
}) => {
  const ada = await choose(page, server, /One loop every hour/);
  await inspect(page, 'challenge-confirmation');
  await button(page, 'Start challenge').click();
  await expect.poll(() => attemptOf(ada)).toMatchObject({ state: 'live' });

  await wait(page, clock, 48 * MINUTE_MS);
  await button(page, 'Mark loop').click();
  await expect(text(page, 'Window 1 passed')).toBeVisible();
  await expect(text(page, 'until window 2 opens')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^1[01]:/);
  await expect(button(page, 'Mark loop')).toBeDisabled();
  await expect.poll(() => attemptOf(ada)).toMatchObject({ windowsDone: 1 });
  await inspect(page, 'challenge-passed');

  await wait(page, clock, 20 * MINUTE_MS);
  await expect(text(page, /^Window 2$/)).toBeVisible();
  await page.goto('/');
  await expect(text(page, 'Window 2: mark your loop')).toBeVisible();
  await inspect(page, 'challenge-on-home');
  await button(page, /Window 2/).click();

  // Only the server's clock moves, and it decides.
  clock.advance(HOUR_MS);
  await page.reload();
  await expect(text(page, 'That is your best so far.')).toBeVisible();
  await expect(text(page, '1 loop')).toBeVisible();
  await expect(button(page, 'Record')).toBeDisabled();
  expect(await ada.pull()).toMatchObject({
    attempts: [{ state: 'failed' }],
    badges: [],
  });
  await inspect(page, 'challenge-failed');

  await page.goto('/app/profile');
  await expect(text(page, /1 loop · Ended/)).toBeVisible();
});

test('a recorded run passes a distance window', async ({
  page,
  server,
  clock,
}) => {
  const ada = await choose(page, server, /4 miles every 4 hours/);
  await button(page, 'Start challenge').click();
  await expect.poll(() => attemptOf(ada)).toMatchObject({ state: 'live' });
  await button(page, 'Record').click();
  await button(page, 'Start run').click();
  await expect(button(page, 'Pause')).toBeVisible();

  await wait(page, clock, 1000 * 1000, () => runNorth(page, 4000));
  await expect(
    text(page, /Window 1: (3\.99|4\.00) km of 6\.44 km/),
  ).toBeVisible();
  await inspect(page, 'challenge-on-record');
  await wait(page, clock, 625 * 1000, () =>
    runNorth(page, 2500, { fromM: 4000 }),
  );
  await expect(text(page, 'Window 1 passed. Next in')).toBeVisible();
  await expect.poll(() => attemptOf(ada)).toMatchObject({ windowsDone: 1 });

  await finishRecording(page);
  await expect(text(page, /^Window 1 passed$/)).toBeVisible();
  await inspect(page, 'challenge-summary');
  await button(page, 'Back').click();
  await expect(text(page, 'Done in this window')).toBeVisible();
  await inspect(page, 'challenge-distance');
});

test('the schedule follows the local clock through a daylight-saving night', async ({
  page,
  server,
  clock,
}) => {
  clock.set('2027-03-27T21:20:00Z');
  await choose(page, server, /4 miles every 4 hours/);
  await page.getByRole('radio', { name: 'At 23:00' }).click();
  await expect(text(page, 'Sat 23:00 – 04:00')).toBeVisible();
  await page.getByRole('radio', { name: 'Later' }).click();
  await expect(text(page, 'Sun 04:00 – 08:00')).toBeVisible();
  await inspect(page, 'challenge-later');

  await button(page, 'Start challenge').click();
  await expect(text(page, 'until window 1 opens')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await inspect(page, 'challenge-scheduled-dark');
  await page.goto('/app/challenges');
  await button(page, /6 loops in 6 hours/).click();
  await expect(text(page, 'One challenge at a time')).toBeVisible();
  await expect(button(page, 'Start challenge')).toBeDisabled();
});

test('the sixth loop finishes the challenge with a badge, on a small phone', async ({
  page,
  server,
  clock,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const ada = await choose(page, server, /6 loops in 6 hours/);
  await inspect(page, 'challenge-confirmation-small');
  await button(page, 'Start challenge').click();
  for (let index = 1; index <= 6; index++) {
    await expect(text(page, `Window ${index} of 6`)).toBeVisible();
    if (index === 3) await inspect(page, 'challenge-small');
    await button(page, 'Mark loop').click();
    await expect
      .poll(() => attemptOf(ada))
      .toMatchObject({ windowsDone: index });
    if (index < 6) await wait(page, clock, HOUR_MS);
  }
  await button(page, 'Continue').click();
  await expect(text(page, '6 of 6 loops')).toBeVisible();
  await inspect(page, 'challenge-finished-small');
  await button(page, 'See the badge').click();
  await expect(page).toHaveURL(/badges/);
  expect((await ada.pull()).badges).toMatchObject([
    { title: '6 loops in 6 hours' },
  ]);
});
