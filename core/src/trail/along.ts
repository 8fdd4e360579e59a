import type { Point } from '../api/common';
import { pointBetween } from '../geo/route';
import type { Place, Relief, Trail } from './trail';

/** A part of a trail, as the progress at its two ends. */
export type Stretch = readonly [from: number, to: number];

/** The last mark at or before `amount`, and how far on it lies toward the next. */
function locate(
  marksM: readonly number[],
  amount: number,
): { index: number; share: number } {
  let [low, high] = [0, marksM.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (marksM[middle]! <= amount) low = middle;
    else high = middle - 1;
  }
  const [from, to] = [marksM[low]!, marksM[low + 1]];
  const between = to !== undefined && amount > from;
  return { index: low, share: between ? (amount - from) / (to - from) : 0 };
}

function valueAt(
  marksM: readonly number[],
  values: readonly number[],
  amount: number,
): number {
  const { index, share } = locate(marksM, amount);
  const from = values[index]!;
  return share ? from + (values[index + 1]! - from) * share : from;
}

export function pointAt({ points, marksM }: Trail, amount: number): Point {
  const { index, share } = locate(marksM, amount);
  const from = points[index]!;
  return share ? pointBetween(from, points[index + 1]!, share) : from;
}

export const lineAlong = (trail: Trail, [from, to]: Stretch): Point[] => [
  pointAt(trail, from),
  ...trail.points.slice(
    locate(trail.marksM, from).index + 1,
    locate(trail.marksM, to).index + 1,
  ),
  pointAt(trail, to),
];

export const heightAt = (relief: Relief, amount: number): number =>
  valueAt(relief.marksM, relief.heightsM, amount);

/** Pairs of a mark and its height, with both ends of the stretch. */
export function heightsAlong(
  relief: Relief,
  [from, to]: Stretch,
): [number, number][] {
  const { marksM, heightsM } = relief;
  const pairs: [number, number][] = [[from, heightAt(relief, from)]];
  for (let at = locate(marksM, from).index + 1; marksM[at]! < to; at++)
    pairs.push([marksM[at]!, heightsM[at]!]);
  pairs.push([to, heightAt(relief, to)]);
  return pairs;
}

/** Null where the heights are missing or only sketched. */
export function climbAlong(
  { relief }: Trail,
  [from, to]: Stretch,
): { upM: number; downM: number } | null {
  if (!relief?.climbedM) return null;
  const { marksM, climbedM } = relief;
  const rise = heightAt(relief, to) - heightAt(relief, from);
  // A published total may be less than the line's own, but a climb is never less than its rise.
  const upM = Math.max(
    rise,
    valueAt(marksM, climbedM, to) - valueAt(marksM, climbedM, from),
  );
  return { upM, downM: upM - rise };
}

/** The checkpoints on either side of the athlete. Null at the finish, or with no checkpoints. */
export function legAt(
  { places }: Trail,
  progress: number,
): { from: Place; to: Place } | null {
  const to = places.find(place => place.index > 0 && place.amount > progress);
  return to ? { from: places[to.index - 1]!, to } : null;
}
