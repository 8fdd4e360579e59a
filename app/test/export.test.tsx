import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { crc32 } from 'node:zlib';
import { storeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { transact } from '~/lib/db';
import { exportAccount } from '~/lib/export';
import { storeFixes } from '~/lib/recorder/fixes';
import { signOut } from '~/lib/session/account';
import { fixAt, line, START } from './recorder/fixes';
import { choose, openApp, press, signUp } from './support/app';
import { network } from './support/network';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the export is shared as one zip, offline and with unsent work', async () => {
  await signUp();
  network.online = false;
  const id = crypto.randomUUID();
  const title = '"Hills" </name> ⛰';
  const times = {
    startedAt: '2026-05-01T06:00:00.000Z',
    endedAt: '2026-05-01T07:00:00.000Z',
    movingSec: 3600,
  };
  await commit(storeActivity, id, {
    sport: 'run',
    source: 'manual',
    title,
    distanceM: 9000,
    elevGainM: 0,
    ...times,
  });

  await openApp('Settings');
  await press(/Export my data/);
  await choose('Export the 1 activity here');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const files = unzipSync(await new File(shareAsync.mock.calls[0][0]).bytes());
  expect(JSON.parse(strFromU8(files['endurance-quest.json']))).toMatchObject({
    formatVersion: 1,
    profile: { displayName: 'Ada' },
    activities: [{ id, title, distanceM: 9000 }],
  });
});

test('an activity whose points are not on this phone is shared as its route, with no times', async () => {
  await signUp();
  const id = crypto.randomUUID();
  await commit(storeActivity, id, {
    sport: 'ride',
    source: 'gps',
    title: 'From the other phone',
    startedAt: '2026-05-01T06:00:00.000Z',
    endedAt: '2026-05-01T07:00:00.000Z',
    movingSec: 3600,
    distanceM: 20_000,
    elevGainM: 0,
    polyline: '_p~iF~ps|U_ulLnnqC',
  });
  shareAsync.mockClear();

  await openApp('Activity', { id });
  await press(/Export as GPX/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(shareAsync.mock.calls[0][0]);
  expect(await file.text()).toContain(
    '<trkpt lat="38.5" lon="-120.2"></trkpt>\n<trkpt lat="40.7" lon="-120.95"></trkpt>',
  );
  expect(screen.queryByText('Share recording log')).toBeNull();

  await act(signOut);
  expect(file.exists).toBe(false);
});

/** Two stretches, the first of more than a page, with jumps at the page's end. */
async function recordLongRun(accountId) {
  const id = crypto.randomUUID();
  const fixes = line({ seconds: 4999 });
  for (const second of [1998, 1999, 2000]) fixes[second] = fixAt(second, 0);
  const pauses = [{ from: START + 4_000_500, to: START + 4_100_500 }];
  await transact(async sql => {
    const { lastInsertRowId: key } = await sql.runAsync(
      `INSERT INTO recordings (id, account_id, sport, started_at, ended_at, pauses) VALUES (?, ?, 'run', ?, ?, ?)`,
      ...[id, accountId, START, fixes.at(-1).t, JSON.stringify(pauses)],
    );
    await storeFixes(sql, key, fixes);
  });
  await commit(storeActivity, id, {
    ...{ sport: 'run', source: 'gps', title: 'Långpass', elevGainM: 0 },
    startedAt: new Date(START).toISOString(),
    endedAt: new Date(fixes.at(-1).t).toISOString(),
    movingSec: 4900,
    distanceM: 12_250,
  });
}

test('a long recording is packed in slices, into one whole GPX with the right checksum', async () => {
  const { profile } = await signUp();
  await recordLongRun(profile.id);
  const progress = [];
  await exportAccount(profile.id, {
    signal: new AbortController().signal,
    onProgress: done => progress.push(done),
  });
  expect(progress.length).toBeGreaterThan(4);
  expect(progress).toEqual([...progress].sort());
  expect(progress.at(-1)).toBe(1);

  const zip = Buffer.from(await new File(shareAsync.mock.lastCall[0]).bytes());
  const [, gpx] = Object.values(unzipSync(zip));
  const segments = strFromU8(gpx).match(/<trkseg>.*?<\/trkseg>/gs);
  expect(segments.map(text => text.match(/<trkpt/g).length)).toEqual([
    3998, 899,
  ]);
  const lastListing = zip.lastIndexOf('PK\x01\x02');
  expect(zip.readUInt32LE(lastListing + 16)).toBe(crc32(gpx));
});

test('an export that is cancelled half way shares nothing, and leaves no file', async () => {
  const { profile } = await signUp();
  await recordLongRun(profile.id);
  shareAsync.mockClear();
  const running = new AbortController();
  await exportAccount(profile.id, {
    signal: running.signal,
    onProgress: done => done > 0.3 && running.abort(),
  });
  expect(shareAsync).not.toHaveBeenCalled();
  expect(
    new File(Paths.cache, 'exports', 'endurance-quest-export.zip').exists,
  ).toBe(false);
});
