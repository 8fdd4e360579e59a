import { GOAL_LIMITS } from '../api/goals';
import type { Checkpoint } from '../api/quests';
import { EARTH_RADIUS_M } from '../geo/distance';
import { pointBetween } from '../geo/route';
import { cleanLine } from '../text';
import type { GpxWaypoint } from './gpx';
import { thinned, type Marked } from './line';

/** A waypoint further from the line, such as a car park, is not on the course. */
const ON_COURSE_M = 400;
/** The line passes a waypoint again if it comes back within this of its closest approach. */
const AGAIN_M = 50;
/** Checkpoints nearer to each other than this, along the line, are one. */
const APART_M = 400;
const SEARCHED_POINTS = 4000;
const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

const TURN =
  /^(turn |keep |bear |slight |sharp )*(left|right|straight|u-?turn)$|^(turn|keep|bear) (left|right)\b/i;

/** Route planners list each turn as a waypoint. */
export const isPlace = ({ name, tags }: GpxWaypoint): boolean =>
  name !== '' && ![name, ...tags].some(word => TURN.test(word));

/** The line's nearest point on each of its passes by a waypoint: two, on an out and back. */
function passesBy(line: readonly Marked[], place: GpxWaypoint): Marked[] {
  const eastScale = Math.cos((place.lat * Math.PI) / 180) * METRES_PER_DEGREE;
  const east = ({ lon }: Marked): number =>
    (((lon - place.lon + 540) % 360) - 180) * eastScale;
  const passes: { offM: number; at: Marked }[] = [];
  let lastNearM = -Infinity;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const y = (from.lat - place.lat) * METRES_PER_DEGREE;
    if (Math.abs(y) > ON_COURSE_M + to.markM - from.markM) continue;
    const x = east(from);
    const dx = east(to) - x;
    const dy = (to.lat - from.lat) * METRES_PER_DEGREE;
    const along = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
    const share = Math.max(0, Math.min(1, along));
    const offM = Math.hypot(x + dx * share, y + dy * share);
    if (offM > ON_COURSE_M) continue;

    const markM = from.markM + (to.markM - from.markM) * share;
    const samePass = markM - lastNearM < 2 * ON_COURSE_M;
    lastNearM = markM;
    if (samePass && passes.at(-1)!.offM <= offM) continue;
    if (samePass) passes.pop();
    const heightM =
      from.heightM === null
        ? null
        : from.heightM + (to.heightM! - from.heightM) * share;
    passes.push({
      offM,
      at: { ...pointBetween(from, to, share), markM, heightM },
    });
  }
  const closestM = passes.reduce(
    (least, { offM }) => Math.min(least, offM),
    Infinity,
  );
  return passes
    .filter(({ offM }) => offM <= closestM + AGAIN_M)
    .map(({ at }) => at);
}

/** A point of the line, and the waypoints that lie there. */
type Spot = { at: Marked; places: GpxWaypoint[] };

function spotsAlong(line: readonly Marked[], places: GpxWaypoint[]): Spot[] {
  const searched = thinned(line, SEARCHED_POINTS);
  const visits = places
    .flatMap(place => passesBy(searched, place).map(at => ({ at, place })))
    .sort((a, b) => a.at.markM - b.at.markM);
  const spots: Spot[] = [{ at: line[0]!, places: [] }];
  const finish: Spot = { at: line.at(-1)!, places: [] };
  for (const { at, place } of visits) {
    const spot = [spots.at(-1)!, finish].find(
      other => Math.abs(at.markM - other.at.markM) < APART_M,
    );
    if (spot) spot.places.push(place);
    else spots.push({ at, places: [place] });
  }
  return [...spots, finish];
}

export const clipped = (text: string, most: number): string =>
  cleanLine(text.replace(/\s+/g, ' ').slice(0, most));

const finishName = (name: string): string =>
  /^(start)?$/i.test(name) ? 'Finish' : name;

const visitName = (name: string, visit: number): string =>
  visit > 1 ? `${name} (${visit})` : name || 'Start';

/** The waypoints in the order in which the course passes them, between a start and a finish. Empty if it passes none. */
export function checkpointsOf(
  line: readonly Marked[],
  places: GpxWaypoint[],
): Checkpoint[] {
  const spots = spotsAlong(line, places);
  if (spots.length === 2) return [];
  const count = Math.min(spots.length, GOAL_LIMITS.checkpoints);
  const stride = (spots.length - 1) / (count - 1);
  const visits = new Map<GpxWaypoint, number>();
  return Array.from(
    { length: count },
    (_, index) => spots[Math.round(index * stride)]!,
  ).map(({ at: { lat, lon, markM, heightM }, places: here }, index) => {
    // "Start" and "Finish", or "Twin Lakes out" and "Twin Lakes in", share a spot: they take turns in the file's order.
    const inOrder = places.filter(place => here.includes(place));
    const place = inOrder.find(each => !visits.has(each)) ?? inOrder.at(-1);
    const visit = place ? (visits.get(place) ?? 0) + 1 : 1;
    if (place) visits.set(place, visit);
    const name = clipped(place?.name ?? '', GOAL_LIMITS.nameChars - 5);
    return {
      name: index === count - 1 ? finishName(name) : visitName(name, visit),
      lat,
      lon,
      km: Math.round(markM) / 1000,
      ...(heightM !== null && { heightM: Math.round(heightM) }),
      ...(!!place?.about &&
        place.about !== place.name && {
          about: clipped(place.about, GOAL_LIMITS.aboutChars),
        }),
    };
  });
}
