import { expect, onTestFinished, test } from 'vitest';
import { northward } from '../../../utils/src/files/course';
import { importFile } from '../../../utils/src/files/drive';
import { gpxFile } from '../../../utils/src/files/xmlFiles';
import { importedWalks } from '../../src/lib/db/schema/imports';
import { ok } from '../support/client';
import { join, RUN_100_KM } from '../support/fixtures';
import { DAY, useStrava } from './support';

const world = useStrava();
const { clock, athlete, hoursAgo, idle } = world;

async function countWalks(ann, includeWalks) {
  await ok(ann.put('/import-settings', { includeWalks }));
  await idle();
}

async function hiker(hikes = 1) {
  const ann = await athlete();
  ann.onStrava.upload({ start: hoursAgo(2) });
  const ids = Array.from({ length: hikes }, (_, n) =>
    ann.onStrava.upload({
      start: hoursAgo(2 * n + 5),
      sport_type: 'Hike',
      distance: 100,
    }),
  );
  return { ann, hike: ids[0] };
}

test('the switch is saved, and walks follow it both ways with no read', async () => {
  const { ann } = await hiker(250);
  await join(ann, RUN_100_KM, clock.at(-30 * DAY));
  const progress = async () => (await ann.pull()).enrollments[0].progress;
  expect(await ann.runImport()).toMatchObject({ imported: 1, walks: 250 });
  world.strava.requests.length = 0;

  await countWalks(ann, true);
  expect(await progress()).toBe(35_000);
  await countWalks(ann, false);
  expect(await progress()).toBe(10_000);
  expect(await ok(ann.get('/import-settings'))).toEqual({
    includeWalks: false,
  });
  expect(world.strava.requests).toEqual([]);
});

test('a report that says "left out" is true of walks that had counted', async () => {
  const { ann } = await hiker();
  await ann.runImport({ includeWalks: true });
  expect(await ann.runImport({ includeWalks: false })).toMatchObject({
    walks: 1,
    known: 1,
  });
  expect(await ann.totalKm()).toBe(10);
  expect((await ann.stravaLink()).includeWalks).toBe(false);
});

test('a walk keeps its title and its deletion while it is held apart', async () => {
  const { ann } = await hiker(2);
  await ann.runImport({ includeWalks: true });
  const [named, deleted] = (await ann.stored()).filter(
    row => row.distanceM === 100,
  );
  await ok(ann.patch(`/activities/${named.id}`, { title: 'With Sam' }));
  await ok(ann.delete(`/activities/${deleted.id}`));
  await countWalks(ann, false);
  await ann.runImport();
  await countWalks(ann, true);
  await ann.runImport();
  expect((await ann.stored()).map(row => row.title).sort()).toEqual([
    'Morning Run',
    'With Sam',
  ]);
});

test('an activity that changes between run and walk on Strava follows', async () => {
  const { ann, hike } = await hiker();
  await ann.runImport();
  for (const [sport_type, km] of [
    ['TrailRun', 10.1],
    ['Walk', 10],
    ['Yoga', 10],
  ]) {
    ann.onStrava.edit(hike, { sport_type });
    await ann.runImport();
    expect(await ann.totalKm()).toBe(km);
  }
  await countWalks(ann, true);
  expect(await ann.totalKm()).toBe(10);
});

test('a walk that was deleted on Strava while it was held apart does not come back', async () => {
  const { ann, hike } = await hiker();
  await ann.runImport();
  ann.onStrava.remove(hike);
  await ann.runImport();
  await countWalks(ann, true);
  expect(await ann.totalKm()).toBe(10);
});

test('a walk from a file follows the switch, and outlasts the removal of Strava’s', async () => {
  const { ann } = await hiker();
  await ann.runImport();
  const walk = gpxFile({
    sport: 'hiking',
    segments: [northward({ startMs: hoursAgo(50), seconds: 600, speed: 1.3 })],
  });
  expect(await importFile(ann, 'walk.gpx', walk)).toMatchObject({
    imported: 0,
    walks: 1,
    name: 'walk.gpx',
  });
  await ok(ann.post('/strava/disconnect', { removeImports: true }));
  const held = await world.server.services.db.select().from(importedWalks);
  expect(held.filter(row => row.userId === ann.id)).toHaveLength(1);
  await countWalks(ann, true);
  expect(await ann.stored()).toMatchObject([{ origin: 'file' }]);
});

test('walks that are held apart cannot grow without limit', async () => {
  const { settings } = world.server.services;
  const { STORAGE_LIMIT_MB } = settings;
  settings.STORAGE_LIMIT_MB = 0.01;
  onTestFinished(() => void Object.assign(settings, { STORAGE_LIMIT_MB }));
  const { ann } = await hiker(50);
  expect(await ann.runImport()).toMatchObject({
    state: 'failed',
    error: { code: 'storage_full' },
  });
});
