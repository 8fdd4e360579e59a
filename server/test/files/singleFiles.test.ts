import { gzipSync } from 'node:zlib';
import { toGpx } from '@eqt/core/export/gpx';
import { replayTrack, summariseTrack } from '@eqt/core/track/track';
import { fitFile } from '@eqt/utils/files/fitFile';
import { gpxFile, tcxFile } from '@eqt/utils/files/xmlFiles';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { HOUR, line, read, START } from './support';

const FORMATS = {
  fit: (...sessions) => fitFile(sessions),
  gpx: gpxFile,
  tcx: tcxFile,
};
const run = (changes = {}) => ({
  sport: 'running',
  segments: [line()],
  ...changes,
});
const activityIn = async (...file) => (await read(...file))[0].activity;

describe.each(Object.entries(FORMATS))('%s', (extension, write) => {
  test('with no stated totals, the filter gives distance, route, splits and heights', async () => {
    const activity = await activityIn(`a.${extension}`, write(run()));
    expect(activity).toMatchObject({
      sport: 'run',
      origin: 'file',
      startedAt: '2026-07-04T06:00:00.000Z',
      endedAt: '2026-07-04T06:10:00.000Z',
      polyline: expect.any(String),
    });
    expect(activity.distanceM).toBeCloseTo(1800, -1);
    expect(activity.elevGainM).toBeCloseTo(36, -1);
    expect(activity.detail.kmSplits).toHaveLength(2);
    expect(activity.detail.heights.length).toBeGreaterThan(2);
  });

  test('it is the same file gzipped, in capitals or under any name', async () => {
    const plain = await activityIn(`a.${extension}`, write(run()));
    for (const name of [`B.${extension.toUpperCase()}.GZ`, 'download'])
      expect(await activityIn(name, gzipSync(write(run())))).toEqual(plain);
    const other = write(run({ segments: [line({ speed: 3.1 })] }));
    expect((await activityIn('a', other)).externalId).not.toBe(
      plain.externalId,
    );
  });

  test('R7: no distance or line crosses a pause', async () => {
    const segments = [line(), line({ startMs: START + HOUR, fromM: 6800 })];
    const activity = await activityIn('a', write(run({ segments })));
    expect(activity.distanceM).toBeCloseTo(3600, -1);
    expect(activity.detail.segmentStarts.filter(Boolean)).toHaveLength(1);
  });

  test('a multisport file gives its run and its ride, each with its own track', async () => {
    const entries = await read(
      'triathlon',
      write(
        { sport: 'swimming', segments: [line({ speed: 1 })] },
        {
          sport: 'cycling',
          segments: [line({ startMs: START + HOUR, speed: 9 })],
        },
        run({ segments: [line({ startMs: START + 2 * HOUR })] }),
      ),
    );
    expect(entries).toMatchObject([
      { outcome: 'unsupported', reason: 'Another sport: "swimming".' },
      { activity: { sport: 'ride', distanceM: expect.closeTo(5400, -1) } },
      { activity: { sport: 'run', distanceM: expect.closeTo(1800, -1) } },
    ]);
    expect(entries[1].activity.externalId).not.toBe(
      entries[2].activity.externalId,
    );
  });

  test("a hike is marked, for the athlete's switch", async () => {
    expect(await read('a', write(run({ sport: 'hiking' })))).toMatchObject([
      { activity: { sport: 'run' }, walk: true, file: 'a' },
    ]);
  });

  test('cut short anywhere, gzipped or not, it is reported by name', async () => {
    const whole = Buffer.from(
      write(run({ segments: [line({ seconds: 20 })] })),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(whole, gzipSync(whole)),
        fc.nat(),
        async (bytes, n) => {
          const entries = await read(
            'cut',
            bytes.subarray(0, n % (bytes.length - 9)),
          );
          expect(entries).toMatchObject([
            { outcome: 'unreadable', title: 'cut' },
          ]);
        },
      ),
      { numRuns: 40 },
    );
  });
});

test('the totals that a file states win over the filter', async () => {
  const stated = run({ distanceM: 1900.25, timerSec: 580, ascentM: 77 });
  const totals = { distanceM: 1900.25, movingSec: 580 };
  expect(await activityIn('a', fitFile([stated]))).toMatchObject({
    ...totals,
    elevGainM: 77,
  });
  expect(await activityIn('a', tcxFile(stated))).toMatchObject({
    ...totals,
    deviceName: 'Test Watch 2',
  });
});

