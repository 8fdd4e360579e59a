import { expect, test } from 'vitest';
import { trackDetailSchema } from '../../src/api/activities';
import { decodeRoute } from '../../src/track/line';
import {
  addFixes,
  liveFigures,
  pauseTrack,
  replayTrack,
  resumeTrack,
  startTrack,
  summariseTrack,
  trackLine,
} from '../../src/track/track';
import {
  at,
  lap,
  line,
  METRES_PER_DEGREE,
  near,
  path,
  START,
  summary,
  switchbacks,
  withDrift,
} from './paths';

const SEEDS = [1, 2, 3, 4, 5];

test.each([
  ['laps of a track', 4, lap, 0.015],
  ['switchbacks at a hike', 1, switchbacks, 0.06],
  ['a straight road', 3, metres => [metres], 0.015],
])('%s measure true, with and without drift', (_, speed, shape, share) => {
  const fixes = path(3000, s => shape(s * speed));
  expect(summary(fixes).distanceM).toSatisfy(near(3000 * speed, share));
  for (const seed of SEEDS) {
    const { distanceM, movingSec } = summary(withDrift(fixes, seed));
    expect(distanceM).toSatisfy(near(3000 * speed, share));
    expect(movingSec).toSatisfy(near(3000, 0.02));
  }
});

test.each(SEEDS)(
  'drift hides no mountain, and an hour standing adds nothing (seed %d)',
  seed => {
    expect(
      summary(withDrift(path(6000, switchbacks), seed)).elevGainM,
    ).toSatisfy(near(900, 0.05));
    expect(
      summary(
        withDrift(
          path(3600, () => [0]),
          seed,
        ),
      ),
    ).toMatchObject({
      distanceM: 0,
      elevGainM: 0,
      movingSec: 0,
      polyline: null,
    });
  },
);

test('auto-pause stops the moving clock after 10 s, and not for a shorter halt', () => {
  const withHalt = seconds =>
    path(200 + seconds, s => [
      3 * (Math.min(s, 100) + Math.max(0, s - 100 - seconds)),
    ]);
  expect(summary(withHalt(7)).movingSec).toBe(207);
  expect(summary(withHalt(120)).movingSec).toSatisfy(near(200, 0.04));
  expect(summary(withHalt(120)).distanceM).toBeCloseTo(600, 0);
  const figuresAt = second =>
    liveFigures(replayTrack('run', withHalt(120).slice(0, second + 1), []));
  expect(figuresAt(100)).toMatchObject({
    autoPaused: false,
    speed: expect.closeTo(3, 1),
  });
  expect(figuresAt(108).autoPaused).toBe(false);
  expect(figuresAt(114)).toMatchObject({ autoPaused: true, speed: 0 });
  expect(figuresAt(230).autoPaused).toBe(false);
});

test.each([
  [
    'the date line',
    degrees => ({
      lat: 1e-6,
      lon: degrees < 0 ? 180 + degrees : degrees - 180,
    }),
  ],
  [
    'the North Pole',
    degrees => ({ lat: 90 - Math.abs(degrees), lon: degrees < 0 ? 10 : -170 }),
  ],
  [
    'the South Pole',
    degrees => ({ lat: Math.abs(degrees) - 90, lon: degrees < 0 ? 10 : -170 }),
  ],
])('a run across %s is as long as any other', (_, place) => {
  const fixes = line(500, 4).map((fix, s) => ({
    ...fix,
    ...place((s * 4 - 1000) / METRES_PER_DEGREE),
  }));
  expect(summary(fixes).distanceM).toBeCloseTo(2000, 0);
});

test('fixes from before a pause count when they arrive after it', () => {
  const fixes = line(300, 4);
  const track = startTrack('run', START);
  addFixes(track, fixes.slice(0, 80));
  pauseTrack(track, at(100));
  resumeTrack(track, at(200));
  addFixes(track, fixes.slice(80));
  expect(summariseTrack(track)).toEqual(summary(fixes, [[at(100), at(200)]]));
  expect(liveFigures(track).distanceM).toBeCloseTo(800, 0);
});

test.each([
  ['one segment', 0],
  ['over two thousand pauses', 80],
])(
  '48 hours in %s stay within the limits of the map and the upload',
  (_, pauseEvery) => {
    const seconds = 48 * 3600;
    const fixes = path(seconds, s => [
      s * 1.5,
      150 * Math.sin(s / 90),
      900 + 800 * Math.sin(s / 3000),
    ]);
    const pauses = Array.from(
      { length: pauseEvery && seconds / pauseEvery },
      (_, i) => [at(i * pauseEvery), at(i * pauseEvery + 5)],
    );
    const track = replayTrack('run', fixes, pauses);
    const { polyline, detail } = summariseTrack(track);
    expect(
      trackLine(track).flatMap(part => part.points).length,
    ).toBeLessThanOrEqual(2000);
    expect(decodeRoute(polyline, detail)).toHaveLength(trackLine(track).length);
    expect(trackDetailSchema.safeParse(detail).success).toBe(true);
    expect(JSON.stringify({ polyline, detail }).length).toBeLessThan(100_000);
    expect(JSON.stringify(track.filter).length).toBeLessThan(4000);
    if (!pauseEvery)
      expect(Math.max(...detail.heights.map(([, altM]) => altM))).toSatisfy(
        near(1700, 0.005),
      );
  },
  60_000,
);

test('a route that was mangled on its way draws what it can', () => {
  expect(decodeRoute(null, null)).toEqual([]);
  expect(
    decodeRoute('~~~~~~~~~~~~', { segmentStarts: [99], bridgeEnds: [7] }),
  ).toEqual([]);
});
