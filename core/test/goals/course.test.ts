import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { goalInputSchema } from '../../src/api/goals';
import { coursesIn } from '../../src/goals/course';
import { goalQuest } from '../../src/goals/quest';
import { typedTarget } from '../../src/goals/typed';
import { trailOf } from '../../src/trail/trail';
import { gpx, HILL_RACE, points, track, waypoint } from './gpx';

const read = text => coursesIn(text, 'from the file')[0];
const stops = text =>
  read(text).course.checkpoints.map(
    ({ name, km }) => `${name} ${Math.round(km)}`,
  );

describe("a race's GPX", () => {
  test('gives its length, climb and waypoints in the order of the course', () => {
    const { name, lengthM, course } = read(HILL_RACE);
    expect([name, lengthM]).toEqual(['Hill Race', 30_000]);
    expect(course.climbM).toBeCloseTo(1000, -1);
    expect(stops(HILL_RACE)).toEqual([
      'Start 0',
      'Bridge 8',
      'Summit hut 20',
      'Finish 30',
    ]);
    expect(course.checkpoints[2]).toMatchObject({
      heightM: 2000,
      about: 'Soup & tea',
    });
  });

  test('is stretched to the official length', () => {
    const { course } = read(HILL_RACE);
    const quest = goalQuest('id', 'owner', {
      title: 'Hill',
      sport: 'run',
      targetM: 33_000,
      course,
    });
    expect(trailOf(quest).places.map(({ amount }) => amount)).toEqual([
      0, 8800, 22_000, 33_000,
    ]);
  });

  test('passes an aid station twice on an out and back, and leaves out turns and far places', () => {
    const file = gpx(
      waypoint('Start', 0),
      waypoint('Lake', 4),
      waypoint('Mill out', 7),
      waypoint('Mill in', 7),
      waypoint('Car park', 5, 2),
      waypoint('Left', 2),
      waypoint('Onto B123', 3, 0, '<type>Right</type>'),
      track('There and back', [0, 10, 0]),
    );
    expect(stops(file)).toEqual([
      'Start 0',
      'Lake 4',
      'Mill out 7',
      'Mill in 13',
      'Lake (2) 16',
      'Finish 20',
    ]);
  });

  test('joins stages, but offers a choice of loops from one start', () => {
    const lengths = (...tracks) =>
      coursesIn(gpx(...tracks), 'Race').map(
        ({ name, lengthM }) => `${name} ${Math.round(lengthM / 1000)}`,
      );
    expect(lengths(track('Day 1', [0, 10]), track('Day 2', [10, 25]))).toEqual([
      'Race 25',
      'Day 2 15',
      'Day 1 10',
    ]);
    expect(
      lengths(track('Short', [0, 5, 0]), track('Long', [0, 10, 0])),
    ).toEqual(['Long 20', 'Race 30', 'Short 10']);
  });

  test.each([
    ['missing', () => null, null],
    ['all zero', () => 0, null],
    ['with holes', km => (km > 2 && km < 3 ? 0 : 100 + 10 * km), 100],
    ['jittery', km => 100 + (Math.round(km * 20) % 2) * 4, 0],
  ])('takes heights that are %s', (_, heightAt, climbM) => {
    expect(read(gpx(track('', [0, 10], heightAt))).course.climbM).toBe(climbM);
  });

  test('may be a route, with decimal commas, a byte-order mark and no name', () => {
    const route = gpx(
      `<rte>${points([0, 5], undefined, 'rtept').replaceAll('.', ',')}</rte>`,
    );
    expect(read(`\uFEFF ${route}`)).toMatchObject({
      name: 'from the file',
      lengthM: 5000,
    });
  });

  test.each([
    ['PK\u0003\u0004', /not a GPX file/],
    ['<TrainingCenterDatabase/>', /not a GPX file/],
    ['', /not a GPX file/],
    [HILL_RACE.slice(0, 9000), /cut short/],
    [gpx(waypoint('Alone', 1)), /no track or route/],
    [gpx(track('Short', [0, 0.5])), /too short for a quest/],
    [HILL_RACE.replaceAll('lat="45.1', 'lat="N45.1'), /no readable latitude/],
    [gpx('<a>'.repeat(99)), /nested/],
  ])('is refused with the cause (%#)', (text, cause) => {
    expect(() => read(text)).toThrow(cause);
  });

  test('always gives a course that can be saved', () => {
    const km = fc.integer({ min: 0, max: 4000 }).map(each => each / 100);
    fc.assert(
      fc.property(
        fc.array(km, { maxLength: 6 }),
        fc.array(fc.tuple(fc.stringMatching(/^[a-z 🏔]{0,90}$/u), km), {
          maxLength: 90,
          size: 'max',
        }),
        (marks, places) => {
          const file = gpx(
            ...places.map(place => waypoint(...place)),
            track('Race', [0, 5, ...marks]),
          );
          const { course, lengthM: targetM } = read(file);
          goalInputSchema.parse({
            title: 'Race',
            sport: 'run',
            targetM,
            course,
          });
        },
      ),
      { numRuns: 15 },
    );
  });
});

test.each([
  ['3000', 3_000_000],
  ['3,000', 3_000_000],
  ['2.500 km', 2_500_000],
  ['10 000', 10_000_000],
  ['42,2', 42_200],
  ['100 mi', 160_934.4],
  ['42,195', /two ways/],
  ['0.5', /at least 1 km/],
  ['200000', /at most/],
  ['', /filled in/],
])('a goal typed as "%s" is %s', (text, expected) => {
  const { data, error } = typedTarget('km').safeParse(text);
  if (typeof expected === 'number') expect(data).toBeCloseTo(expected);
  else expect(error.issues[0].message).toMatch(expected);
});