test('a treadmill run has its distance and no route', async () => {
  const file = tcxFile(run({ distanceM: 8000 })).replace(
    /<Position>.*<\/Position>/g,
    '',
  );
  expect(await activityIn('a', file)).toMatchObject({
    distanceM: 8000,
    polyline: null,
    detail: null,
  });
});

test('a FIT file that the watch never saved still gives its activity', async () => {
  const activity = await activityIn('a', fitFile([run()], { saved: false }));
  expect(activity.distanceM).toBeCloseTo(1800, -1);
});

test('chained FIT files give each of their activities', async () => {
  const later = run({ segments: [line({ startMs: START + HOUR })] });
  const entries = await read(
    'a',
    Buffer.concat([fitFile([run()]), fitFile([later])]),
  );
  expect(entries.map(entry => entry.activity.startedAt.slice(11, 13))).toEqual([
    '06',
    '07',
  ]);
});

test('a flipped bit in a FIT file never becomes a distance', async () => {
  const file = fitFile([run({ distanceM: 1800 })]);
  file[file.length - 3] ^= 1;
  expect(await read('a', file)).toMatchObject([
    { outcome: 'unreadable', reason: expect.stringMatching(/CRC/) },
  ]);
});

test.each([
  ['trail_running', 'run'],
  ['9', 'run'],
  ['1', 'ride'],
  ['mountain_biking', 'ride'],
  ['VirtualRide', 'ride'],
  ['Radfahren', 'ride'],
  ['e_bike_mountain', undefined],
  ['EBikeRide', undefined],
  ['motorcycling', undefined],
  ['hand_cycling', undefined],
  ['Handcycle', undefined],
  ['wheelchair_push_run', undefined],
  ['horseback_riding', undefined],
  ['cross_country_skiing', undefined],
  ['kayaking', undefined],
  ['16', undefined],
  ['17', 'ride'],
  ['Hardlopen', 'run'],
  ['Fietsrit', 'ride'],
  ['Zwemmen', undefined],
  ['Corsa', 'run'],
  ['Pedalada', 'ride'],
  ['Забег', 'run'],
  ['ライド', 'ride'],
  ['骑行', 'ride'],
  ['游泳', undefined],
])('the sport "%s" counts as %s', async (sport, expected) => {
  expect((await activityIn('a', gpxFile(run({ sport }))))?.sport).toBe(
    expected,
  );
});

test('an e-bike ride in a FIT file is another sport', async () => {
  const [entry] = await read(
    'a',
    fitFile([run({ sport: 'cycling/e_bike_fitness' })]),
  );
  expect(entry.outcome).toBe('unsupported');
});

test.each([
  [1.2, 'run', false],
  [4.8, 'run', true],
  [5.5, 'ride', true],
  [7, 'ride', false],
])(
  'with no sport stated, %d m/s is a %s, and the report says so',
  async (speed, sport, sportGuessed) => {
    const entries = await read('a', gpxFile({ segments: [line({ speed })] }));
    expect(entries).toMatchObject([
      {
        activity: { sport, sportGuessed },
        note: expect.stringMatching(/from its speed/),
      },
    ]);
  },
);

test.each([
  ['a track with no times', gpxFile(run()).replace(/<time>.*<\/time>/g, '')],
  [
    'a track with a few times',
    gpxFile(run()).replace(/<time>.*T06:(0[1-9]|1).*<\/time>/g, ''),
  ],
  [
    'a track with one time',
    gpxFile(run()).replace(/T06:\d\d:\d\d/g, 'T06:00:00'),
  ],
  ['a GPX route', '<gpx><rte><rtept lat="1" lon="1"/></rte></gpx>'],
  [
    'a TCX course',
    tcxFile(run())
      .replace(/Activities/g, 'Courses')
      .replace(/Activity\b/g, 'Course'),
  ],
  ['a FIT course', fitFile([run()], { type: 'course' })],
])('%s is a route, not an activity', async (_, file) => {
  expect(await read('plan', file)).toMatchObject([
    {
      outcome: 'unsupported',
      title: 'plan',
      reason: 'This is a route, not an activity.',
    },
  ]);
});

