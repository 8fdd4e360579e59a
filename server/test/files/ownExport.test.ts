import { readFileSync } from 'node:fs';
import { zipOf } from '@eqt/utils/files/archive';
import { importFile } from '@eqt/utils/files/drive';
import { gpxFile } from '@eqt/utils/files/xmlFiles';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../support/client';
import {
  join,
  PULL_UPS_1000,
  RUN_100_KM,
  runAt,
  save,
} from '../support/fixtures';
import { startTestServer, testClock } from '../support/server';
import { line, read } from './support';

/** As the first release wrote it. */
const FORMAT_1 = readFileSync(
  new URL('inputs/export-1.json', import.meta.url),
  'utf8',
);

const exportOf = json =>
  zipOf({
    'endurance-quest.json': json,
    'activities/2026-05-01-run.gpx': gpxFile({
      sport: 'running',
      segments: [line()],
    }),
  });

const exportBy = async athlete => {
  const { activities } = await athlete.pull();
  const kept = activities.filter(({ deletedAt }) => !deletedAt);
  return exportOf(
    JSON.stringify({ formatVersion: 1, activities: kept }, null, 2),
  );
};

const progressOf = async athlete =>
  (await athlete.pull()).enrollments.map(({ progress }) => progress).sort();

let server;
beforeAll(async () => {
  server = await startTestServer({ clock: testClock('2026-08-01') });
});
afterAll(() => server.close());

async function questing(name) {
  const athlete = await server.signUp(name);
  for (const quest of [RUN_100_KM, PULL_UPS_1000])
    await join(athlete, quest, '2026-01-01T00:00:00Z');
  return athlete;
}

test('an export of format 1 comes in whole, and once however it travels', async () => {
  const [ann, bo] = [await questing('Ann'), await questing('Bo')];
  expect(await importFile(ann, 'export.zip', exportOf(FORMAT_1))).toMatchObject(
    {
      state: 'done',
      imported: 4,
      twice: 1,
      unreadable: 0,
    },
  );
  expect(await progressOf(ann)).toEqual([12, 39_000]);
  expect((await ann.pull()).activities).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        title: 'Crête loop',
        source: 'gps',
        polyline: '_atqG_evi@ow@?',
        detail: expect.objectContaining({
          heights: [
            [0, 300],
            [1000, 308],
          ],
        }),
      }),
      expect.objectContaining({ title: 'Watch run', origin: 'archive' }),
    ]),
  );

  expect(await importFile(bo, 'export.zip', await exportBy(ann))).toMatchObject(
    { imported: 4 },
  );
  for (const [name, file] of [
    ['endurance-quest.json', FORMAT_1],
    ['export.zip', await exportBy(bo)],
  ])
    expect(await importFile(ann, name, file)).toMatchObject({
      imported: 0,
      known: 5,
    });
  expect(await progressOf(ann)).toEqual([12, 39_000]);
});

test("the athlete's own export undoes no later change, and brings what the old phone never sent", async () => {
  const ann = await questing('Ann');
  const renamed = await save(ann, runAt('2026-06-01T06:00:00Z'));
  const deleted = await save(ann, runAt('2026-06-02T06:00:00Z'));
  const unsentBody = runAt('2026-06-03T06:00:00Z');
  const unsent = { ...renamed, ...unsentBody, id: crypto.randomUUID() };
  const file = exportOf(
    JSON.stringify({
      formatVersion: 1,
      activities: [renamed, deleted, unsent],
    }),
  );
  await ok(ann.patch(`/activities/${renamed.id}`, { title: 'Renamed' }));
  await ok(ann.delete(`/activities/${deleted.id}`));

  const report = await importFile(ann, 'export.zip', file);
  expect(report).toMatchObject({ imported: 1, duplicates: 2 });
  expect(
    await ok(ann.get(`/imports/${report.id}/rows?outcome=duplicates`)),
  ).toMatchObject({
    rows: [
      { title: 'Renamed', match: 'known' },
      { match: 'deleted', activityId: null, reason: 'Deleted by you.' },
    ],
  });
  await save(ann, unsentBody, unsent.id);
  expect(await progressOf(ann)).toEqual([0, 20_000]);
});

test('a bad row is reported, and the rest go in', async () => {
  const entries = await read(
    'a.json',
    FORMAT_1.replace(/"distanceM": ?8000/, '"distanceM":-1'),
  );
  expect(entries.filter(entry => entry.copy)).toHaveLength(4);
  expect(entries[2]).toMatchObject({
    title: 'Treadmill',
    reason: 'Activity 3 has a bad distanceM: must not be negative.',
  });
});

test.each([
  ['cut short', FORMAT_1.slice(0, 1500), /damaged or cut short/],
  [
    'of a later format',
    FORMAT_1.replace(/"formatVersion": ?1/, '"formatVersion":99'),
    /newer version/,
  ],
  [
    'of another app',
    '{"activities":[{"id":1}]}',
    /not an export from this app/,
  ],
])('a JSON file %s is refused with its cause', async (_, json, cause) => {
  await expect(read('a.json', json)).rejects.toThrow(cause);
});
