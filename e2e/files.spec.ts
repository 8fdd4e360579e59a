import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@eqt/core/time';
import { join, RUN_100_KM } from '@eqt/server/testing/fixtures';
import { stravaArchive, zipOf } from '@eqt/utils/files/archive';
import { northward } from '@eqt/utils/files/course';
import { fitFile } from '@eqt/utils/files/fitFile';
import {
  button,
  expect,
  inspect,
  signIn,
  tab,
  test,
  text,
} from './support/fixtures';

function run(daysAgo, km, title, damaged = false) {
  const startMs = Math.floor((Date.now() - daysAgo * DAY_MS) / 1000) * 1000;
  const seconds = km * 400;
  const fixes = northward({ startMs, seconds, speed: 2.5, everySec: 5 });
  const file = fitFile([{ sport: 'running', segments: [fixes] }]);
  return {
    id: 20_900_000_000 + daysAgo,
    startMs,
    title,
    type: 'Run',
    elapsedSec: seconds,
    movingSec: seconds,
    distanceM: km * 1000,
    elevGainM: km * 20,
    file: {
      name: `activities/${daysAgo}.fit.gz`,
      content: damaged ? file.subarray(0, 99) : file,
    },
  };
}

async function chooseAll(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

const choose = (page, name, content) => chooseAll(page, { [name]: content });

test('an archive moves a backdated quest', async ({ page, server }) => {
  const ada = await server.signUp('Ada');
  await join(ada, RUN_100_KM, server.clock.at(-30 * DAY_MS));
  await signIn(page, ada);
  await expect(text(page, /^0\/100 km/)).toBeVisible();
  await button(page, /^Import/).click();
  await button(page, 'Choose files').scrollIntoViewIfNeeded();
  await inspect(page, 'files-empty');

  await choose(
    page,
    'export_7001.zip',
    stravaArchive(
      [
        run(60, 21, 'Before the quest'),
        run(20, 30, 'Long Sunday'),
        run(10, 12, 'Hill repeats', true),
      ],
      { language: 'de', folder: 'export_7001/' },
    ),
  );
  await button(page, /Unreadable/).click();
  await expect(text(page, 'activities/10.fit.gz')).toBeVisible();
  await inspect(page, 'files-report');

  await page.goto('/');
  await expect(text(page, /^42\/100 km/)).toBeVisible();
  await text(page, 'Long Sunday').click();
  await expect(text(page, 'Splits')).toBeVisible();
});

test('several files share a report, which leads to a race, and the export comes back without counting twice', async ({
  page,
  server,
}) => {
  await signIn(page, await server.signUp('Ada'));
  await button(page, /^Import/).click();
  const fit = (daysAgo, km) => run(daysAgo, km, '').file.content;
  await chooseAll(page, {
    'Long Sunday.fit': fit(0.4, 60),
    'old.fit': fit(2900, 21),
    'original.zip': zipOf({ '123_ACTIVITY.fit': fit(0.1, 12) }),
    'notes.gpx': 'Not a track',
  });
  await expect(text(page, 'Races within reach')).toBeVisible();
  await expect(text(page, '93.0 km')).toBeVisible();
  await expect(text(page, /^8 years, /)).toBeVisible();
  await inspect(page, 'files-payoff');
  await button(page, /^Imported/).click();
  await expect(text(page, '123_ACTIVITY.fit')).toBeVisible();
  await inspect(page, 'files-named');
  await button(page, /^Imported/).click();

  await button(page, /^Comrades/).click();
  await expect(text(page, /^Join from 1 Jan \d+$/)).toBeInViewport({
    ratio: 1,
  });
  await text(page, /^Join from 1 Jan \d+$/).click();
  await expect(page).toHaveURL(/quests\//);

  await page.goto('/');
  await tab(page, 'Profile').click();
  await page.getByRole('radio', { name: 'This year' }).click();
  await text(page, 'Moving time').scrollIntoViewIfNeeded();
  await inspect(page, 'profile-this-year');
  await page.goto('/app/settings');
  const download = page.waitForEvent('download');
  await button(page, /^Export my data/).click();
  const exported = await readFile(await (await download).path());
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/app/import');
  await choose(page, 'endurance-quest-export.zip', exported);
  await expect(button(page, /^Duplicates skipped: 3/)).toBeVisible();
  await button(page, /^4 files/).scrollIntoViewIfNeeded();
  await inspect(page, 'files-earlier');
  await button(page, /^4 files/).click();
  await expect(text(page, '93.0 km')).toBeInViewport();
  await inspect(page, 'files-payoff-dark');
});

test('an upload shows its progress, can be cancelled, and says why it failed', async ({
  page,
  context,
  server,
}) => {
  await signIn(page, await server.signUp('Ada'));
  await button(page, /^Import/).click();

  const network = await context.newCDPSession(page);
  const uploadAt = uploadThroughput =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await uploadAt(500_000);
  await choose(
    page,
    'export_7001 from the old laptop (all eight years).zip',
    new Uint8Array(30e6),
  );
  await expect(text(page, /Uploading: [1-9][\d.]* of 30 MB/)).toBeVisible();
  await button(page, 'Cancel upload').scrollIntoViewIfNeeded();
  await inspect(page, 'files-uploading');
  await button(page, 'Cancel upload').click();
  await uploadAt(-1);

  await page.route('**/imports/file', route => route.abort(), { times: 1 });
  await choose(page, 'run.fit', 'anything');
  await expect(text(page, /Can't reach the server. Check/)).toBeVisible();
  await button(page, 'Choose files').scrollIntoViewIfNeeded();
  await inspect(page, 'files-upload-failed');

  await choose(
    page,
    'export.zip',
    stravaArchive([run(1, 5, 'Run')]).subarray(0, 900),
  );
  await expect(text(page, /This zip is damaged or cut short/)).toBeVisible();
  await inspect(page, 'files-import-failed');
});

test('a file with no run or ride in it is not called a success', async ({
  page,
  server,
}) => {
  await signIn(page, await server.signUp('Ada'));
  await button(page, /^Import/).click();
  await choose(page, 'notes.txt', 'Not an activity');
  await expect(text(page, /^Nothing imported$/)).toBeVisible();
  await expect(text(page, 'Import finished')).toBeHidden();
  await inspect(page, 'files-nothing');
});
