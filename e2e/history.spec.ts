import { DAY_MS, toInstant } from '@eqt/core/time';
import { importFile } from '@eqt/utils/files/drive';
import { activitiesTable, toCsv } from '@eqt/utils/files/archive';
import {
  button,
  expect,
  inspect,
  signIn,
  test,
  text,
} from './support/fixtures';

const NAMES = ['Morning Run', 'Canal and back', 'Hill repeats', 'Long Sunday'];

/** Eight years, with an outing every five days. */
const EIGHT_YEARS = Array.from({ length: 584 }, (_, n) => {
  const isRide = n % 5 === 3;
  const distanceM = (isRide ? 40_000 : 7000) + ((n * 7919) % 26_000);
  const movingSec = Math.round(distanceM / (isRide ? 7.4 : 2.9));
  return {
    id: 20_900_000_000 + n,
    startMs: Math.floor(Date.now() / 1000) * 1000 - (1 + 5 * n) * DAY_MS,
    title:
      n === 500
        ? 'Crêtes du Jura, the whole ridge with the club'
        : isRide
          ? `Ride ${n}`
          : NAMES[n % 4],
    type: isRide ? 'Ride' : 'Run',
    elapsedSec: movingSec + 200,
    movingSec,
    distanceM,
    elevGainM: (n * 397) % 1900,
  };
});

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('eight years can be searched and jumped through, and Back keeps the place', async ({
  page,
  server,
}) => {
  const ada = await server.signUp('Ada');
  await importFile(ada, 'activities.csv', toCsv(activitiesTable(EIGHT_YEARS)));
  await signIn(page, ada);
  await button(page, 'All activities').click();
  const list = page.getByTestId('history');
  await list.getByText('Ride 3', { exact: true }).hover();
  await inspect(page, 'history-months');

  const farDown = list.getByText('Ride 88', { exact: true });
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(farDown).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [50] });
  await farDown.hover();
  const { y } = await farDown.boundingBox();
  await farDown.click();
  await expect(page).toHaveURL(/activities/);
  await page.goBack();
  await expect
    .poll(async () => Math.abs((await farDown.boundingBox())?.y - y))
    .toBeLessThan(2);

  await page.getByLabel('Search by title').fill('cretes jur');
  await expect(list.getByRole('button')).toHaveText([/Crêtes du Jura/]);
  await inspect(page, 'history-search');
  await radio(page, 'Ride').click();
  await expect(text(page, 'No activity matches')).toBeVisible();
  await inspect(page, 'history-no-match');
  await button(page, 'Show all').click();

  await page.emulateMedia({ colorScheme: 'dark' });
  const year = toInstant(Date.now() - 4 * 365 * DAY_MS).slice(0, 4);
  await button(page, 'Month').click();
  await radio(page, year).click();
  await expect(text(page, `December ${year}`).first()).toBeInViewport();
  await inspect(page, 'history-jump');
  await button(page, `March ${year}`).click();
  await expect(text(page, `March ${year}`).first()).toBeInViewport();
});
