import { path } from '../core/test/track/paths';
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
  installGps,
  runNorth,
  setDeviceClock,
  startRecording,
} from './support/gps';
import { coveredDaysAgo, joinedDaysAgo } from './support/quests';

/** Round a hill: 12 km at 4 m/s, a shuttle for 3 km at 15 m/s, and 16 km more. */
const metresAt = second =>
  4 * second + 11 * Math.min(200, Math.max(0, second - 3000));

const roundTheHill = start =>
  path(7200, second => {
    const angle = metresAt(second) / 5600;
    const radius = 5600 + 40 * Math.sin(9 * angle);
    return [
      radius * Math.sin(angle),
      radius * Math.cos(angle),
      1400 - 500 * Math.cos(angle) + 90 * Math.sin(4 * angle),
    ];
  }).map((fix, second) => ({ ...fix, t: start + second * 1000 }));

async function inspectBothThemes(page, name) {
  await inspect(page, name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await inspect(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
}

test('a shuttle is cut at Finish, before it can finish a quest, and more is cut afterwards', async ({
  page,
  server,
}) => {
  const ada = await server.signUp('Ada');
  await joinedDaysAgo(ada, 'The First Hundred', 5);
  await coveredDaysAgo(ada, 'run', 70, 3);
  const synced = async () => (await ada.get('/sync')).body;
  await installGps(page);
  await signIn(page, ada);
  await button(page, 'Start').click();
  const start = await button(page, 'Start run').boundingBox();
  await page.mouse.dblclick(start.x + start.width - 40, start.y + 20, {
    delay: 100,
  });
  await expect(button(page, 'Pause')).toBeVisible();
  await feedFixes(page, roundTheHill(await deviceNow(page)));
  await button(page, 'Hold to finish').click();
  await expect(
    text(page, 'Keeping it all finishes The First Hundred'),
  ).toBeVisible();
  await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'finish-vehicle');
  await button(page, /Cut to 28\.0\d km/).click();
  await expect
    .poll(async () => (await synced()).enrollments)
    .toMatchObject([
      { state: 'active', progress: expect.closeTo(98_000, -2.3) },
    ]);
  await inspect(page, 'cut-summary');
  await page
    .getByRole('radio', { name: '5 km' })
    .evaluate(radio => radio.scrollIntoView({ block: 'center' }));
  await inspectBothThemes(page, 'activity-long-splits');

  await button(page, /Cut a stretch/).click();
  await expect(text(page, /Cut 1: 3\.0\d km/)).toBeVisible();
  await inspectBothThemes(page, 'cut');
  await button(page, 'Cut the end').click();
  const chart = page.getByLabel(/Chart of speed/);
  await chart.scrollIntoViewIfNeeded();
  const { x, y, width } = await chart.boundingBox();
  await page.mouse.move(x + width * 0.88, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.7, y + 50, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByTestId('kept')).toHaveText(/19\.\d\d km$/);
  const [kept] = /[\d.]+(?= km$)/.exec(
    (await page.getByTestId('kept').innerText()).trim(),
  );
  await page.setViewportSize({ width: 320, height: 640 });
  await button(page, 'Undo cut 2').scrollIntoViewIfNeeded();
  await inspect(page, 'cut-small');
  await page.setViewportSize({ width: 390, height: 844 });
  await chart.scrollIntoViewIfNeeded();
  await inspect(page, 'cut-twice');
  await button(page, 'Save').click();
  await expect
    .poll(async () =>
      (
        (await synced()).activities.find(one => one.source === 'gps')
          .distanceM / 1000
      ).toFixed(2),
    )
    .toBe(kept);
});

test('a ride that was started as a run is saved as a ride, and another phone says where its points are', async ({
  page,
  server,
}) => {
  const ada = await server.signUp('Ada');
  await installGps(page);
  await signIn(page, ada);
  await startRecording(page);
  await runNorth(page, 3000, { speed: 8 });
  await setDeviceClock(page, (await deviceNow(page)) + 125_000);
  await runNorth(page, 3000, { speed: 8, fromM: 4000 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await button(page, 'Hold to finish').click();
  await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'finish-ride-dark');
  await button(page, 'Discard').click();
  await expect(button(page, 'Discard the recording')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Hold to finish').click();
  await button(page, 'It was a ride').click();
  await expect
    .poll(async () => (await ada.get('/sync')).body.activities)
    .toMatchObject([{ sport: 'ride', distanceM: expect.closeTo(7000, -1) }]);

  const [saved] = (await ada.get('/sync')).body.activities;
  const id = await coveredDaysAgo(ada, 'ride', 7, 2, {
    source: 'gps',
    polyline: saved.polyline,
    detail: { ...saved.detail, recordedOn: 'Pixel 9' },
  });
  await page.goto(`/app/activities/${id}`);
  await button(page, /Cut a stretch/).click();
  await expect(text(page, 'recorded on “Pixel 9”')).toBeVisible();
  await inspect(page, 'cut-elsewhere-dark');
});
