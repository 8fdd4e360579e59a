import { EARTH_RADIUS_M } from '@eqt/core/geo/distance';
import { SECOND_MS } from '@eqt/core/time';
import type { Fix } from '@eqt/core/track/fix';

const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export interface Course {
  startMs: number;
  seconds: number;
  /** In m/s. */
  speed: number;
  /** How far north of the usual start it begins. */
  fromM?: number;
  everySec?: number;
}

/** Fixes along a line due north at an even speed, climbing 1 m in every 50. */
export function northward({
  startMs,
  seconds,
  speed,
  fromM = 0,
  everySec = 1,
}: Course): Fix[] {
  return Array.from({ length: Math.floor(seconds / everySec) + 1 }, (_, i) => {
    const metres = fromM + i * everySec * speed;
    return {
      t: startMs + i * everySec * SECOND_MS,
      lat: 45 + metres / METRES_PER_DEGREE,
      lon: 7,
      altM: 300 + metres / 50,
      accuracyM: null,
    };
  });
}

/** One activity of a made-up watch file. Totals that are left out are not stated in the file. */
export interface Session {
  sport?: string;
  segments: Fix[][];
  distanceM?: number;
  elapsedSec?: number;
  timerSec?: number;
  ascentM?: number;
}

export const spanOf = ({
  segments,
}: Session): { from: number; to: number } => ({
  from: segments[0]?.[0]?.t ?? 0,
  to: segments.at(-1)?.at(-1)?.t ?? 0,
});
