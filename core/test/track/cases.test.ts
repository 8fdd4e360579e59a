import { expect, test } from 'vitest';
import { decodeRoute } from '../../src/track/line';
import {
  addFixes,
  liveFigures,
  replayTrack,
  startTrack,
  summariseTrack,
} from '../../src/track/track';
import { formatDistance, formatRate } from '../../src/units/format';
import { at, fixAt, line, near, path, START, summary } from './paths';

const kilometre = (options = {}) => line(250, 4, options);

test('R3: lost signal is bridged, labelled and dashed', () => {
  const { distanceM, movingSec, polyline, detail } = summary([
    ...kilometre(),
    ...kilometre({ from: 1450, north: 4000 }),
  ]);
  expect(distanceM).toBeCloseTo(5000, 0);
  expect(movingSec).toBe(1700);
  expect(detail.bridgedM).toBeCloseTo(3000, 0);
  expect(detail.noGpsSec).toBe(1200);
  expect(decodeRoute(polyline, detail).map(part => !!part.dashed)).toEqual([
    false,
    true,
    false,
  ]);
});

test('a gap too fast for the sport is neither credited nor drawn', () => {
  const fixes = [...kilometre(), ...kilometre({ from: 550, north: 4000 })];
  const run = summary(fixes);
  expect(run.distanceM).toBeCloseTo(2000, 0);
  expect(decodeRoute(run.polyline, run.detail)).toHaveLength(2);
  expect(summary(fixes, [], 'ride').distanceM).toBeCloseTo(5000, 0);
});

test('an hour indoors adds no distance or moving time', () => {
  const { distanceM, movingSec } = summary([
    ...kilometre(),
    ...kilometre({ from: 3850, north: 1000 }),
  ]);
  expect(distanceM).toBeCloseTo(2000, 0);
  expect(movingSec).toSatisfy(near(500, 0.02));
});

test.each([
  ['2 km east', [fixAt(-1, 0, 2000)]],
  ['20 m east', [fixAt(-1, 0, 20)]],
  ['50 km east, ten minutes earlier', [fixAt(-600, 0, 50_000)]],
  ['repeated three times', [-3, -2, -1].map(second => fixAt(second, 0, 60))],
  [
    'repeated for ten seconds',
    Array.from({ length: 10 }, (_, i) => fixAt(i - 10, 0, 2000)),
  ],
])(
  'R4: a wrong first fix (%s) costs no distance and no good fixes',
  (_, wrong) => {
    const { distanceM, polyline, detail } = summary([...wrong, ...kilometre()]);
    expect(distanceM).toBeCloseTo(1000, 0);
    expect(decodeRoute(polyline, detail)).toHaveLength(1);
  },
);

test.each([
  [3, 50_000],
  [15, 50_000],
  [3, 24],
  [1, 100],
])('R5: %d fixes %d m away add nothing', (count, east) => {
  const fixes = line(1250, 4).map((fix, i) =>
    i >= 600 && i < 600 + count ? fixAt(i, i * 4, east) : fix,
  );
  expect(summary(fixes).distanceM).toBeCloseTo(5000, 0);
});

test('a wrong fix on regaining the signal does not lengthen the bridge', () => {
  const fixes = [
    ...kilometre(),
    fixAt(549, 2000, 800),
    ...kilometre({ from: 550, north: 2000 }),
  ];
  expect(summary(fixes).distanceM).toBeCloseTo(3000, 0);
});

test('R6: (0, 0) and broken values are dropped', () => {
  const late = fixAt(3 * 86_400, 1100);
  const broken = [
    { lat: 0, lon: 0, accuracyM: 0 },
    { lat: NaN },
    { lon: 181 },
    { accuracyM: -1 },
    { accuracyM: NaN },
    { t: Infinity },
  ];
  const { distanceM, lastFixAt } = summary([
    ...kilometre(),
    ...broken.map(fault => ({ ...late, ...fault })),
  ]);
  expect(distanceM).toBeCloseTo(1000, 0);
  expect(lastFixAt).toBe(at(250));
});

test('exactly 30 m and exactly 25 or 30 m/s pass, and no more', () => {
  const distanceWith = accuracyM =>
    summary(kilometre().map(fix => ({ ...fix, accuracyM }))).distanceM;
  expect(distanceWith(30)).toBeCloseTo(1000, 0);
  expect(distanceWith(30.1)).toBe(0);
  expect(summary(line(100, 25)).distanceM).toBeCloseTo(2500, 0);
  expect(summary(line(100, 25.1)).distanceM).toBe(0);
  expect(summary(line(100, 30), [], 'ride').distanceM).toBeCloseTo(3000, 0);
  expect(summary(line(100, 30.1), [], 'ride').distanceM).toBe(0);
});

