// What real phones do: they smooth their altitudes, fall silent, and measure from the ellipsoid.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  descentM,
  heightsAboveSea,
  withDescent,
} from '../../src/track/heights';
import { seaLevelM } from '../../src/track/seaLevel';
import { shownSplits } from '../../src/track/splits';
import {
  liveFigures,
  replayTrack,
  summariseTrack,
} from '../../src/track/track';
import { fixAt, line, near, path, START, summary } from './paths';

const wave = (second, metres, period) =>
  metres * Math.sin((2 * Math.PI * second) / period);

test('P1: an altitude that the phone smoothed, and that wanders, is no climb', () => {
  const fixes = path(
    3600,
    s => [s * 5.5, 0, 45 + wave(s, 3.5, 95) + wave(s, 4, 700)],
    2,
  );
  expect(summary(fixes, [], 'ride').elevGainM).toBeLessThan(30);
});

test('a phone with a steady altitude keeps its small hills', () => {
  const fixes = path(3000, s => [s * 3, 0, 500 + wave(s - 75, 3, 300)]);
  expect(summary(fixes).elevGainM).toSatisfy(near(60, 0.03));
});

const atSeconds = seconds => seconds.map(s => fixAt(s, s * 4));

test('P2: a phone that wakes now and then loses no distance', () => {
  const bursts = [2000, 3000, 4000, 4990].flatMap(s => [s, s + 5, s + 10]);
  expect(summary(atSeconds([0, ...bursts]), [], 'ride').distanceM).toBeCloseTo(
    20_000,
    0,
  );
});

test('P3: a wobble after a silence costs none of the fixes before it', () => {
  const fixes = [
    ...atSeconds([0, 5, 2000, 2001]),
    ...line(99, 4, { from: 2002, north: 8028 }),
  ];
  expect(summary(fixes, [], 'ride').distanceM).toBeCloseTo(8424, 0);
});

test('any run of bursts and silences keeps its distance, with or without a wild fix in a silence', () => {
  const burst = fc.record({
    silence: fc.integer({ min: 80, max: 3000 }),
    count: fc.integer({ min: 1, max: 7 }),
    every: fc.constantFrom(1, 5, 20),
  });
  fc.assert(
    fc.property(
      fc.array(burst, { minLength: 3 }),
      fc.boolean(),
      (bursts, isWild) => {
        let second = 0;
        const groups = bursts.map(({ silence, count, every }) => {
          second += silence;
          return atSeconds(
            Array.from({ length: count }, () => (second += every)),
          );
        });
        const fixes = groups.flat();
        const trueM = ((fixes.at(-1).t - fixes[0].t) / 1000) * 4;
        if (isWild)
          fixes.push(fixAt((groups[2][0].t - START) / 1000 - 40, 0, 500_000));
        expect(summary(fixes).distanceM).toBeCloseTo(trueM, 0);
      },
    ),
  );
});

test('bursts after a lift that was too fast to bridge still count', () => {
  const later = [2000, 3000].flatMap(s =>
    line(2, 4, { from: s, north: 50_000 + s * 4 }),
  );
  expect(summary([...line(250, 4), ...later]).distanceM).toBeCloseTo(5008, 0);
});

test('a fix from before Start is never the first', () => {
  const track = replayTrack(
    'run',
    [fixAt(-600, 0, 2000), ...line(250, 4)],
    [],
    START,
  );
  expect(summariseTrack(track).distanceM).toBeCloseTo(1000, 0);
});

/** 200 m up in 2 km, then 500 m down in 5 km. */
const overAPass = path(1750, s => [s * 4, 0, 1200 - Math.abs(s - 500) * 0.4]);
const netRises = splits =>
  splits.map(
    split => Math.round((split.elevGainM - split.elevLossM) / 10) * 10,
  );

test('descent is counted beside climb, in all and by split', () => {
  const saved = summary(overAPass);
  const { kmSplits } = saved.detail;
  expect(descentM(saved)).toSatisfy(near(500, 0.01));
  expect(netRises(kmSplits)).toEqual([100, 100, -100, -100, -100, -100, -100]);
  expect(netRises(shownSplits(kmSplits, 5, saved))).toEqual([-100, -200]);
  expect(descentM({ ...saved, elevGainM: saved.elevGainM + 40 })).toSatisfy(
    near(540, 0.01),
  );
});

test('splits that were saved without descent get it from the profile', () => {
  const { kmSplits, heights } = summary(overAPass).detail;
  const old = kmSplits.map(({ elevLossM: _, ...split }) => split);
  expect(netRises(withDescent(old, heights))).toEqual(netRises(kmSplits));
});

test.each([
  [{ lat: 39.2, lon: -120.2 }, -23.6],
  [{ lat: 6, lon: 80 }, -99],
  [{ lat: 90, lon: 180 }, 13.6],
  [{ lat: -90, lon: -180 }, -29.5],
])('sea level at %o is near that of EGM96', (point, metres) => {
  expect(Math.abs(seaLevelM(point) - metres)).toBeLessThan(3);
});

test("a recording's heights are shown above sea level, and a file's as they are", () => {
  const track = replayTrack('run', line(100, 3), []);
  const saved = summariseTrack(track);
  expect(liveFigures(track).altM).toSatisfy(near(448, 0.005));
  expect(heightsAboveSea({ ...saved, source: 'gps' })[0][1]).toSatisfy(
    near(448, 0.005),
  );
  expect(heightsAboveSea({ ...saved, source: 'file' })[0][1]).toBe(500);
});
