import type { Split } from '../api/activities';
import type { DistanceSport } from '../api/common';
import { SECOND_MS } from '../time';
import type { Leg } from './stride';

/** Where the athlete seems to have got into a vehicle. */
export type ImpossiblePace = {
  /** The time to trim at, in epoch ms. */
  trimAt: number;
  /** The distance and moving time up to then. */
  keptM: number;
  keptSec: number;
};

export type PaceWatch = {
  /** Where the present fast stretch began, and how far it is ahead of the limit. */
  stretch: ImpossiblePace | null;
  aheadM: number;
  found: ImpossiblePace | null;
};

/** Faster than `speed` (m/s) for long enough to get `aheadM` ahead of it is beyond any athlete. */
const LIMITS: Record<DistanceSport, { speed: number; aheadM: number }> = {
  run: { speed: 6.5, aheadM: 400 },
  ride: { speed: 19, aheadM: 1500 },
};

export const startPaceWatch = (): PaceWatch => ({
  stretch: null,
  aheadM: 0,
  found: null,
});

export function watchPace(
  watch: PaceWatch,
  sport: DistanceSport,
  leg: Leg,
  before: { distanceM: number; movingSec: number },
): void {
  if (watch.found) return;
  const limit = LIMITS[sport];
  watch.aheadM = Math.max(
    0,
    watch.aheadM +
      leg.metres -
      (limit.speed * (leg.toT - leg.fromT)) / SECOND_MS,
  );
  if (watch.aheadM === 0) watch.stretch = null;
  else
    watch.stretch ??= {
      trimAt: leg.fromT,
      keptM: before.distanceM,
      keptSec: before.movingSec,
    };
  if (watch.aheadM > limit.aheadM) watch.found = watch.stretch;
}

/** Whether any split is too fast for the sport, which the athlete may have corrected since the recording. */
export const hasImpossibleSplit = (
  sport: DistanceSport,
  splits: Split[],
): boolean =>
  splits.some(split => split.distanceM > LIMITS[sport].speed * split.movingSec);
