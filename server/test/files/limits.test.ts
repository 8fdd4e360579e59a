import { pathToFileURL } from 'node:url';
import { gzipSync } from 'node:zlib';
import {
  activitiesTable,
  stravaArchive,
  toCsv,
  zipOf,
} from '@eqt/utils/files/archive';
import { fitFile } from '@eqt/utils/files/fitFile';
import { gpxFile } from '@eqt/utils/files/xmlFiles';
import { describe, expect, test } from 'vitest';
import { FILE_LIMITS } from '../../src/lib/imports/files/limits';
import { readInWorker } from '../../src/lib/imports/files/readInWorker';
import { readUpload } from '../../src/lib/imports/files/readUpload';
import { collect, line, read, row, upload } from './support';

const GPX = gpxFile({ sport: 'running', segments: [line()] });

/** Concatenated gzip members unpack as one, so a bomb costs little to make. */
const repeated = (opening, piece, times) =>
  Buffer.concat([gzipSync(opening), ...Array(times).fill(gzipSync(piece))]);

test.each([
  ['nesting', `<gpx>${'<a>'.repeat(40)}`, /nested more than 32/],
  ['text', repeated('<gpx><name>', 'a'.repeat(1e6), 2000), /1 MB of text/],
  ['leading space', repeated(' ', ' '.repeat(1e6), 2000), /1 MB of text/],
  [
    'points',
    repeated('<gpx><trk><trkseg>', '<trkpt lat="1" lon="1"/>'.repeat(1e4), 101),
    /1,000,000 points/,
  ],
  [
    'activities',
    gpxFile(...Array(1001).fill({ segments: [line({ seconds: 1 })] })),
    /1,000 activities/,
  ],
  [
    'FIT size',
    repeated(fitFile([]), Buffer.alloc(1e6), 2000),
    /more than 64 MB/,
  ],
])('a file past the limit on %s is refused', async (_, file, cause) => {
  expect(await read('big', file)).toMatchObject([
    { outcome: 'unreadable', reason: expect.stringMatching(cause) },
  ]);
});

test('an archive that unpacks out of all proportion is refused as a whole', async () => {
  const content = `<gpx>${`<a>${' '.repeat(500_000)}</a>`.repeat(20)}</gpx>`;
  const rows = Array.from({ length: 100 }, (_, n) =>
    row(n, {
      file: { name: 'activities/1.gpx.gz', content: n ? undefined : content },
    }),
  );
  await expect(read('a.zip', stravaArchive(rows))).rejects.toThrow(
    /unpacks to more than \d+ MB/,
  );
});

test('a zip that declares too many entries is refused before any is read', async () => {
  const end64 = Buffer.alloc(56);
  end64.writeUInt32LE(0x06064b50);
  end64.writeBigUInt64LE(BigInt(FILE_LIMITS.entries + 1), 32);
  const locator = Buffer.alloc(20);
  locator.writeUInt32LE(0x07064b50);
  const zip = Buffer.concat([end64, locator, zipOf({})]);
  await expect(read('a.zip', zip)).rejects.toThrow(/more than 200,000 files/);
});

test('a CSV may have exactly 50,000 activities, whatever else it holds', async () => {
  const csv = count =>
    `Title\n\n${toCsv(activitiesTable([], { columns: 10 }))}${'1\n'.repeat(count)}\n,,\n`;
  const steps = readUpload(upload('a.csv', csv(FILE_LIMITS.rows)));
  expect((await steps.next()).done).toBe(false);
  await expect(read('a.csv', csv(FILE_LIMITS.rows + 1))).rejects.toThrow(
    /more than 50,000 rows/,
  );
});

test('XML entities are neither fetched nor expanded', async () => {
  const { path } = upload('note', 'private');
  for (const entity of [`SYSTEM "${pathToFileURL(path)}"`, '"private"']) {
    const file = GPX.replace(
      '<gpx',
      `<!DOCTYPE gpx [<!ENTITY x ${entity}>]><gpx`,
    ).replace('Ridge', '&x;');
    const entries = await read('a.gpx', file);
    expect(entries).toMatchObject([{ activity: { title: '&x; loop' } }]);
    expect(JSON.stringify(entries)).not.toContain('private');
  }
});

test('names in an archive never reach the file system', async () => {
  const { path } = upload('outside', GPX);
  const rows = [
    row(0, { file: { name: path } }),
    row(1, { file: { name: `../../../..${path}` } }),
  ];
  const zip = zipOf({
    'activities.csv': toCsv(activitiesTable(rows)),
    '../stray.gpx': GPX,
  });
  const entries = await read('a.zip', zip);
  expect(entries.map(entry => entry.activity.polyline)).toEqual([null, null]);
});

describe('in the worker', () => {
  const track = (n, seconds) => ({
    name: `activities/${n}.fit`,
    content: fitFile([
      {
        sport: 'running',
        segments: [line({ startMs: row(n).startMs, seconds })],
      },
    ]),
  });

  test('more rows than it may run ahead arrive whole and in order', async () => {
    const zip = stravaArchive(
      Array.from({ length: 250 }, (_, n) => row(n, { file: track(n, 30) })),
    );
    expect(await collect(readInWorker(upload('a.zip', zip)))).toEqual(
      await read('a.zip', zip),
    );
  });

  test('a refusal keeps its message', async () => {
    await expect(
      collect(readInWorker(upload('a.zip', zipOf({})))),
    ).rejects.toThrow(/holds no FIT, GPX or TCX/);
  });

  test('a track that fills the memory cap is reported by name, and the rest go in', async () => {
    const rows = [30, 400_000, 30].map((seconds, n) =>
      row(n, { file: track(n, seconds) }),
    );
    const entries = await collect(
      readInWorker(upload('a.zip', stravaArchive(rows)), { heapMb: 64 }),
    );
    expect(entries).toMatchObject([
      { activity: { polyline: expect.any(String) } },
      {
        title: 'activities/1.fit',
        reason: expect.stringMatching(/more memory/),
      },
      { activity: { polyline: null, distanceM: 1812.4 } },
      { activity: { polyline: expect.any(String) } },
    ]);
  });
});
