import type { Point } from '../api/common';

/** Distance credited between two times, in epoch ms. All of that time is moving time. */
export type Leg = { fromT: number; toT: number; metres: number };

/** A leg and where it ends. A `start` has no length: the line begins anew there. */
export type Stride = Leg & { to: Point; kind: 'start' | 'step' | 'bridge' };

/** A stride with the height that it gained (negative if lost) and reached, and the time without GPS so far. */
export type Step = Stride & {
  riseM: number;
  altM: number | null;
  noGpsSec: number;
};
