import { LOST_SIGNAL_SEC, secondsBetween, type Fix } from './fix';
import { apartM, toVector, towards, type Vector } from './space';

/** A place at a time. */
export type Position = Vector & { t: number };

/** A usable fix, in the form that the filter works on. */
export type Sample = Position & { altM: number | null; accuracyM: number };

/** Fixes without an accuracy come from watches and bike computers, which have smoothed them already. */
export const DEVICE_ACCURACY_M = 1.5;

const ALTITUDE_RANGE_M = { lowest: -1000, highest: 10_000 };

export function toSample(fix: Fix): Sample {
  const { x, y, z } = toVector(fix);
  const isOnEarth =
    fix.altM !== null &&
    fix.altM >= ALTITUDE_RANGE_M.lowest &&
    fix.altM <= ALTITUDE_RANGE_M.highest;
  return {
    x,
    y,
    z,
    t: fix.t,
    altM: isOnEarth ? fix.altM : null,
    accuracyM: Math.max(DEVICE_ACCURACY_M, fix.accuracyM ?? 0),
  };
}

/** Rounding must not fail a fix at exactly the speed limit. */
const ROUNDING_M = 0.02;

export const isWithinSpeed = (
  from: Position,
  to: Position,
  speed: number,
): boolean => apartM(from, to) <= speed * secondsBetween(from, to) + ROUNDING_M;

export const isAfterGap = (from: { t: number }, to: { t: number }): boolean =>
  secondsBetween(from, to) > LOST_SIGNAL_SEC;

/** How far `next` lies from where the end of `path` was heading. */
export function missM(path: Position[], next: Position): number {
  const last = path.at(-1) ?? next;
  const before = path.at(-2);
  if (!before) return apartM(last, next);
  const share = secondsBetween(before, next) / secondsBetween(before, last);
  return apartM(towards(before, last, share), next);
}

/** The weight of a new value in an average that forgets over `memorySec`. */
export const weight = (seconds: number, memorySec: number): number =>
  1 - Math.exp(-seconds / memorySec);
