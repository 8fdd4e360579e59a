import { readFileSync } from 'node:fs';
import { activitiesTable, toCsv } from '@eqt/utils/files/archive';
import { fitFile } from '@eqt/utils/files/fitFile';
import { gpxFile, tcxFile } from '@eqt/utils/files/xmlFiles';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, line, read, row, START } from './support';

const input = name =>
  read(name, readFileSync(new URL(`inputs/${name}`, import.meta.url)));
const near = metres => expect.closeTo(metres, -1);
const run = (fixes, changes = {}) => ({
  sport: 'running',
  segments: [fixes],
  ...changes,
});
const activityIn = async file => (await read('a', file))[0].activity;

const RUN_OF_900_M = {
  sportGuessed: false,
  sport: 'run',
  distanceM: near(900),
  startedAt: '2026-06-01T08:00:00.000Z',
};

test.each([
  [
    'F1',
    'archive-2018-metres.csv',
    [{ distanceM: 32_150.5 }, { distanceM: 5020 }, { distanceM: 240 }],
  ],
  [
    'F2',
    'archive-dutch.csv',
    [
      { sport: 'run', distanceM: 6100, startedAt: '2025-07-03T06:00:00.000Z' },
      {
        sport: 'ride',
        distanceM: 28_400,
        startedAt: '2025-03-09T09:00:00.000Z',
      },
      { sport: 'run', distanceM: 5000, startedAt: '2019-10-04T18:15:00.000Z' },
    ],
  ],
  ['F3', 'point-without-place.gpx', [RUN_OF_900_M]],
  ['F4', 'unknown-type-word.gpx', [RUN_OF_900_M]],
  ['F5', 'slow-ride-as-run.gpx', [{ sport: 'run', sportGuessed: true }]],
  ['F6', 'epoch-point.gpx', [RUN_OF_900_M]],
  [
    'F8',
    'fit-short-session.fit',
    [{ distanceM: 9000, movingSec: 3000, endedAt: '2026-06-01T08:50:00.000Z' }],
  ],
  ['F9', 'zip-of-one.zip', [RUN_OF_900_M]],
  ['F11', 'gpx-accuracy-ignored.gpx', [{ elevGainM: 0 }]],
])('%s: %s', async (_, name, activities) => {
  expect(await input(name)).toMatchObject(
    activities.map(activity => ({ activity })),
  );
});

test('F7: a course pasted from several tracks is a route', async () => {
  expect(await input('stitched-course.gpx')).toMatchObject([
    { outcome: 'unsupported', reason: 'This is a route, not an activity.' },
  ]);
});

test('a sport word that we lack gives way to the speed, but not in FIT, whose sports are fixed', async () => {
  expect(
    await activityIn(gpxFile(run(line(), { sport: 'Juoksu' }))),
  ).toMatchObject({ sport: 'run' });
  const [hunt] = await read('a', fitFile([run(line(), { sport: 'hunting' })]));
  expect(hunt.outcome).toBe('unsupported');
  const gym = run(line(), { sport: 'fitness_equipment/treadmill' });
  expect((await activityIn(fitFile([gym]))).sport).toBe('run');
});

test('a drive that names no sport is not a ride', async () => {
  expect(
    await read('a', gpxFile({ segments: [line({ speed: 20 })] })),
  ).toMatchObject([
    { outcome: 'unsupported', reason: expect.stringMatching(/car or a train/) },
  ]);
});

test.each(['es-419', 'id', 'it', 'pt-BR', 'ru', 'zh-Hans', 'zh-Hant'])(
  'every month and hour is read as %s writes it',
  async locale => {
    const format = new Intl.DateTimeFormat(locale, {
      dateStyle: 'medium',
      timeStyle: 'medium',
      timeZone: 'UTC',
    });
    const starts = Array.from({ length: 24 }, (_, n) =>
      Date.UTC(2024, n, 1 + n, n, 5, 9),
    );
    const table = activitiesTable(starts.map((_, n) => row(n))).map(
      (cells, n) => (n ? cells.with(1, format.format(starts[n - 1])) : cells),
    );
    const entries = await read('a.csv', toCsv(table));
    expect(entries.map(entry => Date.parse(entry.activity?.startedAt))).toEqual(
      starts,
    );
  },
);

