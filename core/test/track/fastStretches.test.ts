import { expect, test } from 'vitest';
import { lengthM, looksLikeRide } from '../../src/track/fastStretches';
import { liveFigures, outlineTrack, replayTrack } from '../../src/track/track';
import { fixAt, near, path, withDrift } from './paths';

/** Parts of [metres, m/s, slope], one after another, due north. */
function journey(...parts) {
  const fixes = [fixAt(0, 0, 0, 2000)];
  let [north, altM] = [0, 2000];
  for (const [metres, speed, slope = 0] of parts)
    for (let left = metres; left > 0; left -= speed)
      fixes.push(
        fixAt(fixes.length, (north += speed), 0, (altM += speed * slope)),
      );
  return fixes;
}

const fastIn = (sport, fixes) =>
  outlineTrack(replayTrack(sport, fixes, [])).fast;
const kilometres = stretches =>
  stretches.map(({ fromM, toM }) =>
    [fromM, toM].map(metres => Math.round(metres / 100) / 10),
  );

test('a shuttle in the middle of a run is found, with and without drift', () => {
  const fixes = journey([2000, 3], [1500, 12], [6000, 3]);
  expect(lengthM(fastIn('run', fixes).impossible)).toSatisfy(near(1500, 0.015));
  expect(liveFigures(replayTrack('run', fixes, [])).believableM).toSatisfy(
    near(8000, 0.005),
  );
  for (const seed of [1, 2, 3])
    expect(
      kilometres(fastIn('run', withDrift(fixes, seed)).impossible),
    ).toEqual([[2, 3.5]]);
});

test('the drives to the trail and home are two stretches, however long the first', () => {
  const fixes = journey([60, 1], [30_000, 20], [3000, 3], [5000, 20], [60, 1]);
  expect(kilometres(fastIn('run', fixes).impossible)).toEqual([
    [0, 30.1],
    [33.1, 38.1],
  ]);
});

test('a drive through town, with its red lights, is one stretch to the end', () => {
  const throughTown = s =>
    13 * (Math.floor(s / 90) * 60 + Math.min(60, s % 90));
  const fixes = path(2500, s => [
    3 * Math.min(s, 1800) + throughTown(Math.max(0, s - 2000)),
  ]);
  expect(fastIn('run', fixes).impossible).toMatchObject([
    { fromM: expect.closeTo(5400, -2), toM: expect.closeTo(9950, 0) },
  ]);
  expect(fastIn('ride', fixes).doubtful).toEqual([]);
});

test('60 km/h on the flat is doubtful on a ride, and 100 km/h impossible', () => {
  const fast = fastIn('ride', journey([20_000, 7], [14_000, 16.7]));
  expect(fast.impossible).toEqual([]);
  expect(kilometres(fast.doubtful)).toEqual([[20, 34]]);
  expect(fastIn('ride', journey([14_000, 27])).impossible).toHaveLength(1);
});

test('a record mile is possible, and an Alpine descent not even doubtful', () => {
  expect(fastIn('run', journey([1609, 7.22])).impossible).toEqual([]);
  expect(fastIn('ride', journey([12_000, 19, -0.07])).doubtful).toEqual([]);
});

test.each([
  ['a ride', true, [[7000, 8]]],
  [
    'a ride with a hill in it',
    true,
    [
      [3000, 9],
      [2000, 4.5],
      [3000, 9],
    ],
  ],
  [
    'a run and a long drive',
    false,
    [
      [8000, 3],
      [50_000, 20],
    ],
  ],
  ['a fast run', false, [[10_000, 4.8]]],
])('recorded as a run, %s looks like a ride: %s', (_, expected, parts) => {
  const track = replayTrack('run', journey(...parts), []);
  expect(
    looksLikeRide(liveFigures(track), outlineTrack(track).fast.impossible),
  ).toBe(expected);
});
