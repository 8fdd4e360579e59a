import type { Point } from '../api/common';
import type { Checkpoint, Quest } from '../api/quests';
import { withCourse } from '../catalogue/courses';
import { haversineM } from '../geo/distance';
import { toPoint } from '../geo/route';
import { stopsOf } from '../quests/stops';

/** A checkpoint on a trail. The start is number 0, and the finish is the last. */
export interface Place extends Checkpoint {
  index: number;
  /** The progress at which it is reached. */
  amount: number;
}

/** Heights along a trail, by progress. */
export interface Relief {
  marksM: number[];
  heightsM: number[];
  /** The climb from the start to each mark. Null where the heights are only sketched between checkpoints. */
  climbedM: number[] | null;
}

/** The ground that a distance quest covers: a race, the athlete's own course, or an expedition. */
export interface Trail {
  quest: Quest;
  lengthM: number;
  points: Point[];
  /** The progress at which each point is reached. */
  marksM: number[];
  relief: Relief | null;
  /** Empty where no place has a name. */
  places: Place[];
}

const SKETCH_STEPS = 12;

function runningTotals<Item>(
  items: readonly Item[],
  step: (from: Item, to: Item) => number,
): number[] {
  let total = 0;
  return items.map(
    (item, index) => (total += step(items[index - 1] ?? item, item)),
  );
}

function scaledToEndAt(totals: number[], end: number): number[] {
  const last = totals.at(-1);
  return !last || last === end
    ? totals
    : totals.map(total => (total / last) * end);
}

function measuredRelief(
  marksM: number[],
  heightsM: number[],
  climbM: number | null,
): Relief {
  const rises = runningTotals(heightsM, (from, to) => Math.max(0, to - from));
  return {
    marksM,
    heightsM,
    climbedM: climbM === null ? rises : scaledToEndAt(rises, climbM),
  };
}

/** Eases from each checkpoint's height to the next one's. */
function sketchedRelief(places: readonly Place[]): Relief | null {
  const known = places.flatMap(({ amount, heightM }) =>
    heightM === undefined ? [] : [{ amount, heightM }],
  );
  if (known.length < 2 || known.length < places.length) return null;
  const relief: Relief = { marksM: [], heightsM: [], climbedM: null };
  known.forEach((to, index) => {
    const from = known[index - 1] ?? to;
    for (let step = index ? 1 : SKETCH_STEPS; step <= SKETCH_STEPS; step++) {
      const share = step / SKETCH_STEPS;
      const eased = share * share * (3 - 2 * share);
      relief.marksM.push(from.amount + (to.amount - from.amount) * share);
      relief.heightsM.push(from.heightM + (to.heightM - from.heightM) * eased);
    }
  });
  return relief;
}

function buildTrail(quest: Quest, target: number): Trail | null {
  const { routeGeoJson, routeProfile, checkpoints } = quest;
  if (!routeGeoJson?.coordinates.length) return null;
  const points = routeGeoJson.coordinates.map(toPoint);
  const marksM = scaledToEndAt(
    routeProfile?.marksM ?? runningTotals(points, haversineM),
    target,
  );
  const stops = stopsOf({ target, checkpoints });
  const places = checkpoints.map((checkpoint, index) => ({
    ...checkpoint,
    index,
    amount:
      index === checkpoints.length - 1
        ? target
        : (stops[index - 1]?.amount ?? 0),
  }));
  return {
    quest,
    lengthM: target,
    points,
    marksM,
    places,
    relief: routeProfile?.heightsM
      ? measuredRelief(marksM, routeProfile.heightsM, routeProfile.climbM)
      : sketchedRelief(places),
  };
}

const built = new WeakMap<Quest, Trail | null>();

/** Unpacks the course on first use. `target` is the enrolment's, which may differ from today's. Null with no route. */
export function trailOf(
  quest: Quest | null | undefined,
  target = quest?.target ?? 0,
): Trail | null {
  if (!quest) return null;
  let trail = built.get(quest);
  if (trail === undefined || (trail && trail.lengthM !== target)) {
    trail = buildTrail(withCourse(quest), target);
    built.set(quest, trail);
  }
  return trail;
}
