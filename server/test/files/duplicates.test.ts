import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { stravaArchive } from '@eqt/utils/files/archive';
import { fitFile } from '@eqt/utils/files/fitFile';
import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { runAt, save } from '../support/fixtures';
import { importFile } from '@eqt/utils/files/drive';
import { useStrava } from '../strava/support';
import { line, row } from './support';

const world = useStrava();

/** One run of 9,440 m, and each way in which it can arrive. */
async function oneRun() {
  const ann = await world.athlete();
  const startMs = world.hoursAgo(5);
  const fit = fitFile([
    {
      sport: 'running',
      distanceM: 9440,
      segments: [line({ startMs, seconds: 3600, speed: 2.62, everySec: 5 })],
    },
  ]);
  const id = ann.onStrava.upload({ start: startMs, distance: 9440 });
  const file = { name: 'activities/1.fit.gz', content: fit };
  const archive = stravaArchive(
    [row(0, { id, startMs, elapsedSec: 3600, distanceM: 9440, file })],
    {
      language: 'de',
      columns: 92,
    },
  );
  const by = {
    api: () => ann.runImport(),
    archive: () => importFile(ann, 'export.zip', archive),
    file: () => importFile(ann, 'run.fit', fit),
    phone: () => save(ann, runAt(startMs + 20_000, { distanceM: 9440 })),
  };
  return { ann, by, fit };
}

test.each([
  ['archive', 'api'],
  ['api', 'archive'],
])(
  "A1: %s, then %s, is one activity with the archive's splits and chart",
  async (first, second) => {
    const { ann, by } = await oneRun();
    expect(await by[first]()).toMatchObject({ imported: 1, duplicates: 0 });
    expect(await by[second]()).toMatchObject({ imported: 0, duplicates: 1 });
    const [activity, ...others] = await ann.stored();
    expect(others).toEqual([]);
    expect(activity).toMatchObject({
      distanceM: 9440,
      origin: 'archive',
      polyline: expect.stringMatching(/./),
    });
    expect(activity.detail.kmSplits).toHaveLength(10);
    expect(activity.detail.heights.length).toBeGreaterThan(10);
  },
);

test.each([
  'phone file',
  'file phone',
  'file archive',
  'archive file',
  'file api phone archive',
])('the same outing by %s counts once', async order => {
  const { ann, by } = await oneRun();
  for (const source of order.split(' ')) {
    await by[source]();
    expect(await ann.totalKm()).toBe(9.44);
  }
});

test('the same file under another name, gzipped or twice at once, is stored once', async () => {
  const { ann, by, fit } = await oneRun();
  const reports = await Promise.all([
    by.file(),
    importFile(ann, 'COPY.FIT.GZ', gzipSync(fit)),
  ]);
  expect(
    reports.map(({ imported, duplicates }) => [imported, duplicates]).sort(),
  ).toEqual([
    [0, 1],
    [1, 0],
  ]);
  expect(await ann.stored()).toMatchObject([
    { source: 'file', origin: 'file' },
  ]);
});

test('a deleted file stays deleted when it comes again', async () => {
  const { ann, by } = await oneRun();
  await by.file();
  await ok(ann.delete(`/activities/${(await ann.stored())[0].id}`));
  const { id } = await by.file();
  expect(await ann.rows(id, 'duplicates')).toMatchObject([
    { match: 'deleted' },
  ]);
  expect(await ann.stored()).toEqual([]);
});

test.each(['api file', 'file api'])(
  'H12: by %s, a row that was cropped, named and re-typed on Strava stands',
  async order => {
    const ann = await world.athlete();
    const startMs = world.hoursAgo(5);
    ann.onStrava.upload({
      start: startMs,
      name: 'Towpath spin',
      sport_type: 'Ride',
      distance: 10_800,
      moving_time: 1800,
      elapsed_time: 1800,
    });
    const segments = [line({ startMs, seconds: 5170, speed: 6, everySec: 10 })];
    const raw = fitFile([{ sport: 'running', distanceM: 31_000, segments }]);
    const by = {
      api: ann.runImport,
      file: () => importFile(ann, 'raw.fit', raw),
    };
    for (const source of order.split(' ')) await by[source]();
    const file = (await ann.stored()).find(({ source }) => source === 'file');
    expect(file.twins).toMatchObject({ reason: 'rawFile', question: null });
    expect(await ann.counting()).toMatchObject([
      { title: 'Towpath spin', sport: 'ride', distanceM: 10_800 },
    ]);
  },
);

test('a file of a run that came from Strava is reported as a duplicate', async () => {
  const { by } = await oneRun();
  await by.api();
  expect(await by.file()).toMatchObject({ imported: 0, duplicates: 1 });
});

test('H13: the file of a deleted import is "deleted by you", and can be restored', async () => {
  const { ann, by } = await oneRun();
  await by.api();
  await ok(ann.delete(`/activities/${(await ann.stored())[0].id}`));
  const [line] = await ann.rows((await by.file()).id, 'duplicates');
  expect([line.match, await ann.totalKm()]).toEqual(['deleted', 0]);
  await ok(ann.post(`/activities/${line.activityId}/restore`));
  expect(await ann.totalKm()).toBe(9.44);
});

test('a deleted fragment does not take the file of the whole outing', async () => {
  const ann = await world.athlete();
  const start = world.hoursAgo(4.9);
  ann.onStrava.upload({
    start,
    distance: 900,
    moving_time: 300,
    elapsed_time: 300,
  });
  await ann.runImport();
  await ok(ann.delete(`/activities/${(await ann.stored())[0].id}`));
  const { fit } = await oneRun();
  expect(await importFile(ann, 'run.fit', fit)).toMatchObject({ imported: 1 });
});

test.each(['whole day1 day2 day3', 'day3 day1 whole day2'])(
  'F10: a tour on two devices, as %s, is 60 km',
  async order => {
    const ann = await world.athlete(null);
    for (const part of order.split(' ')) {
      const name = `tour-${part}.gpx`;
      await importFile(
        ann,
        name,
        readFileSync(new URL(`inputs/${name}`, import.meta.url)),
      );
    }
    expect(await ann.totalKm()).toBeCloseTo(60, 0);
    expect((await ann.stored()).filter(row => row.twins?.question)).toEqual([]);
  },
);
