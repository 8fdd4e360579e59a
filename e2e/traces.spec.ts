// Needs real watch recordings, which the project does not ship: SHARED_DIR/gps/traces/run-*.json.gz.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DAY_MS, HOUR_MS } from '@eqt/core/time';
import { button, expect, inspect, signIn, tab, test } from './support/fixtures';
import {
  deviceNow,
  feedFixes,
  finishRecording,
  installGps,
  setDeviceClock,
  startRecording,
} from './support/gps';
import { joinFirstHundred } from './support/joinQuest';

const { SHARED_DIR } = process.env;

function readRuns() {
  const folder = join(SHARED_DIR, 'gps/traces');
  return readdirSync(folder)
    .filter(name => name.startsWith('run-'))
    .map(name =>
      JSON.parse(gunzipSync(readFileSync(join(folder, name))).toString()),
    );
}

/** Plays a trace as if it began now, pressing Pause and Resume where its watch did. */
async function play(page, trace) {
  const shift = (await deviceNow(page)) - trace.fixes[0][0];
  const fixes = trace.fixes.map(([t, lat, lon, altM, accuracyM]) => ({
    t: t + shift,
    lat,
    lon,
    altM,
    accuracyM,
  }));
  let resumedAt = 0;
  for (const [from, to] of trace.pauses) {
    await feedFixes(
      page,
      fixes.filter(({ t }) => t >= resumedAt && t <= from + shift),
    );
    await button(page, 'Pause').click();
    await setDeviceClock(page, (resumedAt = to + shift));
    await button(page, 'Resume').click();
  }
  await feedFixes(
    page,
    fixes.filter(({ t }) => t >= resumedAt),
  );
}

test('real runs earn the 100 km badge, which outlasts a restart of the server', async ({
  page,
  server,
  browser,
}) => {
  test.skip(!SHARED_DIR, 'SHARED_DIR is not set');
  const athlete = await server.signUp('Ada');
  const synced = async () => (await athlete.get('/sync')).body;
  await installGps(page);
  await signIn(page, athlete);
  await setDeviceClock(page, Date.now() - 10 * DAY_MS);
  await joinFirstHundred(page);

  let totalM = 0;
  for (const [index, trace] of readRuns().entries()) {
    await setDeviceClock(page, (await deviceNow(page)) + 12 * HOUR_MS);
    await startRecording(page);
    await play(page, trace);
    await inspect(page, 'record-trace');
    await finishRecording(page);
    await expect
      .poll(async () => (await synced()).activities.length)
      .toBe(index + 1);

    const { activities, badges } = await synced();
    const { distanceM } = activities.sort((a, b) =>
      b.startedAt.localeCompare(a.startedAt),
    )[0];
    console.log(
      `${trace.slug}: ${Math.round(distanceM)} m, the watch ${Math.round(trace.device.distanceM)} m`,
    );
    expect(Math.abs(distanceM / trace.device.distanceM - 1)).toBeLessThan(0.03);
    totalM += distanceM;
    expect(badges).toHaveLength(totalM >= 100_000 ? 1 : 0);
    if (badges.length) await button(page, 'Continue').click();
    await button(page, 'Back').click();
    if (badges.length) break;
  }
  await tab(page, 'Profile').click();
  await expect(button(page, 'Badge: The First Hundred')).toBeVisible();

  await server.restart();
  const secondPhone = await browser.newPage();
  await signIn(secondPhone, athlete);
  await tab(secondPhone, 'Profile').click();
  await expect(button(secondPhone, 'Badge: The First Hundred')).toBeVisible();
  await secondPhone.close();
});
