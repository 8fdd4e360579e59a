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

const shown = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true });

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const pin = (page, kind) => centreOf(shown(page, `map-pin-${kind}`));
const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

async function openBuilder(page, server) {
  const athlete = await server.signUp('Ada');
  await installGps(page);
  await signIn(page, athlete);
  await tab(page, 'Quests').click();
  await page.getByRole('radio', { name: 'Expeditions' }).click();
  await button(page, /expedition/).click();
  return athlete;
}

async function addPlace(page, typed, name) {
  await page.getByPlaceholder('A town').fill(typed);
  await button(page, name).first().click();
}

test('Check 6: after a 5 km run, the marker sits 5 km along a 50 km expedition', async ({
  page,
  server,
}) => {
  const ada = await openBuilder(page, server);
  await expect(shown(page, 'map-coast')).toBeVisible();
  await inspect(page, 'builder-empty');
  await page.getByLabel('Start from').fill('troms');
  await expect(text(page, 'GeoNames')).toBeVisible();
  await inspect(page, 'builder-search');
  await button(page, /Tromsø/).click();

  // The map opens 80 km wide, on 390 pixels.
  const start = await pin(page, 'start');
  await page.mouse.click(start.x - 100, start.y - 100);
  await button(page, 'Undo').click();
  await page.mouse.click(start.x, start.y + (50 * 390) / 80 - 2);
  await expect(text(page, /^(49\.[89]|50\.[012]) km$/)).toBeVisible();
  await expect(shown(page, 'map-coast')).toBeVisible();
  await inspect(page, 'builder-route');
  await button(page, 'Continue').click();
  await page.getByLabel('Name').fill('South from Tromsø');
  await inspect(page, 'builder-name');
  await button(page, 'Save expedition').click();
  await expect(page).toHaveURL(/quests\/./);
  const detail = page.url();

  await page.goto('/');
  await recordRun(page, 5000);
  await expect
    .poll(async () => (await ada.pull()).enrollments[0]?.progress)
    .toBeCloseTo(5000, -1.5);
  await page.goto(detail);
  await expect(text(page, '10%')).toBeVisible();
  const [from, marker, to] = await Promise.all(
    ['start', 'position', 'finish'].map(kind => pin(page, kind)),
  );
  expect(apart(from, marker) / apart(from, to)).toBeCloseTo(0.1, 2);
  await inspect(page, 'expedition');
});

test('the plain map pans, pinches and zooms without adding a waypoint', async ({
  page,
  server,
  context,
}) => {
  await openBuilder(page, server);
  await addPlace(page, 'cape town', /^Cape Town/);
  await addPlace(page, 'hermanus', /^Hermanus/);
  const span = async () =>
    apart(await pin(page, 'start'), await pin(page, 'finish'));
  const fitted = await span();
  await button(page, 'Zoom out').click();
  await expect.poll(span).toBeCloseTo(fitted / 2, 0);

  const before = await pin(page, 'start');
  await page.mouse.move(150, 500);
  await page.mouse.down();
  await page.mouse.move(150, 400, { steps: 20 });
  await page.mouse.up();
  expect(before.y - (await pin(page, 'start')).y).toBeGreaterThan(80);

  const touch = await context.newCDPSession(page);
  const fingers = reach =>
    [-reach, reach].map((dx, id) => ({ id, x: 195 + dx, y: 400 }));
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: fingers(60),
  });
  for (let reach = 63; reach <= 120; reach += 3) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: fingers(reach),
    });
  }
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect.poll(span).toBeGreaterThan(0.7 * fitted);
  await expect(text(page, '2 waypoints')).toBeVisible();
});

test('an expedition over the date line is saved offline', async ({
  page,
  server,
  context,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const ada = await openBuilder(page, server);
  await addPlace(page, 'auckland', /^Auckland/);
  await addPlace(page, 'apia', /^Apia.*Samoa/);
  await expect(text(page, /^2,88\d\.\d km$/)).toBeVisible();
  expect((await pin(page, 'finish')).x).toBeGreaterThan(
    (await pin(page, 'start')).x,
  );
  await expect(shown(page, 'map-coast')).toBeVisible();
  await inspect(page, 'builder-date-line-dark');

  await context.setOffline(true);
  await page.getByLabel('Add a place').fill('suva');
  await expect(button(page, 'Try again')).toBeVisible();
  await inspect(page, 'builder-offline-dark');
  await button(page, 'Back to the map').click();
  await button(page, 'Continue').click();
  await button(page, 'Save expedition').click();
  await expect(text(page, 'Not synced')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(async () => (await ada.pull()).quests)
    .toMatchObject([{ title: 'Auckland to Apia' }]);
  await inspect(page, 'expedition-ends-dark');
});

test('searched places become checkpoints, and the expedition is renamed and removed', async ({
  page,
  server,
}) => {
  const ada = await openBuilder(page, server);
  await addPlace(page, 'UTMB', /^Chamonix/);
  await addPlace(page, 'Martigny Switzerland', /^Martigny/);
  await page.getByLabel('Add a place').fill('Genf');
  await expect(button(page, /^Gen.*Switzerland/).first()).toBeVisible();
  await inspect(page, 'builder-local-name');
  await button(page, /^Gen.*Switzerland/)
    .first()
    .click();
  await button(page, 'Continue').click();
  await button(page, 'Back').click();
  await expect(text(page, '3 waypoints')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Save expedition').click();
  await expect(text(page, /to Martigny/)).toBeVisible();
  await inspect(page, 'expedition-places');

  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Down to the lake');
  await inspect(page, 'expedition-rename');
  await button(page, 'Save title').click();
  await button(page, 'Remove').scrollIntoViewIfNeeded();
  await inspect(page, 'expedition-actions');
  await button(page, 'Remove').click();
  await button(page, 'Remove quest').click();
  await expect(text(page, 'No expeditions yet')).toBeVisible();
  await expect
    .poll(async () => (await ada.pull()).quests)
    .toMatchObject([{ title: 'Down to the lake', removed: true }]);
});
