import {
  activitiesTable,
  stravaArchive,
  toCsv,
} from '@eqt/utils/files/archive';
import { gpxFile } from '@eqt/utils/files/xmlFiles';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { line, read, row } from './support';

const COLUMN = {
  id: 0,
  date: 1,
  type: 3,
  km: 6,
  elapsed: 15,
  metres: 17,
  gain: 20,
};
const ROWS = [
  row(0, { title: 'Café; "long", wet', description: 'two\nlines' }),
  row(21, {
    type: 'Ride',
    distanceM: 120_345.6,
    elapsedSec: 20_000,
    elevGainM: 1234,
  }),
];
const readCsv = csv => read('activities.csv', csv);

/** The table with some cells of its data rows rewritten. */
const edited = (edits, rows = ROWS) =>
  activitiesTable(rows).map((cells, index) =>
    cells.map((cell, at) => {
      const edit = edits[Object.keys(COLUMN).find(name => COLUMN[name] === at)];
      return index > 0 && edit ? edit(cell, rows[index - 1]) : cell;
    }),
  );

const numbersIn = locale => {
  const write = cell =>
    Number(cell).toLocaleString(locale, { minimumFractionDigits: 1 });
  return { km: write, elapsed: write, metres: write, gain: write };
};
const datesIn = (locale, options = {}) => ({
  date: (_, { startMs }) =>
    new Date(startMs).toLocaleString(locale, { timeZone: 'UTC', ...options }),
});
const SHORT = { dateStyle: 'short', timeStyle: 'short' };

test('any mix of the ways that spreadsheets save gives the same activities', async () => {
  const expected = await readCsv(toCsv(activitiesTable(ROWS)));
  expect(expected.map(entry => entry.activity.distanceM)).toEqual([
    1812.4, 120_345.6,
  ]);
  const saving = fc.record({
    separator: fc.constantFrom(',', ';', '\t'),
    start: fc.constantFrom('', '\uFEFF', 'My Strava export\n\n', 'sep=;\n'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    emptyRows: fc.boolean(),
    numbers: fc.constantFrom({}, ...['en', 'de', 'fr', 'de-CH'].map(numbersIn)),
    dates: fc.constantFrom(
      {},
      ...['en-US', 'en-GB', 'de', 'sv'].flatMap(locale => [
        datesIn(locale),
        datesIn(locale, SHORT),
      ]),
      {
        date: (_, { startMs }) =>
          new Date(startMs + 7_200_000).toISOString().replace('Z', '+02:00'),
      },
    ),
    type: fc.constantFrom(
      text => text,
      text => ` ${text.toUpperCase()}. `,
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      saving,
      async ({
        separator,
        start,
        newline,
        emptyRows,
        numbers,
        dates,
        type,
      }) => {
        const table = edited({ ...numbers, ...dates, type }).flatMap(cells =>
          emptyRows ? [cells, [''], cells.map(() => '')] : [cells],
        );
        const entries = await readCsv(
          (start + toCsv(table, separator)).replaceAll('\n', newline),
        );
        expect(entries.map(entry => entry.activity ?? entry)).toEqual(
          expected.map(entry => entry.activity),
        );
      },
    ),
  );
});

test.each([
  [
    { date: () => '04/07/2026 06:00' },
    /"04\/07\/2026 06:00", could have the day or the month first/,
  ],
  [
    { date: () => '31.02.2026, 06:00:00' },
    /"31.02.2026, 06:00:00", is not a date/,
  ],
  [{ date: () => '46207.25' }, /"46207.25", is not a date/],
  [{ id: () => '2.09E+10' }, /spreadsheet has rounded its id/],
  [{ metres: () => '1.812.425' }, /distances disagree/],
  [{ metres: () => '1.81', km: () => '1812.4' }, /distances disagree/],
  [{ metres: () => '', km: () => '1812.4' }, /must be in km/],
  [{ metres: () => '-5' }, /"-5", is not a number/],
  [{ elapsed: () => '#DIV/0!' }, /elapsed time, "#DIV\/0!"/],
  [
    { metres: () => '1.812', gain: () => '40,5' },
    /"1.812", could mean 1.812 or 1812/,
  ],
])('a doubtful cell is never guessed (%#)', async (edits, cause) => {
  const [entry] = await readCsv(toCsv(edited(edits, [ROWS[0]])));
  expect(entry.outcome).toBe('unreadable');
  expect(entry.reason).toMatch(/^Row 2 of activities.csv: /);
  expect(entry.reason).toMatch(cause);
});

test("Strava's own 61.875 is a decimal, as its other cells show", async () => {
  const [{ activity }] = await readCsv(toCsv(edited({ gain: () => '61.875' })));
  expect(activity.elevGainM).toBe(61.875);
});

test('columns may stand in any order, the two distances too', async () => {
  const table = activitiesTable(ROWS);
  expect(await readCsv(toCsv(table.map(cells => cells.toReversed())))).toEqual(
    await readCsv(toCsv(table)),
  );
});

test('the track settles whether the day or the month comes first', async () => {
  const rows = [
    row(0, {
      file: {
        name: 'activities/1.gpx',
        content: gpxFile({ segments: [line()] }),
      },
    }),
  ];
  for (const date of ['04/07/2026 06:00', '7/4/26 6:00 AM']) {
    const csv = toCsv(edited({ date: () => date }, rows));
    const [{ activity }] = await read('a.zip', stravaArchive(rows, { csv }));
    expect(activity.startedAt).toBe('2026-07-04T06:00:00.000Z');
  }
});

test('a row whose cells have shifted is reported, and the next goes in', async () => {
  const table = activitiesTable(ROWS, { columns: 21 });
  table[1].splice(2, 0, 'stray');
  expect(await readCsv(toCsv(table))).toMatchObject([
    {
      outcome: 'unreadable',
      reason: expect.stringMatching(/more cells than the header/),
    },
    { activity: { sport: 'ride' } },
  ]);
});

test.each([
  [
    'in Latin-1',
    Buffer.from(toCsv(activitiesTable([row(0)], { language: 'de' })), 'latin1'),
    /CSV UTF-8/,
  ],
  [
    'in UTF-16',
    Buffer.from(toCsv(activitiesTable(ROWS)), 'utf16le'),
    /CSV UTF-8/,
  ],
  [
    'with an unclosed quote',
    `${toCsv(activitiesTable(ROWS))}1,"open`,
    /Quote Not Closed/,
  ],
  [
    'with no date',
    toCsv(activitiesTable(ROWS).map(cells => cells.toSpliced(1, 1))),
    /no column for Activity Date/,
  ],
  [
    'of something else',
    'Name,Email,City,Age\nA,a@example.com,B,3\n',
    /not the list of activities from a Strava archive: it has no column for Activity ID/,
  ],
  [
    'of something else with ten columns',
    'a,b,c,d,e,f,g,h,i,j\n1,2,3,4,5,6,7,8,9,10\n',
    /not the list of activities from a Strava archive/,
  ],
  ['with nothing in it', '', /no header row/],
])('a CSV %s is refused with its cause', async (_, csv, cause) => {
  await expect(readCsv(csv)).rejects.toThrow(cause);
});
