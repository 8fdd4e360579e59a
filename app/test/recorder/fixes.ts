export const START = Date.UTC(2026, 4, 1, 6);

const METRES_PER_DEGREE = 111_194.93;

/** A fix `second`s after START, so many metres from a fixed place. */
export const fixAt = (second, northM, { eastM = 0, ...rest } = {}) => ({
  t: START + second * 1000,
  lat: 46 + northM / METRES_PER_DEGREE,
  lon: 7 + eastM / (METRES_PER_DEGREE * Math.cos((46 * Math.PI) / 180)),
  altM: 500,
  accuracyM: 5,
  ...rest,
});

/** Due north, with a fix at both ends. */
export const line = ({
  seconds,
  speed = 2.5,
  from = 0,
  fromM = 0,
  every = 1,
}) =>
  Array.from({ length: seconds / every + 1 }, (_, i) =>
    fixAt(from + i * every, fromM + i * every * speed),
  );

/** Bends and hills that never repeat, at about 2 m/s. */
export const trailFix = second =>
  fixAt(second, 1.5 * second + 120 * Math.sin(second / 170), {
    eastM: 300 * Math.sin(second / 290) + 9 * Math.sin(second / 23),
    altM: 900 + 200 * Math.sin(second / 2300) + 12 * Math.sin(second / 130),
  });

export function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