test("times with an offset or no zone don't depend on the server's zone", async () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const file = gpxFile(run());
  const { startedAt } = await activityIn('a', file);
  const bare = await activityIn('a', file.replaceAll('Z</time>', '</time>'));
  const ahead = await activityIn(
    'a',
    file.replace(/T06(.*)Z</g, 'T08$1+02:00<'),
  );
  vi.unstubAllEnvs();
  expect([bare.startedAt, ahead.startedAt]).toEqual([startedAt, startedAt]);
});

test('a byte-order mark, CRLF, prefixes and a declared Latin-1 change nothing', async () => {
  const file = gpxFile(run()).replace('Ridge', 'Crête');
  const { externalId, ...expected } = await activityIn('a', file);
  for (const variant of [
    `\uFEFF  ${file.replaceAll('\n', '\r\n')}`,
    file.replace(/<(\/?)(trk\w*|ele|time)\b/g, '<$1g:$2'),
    Buffer.from(file.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
  ])
    expect(await activityIn('a', variant)).toMatchObject(expected);
});

test.each([
  ['', /empty/],
  ['<html><body>Sign in</body></html>', /not a FIT, GPX or TCX/],
  ['\xFF\xD8\xFF a photo', /not a FIT, GPX or TCX/],
  [
    gpxFile(run()).replaceAll('lat="45.', 'lat="N45.'),
    /latitude "N45.0000000"/,
  ],
  [
    gpxFile(run()).replaceAll('2026-07-04T', '04/07/2026 '),
    /"04\/07\/2026 06:00:00Z" is not a time/,
  ],
  [
    gpxFile(run()).replaceAll('2026-07-04T', '1970-01-01T'),
    /clock was not set/,
  ],
])(
  'a bad file gets a message that names the cause (%#)',
  async (file, cause) => {
    expect(await read('a.gpx', file)).toMatchObject([
      { outcome: 'unreadable', reason: expect.stringMatching(cause) },
    ]);
  },
);

test('our own GPX reads back to the same title, sport and totals', async () => {
  const wobble = fc.array(
    fc.tuple(
      fc.double({ min: -3e-5, max: 3e-5, noNaN: true }),
      fc.integer({ min: 3, max: 30 }),
    ),
    { minLength: 40, maxLength: 40 },
  );
  await fc.assert(
    fc.asyncProperty(
      wobble,
      fc.constantFrom('run', 'ride'),
      async (wobbles, sport) => {
        const segments = [START + 250, START + HOUR].map(startMs =>
          line({ startMs, seconds: 120 }).map((fix, i) => ({
            ...fix,
            lon: wobbles[i % 40][0],
            altM: i % 10 ? fix.altM : null,
            accuracyM: wobbles[i % 40][1],
          })),
        );
        const pause = [segments[0].at(-1).t, segments[1][0].t];
        const recorded = summariseTrack(
          replayTrack(sport, segments.flat(), [pause]),
        );
        const title = 'Tom & "Zoë" </name> ]]> 🏔';
        const activity = await activityIn(
          'a',
          toGpx({ title: `${title}\0\uD800`, sport, segments }),
        );
        expect(activity).toMatchObject({ title, sport });
        for (const total of ['distanceM', 'movingSec', 'elevGainM'])
          expect(activity[total]).toBeCloseTo(recorded[total], 3);
      },
    ),
    { numRuns: 20 },
  );
});

test('whatever a value in a GPX or TCX file is changed to, it gets a line in the report', async () => {
  const short = run({ segments: [line({ seconds: 3 })] });
  const odd = [
    '',
    '-1',
    '0',
    '1e300',
    '-1e300',
    '999999999',
    'NaN',
    '0001-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
  ];
  for (const file of [gpxFile(short), tcxFile(short)])
    for (const { index, 0: value } of file.matchAll(/(?<=[>"])\d[^<"]*/g))
      for (const changed of odd) {
        const entries = await read(
          'a',
          file.slice(0, index) + changed + file.slice(index + value.length),
        );
        expect(entries).toHaveLength(1);
      }
});
