import {
  activitiesTable,
  stravaArchive,
  toCsv,
  zipOf,
} from '@eqt/utils/files/archive';
import { fitFile } from '@eqt/utils/files/fitFile';
import { LANGUAGES } from '@eqt/utils/files/languages';
import { gpxFile, tcxFile } from '@eqt/utils/files/xmlFiles';
import { expect, test } from 'vitest';
import { HOUR, line, read, row, START } from './support';

const fit = (n, sport, speed = 3) => ({
  name: `activities/${n}.fit.gz`,
  content: fitFile([
    {
      sport,
      segments: [line({ startMs: row(n).startMs, speed })],
      distanceM: 1700,
    },
  ]),
});

const HISTORY = [
  row(0, { file: fit(0, 'running') }),
  row(1, { type: 'Ride', distanceM: 5432.1, file: fit(1, 'cycling', 9) }),
  row(2, { type: 'Swim', file: fit(2, 'swimming', 1) }),
  row(3, { type: 'Hike', file: fit(3, 'hiking', 1) }),
];

test.each(
  ['en', 'de', 'fr', 'es', 'fi'].flatMap(language =>
    [86, 103].map(columns => [language, columns]),
  ),
)(
  "an archive in %s with %d columns gives Strava's totals and the track's route",
  async (language, columns) => {
    const entries = await read(
      'export.zip',
      stravaArchive(HISTORY, { language, columns }),
    );
    expect(entries).toMatchObject([
      {
        activity: {
          externalId: '20900000001',
          origin: 'archive',
          sport: 'run',
          title: 'Outing 0',
          startedAt: '2026-07-04T06:00:00.000Z',
          endedAt: '2026-07-04T06:10:00.000Z',
          movingSec: 590,
          distanceM: 1812.4,
          elevGainM: 40.5,
          polyline: expect.any(String),
          detail: { kmSplits: [{}, {}] },
        },
      },
      { activity: { sport: 'ride', distanceM: 5432.1 } },
      { outcome: 'unsupported' },
      { walk: true, file: 'activities/3.fit.gz' },
    ]);
  },
);

test.each(Object.keys(LANGUAGES).filter(language => language !== 'fi'))(
  'every month and hour is read in %s, with no track to help',
  async language => {
    const rows = Array.from({ length: 24 }, (_, n) =>
      row(n, { startMs: Date.UTC(2024, n, 1 + n, n, 5, 9) }),
    );
    const entries = await read('a.zip', stravaArchive(rows, { language }));
    expect(entries.map(entry => Date.parse(entry.activity?.startedAt))).toEqual(
      rows.map(each => each.startMs),
    );
  },
);

test.each(['en', 'de', 'fr', 'es'])(
  'an e-bike ride in %s stays out, though its file says cycling',
  async language => {
    const rows = [row(0, { type: 'E-Bike Ride', file: fit(0, 'cycling') })];
    expect(
      await read('a.zip', stravaArchive(rows, { language })),
    ).toMatchObject([{ outcome: 'unsupported' }]);
  },
);

test.each(['en', 'de', 'fi'])(
  'an export of 2019 in %s has its distance in km, and the track gives the rest',
  async language => {
    const [{ activity }] = await read(
      'a.zip',
      stravaArchive([HISTORY[0]], { language, columns: 10 }),
    );
    expect(activity.distanceM).toBe(1810);
    expect(activity.movingSec).toBeCloseTo(600, -1);
    expect(activity.elevGainM).toBeCloseTo(36, -1);
  },
);

test('columns are found in an unknown language when there are fewer before the totals', async () => {
  const table = activitiesTable(HISTORY, { language: 'fi', columns: 80 }).map(
    cells => cells.toSpliced(7, 2),
  );
  const [{ activity }] = await read(
    'a.zip',
    stravaArchive(HISTORY, { csv: toCsv(table) }),
  );
  expect(activity).toMatchObject({
    sport: 'run',
    distanceM: 1812.4,
    elevGainM: 40.5,
  });
});

test("in an unknown language, a row with no track says why it can't be read", async () => {
  const entries = await read(
    'a.zip',
    stravaArchive([row(0), HISTORY[1]], { language: 'fi' }),
  );
  expect(entries).toMatchObject([
    {
      outcome: 'unreadable',
      title: 'Outing 0',
      reason: expect.stringMatching(/^Row 2 /),
    },
    { activity: { sport: 'ride' } },
  ]);
});

