import type { DistanceSport, Point } from '../api/common';
import { SECOND_MS } from '../time';

/** One position as the phone or a file reported it. `t` is in epoch ms. */
export type Fix = Point & {
  t: number;
  altM: number | null;
  accuracyM: number | null;
};

const MAX_ACCURACY_M = 30;

/** A fix that implies more than this, in m/s, is dropped. */
export const MAX_SPEED: Record<DistanceSport, number> = { run: 25, ride: 30 };

/** Lost signal is bridged up to this speed, in m/s. */
export const BELIEVABLE_SPEED: Record<DistanceSport, number> = {
  run: 7,
  ride: 20,
};

/** A longer wait for a fix is lost signal. Watches that record sparsely stay under it. */
export const LOST_SIGNAL_SEC = 30;

export const secondsBetween = (
  from: { t: number },
  to: { t: number },
): number => (to.t - from.t) / SECOND_MS;

/** Whether a fix is a real place, reported with enough accuracy. */
export const isUsableFix = ({ t, lat, lon, accuracyM }: Fix): boolean =>
  Number.isFinite(t) &&
  t >= 0 &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  (lat !== 0 || lon !== 0) &&
  (accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M));
