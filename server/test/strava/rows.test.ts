import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { join, RUN_100_KM } from '../support/fixtures';
import { DAY, useStrava } from './support';

const world = useStrava();
const { clock, athlete, hoursAgo } = world;

const iso = ms => new Date(ms).toISOString();

test("an import keeps Strava's figures, and the report names the quest that moved", async () => {
  const ann = await athlete();
  const { id } = await join(ann, RUN_100_KM, clock.at(-10 * DAY));
  const stravaId = ann.onStrava.upload({
    start: hoursAgo(5),
    distance: 10_012.4,
    moving_time: 3300,
    polyline: '_ibE_ibEo}@??o}@',
  });
  expect((await ann.runImport()).quests).toMatchObject([
    { id, before: 0, after: 10_012.4 },
  ]);
  expect(await ann.stored()).toMatchObject([
    {
      source: 'strava',
      origin: 'api',
      externalId: String(stravaId),
      startedAt: iso(hoursAgo(5)),
      endedAt: iso(hoursAgo(4)),
      movingSec: 3300,
      elevGainM: 85,
      polyline: '_ibE_ibEo}@??o}@',
      deviceName: 'Garmin Forerunner 255',
    },
  ]);
  expect((await ann.stravaLink()).lastImportAt).toBe(clock.at());
});

test('S5, S19: only the whole id tells activities apart', async () => {
  const ann = await athlete();
  const rows = [
    { id: 20_900_000_001, external_id: 'ride.fit' },
    { id: 25_194_967_297, external_id: 'ride.fit' },
    { external_id: null },
    { manual: true },
  ];
  rows.forEach((fields, n) =>
    ann.onStrava.upload({ start: hoursAgo(5 + 2 * n), ...fields }),
  );
  expect((await ann.runImport()).imported).toBe(4);
});

test('S11: a run with no route, or a damaged one, counts', async () => {
  const ann = await athlete();
  [
    { polyline: '' },
    { polyline: null },
    { map: undefined },
    { map: null },
    { polyline: 'no route' },
  ].forEach((fields, n) =>
    ann.onStrava.upload({
      start: hoursAgo(5 + 2 * n),
      distance: 8000,
      trainer: true,
      ...fields,
    }),
  );
  await ann.runImport();
  expect(await ann.counting()).toMatchObject(
    Array(5).fill({ distanceM: 8000, polyline: null }),
  );
});

test('S12: a row with no start and an unknown sport stop nothing, and each has its reason', async () => {
  const ann = await athlete();
  ann.uploadMany(3);
  ann.onStrava.upload({ start: hoursAgo(20), start_date: undefined });
  ann.onStrava.upload({ start: hoursAgo(30), sport_type: 'Hoverboard' });
  const report = await ann.runImport();
  expect(report).toMatchObject({
    state: 'done',
    imported: 3,
    unreadable: 1,
    unsupported: 1,
  });
  expect((await ann.rows(report.id, 'unreadable'))[0].reason).toContain(
    'no start time',
  );
  expect((await ann.rows(report.id, 'unsupported'))[0].reason).toContain(
    'Hoverboard',
  );
});

test('odd values cost their own row at most', async () => {
  const ann = await athlete();
  const readable = [
    { name: 'a\0b\ud800' },
    { name: 'x'.repeat(999) },
    { name: null },
    { distance: 0 },
    { total_elevation_gain: null },
    { moving_time: 3700 },
  ];
  const broken = [
    { distance: -1 },
    { distance: 'far' },
    { distance: 1e12 },
    { elapsed_time: 1e18 },
    { start_date: 'noon' },
    { sport_type: null, type: null },
  ];
  [...readable, ...broken].forEach((fields, n) =>
    ann.onStrava.upload({ start: hoursAgo(5 + 2 * n), ...fields }),
  );
  expect(await ann.runImport()).toMatchObject({
    state: 'done',
    imported: 6,
    unreadable: 6,
  });
});

test("the specification's short example is enough", async () => {
  const ann = await athlete();
  const start = Date.parse('2024-05-01T06:00:00Z');
  const row = {
    id: 123,
    sport_type: 'Run',
    start_date: '2024-05-01T06:00:00Z',
    distance: 10000.0,
    total_elevation_gain: 85.0,
    map: { summary_polyline: '...' },
  };
  ann.onStrava.activities.set(123, { start, row });
  await ann.runImport({ from: '2024-05-01T00:00:00Z' });
  expect(await ann.counting()).toMatchObject([
    { externalId: '123', distanceM: 10_000, elevGainM: 85 },
  ]);
});

test('walks count as runs only behind the switch, which stays as it was set', async () => {
  const ann = await athlete();
  ann.onStrava.upload({ start: hoursAgo(5), sport_type: 'Hike' });
  ann.onStrava.upload({ start: hoursAgo(9), sport_type: 'EBikeRide' });
  expect(await ann.runImport()).toMatchObject({
    imported: 0,
    unsupported: 2,
    walks: 1,
  });
  expect(await ann.runImport({ includeWalks: true })).toMatchObject({
    imported: 1,
    unsupported: 1,
    walks: 0,
  });
  await ann.runImport();
  expect(await ann.counting()).toMatchObject([{ sport: 'run' }]);
});

test('S18: the range is two instants, the first included and the last not', async () => {
  const ann = await athlete();
  const starts = [
    '04-30T11:59:59',
    '04-30T12:00:00',
    '04-30T19:00:00',
    '05-31T11:30:00',
    '05-31T12:00:00',
    '05-31T12:30:00',
  ];
  starts.forEach(time =>
    ann.onStrava.upload({
      start: Date.parse(`2026-${time}Z`),
      name: time,
      elapsed_time: 1,
    }),
  );
  await ann.runImport({
    from: '2026-05-01T00:00:00+12:00',
    to: '2026-06-01T00:00:00+12:00',
  });
  expect((await ann.stored()).map(row => row.title).sort()).toEqual(
    starts.slice(1, 4),
  );
});

test('a range in the future is empty, and a backwards one is refused', async () => {
  const ann = await athlete();
  ann.uploadMany(1);
  expect(
    await ann.runImport({ from: clock.at(9 * DAY), to: clock.at(10 * DAY) }),
  ).toMatchObject({ state: 'done', imported: 0 });
  expect(
    (await ann.post('/imports', { from: clock.at(), to: clock.at(-DAY) }))
      .status,
  ).toBe(400);
});

test("a known id takes Strava's corrections, but keeps a title edited here", async () => {
  const ann = await athlete();
  const [kept, ebike] = ann.uploadMany(2);
  await ann.runImport();
  const { id } = (await ann.stored()).find(
    row => row.externalId === String(kept),
  );
  await ok(ann.patch(`/activities/${id}`, { title: 'Mine' }));
  ann.onStrava.edit(kept, {
    name: 'Theirs',
    distance: 9000,
    sport_type: 'Ride',
  });
  ann.onStrava.edit(ebike, { sport_type: 'EBikeRide' });
  expect(await ann.runImport()).toMatchObject({
    duplicates: 1,
    unsupported: 1,
    removed: 1,
  });
  expect(await ann.stored()).toMatchObject([
    { id, title: 'Mine', distanceM: 9000, sport: 'ride' },
  ]);
});
