import { gzipSync } from 'node:zlib';
import { stravaArchive, zipOf } from '@eqt/utils/files/archive';
import { fitFile } from '@eqt/utils/files/fitFile';
import { gpxFile } from '@eqt/utils/files/xmlFiles';
import { expect, test } from 'vitest';
import { readUpload } from '../../src/lib/imports/files/readUpload';
import { collect, line, read, row, upload } from './support';

const outing = n => ({
  sport: 'running',
  segments: [line({ startMs: row(n).startMs, seconds: 60 })],
});

const MIXED = zipOf({
  '2026/July/a.GPX': gpxFile(outing(0)),
  '2026/b.fit.gz': gzipSync(fitFile([outing(1), outing(2)])),
  'cut.tcx': '<TrainingCenterDatabase>',
  'track.kml': '<kml/>',
  'photo.jpg': 'a photo',
  '__MACOSX/2026/._b.fit.gz': 'resource fork',
  'original.zip': zipOf({ 'c.fit': fitFile([outing(3)]) }),
  'export_7001.zip': stravaArchive([row(4), row(5)]),
  'broken.zip': 'PK and no more',
  'deep.zip': zipOf({ 'deeper.zip': zipOf({ 'd.gpx': gpxFile(outing(6)) }) }),
});

test('a zip gives each activity file in it, and in the zips in it, a line', async () => {
  const entries = await read('all.zip', MIXED);
  const found = day => ({
    activity: { startedAt: `2026-07-0${day}T06:00:00.000Z` },
  });
  const refused = (title, cause) => ({
    outcome: 'unreadable',
    title,
    reason: expect.stringMatching(cause),
  });
  expect(entries).toMatchObject([
    ...[4, 5, 6].map(found),
    refused('cut.tcx', /cut short/),
    refused('track.kml', /not a FIT, GPX or TCX/),
    ...[7, 8, 9].map(found),
    refused('broken.zip', /damaged/),
    refused('deeper.zip', /two zips deep/),
  ]);
  expect(new Set(entries.map(({ key }) => key)).size).toBe(entries.length);
});

test('a file is known as the same in a zip and by itself', async () => {
  const [alone] = await read('a.gpx', gpxFile(outing(0)));
  const [zipped] = await read('all.zip', MIXED);
  expect(zipped.activity).toEqual(alone.activity);
});

test('reading goes on from any step', async () => {
  const file = upload('all.zip', MIXED);
  const steps = [];
  for await (const step of readUpload(file)) steps.push(step);
  for (const from of steps.keys())
    expect(await collect(readUpload(file, { from, oversized: null }))).toEqual(
      steps.slice(from).flat(),
    );
});
