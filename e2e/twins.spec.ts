import { A, along } from '../core/test/duplicates/routes';
import { join, RUN_100_KM, runAt, save } from '../server/test/support/fixtures';
import {
  button,
  expect,
  inspect,
  signIn,
  test,
  text,
} from './support/fixtures';

const HOUR = 3_600_000;

test('H14: a double tap on the likely answer gives 40 km, and the buttons stay where they are', async ({
  page,
  server,
  clock,
}) => {
  const ada = await server.signUp('Ada');
  const start = clock.now() - 30 * HOUR;
  const way = km => A(km / 4).map(offset => offset * 4);
  await join(ada, RUN_100_KM, clock.at(-100 * HOUR));
  await save(
    ada,
    runAt(start, {
      minutes: 121,
      distanceM: 21_000,
      polyline: along(way, 0, 21),
    }),
  );
  await save(
    ada,
    runAt(start, {
      source: 'strava',
      title: 'Club hills with Sam',
      minutes: 240,
      distanceM: 40_000,
      polyline: along(way, 0, 40),
    }),
  );
  await signIn(page, ada);
  const likely = button(page, "Count Strava's 40.0 km");
  await likely.scrollIntoViewIfNeeded();
  await inspect(page, 'home-question');
  const place = await likely.boundingBox();

  await likely.dblclick();
  await expect(text(page, /You chose which of these counts/)).toBeVisible();
  expect(await likely.boundingBox()).toEqual(place);
  await expect
    .poll(async () => (await ada.pull()).enrollments[0].progress)
    .toBe(40_000);
  await button(page, 'Done').click();
  await button(page, /Club hills with Sam.*Recorded twice/).click();
  await button(page, 'Undo my choice').scrollIntoViewIfNeeded();
  await inspect(page, 'activity-pair');
});

test('a hand entry that the phone saw part of is asked about, and one tap counts it once', async ({
  page,
  server,
  clock,
}) => {
  const ada = await server.signUp('Ada');
  await join(ada, RUN_100_KM, clock.at(-100 * HOUR));
  await save(
    ada,
    runAt(clock.at(-12 * HOUR), { distanceM: 6000, minutes: 30 }),
  );
  await save(
    ada,
    runAt(clock.at(-7 * HOUR), { distanceM: 12_000, source: 'manual' }),
  );
  await signIn(page, ada);
  await expect(text(page, /one may repeat the other/)).toBeVisible();
  await inspect(page, 'home-question-part');
  await button(page, /^Count the typed/).click();
  await expect
    .poll(async () => (await ada.pull()).enrollments[0].progress)
    .toBe(12_000);
});