test('a few points with any wrong time or no place neither spoil nor misdate a file', async () => {
  const wrongTime = fc.oneof(
    fc.constantFrom(0, Date.UTC(1989, 11, 31), Date.UTC(2099, 0)),
    fc.integer({ min: 7, max: 5000 }).map(hours => START - hours * HOUR),
    fc.integer({ min: 1, max: 5000 }).map(hours => START + hours * HOUR),
  );
  const damage = fc.oneof(
    wrongTime.map(t => ({ t })),
    fc.constantFrom({ lat: NaN, lon: NaN }, { lat: 0, lon: 0 }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(gpxFile, tcxFile),
      fc.uniqueArray(fc.tuple(fc.integer({ min: 1, max: 59 }), damage), {
        maxLength: 3,
        selector: ([at]) => at,
      }),
      async (write, damages) => {
        const fixes = line({ everySec: 2, seconds: 1200 });
        for (const [at, change] of damages)
          Object.assign(fixes[at * 10], change);
        expect(await activityIn(write(run(fixes)))).toMatchObject({
          startedAt: '2026-07-04T06:00:00.000Z',
          endedAt: '2026-07-04T06:20:00.000Z',
          distanceM: near(3600),
        });
      },
    ),
    { numRuns: 30 },
  );
});

test.each([
  ['goes back an hour in mid-run', (t, i) => (i > 300 ? t - HOUR : t)],
  ['wanders by a few seconds', (t, i) => t + (i % 3 === 1 ? 4000 : 0)],
])('a clock that %s costs no distance', async (_, time) => {
  const fixes = line().map((fix, i) => ({ ...fix, t: time(fix.t, i) }));
  const { distanceM, startedAt } = await activityIn(gpxFile(run(fixes)));
  expect(distanceM).toBeCloseTo(1800, -2);
  expect(startedAt).toBe('2026-07-04T06:00:00.000Z');
});

test('points that are listed newest first, or written with decimal commas, read the same', async () => {
  const commas = gpxFile(run(line())).replace(
    /(?<=(?:l..="|<ele>)\d+)\./g,
    ',',
  );
  for (const file of [gpxFile(run(line().reverse())), commas])
    expect(await activityIn(file)).toMatchObject({
      distanceM: near(1800),
      elevGainM: near(36),
    });
});

test('a bare ampersand is text, wherever a chunk ends', async () => {
  const file = gpxFile(run(line({ seconds: 20 })));
  const title = 'Out & back &amp; <![CDATA[R&D &amp;]]>';
  const at = file.indexOf('Ridge loop');
  for (const into of [4, 5, 12, 14, 15]) {
    const padding = ' '.repeat(65_536 - at - into);
    const activity = await activityIn(
      file.replace('Ridge loop', padding + title),
    );
    expect(activity.title).toBe('Out & back & R&D &amp;');
  }
});

test('a TCX file whose last lap is missing takes the distance of its points', async () => {
  let metres = -3;
  const file = tcxFile(run(line(), { distanceM: 1000, timerSec: 333 })).replace(
    /<\/Trackpoint>/g,
    end => `<DistanceMeters>${(metres += 3)}</DistanceMeters>${end}`,
  );
  expect(await activityIn(file)).toMatchObject({
    distanceM: 1800,
    movingSec: near(600),
  });
});

test('a FIT summary is corrected where its times are swapped, or leave out a pause', async () => {
  const segments = [line(), line({ startMs: START + HOUR, fromM: 1800 })];
  for (const stated of [
    { elapsedSec: 1200, timerSec: 4200 },
    { elapsedSec: 1200, timerSec: 1200 },
  ])
    expect(
      await activityIn(
        fitFile([{ sport: 'running', segments, distanceM: 3650, ...stated }]),
      ),
    ).toMatchObject({
      distanceM: 3650,
      movingSec: 1200,
      endedAt: '2026-07-04T07:10:00.000Z',
    });
});

test('a FIT file that a dying device never closed is measured from its track', async () => {
  const file = fitFile([run(line())], { saved: false });
  file[file.length - 1] ^= 1;
  expect(await activityIn(file)).toMatchObject({ distanceM: near(1800) });
});

test('breaks and silences on the spot are pauses, and lost signal is not', async () => {
  const later = (minutes, fromM) =>
    line({ startMs: START + minutes * 60_000, fromM });
  const { pauses } = await activityIn(
    gpxFile({
      sport: 'running',
      segments: [
        [...line(), ...later(60, 1800), ...later(80, 5400)],
        later(91, 7200),
      ],
    }),
  );
  expect(
    pauses.map(({ from, to }) => `${from.slice(11, 16)}-${to.slice(11, 16)}`),
  ).toEqual(['06:10-07:00', '07:30-07:31']);
});
