import { chromium } from '@playwright/test';
import { WHOLE_BROWSER } from './support/chromium.mjs';
import {
  button,
  expect,
  inspect,
  signIn,
  test,
  text,
} from './support/fixtures';
import {
  deviceNow,
  feedFixes,
  finishRecording,
  installGps,
  recordRun,
  runNorth,
  setDeviceClock,
  startRecording,
} from './support/gps';
import { joinFirstHundred } from './support/joinQuest';

const distance = (page, figure) =>
  page.getByRole('group', { name: `Distance: ${figure}` });

test('Check 4: a recorded 10 km run moves the 100 km quest to 10%', async ({
  page,
  server,
}) => {
  const athlete = await server.signUp('Ada');
  await installGps(page);
  await signIn(page, athlete);
  await joinFirstHundred(page);
  await recordRun(page, 10_000);

  await button(page, 'Back').click();
  await expect(button(page, /The First Hundred 10\/100 km 10%/)).toBeVisible();
  await expect
    .poll(
      async () => (await athlete.get('/sync')).body.enrollments[0]?.progress,
    )
    .toBeCloseTo(10_000, -1);
});

test('Record shows each state of a run, and a tap on Finish asks first', async ({
  page,
  server,
}) => {
  await installGps(page);
  await signIn(page, await server.signUp('Ada'));
  await joinFirstHundred(page);
  await button(page, 'Start').click();
  await expect(text(page, 'Looking for GPS')).toBeVisible();
  await expect(
    text(page, /can't record while the screen is locked/),
  ).toBeVisible();
  await inspect(page, 'record-searching');
  await feedFixes(page, [
    { t: await deviceNow(page), lat: 46, lon: 7, altM: 500, accuracyM: 5 },
  ]);
  await expect(text(page, 'GPS ready')).toBeVisible();
  await inspect(page, 'record-ready');

  await button(page, 'Start run').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await runNorth(page, 1000);
  await expect(distance(page, '1.00 km')).toBeVisible();
  await inspect(page, 'record-running');

  await setDeviceClock(page, (await deviceNow(page)) + 1_200_000);
  await runNorth(page, 1000, { fromM: 4000 });
  await expect(text(page, /km was bridged/)).toBeVisible();
  await button(page, 'Pause').click();
  await runNorth(page, 500, { fromM: 5000 });
  await expect(distance(page, '5.00 km')).toBeVisible();
  await inspect(page, 'record-paused');

  await button(page, 'Back').click();
  await inspect(page, 'home-recording');
  await button(page, 'Paused: 5.00 km').click();
  await button(page, 'Hold to finish').press('Enter');
  await text(page, 'Finish and save').click();
  await expect(page).toHaveURL(/activities/);
});

test("the browser's own location is explained while refused, and recorded once allowed", async ({
  page,
  context,
  server,
}) => {
  await signIn(page, await server.signUp('Ada'));
  await context.grantPermissions([]);
  await button(page, 'Start').click();
  await expect(text(page, 'Location is not allowed')).toBeVisible();
  await expect(button(page, 'Start run')).toBeDisabled();
  await inspect(page, 'record-refused');

  await context.setGeolocation({ latitude: 46, longitude: 7, accuracy: 5 });
  await context.grantPermissions(['geolocation']);
  await expect(text(page, 'GPS ready')).toBeVisible();
  await button(page, 'Start run').click();
  // These fixes carry real times, so the runner has to move at a real speed.
  const startedAt = Date.now();
  await expect(async () => {
    await context.setGeolocation({
      latitude: 46 + (Date.now() - startedAt) * 4e-8,
      longitude: 7,
      accuracy: 5,
    });
    expect(
      await page.getByRole('group', { name: /Distance: 0.0[2-9]/ }).count(),
    ).toBe(1);
  }).toPass({ intervals: [1000], timeout: 60_000 });
});

test('Check 3: a killed browser reopens on the paused recording, with its points', async ({
  server,
  viewport,
}, testInfo) => {
  const athlete = await server.signUp('Ada');
  async function launch() {
    const context = await chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      { ...WHOLE_BROWSER, viewport, baseURL: server.url },
    );
    await installGps(context);
    return { context, page: context.pages()[0] };
  }

  // Chromium writes the session to disk lazily, so it is given a clean exit first.
  let { context, page } = await launch();
  await signIn(page, athlete);
  await context.close();

  ({ context, page } = await launch());
  await page.goto('/');
  await setDeviceClock(page, Date.now() - 3_600_000);
  await startRecording(page);
  await runNorth(page, 1800, { speed: 3 });
  const debug = await context.browser().newBrowserCDPSession();
  const { processInfo } = await debug.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  // Playwright starts the browser as the leader of a process group of its own.
  process.kill(
    -processInfo.find(({ type }) => type === 'browser').id,
    'SIGKILL',
  );
  await closed;

  ({ context, page } = await launch());
  await page.goto('/');
  await expect(text(page, 'Recording recovered')).toBeVisible();
  await expect(distance(page, '1.80 km')).toBeVisible();
  await inspect(page, 'record-recovered');
  await button(page, 'Resume').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await runNorth(page, 1200, { fromM: 1800 });
  await finishRecording(page);
  await expect
    .poll(
      async () => (await athlete.get('/sync')).body.activities[0]?.distanceM,
    )
    .toBeCloseTo(3000, -1);
  await context.close();
});
