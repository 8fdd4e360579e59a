import type { Point } from '../api/common';
import { EARTH_RADIUS_M, haversineM } from '../geo/distance';
import { pointBetween } from '../geo/route';
import { decodeRoute } from '../track/line';

/** A route, with the distance along it at each point. */
export interface Ground {
  points: Point[];
  alongM: number[];
  lengthM: number;
}

/** One way in which two routes run together. */
export interface Alignment {
  /** How far along the first route the second begins. It is negative if the second begins before it. */
  offsetM: number;
  /** The part of the shorter route that lies on the longer, in the same direction. */
  share: number;
  /** They stay together until one of them ends. */
  unbroken: boolean;
}

const SAMPLES = 32;
const MOST_POINTS = 2000;
const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** A scribble shorter than this shows no ground. */
export const SHORTEST_ROUTE_M = 500;

/** Below this, routes only cross, or leave by the same street. */
const LEAST_SHARE = 0.3;

/** Stray fixes and short cuts may take up the rest. */
const UNBROKEN = 0.8;

/** Strava may leave this much off the ends of a route, to hide where it starts. */
const PRIVATE_M = 2000;
const MOST_STRETCH = 1.4;

export function toGround(
  polyline: string | null,
  distanceM: number,
): Ground | null {
  const all = decodeRoute(polyline, null).flatMap(line => line.points);
  const every = Math.ceil(all.length / MOST_POINTS);
  const points = all.filter((_, index) => index % every === 0);
  let drawnM = 0;
  const drawn = points.map(
    (point, index) => (drawnM += haversineM(points[index - 1] ?? point, point)),
  );
  if (drawnM < SHORTEST_ROUTE_M) return null;
  // A simplified line is shorter than the ground that it stands for.
  const stretch = Math.min(
    MOST_STRETCH,
    Math.max(1, (distanceM - PRIVATE_M) / drawnM),
  );
  const alongM = drawn.map(metres => metres * stretch);
  return { points, alongM, lengthM: drawnM * stretch };
}

/** How far a line may lie from the true path. Strava's summary of a long route cuts corners. */
const strayM = ({ points, lengthM }: Ground): number =>
  Math.max(75, lengthM / Math.max(150, 2.5 * points.length));

function samplesOf({
  points,
  alongM,
  lengthM,
}: Ground): (Point & { atM: number })[] {
  let leg = 1;
  return Array.from({ length: SAMPLES }, (_, index) => {
    const atM = ((index + 0.5) * lengthM) / SAMPLES;
    while (alongM[leg]! < atM) leg++;
    const [fromM, toM] = [alongM[leg - 1]!, alongM[leg]!];
    const share = (atM - fromM) / (toM - fromM);
    return { ...pointBetween(points[leg - 1]!, points[leg]!, share), atM };
  });
}

/** The distances along `ground` at which it passes within `nearM` of `place`. */
function passes(
  { points, alongM }: Ground,
  place: Point,
  nearM: number,
): number[] {
  const eastM = METRES_PER_DEGREE * Math.cos((place.lat * Math.PI) / 180);
  const east = ({ lon }: Point): number =>
    (((lon - place.lon + 540) % 360) - 180) * eastM;
  const found: number[] = [];
  for (let leg = 1; leg < points.length; leg++) {
    const from = points[leg - 1]!;
    const to = points[leg]!;
    const y = (from.lat - place.lat) * METRES_PER_DEGREE;
    const dy = (to.lat - from.lat) * METRES_PER_DEGREE;
    if (Math.abs(y) > Math.abs(dy) + nearM) continue;
    const x = east(from);
    const dx = east(to) - x;
    const nearest = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
    const share = Math.min(1, Math.max(0, nearest));
    if (Math.hypot(x + share * dx, y + share * dy) > nearM) continue;
    found.push(alongM[leg - 1]! + share * (alongM[leg]! - alongM[leg - 1]!));
  }
  return found;
}

/**
 * Points of the shorter route vote for where along the longer it begins. The same ground in the
 * same direction agrees on one answer, or one for each lap. Run backwards, it agrees on none.
 */
function alignShorter(longer: Ground, shorter: Ground): Alignment[] {
  const nearM = Math.max(strayM(longer), strayM(shorter));
  const binM = 0.07 * shorter.lengthM + nearM;
  const bins = new Map<number, Map<number, number>>();
  for (const sample of samplesOf(shorter)) {
    for (const atM of passes(longer, sample, nearM)) {
      const offsetM = atM - sample.atM;
      const centre = Math.round(offsetM / binM);
      for (const bin of [centre - 1, centre, centre + 1]) {
        const votes = bins.get(bin) ?? new Map<number, number>();
        bins.set(bin, votes.set(sample.atM, offsetM));
      }
    }
  }
  return [...bins.values()]
    .filter(votes => votes.size >= LEAST_SHARE * SAMPLES)
    .map(votes => {
      const offsetM = [...votes.values()].sort((a, b) => a - b)[
        votes.size >> 1
      ]!;
      const share = votes.size / SAMPLES;
      const besideM =
        Math.min(longer.lengthM, offsetM + shorter.lengthM) -
        Math.max(0, offsetM);
      const unbroken = share * shorter.lengthM >= UNBROKEN * besideM;
      return { offsetM, share, unbroken };
    });
}

/** The best first. */
export function align(first: Ground, second: Ground): Alignment[] {
  const alignments =
    first.lengthM >= second.lengthM
      ? alignShorter(first, second)
      : alignShorter(second, first).map(each => ({
          ...each,
          offsetM: -each.offsetM,
        }));
  return alignments.sort((a, b) => b.share - a.share);
}

/** Within this, two routes begin, or end, at one place. */
export const samePlaceM = (a: Ground, b: Ground): number =>
  0.15 * Math.min(a.lengthM, b.lengthM);

/** The second runs as the first did at its outset. So does tomorrow's run on the same loop. */
export const setOutAlike = (
  alignments: Alignment[],
  a: Ground,
  b: Ground,
): boolean =>
  alignments.some(
    ({ offsetM, share, unbroken }) =>
      unbroken && share > 0.5 && offsetM < samePlaceM(a, b),
  );
