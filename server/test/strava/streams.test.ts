import { expect, test } from 'vitest';
import { loopPolyline } from '../../../utils/src/strava/history';
import { detailFrom } from '../../src/lib/imports/strava/streams';
import { ok } from '../support/client';
import { HOUR, useStrava } from './support';

const world = useStrava();
const { clock, athlete, hoursAgo } = world;

const reads = () =>
  world.strava.requests.filter(line => line.includes('/streams')).length;
const sum = (splits, figure) =>
  splits.reduce((total, split) => total + split[figure], 0);

async function imported(fields = {}) {
  const ann = await athlete();
  const stravaId = ann.onStrava.upload({ start: hoursAgo(5), ...fields });
  await ann.runImport();
  const [{ id }] = await ann.stored();
  const open = () => ann.post(`/activities/${id}/streams`);
  const outcome = async () => (await ok(open())).outcome;
  const row = async () => (await ann.stored())[0];
  return { ann, id, stravaId, open, outcome, row };
}

test('opening a run fetches its streams once, and they outlast the next import', async () => {
  const { ann, id, outcome, row } = await imported({
    distance: 21_098,
    total_elevation_gain: 600,
    polyline: loopPolyline(21_098, 1),
  });
  await ok(ann.patch(`/activities/${id}`, { title: 'Club hills' }));
  const before = await row();
  expect(await Promise.all([outcome(), outcome()])).toEqual([
    'stored',
    'stored',
  ]);
  await ann.runImport();
  await outcome();

  const { detail, editedAt: _, ...rest } = await row();
  expect(reads()).toBe(1);
  expect(before).toMatchObject(rest);
  expect([detail.kmSplits.length, detail.mileSplits.length]).toEqual([22, 14]);
  expect(sum(detail.kmSplits, 'distanceM')).toBeCloseTo(21_098, 0);
  expect(sum(detail.kmSplits, 'movingSec')).toBeCloseTo(3600, -1);
  expect(sum(detail.kmSplits, 'elevGainM')).toBeCloseTo(600, -1.5);
  expect(detail.heights.at(-1)).toEqual([21_098, expect.closeTo(1035, -1)]);
});

test('a run that is cropped on Strava gets new splits', async () => {
  const { ann, stravaId, outcome, row } = await imported({
    polyline: loopPolyline(10_000, 1),
  });
  await outcome();
  ann.onStrava.edit(stravaId, {
    distance: 6000,
    map: { summary_polyline: loopPolyline(6000, 1) },
  });
  await ann.runImport();
  await outcome();
  expect((await row()).detail.kmSplits).toHaveLength(6);
});

test('a treadmill run has splits and no heights', async () => {
  const { outcome, row } = await imported({ trainer: true });
  await outcome();
  expect((await row()).detail).toMatchObject({
    heights: [],
    kmSplits: { length: 10 },
  });
});

test('a typed-in run costs no read', async () => {
  const { outcome } = await imported({ manual: true });
  expect([await outcome(), reads()]).toEqual(['none', 0]);
});

test('a 404 deletes nothing, and is not asked for again', async () => {
  const { ann, stravaId, outcome } = await imported();
  ann.onStrava.remove(stravaId);
  expect([await outcome(), await outcome(), reads()]).toEqual([
    'none',
    'none',
    1,
  ]);
  expect(await ann.totalKm()).toBe(10);
});

test('what a narrower scope hides is fetched once the box is ticked again', async () => {
  const { ann, outcome } = await imported({ private: true });
  await ann.link({ private: false });
  expect(await outcome()).toBe('hidden');
  await ann.link();
  expect(await outcome()).toBe('stored');
});

test('an outage or a lost connection is told, and forgotten', async () => {
  const { ann, open, outcome } = await imported();
  world.strava.interrupt(/streams/, 'outage');
  expect((await open()).body.error.code).toBe('strava_down');
  await ok(ann.post('/strava/disconnect'));
  expect((await open()).body.error.code).toBe('strava_not_connected');
  await ann.link();
  expect(await outcome()).toBe('stored');
});

test('streams leave half of the reads to imports, and say when to come back', async () => {
  world.strava.conditions.readLimits = [10, 1000];
  const ann = await athlete();
  ann.uploadMany(5);
  await ann.runImport();
  const replies = [];
  for (const { id } of await ann.stored())
    replies.push(await ann.post(`/activities/${id}/streams`));
  expect(replies.map(({ status }) => status)).toEqual([
    200, 200, 200, 429, 429,
  ]);
  expect(replies[3].body.error.code).toBe('strava_limit');
  expect(replies[3].headers.get('retry-after')).toBe(String(13 * 60));
  expect((await ann.runImport()).state).toBe('done');

  clock.advance(HOUR);
  const { id } = (await ann.stored()).find(row => !row.detail);
  await ok(ann.post(`/activities/${id}/streams`));
});

test('a stop, holes and a distance that runs backwards spoil no split', () => {
  const samples = [
    [0, 0, 100],
    [150, 500, null],
    [200, null, 100],
    [300, 1000, 100],
    [2100, 1000, 100],
    [2101, 990, 100],
    [2101, 5e9, 100],
    [2401, 2000, 100],
  ];
  const [time, distance, altitude] = [0, 1, 2].map(column => ({
    data: samples.map(sample => sample[column]),
  }));
  expect(detailFrom({ time, distance, altitude }).kmSplits).toMatchObject([
    { distanceM: 1000, movingSec: 300 },
    { distanceM: 1000, movingSec: 300 },
  ]);
  expect(detailFrom({ time })).toBeNull();
});