test('A1: 92 German columns, a two-line description and two distances', async () => {
  const table = activitiesTable(
    [row(0, { distanceM: 9440, description: 'Erste Zeile,\n"zweite" Zeile' })],
    {
      language: 'de',
      columns: 92,
    },
  );
  const csv = toCsv(table);
  expect(csv).toMatch(/"04\.07\.2026, 06:00:00".*\n.*"9,44".*,9440\.0,/);
  expect(await read('a.zip', zipOf({ 'activities.csv': csv }))).toMatchObject([
    {
      activity: {
        distanceM: 9440,
        startedAt: '2026-07-04T06:00:00.000Z',
        externalId: '20900000001',
      },
    },
  ]);
});

test('A2: a .tcx.gz with spaces before the declaration, and a row with no file', async () => {
  const content =
    ' '.repeat(10) + tcxFile({ sport: 'Running', segments: [line()] });
  const rows = [
    row(0, { file: { name: 'activities/7.tcx.gz', content } }),
    row(1),
    row(2, { file: { name: '#error#' } }),
  ];
  const fromRow = {
    activity: { distanceM: 1812.4, polyline: null },
    note: undefined,
  };
  expect(await read('a.zip', stravaArchive(rows))).toMatchObject([
    { activity: { polyline: expect.any(String) } },
    fromRow,
    fromRow,
  ]);
});

test('an archive that was unpacked and zipped again in a folder reads the same', async () => {
  const expected = await read('a.zip', stravaArchive(HISTORY));
  expect(
    await read(
      'A.ZIP',
      stravaArchive(HISTORY, { folder: 'Downloads/export 7001/' }),
    ),
  ).toEqual(expected);
  const byHand = zipOf({
    'export\\activities.csv': toCsv(activitiesTable([HISTORY[0]])),
    'export\\activities\\0.FIT': HISTORY[0].file.content,
    '__MACOSX/export/._activities.csv': 'resource fork',
  });
  expect(await read('a.zip', byHand)).toEqual([expected[0]]);
});

test('one damaged file is reported by name, its row still counts, and the rest go in', async () => {
  const damaged = {
    name: 'activities/9.fit.gz',
    content: fit(0, 'running').content.subarray(0, 500),
  };
  const missing = { name: 'activities/gone.gpx' };
  const rows = [
    row(0, { file: damaged }),
    HISTORY[1],
    row(2, { file: missing }),
  ];
  expect(await read('a.zip', stravaArchive(rows))).toMatchObject([
    {
      outcome: 'unreadable',
      title: 'activities/9.fit.gz',
      reason: expect.stringMatching(/damaged/),
    },
    { activity: { distanceM: 1812.4, polyline: null } },
    { activity: { polyline: expect.any(String) } },
    {
      activity: { distanceM: 1812.4 },
      note: expect.stringMatching(/gone.gpx is not in/),
    },
  ]);
});

test("an entry that fails the zip's checksum is damaged", async () => {
  const content = gpxFile({ sport: 'running', segments: [line()] });
  const zip = Buffer.from(
    stravaArchive([row(0, { file: { name: 'activities/1.gpx', content } })]),
  );
  const centralHeader = zip.lastIndexOf('activities/1.gpx') - 46;
  zip[centralHeader + 16] ^= 1;
  expect((await read('a.zip', zip))[0]).toMatchObject({
    outcome: 'unreadable',
    title: 'activities/1.gpx',
  });
});

test('rows that Strava split from one multisport file each take their own part of its track', async () => {
  const content = fitFile([
    { sport: 'cycling', segments: [line({ speed: 9 })] },
    { sport: 'running', segments: [line({ startMs: START + HOUR })] },
  ]);
  const file = { name: 'activities/1.fit.gz', content };
  const rows = [
    row(0, { type: 'Ride', file }),
    row(1, { startMs: START + HOUR, file }),
  ];
  const entries = await read('a.zip', stravaArchive(rows));
  expect(entries.map(entry => entry.activity.detail.kmSplits.length)).toEqual([
    6, 2,
  ]);
});

test.each([
  [
    'with no activity',
    zipOf({ 'photo.jpg': 'a photo' }),
    /holds no FIT, GPX or TCX file/,
  ],
  [
    'with two',
    zipOf({ 'a/activities.csv': '', 'b/activities.csv': '' }),
    /one archive at a time/,
  ],
  [
    'cut short',
    stravaArchive(HISTORY).subarray(0, 3000),
    /damaged or cut short/,
  ],
])('a zip %s is refused', async (_, zip, message) => {
  await expect(read('a.zip', zip)).rejects.toThrow(message);
});

test('a workout on Strava stays out, though the watch was in its running mode', async () => {
  const rows = [row(0, { type: 'Training', file: fit(0, 'running') })];
  expect(
    await read('a.zip', stravaArchive(rows, { language: 'de' })),
  ).toMatchObject([{ outcome: 'unsupported' }]);
});
