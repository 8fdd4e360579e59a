import type { Fix } from './fix';
import { toVector, type Vector } from './space';

/** A place at a time. */
export type Position = Vector & { t: number };

/** A usable fix, in the form that the filter works on. */
export type Sample = Position & { altM: number | null; accuracyM: number };

/** Fixes without an accuracy come from watches and bike computers, which have smoothed them already. */
const DEVICE_ACCURACY_M = 1.5;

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