test('R7: no distance, climb or line crosses a pause', () => {
  const ferry = line(998, 5, { from: 251, north: 1005 });
  const after = kilometre({ from: 1250, north: 6000 }).map(fix => ({
    ...fix,
    altM: 800,
  }));
  const result = summary(
    [...kilometre(), ...ferry, ...after],
    [[at(250), at(1250)]],
  );
  expect(result.distanceM).toBeCloseTo(2000, 0);
  expect(result).toMatchObject({
    movingSec: 500,
    elevGainM: 0,
    detail: { noGpsSec: 0 },
  });
  expect(result.pauses).toHaveLength(1);
  expect(decodeRoute(result.polyline, result.detail)).toHaveLength(2);
});

test.each([15, 60, 120])(
  'R8: a fix every %d s is moving all the while',
  every => {
    const { distanceM, movingSec } = summary(line(600, 3, { every }));
    expect(distanceM).toBeCloseTo(1800, 0);
    expect(movingSec).toBe(600);
  },
);

test.each([2, 5, 10])(
  'a place that is renewed only every %d s loses no distance',
  every => {
    const fixes = path(600, s => [10 * (s - (s % every))]);
    expect(summary(fixes, [], 'ride').distanceM).toBeCloseTo(6000, 0);
  },
);

test('each fix arriving twice, moments apart, loses no distance', () => {
  const fixes = line(600, 15).flatMap(fix => [fix, { ...fix, t: fix.t + 5 }]);
  expect(summary(fixes, [], 'ride').distanceM).toBeCloseTo(9000, 0);
});

test('R9: a slow climb keeps its distance, height and pace', () => {
  const { distanceM, elevGainM, movingSec } = summary(
    path(1000, s => [s * 0.4, 0, 500 + s * 0.12]),
  );
  expect(distanceM).toSatisfy(near(400, 0.01));
  expect(elevGainM).toSatisfy(near(120, 0.01));
  expect(formatRate('run', distanceM, movingSec, 'km')).toMatch(/^4[12]:/);
});

test('R10: batches may be unsorted and may repeat', () => {
  const fixes = line(10, 3);
  const track = startTrack('run', START);
  for (const batch of [
    [0, 1, 2, 3, 4, 5],
    [8, 7, 6],
    [5, 9, 10],
  ])
    addFixes(
      track,
      batch.map(i => fixes[i]),
    );
  expect(liveFigures(track).distanceM).toBeCloseTo(30, 1);
  expect(liveFigures(track).movingSec).toBe(10);
});

test.each([null, NaN, 0, 9e9])(
  'R11: every tenth altitude being %s makes no climb and no dip',
  missing => {
    const { elevGainM, detail } = summary(
      path(600, s => [s * 3, 0, s % 10 === 9 ? missing : 1500]),
    );
    expect(elevGainM).toBe(0);
    expect(new Set(detail.heights.map(([, altM]) => altM))).toEqual(
      new Set([1500]),
    );
  },
);

test.each([
  ['alternating', s => (s % 2 ? 2 : -2)],
  ['irregular', s => 2 * Math.sin(s * s)],
])('R12: %s jitter is no climb, and a gentle rise is', (_, jitter) => {
  const fixes = path(1600, s => [
    s * 3,
    0,
    500 + (s < 600 ? jitter(s) : (s - 600) / 10),
  ]);
  const track = replayTrack('run', fixes.slice(0, 600), []);
  expect(liveFigures(track).elevGainM).toBe(0);
  addFixes(track, fixes.slice(600));
  expect(liveFigures(track).elevGainM).toSatisfy(near(100, 0.04));
  expect(summariseTrack(track).elevGainM).toBe(liveFigures(track).elevGainM);
});

test('by a barometer only rises over 3 m count, and a recalibration is none', () => {
  const gain = altitude =>
    summary(
      path(1200, s => [s * 3, 0, altitude(s)]).map(fix => ({
        ...fix,
        accuracyM: null,
      })),
    ).elevGainM;
  const waves = height => s =>
    500 - (height / 2) * Math.cos((s * Math.PI) / 60);
  expect(gain(waves(2.9))).toBe(0);
  expect(gain(waves(3.5))).toSatisfy(near(35, 0.02));
  expect(gain(s => (s < 600 ? 500 : 560))).toBe(0);
});

test('R15: six miles make six splits', () => {
  const { distanceM, movingSec, detail } = summary(line(3600, 9656.064 / 3600));
  expect(formatDistance(distanceM, 'mi')).toBe('6.00 mi');
  expect(formatRate('run', distanceM, movingSec, 'mi')).toBe('10:00 /mi');
  expect(
    detail.mileSplits.map(split =>
      formatRate('run', split.distanceM, split.movingSec, 'mi'),
    ),
  ).toEqual(Array(6).fill('10:00 /mi'));
  expect(detail.kmSplits).toHaveLength(10);
});
