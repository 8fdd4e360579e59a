// Synthetic outings whose true totals are known.
import { replayTrack, summariseTrack } from '../../src/track/track';

export const START = Date.UTC(2026, 4, 1, 6);
export const METRES_PER_DEGREE = 111_194.92664;

export const at = second => START + second * 1000;

export const fixAt = (second, north, east = 0, altM = 500) => ({
  t: at(second),
  lat: 46 + north / METRES_PER_DEGREE,
  lon: 7 + east / METRES_PER_DEGREE / Math.cos((46 * Math.PI) / 180),
  altM,
  accuracyM: 5,
});

/** A fix at each `every` seconds, where `place(second)` gives north, east and altitude. */
export const path = (seconds, place, every = 1) =>
  Array.from({ length: Math.floor(seconds / every) + 1 }, (_, i) =>
    fixAt(i * every, ...place(i * every)),
  );

/** Due north. */
export const line = (seconds, speed, { from = 0, north = 0, every = 1 } = {}) =>
  path(seconds, second => [north + second * speed], every).map(fix => ({
    ...fix,
    t: fix.t + from * 1000,
  }));

export const summary = (fixes, pauses = [], sport = 'run') =>
  summariseTrack(replayTrack(sport, fixes, pauses));

/** Lane one of a 400 m track. */
export function lap(metres) {
  const [straight, radius] = [84.39, 36.8];
  const half = straight + Math.PI * radius;
  const side = metres % (2 * half) < half ? 1 : -1;
  const along = metres % half;
  const angle = Math.max(0, along - straight) / radius;
  return [
    side *
      (Math.min(along, straight) - straight / 2 + radius * Math.sin(angle)),
    -side * radius * Math.cos(angle),
  ];
}

/** Turns through 140° every 60 m, climbing 15%. */
export function switchbacks(metres) {
  const across = 60 - Math.abs((metres % 120) - 60);
  return [
    metres * Math.sin(0.35),
    across * Math.cos(0.35),
    500 + metres * 0.15,
  ];
}

/** Adds slowly wandering error, of 3 m per axis and 6 m in height. */
export function withDrift(fixes, seed) {
  let state = seed * 7919;
  const random = () =>
    (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const normal = () =>
    Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const wander =
    (size, seconds, value = 0) =>
    () =>
      (value += -value / seconds + size * Math.sqrt(2 / seconds) * normal());
  const [north, east, up] = [wander(3, 60), wander(3, 60), wander(6, 150)];
  return fixes.map(fix => ({
    ...fix,
    lat: fix.lat + north() / METRES_PER_DEGREE,
    lon: fix.lon + (1.44 * east()) / METRES_PER_DEGREE,
    altM: fix.altM + up() + 0.4 * normal(),
  }));
}

/** Within this share of the truth. */
export const near = (truth, share) => value =>
  Math.abs(value - truth) <= truth * share;
